export { SwapScreen as default } from '@/features/swap/screens/SwapScreen';
