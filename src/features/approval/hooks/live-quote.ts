import type { Quote } from '@core/api/quotes';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/integrations/api';
import { ApiFailure } from '@/integrations/api-failure';
import { serverNow } from '@/integrations/server-clock';

import type { Order } from '../order';
import { useHasPassed, type Deadline } from './deadline';

/** Long enough to skip a held key or a fast typist's middle digits, and too short to notice. */
const TYPING_PAUSE_MS = 30;
const RETRY_MS = 5_000;
/** A quote that arrives already expired must not start a tight loop. */
const MIN_REQUOTE_GAP_MS = 1_000;

export interface LiveQuote {
  /** Always the quote for the present input. It stays on screen while its successor is on the way. */
  readonly quote: Quote | null;
  readonly phase: 'idle' | 'loading' | 'fresh' | 'expired' | 'failed';
  readonly error: Error | null;
  readonly deadline: Deadline | null;
  readonly refresh: () => void;
}

async function fetchQuote(order: Order, signal: AbortSignal): Promise<{ quote: Quote; deadline: Deadline }> {
  if (order.isTyped) await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
  if (signal.aborted) throw new Error('The input changed.');
  const askedAt = performance.now();
  const quote = await api.post<Quote>(order.path, order.body, { signal });
  const expiresAt = Date.parse(quote.expiresAt);
  const lifetime = expiresAt - Date.parse(quote.createdAt);
  // The server's clock runs on while the phone sleeps, and the stopwatch ignores a clock that is set back.
  const deadline = (): number => Math.min(expiresAt - serverNow(), lifetime - (performance.now() - askedAt));
  return { quote, deadline };
}

/**
 * Keeps a quote for the order, and asks again when it expires unless `isHeld`. Each input is a query of its
 * own, so a late reply to an old input has nowhere to land.
 */
export function useLiveQuote(order: Order | null, isHeld: boolean): LiveQuote {
  const { data, dataUpdatedAt, error, errorUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: ['quote', order?.path, order?.body],
    queryFn: order ? ({ signal }) => fetchQuote(order, signal) : skipToken,
    // Nothing but its expiry or the user replaces a quote: not a reconnection, and not a return to the app.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  });
  const held = error ? undefined : data;
  const hasExpired = useHasPassed(held?.deadline ?? null);
  const mayPass = error !== null && !(error instanceof ApiFailure && error.isRefusal && error.status !== 429);

  useEffect(() => {
    if (isHeld || isFetching || !(hasExpired || mayPass)) return undefined;
    const dueAt = mayPass ? errorUpdatedAt + RETRY_MS : dataUpdatedAt + MIN_REQUOTE_GAP_MS;
    const timer = setTimeout(() => void refetch(), Math.min(dueAt - Date.now(), RETRY_MS));
    return () => clearTimeout(timer);
  }, [isHeld, isFetching, hasExpired, mayPass, errorUpdatedAt, dataUpdatedAt, refetch]);

  function phaseOf(): LiveQuote['phase'] {
    if (!order) return 'idle';
    if (isFetching) return hasExpired ? 'expired' : 'loading';
    if (!held) return error ? 'failed' : 'loading';
    return hasExpired ? 'expired' : 'fresh';
  }

  return {
    quote: held?.quote ?? null,
    phase: phaseOf(),
    error,
    deadline: held?.deadline ?? null,
    refresh: () => void (order && refetch()),
  };
}
