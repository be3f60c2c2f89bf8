import { and, inArray } from 'drizzle-orm';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { notAvailable, visibleTo } from '../visibility';

/**
 * Keeps these accounts as they are until the transaction ends, and refuses if one has just gone.
 * Without it, a write that began before an account's deletion could land after it and stay for good.
 */
export async function holdAccounts(tx: Database, ...userIds: string[]): Promise<void> {
  const held = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), visibleTo(null)))
    .for('share');
  if (held.length < userIds.length) throw notAvailable();
}
