import { and, eq } from 'drizzle-orm';

import type { Message, NewMessage } from '@core/api/chat';
import { messageLimit } from '@core/message-rules';
import { cleanText } from '@core/text';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { UserRow } from '../db/schema/accounts';
import { messages, type MessageRow } from '../db/schema/chat';
import { ApiError } from '../platform/api-error';
import { requireText } from '../platform/require-text';
import { toPerson } from '../visibility';
import { findMentioned } from '../visibility/mentions';
import { findAudience } from './audience';
import { requireChannel, requireMember, requireOwner } from './channels';
import { noteNewMessage, takeTurn } from './conversations';
import { toMessage } from './history';
import { holdAccounts } from './hold-accounts';

async function requireVoice(tx: Database, senderId: string, input: NewMessage): Promise<void> {
  await holdAccounts(tx, senderId);
  if (input.kind === 'dm') return takeTurn(tx, senderId, input.conversationId);
  const channel = await requireChannel(tx, senderId, input.channelId, { hold: true });
  requireMember(channel);
  if (input.kind === 'update') requireOwner(channel, 'post updates');
}

type Draft = Omit<MessageRow, 'id' | 'seq' | 'hidden'>;

async function findEarlierTry(tx: Database, draft: Draft): Promise<MessageRow> {
  const [earlier] = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, draft.senderId), eq(messages.clientId, draft.clientId)));
  if (earlier?.hidden || (earlier?.text === draft.text && earlier.tokenId === draft.tokenId)) {
    const place = (message: Draft): string =>
      `${message.kind}:${message.channelId ?? message.conversationId}`.toLowerCase();
    if (place(earlier) === place(draft)) return earlier;
  }
  throw new ApiError(409, 'client_id_used', 'clientId: This id belongs to a different message.');
}

/** A mention is a link only for those who may see the person, so the others get the same text without. */
async function deliver(ctx: ServerContext, message: Message): Promise<void> {
  const mentionedIds = message.mentions.map((mention) => mention.userId);
  const withLinks = await findAudience(ctx.db, message, mentionedIds);
  await ctx.events.send(withLinks, { type: 'message.new', message });
  if (mentionedIds.length === 0) return;
  const served = new Set(withLinks);
  const others = (await findAudience(ctx.db, message)).filter((id) => !served.has(id));
  await ctx.events.send(others, { type: 'message.new', message: { ...message, mentions: [] } });
}

/** Resolves once the message is stored. A repeat of a `clientId` stores and delivers nothing more. */
export async function sendMessage(ctx: ServerContext, sender: UserRow, input: NewMessage): Promise<Message> {
  const tokenId = input.tokenId ? ctx.tokens.require(input.tokenId, 'tokenId').id : null;
  const text = requireText('text', cleanText(input.text), messageLimit(tokenId));
  const mentions = await findMentioned(ctx.db, sender.id, text);
  const draft: Draft = {
    kind: input.kind,
    channelId: input.kind === 'dm' ? null : input.channelId,
    conversationId: input.kind === 'dm' ? input.conversationId : null,
    senderId: sender.id,
    clientId: input.clientId,
    text,
    tokenId,
    mentionedIds: mentions.length > 0 ? mentions.map((mention) => mention.userId) : null,
    createdAt: ctx.now(),
  };
  const { row, isNew } = await ctx.db.transaction(async (tx) => {
    await requireVoice(tx, sender.id, input);
    const [stored] = await tx.insert(messages).values(draft).onConflictDoNothing().returning();
    if (stored?.conversationId) await noteNewMessage(tx, stored.conversationId, sender.id, stored.seq);
    return { row: stored ?? (await findEarlierTry(tx, draft)), isNew: stored !== undefined };
  });
  const message = toMessage(row, toPerson(sender), mentions);
  if (isNew) await deliver(ctx, message);
  return message;
}
