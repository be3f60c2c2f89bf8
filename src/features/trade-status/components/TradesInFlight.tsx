import { NETWORKS } from '@core/networks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Spinner, Text, Touch } from '@/components';
import { useOnline } from '@/integrations/connection';
import { colors, radius, space } from '@/theme';

import { useOpenTrades } from '../hooks/trades';
import { shownStatusOf } from '../progress';
import { describeTrade, STATUS_LABELS } from '../wording';

/** A row for each unfinished trade, which opens its status. With none, it draws nothing. */
export function TradesInFlight({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactNode {
  const trades = useOpenTrades();
  const isOnline = useOnline();
  if (trades.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {trades.map((trade) => {
        const status = shownStatusOf(trade, isOnline);
        const isStuck = status === 'failed';
        return (
          <Touch
            key={trade.id}
            testID="trade-in-flight"
            onPress={() => router.push(`/trades/${trade.id}`)}
            style={styles.row}
          >
            {isStuck ? <Icon name="time-outline" color="caution" /> : <Spinner label="In progress" />}
            <View style={styles.words}>
              <Text variant="label">{describeTrade(trade).title}</Text>
              <Text variant="caption" color="secondary">
                {isStuck ? 'May still complete' : STATUS_LABELS[status]} · {NETWORKS[trade.networkId].name}
              </Text>
            </View>
            <Icon name="chevron-forward" size={16} color="secondary" />
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.violetTint,
  },
  words: { flex: 1 },
});
