import type { NetworkBalances } from '@core/api/portfolio';
import type { Token } from '@core/api/token';
import { formatTokens } from '@core/format';
import { NETWORKS } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useGutter } from '@/components';
import { NetworkLogo, TokenRow, openToken } from '@/features/tokens';
import { colors, space } from '@/theme';

import { useFiat } from '../hooks/fiat';
import { usePrivacy } from '../hooks/privacy';

const showToken = (token: Token): void => openToken(token.id);

/** A network with nothing on it takes one line. */
export function NetworkHoldings({ network }: { readonly network: NetworkBalances }): ReactNode {
  const { networkId, available, valueUsd, holdings } = network;
  const { name } = NETWORKS[networkId];
  const gutter = { paddingHorizontal: useGutter() };
  const fiat = useFiat();
  const { veil } = usePrivacy();
  const isEmpty = holdings.every(({ amount }) => amount === '0');
  const zeros = holdings.map(({ token }) => formatTokens('0', token.symbol)).join(' · ');

  return (
    <View testID={`balances-${networkId}`} style={styles.network}>
      <View style={[styles.heading, gutter]}>
        <NetworkLogo networkId={networkId} size={18} />
        <Text role="heading" aria-level={2} variant="overline" color="secondary" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color={isEmpty ? 'muted' : 'secondary'}>
          {veil(isEmpty ? zeros : fiat.value(valueUsd))}
        </Text>
      </View>
      {!available && (
        <Text variant="detail" color="muted" style={[gutter, styles.outage]}>
          {name} is not answering, so these balances could not be read. Your funds are not affected.
        </Text>
      )}
      {available &&
        !isEmpty &&
        holdings.map((holding) => (
          <TokenRow
            key={holding.token.id}
            withoutNetwork
            token={holding.token}
            holding={holding}
            onSelect={showToken}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  network: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.hairline },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  name: { flexGrow: 1 },
  outage: { paddingBottom: space.sm },
});
