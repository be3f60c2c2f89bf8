import type { Quote } from '@core/api/quotes';
import type { Trade, TradeRequest } from '@core/api/trades';
import { checkTransactions } from '@core/checks';
import type { Decoded } from '@core/checks/intent';
import { enteredIntent, type Entered } from '@core/checks/quote-intent';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { toast } from '@/components';
import { confirmPresence, stampTransactions } from '@/features/account';
import { cancelTrade, storeTrade, useTrade } from '@/features/trade-status';
import { api } from '@/integrations/api';
import { serverNow } from '@/integrations/server-clock';

import { useHasPassed, type Deadline } from './deadline';

/** What the user slid for. */
interface Agreement {
  readonly quote: Quote;
  readonly entered: Entered;
  readonly owner: string;
  readonly acknowledged: boolean;
}

/** A trade whose transactions have been decoded and found to be what was agreed. */
export interface Checked extends Agreement {
  readonly tradeId: string;
  readonly signing: NonNullable<Trade['signing']>;
  readonly decoded: Decoded;
  readonly deadline: Deadline;
}

export type SigningState =
  | { readonly step: 'idle' }
  | { readonly step: 'preparing' }
  | { readonly step: 'asking' | 'signing' | 'rejecting'; readonly checked: Checked; readonly error?: unknown }
  | { readonly step: 'over'; readonly tradeId: string };

export interface Signing {
  readonly state: SigningState;
  /** Throws if the trade could not be created. */
  readonly begin: (agreement: Agreement) => Promise<void>;
  readonly sign: () => void;
  readonly reject: () => void;
}

/** Returns null when there is nothing to sign: the trade has moved on, or it did not match and is cancelled. */
async function check(trade: Trade, agreement: Agreement): Promise<Checked | null> {
  const { signing } = trade;
  if (!signing) return null;
  try {
    const intent = enteredIntent(agreement.entered, agreement.quote, agreement.owner);
    const decoded = checkTransactions(intent, signing.transactions, new Date(serverNow()));
    const deadline = (): number => Date.parse(signing.expiresAt) - serverNow();
    return { ...agreement, tradeId: trade.id, signing, decoded, deadline };
  } catch (mismatch) {
    toast.error(mismatch);
    await giveUp(trade.id, 'mismatch');
    return null;
  }
}

/** If the cancellation is lost, the unsigned trade still ends by itself within a minute. */
async function giveUp(tradeId: string, reason: 'rejected' | 'mismatch'): Promise<void> {
  await cancelTrade(tradeId, reason).catch(() => undefined);
}

/** Stamps only bytes that this device has checked. Bytes that have aged are renewed and checked again. */
async function submit(checked: Checked): Promise<void> {
  const { tradeId, signing, owner, quote } = checked;
  const hasAged = signing.staleAt !== null && serverNow() >= Date.parse(signing.staleAt);
  const current = hasAged
    ? await check(storeTrade(await api.post<Trade>(`/trades/${tradeId}/refresh`)), checked)
    : checked;
  if (!current) return;
  const { transactions, expiresAt } = current.signing;
  const stamp = await stampTransactions({
    address: owner,
    networkId: quote.networkId,
    transactions,
    expiresAt,
  });
  storeTrade(await api.post<Trade>(`/trades/${tradeId}/sign`, { stamp }));
}

/** Takes a trade from the slide to its status screen: create, check, then sign or reject. */
export function useSigning(onCreated: (tradeId: string) => void): Signing {
  const [state, show] = useState<SigningState>({ step: 'idle' });
  // Read after each await, and by a second tap that comes before the next render.
  const latest = useRef(state);
  const isMounted = useRef(true);
  function moveTo(next: SigningState): void {
    latest.current = next;
    show(next);
  }

  async function sign(isUnprompted: boolean): Promise<void> {
    const asked = latest.current;
    if (asked.step !== 'asking') return;
    const presence = await confirmPresence('Sign this transaction').catch(toast.error);
    // A phone with no lock, or a browser, has no prompt: there, only the Sign button signs.
    const isAgreed = presence === 'confirmed' || (presence === 'unavailable' && !isUnprompted);
    const { checked } = asked;
    if (!isAgreed || latest.current !== asked || !isMounted.current || checked.deadline() <= 0) return;
    moveTo({ step: 'signing', checked });
    try {
      await submit(checked);
      moveTo({ step: 'over', tradeId: checked.tradeId });
    } catch (error) {
      moveTo({ step: 'asking', checked, error });
    }
  }

  async function begin(agreement: Agreement): Promise<void> {
    if (latest.current.step !== 'idle') return;
    moveTo({ step: 'preparing' });
    const request: TradeRequest = { quoteId: agreement.quote.id, acknowledged: agreement.acknowledged };
    const trade = await api.post<Trade>('/trades', request).then(storeTrade, (error: unknown) => {
      moveTo({ step: 'idle' });
      throw error;
    });
    if (!isMounted.current) return giveUp(trade.id, 'rejected');
    onCreated(trade.id);
    const checked = await check(trade, agreement);
    moveTo(checked ? { step: 'asking', checked } : { step: 'over', tradeId: trade.id });
    void sign(true);
  }

  async function reject(): Promise<void> {
    if (latest.current.step !== 'asking') return;
    const { checked } = latest.current;
    moveTo({ step: 'rejecting', checked });
    await giveUp(checked.tradeId, 'rejected');
    moveTo({ step: 'over', tradeId: checked.tradeId });
  }

  // The question also ends without an answer: time runs out, or a signature whose reply was lost went through.
  const open = state.step === 'asking' ? state.checked : null;
  const status = useTrade(open?.tradeId ?? null).data?.status ?? 'pending_signature';
  const hasLapsed = useHasPassed(open?.deadline ?? null) || status !== 'pending_signature';
  const endedId = state.step === 'over' ? state.tradeId : hasLapsed ? open?.tradeId : undefined;
  useEffect(() => {
    if (endedId) router.replace(`/trades/${endedId}`);
  }, [endedId]);

  // Leaving the screen dismisses the sheet, which is a rejection.
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      const left = latest.current;
      if (left.step === 'asking' && left.checked.deadline() > 0)
        void giveUp(left.checked.tradeId, 'rejected');
    };
  }, []);

  return {
    state: endedId ? { step: 'over', tradeId: endedId } : state,
    begin,
    sign: () => void sign(false),
    reject: () => void reject(),
  };
}
