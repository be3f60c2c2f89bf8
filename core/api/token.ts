import { z } from 'zod';

import { CHART_RANGES } from '../chart-ranges';
import { decimalSchema, networkIdSchema, pageQuerySchema, timeSchema, tokenIdSchema } from './common';

export const tokenSchema = z.object({
  id: z.string(),
  networkId: networkIdSchema,
  contractAddress: z.string(),
  symbol: z.string(),
  name: z.string(),
  decimals: z.number().int(),
  /** A path on the server. */
  logoUrl: z.string().nullable(),
  /** Null when it could not be read. */
  priceUsd: decimalSchema.nullable(),
  /** In percent. Null without a sample from a day ago. */
  change24h: decimalSchema.nullable(),
  isTokenizedStock: z.boolean(),
});
export type Token = z.infer<typeof tokenSchema>;

export const TOKEN_SEARCH_MAX_LENGTH = 200;

export const tokenParamsSchema = z.object({ id: tokenIdSchema });

export const tokenListQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'must be the `next` of an earlier page')
    .optional(),
  network: networkIdSchema.optional(),
  /** Part of a symbol or name, or a whole contract address. Case and spaces are ignored. */
  q: z.string().max(TOKEN_SEARCH_MAX_LENGTH).default(''),
});

export const chartQuerySchema = z.object({ range: z.enum(CHART_RANGES).default('1D') });

export const candleSchema = z.object({
  start: timeSchema,
  open: decimalSchema,
  high: decimalSchema,
  low: decimalSchema,
  close: decimalSchema,
  /** Made up for the sandbox, not read from a pool. */
  isSample: z.boolean(),
});
export type Candle = z.infer<typeof candleSchema>;

export const chartSchema = z.object({
  range: z.enum(CHART_RANGES),
  /** The starts of the first and the last candle that the range could hold. */
  from: timeSchema,
  to: timeSchema,
  /** Oldest first. A period in which no price was read has no candle. */
  candles: z.array(candleSchema),
});
export type Chart = z.infer<typeof chartSchema>;
