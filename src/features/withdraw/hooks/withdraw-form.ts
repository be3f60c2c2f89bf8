import { readDestination } from '@core/addresses';
import type { WithdrawalQuoteRequest } from '@core/api/quotes';
import { fromDecimal, toDecimal } from '@core/money';
import { NETWORKS, type NetworkId } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import { useState } from 'react';

import { useWallets } from '@/features/account';
import { amountFieldText, decimalFieldText, readAmountField, type Order } from '@/features/approval';
import { useHolding } from '@/features/wallet';

export interface WithdrawDraft {
  readonly networkId: NetworkId;
  readonly destinationText: string;
  readonly amountText: string;
  /** Everything that is left after a network cost paid in USDC, which only the quote knows. */
  readonly isMax: boolean;
}

export interface WithdrawForm {
  readonly draft: WithdrawDraft;
  readonly destination: string | null;
  readonly destinationError: string | null;
  readonly amount: bigint | null;
  readonly amountError: string | null;
  readonly canFill: boolean;
  readonly isEditing: boolean;
  readonly order: Order | null;
  readonly setNetwork: (networkId: NetworkId) => void;
  readonly typeDestination: (text: string) => void;
  readonly typeAmount: (text: string) => void;
  readonly setEditing: (isEditing: boolean) => void;
  readonly fill: (percent: number) => void;
}

export function useWithdrawForm(initial: WithdrawDraft): WithdrawForm {
  const [{ isTyped, ...draft }, setState] = useState({ ...initial, isTyped: false });
  const [isEditing, setEditing] = useState(false);
  const { networkId, destinationText, amountText, isMax } = draft;
  const { usdc, chainFamily } = NETWORKS[networkId];
  const ownAddress = useWallets()?.[chainFamily];
  const { spendable } = useHolding(usdcIdOf(networkId));

  const reading = destinationText.trim() ? readDestination(networkId, destinationText, ownAddress) : null;
  const destination = reading?.ok ? reading.address : null;
  const { amount, error } = readAmountField(
    amountText,
    { symbol: 'USDC', decimals: usdc.decimals },
    !isEditing,
  );
  const edit = (change: Partial<WithdrawDraft>, typed = false): void =>
    setState({ ...draft, ...change, isTyped: typed });

  function orderOf(to: string, typed: bigint): Order {
    const body: WithdrawalQuoteRequest = {
      networkId,
      to,
      amount: isMax ? 'max' : toDecimal(typed, usdc.decimals),
    };
    return {
      path: '/withdrawals/quotes',
      body,
      isTyped,
      entered: (quote) => ({
        kind: 'withdraw',
        networkId,
        destination: to,
        amount: isMax ? fromDecimal(quote.amountIn, usdc.decimals) : typed,
      }),
    };
  }

  return {
    draft,
    destination,
    destinationError: reading && !reading.ok ? reading.message : null,
    amount,
    amountError: error,
    canFill: Boolean(spendable),
    isEditing,
    order: destination && amount ? orderOf(destination, amount) : null,
    setEditing,
    setNetwork: (chosen) =>
      edit({ networkId: chosen, ...(isMax && chosen !== networkId && { isMax: false, amountText: '' }) }),
    typeAmount: (text) => edit({ amountText: text, isMax: false }, true),
    typeDestination: (text) => {
      const link = readDestination(networkId, text, ownAddress);
      const asked = link.ok &&
        link.amount !== null && { amountText: decimalFieldText(link.amount), isMax: false };
      edit({ destinationText: text, ...asked }, true);
    },
    fill: (percent) => {
      if (!spendable) return;
      edit({
        amountText: amountFieldText((spendable * BigInt(percent)) / 100n, usdc.decimals),
        isMax: percent === 100,
      });
    },
  };
}
