export { FollowsScreen as default } from '@/features/profiles/screens/FollowsScreen';
