import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { LoadingRows, Spinner } from '../feedback/Skeleton';
import { LoadFailure } from '../feedback/states';
import { useBottomClearance, useGutter, useScrollReport } from './page-metrics';
import { usePullToRefresh } from './pull-to-refresh';

/** What the list needs of a query. A plain query has no next page. */
interface ListQuery {
  readonly isPending: boolean;
  readonly error: unknown;
  readonly refetch: () => unknown;
  readonly isFetching?: boolean;
  readonly hasNextPage?: boolean;
  readonly isFetchNextPageError?: boolean;
  readonly fetchNextPage?: () => unknown;
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'onRefresh'> {
  readonly query: ListQuery;
  readonly items: readonly Item[];
  readonly header?: ReactNode;
  readonly empty: ReactNode;
  readonly loading?: ReactNode;
  /** What a pull refreshes, if more than the query. */
  readonly onRefresh?: () => unknown;
  readonly ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list, edge to edge, with its loading, empty and error states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  items,
  header,
  empty,
  loading = <LoadingRows />,
  onRefresh = query.refetch,
  onScroll,
  ...list
}: Props<Item>): ReactNode {
  const gutter = useGutter();
  const clearance = useBottomClearance();
  const reportScroll = useScrollReport();
  const refreshControl = usePullToRefresh(onRefresh);
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  };

  function placeholder(): ReactNode {
    if (query.isPending) return <View style={{ paddingHorizontal: gutter }}>{loading}</View>;
    return query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : empty;
  }

  function ending(): ReactNode {
    if (!query.hasNextPage) return null;
    return query.isFetching ? (
      <Spinner fill />
    ) : (
      <Button variant="link" label="Show more" onPress={loadMore} />
    );
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: clearance }}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={<>{placeholder()}</>}
      ListFooterComponent={<>{ending()}</>}
      onEndReached={query.isFetchNextPageError ? undefined : loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      {...list}
      data={items}
      onScroll={(event) => {
        reportScroll(event);
        onScroll?.(event);
      }}
    />
  );
}
