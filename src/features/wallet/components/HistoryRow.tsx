import type { Trade } from '@core/api/trades';
import { formatTokens } from '@core/format';
import { NETWORKS } from '@core/networks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, momentOf, Text, TouchRow, useGutter } from '@/components';
import { describeTrade, STATUS_LABELS } from '@/features/trade-status';
import { space } from '@/theme';

import { usePrivacy } from '../hooks/privacy';

export function HistoryRow({ trade }: { readonly trade: Trade }): ReactNode {
  const gutter = useGutter();
  const { veil } = usePrivacy();
  const { title, icon } = describeTrade(trade);
  const [main, second] = movements(trade);
  const hasFailed = trade.status === 'failed';
  const status = trade.mayStillComplete ? 'May still complete' : STATUS_LABELS[trade.status];

  return (
    <TouchRow
      testID="history-row"
      onPress={() => router.push(`/trades/${trade.id}`)}
      style={[styles.row, { paddingHorizontal: gutter }]}
    >
      <Icon name={icon} color={hasFailed ? 'loss' : 'secondary'} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color={hasFailed ? 'loss' : 'muted'}>
          {status} · {NETWORKS[trade.networkId].name} · {momentOf(trade.createdAt)}
        </Text>
      </View>
      <View style={styles.amounts}>
        {main && (
          <Text
            variant="label"
            align="right"
            color={main.startsWith('+') ? 'gain' : main.startsWith('-') ? 'text' : 'muted'}
          >
            {veil(main)}
          </Text>
        )}
        {second && (
          <Text variant="caption" align="right" color="muted">
            {veil(second)}
          </Text>
        )}
      </View>
    </TouchRow>
  );
}

/** Only a confirmed trade moved anything, so only its amounts carry a sign. */
function movements({ purpose, kind, status, amountIn, amountOut, fromToken, toToken }: Trade): string[] {
  if (purpose === 'cancel') return [];
  const paid = formatTokens(amountIn, fromToken.symbol);
  if (status !== 'confirmed') return [paid];
  const received = `+${formatTokens(amountOut ?? amountIn, toToken.symbol)}`;
  return { deposit: [received], withdraw: [`-${paid}`], swap: [received, `-${paid}`] }[kind];
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 62,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  amounts: { maxWidth: '44%' },
});
