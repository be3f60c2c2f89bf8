import { QueryClient } from '@tanstack/react-query';

import { ApiFailure } from './api-failure';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { keptOffline?: boolean; isPublic?: boolean };
  }
}

/** Spread into a query's options to keep its data on the device, for a start without a connection. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity } as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails at once instead of waiting: no write is ever queued.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 5_000,
      retry: (failures, error) => failures < 1 && error instanceof ApiFailure && !error.isRefusal,
      retryDelay: 500,
    },
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: Infinity } },
  },
});
