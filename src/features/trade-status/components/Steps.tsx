import type { Trade } from '@core/api/trades';
import { NETWORKS } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { colors, radius, space } from '@/theme';

import { isUnsettled } from '../progress';

const BARS = {
  done: colors.violet,
  'in progress': colors.line,
  stopped: colors.loss,
  'not reached': colors.raised,
};

/** How far the trade has come: the slide, the signature, then the chain. */
export function Steps({ trade }: { readonly trade: Trade }): ReactNode {
  const labels = ['Approved', 'Signed and sent', `Final on ${NETWORKS[trade.networkId].name}`];
  const done = trade.status === 'confirmed' ? 3 : trade.txHash ? 2 : 1;
  const current = isUnsettled(trade) ? 'in progress' : 'stopped';
  return (
    <View role="list" style={styles.steps}>
      {labels.map((label, index) => {
        const state = index < done ? 'done' : index === done ? current : 'not reached';
        return (
          <View key={label} role="listitem" accessible aria-label={`${label}: ${state}`} style={styles.step}>
            <View style={[styles.bar, { backgroundColor: BARS[state] }]} />
            <Text
              variant="caption"
              color={state === 'done' ? 'secondary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xxs },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radius.pill },
});
