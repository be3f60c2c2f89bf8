import { and, eq, lt } from 'drizzle-orm';

import type { Wallets } from '@core/api/account';
import type { ListedToken } from '@core/catalogue';
import { toDecimal, USD_DECIMALS } from '@core/money';
import type { NetworkId } from '@core/networks';

import type { ServerContext } from '../context';
import { wallets } from '../db/schema/accounts';
import { within } from '../tokens/within';
import { findAddresses, walletsMissing } from '../wallets/wallets';

/** How long a node may take before its network shows as unavailable. */
export const READ_TIMEOUT_MS = 5_000;
/** `activeAt` only orders deposit watching, so it is written at most this often. */
const ACTIVE_STEP_MS = 60_000;

/** The user's wallet addresses. Marks the wallets as looked at. */
export async function visitWallets(ctx: ServerContext, userId: string): Promise<Wallets> {
  const addresses = await findAddresses(ctx.db, userId);
  if (!addresses) throw walletsMissing();
  const now = ctx.now();
  await ctx.db
    .update(wallets)
    .set({ activeAt: now })
    .where(and(eq(wallets.userId, userId), lt(wallets.activeAt, new Date(now.getTime() - ACTIVE_STEP_MS))));
  return addresses;
}

/** By token id. A balance that could not be read is absent, and so is every one when the node is down. */
export async function readAmounts(
  ctx: ServerContext,
  networkId: NetworkId,
  owner: string,
  tokens: readonly ListedToken[],
): Promise<Map<string, bigint>> {
  try {
    return await within(READ_TIMEOUT_MS, ctx.chains[networkId].balances(owner, tokens));
  } catch (err) {
    ctx.log.warn({ err, networkId }, 'balances could not be read');
    return new Map();
  }
}

export function decimalOrNull(amount: bigint | null, decimals = USD_DECIMALS): string | null {
  return amount === null ? null : toDecimal(amount, decimals);
}
