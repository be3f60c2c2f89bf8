import { z } from 'zod';

import { pageQuerySchema, timeSchema, tokenIdSchema } from './common';
import { personSchema } from './user';

export const messageKindSchema = z.enum(['chat', 'update', 'dm']);
export type MessageKind = z.infer<typeof messageKindSchema>;

export const messageSchema = z.object({
  id: z.uuid(),
  /** Rises with every message stored, so it orders a thread even when times are equal. */
  seq: z.number().int(),
  kind: messageKindSchema,
  channelId: z.uuid().nullable(),
  conversationId: z.uuid().nullable(),
  senderId: z.uuid(),
  sender: personSchema,
  /** Empty when the message is hidden or is only a token card. */
  text: z.string(),
  tokenId: z.string().nullable(),
  /** The `@handle`s in the text that link to a profile for this viewer. */
  mentions: z.array(z.object({ handle: z.string(), userId: z.uuid() })),
  hidden: z.boolean(),
  createdAt: timeSchema,
});
export type Message = z.infer<typeof messageSchema>;

const messageContent = {
  /** Chosen by the sender. Sending the same id again stores nothing and answers with the first message. */
  clientId: z.uuid(),
  text: z.string().default(''),
  tokenId: tokenIdSchema.nullish(),
};

/** The body of the `message.send` socket event. */
export const newMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['chat', 'update']), channelId: z.uuid(), ...messageContent }),
  z.object({ kind: z.literal('dm'), conversationId: z.uuid(), ...messageContent }),
]);
export type NewMessage = z.infer<typeof newMessageSchema>;

export const channelRoleSchema = z.enum(['owner', 'member']);
export type ChannelRole = z.infer<typeof channelRoleSchema>;

export const channelSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  owner: personSchema,
  name: z.string(),
  description: z.string(),
  memberCount: z.number().int(),
  /** The viewer's own role. Null until they join. */
  role: channelRoleSchema.nullable(),
  createdAt: timeSchema,
});
export type Channel = z.infer<typeof channelSchema>;

export const newChannelSchema = z.object({ name: z.string(), description: z.string().default('') });
export type NewChannel = z.infer<typeof newChannelSchema>;

export const channelsQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['joined', 'discover']).default('joined'),
});
export type ChannelsQuery = z.infer<typeof channelsQuerySchema>;

export const channelMessagesQuerySchema = pageQuerySchema.extend({
  kind: z.enum(['chat', 'update']).default('chat'),
});

export const conversationSchema = z.object({
  id: z.uuid(),
  memberIds: z.array(z.uuid()).length(2),
  /** The member who is not the viewer. */
  peer: personSchema,
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timeSchema.nullable(),
  unread: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const newConversationSchema = z.object({ userId: z.uuid() });

/** Names the newest message that the reader has on screen, so one that arrives meanwhile stays unread. */
export const readMarkSchema = z.object({ messageId: z.uuid() });

/** How many of the viewer's conversations hold something unread. */
export const unreadSchema = z.object({ count: z.number().int() });
export type Unread = z.infer<typeof unreadSchema>;
