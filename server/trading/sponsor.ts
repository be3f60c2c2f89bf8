import { and, eq, gt, sql } from 'drizzle-orm';

import { usdcCovering } from '@core/money';
import { NETWORKS, type NetworkId } from '@core/networks';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { trades } from '../db/schema/trading';
import { ApiError } from '../platform/api-error';
import { nativeWorth, usdcWorth } from './dollars';

const DAY_MS = 24 * 3_600_000;

const isSponsored = sql`${trades.sponsorOutlay} is not null`;
const repaid = sql`coalesce(${trades.repayment}, 0)`;

/** All in the network's USDC. */
export interface Sponsorship {
  readonly sponsor: string;
  readonly outlay: bigint;
  /** Earlier advances left unpaid, which are repaid with this one. */
  readonly debt: bigint;
}

export interface Advance {
  readonly owner: string;
  readonly networkId: NetworkId;
  /** In the network's USDC. */
  readonly outlay: bigint;
}

function unavailable(networkId: NetworkId, why: string): ApiError {
  const { nativeSymbol, name } = NETWORKS[networkId];
  const message = `${why} To pay the network cost yourself, receive some ${nativeSymbol} on ${name}.`;
  return new ApiError(409, 'sponsor_unavailable', message);
}

/** Prices an advance of the native token in USDC, if the sponsor may make it. Null when none is needed. */
export async function offerSponsorship(
  ctx: ServerContext,
  owner: string,
  networkId: NetworkId,
  nativeOutlay: bigint | null,
): Promise<Sponsorship | null> {
  if (nativeOutlay === null) return null;
  const sponsor = ctx.chains[networkId].sponsorAddress;
  const usd = nativeWorth(ctx, networkId, nativeOutlay);
  if (sponsor === null || usd === null) throw unavailable(networkId, 'Gas cannot be advanced right now.');

  const outlay = usdcCovering(usd, NETWORKS[networkId].usdc.decimals);
  return { sponsor, outlay, debt: await admitAdvance(ctx, ctx.db, { owner, networkId, outlay }) };
}

/**
 * Refuses an advance past the wallet's cap or the day's budget, and returns the wallet's debt. The
 * budget counts every advance of the last 24 hours at its worst, until its repayment is on the chain.
 */
export async function admitAdvance(ctx: ServerContext, db: Database, advance: Advance): Promise<bigint> {
  const { owner, networkId, outlay } = advance;
  const [account] = await db
    .select({
      owed: sql`coalesce(sum(case when ${trades.gasAdvance} > 0 then ${trades.sponsorOutlay} else 0 end - ${repaid}), 0)`.mapWith(
        BigInt,
      ),
      undecided: sql`coalesce(sum(${trades.sponsorOutlay}) filter (where ${trades.watched}), 0)`.mapWith(
        BigInt,
      ),
    })
    .from(trades)
    .where(and(isSponsored, eq(trades.owner, owner), eq(trades.networkId, networkId)));
  const debt = account && account.owed > 0n ? account.owed : 0n;
  if (usdcWorth(networkId, debt + (account?.undecided ?? 0n) + outlay) > ctx.config.sponsor.userCapUsd) {
    throw unavailable(networkId, 'That is more gas than can be advanced to one wallet.');
  }

  const losses = await db
    .select({
      networkId: trades.networkId,
      lost: sql`sum(greatest(${trades.sponsorOutlay} - ${repaid}, 0))`.mapWith(BigInt),
    })
    .from(trades)
    .where(and(isSponsored, gt(trades.submittedAt, new Date(ctx.now().getTime() - DAY_MS))))
    .groupBy(trades.networkId);
  const spent = losses.reduce((sum, row) => sum + usdcWorth(row.networkId, row.lost), 0n);
  if (spent + usdcWorth(networkId, outlay) > ctx.config.sponsor.dailyBudgetUsd) {
    throw unavailable(networkId, "Today's budget for advancing gas is used up.");
  }
  return debt;
}
