import type { Trade } from '@core/api/trades';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Address,
  Divider,
  Empty,
  LoadFailure,
  LoadingRows,
  Page,
  PagedList,
  Rise,
  Text,
  useGutter,
} from '@/components';
import { useMe } from '@/features/account';
import { TradesInFlight } from '@/features/trade-status';
import { usePagedQuery } from '@/integrations/paged-query';
import { colors, radius, space } from '@/theme';

import { BalanceSummary } from '../components/BalanceSummary';
import { HistoryRow } from '../components/HistoryRow';
import { NetworkHoldings } from '../components/NetworkHoldings';
import { TestFunds } from '../components/TestFunds';
import { WalletActions } from '../components/WalletActions';
import { useBalances } from '../hooks/balances';
import { HISTORY_KEY } from '../hooks/wallet-sync';

/** History starts below the fold, and a screen reader reaches only the rows that are drawn. */
const HISTORY_DRAW_DISTANCE = 1_000;

export function WalletScreen(): ReactNode {
  const gutter = { paddingHorizontal: useGutter() };
  const balances = useBalances();
  const history = usePagedQuery<Trade>({ queryKey: HISTORY_KEY, path: '/trades', keptOffline: true });
  const canReceive = useMe().data?.regionAllowed;

  function holdings(): ReactNode {
    if (balances.data) {
      return balances.data.networks.map((network) => (
        <NetworkHoldings key={network.networkId} network={network} />
      ));
    }
    if (balances.error) {
      return <LoadFailure title="Balances did not load" error={balances.error} onRetry={balances.refetch} />;
    }
    return (
      <View style={gutter}>
        <LoadingRows count={3} />
      </View>
    );
  }

  const header = (
    <>
      <Rise style={[styles.summary, gutter]}>
        <BalanceSummary />
        <WalletActions names={['swap', 'receive', 'withdraw', 'export']} />
        <Addresses />
        <TestFunds />
        <TradesInFlight />
      </Rise>
      {holdings()}
      <Text role="heading" aria-level={2} variant="heading" style={[styles.history, gutter]}>
        History
      </Text>
    </>
  );

  return (
    <Page title="Wallet" back="/trade" scroll={false}>
      <PagedList
        query={history}
        items={history.items}
        header={header}
        empty={
          <Empty
            icon="time-outline"
            title="No history yet"
            message="Deposits, swaps and withdrawals show here."
            action={
              canReceive ? { label: 'Receive USDC', onPress: () => router.push('/receive') } : undefined
            }
          />
        }
        drawDistance={HISTORY_DRAW_DISTANCE}
        keyExtractor={(trade) => trade.id}
        renderItem={({ item }) => <HistoryRow trade={item} />}
        onRefresh={() => Promise.all([balances.refetch(), history.refetch()])}
      />
    </Page>
  );
}

function Addresses(): ReactNode {
  const wallets = useMe().data?.wallets;
  if (!wallets) return null;
  return (
    <View style={styles.addresses}>
      <View style={styles.address}>
        <Text variant="caption" color="secondary">
          Solana
        </Text>
        <Address address={wallets.solana} label="Solana address" testID="address-solana" />
      </View>
      <Divider />
      <View style={styles.address}>
        <Text variant="caption" color="secondary">
          Ethereum, Base, BNB
        </Text>
        <Address address={wallets.evm} label="EVM address" testID="address-evm" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingVertical: space.xs },
  history: { paddingTop: space.lg },
  addresses: { paddingHorizontal: space.sm, borderRadius: radius.md, backgroundColor: colors.surface },
  address: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
