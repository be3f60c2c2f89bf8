export type ChatEvent = { type: 'message.hidden'; messageId: string };
