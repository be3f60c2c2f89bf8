import type { Trade } from '@core/api/trades';
import { formatTokens } from '@core/format';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Rise, Text, type IconName } from '@/components';
import { colors, radius, space, type ColorName } from '@/theme';

import type { ShownStatus } from '../progress';
import { STATUS_LABELS } from '../wording';

const WAITING = { icon: null, color: 'lavender', tint: 'violetTint' } as const;
const EMBLEMS: Record<ShownStatus, { icon: IconName | null; color: ColorName; tint: ColorName }> = {
  pending_signature: WAITING,
  submitted: WAITING,
  checking: WAITING,
  confirmed: { icon: 'checkmark', color: 'gain', tint: 'gainTint' },
  failed: { icon: 'alert', color: 'loss', tint: 'lossTint' },
  cancelled: { icon: 'close', color: 'secondary', tint: 'pressed' },
};

function summaryOf({ purpose, fromToken, toToken, amountIn, amountOut, status }: Trade): string {
  const paid = formatTokens(amountIn, fromToken.symbol);
  if (purpose === 'cancel') return 'Cancelling a withdrawal';
  if (purpose === 'deposit') return `${paid} in`;
  if (purpose === 'withdraw') return `Withdrawal of ${paid}`;
  const received =
    status === 'confirmed' && amountOut ? formatTokens(amountOut, toToken.symbol) : toToken.symbol;
  return `${paid} for ${received}`;
}

export function StatusHero({
  trade,
  status,
}: {
  readonly trade: Trade;
  readonly status: ShownStatus;
}): ReactNode {
  const { icon, color, tint } = EMBLEMS[status];
  return (
    <View style={styles.hero}>
      <View aria-hidden style={[styles.halo, { borderColor: colors[tint] }]}>
        <Rise key={icon} from={6} style={[styles.disc, { backgroundColor: colors[tint] }]}>
          {icon ? (
            <Icon name={icon} size={34} color={color} />
          ) : (
            <ActivityIndicator size="large" color={colors[color]} />
          )}
        </Rise>
      </View>
      <Text variant="title" align="center" aria-live="polite" testID="trade-status">
        {STATUS_LABELS[status]}
      </Text>
      <Text color="secondary" align="center">
        {summaryOf(trade)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  halo: { padding: 6, marginBottom: space.xs, borderWidth: 2, borderRadius: radius.pill },
  disc: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
