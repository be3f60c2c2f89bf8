export { ConversationScreen as default } from '@/features/chat/screens/ConversationScreen';
