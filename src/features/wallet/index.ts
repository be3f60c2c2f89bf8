export { BalanceSummary } from './components/BalanceSummary';
export { Change, changeColor } from './components/Change';
export { TestFunds } from './components/TestFunds';
export { WalletActions } from './components/WalletActions';
export { heldAmount, useBalances, useHolding } from './hooks/balances';
export { UNAVAILABLE, useFiat, useRates, type Fiat } from './hooks/fiat';
export { usePrivacy } from './hooks/privacy';
export { BLOCK_REASONS, useTradingBlock } from './hooks/trading-block';
export { useWalletSync } from './hooks/wallet-sync';
