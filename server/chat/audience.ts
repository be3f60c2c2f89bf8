import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { channelMembers, channels, conversationMembers, type MessageRow } from '../db/schema/chat';
import { noBlockBetween, visibleTo } from '../visibility';

/** One string rather than a row each: reading thousands of rows would take longer than sending to them. */
const userIds = sql<string | null>`string_agg(${users.id}::text, ',')`;

/**
 * Who may see a message at this moment. Sockets hold no subscriptions, so there is nothing to revoke
 * when someone leaves, is blocked or is suspended: the next message simply does not list them.
 */
export async function findAudience(
  db: Database,
  { channelId, conversationId, senderId }: Pick<MessageRow, 'channelId' | 'conversationId' | 'senderId'>,
): Promise<string[]> {
  const [found] = channelId
    ? await db
        .select({ userIds })
        .from(channelMembers)
        .innerJoin(channels, eq(channels.id, channelMembers.channelId))
        .innerJoin(users, eq(users.id, channelMembers.userId))
        .where(and(eq(channelMembers.channelId, channelId), visibleTo(senderId), noBlockBetween(channels.ownerId, users.id)))
    : await db
        .select({ userIds })
        .from(conversationMembers)
        .innerJoin(users, eq(users.id, conversationMembers.userId))
        .where(and(sql`${conversationMembers.conversationId} = ${conversationId}`, visibleTo(senderId)));
  return found?.userIds?.split(',') ?? [];
}
