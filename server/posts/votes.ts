import { and, count, desc, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';

import { MAX_VOTES_COUNTED, type Stance } from '@core/post-rules';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { feedItems, votes } from '../db/schema/social';
import { visibleTo } from '../visibility';

const VOTE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const oldestCounted = (now: Date): Date => new Date(now.getTime() - VOTE_LIFETIME_MS);

/** Makes an author's vote on a token the stance of their latest post that still stands. */
export async function refreshVote(tx: Database, authorId: string, tokenId: string): Promise<void> {
  const [latest] = await tx
    .select({ stance: feedItems.stance, castAt: feedItems.createdAt })
    .from(feedItems)
    .where(
      and(
        sql`${feedItems.kind} = 'post'`,
        eq(feedItems.authorId, authorId),
        eq(feedItems.tokenId, tokenId),
        isNotNull(feedItems.stance),
        eq(feedItems.hidden, false),
      ),
    )
    .orderBy(desc(feedItems.seq))
    .limit(1);
  if (!latest?.stance) {
    await tx.delete(votes).where(and(eq(votes.authorId, authorId), eq(votes.tokenId, tokenId)));
    return;
  }
  const vote = { stance: latest.stance, castAt: latest.castAt };
  await tx
    .insert(votes)
    .values({ authorId, tokenId, ...vote })
    .onConflictDoUpdate({ target: [votes.authorId, votes.tokenId], set: vote });
}

/** The past week's votes on a token, from the people whom the viewer may see. */
export async function tallyVotes(
  db: Database,
  viewerId: string,
  tokenId: string,
  now: Date,
): Promise<Record<Stance, number>> {
  const counted = db
    .select({ stance: votes.stance })
    .from(votes)
    .innerJoin(users, eq(users.id, votes.authorId))
    .where(and(eq(votes.tokenId, tokenId), gt(votes.castAt, oldestCounted(now)), visibleTo(viewerId)))
    .orderBy(desc(votes.castAt))
    .limit(MAX_VOTES_COUNTED)
    .as('counted');
  const rows = await db
    .select({ stance: counted.stance, voters: count() })
    .from(counted)
    .groupBy(counted.stance);
  const tally = { bullish: 0, bearish: 0, neutral: 0 };
  for (const { stance, voters } of rows) tally[stance] = voters;
  return tally;
}

export async function pruneVotes(db: Database, now: Date): Promise<void> {
  await db.delete(votes).where(lte(votes.castAt, oldestCounted(now)));
}
