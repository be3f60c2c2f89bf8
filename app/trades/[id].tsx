export { TradeStatusScreen as default } from '@/features/trade-status/screens/TradeStatusScreen';
