import type { Trade } from '@core/api/trades';
import { NETWORKS } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, goBack, toast } from '@/components';
import { space } from '@/theme';

import { cancelTrade } from '../hooks/trades';
import { isUnsettled } from '../progress';

interface Offer {
  readonly label: string;
  readonly testID: string;
  readonly href: Href;
}

/** The step that most people take after a trade that ended this way. */
function offersFor(trade: Trade): Offer[] {
  const { id, purpose, networkId, fromToken, toToken, amountIn } = trade;
  if (trade.mayStillComplete && trade.kind === 'withdraw' && NETWORKS[networkId].chainFamily === 'evm') {
    const replace = (action: string): Href => ({ pathname: '/stuck-withdrawal', params: { id, action } });
    const cancel = { label: 'Cancel withdrawal', testID: 'cancel-withdrawal', href: replace('cancel') };
    const retry = { label: 'Retry at a higher fee', testID: 'retry-withdrawal', href: replace('retry') };
    return purpose === 'cancel' ? [cancel] : [retry, cancel];
  }
  if (trade.wasReplaced) return [{ label: 'Check your wallet', testID: 'check-wallet', href: '/wallet' }];
  if (isUnsettled(trade) || purpose === 'deposit' || purpose === 'cancel') return [];

  const isConfirmed = trade.status === 'confirmed';
  if (purpose === 'gas') {
    const href = { pathname: '/swap', params: { from: fromToken.id, after: id } };
    return [{ label: isConfirmed ? 'Continue your swap' : 'Back to your swap', testID: 'resume-swap', href }];
  }
  if (isConfirmed) {
    const isBuy = purpose === 'swap' && toToken.id !== usdcIdOf(networkId);
    const href = { pathname: '/compose', params: { token: toToken.id } };
    return isBuy ? [{ label: 'Post about it', testID: 'post-about-it', href }] : [];
  }
  const href =
    purpose === 'swap'
      ? { pathname: '/swap', params: { from: fromToken.id, to: toToken.id, amount: amountIn, after: id } }
      : { pathname: '/withdraw', params: { network: networkId, after: id } };
  return [{ label: 'Get a new quote', testID: 'new-quote', href }];
}

export function NextActions({ trade }: { readonly trade: Trade }): ReactNode {
  const cancel = useMutation({ mutationFn: () => cancelTrade(trade.id, 'rejected'), onError: toast.error });
  const offers = offersFor(trade);
  return (
    <View style={styles.actions}>
      {trade.status === 'pending_signature' && (
        <Button
          label="Cancel this trade"
          testID="cancel-trade"
          busy={cancel.isPending}
          onPress={() => cancel.mutate()}
          style={styles.main}
        />
      )}
      {offers.map(({ href, ...offer }, index) => (
        <Button
          key={offer.testID}
          {...offer}
          variant={index === 0 ? 'primary' : 'outline'}
          onPress={() => router.replace(href)}
          style={styles.main}
        />
      ))}
      {offers.length < 2 && (
        <Button
          label={isUnsettled(trade) ? 'Close' : 'Done'}
          variant={trade.status === 'confirmed' && offers.length === 0 ? 'primary' : 'outline'}
          testID="done"
          onPress={() => goBack('/trade')}
          style={styles.aside}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: space.xs },
  main: { flexGrow: 3 },
  aside: { flexGrow: 1 },
});
