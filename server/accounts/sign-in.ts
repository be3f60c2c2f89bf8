import { randomBytes } from 'node:crypto';

import { eq, lt, sql } from 'drizzle-orm';

import type { SignedIn, SignInRequest } from '@core/api/account';

import type { ServerContext } from '../context';
import { sessions, users } from '../db/schema/accounts';
import { hashSessionToken } from '../platform/access';
import { redeemCode, sendCode } from './email-codes';
import { accountGone, describeMe } from './me';

export const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

export async function requestSignInCode(ctx: ServerContext, email: string, ip: string): Promise<void> {
  const points = ctx.config.codesPerIpPerHour;
  if (points !== null) await ctx.limits.consume({ name: 'sign-in-codes', points, seconds: 3_600 }, ip);
  await sendCode(ctx, email, 'sign-in');
}

/** Signing in and signing up are one call, so nothing before the code tells whether an address has an account. */
export async function signIn(ctx: ServerContext, request: SignInRequest): Promise<SignedIn> {
  const { email, code, countryCode = null } = request;
  await redeemCode(ctx, email, 'sign-in', code);

  const createdAt = ctx.now();
  const { sampleEmailDomain } = ctx.config;
  const isSample = sampleEmailDomain !== null && email.endsWith(`@${sampleEmailDomain}`);
  const sessionToken = randomBytes(32).toString('base64url');
  const user = await ctx.db.transaction(async (tx) => {
    const [row] = await tx
      .insert(users)
      .values({ email, countryCode, isSample, createdAt })
      .onConflictDoUpdate({
        target: users.email,
        set: { countryCode: sql`coalesce(${countryCode}, ${users.countryCode})` },
      })
      .returning();
    if (!row) throw accountGone();
    const expiresAt = new Date(createdAt.getTime() + SESSION_LIFETIME_MS);
    await tx
      .insert(sessions)
      .values({ userId: row.id, tokenHash: hashSessionToken(sessionToken), createdAt, expiresAt });
    return row;
  });
  // The country may have changed under the user's other devices.
  await ctx.events.send([user.id], { type: 'account.changed' });
  return { sessionToken, user: await describeMe(ctx, user) };
}

export async function signOut(ctx: ServerContext, userId: string, sessionId: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
  await ctx.events.disconnect(userId, sessionId);
}

export async function pruneSessions(ctx: ServerContext): Promise<void> {
  const expired = await ctx.db.delete(sessions).where(lt(sessions.expiresAt, ctx.now())).returning();
  for (const { userId, id } of expired) await ctx.events.disconnect(userId, id);
}
