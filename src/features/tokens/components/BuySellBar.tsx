import type { Token } from '@core/api/token';
import { NETWORKS } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, Text, useGutter } from '@/components';
import { BLOCK_REASONS, useBalances, useHolding, useTradingBlock } from '@/features/wallet';
import { space } from '@/theme';

import { usdcElsewhere } from '../usdc-for-buy';

/** What is pinned on Token detail grows only this much, so that large text leaves room to scroll. */
export const PINNED_TEXT_SCALE = 1.3;

/** Pinned at the foot of Token detail, with any reason for a block above the buttons. */
export function BuySellBar({ token }: { readonly token: Token }): ReactNode {
  const { id, networkId, symbol } = token;
  const gutter = useGutter();
  const block = useTradingBlock();
  const isHeld = Boolean(useHolding(id).amount);
  const misplaced = usdcElsewhere(useBalances().data, networkId);
  const isUsdc = id === usdcIdOf(networkId);

  function reason(): ReactNode {
    if (block) {
      const isStuck = block !== 'offline' && isHeld && !isUsdc;
      const wayOut = { label: 'Export keys', onPress: () => router.push('/export-keys') };
      return (
        <Reason message={BLOCK_REASONS[block]} action={isStuck ? wayOut : null}>
          {isStuck && `To sell your ${symbol} elsewhere, export your keys.`}
        </Reason>
      );
    }
    if (!misplaced || isUsdc) return null;
    const receive = {
      label: 'Receive',
      'aria-label': `Receive USDC on ${NETWORKS[networkId].name}`,
      onPress: () => router.push(`/receive?network=${networkId}`),
    };
    return <Reason message={misplaced} action={receive} />;
  }

  return (
    <>
      <View style={{ marginTop: -space.xs, marginHorizontal: -gutter }}>
        <Divider />
      </View>
      {reason()}
      <View style={styles.sides}>
        <Button
          size="compact"
          variant="positive"
          label="Buy"
          testID="buy"
          disabled={block !== null}
          onPress={() => router.push({ pathname: '/swap', params: { to: id } })}
          style={styles.side}
        />
        <Button
          size="compact"
          variant="danger"
          label="Sell"
          testID="sell"
          disabled={block !== null}
          onPress={() => router.push({ pathname: '/swap', params: { from: id } })}
          style={styles.side}
        />
      </View>
      <Text maxFontSizeMultiplier={PINNED_TEXT_SCALE} variant="caption" color="muted" align="center">
        Not investment advice
      </Text>
    </>
  );
}

interface ReasonProps {
  readonly message: string;
  readonly action: { readonly label: string; readonly onPress: () => void } | null;
  readonly children?: ReactNode;
}

function Reason({ message, action, children }: ReasonProps): ReactNode {
  return (
    <View style={styles.reason}>
      <View aria-live="polite" style={styles.words}>
        <Text maxFontSizeMultiplier={PINNED_TEXT_SCALE} variant="caption" color="caution" testID="buy-reason">
          {message}
        </Text>
        {children ? (
          <Text maxFontSizeMultiplier={PINNED_TEXT_SCALE} variant="caption" color="secondary">
            {children}
          </Text>
        ) : null}
      </View>
      {action && <Button size="compact" variant="neutral" testID="buy-way-out" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, minHeight: 48 },
  reason: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
