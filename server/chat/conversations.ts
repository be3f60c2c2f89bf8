import { and, count, desc, eq, gt, lt, sql } from 'drizzle-orm';

import type { Conversation, Unread } from '@core/api/chat';
import type { Paged } from '@core/api/common';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { conversationMembers, conversations, messages } from '../db/schema/chat';
import { ApiError } from '../platform/api-error';
import { personColumns, requireVisiblePerson, toPerson, visibleTo } from '../visibility';
import { seqBefore, toSeqPage, type PageRequest } from '../visibility/paging';
import { holdAccounts } from './hold-accounts';
import { messageNotAvailable, readMessagesAt } from './history';

const sideOf = (conversationId: string, userId: string) =>
  and(eq(conversationMembers.conversationId, conversationId), eq(conversationMembers.userId, userId));

/** Joins `users` as the peer. A conversation exists for a member only while they may see the other. */
const withVisiblePeer = (viewerId: string) =>
  and(
    eq(conversationMembers.userId, viewerId),
    eq(users.id, conversationMembers.peerId),
    visibleTo(viewerId),
  );

function selectSides(db: Database, viewerId: string) {
  return db
    .select({ side: conversationMembers, seq: conversationMembers.lastSeq, peer: personColumns })
    .from(conversationMembers)
    .innerJoin(users, withVisiblePeer(viewerId));
}
type Side = Awaited<ReturnType<typeof selectSides>>[number];

async function toConversations(db: Database, viewerId: string, sides: Side[]): Promise<Conversation[]> {
  const latest = await readMessagesAt(
    db,
    viewerId,
    sides.map(({ side }) => side.lastSeq),
  );
  return sides.map(({ side, peer }) => {
    const lastMessage = latest.find((message) => message.seq === side.lastSeq) ?? null;
    return {
      id: side.conversationId,
      memberIds: [side.userId, side.peerId].sort(),
      peer: toPerson(peer),
      lastMessage,
      lastMessageAt: lastMessage?.createdAt ?? null,
      unread: side.lastSeq > side.readSeq,
    };
  });
}

function conversationNotAvailable(): ApiError {
  return new ApiError(404, 'conversation_not_available', 'This conversation is not available.');
}

/** The viewer's side of a conversation. Refuses a stranger, and both sides of a block. */
export async function requireSide(db: Database, viewerId: string, conversationId: string): Promise<Side> {
  const [side] = await selectSides(db, viewerId).where(
    eq(conversationMembers.conversationId, conversationId),
  );
  if (!side) throw conversationNotAvailable();
  return side;
}

export async function readConversation(
  db: Database,
  viewerId: string,
  conversationId: string,
): Promise<Conversation> {
  const [conversation] = await toConversations(db, viewerId, [
    await requireSide(db, viewerId, conversationId),
  ]);
  if (!conversation) throw conversationNotAvailable();
  return conversation;
}

/** Latest message first. One with no message yet is left out, so opening a conversation tells nobody. */
export async function listConversations(
  db: Database,
  viewerId: string,
  { cursor, limit }: PageRequest,
): Promise<Paged<Conversation>> {
  const sides = await selectSides(db, viewerId)
    .where(and(gt(conversationMembers.lastSeq, 0), lt(conversationMembers.lastSeq, seqBefore(cursor))))
    .orderBy(desc(conversationMembers.lastSeq))
    .limit(limit + 1);
  const page = toSeqPage(sides, limit, (side) => side);
  return { ...page, items: await toConversations(db, viewerId, page.items) };
}

export async function countUnread(db: Database, viewerId: string): Promise<Unread> {
  const [unread] = await db
    .select({ count: count() })
    .from(conversationMembers)
    .innerJoin(users, withVisiblePeer(viewerId))
    .where(gt(conversationMembers.lastSeq, conversationMembers.readSeq));
  return unread ?? { count: 0 };
}

/** Two people have one conversation, whichever of them opens it and however often. */
export async function openConversation(
  ctx: ServerContext,
  userId: string,
  peerId: string,
): Promise<Conversation> {
  const peer = await requireVisiblePerson(ctx.db, userId, peerId);
  if (peer.id === userId) throw new ApiError(400, 'invalid_request', 'userId: You cannot message yourself.');
  return ctx.db.transaction(async (tx) => {
    await holdAccounts(tx, userId, peer.id);
    const pair = [userId, peer.id].sort().join();
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pair}, 0))`);
    const [existing] = await selectSides(tx, userId).where(eq(conversationMembers.peerId, peer.id));
    if (existing) return readConversation(tx, userId, existing.side.conversationId);
    const conversationId = crypto.randomUUID();
    await tx.insert(conversations).values({ id: conversationId, createdAt: ctx.now() });
    await tx
      .insert(conversationMembers)
      .values([
        { conversationId, userId, peerId: peer.id },
        { conversationId, userId: peer.id, peerId: userId },
      ])
      .onConflictDoNothing();
    return readConversation(tx, userId, conversationId);
  });
}

/** The mark only moves forward, so a late request from another device cannot undo it. */
export async function markRead(
  ctx: ServerContext,
  userId: string,
  conversationId: string,
  messageId: string,
): Promise<void> {
  await requireSide(ctx.db, userId, conversationId);
  const [message] = await ctx.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.conversationId, conversationId)));
  if (!message) throw messageNotAvailable();
  await ctx.db
    .update(conversationMembers)
    .set({ readSeq: sql`greatest(${conversationMembers.readSeq}, ${message.seq})` })
    .where(sideOf(conversationId, userId));
  await ctx.events.send([userId], { type: 'conversation.read', conversationId });
}

/** Makes senders take turns, so that messages commit in order and a read mark can never skip one. */
export async function takeTurn(tx: Database, senderId: string, conversationId: string): Promise<void> {
  await tx.select().from(conversations).where(eq(conversations.id, conversationId)).for('no key update');
  await requireSide(tx, senderId, conversationId);
}

/** Moves a conversation to the top of both lists, unread for the side that did not send. */
export async function noteNewMessage(
  tx: Database,
  conversationId: string,
  senderId: string,
  seq: number,
): Promise<void> {
  const { userId, readSeq } = conversationMembers;
  await tx
    .update(conversationMembers)
    .set({
      lastSeq: seq,
      readSeq: sql`case when ${userId} = ${senderId} then ${seq} else ${readSeq} end`,
    })
    .where(eq(conversationMembers.conversationId, conversationId));
}
