import { NETWORKS, type NetworkId } from '@core/networks';
import { nativeIdOf } from '@core/token-id';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { toast } from '@/components';
import { useDeviceEnrolment, useMe } from '@/features/account';
import { useOpenTrades } from '@/features/trade-status';
import { useHolding } from '@/features/wallet';
import { ApiFailure, hasCode } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';

import type { Order } from '../order';
import { needsConsent, slideStateOf, type SlideFacts, type SlideState } from '../slide-state';
import { useLiveQuote, type LiveQuote } from './live-quote';
import { useSigning, type Signing } from './signing';

interface Form {
  readonly kind: 'swap' | 'withdraw';
  readonly networkId: NetworkId;
  readonly fromTokenId: string;
  /** Null while the input is not valid. */
  readonly order: Order | null;
  /** What the form still lacks, for the slide to say. */
  readonly prompt: string;
  readonly onCreated?: (tradeId: string) => void;
}

export interface Approval {
  readonly networkId: NetworkId;
  readonly fromTokenId: string;
  /** The user's address on the network. */
  readonly owner: string | undefined;
  readonly live: LiveQuote;
  readonly slide: SlideState;
  readonly signing: Signing;
  readonly hasConsented: boolean;
  readonly setConsented: (isTicked: boolean) => void;
  readonly approve: () => void;
}

/** Everything between a form's input and a trade: the quote, the slide's guards, and the signature. */
export function useApproval({ kind, networkId, fromTokenId, order, prompt, onCreated }: Form): Approval {
  const me = useMe().data;
  const isOnline = useOnline();
  const isFocused = useIsFocused();
  const device = useDeviceEnrolment().status;
  const signing = useSigning((tradeId) => onCreated?.(tradeId));
  const owner = me?.wallets?.[NETWORKS[networkId].chainFamily];

  const accountBar = me?.status === 'suspended' ? 'suspended' : me?.regionAllowed === false ? 'region' : null;
  const knownBar: SlideFacts['bar'] = kind === 'swap' ? accountBar : null;
  const isIdle = signing.state.step === 'idle';
  const live = useLiveQuote(knownBar ? null : order, !isIdle || !isFocused || !isOnline);
  const { quote, phase } = live;
  const bar = hasCode(live.error, 'region_blocked') ? 'region' : knownBar;

  // A tick outlasts a re-quote of the same input, unless the impact has reached another whole percent.
  const consentKey = JSON.stringify([
    order?.body,
    quote?.caution,
    Math.floor((quote?.priceImpactBps ?? 0) / 100),
  ]);
  const [consentedTo, setConsentedTo] = useState<string | null>(null);
  const hasConsented = consentedTo === consentKey;
  const slide = slideStateOf({ quote, phase, isOnline, bar, prompt, device, hasConsented });

  // A quote that the wallet could not pay for is asked again as soon as the wallet changes.
  const funds = useHolding(fromTokenId).amount;
  const gas = useHolding(nativeIdOf(networkId)).amount;
  const openTrades = useOpenTrades().length;
  const requoteIfBlocked = useEffectEvent(() => {
    if (isIdle && isOnline && (live.error || quote?.shortfall || quote?.blockedByTradeId)) live.refresh();
  });
  useEffect(() => requoteIfBlocked(), [funds, gas, openTrades, isOnline]);

  function approve(): void {
    if (slide.kind !== 'ready' || !order || !owner) return;
    toast.dismiss();
    const agreed = slide.quote;
    const agreement = {
      quote: agreed,
      entered: order.entered(agreed),
      owner,
      acknowledged: needsConsent(agreed),
    };
    signing.begin(agreement).catch((error: unknown) => {
      toast.error(error);
      // After a lost reply the quote is kept, because sliding on it again finds the same trade.
      if (error instanceof ApiFailure && error.isRefusal) live.refresh();
    });
  }

  const setConsented = (isTicked: boolean): void => setConsentedTo(isTicked ? consentKey : null);
  return { networkId, fromTokenId, owner, live, slide, signing, hasConsented, setConsented, approve };
}
