import type { Trade } from '@core/api/trades';
import { formatTokens } from '@core/format';
import { NETWORKS } from '@core/networks';

export interface ReceiptLine {
  readonly id: 'paid' | 'received' | 'fee' | 'network-cost' | 'advance' | 'repayment' | 'leftover';
  readonly label: string;
  /** To the base unit, as the chain moved it. Null until the chain has said. */
  readonly actual: string | null;
  readonly quoted: string | null;
}

const exact = (amount: string | null | undefined, symbol: string): string | null =>
  amount ? formatTokens(amount, symbol, { exact: true }) : null;

/** What the trade moved, beside what was quoted. A trade that did not confirm paid and received nothing. */
export function receiptOf(trade: Trade): ReceiptLine[] {
  const { fromToken, toToken, quoted, leftover, purpose, status } = trade;
  const { nativeSymbol } = NETWORKS[trade.networkId];
  const isOver = status === 'confirmed' || (status === 'failed' && !trade.mayStillComplete);
  const moved = (amount: string | null): string | null =>
    status === 'confirmed' ? amount : isOver ? '0' : null;
  const line = (
    id: ReceiptLine['id'],
    label: string,
    symbol: string,
    actual: string | null,
    expected?: string | null,
  ): ReceiptLine => ({ id, label, actual: exact(actual, symbol), quoted: exact(expected, symbol) });

  if (purpose === 'deposit')
    return [line('received', 'Received', toToken.symbol, trade.amountOut ?? trade.amountIn)];

  const lines: ReceiptLine[] = [];
  if (purpose !== 'cancel') {
    const label = purpose === 'withdraw' ? 'Sent' : 'Paid';
    lines.push(line('paid', label, fromToken.symbol, moved(trade.amountIn), isOver ? null : trade.amountIn));
  }
  if (trade.kind === 'swap') {
    lines.push(
      line('received', 'Received', toToken.symbol, moved(trade.amountOut), quoted?.expectedOut),
      line('fee', 'App fee, included', fromToken.symbol, moved(trade.feeAmount), quoted?.appFee),
    );
  }
  const networkCost = trade.networkCost ?? (isOver ? '0' : null);
  lines.push(line('network-cost', 'Network cost', nativeSymbol, networkCost, quoted?.networkCost));
  if (Number(trade.gasAdvance))
    lines.push(line('advance', 'Gas advanced to you', nativeSymbol, trade.gasAdvance));
  if (quoted?.repayment) {
    lines.push(line('repayment', 'Advance repaid', 'USDC', moved(trade.repayment), quoted.repayment));
  }
  if (leftover && status === 'confirmed') {
    lines.push(line('leftover', 'Also received', leftover.symbol, leftover.amount));
  }
  return lines;
}

/** What a failed trade cost, in a sentence. */
export function costOfFailure(trade: Trade): string {
  const cost = Number(trade.networkCost)
    ? `It cost ${formatTokens(trade.networkCost ?? '0', NETWORKS[trade.networkId].nativeSymbol)} in network cost.`
    : 'It cost you nothing.';
  if (trade.purpose === 'cancel') return cost;
  return `${cost} Your ${trade.fromToken.symbol} stayed in your wallet, and no app fee was taken.`;
}
