export { PeopleScreen as default } from '@/features/profiles/screens/PeopleScreen';
