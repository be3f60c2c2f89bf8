import type { Paged } from '@core/api/common';
import type { CancelRequest, Trade } from '@core/api/trades';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/integrations/api';
import { queryClient } from '@/integrations/query-client';
import { useServerEvent, useSocketReady } from '@/integrations/socket';

import { isUnsettled, newerOf } from '../progress';

const OPEN_TRADES_KEY = ['trades', 'open'];
const tradeKey = (id: string | null): unknown[] => ['trade', id];
const heldTrade = (id: string): Trade | undefined => queryClient.getQueryData(tradeKey(id));

/** The socket brings each change at once. Polling covers a lost event, and is quick when there is no socket. */
const usePollInterval = (): number => (useSocketReady() ? 5_000 : 1_000);

/** Takes in a trade from any source, and returns the newest version known. */
export function storeTrade(arrived: Trade): Trade {
  const trade = newerOf(heldTrade(arrived.id), arrived);
  queryClient.setQueryData(tradeKey(trade.id), trade);
  queryClient.setQueryData<Trade[]>(OPEN_TRADES_KEY, (open) => {
    const others = open?.filter(({ id }) => id !== trade.id);
    return others && isUnsettled(trade) ? [trade, ...others] : others;
  });
  return trade;
}

/** Answers with the trade as it then stands, which is not cancelled if it was signed first. */
export async function cancelTrade(id: string, reason: CancelRequest['reason']): Promise<Trade> {
  return storeTrade(await api.post<Trade>(`/trades/${id}/cancel`, { reason }));
}

export function useTrade(id: string | null): UseQueryResult<Trade> {
  const interval = usePollInterval();
  return useQuery({
    queryKey: tradeKey(id),
    queryFn: id
      ? async ({ signal }) =>
          storeTrade(await api.get<Trade>(`/trades/${encodeURIComponent(id)}`, { signal }))
      : skipToken,
    refetchInterval: ({ state }) => (state.data && isUnsettled(state.data) ? interval : false),
  });
}

/** The trades that are in flight or may still complete, wherever they were started. */
export function useOpenTrades(): readonly Trade[] {
  const interval = usePollInterval();
  const { data } = useQuery({
    queryKey: OPEN_TRADES_KEY,
    queryFn: async ({ signal }) => {
      const { items } = await api.get<Paged<Trade>>('/trades', { query: { open: true }, signal });
      return items.map((trade) => newerOf(heldTrade(trade.id), trade)).filter(isUnsettled);
    },
    refetchInterval: ({ state }) => (state.data?.length ? interval : false),
  });
  return data ?? [];
}

export function useTradeSync(): void {
  useServerEvent('trade.updated', ({ trade }) => storeTrade(trade));
}
