import { z } from 'zod';

import { decimalSchema, networkIdSchema } from './common';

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
