import type { NetworkBalances } from '@core/api/portfolio';
import type { Token } from '@core/api/token';
import { NETWORKS } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useGutter } from '@/components';
import { NetworkLogo, TokenRow, openToken } from '@/features/tokens';
import { space } from '@/theme';

import { useFiat } from '../hooks/fiat';
import { usePrivacy } from '../hooks/privacy';

const showToken = (token: Token): void => openToken(token.id);

export function NetworkHoldings({ network }: { readonly network: NetworkBalances }): ReactNode {
  const { networkId, available, valueUsd, holdings } = network;
  const { name } = NETWORKS[networkId];
  const gutter = { paddingHorizontal: useGutter() };
  const fiat = useFiat();
  const { veil } = usePrivacy();
  return (
    <View testID={`balances-${networkId}`}>
      <View style={[styles.heading, gutter]}>
        <NetworkLogo networkId={networkId} />
        <Text role="heading" aria-level={2} variant="overline" color="secondary" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {veil(fiat.value(valueUsd))}
        </Text>
      </View>
      {available ? (
        holdings.map((holding) => (
          <TokenRow
            key={holding.token.id}
            withoutNetwork
            token={holding.token}
            holding={holding}
            onSelect={showToken}
          />
        ))
      ) : (
        <Text variant="detail" color="muted" style={gutter}>
          {name} is not answering, so these balances could not be read. Your funds are not affected.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.xxs,
  },
  name: { flex: 1 },
});
