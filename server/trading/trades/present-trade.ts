import type { Trade } from '@core/api/trades';
import { toDecimal } from '@core/money';
import { NETWORKS } from '@core/networks';
import { ENDINGS, KIND_OF_PURPOSE } from '@core/trade-states';

import type { ServerContext } from '../../context';
import type { TradeRow } from '../../db/schema/trading';
import { toDollars } from '../dollars';
import { signatureDeadline } from './signature-window';

const decimalOrNull = (amount: bigint | null, decimals: number): string | null =>
  amount === null ? null : toDecimal(amount, decimals);

export function presentTrade(ctx: ServerContext, row: TradeRow): Trade {
  const { nativeDecimals, usdc } = NETWORKS[row.networkId];
  const { quote, fromToken, toToken, txHash } = row;
  const { explorerTxUrl } = ctx.config.networks[row.networkId];
  return {
    id: row.id,
    userId: row.userId,
    quoteId: row.quoteId,
    kind: KIND_OF_PURPOSE[row.purpose],
    purpose: row.purpose,
    networkId: row.networkId,
    status: row.status,
    revision: row.revision,
    error: row.ending && ENDINGS[row.ending],
    mayStillComplete: row.status === 'failed' && row.watched,
    wasReplaced: row.ending === 'replaced',
    txHash,
    explorerUrl: txHash && explorerTxUrl + txHash,
    fromToken,
    toToken,
    destination: quote?.destination ?? null,
    replacesTradeId: row.replacesTradeId,
    amountIn: toDecimal(row.amountIn, fromToken.decimals),
    amountOut: decimalOrNull(row.amountOut, toToken.decimals),
    feeAmount: toDecimal(row.feeAmount, fromToken.decimals),
    networkCost: decimalOrNull(row.networkCost, nativeDecimals),
    networkCostUsd: toDollars(row.networkCostUsd),
    gasAdvance: decimalOrNull(row.gasAdvance, nativeDecimals),
    repayment: decimalOrNull(row.repayment, usdc.decimals),
    leftover: row.leftover,
    quoted: quote && {
      expectedOut: quote.expectedOut,
      minOut: quote.minOut,
      slippageBps: quote.slippageBps,
      appFee: quote.appFee,
      networkCost: quote.networkCost,
      networkCostUsd: quote.networkCostUsd,
      repayment: quote.sponsorship?.repayment ?? null,
    },
    signing: presentSigning(row, ctx.now()),
    createdAt: row.createdAt.toISOString(),
    settledAt: row.settledAt?.toISOString() ?? null,
  };
}

function presentSigning(row: TradeRow, now: Date): Trade['signing'] {
  if (row.status !== 'pending_signature' || !row.unsigned || !row.builtAt) return null;
  const { transactions, freshForMs } = row.unsigned;
  return {
    transactions: [...transactions],
    staleAt: freshForMs === null ? null : new Date(row.builtAt.getTime() + freshForMs).toISOString(),
    expiresAt: signatureDeadline(row).toISOString(),
    serverTime: now.toISOString(),
  };
}
