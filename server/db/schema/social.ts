import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Stance } from '../../../core/post-rules';
import { baseUnits, INSTANT } from '../columns';
import { users } from './accounts';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** The order of arrival. Lists sort and page by it, so equal timestamps cannot repeat or skip a row. */
const arrival = () => bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Posts and "bought X" share a table, so that a feed reads one index and not two. */
export const feedItems = pgTable(
  'feed_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: arrival(),
    kind: text().$type<'post' | 'buy'>().notNull(),
    authorId: userId(),
    text: text().notNull().default(''),
    tokenId: text(),
    stance: text().$type<Stance>(),
    /** Resolved when posted, so that a link cannot pass to whoever takes the handle next. */
    mentionedIds: uuid().array(),
    /** The token's price at the time, with `USD_DECIMALS`. */
    priceUsd: baseUnits(),
    /** The author's balance when posting: zero for dust, null if it could not be read. Never shown. */
    heldAmount: baseUnits(),
    /** The chain has since shown a smaller balance. */
    reduced: boolean().notNull().default(false),
    /** When to compare the holding with the chain again. */
    recheckAt: timestamp(INSTANT),
    hidden: boolean().notNull().default(false),
    /** A post's `Idempotency-Key`. */
    retryKey: text(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => {
    const aboutToken = sql`${table.kind} = 'post' and ${table.tokenId} is not null`;
    return [
      // Always true, so only a query that says it can use this index. Otherwise the planner would look
      // for a quiet token's posts by walking through everyone's.
      uniqueIndex()
        .on(table.seq)
        .where(sql`${table.seq} > 0`),
      index().on(table.authorId, table.seq, table.kind),
      index().on(table.tokenId, table.seq).where(aboutToken),
      index().on(table.tokenId, table.stance, table.seq).where(aboutToken),
      index().on(table.authorId, table.tokenId, table.seq).where(aboutToken),
      index()
        .on(table.recheckAt)
        .where(sql`${table.recheckAt} is not null`),
      uniqueIndex()
        .on(table.authorId, table.retryKey)
        .where(sql`${table.retryKey} is not null`),
    ];
  },
);
export type FeedItemRow = typeof feedItems.$inferSelect;

/** Each author's latest stance on a token. */
export const votes = pgTable(
  'votes',
  {
    authorId: userId(),
    tokenId: text().notNull(),
    stance: text().$type<Stance>().notNull(),
    castAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.authorId, table.tokenId] }),
    index().on(table.tokenId, table.castAt),
  ],
);

export const follows = pgTable(
  'follows',
  { followerId: userId(), followeeId: userId(), seq: arrival(), createdAt: timestamp(INSTANT).notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followerId, table.seq),
    index().on(table.followeeId, table.seq),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: userId(), blockedId: userId(), seq: arrival(), createdAt: timestamp(INSTANT).notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

/** Kept as things change, so that a profile costs the same however many follow it. No row means zeros. */
export const profileCounts = pgTable(
  'profile_counts',
  {
    userId: userId().primaryKey(),
    followers: integer().notNull().default(0),
    following: integer().notNull().default(0),
    posts: integer().notNull().default(0),
  },
  (table) => [index().on(table.followers, table.posts)],
);

/** Uploaded avatars, kept here so that every server process has them. Each upload gets a new id. */
export const avatars = pgTable('avatars', {
  id: uuid().primaryKey(),
  userId: userId().unique(),
  image: bytes().notNull(),
});
