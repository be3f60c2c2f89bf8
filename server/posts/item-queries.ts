import { and, desc, eq, lt, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Post } from '@core/api/posts';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { feedItems, follows, type FeedItemRow } from '../db/schema/social';
import { trades } from '../db/schema/trading';
import { noBlockBetween, personColumns, toPerson, visibleTo } from '../visibility';

const viewer = sql.placeholder('viewerId');
const before = sql.placeholder('before');
const mentioned = alias(users, 'mentioned');

// Constants are written into the statement, so that its cached plan can use the partial indexes.
const isPost = sql`${feedItems.kind} = 'post'`;
const isBuy = sql`${feedItems.kind} = 'buy'`;
const inWholeFeed = sql`${feedItems.seq} > 0`;
const byAuthor = eq(feedItems.authorId, sql.placeholder('authorId'));
const aboutToken = sql`${isPost} and ${feedItems.tokenId} = ${sql.placeholder('tokenId')}`;
const withStance = sql`${aboutToken} and ${feedItems.stance} = ${sql.placeholder('stance')}
  and not ${feedItems.hidden}`;

/** Looks the followee up only once one of their buys is met. */
const sharedByFollowee = sql`(${isPost} or (select activity_public from ${users} where id = followee_id))`;

/**
 * The newest items of the people whom the viewer follows. A page of n items has at most n authors, and
 * they are those whose own newest item is among the n newest. So this takes one index probe a followee
 * and then reads from those n alone, no further back than the last of them. Its cost does not grow with
 * the number of posts.
 */
function fromFollowed(matches: SQL, rows: number): SQL {
  const limit = sql.raw(String(rows));
  const itemsOfFollowee = sql`select ${feedItems.seq} from ${feedItems}
    where ${feedItems.authorId} = followee_id and ${feedItems.seq} < ${before} and ${matches}`;
  // `offset 0` has the followees sorted first, so that only as many are checked as the page needs.
  const authors = sql`select followee_id, seq from (
      select followee_id, newest.seq from ${follows}
      cross join lateral (${itemsOfFollowee} order by seq desc limit 1) newest
      where follower_id = ${viewer} order by newest.seq desc offset 0
    ) ranked
    where (select ${visibleTo(null)} from ${users} where ${users.id} = followee_id)
    order by seq desc limit ${limit}`;
  return sql`${inWholeFeed} and ${feedItems.seq} = any(array(
    select item.seq from (
      select followee_id, case count(*) over () when ${limit} then min(seq) over () else 0 end as oldest
      from (${authors}) authors
    ) bounded
    cross join lateral (${itemsOfFollowee} and seq >= oldest order by seq desc limit ${limit}) item
    order by item.seq desc limit ${limit}))`;
}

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
