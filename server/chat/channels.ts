import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';

import type { Channel, ChannelsQuery, NewChannel } from '@core/api/chat';
import type { Paged } from '@core/api/common';
import { cleanName, cleanText, TEXT_LIMITS } from '@core/text';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { channelMembers, channels } from '../db/schema/chat';
import { ApiError } from '../platform/api-error';
import { requireText } from '../platform/require-text';
import { personColumns, toPerson, visibleTo } from '../visibility';
import { seqBefore, toSeqPage } from '../visibility/paging';
import { holdAccounts } from './hold-accounts';
import { MAX_CHANNEL_MEMBERS, MAX_CHANNELS_JOINED, MAX_CHANNELS_OWNED } from './limits';

const membership = (channelId: string, userId: string) =>
  and(eq(channelMembers.channelId, channelId), eq(channelMembers.userId, userId));

/** A channel is its owner's content, so it exists only for those who may see its owner. */
function selectChannels(db: Database, viewerId: string) {
  return db
    .select({
      channel: channels,
      owner: personColumns,
      role: channelMembers.role,
      joinedSeq: channelMembers.seq,
    })
    .from(channels)
    .innerJoin(users, and(eq(users.id, channels.ownerId), visibleTo(viewerId)))
    .leftJoin(
      channelMembers,
      and(eq(channelMembers.channelId, channels.id), eq(channelMembers.userId, viewerId)),
    );
}
type ChannelRecord = Awaited<ReturnType<typeof selectChannels>>[number];

function toChannel({ channel, owner, role }: ChannelRecord): Channel {
  const { id, ownerId, name, description, memberCount, createdAt } = channel;
  return {
    id,
    ownerId,
    owner: toPerson(owner),
    name,
    description,
    memberCount,
    role,
    createdAt: createdAt.toISOString(),
  };
}

/** With `hold`, the channel cannot close until the transaction ends. */
export async function requireChannel(
  db: Database,
  viewerId: string,
  channelId: string,
  { hold = false } = {},
): Promise<Channel> {
  const query = selectChannels(db, viewerId).where(eq(channels.id, channelId));
  const [record] = await (hold ? query.for('key share', { of: channels }) : query);
  if (!record) throw new ApiError(404, 'channel_not_available', 'This channel is not available.');
  return toChannel(record);
}

export function requireMember(channel: Channel): void {
  if (!channel.role) throw new ApiError(403, 'not_a_member', 'Join this channel to read and send messages.');
}

export function requireOwner(channel: Channel, action: string): void {
  if (channel.role !== 'owner')
    throw new ApiError(403, 'not_the_owner', `Only the channel's owner can ${action}.`);
}

/** Newest first: the latest joined, or the latest created that the viewer has not joined. */
export async function listChannels(
  db: Database,
  viewerId: string,
  { scope, cursor, limit }: ChannelsQuery,
): Promise<Paged<Channel>> {
  const joined = scope === 'joined';
  const seq = joined ? channelMembers.seq : channels.seq;
  const records = await selectChannels(db, viewerId)
    .where(
      and(
        joined ? eq(channelMembers.userId, viewerId) : isNull(channelMembers.role),
        lt(seq, seqBefore(cursor)),
      ),
    )
    .orderBy(desc(seq))
    .limit(limit + 1);
  const ordered = records.map((record) => ({ ...record, seq: record.joinedSeq ?? record.channel.seq }));
  return toSeqPage(ordered, limit, toChannel);
}

export async function createChannel(
  ctx: ServerContext,
  ownerId: string,
  input: NewChannel,
  retryKey: string | null,
): Promise<Channel> {
  const name = requireText('name', cleanName(input.name), TEXT_LIMITS.channelName);
  const description = requireText(
    'description',
    cleanText(input.description),
    TEXT_LIMITS.channelDescription,
  );
  return ctx.db.transaction(async (tx) => {
    await holdAccounts(tx, ownerId);
    const [created] = await tx
      .insert(channels)
      .values({ ownerId, name, description, retryKey, createdAt: ctx.now() })
      .onConflictDoNothing()
      .returning();
    const owned = await tx.select().from(channels).where(eq(channels.ownerId, ownerId));
    const channel = created ?? owned.find((earlier) => earlier.retryKey === retryKey);
    if (!channel || (created && owned.length > MAX_CHANNELS_OWNED)) {
      throw new ApiError(409, 'too_many_channels', `You can own at most ${MAX_CHANNELS_OWNED} channels.`);
    }
    await tx
      .insert(channelMembers)
      .values({ channelId: channel.id, userId: ownerId, role: 'owner', joinedAt: channel.createdAt })
      .onConflictDoNothing();
    return requireChannel(tx, ownerId, channel.id);
  });
}

/** Joining twice changes nothing. */
export function joinChannel(ctx: ServerContext, userId: string, channelId: string): Promise<Channel> {
  return ctx.db.transaction(async (tx) => {
    await holdAccounts(tx, userId);
    const channel = await requireChannel(tx, userId, channelId, { hold: true });
    const added = await tx
      .insert(channelMembers)
      .values({ channelId, userId, role: 'member', joinedAt: ctx.now() })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) return { ...channel, role: channel.role ?? 'member' };
    if ((await tx.$count(channelMembers, eq(channelMembers.userId, userId))) > MAX_CHANNELS_JOINED) {
      throw new ApiError(
        409,
        'too_many_channels',
        `You can be in at most ${MAX_CHANNELS_JOINED} channels. Leave one first.`,
      );
    }
    const memberCount = await countMembers(tx, channelId, 1);
    if (memberCount > MAX_CHANNEL_MEMBERS) throw new ApiError(409, 'channel_full', 'This channel is full.');
    return { ...channel, role: 'member', memberCount };
  });
}

/** Leaving twice changes nothing. */
export async function leaveChannel(ctx: ServerContext, userId: string, channelId: string): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const [left] = await tx.delete(channelMembers).where(membership(channelId, userId)).returning();
    if (left?.role === 'owner')
      throw new ApiError(409, 'owner_cannot_leave', 'An owner cannot leave their own channel.');
    if (left) await countMembers(tx, channelId, -1);
  });
  await ctx.events.send([userId], { type: 'channel.changed', channelId });
}

export async function countMembers(tx: Database, channelId: string, change: 1 | -1): Promise<number> {
  const [channel] = await tx
    .update(channels)
    .set({ memberCount: sql`${channels.memberCount} + ${change}` })
    .where(eq(channels.id, channelId))
    .returning({ memberCount: channels.memberCount });
  return channel?.memberCount ?? 0;
}
