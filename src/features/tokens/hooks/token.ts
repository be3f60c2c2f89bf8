import type { Position } from '@core/api/portfolio';
import type { Chart, Token } from '@core/api/token';
import type { ChartRange } from '@core/chart-ranges';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { api } from '@/integrations/api';
import { ApiFailure } from '@/integrations/api-failure';
import { queryClient } from '@/integrations/query-client';

/** As often as the server samples prices. */
export const PRICE_REFRESH_MS = 15_000;

const pathOf = (id: string): string => `/tokens/${encodeURIComponent(id)}`;

export function useToken(id: string | null | undefined): UseQueryResult<Token> {
  return useQuery({
    queryKey: ['token', id],
    queryFn: ({ signal }) => api.get<Token>(pathOf(id ?? ''), { signal }),
    enabled: Boolean(id),
    refetchInterval: ({ state }) => (isRefused(state.error) ? false : PRICE_REFRESH_MS),
  });
}

/** The server does not offer this token, and asking again will not change that. */
export function isRefused(error: unknown): boolean {
  return error instanceof ApiFailure && error.isRefusal && error.status !== 429;
}

/** Lets the next screen draw a token at once, while it asks for a newer price. */
export function rememberToken(token: Token): void {
  queryClient.setQueryData<Token>(['token', token.id], token, { updatedAt: 1 });
}

export function openToken(tokenId: string): void {
  router.push(`/token/${tokenId}`);
}

export function useChart(tokenId: string, range: ChartRange): UseQueryResult<Chart> {
  return useQuery({
    queryKey: ['chart', tokenId, range],
    queryFn: ({ signal }) => api.get<Chart>(`${pathOf(tokenId)}/candles`, { query: { range }, signal }),
    refetchInterval: PRICE_REFRESH_MS,
  });
}

export function usePosition(tokenId: string): UseQueryResult<Position> {
  return useQuery({
    queryKey: ['position', tokenId],
    queryFn: ({ signal }) => api.get<Position>(`${pathOf(tokenId)}/position`, { signal }),
    refetchInterval: PRICE_REFRESH_MS,
  });
}
