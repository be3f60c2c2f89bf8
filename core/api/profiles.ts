import { z } from 'zod';

import { pageQuerySchema } from './common';
import { personSchema } from './user';

export const MAX_SEARCH_LENGTH = 200;

export const profileSchema = personSchema.extend({
  bio: z.string(),
  followerCount: z.number().int(),
  followingCount: z.number().int(),
  postCount: z.number().int(),
  activityPublic: z.boolean(),
  /** Whether the viewer follows this person, and the other way round. */
  isFollowing: z.boolean(),
  followsYou: z.boolean(),
  /** The public page. It uses the id, so it outlives a change of handle. */
  shareUrl: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

/** Without `q`, the answer is people to follow. */
export const peopleQuerySchema = pageQuerySchema
  .pick({ limit: true })
  .extend({ q: z.string().max(MAX_SEARCH_LENGTH).default('') });

export const avatarResponseSchema = personSchema.pick({ avatarUrl: true });
