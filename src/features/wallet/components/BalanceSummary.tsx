import type { Balances } from '@core/api/portfolio';
import { NETWORKS } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, IconTouch, LastUpdated, Skeleton, Text, Touch } from '@/components';
import { space } from '@/theme';

import { useBalances } from '../hooks/balances';
import { useFiat } from '../hooks/fiat';
import { usePrivacy } from '../hooks/privacy';
import { ChangePill } from './Change';

/** The longest total that fits a small phone at display size. */
const DISPLAY_LENGTH = 11;

/** The total, unboxed, with whatever qualifies it. With `onOpen` the figure is a button. */
export function BalanceSummary({ onOpen }: { readonly onOpen?: () => void }): ReactNode {
  const query = useBalances();
  const fiat = useFiat();
  const { fontScale } = useWindowDimensions();
  const { isHidden, toggle, veil } = usePrivacy();
  const total = veil(fiat.value(query.data?.totalUsd));
  const change = query.data?.change24h;

  const figure = query.isPending ? (
    <Skeleton variant="display" width={160} />
  ) : (
    <Text
      variant={total.length * fontScale > DISPLAY_LENGTH ? 'title' : 'display'}
      testID="total-balance"
      style={styles.shrink}
    >
      {total}
    </Text>
  );

  return (
    <View>
      <View style={styles.caption}>
        <Text variant="overline" color="secondary">
          Total balance
        </Text>
        {change ? <ChangePill percent={change} /> : null}
      </View>
      <View style={styles.line}>
        {onOpen ? (
          <Touch
            aria-label={`Open Wallet. Total balance ${isHidden ? 'hidden' : query.isPending ? 'loading' : total}`}
            testID="open-wallet"
            onPress={onOpen}
            style={[styles.figure, styles.shrink]}
          >
            {figure}
            <Icon name="chevron-forward" color="lavender" />
          </Touch>
        ) : (
          figure
        )}
        <IconTouch
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          label={isHidden ? 'Show balances' : 'Hide balances'}
          color="secondary"
          onPress={toggle}
          style={styles.toggle}
        />
      </View>
      <LastUpdated query={query} />
      {[omissions(query.data), fiat.fallbackNotice].map((note) =>
        note ? (
          <Text key={note} variant="caption" color="caution">
            {note}
          </Text>
        ) : null,
      )}
    </View>
  );
}

function omissions(balances: Balances | undefined): string | null {
  if (!balances || balances.complete) return null;
  if (balances.totalUsd === null) return 'No network could be read. Your funds are not affected.';
  const missing = balances.networks.filter(({ available }) => !available);
  return missing.length > 0
    ? `Leaves out ${missing.map(({ networkId }) => NETWORKS[networkId].name).join(', ')}, which could not be read.`
    : 'Leaves out tokens whose balance or price could not be read.';
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    minHeight: 22,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 54 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, minHeight: 48 },
  shrink: { flexShrink: 1, minWidth: 0 },
  toggle: { marginRight: -space.sm },
});
