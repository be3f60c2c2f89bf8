import { and, asc, between, desc, eq, lt, sql } from 'drizzle-orm';

import type { Chart } from '@core/api/token';
import { CANDLES, CHART_RANGES, type ChartRange, candleStart, chartStart } from '@core/chart-ranges';
import { toDecimal, USD_DECIMALS } from '@core/money';
import type { NetworkId } from '@core/networks';

import type { Database } from '../db/database';
import { type CandleRow, candles } from '../db/schema/tokens';

const DAY_MS = 24 * 60 * 60_000;
/** How much further back than a day the 24 h change may look, when sampling had paused at that moment. */
const DAY_AGO_TOLERANCE_MS = 60 * 60_000;
/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
const ROWS_PER_STATEMENT = 2_000;

/** Opens each candle, or stretches the one that is open and moves its close. */
export async function mergeCandles(db: Database, rows: readonly CandleRow[]): Promise<void> {
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
    await db
      .insert(candles)
      .values(rows.slice(at, at + ROWS_PER_STATEMENT))
      .onConflictDoUpdate({
        target: [candles.tokenId, candles.range, candles.start],
        set: {
          high: sql`greatest(${candles.high}, excluded.high)`,
          low: sql`least(${candles.low}, excluded.low)`,
          close: sql`excluded.close`,
        },
      });
  }
}

export async function readChart(db: Database, tokenId: string, range: ChartRange, now: Date): Promise<Chart> {
  const [from, to] = [chartStart(range, now), candleStart(range, now)];
  const rows = await db
    .select()
    .from(candles)
    .where(and(eq(candles.tokenId, tokenId), eq(candles.range, range), between(candles.start, from, to)))
    .orderBy(asc(candles.start));
  return {
    range,
    from: from.toISOString(),
    to: to.toISOString(),
    candles: rows.map((row) => ({
      start: row.start.toISOString(),
      open: toDecimal(row.open, USD_DECIMALS),
      high: toDecimal(row.high, USD_DECIMALS),
      low: toDecimal(row.low, USD_DECIMALS),
      close: toDecimal(row.close, USD_DECIMALS),
      isSample: row.isSample,
    })),
  };
}

/** By token id. A token that was not sampled about a day ago is absent. */
export async function pricesDayAgo(
  db: Database,
  networkId: NetworkId,
  now: Date,
): Promise<Map<string, bigint>> {
  const latest = candleStart('1D', new Date(now.getTime() - DAY_MS));
  const rows = await db
    .selectDistinctOn([candles.tokenId], { tokenId: candles.tokenId, price: candles.close })
    .from(candles)
    .where(
      and(
        eq(candles.range, '1D'),
        between(candles.start, new Date(latest.getTime() - DAY_AGO_TOLERANCE_MS), latest),
        eq(candles.networkId, networkId),
      ),
    )
    .orderBy(candles.tokenId, desc(candles.start));
  return new Map(rows.map(({ tokenId, price }) => [tokenId, price]));
}

/** Drops what no chart and no 24 h change can show any more, so the table's size follows the catalogue's. */
export async function pruneCandles(db: Database, now: Date): Promise<void> {
  for (const range of CHART_RANGES) {
    const oldest = chartStart(range, now).getTime() - DAY_AGO_TOLERANCE_MS - CANDLES[range].stepMs;
    await db.delete(candles).where(and(eq(candles.range, range), lt(candles.start, new Date(oldest))));
  }
}
