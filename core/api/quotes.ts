import { z } from 'zod';

import { SLIPPAGE_BPS } from '../money';
import { decimalSchema, networkIdSchema, timeSchema, tokenIdSchema } from './common';
import { tokenSchema } from './token';

const amountSchema = z.string().max(200);

export const swapQuoteRequestSchema = z.object({
  fromTokenId: tokenIdSchema,
  toTokenId: tokenIdSchema,
  amountIn: amountSchema,
  slippageBps: z.number().int().min(SLIPPAGE_BPS.min).max(SLIPPAGE_BPS.max).default(SLIPPAGE_BPS.standard),
  /** USDC to the native token, with the sponsor advancing the gas if the wallet lacks it. */
  gasTopUp: z.boolean().default(false),
});
export type SwapQuoteRequest = z.input<typeof swapQuoteRequestSchema>;

export const withdrawalQuoteRequestSchema = z.object({
  networkId: networkIdSchema,
  to: z.string().max(500),
  /** USDC, or `max` for all that is left after any network cost paid in USDC. */
  amount: amountSchema,
});
export type WithdrawalQuoteRequest = z.input<typeof withdrawalQuoteRequestSchema>;

export const replacementQuoteRequestSchema = z.object({ action: z.enum(['retry', 'cancel']) });
export type ReplacementQuoteRequest = z.input<typeof replacementQuoteRequestSchema>;

/** The part of a two-hop swap's middle token that stays with the user. */
export const leftoverSchema = z.object({ tokenId: z.string(), symbol: z.string(), amount: decimalSchema });

/** Why the wallet cannot pay for the quote as it stands. */
const shortfallSchema = z.object({
  /** `balance` is short in the from-token, `gas` in the native token. */
  kind: z.enum(['balance', 'gas']),
  missing: decimalSchema,
  /** The USDC to put into a gas top-up. Null with no sponsor, or for `balance`. */
  topUpAmount: decimalSchema.nullable(),
});

export const quoteSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  purpose: z.enum(['swap', 'gas', 'withdraw', 'cancel']),
  networkId: networkIdSchema,
  fromTokenId: z.string(),
  /** USDC again, for a withdrawal. */
  toTokenId: z.string(),
  fromToken: tokenSchema,
  toToken: tokenSchema,
  amountIn: decimalSchema,
  expectedOut: decimalSchema,
  minOut: decimalSchema,
  slippageBps: z.number().int(),
  /** To-tokens for one from-token swapped. */
  rate: decimalSchema,
  priceImpactBps: z.number().int(),
  route: z.array(
    z.object({
      venue: z.string(),
      fromSymbol: z.string(),
      toSymbol: z.string(),
      feePerMillion: z.number().int(),
    }),
  ),
  /** On a buy: the from-tokens that selling straight back returns, or null if no sale could be quoted. */
  sellBack: z.object({ amount: decimalSchema.nullable() }).nullable(),
  leftover: leftoverSchema.nullable(),

  appFee: decimalSchema,
  feeAddress: z.string(),
  /** Expected, and at most, in the native token. */
  networkCost: decimalSchema,
  maxNetworkCost: decimalSchema,
  /** Set when the sponsor advances the gas. `repayment` is USDC on top of `amountIn`, `debt` included. */
  sponsorship: z.object({ sponsor: z.string(), repayment: decimalSchema, debt: decimalSchema }).nullable(),

  /** Each is null when a price it needs could not be read. With a sponsor, the cost is the repayment. */
  amountInUsd: decimalSchema.nullable(),
  expectedOutUsd: decimalSchema.nullable(),
  appFeeUsd: decimalSchema.nullable(),
  networkCostUsd: decimalSchema.nullable(),
  totalCostUsd: decimalSchema.nullable(),

  destination: z.string().nullable(),
  /** Something about the destination that the user must confirm before the slide. */
  caution: z.string().nullable(),
  replacesTradeId: z.uuid().nullable(),
  shortfall: shortfallSchema.nullable(),
  /** An unfinished trade that holds this wallet on this network. */
  blockedByTradeId: z.uuid().nullable(),

  /** Both by the server's clock. */
  createdAt: timeSchema,
  expiresAt: timeSchema,
});
export type Quote = z.infer<typeof quoteSchema>;
