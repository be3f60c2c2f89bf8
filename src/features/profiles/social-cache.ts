import type { Paged } from '@core/api/common';
import type { FeedItem, FeedScope } from '@core/api/posts';
import type { Profile } from '@core/api/profiles';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/integrations/query-client';

/** The start of every social query's key, by what it holds, so that one change can reach each copy. */
export const SOCIAL_KEYS = {
  all: ['social'],
  /** Pages of posts and buys. */
  items: ['social', 'items'],
  /** Pages of profiles. */
  people: ['social', 'people'],
  profile: ['social', 'profile'],
  /** The top of a feed, which the "new posts" pill watches. */
  newest: ['social', 'newest'],
  stances: ['social', 'stances'],
  blocked: ['social', 'blocked'],
} as const;

/** Where each open feed begins. A refetch starts there, so newer posts never push what is being read. */
export const feedPins = new Map<FeedScope, string>();

function editLists<Item>(queryKey: QueryKey, edit: (items: Item[]) => Item[]): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    queryClient.setQueryData<InfiniteData<Paged<Item>>>(
      query.queryKey,
      (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: edit(page.items) })) },
      // An edit is not news from the server, so "Last updated" stays as it was.
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
}

export function dropItems(isGone: (item: FeedItem) => boolean): void {
  editLists<FeedItem>(SOCIAL_KEYS.items, (items) => items.filter((item) => !isGone(item)));
  void queryClient.resetQueries({ queryKey: SOCIAL_KEYS.newest });
}

/** Changes a profile wherever it is shown. */
export function editProfile(userId: string, edit: (profile: Profile) => Profile): void {
  queryClient.setQueryData<Profile>([...SOCIAL_KEYS.profile, userId], (profile) => profile && edit(profile));
  editLists<Profile>(SOCIAL_KEYS.people, (people) =>
    people.map((person) => (person.id === userId ? edit(person) : person)),
  );
}

export function refreshSocial(queryKey: QueryKey = SOCIAL_KEYS.all): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

/** Takes a person off every screen, and out of the offline copy, without waiting for the server. */
export async function forgetPerson(userId: string): Promise<void> {
  // An answer already on its way was made before the block.
  await queryClient.cancelQueries({ queryKey: SOCIAL_KEYS.all });
  dropItems((item) => item.authorId === userId);
  editLists<FeedItem>(SOCIAL_KEYS.items, (items) =>
    items.map((item) =>
      item.kind === 'post'
        ? { ...item, mentions: item.mentions.filter((mention) => mention.userId !== userId) }
        : item,
    ),
  );
  editLists<Profile>(SOCIAL_KEYS.people, (people) => people.filter((person) => person.id !== userId));
  void queryClient.resetQueries({
    queryKey: SOCIAL_KEYS.all,
    predicate: (query) => query.queryKey.includes(userId),
  });
  void refreshSocial();
}
