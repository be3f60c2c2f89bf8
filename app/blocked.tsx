export { BlockedScreen as default } from '@/features/profiles/screens/BlockedScreen';
