export { amountFieldText, decimalFieldText, readAmountField } from './amount-text';
export { AmountInput, AmountPanel, Shares, useFigureStyle } from './components/AmountPanel';
export { ApprovalFooter } from './components/ApprovalFooter';
export { NetworkCostRow, QuoteClock, QuoteFigure } from './components/quote-rows';
export { useApproval } from './hooks/approval';
export type { LiveQuote } from './hooks/live-quote';
export type { Order } from './order';
export { keepDraft, keptDraft } from './kept-draft';
