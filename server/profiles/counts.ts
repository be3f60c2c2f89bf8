import { eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { profileCounts } from '../db/schema/social';

type Counts = typeof profileCounts.$inferSelect;

/**
 * Locks these people's counters until the transaction ends, always in the same order. Every social write
 * starts here, so that a follow cannot slip past a block, nor a post past its author's deletion.
 */
export function lockCounts(tx: Database, ...userIds: string[]): Promise<Counts[]> {
  return tx
    .insert(profileCounts)
    .values(userIds.toSorted().map((userId) => ({ userId })))
    .onConflictDoUpdate({ target: profileCounts.userId, set: { posts: profileCounts.posts } })
    .returning();
}

export async function addToCount(
  tx: Database,
  userId: string,
  counter: Exclude<keyof Counts, 'userId'>,
  change: 1 | -1,
): Promise<void> {
  await tx
    .update(profileCounts)
    .set({ [counter]: sql`${profileCounts[counter]} + ${change}` })
    .where(eq(profileCounts.userId, userId));
}
