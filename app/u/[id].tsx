export { PersonScreen as default } from '@/features/profiles/screens/PersonScreen';
