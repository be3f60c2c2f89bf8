import { and, eq, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { avatars, blocks, follows, profileCounts } from '../db/schema/social';
import { ApiError } from '../platform/api-error';
import { notAvailable, requireVisiblePerson } from '../visibility';
import { addToCount, lockCounts } from './counts';

/** The Following feed costs one index probe a followee, so this is also its ceiling. */
export const MAX_FOLLOWING = 5_000;

/** Suspended people and those across a block count, so that they can still be blocked or unfollowed. */
async function requireOther(db: Database, userId: string, otherId: string, verb: string): Promise<void> {
  if (userId === otherId) throw new ApiError(400, 'own_account', `You cannot ${verb} yourself.`);
  const found = await db.$count(
    users,
    and(eq(users.id, otherId), ne(users.status, 'deleted'), isNotNull(users.handle)),
  );
  if (found === 0) throw notAvailable();
}

async function countFollow(tx: Database, followerId: string, followeeId: string, change: 1 | -1) {
  await addToCount(tx, followerId, 'following', change);
  await addToCount(tx, followeeId, 'followers', change);
}

async function removeFollow(tx: Database, followerId: string, followeeId: string): Promise<void> {
  const removed = await tx
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)))
    .returning({ seq: follows.seq });
  if (removed.length > 0) await countFollow(tx, followerId, followeeId, -1);
}

export async function follow(ctx: ServerContext, followerId: string, followeeId: string): Promise<void> {
  await requireOther(ctx.db, followerId, followeeId, 'follow');
  await ctx.db.transaction(async (tx) => {
    const counts = await lockCounts(tx, followerId, followeeId);
    await requireVisiblePerson(tx, followerId, followeeId);
    await requireVisiblePerson(tx, followeeId, followerId);
    const added = await tx
      .insert(follows)
      .values({ followerId, followeeId, createdAt: ctx.now() })
      .onConflictDoNothing()
      .returning({ seq: follows.seq });
    if (added.length === 0) return;
    if (counts.some((row) => row.userId === followerId && row.following >= MAX_FOLLOWING)) {
      const most = MAX_FOLLOWING.toLocaleString('en-US');
      throw new ApiError(409, 'follow_limit', `You can follow up to ${most} people. Unfollow someone first.`);
    }
    await countFollow(tx, followerId, followeeId, 1);
  });
}

export async function unfollow(ctx: ServerContext, followerId: string, followeeId: string): Promise<void> {
  await requireOther(ctx.db, followerId, followeeId, 'unfollow');
  await ctx.db.transaction(async (tx) => {
    await lockCounts(tx, followerId, followeeId);
    await removeFollow(tx, followerId, followeeId);
  });
}

async function announceBlock(ctx: ServerContext, one: string, other: string): Promise<void> {
  await Promise.all([
    ctx.events.send([one], { type: 'block.changed', userId: other }),
    ctx.events.send([other], { type: 'block.changed', userId: one }),
  ]);
}

export async function block(ctx: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  await requireOther(ctx.db, blockerId, blockedId, 'block');
  const added = await ctx.db.transaction(async (tx) => {
    await lockCounts(tx, blockerId, blockedId);
    await removeFollow(tx, blockerId, blockedId);
    await removeFollow(tx, blockedId, blockerId);
    return tx
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: ctx.now() })
      .onConflictDoNothing()
      .returning({ seq: blocks.seq });
  });
  if (added.length > 0) await announceBlock(ctx, blockerId, blockedId);
}

export async function unblock(ctx: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  const removed = await ctx.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    .returning({ seq: blocks.seq });
  if (removed.length > 0) await announceBlock(ctx, blockerId, blockedId);
}

/** Removes a deleted account's follows, blocks and avatar, and takes it out of other people's counts. */
export async function eraseProfile(tx: Database, userId: string): Promise<void> {
  const followers = tx.select({ id: follows.followerId }).from(follows).where(eq(follows.followeeId, userId));
  const followees = tx.select({ id: follows.followeeId }).from(follows).where(eq(follows.followerId, userId));
  await tx.insert(profileCounts).values({ userId }).onConflictDoNothing();
  // In `lockCounts`' order, so that this cannot deadlock with a follow.
  await tx.execute(sql`select from ${profileCounts}
    where ${profileCounts.userId} in (${followers} union ${followees} union select ${userId}::uuid)
    order by ${profileCounts.userId} for update`);
  await tx
    .update(profileCounts)
    .set({ following: sql`${profileCounts.following} - 1` })
    .where(inArray(profileCounts.userId, followers));
  await tx
    .update(profileCounts)
    .set({ followers: sql`${profileCounts.followers} - 1` })
    .where(inArray(profileCounts.userId, followees));
  await tx.delete(follows).where(or(eq(follows.followerId, userId), eq(follows.followeeId, userId)));
  await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  await tx.delete(profileCounts).where(eq(profileCounts.userId, userId));
  await tx.delete(avatars).where(eq(avatars.userId, userId));
}
