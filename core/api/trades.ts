import { z } from 'zod';

import { TRADE_KINDS, TRADE_PURPOSES, TRADE_STATUSES } from '../trade-states';
import { decimalSchema, networkIdSchema, PAGE_SIZE, pageQuerySchema, timeSchema } from './common';
import { leftoverSchema } from './quotes';
import { stampSchema } from './stamp';
import { tokenSchema } from './token';

export const tradeRequestSchema = z.object({
  quoteId: z.uuid(),
  /** Needed when the quote's price impact is 10% or more, or it carries a `caution`. */
  acknowledged: z.boolean().default(false),
});
export type TradeRequest = z.input<typeof tradeRequestSchema>;

export const signRequestSchema = z.object({ stamp: stampSchema });
export const cancelRequestSchema = z.object({ reason: z.enum(['rejected', 'mismatch']).default('rejected') });
export type CancelRequest = z.input<typeof cancelRequestSchema>;

/** `open=true` lists only the trades that are in flight or may still complete. */
export const tradeListQuerySchema = pageQuerySchema.extend({ open: z.stringbool().default(false) });

/** Kept with the trade, so that history outlives a token's place in the catalogue. */
const tradedTokenSchema = tokenSchema.pick({ id: true, networkId: true, symbol: true, decimals: true });
export type TradedToken = z.infer<typeof tradedTokenSchema>;

export const tradeSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  quoteId: z.uuid().nullable(),
  kind: z.enum(TRADE_KINDS),
  purpose: z.enum(TRADE_PURPOSES),
  networkId: networkIdSchema,
  status: z.enum(TRADE_STATUSES),
  /** Rises with every change, so that a late message cannot overwrite a newer one. */
  revision: z.number().int(),
  error: z.string().nullable(),
  /** A trade that timed out and is still watched. A withdrawal in this state can be retried or cancelled. */
  mayStillComplete: z.boolean(),
  /** Another transaction used its nonce. A retry of a withdrawal does, and sends the USDC in its place. */
  wasReplaced: z.boolean(),
  txHash: z.string().nullable(),
  explorerUrl: z.string().nullable(),
  fromToken: tradedTokenSchema,
  toToken: tradedTokenSchema,
  destination: z.string().nullable(),
  replacesTradeId: z.uuid().nullable(),

  /** Fee included. It left the wallet only if the trade is confirmed. */
  amountIn: decimalSchema,
  amountOut: decimalSchema.nullable(),
  /** As quoted while in flight, then what was taken: zero for a trade that did not confirm. */
  feeAmount: decimalSchema,
  /** In the native token, from the chain's receipts. Null until they are final. */
  networkCost: decimalSchema.nullable(),
  networkCostUsd: decimalSchema.nullable(),
  /** The native token that the sponsor put in, and the USDC that it got back. */
  gasAdvance: decimalSchema.nullable(),
  repayment: decimalSchema.nullable(),
  leftover: leftoverSchema.nullable(),
  quoted: z
    .object({
      expectedOut: decimalSchema,
      minOut: decimalSchema,
      slippageBps: z.number().int(),
      appFee: decimalSchema,
      networkCost: decimalSchema,
      networkCostUsd: decimalSchema.nullable(),
      repayment: decimalSchema.nullable(),
    })
    .nullable(),

  /** Present while `pending_signature`. Times are by the server's clock. */
  signing: z
    .object({
      transactions: z.array(z.string()),
      /** After this, `POST /trades/:id/refresh` before stamping. Null for bytes that do not age. */
      staleAt: timeSchema.nullable(),
      expiresAt: timeSchema,
      serverTime: timeSchema,
    })
    .nullable(),
  createdAt: timeSchema,
  settledAt: timeSchema.nullable(),
});
export type Trade = z.infer<typeof tradeSchema>;

export const noticesSeenSchema = z.object({ tradeIds: z.array(z.uuid()).max(PAGE_SIZE.max) });
