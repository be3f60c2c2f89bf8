export { TradeTab as default } from '@/features/tokens/screens/TradeTab';
