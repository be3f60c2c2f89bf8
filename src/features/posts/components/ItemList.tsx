import type { FeedItem, Post } from '@core/api/posts';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';

import { Boundary, PagedList } from '@/components';
import { useMe } from '@/features/account';
import { BLOCK_REASONS, useFiat, useTradingBlock } from '@/features/wallet';
import type { PagedQuery } from '@/integrations/paged-query';

import { ItemRow } from './ItemRow';
import { PostMenu, type OpenMenu } from './PostMenu';

interface Props {
  readonly query: PagedQuery<FeedItem>;
  readonly header?: ReactNode;
  readonly empty: ReactNode;
  readonly onRefresh: () => unknown;
  readonly ref?: Ref<FlashListRef<FeedItem>>;
  readonly testID?: string;
}

const keyOf = (item: FeedItem): string => item.id;

/** A row is recycled only into one with the same parts. */
const shapeOf = (item: FeedItem): string => `${item.kind} ${item.token !== null}`;

/** Posts and buys as a virtualised list. Its rows share one menu and one set of subscriptions. */
export function ItemList({ query, ...list }: Props): ReactNode {
  const myId = useMe().data?.id;
  const fiat = useFiat();
  const buyBlock = useTradingBlock() === 'region' ? BLOCK_REASONS.region : null;
  const market = useMemo(() => ({ fiat, buyBlock }), [fiat, buyBlock]);
  const [menu, setMenu] = useState<OpenMenu>(null);
  const openMenu = useCallback((post: Post) => setMenu({ post, step: 'menu' }), []);
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<FeedItem>) => (
      <ItemRow item={item} market={market} isOwn={item.authorId === myId} onMenu={openMenu} />
    ),
    [market, myId, openMenu],
  );
  return (
    <Boundary>
      <PagedList
        {...list}
        query={query}
        items={query.items}
        keyExtractor={keyOf}
        getItemType={shapeOf}
        renderItem={renderItem}
      />
      <PostMenu menu={menu} onChange={setMenu} />
    </Boundary>
  );
}
