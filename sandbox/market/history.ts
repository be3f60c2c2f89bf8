import { lt } from 'drizzle-orm';

import type { ListedToken } from '@core/catalogue';
import { CANDLES, CHART_RANGES, candleStart, chartStart } from '@core/chart-ranges';
import { NETWORK_IDS } from '@core/networks';
import { type CandleRow, candles } from '@server/db/schema/tokens';
import { mergeCandles } from '@server/tokens/candles';
import { type SamplerContext, samplePrices } from '@server/tokens/sampler';

import { seededNoise } from './random';
import { isSteady } from './steady';

const TICK_MS = 20_000;
/** About 3% a day. */
const VOLATILITY_PER_TICK = 0.00045;
const FACTOR_SCALE = 1e9;

/**
 * Gives a new sandbox a week of made-up candles that end at the pools' prices. Each is marked as a
 * sample, and the chart says so. Does nothing once there is any history.
 */
export async function seedPriceHistory(ctx: SamplerContext): Promise<void> {
  const now = ctx.now();
  const earlier = await ctx.db
    .select({ start: candles.start })
    .from(candles)
    .where(lt(candles.start, candleStart('1W', new Date(now.getTime() - CANDLES['1W'].stepMs))))
    .limit(1);
  if (earlier.length > 0) return;

  const rows = NETWORK_IDS.flatMap((networkId) => ctx.tokens.onNetwork(networkId)).flatMap((token) => {
    const price = ctx.tokens.priceUsd(token.id);
    return price === null ? [] : sampleCandles(token, price, now);
  });
  await ctx.db.transaction((tx) => mergeCandles(tx, rows));
  // The 24 h change is worked out when prices are sampled. A network that is down has no history to show.
  await Promise.allSettled(NETWORK_IDS.map((networkId) => samplePrices(ctx, networkId)));
}

function sampleCandles(token: ListedToken, price: bigint, now: Date): CandleRow[] {
  const factors = walkBack(token, Math.ceil((now.getTime() - chartStart('1W', now).getTime()) / TICK_MS) + 1);
  const ticksAgo = (time: number): number => Math.floor((now.getTime() - time) / TICK_MS);
  const priceAt = (factor = 1): bigint =>
    (price * BigInt(Math.round(factor * FACTOR_SCALE))) / BigInt(FACTOR_SCALE);

  return CHART_RANGES.flatMap((range) => {
    const { stepMs, count } = CANDLES[range];
    // The candle under way is left to real samples. One more at the far end gives the 24 h change.
    return Array.from({ length: range === '1D' ? count : count - 1 }, (_, back) => {
      const start = candleStart(range, now).getTime() - (back + 1) * stepMs;
      const newestFirst = factors.slice(ticksAgo(start + stepMs), ticksAgo(start) + 1);
      return {
        tokenId: token.id,
        networkId: token.networkId,
        range,
        start: new Date(start),
        open: priceAt(newestFirst.at(-1)),
        high: priceAt(Math.max(...newestFirst)),
        low: priceAt(Math.min(...newestFirst)),
        close: priceAt(newestFirst[0]),
        isSample: true,
      };
    });
  });
}

/** The price at each tick into the past, as a multiple of today's. One symbol walks alike on every network. */
function walkBack(token: ListedToken, ticks: number): number[] {
  const noise = seededNoise(token.symbol);
  const volatility = isSteady(token) ? 0 : VOLATILITY_PER_TICK;
  let factor = 1;
  return Array.from({ length: ticks }, () => (factor *= 1 + volatility * noise()));
}
