import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { channelMembers, channels, conversationMembers, type MessageRow } from '../db/schema/chat';
import { noBlockBetween, visibleTo } from '../visibility';

/** One string rather than a row each: reading thousands of rows would take longer than sending to them. */
const userIds = sql<string | null>`string_agg(${users.id}::text, ',')`;

/**
 * Who may see a message at this moment, and each of `alsoSeeing` too. Sockets hold no subscriptions, so
 * there is nothing to revoke when someone leaves, is blocked or is suspended: they are just not listed.
 */
export async function findAudience(
  db: Database,
  { channelId, conversationId, senderId }: Pick<MessageRow, 'channelId' | 'conversationId' | 'senderId'>,
  alsoSeeing: readonly string[] = [],
): Promise<string[]> {
  const mayRead = and(visibleTo(senderId), ...alsoSeeing.map((id) => noBlockBetween(id, users.id)));
  const [found] = channelId
    ? await db
        .select({ userIds })
        .from(channelMembers)
        .innerJoin(channels, eq(channels.id, channelMembers.channelId))
        .innerJoin(users, eq(users.id, channelMembers.userId))
        .where(
          and(eq(channelMembers.channelId, channelId), noBlockBetween(channels.ownerId, users.id), mayRead),
        )
    : await db
        .select({ userIds })
        .from(conversationMembers)
        .innerJoin(users, eq(users.id, conversationMembers.userId))
        .where(and(sql`${conversationMembers.conversationId} = ${conversationId}`, mayRead));
  return found?.userIds?.split(',') ?? [];
}
