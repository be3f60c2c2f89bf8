export { useChatSync } from './hooks/chat-sync';
export { useOpenConversation, useUnreadCount } from './hooks/conversations';
