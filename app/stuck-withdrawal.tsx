export { StuckWithdrawalScreen as default } from '@/features/withdraw/screens/StuckWithdrawalScreen';
