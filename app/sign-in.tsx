export { SignInScreen as default } from '@/features/onboarding/screens/SignInScreen';
