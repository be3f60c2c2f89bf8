export { TradesInFlight } from './components/TradesInFlight';
export { cancelTrade, storeTrade, useOpenTrades, useTrade, useTradeSync } from './hooks/trades';
export { describeTrade, STATUS_LABELS } from './wording';
