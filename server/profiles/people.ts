import { and, desc, eq, lt, ne, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Paged } from '@core/api/common';
import type { Profile } from '@core/api/profiles';
import type { Person } from '@core/api/user';
import { cleanName, stripInvisible } from '@core/text';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { blocks, follows, profileCounts } from '../db/schema/social';
import { ApiError } from '../platform/api-error';
import { notAvailable, personColumns, requireVisiblePerson, toPerson, visibleTo } from '../visibility';
import { seqBefore, toSeqPage, type PageRequest } from '../visibility/paging';

/** The last code point, so that every text with a prefix sorts below the prefix followed by this. */
const LAST_CHARACTER = '\u{10FFFF}';

function isFollowing(follower: string | SQLWrapper | null, followee: string | SQLWrapper | null) {
  return sql<boolean>`coalesce((select true from ${follows} f
    where f.follower_id = ${follower} and f.followee_id = ${followee}), false)`;
}

function profileColumns(viewerId: string | null) {
  return {
    ...personColumns,
    bio: users.bio,
    activityPublic: users.activityPublic,
    followerCount: sql<number>`coalesce(${profileCounts.followers}, 0)`,
    followingCount: sql<number>`coalesce(${profileCounts.following}, 0)`,
    postCount: sql<number>`coalesce(${profileCounts.posts}, 0)`,
    isFollowing: isFollowing(viewerId, users.id),
    followsYou: isFollowing(users.id, viewerId),
  };
}

const ownCounts = eq(profileCounts.userId, users.id);

function selectProfiles(db: Database, viewerId: string | null, where: SQL | undefined) {
  return db
    .select(profileColumns(viewerId))
    .from(users)
    .leftJoin(profileCounts, ownCounts)
    .where(and(where, visibleTo(viewerId)));
}

type ProfileRow = Omit<Profile, 'shareUrl' | 'handle'> & { handle: string | null };

function toProfile(ctx: ServerContext, row: ProfileRow): Profile {
  return { ...row, ...toPerson(row), shareUrl: `${ctx.config.publicUrl}/p/${row.id}` };
}

export async function findProfile(
  ctx: ServerContext,
  viewerId: string | null,
  userId: string,
): Promise<Profile | undefined> {
  const [row] = await selectProfiles(ctx.db, viewerId, eq(users.id, userId));
  return row && toProfile(ctx, row);
}

/** Only the one who made a block is told of it, so that they can undo it. */
export async function requireProfile(ctx: ServerContext, viewerId: string, userId: string): Promise<Profile> {
  const profile = await findProfile(ctx, viewerId, userId);
  if (profile) return profile;
  const ownBlocks = await ctx.db.$count(
    blocks,
    and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, userId)),
  );
  throw ownBlocks > 0 ? new ApiError(404, 'blocked_by_you', 'You have blocked this person.') : notAvailable();
}

/** A range in byte order, which the prefix indexes serve and in which `%` and `_` mean nothing. */
function startsWith(key: SQL, prefix: string): SQL {
  return sql`(${key} >= lower(${prefix}) and ${key} < lower(${prefix}) || ${LAST_CHARACTER})`;
}

/** The most followed people whom the viewer does not follow yet. */
function suggestPeople(db: Database, viewerId: string, limit: number): Promise<ProfileRow[]> {
  const listed = and(ne(profileCounts.userId, viewerId), not(isFollowing(viewerId, users.id)));
  return selectProfiles(db, viewerId, listed)
    .orderBy(desc(profileCounts.followers), desc(profileCounts.posts))
    .limit(limit);
}

async function matchPeople(
  db: Database,
  viewerId: string,
  prefix: string,
  limit: number,
): Promise<ProfileRow[]> {
  const handle = sql`${users.handle} collate "C"`;
  const name = sql`lower(${users.displayName}) collate "C"`;
  const [byHandle, byName] = await Promise.all([
    selectProfiles(db, viewerId, startsWith(handle, prefix)).orderBy(handle).limit(limit),
    selectProfiles(db, viewerId, startsWith(name, prefix)).orderBy(name, users.id).limit(limit),
  ]);
  const byId = new Map([...byHandle, ...byName].map((row) => [row.id, row]));
  return [...byId.values()].slice(0, limit);
}

/** People whose handle, and then whose name, starts with the text. With no text, people to follow. */
export async function searchPeople(
  ctx: ServerContext,
  viewerId: string,
  { q, limit }: { q: string; limit: number },
): Promise<Paged<Profile>> {
  const typed = cleanName(q).replace(/^@/, '');
  const prefix = /^[\w ]*$/.test(stripInvisible(typed)) ? stripInvisible(typed).trim() : typed;
  const rows = await (prefix
    ? matchPeople(ctx.db, viewerId, prefix, limit)
    : suggestPeople(ctx.db, viewerId, limit));
  return { items: rows.map((row) => toProfile(ctx, row)), next: null };
}

const FOLLOW_SIDES = {
  followers: { owner: follows.followeeId, listed: follows.followerId },
  following: { owner: follows.followerId, listed: follows.followeeId },
};

export async function listFollows(
  ctx: ServerContext,
  viewerId: string,
  userId: string,
  side: keyof typeof FOLLOW_SIDES,
  page: PageRequest,
): Promise<Paged<Profile>> {
  await requireVisiblePerson(ctx.db, viewerId, userId);
  const { owner, listed } = FOLLOW_SIDES[side];
  const rows = await ctx.db
    .select({ seq: follows.seq, profile: profileColumns(viewerId) })
    .from(follows)
    .innerJoin(users, eq(users.id, listed))
    .leftJoin(profileCounts, ownCounts)
    .where(and(eq(owner, userId), lt(follows.seq, seqBefore(page.cursor)), visibleTo(viewerId)))
    .orderBy(desc(follows.seq))
    .limit(page.limit + 1);
  return toSeqPage(rows, page.limit, (row) => toProfile(ctx, row.profile));
}

/** The one list that shows people across a block: those whom the viewer may unblock. */
export async function listBlocked(db: Database, viewerId: string, page: PageRequest): Promise<Paged<Person>> {
  const rows = await db
    .select({ seq: blocks.seq, person: personColumns })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, viewerId), lt(blocks.seq, seqBefore(page.cursor))))
    .orderBy(desc(blocks.seq))
    .limit(page.limit + 1);
  return toSeqPage(rows, page.limit, (row) => toPerson(row.person));
}
