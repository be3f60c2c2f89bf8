import { formatTokens } from '@core/format';
import { NETWORK_IDS, NETWORKS } from '@core/networks';
import { nativeIdOf, usdcIdOf } from '@core/token-id';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice } from '@/components';
import { EnrolDevicePrompt, useMe } from '@/features/account';
import { useHolding } from '@/features/wallet';
import { hasCode, messageOf } from '@/integrations/api-failure';
import { useSandbox } from '@/integrations/server-config';
import { space } from '@/theme';

import type { Approval } from '../hooks/approval';
import { useUsdcByNetwork } from '../hooks/usdc';

interface WayOut {
  readonly label: string;
  readonly testID?: string;
  readonly onPress: () => void;
}
interface Explanation {
  readonly message: string;
  readonly waysOut: readonly (WayOut | false | null | undefined)[];
}

export interface Remedies {
  readonly onMax?: (() => void) | undefined;
  /** Opens a gas top-up for this much USDC. */
  readonly onGetGas?: ((usdc: string) => void) | undefined;
}

/** Why the slide is disabled and what to do about it, whenever that takes more words than the slide holds. */
export function Obstacle({
  approval,
  onMax,
  onGetGas,
}: Remedies & { readonly approval: Approval }): ReactNode {
  const { slide, live, networkId, fromTokenId, owner } = approval;
  const { quote } = live;
  const { name, nativeSymbol } = NETWORKS[networkId];
  const sandbox = useSandbox();
  const mayDeposit = useMe().data?.regionAllowed;
  const { amount: held, spendable } = useHolding(fromTokenId);
  const usdc = useUsdcByNetwork();
  const elsewhere = NETWORK_IDS.filter((id) => Number(usdc[id]) > 0).map((id) => NETWORKS[id].name);
  const paysUsdc = fromTokenId === usdcIdOf(networkId);

  const max = onMax && Boolean(spendable) && { label: 'Use Max', testID: 'use-max', onPress: onMax };
  const receiveGas = {
    label: `Receive ${nativeSymbol}`,
    testID: 'receive-gas',
    onPress: () => router.push({ pathname: '/receive', params: { network: networkId, asset: 'native' } }),
  };
  const receiveUsdc = paysUsdc &&
    mayDeposit && {
      label: 'Receive USDC',
      testID: 'receive-usdc',
      onPress: () => router.push({ pathname: '/receive', params: { network: networkId } }),
    };
  const faucet = sandbox && {
    label: 'Add test funds',
    onPress: () => sandbox.open({ address: owner, tokenId: fromTokenId }),
  };
  const toOwnFunds = [
    {
      label: 'Withdraw',
      onPress: () => router.replace({ pathname: '/withdraw', params: { network: networkId } }),
    },
    { label: 'Export keys', onPress: () => router.push('/export-keys') },
  ];
  const noUsdc: Explanation = {
    message: elsewhere.length
      ? `You have no USDC on ${name}. Yours is on ${elsewhere.join(' and ')}, and it cannot be spent across networks.`
      : `You have no USDC on ${name} yet.`,
    waysOut: [receiveUsdc, faucet],
  };

  function explain(): Explanation | null {
    if (slide.kind === 'ready') return null;
    const { missing = '0', topUpAmount } = quote?.shortfall ?? {};
    switch (slide.reason) {
      case 'region':
        return {
          message:
            'Not available in your region. You can still withdraw USDC, or export your keys to sell elsewhere.',
          waysOut: toOwnFunds,
        };
      case 'suspended':
        return {
          message: 'Your account is suspended. You can still withdraw USDC or export your keys.',
          waysOut: toOwnFunds,
        };
      case 'input':
        return paysUsdc && held === 0n ? noUsdc : null;
      case 'failed': {
        // The form shows this one beside its address field.
        if (hasCode(live.error, 'bad_destination')) return null;
        const retry = { label: 'Try again', onPress: live.refresh };
        return {
          message: messageOf(live.error),
          waysOut: [hasCode(live.error, 'sponsor_unavailable') && receiveGas, retry],
        };
      }
      case 'in-flight': {
        const view = { label: 'View it', onPress: () => router.push(`/trades/${quote?.blockedByTradeId}`) };
        return {
          message: `One trade runs at a time on ${name}, and your last has not ended.`,
          waysOut: [view],
        };
      }
      case 'balance':
        if (paysUsdc && held === 0n) return noUsdc;
        return {
          message: `You need ${formatTokens(missing, quote?.fromToken.symbol)} more on ${name}.`,
          waysOut: [max, faucet ?? receiveUsdc],
        };
      case 'gas': {
        const getGas = topUpAmount &&
          onGetGas && {
            label: `Get ${nativeSymbol} with USDC`,
            testID: 'get-gas',
            onPress: () => onGetGas(topUpAmount),
          };
        return {
          message: `You need ${formatTokens(missing, nativeSymbol)} more for gas on ${name}.`,
          waysOut: [(fromTokenId === nativeIdOf(networkId) && max) || getGas || null, receiveGas],
        };
      }
      default:
        return null;
    }
  }

  const explanation = explain();
  if (!explanation) return <EnrolDevicePrompt />;
  const waysOut = explanation.waysOut.filter((way): way is WayOut => Boolean(way));
  return (
    <Notice
      tone={live.phase === 'failed' ? 'error' : 'info'}
      message={explanation.message}
      testID="slide-reason"
    >
      {waysOut.length > 0 && (
        <View style={styles.waysOut}>
          {waysOut.map((way, index) => (
            <Button
              key={way.label}
              {...way}
              size="compact"
              variant={index ? 'neutral' : 'primary'}
              style={styles.wayOut}
            />
          ))}
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  waysOut: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  wayOut: { flexGrow: 1, paddingHorizontal: space.xs },
});
