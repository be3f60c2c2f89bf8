import type { Chart } from '@core/api/token';
import { CANDLES } from '@core/chart-ranges';

/** One period of a chart, at its start in seconds. Floats serve here: these are drawn, never paid. */
export type Slot =
  | { readonly time: number }
  | {
      readonly time: number;
      readonly open: number;
      readonly high: number;
      readonly low: number;
      readonly close: number;
    };

/** Every period of the range, so that one without a candle stays an empty stretch. */
export function chartSlots({ range, from, candles }: Chart, convert: (usd: string) => string): Slot[] {
  const { stepMs, count } = CANDLES[range];
  const byStart = new Map(candles.map((candle) => [Date.parse(candle.start), candle]));
  const level = (usd: string): number => Number(convert(usd));
  return Array.from({ length: count }, (_, index) => {
    const start = Date.parse(from) + index * stepMs;
    const time = start / 1000;
    const candle = byStart.get(start);
    if (!candle) return { time };
    const { open, high, low, close } = candle;
    return { time, open: level(open), high: level(high), low: level(low), close: level(close) };
  });
}
