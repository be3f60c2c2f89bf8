import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { feedItems, type FeedItemRow } from '../db/schema/social';
import { refreshVote } from './votes';

export type ReportedPost = Pick<
  FeedItemRow,
  'authorId' | 'text' | 'tokenId' | 'stance' | 'hidden' | 'createdAt'
>;

const isPost = (postId: string) => and(eq(feedItems.id, postId), eq(feedItems.kind, 'post'));

/** A post as it was written, for a report's copy. It ignores blocks, since both sides may report. */
export async function readPostForReport(db: Database, postId: string): Promise<ReportedPost | undefined> {
  const { authorId, text, tokenId, stance, hidden, createdAt } = feedItems;
  const [post] = await db
    .select({ authorId, text, tokenId, stance, hidden, createdAt })
    .from(feedItems)
    .where(isPost(postId));
  return post;
}

/** Makes a post read "Removed" and takes back its vote. Does nothing if the author has deleted it. */
export async function hidePost(tx: Database, postId: string): Promise<void> {
  const [post] = await tx
    .update(feedItems)
    .set({ hidden: true, recheckAt: null })
    .where(isPost(postId))
    .returning({ authorId: feedItems.authorId, tokenId: feedItems.tokenId });
  if (post?.tokenId) await refreshVote(tx, post.authorId, post.tokenId);
}
