import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ChannelRole, MessageKind } from '../../../core/api/chat';
import { INSTANT } from '../columns';
import { users } from './accounts';

/** The order of arrival, which lists sort and page by. */
const arrival = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

export const channels = pgTable(
  'channels',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: arrival().unique(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    description: text().notNull(),
    memberCount: integer().notNull().default(1),
    /** The `Idempotency-Key` that created it. */
    retryKey: text(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [unique().on(table.ownerId, table.retryKey)],
);

export const channelMembers = pgTable(
  'channel_members',
  {
    channelId: uuid()
      .notNull()
      .references(() => channels.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text().$type<ChannelRole>().notNull(),
    seq: arrival(),
    joinedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.channelId, table.userId] }), index().on(table.userId, table.seq)],
);

export const conversations = pgTable('conversations', {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: timestamp(INSTANT).notNull(),
});

/** One row for each side, so that a user's list and unread marks are one index read. */
export const conversationMembers = pgTable(
  'conversation_members',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    peerId: uuid()
      .notNull()
      .references(() => users.id),
    /** The newest message's seq. Zero while there is none. */
    lastSeq: bigint({ mode: 'number' }).notNull().default(0),
    readSeq: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    unique().on(table.userId, table.peerId),
    index().on(table.userId, table.lastSeq),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: arrival().unique(),
    kind: text().$type<MessageKind>().notNull(),
    channelId: uuid().references(() => channels.id, { onDelete: 'cascade' }),
    conversationId: uuid().references(() => conversations.id, { onDelete: 'cascade' }),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid().notNull(),
    /** Erased, with the token and the mentions, when the message is hidden. */
    text: text().notNull(),
    tokenId: text(),
    /** Resolved when sent, so that a link cannot pass to whoever takes the handle next. */
    mentionedIds: uuid().array(),
    hidden: boolean().notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    unique().on(table.senderId, table.clientId),
    index()
      .on(table.channelId, table.kind, table.seq)
      .where(sql`${table.channelId} is not null`),
    index()
      .on(table.conversationId, table.seq)
      .where(sql`${table.conversationId} is not null`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
