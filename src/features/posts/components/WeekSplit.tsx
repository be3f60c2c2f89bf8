import { MAX_VOTES_COUNTED } from '@core/post-rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, Text } from '@/components';
import { colors, radius, space } from '@/theme';

import { useStanceSplit } from '../hooks/items';

/** How the past week's authors lean on a token. Neutral votes take no side. */
export function WeekSplit({ tokenId }: { readonly tokenId: string }): ReactNode {
  const { data, isPending } = useStanceSplit(tokenId);
  if (isPending) return <Skeleton variant="caption" />;
  if (!data || data.bullish + data.bearish === 0) {
    return (
      <Text variant="caption" color="muted" testID="stance-split">
        {data ? 'Nobody has taken a side this week.' : 'This week’s split is unavailable.'}
      </Text>
    );
  }
  const { bullish, bearish, neutral } = data;
  const isCapped = bullish + bearish + neutral >= MAX_VOTES_COUNTED;
  return (
    <View testID="stance-split" style={styles.split}>
      <View style={styles.sides}>
        <Text variant="label" color="gain">
          {bullish} bullish
        </Text>
        <Text variant="label" color="loss">
          {bearish} bearish
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {bullish > 0 && <View style={[styles.share, { flex: bullish, backgroundColor: colors.gain }]} />}
        {bearish > 0 && <View style={[styles.share, { flex: bearish, backgroundColor: colors.loss }]} />}
      </View>
      <Text variant="caption" color="muted">
        {isCapped ? `The latest ${MAX_VOTES_COUNTED} votes` : 'Past 7 days'}, one vote for each author
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { gap: space.xxs },
  sides: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bar: { flexDirection: 'row', gap: space.xxs },
  share: { height: 6, minWidth: 6, borderRadius: radius.pill },
});
