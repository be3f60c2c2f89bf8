import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';

import { userStore } from '@/storage/device-store';

import { queryClient } from './query-client';

/** Change the number with the shape of anything kept, so that an update never reads an old shape. */
const CACHE_KEY = 'queries-1';

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

function save(): void {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) => Boolean(query.meta?.keptOffline) && query.state.data !== undefined,
    serializeData: (data) =>
      isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data,
  });
  // What is kept is the last good answer, not the failure that may have followed it.
  const good = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true } as const;
  const kept = queries.map((query) => ({ ...query, state: { ...query.state, ...good } }));
  userStore.set(CACHE_KEY, JSON.stringify({ queries: kept, mutations: [] }));
}

/** Loads the kept queries before the first screen draws, and saves them as they change. */
export function restoreOfflineCache(): void {
  const stored = userStore.getString(CACHE_KEY);
  if (stored) hydrate(queryClient, JSON.parse(stored) as DehydratedState);
  queryClient.getQueryCache().subscribe((event) => {
    const isChange =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (isChange && event.query.meta?.keptOffline) save();
  });
}
