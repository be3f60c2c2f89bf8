import type { z } from 'zod';

import type { Quote, swapQuoteRequestSchema } from '@core/api/quotes';
import type { ListedToken } from '@core/catalogue';
import { impactBps, minimumOut, splitFee, toDecimal } from '@core/money';
import { nativeIdOf, usdcIdOf } from '@core/token-id';

import type { SwapPricing, SwapRequest } from '../../chains/chain';
import type { ServerContext } from '../../context';
import type { UserRow } from '../../db/schema/accounts';
import { ApiError } from '../../platform/api-error';
import { askChain } from '../ask-chain';
import { presentLeftover } from '../leftover';
import { offerSponsorship } from '../sponsor';
import { requireSwapAccess } from '../swap-access';
import { readWalletState } from '../wallet-state';
import { requireAmount } from './amount-field';
import { issueQuote } from './issue-quote';

/** Enough for the price of a token worth a trillionth of another to keep its digits. */
const RATE_DECIMALS = 24;

type Request = z.output<typeof swapQuoteRequestSchema>;

export async function quoteSwap(ctx: ServerContext, user: UserRow, request: Request): Promise<Quote> {
  requireSwapAccess(ctx, user);
  const { slippageBps, gasTopUp } = request;
  const { from, to } = requirePair(ctx, request);
  const amountIn = requireAmount(request.amountIn, from, 'amountIn');
  const state = await readWalletState(ctx, user.id, from.networkId);
  const owner = state.wallet.address;

  const withSellBack = !gasTopUp && to.id !== usdcIdOf(to.networkId);
  const swap = { owner, from, to, amountIn, slippageBps, withSellBack, abandoned: state.abandoned };
  const pricing = await priceSwap(ctx, swap, gasTopUp);
  const { expectedOut, sponsorOutlay, sellBack } = pricing;
  const minOut = minimumOut(expectedOut, slippageBps);
  if (minOut === 0n)
    throw new ApiError(422, 'amount_too_small', `That is too little to buy any ${to.symbol}.`);

  const { fee, swapped } = splitFee(amountIn);
  const rate =
    (expectedOut * 10n ** BigInt(RATE_DECIMALS + from.decimals)) / (swapped * 10n ** BigInt(to.decimals));
  const symbolOf = (id: string): string => ctx.tokens.require(id, 'route').symbol;
  return issueQuote(ctx, {
    purpose: gasTopUp ? 'gas' : 'swap',
    state,
    from,
    to,
    amountIn,
    expectedOut,
    fee,
    pricing,
    sponsorship: await offerSponsorship(ctx, owner, from.networkId, sponsorOutlay),
    details: {
      slippageBps,
      minOut: toDecimal(minOut, to.decimals),
      rate: toDecimal(rate, RATE_DECIMALS),
      priceImpactBps: impactBps(expectedOut, pricing.outAtSpot),
      route: pricing.route.map(({ venue, feePerMillion, fromTokenId, toTokenId }) => ({
        venue,
        feePerMillion,
        fromSymbol: symbolOf(fromTokenId),
        toSymbol: symbolOf(toTokenId),
      })),
      sellBack: withSellBack
        ? { amount: sellBack === null ? null : toDecimal(sellBack, from.decimals) }
        : null,
      leftover: presentLeftover(ctx, pricing.leftover),
    },
  });
}

function requirePair(ctx: ServerContext, request: Request): { from: ListedToken; to: ListedToken } {
  const from = ctx.tokens.require(request.fromTokenId, 'fromTokenId');
  const to = ctx.tokens.require(request.toTokenId, 'toTokenId');
  if (from.networkId !== to.networkId) {
    throw new ApiError(400, 'cross_network', 'toTokenId: Both tokens must be on the same network.');
  }
  if (from.id === to.id) throw new ApiError(400, 'same_token', 'toTokenId: Choose two different tokens.');
  if (request.gasTopUp && (from.id !== usdcIdOf(from.networkId) || to.id !== nativeIdOf(to.networkId))) {
    throw new ApiError(
      400,
      'invalid_top_up',
      "gasTopUp: A top-up swaps USDC for the network's native token.",
    );
  }
  return { from, to };
}

/** A top-up is sponsored only when the wallet cannot pay for it by itself. */
function priceSwap(
  ctx: ServerContext,
  swap: Omit<SwapRequest, 'sponsored'>,
  isTopUp: boolean,
): Promise<SwapPricing> {
  return askChain(ctx, swap.from.networkId, async (chain) => {
    const unaided = await chain.quoteSwap({ ...swap, sponsored: false });
    const needsSponsor =
      isTopUp && chain.sponsorAddress !== null && unaided.balances.native < unaided.nativeNeeded;
    return needsSponsor ? chain.quoteSwap({ ...swap, sponsored: true }) : unaided;
  });
}
