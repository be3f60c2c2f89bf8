import type { Balances } from '@core/api/portfolio';
import { fromDecimal } from '@core/money';
import { splitTokenId } from '@core/token-id';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/integrations/api';
import { KEPT_OFFLINE } from '@/integrations/query-client';

export const BALANCES_KEY = ['balances'] as const;

/** Events announce trades and USDC deposits. Prices, and gas sent from outside, are found by asking again. */
const REFRESH_MS = 15_000;

export function useBalances(refreshMs = REFRESH_MS): UseQueryResult<Balances> {
  return useQuery({
    queryKey: BALANCES_KEY,
    queryFn: ({ signal }) => api.get<Balances>('/balances', { signal }),
    refetchInterval: refreshMs,
    ...KEPT_OFFLINE,
  });
}

/** In base units: zero for a token that the wallet does not hold, and null while that is unknown. */
export interface HeldAmount {
  readonly amount: bigint | null;
  /** What Max fills in. */
  readonly spendable: bigint | null;
}

export function heldAmount(balances: Balances | undefined, tokenId: string | null | undefined): HeldAmount {
  const networkId = splitTokenId(tokenId ?? '')?.networkId;
  const network = balances?.networks.find((entry) => entry.networkId === networkId);
  if (!network?.available) return { amount: null, spendable: null };
  const holding = network.holdings.find(({ token }) => token.id === tokenId);
  if (!holding) return { amount: 0n, spendable: 0n };
  const toUnits = (text: string | null): bigint | null =>
    text === null ? null : fromDecimal(text, holding.token.decimals);
  return { amount: toUnits(holding.amount), spendable: toUnits(holding.spendable) };
}

export function useHolding(tokenId: string | null | undefined): HeldAmount {
  return heldAmount(useBalances().data, tokenId);
}
