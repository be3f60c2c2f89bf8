export { SharedLinkScreen as default } from '@/features/profiles/screens/PersonScreen';
