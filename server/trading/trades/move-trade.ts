import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';

import { SIGNATURE_WINDOW_MS, statesBefore, type Ending, type TradeStatus } from '@core/trade-states';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { trades, type TradeRow } from '../../db/schema/trading';
import { presentTrade } from './present-trade';

type Changes = Partial<TradeRow> & { readonly status: TradeStatus };

function move(db: Database, which: SQL | undefined, changes: Changes): Promise<TradeRow[]> {
  return db
    .update(trades)
    .set({ ...changes, revision: sql`${trades.revision} + 1` })
    .where(and(which, inArray(trades.status, statesBefore(changes.status))))
    .returning();
}

/** Moves a trade on, unless it has changed since it was read. Two callers can never both succeed. */
export async function moveTrade(
  db: Database,
  trade: TradeRow,
  changes: Changes,
): Promise<TradeRow | undefined> {
  const [moved] = await move(db, and(eq(trades.id, trade.id), eq(trades.revision, trade.revision)), changes);
  return moved;
}

/** The change is already stored and the app also polls, so a failed push must not fail the caller. */
export async function announceTrade(ctx: ServerContext, row: TradeRow): Promise<void> {
  await ctx.events
    .send([row.userId], { type: 'trade.updated', trade: presentTrade(ctx, row) })
    .catch((err: unknown) => ctx.log.warn({ err, tradeId: row.id }, 'trade update was not pushed'));
}

/** Cancels those of these trades that are not signed yet. */
export async function cancelUnsigned(
  ctx: ServerContext,
  which: SQL | undefined,
  ending: Ending,
): Promise<void> {
  const changes = { status: 'cancelled', ending, feeAmount: 0n, unsigned: null, plan: null } as const;
  const cancelled = await move(ctx.db, which, { ...changes, settledAt: ctx.now() });
  await Promise.all(cancelled.map((row) => announceTrade(ctx, row)));
}

export function cancelUnanswered(ctx: ServerContext, which?: SQL): Promise<void> {
  const overdue = lte(trades.createdAt, new Date(ctx.now().getTime() - SIGNATURE_WINDOW_MS));
  return cancelUnsigned(ctx, and(which, overdue), 'unanswered');
}
