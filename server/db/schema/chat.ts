import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ChannelRole, MessageKind } from '../../../core/api/chat';
import type { Mention } from '../../../core/post-rules';
import { INSTANT } from '../columns';
import { users } from './accounts';

/** The order of arrival, which lists sort and page by. */
const position = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

export const channels = pgTable(
  'channels',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: position().unique(),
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
    position: position(),
    joinedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.channelId, table.userId] }),
    index().on(table.userId, table.position),
  ],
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
    /** The newest message's position. Zero while there is none. */
    lastPosition: bigint({ mode: 'number' }).notNull().default(0),
    readPosition: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    unique().on(table.userId, table.peerId),
    index().on(table.userId, table.lastPosition),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: position().unique(),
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
    mentions: jsonb().$type<Mention[]>().notNull().default([]),
    hidden: boolean().notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    unique().on(table.senderId, table.clientId),
    index()
      .on(table.channelId, table.kind, table.position)
      .where(sql`${table.channelId} is not null`),
    index()
      .on(table.conversationId, table.position)
      .where(sql`${table.conversationId} is not null`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
