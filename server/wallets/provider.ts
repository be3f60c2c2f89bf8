import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';

import { errorSchema } from '@core/api/common';
import {
  type ProviderAccount,
  providerAccountSchema,
  type ProviderDevice,
  providerDeviceSchema,
  type ProviderExport,
  type ProviderExportRequest,
  providerExportSchema,
  providerHealthSchema,
  providerSignedSchema,
} from '@core/api/provider-protocol';
import type { Stamp } from '@core/api/stamp';
import type { NetworkId } from '@core/networks';

import { ApiError } from '../platform/api-error';

export const PROVIDER_TIMEOUT_MS = 10_000;

export interface SignRequest {
  readonly providerWalletId: string;
  readonly networkId: NetworkId;
  readonly transactions: readonly string[];
  readonly stamp: Stamp;
}

/** The outside wallet provider. Each method throws an API error: 4xx for a refusal, 503 for an outage. */
export interface WalletProvider {
  health(): Promise<{ pageOrigin: string }>;
  /** Creates the e-mail's wallets and enrols the device, or returns the wallets that it already has. */
  openAccount(email: string, devicePublicKey: string): Promise<ProviderAccount>;
  device(providerWalletId: string, publicKey: string): Promise<ProviderDevice>;
  /** The same transactions, in the same encoding, with the wallet's signature. */
  sign(request: SignRequest): Promise<string[]>;
  allowExport(providerWalletId: string, request: ProviderExportRequest): Promise<ProviderExport>;
}

/** The refusals that a user can act on. Any other failure is the provider's or the operator's. */
const REFUSALS = new Map<string, readonly [ContentfulStatusCode, string]>([
  ['device_not_enrolled', [403, 'This device is not enrolled with the wallet provider. Enrol it first.']],
  ['stamp_invalid', [403, "The wallet provider did not accept this device's approval."]],
  ['stamp_expired', [403, 'The approval expired before it reached the wallet provider. Try again.']],
  ['transaction_invalid', [422, 'The wallet provider refused to sign this transaction.']],
  ['export_used', [409, 'That export link was already made. Start again.']],
]);

export function createWalletProvider(settings: {
  readonly url: string;
  readonly credential: string;
  readonly timeoutMs?: number;
}): WalletProvider {
  const base = `${settings.url.replace(/\/+$/, '')}/v1`;

  async function call<Reply>(schema: z.ZodType<Reply>, path: string, body?: object): Promise<Reply> {
    try {
      const response = await fetch(base + path, {
        ...(body && { method: 'POST', body: JSON.stringify(body) }),
        headers: { authorization: `Bearer ${settings.credential}`, 'content-type': 'application/json' },
        redirect: 'error',
        signal: AbortSignal.timeout(settings.timeoutMs ?? PROVIDER_TIMEOUT_MS),
      });
      if (response.ok) return schema.parse(await response.json());
      throw await failureOf(response);
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      const message = 'The wallet provider is not answering. Try again in a moment.';
      throw new ApiError(503, 'provider_unavailable', message, { cause });
    }
  }

  const wallet = (id: string): string => `/wallets/${encodeURIComponent(id)}`;
  return {
    health: () => call(providerHealthSchema, '/health'),
    openAccount: (email, devicePublicKey) =>
      call(providerAccountSchema, '/accounts', { email, devicePublicKey }),
    device: (id, publicKey) => call(providerDeviceSchema, `${wallet(id)}/devices/${publicKey}`),
    async sign({ providerWalletId, ...request }) {
      return (await call(providerSignedSchema, `${wallet(providerWalletId)}/signatures`, request))
        .transactions;
    },
    allowExport: (id, request) => call(providerExportSchema, `${wallet(id)}/exports`, request),
  };
}

async function failureOf(response: Response): Promise<Error> {
  const body = errorSchema.safeParse(await response.json().catch(() => null));
  const code = body.data?.error.code ?? 'with no error code';
  const refusal = response.status < 500 ? REFUSALS.get(code) : undefined;
  if (refusal) return new ApiError(refusal[0], code, refusal[1]);
  return new Error(`The wallet provider answered ${response.status} ${code}.`);
}
