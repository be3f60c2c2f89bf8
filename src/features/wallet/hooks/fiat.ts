import type { Rates } from '@core/api/portfolio';
import { formatFiat, formatPrice } from '@core/format';
import { fromDecimal, toDecimal, USD_DECIMALS, usdValue } from '@core/money';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMe } from '@/features/account';
import { api } from '@/integrations/api';
import { KEPT_OFFLINE } from '@/integrations/query-client';

export const UNAVAILABLE = 'Unavailable';
const RATES_REFRESH_MS = 5 * 60_000;

/** Shows dollar figures from the API in the user's currency. Null reads "Unavailable". */
export interface Fiat {
  /** The currency shown: the user's, or USD while that has no fresh rate. */
  readonly currency: string;
  readonly isFallback: boolean;
  /** Says that USD stands in for the user's currency. Null when it does not. */
  readonly fallbackNotice: string | null;
  readonly convert: (usd: string) => string;
  readonly value: (usd: string | null | undefined, beside?: readonly (string | null)[]) => string;
  readonly price: (usd: string | null | undefined) => string;
}

export function useRates(enabled = true): UseQueryResult<Rates> {
  return useQuery({
    queryKey: ['rates'],
    queryFn: ({ signal }) => api.get<Rates>('/rates', { signal }),
    enabled,
    staleTime: RATES_REFRESH_MS,
    refetchInterval: RATES_REFRESH_MS,
    ...KEPT_OFFLINE,
  });
}

export function useFiat(): Fiat {
  const chosen = useMe().data?.fiatCurrency ?? 'USD';
  const { data, isLoading } = useRates(chosen !== 'USD');
  const perUsd = chosen === 'USD' ? '1' : data?.items.find(({ currency }) => currency === chosen)?.perUsd;

  return useMemo(() => {
    const currency = perUsd ? chosen : 'USD';
    const isFallback = !perUsd && !isLoading;
    const rate = fromDecimal(perUsd ?? '1', USD_DECIMALS);
    const convert = (usd: string): string =>
      toDecimal(usdValue(fromDecimal(usd, USD_DECIMALS), USD_DECIMALS, rate), USD_DECIMALS);
    return {
      currency,
      isFallback,
      fallbackNotice: isFallback ? `Shown in USD, because there is no fresh ${chosen} rate.` : null,
      convert,
      value: (usd, beside = []) =>
        usd
          ? formatFiat(
              convert(usd),
              currency,
              beside.map((other) => convert(other ?? '0')),
            )
          : UNAVAILABLE,
      price: (usd) => (usd ? formatPrice(convert(usd), currency) : UNAVAILABLE),
    };
  }, [chosen, perUsd, isLoading]);
}
