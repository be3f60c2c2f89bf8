import type { ContentfulStatusCode } from 'hono/utils/http-status';

const REFUSALS = {
  credential_invalid: [401, 'The server credential is missing or wrong.'],
  request_invalid: [400, 'The request is malformed.'],
  request_too_large: [413, 'The request is too large.'],
  not_found: [404, 'There is nothing at this address.'],
  wallet_not_found: [404, 'There is no such wallet.'],
  transaction_invalid: [422, 'The bytes are not a transaction that this wallet can sign on this network.'],
  device_not_enrolled: [403, 'This device is not enrolled for the wallet.'],
  stamp_invalid: [403, 'The stamp does not cover this request.'],
  stamp_expired: [403, 'The stamp has expired.'],
  export_used: [409, 'That export secret has been used.'],
  link_expired: [410, 'This link has been used or has expired. Go back to the app and start again.'],
  code_wrong: [400, 'That code is not right. Check the newest e-mail and try again.'],
  code_expired: [400, 'That code has expired or had too many tries. Send a new one.'],
  too_many_codes: [429, 'Too many codes have been sent for this wallet. Try again tomorrow.'],
  mail_unavailable: [503, 'The e-mail could not be sent. Try again in a moment.'],
  internal: [500, 'The wallet provider had a fault. Try again in a moment.'],
} as const satisfies Record<string, readonly [ContentfulStatusCode, string]>;

export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly status: ContentfulStatusCode;

  constructor(
    readonly code: keyof typeof REFUSALS,
    message: string = REFUSALS[code][1],
  ) {
    super(message);
    this.status = REFUSALS[code][0];
  }
}

/** Anything but a refusal is a fault, which is logged and not shown. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  console.error('Wallet provider:', error);
  return new Refusal('internal');
}
