export { WithdrawScreen as default } from '@/features/withdraw/screens/WithdrawScreen';
