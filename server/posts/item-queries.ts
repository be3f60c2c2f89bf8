import { and, desc, eq, lt, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Post } from '@core/api/posts';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { feedItems, type FeedItemRow } from '../db/schema/social';
import { trades } from '../db/schema/trading';
import { noBlockBetween, personColumns, toPerson, visibleTo } from '../visibility';
import { before, fromFollowed, inWholeFeed, isPost, sharedByFollowee, viewer } from './following-query';

const mentioned = alias(users, 'mentioned');

const isBuy = sql`${feedItems.kind} = 'buy'`;
const byAuthor = eq(feedItems.authorId, sql.placeholder('authorId'));
const aboutToken = sql`${isPost} and ${feedItems.tokenId} = ${sql.placeholder('tokenId')}`;
const withStance = sql`${aboutToken} and ${feedItems.stance} = ${sql.placeholder('stance')}
  and not ${feedItems.hidden}`;

const LISTS = {
  everyone: () => inWholeFeed,
  following: (rows) => fromFollowed(sharedByFollowee, rows),
  postsBy: () => and(byAuthor, isPost),
  buysBy: () => and(byAuthor, isBuy),
  token: () => aboutToken,
  tokenStance: () => withStance,
  tokenFollowing: (rows) => fromFollowed(aboutToken, rows),
  tokenStanceFollowing: (rows) => fromFollowed(withStance, rows),
  one: () => eq(feedItems.id, sql.placeholder('id')),
} satisfies Record<string, (rows: number) => SQL | undefined>;
export type ItemList = keyof typeof LISTS;

const soldSince = sql<boolean>`case when ${isPost} and ${users.activityPublic} then (
  select true from ${trades}
  where ${trades.userId} = ${feedItems.authorId} and ${trades.fromTokenId} = ${feedItems.tokenId}
    and ${trades.settledAt} > ${feedItems.createdAt} and ${trades.submittedAt} >= ${feedItems.createdAt}
    and ${trades.status} = 'confirmed' and ${trades.purpose} = 'swap' limit 1) end`;

const linkable = sql<Post['mentions'] | null>`case when ${feedItems.mentionedIds} is not null then (
  select json_agg(json_build_object('handle', ${mentioned.handle}, 'userId', ${mentioned.id}))
  from ${users} mentioned
  where ${mentioned.id} = any(${feedItems.mentionedIds}) and ${visibleTo(viewer, mentioned)}
    and ${noBlockBetween(feedItems.authorId, mentioned.id)}) end`;

export interface ItemRow extends Omit<FeedItemRow, 'authorId' | 'mentionedIds' | 'recheckAt' | 'retryKey'> {
  author: Parameters<typeof toPerson>[0];
  activityPublic: boolean;
  soldSince: boolean | null;
  mentions: Post['mentions'] | null;
}

export interface ItemStatement {
  execute(values: Record<string, unknown>): Promise<ItemRow[]>;
}

/** One statement that gives a list's page with all that it shows. Every list passes the same two rules. */
export function prepareItemList(db: Database, list: ItemList, rows: number): ItemStatement {
  const { id, seq, kind, text, tokenId, stance, priceUsd, heldAmount, reduced, hidden, createdAt } =
    feedItems;
  return db
    .select({
      ...{ id, seq, kind, text, tokenId, stance, priceUsd, heldAmount, reduced, hidden, createdAt },
      author: personColumns,
      activityPublic: users.activityPublic,
      soldSince,
      mentions: linkable,
    })
    .from(feedItems)
    .innerJoin(users, eq(users.id, feedItems.authorId))
    .where(and(LISTS[list](rows), lt(seq, before), visibleTo(viewer), or(isPost, users.activityPublic)))
    .orderBy(sql`${desc(seq)} limit ${sql.raw(String(rows))}`)
    .prepare(`items_${list}_${rows}`);
}
