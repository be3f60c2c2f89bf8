import { createHash } from 'node:crypto';

import { and, eq, gt, ne } from 'drizzle-orm';

import type { ServerContext } from '@server/context';
import { sessions, users, type UserRow } from '@server/db/schema/accounts';

import { ApiError } from './api-error';

/**
 * Who may call something.
 * - `session`: a verified e-mail address, even with onboarding unfinished.
 * - `account`: onboarded, even if suspended.
 * - `member`: onboarded and active.
 * - `staff`: a verified e-mail address on the operator's list.
 */
export type Access = 'public' | 'session' | 'account' | 'member' | 'staff';

export interface Caller {
  readonly user: UserRow;
  readonly sessionId: string;
}

/** Only this hash is stored, so a copy of the database signs nobody in. */
export function hashSessionToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Null when the token is unknown or expired, or its account was deleted. */
export async function findCaller(
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  token: string,
): Promise<Caller | null> {
  const [caller] = await db
    .select({ user: users, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, hashSessionToken(token)),
        gt(sessions.expiresAt, now()),
        ne(users.status, 'deleted'),
      ),
    );
  return caller ?? null;
}

export function isOnboarded(user: UserRow): boolean {
  return user.birthDate !== null && user.handle !== null && user.riskAcknowledgedAt !== null;
}

/** Throws the 401 or 403 that says why the caller falls short of the level. */
export function requireAccess(
  { config }: Pick<ServerContext, 'config'>,
  access: Access,
  caller: Caller | null,
): void {
  if (access === 'public') return;
  if (!caller) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
  const { user } = caller;
  if (access === 'staff' && !config.staffEmails.some((email) => email === user.email)) {
    throw new ApiError(403, 'staff_only', 'Only staff can do this.');
  }
  if ((access === 'account' || access === 'member') && !isOnboarded(user)) {
    throw new ApiError(403, 'onboarding_unfinished', 'Finish signing up first.');
  }
  if (access === 'member' && user.status !== 'active') {
    throw new ApiError(
      403,
      'account_suspended',
      'Your account is suspended. You can still withdraw and export your keys.',
    );
  }
}
