import { z } from 'zod';

import { STANCES } from '../post-rules';
import { decimalSchema, pagedSchema, pageQuerySchema, timeSchema, tokenIdSchema } from './common';
import { tokenSchema } from './token';
import { personSchema } from './user';

const stanceSchema = z.enum(STANCES);
const scopeSchema = z.enum(['following', 'everyone']);
export type FeedScope = z.infer<typeof scopeSchema>;

export const postRequestSchema = z.object({
  text: z.string(),
  tokenId: tokenIdSchema.nullish(),
  stance: stanceSchema.nullish(),
});
export type PostRequest = z.infer<typeof postRequestSchema>;

export const feedQuerySchema = pageQuerySchema.extend({ scope: scopeSchema.default('everyone') });
export const tokenPostsQuerySchema = feedQuerySchema.extend({ stance: stanceSchema.optional() });

/** Taken from the chain and from confirmed trades, never from what the author says. */
const positionSchema = z.object({
  /** Whether the author held the token when posting. Null if the chain could not be read. */
  held: z.boolean().nullable(),
  /** `sold` is a swap made here. `reduced` is a smaller balance on the chain, by whatever means. */
  since: z.enum(['sold', 'reduced']).nullable(),
});

const itemSchema = z.object({
  id: z.uuid(),
  authorId: z.uuid(),
  author: personSchema,
  tokenId: z.string().nullable(),
  /** Null without a token, or once the token has left the catalogue. */
  token: tokenSchema.nullable(),
  /** The token's price at `createdAt`, and its change since in percent. Null where a price was unknown. */
  priceThenUsd: decimalSchema.nullable(),
  changeSince: decimalSchema.nullable(),
  createdAt: timeSchema,
});

export const postSchema = itemSchema.extend({
  kind: z.literal('post'),
  text: z.string(),
  stance: stanceSchema.nullable(),
  /** Hidden by a moderator. Everyone but the author gets the text "Removed". */
  hidden: z.boolean(),
  /** The `@handles` in the text that this viewer may follow to a profile. */
  mentions: z.array(z.object({ handle: z.string(), userId: z.uuid() })),
  /** Null without a token, or while the author does not share their activity. */
  position: positionSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

/** "Bought X". It never carries an amount, an address or a hash. */
export const buySchema = itemSchema.extend({ kind: z.literal('buy') });
export type Buy = z.infer<typeof buySchema>;

export const feedItemSchema = z.discriminatedUnion('kind', [postSchema, buySchema]);
export type FeedItem = z.infer<typeof feedItemSchema>;

/** `start` is a cursor that reads this page again without whatever has been posted since. */
export const itemPageSchema = pagedSchema(feedItemSchema).extend({ start: z.string().nullable() });
export type ItemPage = z.infer<typeof itemPageSchema>;

/** The past week's stances on a token, one an author. */
export const stanceSplitSchema = z.record(stanceSchema, z.number().int());
export type StanceSplit = z.infer<typeof stanceSplitSchema>;
