import { randomUUID } from 'node:crypto';

import type { Quote } from '@core/api/quotes';
import type { ListedToken } from '@core/catalogue';
import { toDecimal } from '@core/money';
import { NETWORKS } from '@core/networks';
import { QUOTE_LIFETIME_MS } from '@core/trade-states';

import type { Pricing } from '../../chains/chain';
import type { ServerContext } from '../../context';
import { quotes } from '../../db/schema/trading';
import { networkCostWorth, toDollars, worth } from '../dollars';
import type { Sponsorship } from '../sponsor';
import { blockingTrade, type WalletState } from '../wallet-state';
import { findShortfall } from './shortfall';

export interface QuoteDraft {
  readonly purpose: Quote['purpose'];
  readonly state: WalletState;
  readonly from: ListedToken;
  readonly to: ListedToken;
  readonly amountIn: bigint;
  readonly expectedOut: bigint;
  readonly fee: bigint;
  readonly pricing: Pricing;
  readonly sponsorship: Sponsorship | null;
  /** The fields that only this kind of quote has. */
  readonly details: Partial<Quote>;
}

export function repaymentFor(sponsorship: Sponsorship | null): bigint {
  return sponsorship ? sponsorship.outlay + sponsorship.debt : 0n;
}

/** A withdrawal, or the undoing of one: USDC goes out as it is, with no app fee. */
export function issueTransferQuote(
  ctx: ServerContext,
  usdc: ListedToken,
  amount: bigint,
  draft: Omit<QuoteDraft, 'from' | 'to' | 'amountIn' | 'expectedOut' | 'fee'>,
): Promise<Quote> {
  return issueQuote(ctx, { ...draft, from: usdc, to: usdc, amountIn: amount, expectedOut: amount, fee: 0n });
}

/** Adds the costs that every kind of quote shows, and stores exactly what the user will see. */
export async function issueQuote(ctx: ServerContext, draft: QuoteDraft): Promise<Quote> {
  const { state, from, to, amountIn, expectedOut, pricing, sponsorship, details } = draft;
  const network = NETWORKS[from.networkId];
  const repayment = repaymentFor(sponsorship);
  const nativeNeeded = sponsorship ? 0n : pricing.nativeNeeded;
  const createdAt = ctx.now();
  const expiresAt = new Date(createdAt.getTime() + QUOTE_LIFETIME_MS);

  const shown: Quote = {
    id: randomUUID(),
    userId: state.wallet.userId,
    purpose: draft.purpose,
    networkId: network.id,
    fromTokenId: from.id,
    toTokenId: to.id,
    fromToken: ctx.tokens.present(from),
    toToken: ctx.tokens.present(to),
    amountIn: toDecimal(amountIn, from.decimals),
    expectedOut: toDecimal(expectedOut, to.decimals),
    minOut: toDecimal(expectedOut, to.decimals),
    slippageBps: 0,
    rate: '1',
    priceImpactBps: 0,
    route: [],
    sellBack: null,
    leftover: null,
    appFee: toDecimal(draft.fee, from.decimals),
    feeAddress: ctx.chains[network.id].feeAddress,
    networkCost: toDecimal(pricing.networkCost, network.nativeDecimals),
    maxNetworkCost: toDecimal(pricing.maxNetworkCost, network.nativeDecimals),
    sponsorship: sponsorship && {
      sponsor: sponsorship.sponsor,
      repayment: toDecimal(repayment, network.usdc.decimals),
      debt: toDecimal(sponsorship.debt, network.usdc.decimals),
    },
    ...dollarFigures(ctx, draft),
    destination: null,
    caution: null,
    replacesTradeId: null,
    shortfall: findShortfall(ctx, {
      from,
      spend: amountIn + repayment,
      nativeNeeded,
      balances: pricing.balances,
    }),
    blockedByTradeId: blockingTrade(state, details.replacesTradeId ?? null)?.id ?? null,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
    ...details,
  };
  await ctx.db.insert(quotes).values({
    id: shown.id,
    userId: shown.userId,
    owner: state.wallet.address,
    shown,
    plan: pricing.plan,
    nativeNeeded,
    sponsorOutlay: sponsorship?.outlay ?? null,
    expiresAt,
  });
  return shown;
}

type DollarFigures = Pick<Quote, Extract<keyof Quote, `${string}Usd`>>;

function dollarFigures(ctx: ServerContext, draft: QuoteDraft): DollarFigures {
  const { from, to, pricing, sponsorship } = draft;
  const fee = worth(ctx, from, draft.fee);
  const networkCost = networkCostWorth(ctx, from.networkId, pricing.networkCost, repaymentFor(sponsorship));
  return {
    amountInUsd: toDollars(worth(ctx, from, draft.amountIn)),
    expectedOutUsd: toDollars(worth(ctx, to, draft.expectedOut)),
    appFeeUsd: toDollars(fee),
    networkCostUsd: toDollars(networkCost),
    totalCostUsd: toDollars(fee === null || networkCost === null ? null : fee + networkCost),
  };
}
