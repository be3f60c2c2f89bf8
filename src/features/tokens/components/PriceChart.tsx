import type { Candle, Chart, Token } from '@core/api/token';
import { CANDLES, CHART_RANGES, type ChartRange } from '@core/chart-ranges';
import { lazy, Suspense, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chips, momentOf, Spinner, Text } from '@/components';
import { useFiat } from '@/features/wallet';
import { colors, radius, space } from '@/theme';

import { chartSlots } from '../chart-slots';
import { useChart } from '../hooks/token';
import { Figures } from './Figures';

export const CHART_HEIGHT = 232;

const CandleCanvas = lazy(() => import('./CandleCanvas'));

const RANGE_CHOICES = CHART_RANGES.map((value) => ({ value, label: value, testID: `range-${value}` }));
const RANGE_NAMES: Record<ChartRange, string> = { '1H': 'Past hour', '1D': 'Past day', '1W': 'Past week' };
const WEB_VIEW = { scrollEnabled: false, style: { height: CHART_HEIGHT, backgroundColor: colors.page } };

/** Four longer prices do not fit across a small phone. */
const STRIP_FIGURE_LENGTH = 10;

type Levels = Pick<Candle, 'open' | 'high' | 'low' | 'close'>;

/** The strip of figures covers the whole range, or the candle under the crosshair. */
export function PriceChart({ token }: { readonly token: Token }): ReactNode {
  const fiat = useFiat();
  const [range, setRange] = useState<ChartRange>('1D');
  const [pointedAt, setPointedAt] = useState<number | null>(null);
  const { data: chart, isPending, refetch } = useChart(token.id, range);
  const slots = useMemo(() => (chart ? chartSlots(chart, fiat.convert) : []), [chart, fiat]);

  const candles = chart?.candles ?? [];
  const pointed = candles.find(({ start }) => Date.parse(start) === pointedAt);
  const levels = pointedAt === null ? wholeRange(candles) : pointed;
  const figure = (usd: string | undefined): string => (usd ? fiat.price(usd) : '–');

  function body(): ReactNode {
    if (isPending) return <Spinner label="Loading the chart" />;
    if (candles.length > 0) {
      return (
        <Suspense fallback={<Spinner label="Loading the chart" />}>
          <CandleCanvas
            dom={WEB_VIEW}
            slots={slots}
            height={CHART_HEIGHT}
            showsDays={range === '1W'}
            onPoint={async (time) => setPointedAt(time === null ? null : time * 1000)}
          />
        </Suspense>
      );
    }
    return (
      <>
        <Text variant="detail" color="secondary" align="center">
          {chart ? 'No prices were recorded in this period.' : 'The chart did not load.'}
        </Text>
        {!chart && <Button variant="link" size="compact" label="Try again" onPress={() => void refetch()} />}
      </>
    );
  }

  return (
    <View style={styles.chart}>
      <View style={styles.strip} testID="chart-figures">
        <Figures
          layout={fiat.price(token.priceUsd).length > STRIP_FIGURE_LENGTH ? 'grid' : 'strip'}
          figures={[
            { label: 'Open', value: figure(levels?.open) },
            { label: 'High', value: figure(levels?.high) },
            { label: 'Low', value: figure(levels?.low) },
            { label: 'Close', value: figure(levels?.close) },
          ]}
        />
      </View>
      <View style={styles.controls}>
        <Chips
          label="Chart range"
          options={RANGE_CHOICES}
          value={range}
          onChange={(chosen) => {
            setPointedAt(null);
            setRange(chosen);
          }}
        />
        <Text variant="caption" color="secondary" testID="chart-period">
          {pointedAt === null ? RANGE_NAMES[range] : describePoint(pointedAt, pointed)}
        </Text>
      </View>
      <View role="figure" aria-label={`${token.symbol} price chart`} testID="chart" style={styles.frame}>
        {body()}
      </View>
      {chart && <SampleLabel chart={chart} />}
    </View>
  );
}

function SampleLabel({ chart }: { readonly chart: Chart }): ReactNode {
  const last = chart.candles.filter(({ isSample }) => isSample).at(-1);
  if (!last) return null;
  return (
    <Text variant="caption" color="muted" testID="sample-history">
      Sample history until {momentOf(Date.parse(last.start) + CANDLES[chart.range].stepMs)}, then pool prices.
    </Text>
  );
}

function describePoint(time: number, candle: Candle | undefined): string {
  return `${momentOf(time)}${candle ? (candle.isSample ? ' · sample' : '') : ' · no price'}`;
}

function wholeRange([first, ...rest]: readonly Candle[]): Levels | undefined {
  if (!first) return undefined;
  return rest.reduce<Levels>(
    (levels, { high, low, close }) => ({
      open: levels.open,
      high: Number(high) > Number(levels.high) ? high : levels.high,
      low: Number(low) < Number(levels.low) ? low : levels.low,
      close,
    }),
    first,
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  strip: {
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  frame: {
    height: CHART_HEIGHT + 2,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sm,
  },
});
