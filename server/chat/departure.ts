import { and, eq, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { channelMembers, channels, conversationMembers, conversations, messages } from '../db/schema/chat';
import { noBlockBetween } from '../visibility';
import { countMembers } from './channels';
import type { Announcement } from './removal';

/** Tells everyone who shares a conversation with this user, or a channel that shows them, to read it again. */
export async function prepareThreadNotices(
  ctx: ServerContext,
  tx: Database,
  userId: string,
): Promise<Announcement> {
  const peers = await tx
    .select({ id: conversationMembers.conversationId, peerId: conversationMembers.peerId })
    .from(conversationMembers)
    .where(
      and(
        eq(conversationMembers.userId, userId),
        ne(conversationMembers.lastSeq, 0),
        noBlockBetween(userId, conversationMembers.peerId),
      ),
    );
  const owned = tx.select({ id: channels.id }).from(channels).where(eq(channels.ownerId, userId));
  const writtenIn = tx
    .selectDistinct({ id: messages.channelId })
    .from(messages)
    .where(and(eq(messages.senderId, userId), isNotNull(messages.channelId)));
  const { channelId } = channelMembers;
  const rooms = await tx
    .select({ id: channelId, memberIds: sql<string>`string_agg(${channelMembers.userId}::text, ',')` })
    .from(channelMembers)
    .where(
      and(
        or(inArray(channelId, owned), inArray(channelId, writtenIn)),
        ne(channelMembers.userId, userId),
        noBlockBetween(userId, channelMembers.userId),
      ),
    )
    .groupBy(channelId);
  return async () => {
    for (const { id, peerId } of peers)
      await ctx.events.send([peerId], { type: 'conversation.changed', conversationId: id });
    for (const { id, memberIds } of rooms)
      await ctx.events.send(memberIds.split(','), { type: 'channel.changed', channelId: id });
  };
}

/** A deleted account's messages and conversations go, and its channels close with all that was in them. */
export async function eraseChat(ctx: ServerContext, tx: Database, userId: string): Promise<Announcement> {
  const announce = await prepareThreadNotices(ctx, tx, userId);
  const theirs = tx
    .select({ id: conversationMembers.conversationId })
    .from(conversationMembers)
    .where(eq(conversationMembers.userId, userId));
  await tx.delete(conversations).where(inArray(conversations.id, theirs));
  await tx.delete(channels).where(eq(channels.ownerId, userId));
  await tx.delete(messages).where(eq(messages.senderId, userId));
  const left = await tx.delete(channelMembers).where(eq(channelMembers.userId, userId)).returning();
  // In one order, so that two deletions cannot each wait for the other's channel.
  for (const channelId of left.map((member) => member.channelId).sort())
    await countMembers(tx, channelId, -1);
  return announce;
}
