import { divideUp, fromDecimal } from '@core/money';
import { NETWORKS } from '@core/networks';

import type { Costs, Outcome } from '../../chains/chain';
import type { ServerContext } from '../../context';
import type { TradeRow } from '../../db/schema/trading';
import { networkCostWorth } from '../dollars';
import { presentLeftover } from '../leftover';
import { announceTrade, moveTrade } from './move-trade';

export type FinalOutcome = Exclude<Outcome, { state: 'unseen' | 'confirming' }>;

export function costColumns(ctx: ServerContext, trade: TradeRow, costs: Costs): Partial<TradeRow> {
  const isSponsored = trade.sponsorOutlay !== null;
  return {
    networkCost: costs.networkCost,
    networkCostUsd: networkCostWorth(ctx, trade.networkId, costs.networkCost, costs.repaid),
    gasAdvance: isSponsored ? costs.advance : null,
    repayment: isSponsored ? costs.repaid : null,
  };
}

/** What a failed trade leaves owing. Solana gives back the rent of a failed transaction, and keeps the fee. */
function outlayOfFailure({ sponsorOutlay, quote, networkId }: TradeRow, advance: bigint): bigint | null {
  if (sponsorOutlay === null || !quote) return sponsorOutlay;
  const quoted = fromDecimal(quote.networkCost, NETWORKS[networkId].nativeDecimals);
  // An advance that has not landed may yet, so it keeps its full price.
  return advance > 0n && advance < quoted ? divideUp(sponsorOutlay * advance, quoted) : sponsorOutlay;
}

/** Records the chain's last word on a trade, with the amounts from its receipts. */
export async function settleTrade(ctx: ServerContext, trade: TradeRow, outcome: FinalOutcome): Promise<void> {
  const result =
    outcome.state === 'succeeded'
      ? ({
          status: 'confirmed',
          ending: null,
          amountOut: outcome.amountOut,
          feeAmount: outcome.fee,
          leftover: presentLeftover(ctx, outcome.leftover),
        } as const)
      : ({
          status: 'failed',
          ending: outcome.ending,
          feeAmount: 0n,
          sponsorOutlay: outlayOfFailure(trade, outcome.advance),
        } as const);

  const settled = await ctx.db.transaction(async (tx) => {
    const row = await moveTrade(tx, trade, {
      ...result,
      ...costColumns(ctx, trade, outcome),
      watched: false,
      settledAt: ctx.now(),
    });
    if (row?.status === 'confirmed') for (const hook of ctx.hooks.tradeConfirmed) await hook(tx, row);
    return row;
  });
  if (settled) await announceTrade(ctx, settled);
}

/** The trade reads `failed` but stays watched, so that it is corrected if it lands. */
export async function timeOutTrade(ctx: ServerContext, trade: TradeRow): Promise<void> {
  const row = await moveTrade(ctx.db, trade, { status: 'failed', ending: 'timeout', feeAmount: 0n });
  if (row) await announceTrade(ctx, row);
}
