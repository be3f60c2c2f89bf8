import { and, inArray, sql } from 'drizzle-orm';

import { splitMentions } from '@core/post-rules';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { visibleTo } from '.';

export interface Mention {
  readonly handle: string;
  readonly userId: string;
}

/** Later handles in the same text stay plain text. */
export const MAX_MENTIONS = 20;

/** The people named in a text whom its author may see. A block stops a mention. */
export async function findMentioned(db: Database, authorId: string, text: string): Promise<Mention[]> {
  const handles = [...new Set(splitMentions(text).flatMap((run) => run.handle ?? []))].slice(0, MAX_MENTIONS);
  if (handles.length === 0) return [];
  return db
    .select({ handle: sql<string>`${users.handle}`, userId: users.id })
    .from(users)
    .where(and(inArray(users.handle, handles), visibleTo(authorId)));
}
