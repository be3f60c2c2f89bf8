import { and, asc, eq, inArray, sql } from 'drizzle-orm';

import { PAGE_SIZE } from '@core/api/common';
import type { ServerEvent } from '@core/api/events';

import type { ServerContext } from '../context';
import { trades, type TradeRow } from '../db/schema/trading';
import { presentTrade } from '../trading/trades/present-trade';

const noticeOf = (ctx: ServerContext, row: TradeRow): ServerEvent => ({
  type: 'deposit.confirmed',
  trade: presentTrade(ctx, row),
});

/** A notice stays due until the app says that it was shown, so a failed push only delays it. */
export async function announceDeposit(ctx: ServerContext, row: TradeRow): Promise<void> {
  await ctx.events
    .send([row.userId], noticeOf(ctx, row))
    .catch((err: unknown) => ctx.log.warn({ err, tradeId: row.id }, 'deposit notice was not pushed'));
}

export async function missedNotices(ctx: ServerContext, userId: string): Promise<ServerEvent[]> {
  const rows = await ctx.db
    .select()
    .from(trades)
    .where(and(eq(trades.userId, userId), sql`${trades.noticeDue}`))
    .orderBy(asc(trades.createdAt))
    .limit(PAGE_SIZE.max);
  return rows.map((row) => noticeOf(ctx, row));
}

export async function markNoticesSeen(
  ctx: ServerContext,
  userId: string,
  tradeIds: readonly string[],
): Promise<void> {
  await ctx.db
    .update(trades)
    .set({ noticeDue: false })
    .where(and(eq(trades.userId, userId), inArray(trades.id, tradeIds)));
}
