import type { Quote } from '@core/api/quotes';
import { formatTokens } from '@core/format';
import { NETWORKS } from '@core/networks';
import { QUOTE_LIFETIME_MS } from '@core/trade-states';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { DetailRow, Icon, Skeleton, Spinner, Text, Touch } from '@/components';
import { useFiat } from '@/features/wallet';
import { colors, sizes, space, type ColorName } from '@/theme';

import { useSecondsLeft } from '../hooks/deadline';
import type { LiveQuote } from '../hooks/live-quote';

interface FigureProps {
  readonly label: string;
  readonly live: LiveQuote;
  readonly read: (quote: Quote) => { value: string; note?: string | null; color?: ColorName };
  readonly strong?: boolean;
  readonly testID?: string;
}

/** One row of a quote: a dash with no quote, a skeleton while the first is on its way, then the figure. */
export function QuoteFigure({ live, read, ...row }: FigureProps): ReactNode {
  if (live.quote) return <DetailRow {...row} {...read(live.quote)} />;
  const blank =
    live.phase === 'loading' ? (
      <Skeleton variant="detail" width={88} />
    ) : (
      <Text variant="detail" color="muted">
        –
      </Text>
    );
  return <DetailRow {...row} value={blank} />;
}

/** The expected cost. With a sponsor it is the USDC repaid, since that is what leaves the wallet. */
export function NetworkCostRow({ live }: { readonly live: LiveQuote }): ReactNode {
  const fiat = useFiat();
  const { quote, phase } = live;
  if (phase === 'loading' || phase === 'expired') {
    return <DetailRow label="Network cost" value={<Spinner label="Working out the network cost" />} />;
  }
  if (!quote) return <DetailRow label="Network cost" value="–" color="muted" />;

  const { sponsorship, networkCost, networkCostUsd, appFeeUsd, networkId } = quote;
  const inToken = sponsorship
    ? formatTokens(sponsorship.repayment, 'USDC')
    : formatTokens(networkCost, NETWORKS[networkId].nativeSymbol);
  return (
    <DetailRow
      label="Network cost"
      value={
        <Text variant="detail" align="right" testID="quote-network-cost">
          {inToken}
          {networkCostUsd ? (
            <Text variant="detail" color="muted">{`  ${fiat.value(networkCostUsd, [appFeeUsd])}`}</Text>
          ) : null}
        </Text>
      }
    />
  );
}

const RING = { size: 30, radius: 13.5, length: 2 * Math.PI * 13.5 };

function Countdown({ seconds }: { readonly seconds: number }): ReactNode {
  const spent = 1 - (seconds * 1_000) / QUOTE_LIFETIME_MS;
  const circle = { cx: RING.size / 2, cy: RING.size / 2, r: RING.radius, fill: 'none', strokeWidth: 2.5 };
  return (
    <View style={styles.ring}>
      <View style={styles.dial}>
        <Svg width={RING.size} height={RING.size}>
          <Circle {...circle} stroke={colors.hairline} />
          <Circle
            {...circle}
            stroke={seconds <= 5 ? colors.caution : colors.violet}
            strokeLinecap="round"
            strokeDasharray={RING.length}
            strokeDashoffset={RING.length * spent}
          />
        </Svg>
      </View>
      <Text
        role="timer"
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={1}
        testID="quote-countdown"
      >
        {seconds}
      </Text>
    </View>
  );
}

/** The seconds that the quote has left, as a ring. A tap asks for a new quote. */
export function QuoteClock({ live }: { readonly live: LiveQuote }): ReactNode {
  const deadline = live.phase === 'fresh' ? live.deadline : null;
  const seconds = useSecondsLeft(deadline ?? (() => 0));
  if (live.phase === 'idle') return null;
  return (
    <Touch
      aria-label={`Refresh the quote${deadline ? `, ${seconds} seconds left` : ''}`}
      testID="quote-refresh"
      onPress={live.refresh}
      style={styles.clock}
    >
      {deadline ? <Countdown seconds={seconds} /> : <Icon name="refresh" color="secondary" />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  clock: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: space.xxs,
  },
  ring: { width: RING.size, height: RING.size, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
