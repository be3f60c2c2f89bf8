import type { Token } from '@core/api/token';
import { NETWORKS } from '@core/networks';
import { NATIVE } from '@core/token-id';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Address,
  Boundary,
  DetailRow,
  Empty,
  LastUpdated,
  LoadFailure,
  LoadingRows,
  Page,
  Rise,
  Skeleton,
  Text,
  useGutter,
} from '@/components';
import { TokenPosts } from '@/features/posts';
import { Change, useFiat } from '@/features/wallet';
import { hasCode } from '@/integrations/api-failure';
import { space } from '@/theme';

import { BuySellBar, PINNED_TEXT_SCALE } from '../components/BuySellBar';
import { NetworkBadge } from '../components/NetworkBadge';
import { PositionPanel } from '../components/PositionPanel';
import { CHART_HEIGHT, PriceChart } from '../components/PriceChart';
import { TokenLogo } from '../components/TokenLogo';
import { isRefused, useToken } from '../hooks/token';

export function TokenScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useToken(id);
  const queryClient = useQueryClient();
  const gutter = useGutter();
  const { fallbackNotice } = useFiat();
  const token = query.data;

  if (!token || isRefused(query.error)) {
    return (
      <Page title="Token" back="/trade">
        {query.error ? <Refusal error={query.error} onRetry={query.refetch} /> : <Loading />}
      </Page>
    );
  }

  const header = (
    <Rise style={[styles.blocks, { paddingHorizontal: gutter }]}>
      <LastUpdated query={query} />
      {fallbackNotice && (
        <Text variant="caption" color="caution">
          {fallbackNotice}
        </Text>
      )}
      <Boundary>
        <PriceChart token={token} />
      </Boundary>
      <PositionPanel token={token} />
      <About token={token} />
    </Rise>
  );
  // The token, its chart and the position all have the token's id second in their keys.
  const refresh = (): Promise<void> =>
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => [id, token.id].includes(`${queryKey[1]}`) });

  return (
    <Page title={<Title token={token} />} back="/trade" scroll={false} footer={<BuySellBar token={token} />}>
      <Boundary>
        <TokenPosts token={token} header={header} onRefresh={refresh} />
      </Boundary>
    </Page>
  );
}

function Title({ token }: { readonly token: Token }): ReactNode {
  const fiat = useFiat();
  return (
    <View style={styles.title}>
      <View style={styles.identity}>
        <TokenLogo token={token} />
        <View>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            style={styles.tight}
          >
            {token.symbol}
          </Text>
          <View style={styles.badge}>
            <NetworkBadge networkId={token.networkId} />
          </View>
        </View>
      </View>
      <View style={styles.price}>
        <Text
          variant="heading"
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          color={token.priceUsd ? 'text' : 'muted'}
          testID="token-price"
          style={styles.tight}
        >
          {fiat.price(token.priceUsd)}
        </Text>
        <View style={styles.change}>
          <Change percent={token.change24h} />
          <Text variant="caption" color="muted">
            24h
          </Text>
        </View>
      </View>
    </View>
  );
}

function About({ token }: { readonly token: Token }): ReactNode {
  const network = NETWORKS[token.networkId].name;
  return (
    <View>
      <Text role="heading" aria-level={2} variant="overline" color="muted" style={styles.overline}>
        About
      </Text>
      <DetailRow label="Name" value={token.name} />
      <DetailRow label="Network" value={network} />
      <DetailRow
        label="Contract"
        value={
          token.contractAddress === NATIVE ? (
            'None: the native token'
          ) : (
            <View style={styles.address}>
              <Address address={token.contractAddress} label="contract" testID="token-contract" />
            </View>
          )
        }
      />
    </View>
  );
}

function Refusal({
  error,
  onRetry,
}: {
  readonly error: unknown;
  readonly onRetry: () => unknown;
}): ReactNode {
  if (!isRefused(error)) return <LoadFailure error={error} onRetry={onRetry} />;
  return (
    <Empty
      icon="ban-outline"
      title={
        hasCode(error, 'tokenized_stock') ? 'Tokenized stocks are not offered' : 'This token is not listed'
      }
      message="Only reviewed tokens can be traded and discussed here."
      action={{ label: 'Browse tokens', onPress: () => router.replace('/trade') }}
    />
  );
}

function Loading(): ReactNode {
  return (
    <>
      <Skeleton height={CHART_HEIGHT} />
      <LoadingRows count={3} />
    </>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.md, paddingBottom: space.sm },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    paddingVertical: space.xxs,
    paddingRight: 6,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  tight: { lineHeight: 24 },
  badge: { flexDirection: 'row' },
  price: { flexGrow: 1, alignItems: 'flex-end' },
  change: { flexDirection: 'row', gap: space.xxs },
  overline: { marginBottom: space.xxs },
  // The copy target keeps its height without spreading the rows apart.
  address: { marginVertical: -space.xs },
});
