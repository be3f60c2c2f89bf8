import type { Token } from '@core/api/token';
import type { NetworkId } from '@core/networks';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useBalances } from '@/features/wallet';
import { usePagedQuery, type PagedQuery } from '@/integrations/paged-query';

import { tokenEntries, type TokenEntry } from '../token-entries';
import { PRICE_REFRESH_MS } from './token';

const LIVE_LIST = { refetchInterval: PRICE_REFRESH_MS, placeholderData: keepPreviousData };

/** The catalogue, narrowed by a search and a network, with the user's holdings first. */
export function useTokenSearch(
  search: string,
  networkId: NetworkId | null,
  excludeId?: string | null,
): { query: PagedQuery<Token>; entries: TokenEntry[] } {
  const q = search.trim();
  const query = usePagedQuery<Token>({
    queryKey: ['tokens', networkId, q],
    path: '/tokens',
    query: { q: q || null, network: networkId },
    keptOffline: !q && !networkId,
    ...LIVE_LIST,
  });
  const balances = useBalances().data;
  const { items } = query;

  const entries = useMemo(() => {
    const isOffered = (token: Token): boolean =>
      token.id !== excludeId && (!networkId || token.networkId === networkId);
    const holdings = balances?.networks.flatMap((network) => network.holdings) ?? [];
    return tokenEntries(
      holdings.filter(({ token }) => isOffered(token)),
      items.filter(isOffered),
      q,
    );
  }, [balances, items, q, networkId, excludeId]);
  return { query, entries };
}
