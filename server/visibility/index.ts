import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Person } from '@core/api/user';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { blocks } from '../db/schema/social';
import { ApiError } from '../platform/api-error';

/** A user's id, or a column or placeholder that holds one. */
type UserRef = string | SQLWrapper;

/** The `users` table or an alias of it. */
interface UserColumns {
  readonly id: SQLWrapper;
  readonly status: SQLWrapper;
  readonly handle: SQLWrapper;
}

/** What to select from `users` to show a person. `toPerson` turns the result into the API's shape. */
export const personColumns = {
  id: users.id,
  handle: users.handle,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
  isSample: users.isSample,
};

/** Someone who has set no name is shown by their handle. */
export function toPerson(row: Omit<Person, 'handle'> & { handle: string | null }): Person {
  const handle = row.handle ?? '';
  const { id, avatarUrl, isSample } = row;
  return { id, handle, displayName: row.displayName || handle, avatarUrl, isSample };
}

/** True when neither has blocked the other. A block hides each from the other, whoever made it. */
export function noBlockBetween(one: UserRef, other: UserRef): SQL {
  return sql`(not exists (select from ${blocks} b where b.blocker_id = ${one} and b.blocked_id = ${other})
    and not exists (select from ${blocks} b where b.blocker_id = ${other} and b.blocked_id = ${one}))`;
}

/**
 * The one rule for who may see whom, as a condition on a query that has `users` in it: the person has
 * a handle, is neither suspended nor deleted, and has no block with the viewer. A null viewer is the public.
 */
export function visibleTo(viewer: UserRef | null, person: UserColumns = users): SQL {
  const present = sql`(${person.status} = 'active' and ${person.handle} is not null)`;
  return viewer === null ? present : sql`(${present} and ${noBlockBetween(viewer, person.id)})`;
}

/** One answer for unknown, deleted, suspended and blocked, so that none can be told from another. */
export function notAvailable(): ApiError {
  return new ApiError(404, 'user_not_available', 'This profile is not available.');
}

export async function findVisiblePerson(
  db: Database,
  viewerId: string | null,
  userId: string,
): Promise<Person | undefined> {
  const [row] = await db
    .select(personColumns)
    .from(users)
    .where(and(eq(users.id, userId), visibleTo(viewerId)));
  return row && toPerson(row);
}

export async function requireVisiblePerson(db: Database, viewerId: string, userId: string): Promise<Person> {
  const person = await findVisiblePerson(db, viewerId, userId);
  if (!person) throw notAvailable();
  return person;
}
