export { TokenScreen as default } from '@/features/tokens/screens/TokenScreen';
