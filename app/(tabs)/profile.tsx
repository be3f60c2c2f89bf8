export { OwnProfileScreen as default } from '@/features/profiles/screens/OwnProfileScreen';
