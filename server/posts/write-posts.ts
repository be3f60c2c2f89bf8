import { and, eq } from 'drizzle-orm';

import type { PostRequest } from '@core/api/posts';
import { cleanText, TEXT_LIMITS } from '@core/text';
import { usdcIdOf } from '@core/token-id';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { feedItems, votes } from '../db/schema/social';
import type { TradeRow } from '../db/schema/trading';
import { ApiError } from '../platform/api-error';
import { requireText } from '../platform/require-text';
import { addToCount, lockCounts } from '../profiles/counts';
import { requireVisiblePerson } from '../visibility';
import { findMentioned } from '../visibility/mentions';
import { nextRecheck, readHolding } from './holdings';
import { refreshVote } from './votes';

export function postNotFound(): ApiError {
  return new ApiError(404, 'post_not_found', 'This post is no longer here.');
}

/** Resolves to the post's id. A retry with the same key gives the first post's id, and adds nothing. */
export async function publishPost(
  ctx: ServerContext,
  authorId: string,
  request: PostRequest,
  retryKey: string | null,
): Promise<string> {
  const text = requireText('text', cleanText(request.text), TEXT_LIMITS.post);
  const token = request.tokenId ? ctx.tokens.require(request.tokenId, 'tokenId') : null;
  const content = { text, tokenId: token?.id ?? null, stance: request.stance ?? null };

  const createdAt = ctx.now();
  const priceUsd = token && ctx.tokens.priceUsd(token.id);
  const heldAmount = token && (await readHolding(ctx, authorId, token));
  const mentioned = await findMentioned(ctx.db, authorId, text);
  const mentionedIds = mentioned.length > 0 ? mentioned.map(({ userId }) => userId) : null;

  return ctx.db.transaction(async (tx) => {
    await lockCounts(tx, authorId);
    await requireVisiblePerson(tx, authorId, authorId);
    const [earlier] = retryKey
      ? await tx
          .select()
          .from(feedItems)
          .where(and(eq(feedItems.authorId, authorId), eq(feedItems.retryKey, retryKey)))
      : [];
    if (earlier) {
      if (earlier.text === text && earlier.tokenId === content.tokenId && earlier.stance === content.stance) {
        return earlier.id;
      }
      throw new ApiError(409, 'already_posted', 'An earlier version of this post was published already.');
    }

    const id = crypto.randomUUID();
    const recheckAt = heldAmount ? nextRecheck(createdAt, createdAt) : null;
    const record = { priceUsd, heldAmount, recheckAt, mentionedIds, retryKey, createdAt };
    await tx.insert(feedItems).values({ id, kind: 'post', authorId, ...content, ...record });
    await addToCount(tx, authorId, 'posts', 1);
    if (token && content.stance) await refreshVote(tx, authorId, token.id);
    return id;
  });
}

export async function deletePost(db: Database, authorId: string, postId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await lockCounts(tx, authorId);
    const [post] = await tx
      .delete(feedItems)
      .where(and(eq(feedItems.id, postId), eq(feedItems.authorId, authorId), eq(feedItems.kind, 'post')))
      .returning({ tokenId: feedItems.tokenId });
    if (!post) throw postNotFound();
    await addToCount(tx, authorId, 'posts', -1);
    if (post.tokenId) await refreshVote(tx, authorId, post.tokenId);
  });
}

/**
 * Adds "bought X" for a swap into anything but USDC. The row holds nothing of the trade but its token,
 * and whether anyone sees it is decided as it is read.
 */
export async function recordBuy(ctx: ServerContext, tx: Database, trade: TradeRow): Promise<void> {
  if (trade.purpose !== 'swap' || trade.toTokenId === usdcIdOf(trade.networkId)) return;
  await tx.insert(feedItems).values({
    kind: 'buy',
    authorId: trade.userId,
    tokenId: trade.toTokenId,
    priceUsd: ctx.tokens.priceUsd(trade.toTokenId),
    createdAt: ctx.now(),
  });
}

export async function erasePosts(tx: Database, authorId: string): Promise<void> {
  await tx.delete(feedItems).where(eq(feedItems.authorId, authorId));
  await tx.delete(votes).where(eq(votes.authorId, authorId));
}
