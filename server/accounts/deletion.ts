import { and, eq, inArray, isNotNull, isNull, lt, notExists, or, gt } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { sessions, type UserRow, users, wallets } from '../db/schema/accounts';
import { trades } from '../db/schema/trading';
import { ApiError } from '../platform/api-error';
import { redeemCode } from './email-codes';
import { emailOf, isLivingUser } from './me';

/** How long an address is kept for someone who never passed the age check. */
export const UNFINISHED_SIGN_UP_MS = 2 * 24 * 60 * 60_000;

/** The row stays, with nothing about the person, because trades and reports point at its id. */
const ERASED = {
  status: 'deleted',
  email: null,
  handle: null,
  displayName: '',
  bio: '',
  avatarUrl: null,
  birthDate: null,
  countryCode: null,
  riskAcknowledgedAt: null,
  activityPublic: false,
  fiatCurrency: 'USD',
} as const satisfies Partial<UserRow>;

export async function requireNoOpenTrades(db: Database, userId: string): Promise<void> {
  const open = or(inArray(trades.status, ['pending_signature', 'submitted']), eq(trades.watched, true));
  if ((await db.$count(trades, and(eq(trades.userId, userId), open))) === 0) return;
  const message = 'A trade or withdrawal may still complete. Let it finish, then delete your account.';
  throw new ApiError(409, 'trade_in_flight', message);
}

/** The provider keeps the wallets, so signing up again with the same address reaches them. */
export async function deleteAccount(ctx: ServerContext, user: UserRow, code: string): Promise<void> {
  // Checked before the code as well, so that having to wait does not use the code up.
  await requireNoOpenTrades(ctx.db, user.id);
  await redeemCode(ctx, emailOf(user), 'delete', code);

  const afterCommit = await ctx.db.transaction(async (tx) => {
    // A new trade's foreign key waits on this lock, so none can slip in between the check and the commit.
    await tx.select({ id: users.id }).from(users).where(isLivingUser(user.id)).for('update');
    await requireNoOpenTrades(tx, user.id);
    const followUps = [];
    for (const hook of ctx.hooks.accountDeleted) followUps.push(await hook(tx, user.id));
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
    await tx.delete(wallets).where(eq(wallets.userId, user.id));
    await tx.update(users).set(ERASED).where(eq(users.id, user.id));
    return followUps;
  });

  // The account is gone whatever happens now, so the caller must not be told otherwise.
  for (const followUp of [() => ctx.events.disconnect(user.id), ...afterCommit]) {
    await followUp?.().catch((err: unknown) => ctx.log.error({ err }, 'work after a deletion failed'));
  }
}

/** Such an account has no content or wallets, and may be a minor's. */
export async function eraseUnfinishedSignUps(ctx: ServerContext): Promise<void> {
  const cutoff = new Date(ctx.now().getTime() - UNFINISHED_SIGN_UP_MS);
  await ctx.db.transaction(async (tx) => {
    const recentSession = tx
      .select()
      .from(sessions)
      .where(and(eq(sessions.userId, users.id), gt(sessions.createdAt, cutoff)));
    const unfinished = and(isNull(users.birthDate), isNotNull(users.email), lt(users.createdAt, cutoff));
    const erased = await tx
      .update(users)
      .set(ERASED)
      .where(and(unfinished, notExists(recentSession)))
      .returning({ id: users.id });
    for (const { id } of erased) await tx.delete(sessions).where(eq(sessions.userId, id));
  });
}
