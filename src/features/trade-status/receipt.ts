import type { Trade } from '@core/api/trades';
import { formatTokens } from '@core/format';
import { NETWORKS } from '@core/networks';

export interface ReceiptLine {
  readonly id: 'paid' | 'received' | 'fee' | 'network-cost' | 'advance' | 'repayment' | 'leftover';
  readonly label: string;
  /** To the base unit, as the chain moved it. Null until the chain has said. */
  readonly actual: string | null;
  readonly quoted: string | null;
  /** What the network cost in dollars, on the line that paid it. */
  readonly usd: string | null;
}

const exact = (amount: string | null | undefined, symbol: string): string | null =>
  amount ? formatTokens(amount, symbol, { exact: true }) : null;

/** What the trade moved, beside what was quoted. A trade that did not confirm moved only its costs. */
export function receiptOf(trade: Trade): ReceiptLine[] {
  const { fromToken, toToken, quoted, leftover, purpose, status } = trade;
  const { nativeSymbol } = NETWORKS[trade.networkId];
  const isOver = status === 'confirmed' || (status === 'failed' && !trade.mayStillComplete);
  const moved = (amount: string | null): string | null =>
    status === 'confirmed' ? amount : isOver ? '0' : null;
  const spent = (amount: string | null): string | null => amount ?? (isOver ? '0' : null);
  const costLine = Number(trade.repayment) ? 'repayment' : 'network-cost';
  const line = (
    id: ReceiptLine['id'],
    label: string,
    symbol: string,
    actual: string | null,
    expected?: string | null,
  ): ReceiptLine => ({
    id,
    label,
    actual: exact(actual, symbol),
    quoted: exact(expected, symbol),
    usd: id === costLine ? trade.networkCostUsd : null,
  });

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
  lines.push(
    line('network-cost', 'Network cost', nativeSymbol, spent(trade.networkCost), quoted?.networkCost),
  );
  if (Number(trade.gasAdvance))
    lines.push(line('advance', 'Gas advanced to you', nativeSymbol, trade.gasAdvance));
  if (quoted?.repayment) {
    lines.push(line('repayment', 'Advance repaid', 'USDC', spent(trade.repayment), quoted.repayment));
  }
  if (leftover && status === 'confirmed') {
    lines.push(line('leftover', 'Also received', leftover.symbol, leftover.amount));
  }
  return lines;
}

function spentOnFailure({ repayment, networkCost, gasAdvance, networkId }: Trade): string {
  // An EVM withdrawal repays its advance in a transaction of its own, which can land without the transfer.
  if (repayment && Number(repayment)) return `It cost ${formatTokens(repayment, 'USDC')} in network cost.`;
  const gas =
    networkCost && Number(networkCost)
      ? `It cost ${formatTokens(networkCost, NETWORKS[networkId].nativeSymbol)} in network cost.`
      : null;
  if (!Number(gasAdvance)) return gas ?? 'It cost you nothing.';
  return `${gas ?? 'It used no gas.'} The gas that we advanced is repaid in USDC with your next advance.`;
}

/** What a failed trade cost, in words. */
export function costOfFailure(trade: Trade): string {
  const cost = spentOnFailure(trade);
  if (trade.purpose === 'cancel') return cost;
  const amount = formatTokens(trade.amountIn, trade.fromToken.symbol);
  if (trade.wasReplaced)
    return `${cost} The other transaction may have moved the ${amount}, so check your wallet before you try again.`;
  return `${cost} Your ${amount} stayed in your wallet, and no app fee was taken.`;
}
