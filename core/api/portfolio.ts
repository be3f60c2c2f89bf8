import { z } from 'zod';

import { decimalSchema, networkIdSchema, timeSchema } from './common';
import { tokenSchema } from './token';

export const holdingSchema = z.object({
  token: tokenSchema,
  /** Null when it could not be read. */
  amount: decimalSchema.nullable(),
  /** What Max fills in: the exact balance, less a reserve for gas on the native token. */
  spendable: decimalSchema.nullable(),
  /** Null without an amount or a fresh price. */
  valueUsd: decimalSchema.nullable(),
});
export type Holding = z.infer<typeof holdingSchema>;

export const networkBalancesSchema = z.object({
  networkId: networkIdSchema,
  address: z.string(),
  /** False when the network's node did not answer. */
  available: z.boolean(),
  valueUsd: decimalSchema.nullable(),
  /** USDC and the native token always lead. On an available network, a token that is absent is zero. */
  holdings: z.array(holdingSchema),
});
export type NetworkBalances = z.infer<typeof networkBalancesSchema>;

export const balancesQuerySchema = z.object({ network: networkIdSchema.optional() });

export const balancesSchema = z.object({
  networks: z.array(networkBalancesSchema),
  /** The sum of what could be valued. Null when no network answered. */
  totalUsd: decimalSchema.nullable(),
  /** False when the total leaves out a network, a balance or a price that could not be read. */
  complete: z.boolean(),
  /** How a day's price moves changed the value of today's holdings, in percent. */
  change24h: decimalSchema.nullable(),
  readAt: timeSchema,
});
export type Balances = z.infer<typeof balancesSchema>;

export const positionSchema = z.object({
  tokenId: z.string(),
  /** The wallet's balance. Null when it could not be read. */
  amount: decimalSchema.nullable(),
  valueUsd: decimalSchema.nullable(),
  /** The part of `amount` that the user's own swaps account for. Cost and gain cover only this part. */
  boughtAmount: decimalSchema,
  /** Dollars per token, app fees included. */
  averageCostUsd: decimalSchema.nullable(),
  gainUsd: decimalSchema.nullable(),
  gainPercent: decimalSchema.nullable(),
});
export type Position = z.infer<typeof positionSchema>;

export const ratesSchema = z.object({
  /** USD, then every currency with a configured feed. */
  items: z.array(
    z.object({
      currency: z.string(),
      /** Units of the currency per dollar. Null when the feed has no fresh answer. */
      perUsd: decimalSchema.nullable(),
    }),
  ),
});
export type Rates = z.infer<typeof ratesSchema>;
