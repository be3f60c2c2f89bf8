import type { FeedItem, FeedScope, ItemPage } from '@core/api/posts';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useMMKVString } from 'react-native-mmkv';

import { feedPins, SOCIAL_KEYS } from '@/features/profiles';
import { api } from '@/integrations/api';
import type { PagedQuery } from '@/integrations/paged-query';
import { KEPT_OFFLINE, queryClient } from '@/integrations/query-client';
import { userStore } from '@/storage/device-store';

const NEWEST = { limit: 5, everyMs: 10_000 } as const;

/** Prices and positions are read again this often, while that takes only a few requests. */
const REREAD = { everyMs: 30_000, maxPages: 3 } as const;

const SCOPE_KEY = 'feed-scope';

/** The list that the Feed tab shows. The choice outlasts a restart, so that offline it opens on what it kept. */
export function useFeedScope(): FeedScope {
  return useMMKVString(SCOPE_KEY, userStore)[0] === 'everyone' ? 'everyone' : 'following';
}

export function chooseFeedScope(scope: FeedScope): void {
  userStore.set(SCOPE_KEY, scope);
}

const keyOf = (scope: FeedScope) => [...SOCIAL_KEYS.items, 'feed', scope];

/** Lets go of a feed's pin, and starts it again from the newest post with one page. */
export function restartFeed(scope: FeedScope): Promise<void> {
  const queryKey = keyOf(scope);
  feedPins.delete(scope);
  queryClient.setQueryData<InfiniteData<ItemPage>>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0 },
  );
  return queryClient.invalidateQueries({ queryKey });
}

export interface Feed {
  readonly query: PagedQuery<FeedItem>;
  /** The newest few of the items that have arrived above what is shown. */
  readonly waiting: readonly FeedItem[];
}

export function useFeed(scope: FeedScope): Feed {
  const isFocused = useIsFocused();
  const pages = useInfiniteQuery({
    ...KEPT_OFFLINE,
    queryKey: keyOf(scope),
    async queryFn({ pageParam, signal }) {
      const cursor = pageParam ?? feedPins.get(scope);
      const page = await api.get<ItemPage>('/feed', { query: { scope, cursor }, signal });
      if (!cursor && page.start) feedPins.set(scope, page.start);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    refetchInterval: ({ state }) =>
      isFocused && (state.data?.pages.length ?? 0) <= REREAD.maxPages && REREAD.everyMs,
  });
  useEffect(() => {
    void restartFeed(scope);
    return () => void feedPins.delete(scope);
  }, [scope]);

  const newest = useQuery({
    queryKey: [...SOCIAL_KEYS.newest, scope],
    queryFn: ({ signal }) => api.get<ItemPage>('/feed', { query: { scope, limit: NEWEST.limit }, signal }),
    enabled: isFocused,
    refetchInterval: NEWEST.everyMs,
  });

  const items = useMemo(() => pages.data?.pages.flatMap((page) => page.items) ?? [], [pages.data]);
  const isRestarting = pages.isFetching && !feedPins.has(scope);
  const topTime = items[0]?.createdAt ?? '';
  const waiting = (isRestarting ? [] : (newest.data?.items ?? [])).filter((item) => item.createdAt > topTime);
  return { query: { ...pages, items }, waiting };
}
