export type RefusalCode =
  | 'no_route'
  | 'amount_too_small'
  | 'bad_destination'
  | 'nonce_used'
  | 'quote_stale'
  | 'sponsor_unavailable'
  | 'unsupported_token';

/** The network answered, and the request cannot be met. The message is written for the user. */
export class ChainRefusal extends Error {
  override readonly name = 'ChainRefusal';

  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}
