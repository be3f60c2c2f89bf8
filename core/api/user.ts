import { z } from 'zod';

/** A person as posts, lists and messages show them. */
export const personSchema = z.object({
  id: z.uuid(),
  handle: z.string(),
  displayName: z.string(),
  /** A path on the server. Null means the generated avatar. */
  avatarUrl: z.string().nullable(),
  /** One of the sandbox's sample accounts. */
  isSample: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;
