import { and, desc, eq, or, sql } from 'drizzle-orm';

import type { Paged } from '@core/api/common';

import type { ServerContext } from '../../context';
import { trades, type TradeRow } from '../../db/schema/trading';
import { ApiError } from '../../platform/api-error';
import { pastCursor, toPage } from '../../platform/cursor';
import { cancelUnanswered } from './move-trade';
import { isUnanswered } from './signature-window';

/** Another user's trade reads as missing. */
export async function requireTrade(ctx: ServerContext, userId: string, id: string): Promise<TradeRow> {
  const [trade] = await ctx.db
    .select()
    .from(trades)
    .where(and(eq(trades.id, id), eq(trades.userId, userId)));
  if (!trade) throw new ApiError(404, 'trade_not_found', 'There is no such trade.');
  if (!isUnanswered(trade, ctx.now())) return trade;
  await cancelUnanswered(ctx, eq(trades.id, id));
  return requireTrade(ctx, userId, id);
}

/** Newest first. */
export async function listTrades(
  ctx: ServerContext,
  userId: string,
  query: { cursor?: string | undefined; limit: number; open: boolean },
): Promise<Paged<TradeRow>> {
  const isOpen = or(sql`${trades.status} = 'pending_signature'`, sql`${trades.watched}`);
  const rows = await ctx.db
    .select()
    .from(trades)
    .where(
      and(
        eq(trades.userId, userId),
        query.open ? isOpen : undefined,
        pastCursor(query.cursor, trades.createdAt, trades.id),
      ),
    )
    .orderBy(desc(trades.createdAt), desc(trades.id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
}
