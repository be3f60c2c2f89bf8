import type { FeedItem } from '@core/api/posts';
import type { Token } from '@core/api/token';
import { NETWORKS } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TouchRow } from '@/components';
import { openToken, rememberToken, TokenLogo } from '@/features/tokens';
import { Change, type Fiat } from '@/features/wallet';
import { colors, radius, sizes, space } from '@/theme';

export interface Market {
  readonly fiat: Fiat;
  /** Why Buy is off, when it is. */
  readonly buyBlock: string | null;
}

interface Props {
  readonly item: FeedItem;
  readonly token: Token;
  readonly market: Market;
}

/** The token chip: what it cost when the item was posted, how it has moved since, and a way to buy it. */
export function AgedToken({ item, token, market: { fiat, buyBlock } }: Props): ReactNode {
  const network = NETWORKS[token.networkId].name;
  const open = (): void => {
    rememberToken(token);
    openToken(token.id);
  };
  return (
    <>
      <View style={styles.strip}>
        <TouchRow role="link" testID="token-chip" onPress={open} style={styles.chip}>
          <TokenLogo token={token} size={30} />
          <View style={styles.words}>
            <Text variant="label" numberOfLines={1}>
              {token.symbol}{' '}
              <Text variant="caption" color="secondary">
                {network}
              </Text>
            </Text>
            {item.priceThenUsd === null ? (
              <Text variant="caption" color="muted">
                Price then unavailable
              </Text>
            ) : (
              <Text variant="caption" color="muted" testID="aged">
                <Change percent={item.changeSince} /> since {fiat.price(item.priceThenUsd)}
              </Text>
            )}
          </View>
        </TouchRow>
        {token.id !== usdcIdOf(token.networkId) && (
          <TouchRow
            aria-label={`Buy ${token.symbol} on ${network}`}
            testID="post-buy"
            disabled={buyBlock !== null}
            onPress={() => router.push({ pathname: '/swap', params: { to: token.id } })}
            style={styles.buy}
          >
            <Text variant="label" color={buyBlock ? 'muted' : 'lavender'}>
              Buy
            </Text>
          </TouchRow>
        )}
      </View>
      {buyBlock && (
        <Text variant="caption" color="muted">
          Buy: {buyBlock}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.xs,
    paddingHorizontal: 10,
  },
  words: { flex: 1 },
  buy: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
});
