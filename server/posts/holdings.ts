import { setTimeout as delay } from 'node:timers/promises';

import { and, asc, eq, lte } from 'drizzle-orm';

import type { ListedToken } from '@core/catalogue';
import { USD_DECIMALS, usdValue } from '@core/money';
import { NETWORKS } from '@core/networks';
import { NATIVE } from '@core/token-id';

import type { ServerContext } from '../context';
import { users, wallets } from '../db/schema/accounts';
import { feedItems } from '../db/schema/social';

/** A slow node delays a post by at most this long. The holding is then unknown. */
const BALANCE_TIMEOUT_MS = 3_000;

/** Less than a cent's worth is what a sale leaves behind, and is not a holding. */
const DUST_USD = 10n ** BigInt(USD_DECIMALS - 2);

export const RECHECK = { batch: 25, soonestMs: 60_000, latestMs: 24 * 60 * 60 * 1000 } as const;

async function readBalance(ctx: ServerContext, userId: string, token: ListedToken): Promise<bigint | null> {
  const [wallet] = await ctx.db
    .select({ address: wallets.address })
    .from(wallets)
    .where(and(eq(wallets.userId, userId), eq(wallets.chainFamily, NETWORKS[token.networkId].chainFamily)));
  if (!wallet) return null;
  const balances = await Promise.race([
    ctx.chains[token.networkId].balances(wallet.address, [token]).catch((error: unknown) => {
      ctx.log.warn({ err: error, networkId: token.networkId }, 'An author’s balance could not be read');
    }),
    delay(BALANCE_TIMEOUT_MS, undefined, { ref: false }),
  ]);
  return balances?.get(token.id) ?? null;
}

/** What the chain says that someone holds: zero for dust, and null if it could not be read. */
export async function readHolding(
  ctx: ServerContext,
  userId: string,
  token: ListedToken,
): Promise<bigint | null> {
  const balance = await readBalance(ctx, userId, token);
  const price = ctx.tokens.priceUsd(token.id);
  if (balance === null || price === null) return balance;
  return usdValue(balance, token.decimals, price) < DUST_USD ? 0n : balance;
}

/** A young post is compared with the chain often, and an old one daily. */
export function nextRecheck(postedAt: Date, now: Date): Date {
  const wait = (now.getTime() - postedAt.getTime()) / 10;
  return new Date(now.getTime() + Math.min(Math.max(wait, RECHECK.soonestMs), RECHECK.latestMs));
}

/** Network costs wear a native balance down, so only losing half of it counts. */
function isReduced(token: ListedToken, then: bigint, now: bigint): boolean {
  return token.contractAddress === NATIVE ? now * 2n < then : now < then;
}

/**
 * Finds holdings that left the wallet outside the app, as with an exported key. Feeds read the stored
 * result, so they never wait for a node. Resolves true when more posts are due.
 */
export async function recheckHoldings(ctx: ServerContext): Promise<boolean> {
  const now = ctx.now();
  const { id, authorId, tokenId, heldAmount, createdAt } = feedItems;
  const due = await ctx.db
    .select({ id, authorId, tokenId, heldAmount, createdAt, shared: users.activityPublic })
    .from(feedItems)
    .innerJoin(users, eq(users.id, authorId))
    .where(lte(feedItems.recheckAt, now))
    .orderBy(asc(feedItems.recheckAt))
    .limit(RECHECK.batch);

  const reads = new Map<string, Promise<bigint | null>>();
  const readOnce = (userId: string, token: ListedToken): Promise<bigint | null> => {
    const key = `${userId} ${token.id}`;
    const read = reads.get(key) ?? readBalance(ctx, userId, token);
    reads.set(key, read);
    return read;
  };
  await Promise.all(
    due.map(async (post) => {
      const token = ctx.tokens.find(post.tokenId ?? '');
      const balance = token && post.shared ? await readOnce(post.authorId, token) : null;
      const reduced = !!token && balance !== null && isReduced(token, post.heldAmount ?? 0n, balance);
      await ctx.db
        .update(feedItems)
        .set({ reduced, recheckAt: reduced ? null : nextRecheck(post.createdAt, now) })
        .where(eq(id, post.id));
    }),
  );
  return due.length === RECHECK.batch;
}
