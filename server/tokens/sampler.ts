import { eq, sql } from 'drizzle-orm';

import { CHART_RANGES, candleStart } from '@core/chart-ranges';
import type { NetworkId } from '@core/networks';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import {
  type CandleRow,
  type PriceSnapshotRow,
  priceSnapshots,
  type StoredPrices,
} from '../db/schema/tokens';
import { mergeCandles, pricesDayAgo } from './candles';
import { isOvertaken } from './price-board';

/** Tells every process that a network, the payload, has a new snapshot. */
export const PRICES_SIGNAL = 'prices';

export type SamplerContext = Pick<ServerContext, 'db' | 'now' | 'chains' | 'tokens' | 'events'>;

/** Reads a network's pools. Once it resolves, this process answers with the new prices. */
export async function samplePrices(ctx: SamplerContext, networkId: NetworkId): Promise<void> {
  // Taken before the read, so that of two samples under way the one that asked later wins.
  const sampledAt = ctx.now();
  const read = await ctx.chains[networkId].prices(ctx.tokens.onNetwork(networkId));
  const dayAgo = await pricesDayAgo(ctx.db, networkId, sampledAt);
  const prices: StoredPrices = {};
  for (const [tokenId, price] of read) {
    if (price > 0n) prices[tokenId] = [price.toString(), dayAgo.get(tokenId)?.toString() ?? null];
  }
  const snapshot = { networkId, prices, sampledAt };
  ctx.tokens.prices.accept(snapshot);
  await ctx.db.transaction((tx) => storeSnapshot(tx, snapshot));
  await ctx.events.signal(PRICES_SIGNAL, networkId);
}

/** Takes up the prices that another process sampled. */
export async function loadPrices(ctx: SamplerContext, networkId: NetworkId): Promise<void> {
  const [snapshot] = await ctx.db
    .select()
    .from(priceSnapshots)
    .where(eq(priceSnapshots.networkId, networkId));
  if (snapshot) ctx.tokens.prices.accept(snapshot);
}

async function storeSnapshot(tx: Database, snapshot: PriceSnapshotRow): Promise<void> {
  const [previous] = await tx
    .select()
    .from(priceSnapshots)
    .where(eq(priceSnapshots.networkId, snapshot.networkId))
    .for('update');
  if (isOvertaken(snapshot, previous)) return;
  await tx
    .insert(priceSnapshots)
    .values(snapshot)
    .onConflictDoUpdate({
      target: priceSnapshots.networkId,
      set: { prices: sql`excluded.prices`, sampledAt: snapshot.sampledAt },
    });
  await mergeCandles(tx, changedCandles(snapshot, previous));
}

/** A price that stood still within one candle needs no write. */
function changedCandles(snapshot: PriceSnapshotRow, previous: PriceSnapshotRow | undefined): CandleRow[] {
  const { networkId, prices, sampledAt } = snapshot;
  return CHART_RANGES.flatMap((range) => {
    const start = candleStart(range, sampledAt);
    const isSameCandle = previous && candleStart(range, previous.sampledAt).getTime() === start.getTime();
    const written = isSameCandle ? previous.prices : {};
    return Object.entries(prices)
      .filter(([tokenId, [price]]) => written[tokenId]?.[0] !== price)
      .map(([tokenId, [text]]) => {
        const price = BigInt(text);
        const level = { open: price, high: price, low: price, close: price };
        return { tokenId, networkId, range, start, ...level, isSample: false };
      });
  });
}
