import type { Holding } from '@core/api/portfolio';
import type { Token } from '@core/api/token';
import { formatTokens } from '@core/format';
import { usdcIdOf } from '@core/token-id';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TouchRow, useGutter } from '@/components';
import { Change, UNAVAILABLE, useFiat, usePrivacy } from '@/features/wallet';
import { space } from '@/theme';

import { rememberToken } from '../hooks/token';
import type { TokenEntry } from '../token-entries';
import { NetworkBadge } from './NetworkBadge';
import { TokenLogo } from './TokenLogo';

interface Props {
  readonly token: Token;
  /** Shows what the user has of it, in place of its name and price. */
  readonly holding?: Holding | undefined;
  /** For a list whose heading names the network. */
  readonly withoutNetwork?: boolean;
  readonly onSelect: (token: Token) => void;
}

export const TokenRow = memo(function TokenRow({
  token,
  holding,
  withoutNetwork,
  onSelect,
}: Props): ReactNode {
  const gutter = useGutter();
  const fiat = useFiat();
  const { veil } = usePrivacy();
  const usd = holding ? holding.valueUsd : token.priceUsd;
  const figure = holding ? veil(fiat.value(usd)) : fiat.price(usd);
  const detail = holding ? veil(describeAmount(holding)) : token.name;

  return (
    <TouchRow
      testID={`token-${token.id}`}
      onPress={() => {
        rememberToken(token);
        onSelect(token);
      }}
      style={[styles.row, { paddingHorizontal: gutter }]}
    >
      <TokenLogo token={token} />
      <View style={styles.identity}>
        <View style={styles.symbol}>
          <Text variant="label">{token.symbol}</Text>
          {!withoutNetwork && <NetworkBadge networkId={token.networkId} />}
        </View>
        <Text variant="caption" color="muted" numberOfLines={holding ? 2 : 1}>
          {detail}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text
          variant={usd === null ? 'detail' : 'label'}
          color={usd === null ? 'muted' : 'text'}
          align="right"
        >
          {figure}
        </Text>
        <Change percent={token.change24h} />
      </View>
    </TouchRow>
  );
});

function describeAmount({ token, amount }: Holding): string {
  if (amount === null) return UNAVAILABLE;
  return formatTokens(amount, token.symbol) + (token.id === usdcIdOf('bnb') ? ' · Binance-pegged' : '');
}

/** One line of a searched list: a section's heading or a token. */
export function TokenEntryRow({
  entry,
  onSelect,
}: { readonly entry: TokenEntry } & Pick<Props, 'onSelect'>): ReactNode {
  const gutter = useGutter();
  if (entry.kind === 'token')
    return <TokenRow token={entry.token} holding={entry.holding} onSelect={onSelect} />;
  return (
    <View style={[styles.heading, { paddingHorizontal: gutter }]}>
      <Text role="heading" aria-level={2} variant="overline" color="muted">
        {entry.key}
      </Text>
      <Text aria-hidden variant="overline" color="muted">
        {entry.figure} / 24h
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingVertical: space.xs,
  },
  identity: { flex: 1 },
  symbol: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  figures: { alignItems: 'flex-end', maxWidth: '48%' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: space.md,
    paddingBottom: space.xxs,
  },
});
