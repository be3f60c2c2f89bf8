import { and, eq } from 'drizzle-orm';

import type { NewReport, ReportTargetType } from '@core/api/reports';

import { readMessageForReport } from '../chat/removal';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import type { Evidence } from '../db/schema/moderation';
import { avatars } from '../db/schema/social';
import { ApiError } from '../platform/api-error';
import { readPostForReport } from '../posts/moderation';
import { visibleTo } from '../visibility';

type Content = Omit<Evidence, 'handle' | 'displayName'> & { readonly authorId: string };
type Reader = (db: Database, reporterId: string, targetId: string) => Promise<Content | undefined>;

const READERS: Record<ReportTargetType, Reader> = {
  async post(db, _reporterId, postId) {
    const post = await readPostForReport(db, postId);
    if (!post || post.hidden) return undefined;
    const { authorId, text, tokenId, stance, createdAt } = post;
    const place = stance ? `Post, ${stance}` : 'Post';
    return { authorId, place, text, tokenId, picture: null, writtenAt: createdAt.toISOString() };
  },

  async message(db, reporterId, messageId) {
    const message = await readMessageForReport(db, reporterId, messageId);
    if (!message || message.hidden) return undefined;
    const { senderId: authorId, kind, channelName, text, tokenId, createdAt } = message;
    const place =
      kind === 'dm'
        ? 'Direct message'
        : `${kind === 'update' ? 'Update' : 'Chat'} in the channel ${channelName}`;
    return { authorId, place, text, tokenId, picture: null, writtenAt: createdAt.toISOString() };
  },

  async user(db, _reporterId, userId) {
    const [profile] = await db
      .select({ authorId: users.id, text: users.bio, image: avatars.image })
      .from(users)
      .leftJoin(avatars, eq(avatars.userId, users.id))
      .where(eq(users.id, userId));
    if (!profile) return undefined;
    const { authorId, text, image } = profile;
    const picture = image && `data:image/jpeg;base64,${Buffer.from(image).toString('base64')}`;
    return { authorId, place: 'Profile', text, tokenId: null, picture, writtenAt: null };
  },
};

/**
 * Copies what is being reported. It must be something that the reporter could see but for a block:
 * a block does not stop either side from reporting the other.
 */
export async function gatherEvidence(
  db: Database,
  reporterId: string,
  { targetType, targetId }: NewReport,
): Promise<{ accusedId: string; evidence: Evidence }> {
  const content = await READERS[targetType](db, reporterId, targetId);
  const [author] = content
    ? await db
        .select({ handle: users.handle, displayName: users.displayName })
        .from(users)
        .where(and(eq(users.id, content.authorId), visibleTo(null)))
    : [];
  if (!content || !author?.handle) {
    throw new ApiError(404, 'target_not_available', 'This is no longer available, so it cannot be reported.');
  }
  const { authorId: accusedId, ...copy } = content;
  if (accusedId === reporterId)
    throw new ApiError(400, 'own_content', 'You cannot report yourself or what you wrote.');
  return { accusedId, evidence: { ...copy, handle: author.handle, displayName: author.displayName } };
}
