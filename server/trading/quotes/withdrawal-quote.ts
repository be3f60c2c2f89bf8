import { readDestination, tokenAsDestination } from '@core/addresses';
import type { Quote, WithdrawalQuoteRequest } from '@core/api/quotes';
import { NETWORKS } from '@core/networks';
import { tokenIdOf, usdcIdOf } from '@core/token-id';

import type { ServerContext } from '../../context';
import { ApiError } from '../../platform/api-error';
import { askChain } from '../ask-chain';
import { offerSponsorship } from '../sponsor';
import { readWalletState } from '../wallet-state';
import { requireAmount } from './amount-field';
import { issueTransferQuote, repaymentFor } from './issue-quote';

/** Open in every region and to suspended users, so that funds can always be reached. */
export async function quoteWithdrawal(
  ctx: ServerContext,
  userId: string,
  request: WithdrawalQuoteRequest,
): Promise<Quote> {
  const { networkId } = request;
  const usdc = ctx.tokens.require(usdcIdOf(networkId), 'networkId');
  const state = await readWalletState(ctx, userId, networkId);
  const owner = state.wallet.address;
  const destination = requireDestination(ctx, request, owner);
  const asked = request.amount === 'max' ? null : requireAmount(request.amount, usdc, 'amount');

  const pricing = await askChain(ctx, networkId, (chain) =>
    chain.quoteWithdrawal({ owner, destination, amount: asked ?? 1n, abandoned: state.abandoned }),
  );
  const { sponsorOutlay, caution } = pricing;
  const sponsorship = await offerSponsorship(ctx, owner, networkId, sponsorOutlay);
  const amount = asked ?? pricing.balances.from - repaymentFor(sponsorship);
  if (amount <= 0n) {
    const why = pricing.balances.from > 0n ? 'The network cost would take all your' : 'You have no';
    throw new ApiError(422, 'amount_too_small', `${why} USDC on ${NETWORKS[networkId].name}.`);
  }
  return issueTransferQuote(ctx, usdc, amount, {
    purpose: 'withdraw',
    state,
    pricing,
    sponsorship,
    details: { destination, caution },
  });
}

function requireDestination(
  ctx: ServerContext,
  { networkId, to }: WithdrawalQuoteRequest,
  owner: string,
): string {
  const reading = readDestination(networkId, to, owner);
  if (!reading.ok) throw new ApiError(400, 'bad_destination', `to: ${reading.message}`);
  if (ctx.tokens.find(tokenIdOf(networkId, reading.address))) {
    throw new ApiError(400, 'bad_destination', `to: ${tokenAsDestination(NETWORKS[networkId])}`);
  }
  return reading.address;
}
