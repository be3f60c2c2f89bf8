import type { Balances } from '@core/api/portfolio';
import { formatTokens } from '@core/format';
import { NETWORKS } from '@core/networks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, DetailRow, LoadingRows, Notice } from '@/components';
import { useBalances, useFiat } from '@/features/wallet';

/** Whether every balance was read. One that was not is unknown, never zero. */
function isWhole(balances: Balances): boolean {
  return balances.networks.every(
    ({ available, holdings }) => available && holdings.every(({ amount }) => amount !== null),
  );
}

/** What deleting the account would leave behind, and the two ways to take it along. */
export function FundsLeft(): ReactNode {
  const { data, isError, isFetchedAfterMount, isFetching } = useBalances();
  const fiat = useFiat();
  if (!isError && (!data || (isFetching && !isFetchedAfterMount))) return <LoadingRows count={2} />;

  const held = (data?.networks ?? [])
    .flatMap(({ holdings }) => holdings)
    .filter(({ amount }) => amount !== null && /[1-9]/.test(amount));
  const isKnown = data !== undefined && !isError && isWhole(data);
  if (isKnown && held.length === 0) {
    return (
      <Notice tone="success" testID="funds-left" message="Your wallets hold none of the listed tokens." />
    );
  }
  const state = isKnown
    ? 'Your wallets still hold funds.'
    : 'Some balances could not be read, so funds may be left.';
  return (
    <Notice tone="warning" testID="funds-left" message={`${state} Withdraw them or export your keys first.`}>
      {held.map(({ token, amount, valueUsd }) => (
        <DetailRow
          key={token.id}
          label={NETWORKS[token.networkId].name}
          value={formatTokens(amount ?? '0', token.symbol)}
          note={valueUsd && fiat.value(valueUsd)}
        />
      ))}
      <Button
        label="Withdraw USDC"
        variant="neutral"
        size="compact"
        onPress={() => router.push('/withdraw')}
      />
      <Button
        label="Export keys"
        variant="neutral"
        size="compact"
        onPress={() => router.push('/export-keys')}
      />
    </Notice>
  );
}
