import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Message } from '@core/api/chat';
import type { Paged } from '@core/api/common';
import type { Person } from '@core/api/user';
import { splitMentions } from '@core/post-rules';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { messages, type MessageRow } from '../db/schema/chat';
import { ApiError } from '../platform/api-error';
import { noBlockBetween, personColumns, toPerson, visibleTo } from '../visibility';
import type { Mention } from '../visibility/mentions';
import { seqBefore, toSeqPage, type PageRequest } from '../visibility/paging';

const mentioned = alias(users, 'mentioned');

export function messageNotAvailable(): ApiError {
  return new ApiError(404, 'message_not_available', 'This message is not available.');
}

export function toMessage(row: MessageRow, sender: Person, linkable: readonly Mention[]): Message {
  const { id, seq, kind, channelId, conversationId, senderId, text, tokenId, hidden, createdAt } = row;
  // Someone who has since changed their handle is no longer the one that the text names.
  const mentions = linkable.filter(({ handle }) => splitMentions(text).some((run) => run.handle === handle));
  return {
    id,
    seq,
    kind,
    channelId,
    conversationId,
    senderId,
    sender,
    text,
    tokenId,
    mentions,
    hidden,
    createdAt: createdAt.toISOString(),
  };
}

/** Newest first, from senders whom the viewer may see. The caller has checked that the thread is theirs. */
async function readMessages(
  db: Database,
  viewerId: string,
  where: SQL | undefined,
  limit: number,
): Promise<Message[]> {
  const linkable = sql<Mention[] | null>`(
    select json_agg(json_build_object('handle', ${mentioned.handle}, 'userId', ${mentioned.id}))
    from ${users} mentioned
    where ${mentioned.id} = any(${messages.mentionedIds}) and ${visibleTo(viewerId, mentioned)}
      and ${noBlockBetween(messages.senderId, mentioned.id)})`;
  const rows = await db
    .select({ message: messages, sender: personColumns, linkable })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(where, visibleTo(viewerId)))
    .orderBy(desc(messages.seq))
    .limit(limit);
  return rows.map((row) => toMessage(row.message, toPerson(row.sender), row.linkable ?? []));
}

export type Thread = { kind: 'chat' | 'update'; channelId: string } | { kind: 'dm'; conversationId: string };

export async function readHistory(
  db: Database,
  viewerId: string,
  thread: Thread,
  { cursor, limit }: PageRequest,
): Promise<Paged<Message>> {
  const inThread =
    thread.kind === 'dm'
      ? eq(messages.conversationId, thread.conversationId)
      : and(eq(messages.channelId, thread.channelId), eq(messages.kind, thread.kind));
  const found = await readMessages(
    db,
    viewerId,
    and(inThread, lt(messages.seq, seqBefore(cursor))),
    limit + 1,
  );
  return toSeqPage(found, limit, (message) => message);
}

export async function readMessagesAt(db: Database, viewerId: string, seqs: number[]): Promise<Message[]> {
  return seqs.length === 0 ? [] : readMessages(db, viewerId, inArray(messages.seq, seqs), seqs.length);
}
