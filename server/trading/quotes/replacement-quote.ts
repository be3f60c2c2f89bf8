import { asc, eq, or } from 'drizzle-orm';

import type { Quote } from '@core/api/quotes';
import { intentOf } from '@core/checks/quote-intent';
import { usdcIdOf } from '@core/token-id';

import type { ServerContext } from '../../context';
import { trades } from '../../db/schema/trading';
import { ApiError } from '../../platform/api-error';
import { askChain } from '../ask-chain';
import { offerSponsorship } from '../sponsor';
import { requireTrade } from '../trades/read-trades';
import { readWalletState, seriesOf, type WalletState } from '../wallet-state';
import { issueTransferQuote } from './issue-quote';

/** Quotes a stuck withdrawal again, or its undoing, at the same nonce, so that only one can ever land. */
export async function quoteReplacement(
  ctx: ServerContext,
  userId: string,
  tradeId: string,
  action: 'retry' | 'cancel',
): Promise<Quote> {
  const trade = await requireTrade(ctx, userId, tradeId);
  const { networkId, owner } = trade;
  const replacesTradeId = seriesOf(trade);
  const series = await ctx.db
    .select()
    .from(trades)
    .where(or(eq(trades.id, replacesTradeId), eq(trades.replacesTradeId, replacesTradeId)))
    .orderBy(asc(trades.createdAt));
  const first = series.find(({ id }) => id === replacesTradeId);
  if (first?.purpose !== 'withdraw' || !first.quote) {
    throw new ApiError(409, 'not_replaceable', 'Only a withdrawal can be retried or cancelled.');
  }
  const state = await readWalletState(ctx, userId, networkId);
  requireStuck(state, replacesTradeId);

  const original = intentOf(first.quote, owner);
  const attempts = series.flatMap(({ submission }) => submission ?? []);
  const pricing = await askChain(ctx, networkId, (chain) =>
    chain.quoteReplacement({ action, original, attempts }),
  );
  const { sponsorOutlay } = pricing;
  const usdc = ctx.tokens.require(usdcIdOf(networkId), 'networkId');
  const amount = action === 'retry' ? first.amountIn : 0n;
  return issueTransferQuote(ctx, usdc, amount, {
    purpose: action === 'retry' ? 'withdraw' : 'cancel',
    state,
    pricing,
    sponsorship: await offerSponsorship(ctx, owner, networkId, sponsorOutlay),
    details: { replacesTradeId, destination: action === 'retry' ? first.quote.destination : null },
  });
}

export function requireStuck(state: WalletState, seriesId: string): void {
  const attempts = state.holds.filter((trade) => seriesOf(trade) === seriesId);
  if (attempts.length === 0) {
    throw new ApiError(409, 'nonce_used', 'That withdrawal has ended, so it cannot be retried or cancelled.');
  }
  if (!attempts.some((trade) => trade.status === 'failed')) {
    throw new ApiError(409, 'trade_in_flight', 'That withdrawal is still on its way. Wait for it to finish.');
  }
}
