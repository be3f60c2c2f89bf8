import { and, eq, exists, or } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { channelMembers, channels, conversationMembers, messages, type MessageRow } from '../db/schema/chat';
import { findAudience } from './audience';
import { requireChannel, requireOwner } from './channels';
import { messageNotAvailable } from './history';

/** Work to do once the transaction has committed. */
export type Announcement = () => Promise<void>;

/** Erases what a message said and leaves "Removed" in its place. Does nothing if it is already gone. */
export async function hideMessage(
  ctx: ServerContext,
  tx: Database,
  messageId: string,
): Promise<Announcement> {
  const [message] = await tx
    .update(messages)
    .set({ hidden: true, text: '', tokenId: null, mentionedIds: null })
    .where(and(eq(messages.id, messageId), eq(messages.hidden, false)))
    .returning();
  return async () => {
    if (!message) return;
    await ctx.events.send(await findAudience(ctx.db, message), {
      type: 'message.hidden',
      messageId: message.id,
    });
  };
}

export async function deleteAsOwner(
  ctx: ServerContext,
  userId: string,
  channelId: string,
  messageId: string,
): Promise<void> {
  requireOwner(await requireChannel(ctx.db, userId, channelId), 'delete messages');
  const inChannel = and(eq(messages.id, messageId), eq(messages.channelId, channelId));
  if ((await ctx.db.$count(messages, inChannel)) === 0) throw messageNotAvailable();
  const announce = await hideMessage(ctx, ctx.db, messageId);
  await announce();
}

/** A message of a thread that the reporter belongs to. It ignores blocks, since both sides may report. */
export async function readMessageForReport(
  db: Database,
  reporterId: string,
  messageId: string,
): Promise<(MessageRow & { channelName: string | null }) | undefined> {
  const inChannel = db
    .select()
    .from(channelMembers)
    .where(and(eq(channelMembers.channelId, messages.channelId), eq(channelMembers.userId, reporterId)));
  const inConversation = db
    .select()
    .from(conversationMembers)
    .where(
      and(
        eq(conversationMembers.conversationId, messages.conversationId),
        eq(conversationMembers.userId, reporterId),
      ),
    );
  const [found] = await db
    .select({ message: messages, channelName: channels.name })
    .from(messages)
    .leftJoin(channels, eq(channels.id, messages.channelId))
    .where(and(eq(messages.id, messageId), or(exists(inChannel), exists(inConversation))));
  return found && { ...found.message, channelName: found.channelName };
}
