import type { Message } from './chat';

export type ChatEvent =
  | { type: 'message.new'; message: Message }
  /** Removed by the channel's owner or by staff. */
  | { type: 'message.hidden'; messageId: string }
  /** What this user may see of it changed, as when a member's account goes, so the app reads it again. */
  | { type: 'channel.changed'; channelId: string }
  | { type: 'conversation.changed'; conversationId: string }
  /** This user read it, perhaps on another device. */
  | { type: 'conversation.read'; conversationId: string };
