'use dom';

import { format } from 'date-fns/format';
import type { DOMProps } from 'expo/dom';
import {
  CandlestickSeries,
  createChart,
  TickMarkType,
  TrackingModeExitMode,
  type IChartApi,
  type ISeriesApi,
  type UTCTimestamp,
} from 'lightweight-charts';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { colors, fonts } from '@/theme';

import type { Slot } from '../chart-slots';

interface Props {
  readonly slots: readonly Slot[];
  readonly height: number;
  /** Whether the time axis names days rather than hours. */
  readonly showsDays: boolean;
  /** The start of the period under the crosshair, or null when it has left. */
  readonly onPoint: (time: number | null) => Promise<void>;
  readonly dom?: DOMProps;
}

/** Runs in a web view on phones, and as part of the page on the web. */
export default function CandleCanvas({ slots, height, showsDays, onPoint }: Props): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const drawn = useRef<{ chart: IChartApi; series: ISeriesApi<'Candlestick'> }>(null);
  const point = useEffectEvent(onPoint);

  useEffect(() => {
    if (!frame.current) return undefined;
    const chart = drawFrame(frame.current, showsDays);
    const series = chart.addSeries(CandlestickSeries, {
      upColor: colors.gain,
      wickUpColor: colors.gain,
      downColor: colors.loss,
      wickDownColor: colors.loss,
      borderVisible: false,
      priceLineColor: colors.violetFill,
    });
    chart.subscribeCrosshairMove(({ time }) => void point(typeof time === 'number' ? time : null));
    drawn.current = { chart, series };
    return () => chart.remove();
  }, [showsDays]);

  useEffect(() => {
    if (!drawn.current) return;
    const { chart, series } = drawn.current;
    const highest = Math.max(...slots.map((slot) => ('high' in slot ? slot.high : 0))) || 1;
    const decimals = Math.min(Math.max(4 - Math.floor(Math.log10(highest)), 0), 18);
    series.applyOptions({
      priceFormat: {
        type: 'custom',
        base: 10 ** decimals,
        formatter: (price: number) => price.toFixed(decimals),
      },
    });
    series.setData(slots.map((slot) => ({ ...slot, time: slot.time as UTCTimestamp })));
    // The library's own fitting leaves out empty periods at either end.
    chart.timeScale().setVisibleLogicalRange({ from: -1, to: slots.length });
  }, [slots, showsDays]);

  return <div ref={frame} style={{ width: '100%', height }} />;
}

function drawFrame(element: HTMLElement, showsDays: boolean): IChartApi {
  const hair = { color: colors.muted, labelBackgroundColor: colors.line };
  return createChart(element, {
    autoSize: true,
    layout: {
      background: { color: colors.page },
      textColor: colors.muted,
      fontFamily: `${fonts.medium}, system-ui, sans-serif`,
      fontSize: 10,
    },
    grid: { vertLines: { visible: false }, horzLines: { color: colors.raised } },
    crosshair: { vertLine: hair, horzLine: hair },
    rightPriceScale: { borderVisible: false, entireTextOnly: true, scaleMargins: { top: 0.1, bottom: 0.14 } },
    // Times are in the phone's zone. The library would show UTC.
    localization: { timeFormatter: (time: number) => format(time * 1000, 'd MMM, HH:mm') },
    timeScale: {
      borderColor: colors.hairline,
      timeVisible: true,
      lockVisibleTimeRangeOnResize: true,
      tickMarkFormatter: (time: number, type: TickMarkType) =>
        format(time * 1000, showsDays && type <= TickMarkType.DayOfMonth ? 'd MMM' : 'HH:mm'),
    },
    // The range is fixed, so a drag scrolls the page and a long press moves the crosshair.
    handleScroll: false,
    handleScale: false,
    trackingMode: { exitMode: TrackingModeExitMode.OnTouchEnd },
  });
}
