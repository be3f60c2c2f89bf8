import { and, desc, eq, or, sql } from 'drizzle-orm';

import { NETWORKS, type NetworkId } from '@core/networks';
import { isInFlight, KIND_OF_PURPOSE } from '@core/trade-states';

import type { Submission } from '../chains/chain';
import type { ServerContext } from '../context';
import { wallets, type WalletRow } from '../db/schema/accounts';
import { trades, type TradeRow } from '../db/schema/trading';
import { ApiError } from '../platform/api-error';
import { isLingering } from './trades/late-costs';
import { isUnanswered } from './trades/signature-window';

type Unfinished = Pick<TradeRow, 'id' | 'purpose' | 'status' | 'watched' | 'replacesTradeId' | 'createdAt'>;

export interface WalletState {
  readonly wallet: WalletRow;
  /** Trades in flight, and timed-out withdrawals whose nonce is still unused. Newest first. */
  readonly holds: readonly Unfinished[];
  readonly abandoned: readonly Submission[];
}

/** The user's wallet on a network and what it has unfinished there, in one query. */
export async function readWalletState(
  ctx: ServerContext,
  userId: string,
  networkId: NetworkId,
): Promise<WalletState> {
  const now = ctx.now();
  const { id, purpose, status, watched, replacesTradeId, createdAt, submission } = trades;
  const unfinished = or(sql`${status} = 'pending_signature'`, sql`${watched}`, isLingering(now));
  const rows = await ctx.db
    .select({
      wallet: wallets,
      trade: { id, purpose, status, watched, replacesTradeId, createdAt, submission },
    })
    .from(wallets)
    .leftJoin(trades, and(eq(trades.owner, wallets.address), eq(trades.networkId, networkId), unfinished))
    .where(and(eq(wallets.userId, userId), eq(wallets.chainFamily, NETWORKS[networkId].chainFamily)))
    .orderBy(desc(createdAt));
  const wallet = rows[0]?.wallet;
  if (!wallet) throw new ApiError(409, 'no_wallet', 'Finish setting up your wallets first.');

  const found = rows.flatMap(({ trade }) => (trade && !isUnanswered(trade, now) ? [trade] : []));
  return {
    wallet,
    holds: found.filter(
      (trade) => isInFlight(trade.status) || (trade.watched && KIND_OF_PURPOSE[trade.purpose] === 'withdraw'),
    ),
    abandoned: found.flatMap((trade) =>
      trade.status === 'failed' && trade.submission ? [trade.submission] : [],
    ),
  };
}

/** The first withdrawal among the retries and cancels that share its nonce. */
export function seriesOf(trade: Pick<TradeRow, 'id' | 'replacesTradeId'>): string {
  return trade.replacesTradeId ?? trade.id;
}

/** The trade that stops a new one. A stuck withdrawal lets through only its own retry or cancel. */
export function blockingTrade(state: WalletState, replacesTradeId: string | null): Unfinished | undefined {
  return state.holds.find((trade) => isInFlight(trade.status) || seriesOf(trade) !== replacesTradeId);
}
