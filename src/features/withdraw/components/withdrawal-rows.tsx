import { formatTokens } from '@core/format';
import { fromDecimal, toDecimal } from '@core/money';
import { NETWORKS, type NetworkId } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { QuoteFigure, type LiveQuote } from '@/features/approval';
import { colors, radius, space } from '@/theme';

/** Every character of the destination, as it will be signed. */
export function WholeDestination({
  networkId,
  address,
}: {
  readonly networkId: NetworkId;
  readonly address: string;
}): ReactNode {
  return (
    <View style={styles.destination}>
      <Text variant="caption" color="secondary">
        To this address on {NETWORKS[networkId].name}. It cannot be undone.
      </Text>
      <Text variant="label" selectable testID="destination-whole">
        {address}
      </Text>
    </View>
  );
}

/** All the USDC that leaves the wallet: the amount, and a sponsor's repayment. */
export function UsdcTotal({ live }: { readonly live: LiveQuote }): ReactNode {
  return (
    <QuoteFigure
      strong
      label="Total"
      testID="quote-total"
      live={live}
      read={({ amountIn, sponsorship, fromToken: { decimals } }) => {
        const total = fromDecimal(amountIn, decimals) + fromDecimal(sponsorship?.repayment ?? '0', decimals);
        return {
          value: formatTokens(toDecimal(total, decimals), 'USDC'),
          note: sponsorship ? null : '+ gas',
        };
      }}
    />
  );
}

const styles = StyleSheet.create({
  destination: {
    gap: space.xxs,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.violetTint,
  },
});
