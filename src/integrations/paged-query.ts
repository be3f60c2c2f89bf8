import type { Paged } from '@core/api/common';
import {
  useInfiniteQuery,
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, type QueryParams } from './api';
import { KEPT_OFFLINE } from './query-client';

interface PagedOptions {
  readonly queryKey: QueryKey;
  readonly path: string;
  readonly query?: QueryParams;
  readonly enabled?: boolean;
  /** Keeps the first page on the device. */
  readonly keptOffline?: boolean;
  readonly staleTime?: number;
  readonly refetchInterval?: number;
  readonly placeholderData?: typeof keepPreviousData;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Paged<Item>>> & { items: Item[] };

/** Reads a `{ items, next }` list page by page. `items` holds every page read so far. */
export function usePagedQuery<Item>({
  path,
  query,
  keptOffline,
  ...options
}: PagedOptions): PagedQuery<Item> {
  const result = useInfiniteQuery({
    ...options,
    ...(keptOffline && KEPT_OFFLINE),
    queryFn: ({ pageParam, signal }) =>
      api.get<Paged<Item>>(path, { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items) ?? [], [result.data]);
  return { ...result, items };
}
