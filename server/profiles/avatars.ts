import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';

import { AVATAR_LIMITS } from '@core/avatars';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { avatars } from '../db/schema/social';
import { ApiError } from '../platform/api-error';
import { requireVisiblePerson, visibleTo } from '../visibility';
import { lockCounts } from './counts';

const AVATAR_SIDE = 400;

/** Photo formats only. SVG in particular is a document, and is never rendered. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif'];

const damaged = (cause: unknown): ApiError =>
  new ApiError(400, 'avatar_unreadable', 'That file is damaged or is not a JPEG, PNG, WebP or GIF picture.', {
    cause,
  });

/** An upright square JPEG with none of the original's metadata, such as where it was taken. */
export async function normaliseAvatar(upload: Uint8Array): Promise<Buffer> {
  try {
    const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (!FORMATS.includes(format)) throw damaged(format);
    if (width * height > AVATAR_LIMITS.megapixels * 1e6) {
      const message = `That picture is larger than ${AVATAR_LIMITS.megapixels} megapixels. Choose a smaller one.`;
      throw new ApiError(413, 'avatar_too_large', message);
    }
    return await sharp(upload, { autoOrient: true, failOn: 'error' })
      .resize(AVATAR_SIDE, AVATAR_SIDE)
      .flatten({ background: '#171820' })
      .jpeg({ quality: 84 })
      .toBuffer();
  } catch (error) {
    throw error instanceof ApiError ? error : damaged(error);
  }
}

/** Stores the picture under a new address, or with null goes back to the generated avatar. */
export function setAvatar(db: Database, userId: string, image: Buffer | null): Promise<string | null> {
  const id = crypto.randomUUID();
  const avatarUrl = image && `/avatars/${id}`;
  return db.transaction(async (tx) => {
    await lockCounts(tx, userId);
    await requireVisiblePerson(tx, userId, userId);
    await tx.delete(avatars).where(eq(avatars.userId, userId));
    if (image) await tx.insert(avatars).values({ id, userId, image });
    await tx.update(users).set({ avatarUrl }).where(eq(users.id, userId));
    return avatarUrl;
  });
}

export async function findAvatar(
  db: Database,
  by: 'id' | 'userId',
  id: string,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const [row] = await db
    .select({ image: avatars.image })
    .from(avatars)
    .innerJoin(users, eq(users.id, avatars.userId))
    .where(and(eq(avatars[by], id), visibleTo(null)));
  return row && new Uint8Array(row.image);
}
