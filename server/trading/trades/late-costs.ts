/** An expired EVM swap cannot succeed, but a node that still holds it can mine it as a revert, at a cost. */
import { and, gt, sql, type SQL } from 'drizzle-orm';

import { intentOf } from '@core/checks/quote-intent';
import { larger } from '@core/money';

import type { ServerContext } from '../../context';
import { trades, type TradeRow } from '../../db/schema/trading';
import { announceTrade, moveTrade } from './move-trade';
import { costColumns } from './settle-trade';

/** Nodes forget a waiting transaction within hours. */
const MEMPOOL_MEMORY_MS = 24 * 3_600_000;

/** The expired trades that a node may still hold. */
export function isLingering(now: Date): SQL | undefined {
  const since = new Date(now.getTime() - MEMPOOL_MEMORY_MS);
  return and(sql`${trades.ending} = 'expired'`, gt(trades.createdAt, since));
}

export async function recordLateCosts(ctx: ServerContext): Promise<void> {
  const lingering = await ctx.db.select().from(trades).where(isLingering(ctx.now()));
  await Promise.all(
    lingering.map((trade) =>
      raiseCosts(ctx, trade).catch((err: unknown) =>
        ctx.log.warn({ err, tradeId: trade.id }, 'late costs could not be read'),
      ),
    ),
  );
}

/** A lagging node misses receipts, so what is recorded only ever rises. */
async function raiseCosts(ctx: ServerContext, trade: TradeRow): Promise<void> {
  const { quote, submission, owner, networkId } = trade;
  if (!quote || !submission) return;
  const read = await ctx.chains[networkId].costsSoFar?.(intentOf(quote, owner), submission);
  const [networkCost, advance] = [trade.networkCost ?? 0n, trade.gasAdvance ?? 0n];
  if (!read || (read.networkCost <= networkCost && read.advance <= advance)) return;

  const costs = {
    networkCost: larger(read.networkCost, networkCost),
    advance: larger(read.advance, advance),
    repaid: trade.repayment ?? 0n,
  };
  const row = await moveTrade(ctx.db, trade, { status: 'failed', ...costColumns(ctx, trade, costs) });
  if (row) await announceTrade(ctx, row);
}
