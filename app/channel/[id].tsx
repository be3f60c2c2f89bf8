export { ChannelScreen as default } from '@/features/chat/screens/ChannelScreen';
