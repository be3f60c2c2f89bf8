import type { Token } from '@core/api/token';
import type { NetworkId } from '@core/networks';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTouch, LoadingRows, Page, PagedList, Rise, useGutter } from '@/components';
import { TradesInFlight } from '@/features/trade-status';
import { BalanceSummary, TestFunds, useBalances, WalletActions } from '@/features/wallet';
import { ramps, space } from '@/theme';

import { NetworkChips } from '../components/NetworkChips';
import { NoTokenFound, TokenSearchBox } from '../components/search-parts';
import { TokenEntryRow } from '../components/TokenRow';
import { openToken } from '../hooks/token';
import { useTokenSearch } from '../hooks/token-search';

const showToken = (token: Token): void => openToken(token.id);
const openWallet = (): void => router.push('/wallet');

export function TradeTab(): ReactNode {
  const gutter = useGutter();
  const [search, setSearch] = useState('');
  const [networkId, setNetworkId] = useState<NetworkId | null>(null);
  const { query, entries } = useTokenSearch(search, networkId);
  const balances = useBalances();

  const header = (
    <>
      {/* A search takes the whole screen, so that the keyboard does not cover its results. */}
      {search === '' && (
        <Rise style={[styles.summary, { paddingHorizontal: gutter }]}>
          <BalanceSummary onOpen={openWallet} />
          <WalletActions names={['swap', 'receive', 'withdraw']} />
          <TestFunds networkId={networkId ?? undefined} />
          <TradesInFlight />
        </Rise>
      )}
      <TokenSearchBox value={search} onChange={setSearch} />
      <NetworkChips value={networkId} onChange={setNetworkId} />
    </>
  );
  const empty = query.isPlaceholderData ? (
    <View style={{ paddingHorizontal: gutter }}>
      <LoadingRows />
    </View>
  ) : (
    <NoTokenFound
      onClear={() => {
        setSearch('');
        setNetworkId(null);
      }}
    />
  );

  return (
    <Page
      title="Trade"
      scroll={false}
      actions={<IconTouch icon="wallet-outline" label="Wallet" onPress={openWallet} />}
      backdrop={<LinearGradient colors={[ramps.wash[2], ramps.wash[3]]} style={styles.wash} />}
    >
      <PagedList
        query={query}
        items={entries}
        header={header}
        empty={empty}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        renderItem={({ item }) => <TokenEntryRow entry={item} onSelect={showToken} />}
        onRefresh={() => Promise.all([query.refetch(), balances.refetch()])}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  wash: { height: 320 },
  summary: { gap: space.sm, paddingTop: space.xxs, paddingBottom: space.md },
});
