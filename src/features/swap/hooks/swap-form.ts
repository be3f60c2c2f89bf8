import type { SwapQuoteRequest } from '@core/api/quotes';
import type { Token } from '@core/api/token';
import { toDecimal } from '@core/money';
import type { NetworkId } from '@core/networks';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { amountFieldText, decimalFieldText, readAmountField, type Order } from '@/features/approval';
import { rememberToken, useToken } from '@/features/tokens';
import { useHolding } from '@/features/wallet';

import { blankDraft, withToken, type Draft, type Side } from '../draft';

interface FormState {
  /** The swap that the user wants. It waits here, untouched, during a gas top-up. */
  readonly wanted: Draft;
  readonly topUp: Draft | null;
  readonly isTyped: boolean;
  readonly isEditing: boolean;
}

export interface SwapForm extends FormState {
  /** What is on screen: the top-up if there is one. */
  readonly draft: Draft;
  readonly from: Token | undefined;
  readonly to: Token | undefined;
  /** Why a token could not be loaded. */
  readonly tokenError: Error | null;
  readonly reloadTokens: () => void;
  readonly amount: bigint | null;
  readonly amountError: string | null;
  readonly canFill: boolean;
  readonly order: Order | null;
  readonly type: (text: string) => void;
  readonly setEditing: (isEditing: boolean) => void;
  readonly fill: (percent: number) => void;
  readonly choose: (side: Side, token: Token) => void;
  readonly flip: (received: string | undefined) => void;
  readonly setNetwork: (networkId: NetworkId) => void;
  readonly setSlippage: (bps: number) => void;
  /** Starts a top-up for this much USDC, or with null returns to the wanted swap. */
  readonly setTopUp: (usdc: string | null) => void;
}

function orderOf(from: Token, to: Token, amountIn: bigint, slippageBps: number, state: FormState): Order {
  const pair = { fromTokenId: from.id, toTokenId: to.id, slippageBps };
  const body: SwapQuoteRequest = {
    ...pair,
    amountIn: toDecimal(amountIn, from.decimals),
    gasTopUp: state.topUp !== null,
  };
  return {
    path: '/quotes',
    body,
    isTyped: state.isTyped,
    entered: () => ({ kind: 'swap', ...pair, amountIn }),
  };
}

export function useSwapForm(initial: Draft): SwapForm {
  const [store] = useState(() =>
    createStore<FormState>(() => ({ wanted: initial, topUp: null, isTyped: false, isEditing: false })),
  );
  const state = useStore(store);
  const draft = state.topUp ?? state.wanted;
  const fromQuery = useToken(draft.fromId);
  const toQuery = useToken(draft.toId);
  const [from, to] = [fromQuery.data, toQuery.data];
  const { spendable } = useHolding(from?.id);
  const { amount, error } = readAmountField(draft.text, from, !state.isEditing);

  const edit = (change: Partial<Draft>, isTyped = false): void =>
    store.setState({ [state.topUp ? 'topUp' : 'wanted']: { ...draft, ...change }, isTyped });

  return {
    ...state,
    draft,
    from,
    to,
    tokenError: (from ? null : fromQuery.error) ?? (to ? null : toQuery.error),
    reloadTokens: () => void Promise.all([fromQuery.refetch(), toQuery.refetch()]),
    amount,
    amountError: error,
    canFill: Boolean(spendable),
    order: from && to && amount ? orderOf(from, to, amount, draft.slippageBps, state) : null,
    type: (text) => edit({ text }, true),
    setEditing: (isEditing) => store.setState({ isEditing }),
    fill: (percent) => {
      if (from && spendable)
        edit({ text: amountFieldText((spendable * BigInt(percent)) / 100n, from.decimals) });
    },
    choose: (side, token) => {
      rememberToken(token);
      edit(withToken(draft, side, token.id));
    },
    flip: (received = '') =>
      edit({ fromId: draft.toId, toId: draft.fromId, text: decimalFieldText(received) }),
    setNetwork: (networkId) =>
      edit(networkId === draft.networkId ? {} : blankDraft(networkId, draft.slippageBps)),
    setSlippage: (slippageBps) => edit({ slippageBps }),
    setTopUp: (usdc) =>
      store.setState({
        isTyped: false,
        topUp:
          usdc === null
            ? null
            : { ...blankDraft(draft.networkId, draft.slippageBps), text: decimalFieldText(usdc) },
      }),
  };
}
