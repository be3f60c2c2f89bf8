import { isNetworkId, NETWORKS } from '@core/networks';
import { NATIVE } from '@core/token-id';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Empty, LoadingRows, Page, Text } from '@/components';
import { useMe } from '@/features/account';

import { NetworkTiles } from '../components/NetworkTiles';
import { ReceiveAddress } from '../components/ReceiveAddress';
import { BLOCK_REASONS } from '../hooks/trading-block';
import { offerNotifications } from '../notifications';

export function ReceiveScreen(): ReactNode {
  const { network = '', asset } = useLocalSearchParams<{ network?: string; asset?: string }>();
  const me = useMe().data;
  const networkId = isNetworkId(network) ? network : 'solana';
  const { chainFamily, nativeSymbol, name } = NETWORKS[networkId];
  const isGas = asset === NATIVE;
  // Gas is not a deposit. Without a sponsor it is the only way to a withdrawal, which every region keeps.
  const isBlocked = me?.regionAllowed === false && !isGas;

  useEffect(() => {
    if (!isBlocked && !isGas) void offerNotifications();
  }, [isBlocked, isGas]);

  return (
    <Page title={`Receive ${isGas ? nativeSymbol : 'USDC'}`} back="/wallet">
      {isBlocked ? (
        <Empty
          icon="earth-outline"
          title={BLOCK_REASONS.region}
          message="Deposits are not offered where you are. You can still withdraw your USDC and export your keys."
          action={{ label: 'Open Wallet', onPress: () => router.replace('/wallet') }}
        />
      ) : (
        <>
          {isGas ? (
            <Text variant="detail" color="secondary">
              {nativeSymbol} pays the network cost of your trades on {name}. A little is enough.
            </Text>
          ) : (
            <NetworkTiles value={networkId} onChange={(chosen) => router.setParams({ network: chosen })} />
          )}
          {me?.wallets ? (
            <ReceiveAddress networkId={networkId} address={me.wallets[chainFamily]} isGas={isGas} />
          ) : (
            <LoadingRows count={3} />
          )}
        </>
      )}
    </Page>
  );
}
