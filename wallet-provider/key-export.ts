import type { ProviderExport, ProviderExportRequest } from '@core/api/provider-protocol';
import { CHAIN_FAMILIES, type ChainFamily } from '@core/networks';
import { sha256Hex, STAMP_MAX_LIFETIME_MS } from '@core/stamp';

import type { ProviderContext } from './context';
import { KEY_SCHEMES } from './keys';
import { Refusal } from './refusal';
import { type OwnedWallet, requireStamp, unsealKey } from './wallets';

/** An export's record outlives its stamp, so replaying the stamp cannot reopen a used link. */
const EXPORT_LIFETIME_MS = STAMP_MAX_LIFETIME_MS;

export interface ExportedKey {
  readonly family: ChainFamily;
  readonly address: string;
  readonly privateKey: string;
}

/** Lets whoever knows the secret behind `secretHash` see the account's keys, once. */
export function allowExport(
  ctx: ProviderContext,
  { account, wallet }: OwnedWallet,
  { secretHash, stamp }: ProviderExportRequest,
): ProviderExport {
  const { pageOrigin } = ctx;
  requireStamp(ctx, account, stamp, { purpose: 'export', address: wallet.address, pageOrigin, secretHash });
  if (ctx.store.find('export', secretHash)) throw new Refusal('export_used');
  const now = ctx.now().getTime();
  const expiresAt = now + EXPORT_LIFETIME_MS;
  const current = account.exports.filter((entry) => entry.expiresAt > now);
  ctx.store.save({ ...account, exports: [...current, { secretHash, expiresAt, used: false }] });
  return { expiresAt: new Date(expiresAt).toISOString() };
}

export function redeemExport(ctx: ProviderContext, secret: string): ExportedKey[] {
  const secretHash = sha256Hex(secret);
  const account = ctx.store.find('export', secretHash);
  const allowed = account?.exports.find((entry) => entry.secretHash === secretHash);
  if (!account || !allowed || allowed.used || allowed.expiresAt <= ctx.now().getTime()) {
    throw new Refusal('link_expired');
  }
  const exports = account.exports.map((entry) => (entry === allowed ? { ...entry, used: true } : entry));
  ctx.store.save({ ...account, exports });
  return CHAIN_FAMILIES.map((family) => {
    const wallet = account.wallets[family];
    const privateKey = KEY_SCHEMES[family].portable(unsealKey(ctx, wallet));
    return { family, address: wallet.address, privateKey };
  });
}
