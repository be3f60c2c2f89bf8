export const CHART_RANGES = ['1H', '1D', '1W'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const MINUTE_MS = 60_000;

/** How long a range's candles are, and how many make up its chart. */
export const CANDLES: Record<ChartRange, { readonly stepMs: number; readonly count: number }> = {
  '1H': { stepMs: MINUTE_MS, count: 60 },
  '1D': { stepMs: 15 * MINUTE_MS, count: 96 },
  '1W': { stepMs: 120 * MINUTE_MS, count: 84 },
};

/** The start of the candle that covers a moment. */
export function candleStart(range: ChartRange, moment: Date): Date {
  const time = moment.getTime();
  return new Date(time - (time % CANDLES[range].stepMs));
}

/** The start of the oldest candle on the chart. */
export function chartStart(range: ChartRange, now: Date): Date {
  const { stepMs, count } = CANDLES[range];
  return new Date(candleStart(range, now).getTime() - (count - 1) * stepMs);
}
