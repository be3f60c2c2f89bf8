import { and, eq } from 'drizzle-orm';

import type { Quote } from '@core/api/quotes';
import type { Token } from '@core/api/token';
import type { TradedToken } from '@core/api/trades';
import { intentOf } from '@core/checks/quote-intent';
import { formatTokens } from '@core/format';
import { fromDecimal, IMPACT_BPS, USD_DECIMALS } from '@core/money';
import { NETWORKS } from '@core/networks';
import { nativeIdOf } from '@core/token-id';
import { isInFlight, KIND_OF_PURPOSE } from '@core/trade-states';

import type { ServerContext } from '../../context';
import type { UserRow } from '../../db/schema/accounts';
import { quotes, trades, type QuoteRow, type TradeRow } from '../../db/schema/trading';
import { ApiError } from '../../platform/api-error';
import { askChain } from '../ask-chain';
import { requireStuck } from '../quotes/replacement-quote';
import { findShortfall } from '../quotes/shortfall';
import { requireSwapAccess } from '../swap-access';
import { blockingTrade, readWalletState } from '../wallet-state';
import { announceTrade, cancelUnanswered } from './move-trade';

const IN_FLIGHT = 'Another trade from this wallet is still in flight on this network. Wait for it to finish.';
const STUCK = 'A withdrawal from this wallet may still complete. Retry or cancel it first.';

/** The slide. A quote yields one trade, however often and however concurrently it is sent. */
export async function openTrade(
  ctx: ServerContext,
  user: UserRow,
  request: { quoteId: string; acknowledged: boolean },
): Promise<TradeRow> {
  const findOpened = async (): Promise<TradeRow | undefined> => {
    const own = and(eq(trades.quoteId, request.quoteId), eq(trades.userId, user.id));
    return (await ctx.db.select().from(trades).where(own))[0];
  };
  try {
    return (await findOpened()) ?? (await createTrade(ctx, user, request.quoteId, request.acknowledged));
  } catch (error) {
    // What stood in this request's way may be the very trade that it asks for.
    const opened = error instanceof ApiError ? await findOpened() : undefined;
    if (!opened) throw error;
    return opened;
  }
}

async function createTrade(
  ctx: ServerContext,
  user: UserRow,
  quoteId: string,
  acknowledged: boolean,
): Promise<TradeRow> {
  const stored = await requireOpenQuote(ctx, user, quoteId, acknowledged);
  const { shown: quote, owner, plan } = stored;
  const { networkId, fromToken, toToken } = quote;

  await cancelUnanswered(ctx, eq(trades.owner, owner));
  const state = await readWalletState(ctx, user.id, networkId);
  if (quote.replacesTradeId) requireStuck(state, quote.replacesTradeId);
  const blocker = blockingTrade(state, quote.replacesTradeId);
  if (blocker) throw new ApiError(409, 'trade_in_flight', isInFlight(blocker.status) ? IN_FLIGHT : STUCK);

  const building = askChain(ctx, networkId, (chain) => chain.build(intentOf(quote, owner), plan));
  // A wallet that cannot pay is the plainer reason, so it is given first.
  await Promise.all([requireFunds(ctx, stored), building.catch(() => null)]);
  const unsigned = await building;

  const now = ctx.now();
  const [row] = await ctx.db
    .insert(trades)
    .values({
      userId: user.id,
      quoteId,
      purpose: quote.purpose,
      networkId,
      owner,
      status: 'pending_signature',
      fromTokenId: fromToken.id,
      toTokenId: toToken.id,
      fromToken: toTradedToken(fromToken),
      toToken: toTradedToken(toToken),
      amountIn: fromDecimal(quote.amountIn, fromToken.decimals),
      feeAmount: fromDecimal(quote.appFee, fromToken.decimals),
      valueUsd: quote.amountInUsd === null ? null : fromDecimal(quote.amountInUsd, USD_DECIMALS),
      replacesTradeId: quote.replacesTradeId,
      quote,
      plan,
      sponsorOutlay: stored.sponsorOutlay,
      unsigned,
      builtAt: now,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new ApiError(409, 'trade_in_flight', IN_FLIGHT);
  await announceTrade(ctx, row);
  return row;
}

function toTradedToken({ id, networkId, symbol, decimals }: Pick<Token, keyof TradedToken>): TradedToken {
  return { id, networkId, symbol, decimals };
}

async function requireOpenQuote(
  ctx: ServerContext,
  user: UserRow,
  id: string,
  acknowledged: boolean,
): Promise<QuoteRow> {
  const [stored] = await ctx.db
    .select()
    .from(quotes)
    .where(and(eq(quotes.id, id), eq(quotes.userId, user.id)));
  if (!stored)
    throw new ApiError(404, 'quote_not_found', 'quoteId: There is no such quote. Get a fresh one.');
  if (KIND_OF_PURPOSE[stored.shown.purpose] === 'swap') requireSwapAccess(ctx, user);
  if (ctx.now() >= stored.expiresAt)
    throw new ApiError(409, 'quote_expired', 'The quote has expired. Get a fresh one.');

  const warning = warningToAcknowledge(stored.shown);
  if (warning && !acknowledged) throw new ApiError(422, 'acknowledgement_needed', `acknowledged: ${warning}`);
  return stored;
}

function warningToAcknowledge({ priceImpactBps, caution }: Quote): string | null {
  return priceImpactBps >= IMPACT_BPS.confirm
    ? 'Confirm that you accept a price impact of 10% or more.'
    : caution;
}

/** Balances are read again, since a trade that cannot be paid for would still cost gas. */
async function requireFunds(
  ctx: ServerContext,
  { shown: quote, owner, nativeNeeded }: QuoteRow,
): Promise<void> {
  const { name, nativeSymbol } = NETWORKS[quote.networkId];
  const from = ctx.tokens.require(quote.fromTokenId, 'quoteId');
  const native = ctx.tokens.require(nativeIdOf(quote.networkId), 'quoteId');
  const balances = await askChain(ctx, quote.networkId, async (chain) => {
    const read = await chain.balances(owner, [...new Set([from, native])]);
    const [fromBalance, nativeBalance] = [read.get(from.id), read.get(native.id)];
    if (fromBalance === undefined || nativeBalance === undefined)
      throw new Error('A balance could not be read.');
    return { from: fromBalance, native: nativeBalance };
  });

  const spend =
    fromDecimal(quote.amountIn, from.decimals) +
    fromDecimal(quote.sponsorship?.repayment ?? '0', from.decimals);
  const shortfall = findShortfall(ctx, { from, spend, nativeNeeded, balances });
  if (!shortfall) return;
  const missing = formatTokens(shortfall.missing, shortfall.kind === 'gas' ? nativeSymbol : from.symbol, {
    exact: true,
  });
  throw new ApiError(422, `insufficient_${shortfall.kind}`, `You need ${missing} more on ${name}.`);
}
