import { randomBytes } from 'node:crypto';

import { and, eq, gt, lte } from 'drizzle-orm';

import { redeemCode, sendCode } from '../../accounts/email-codes';
import { keyedHash } from '../../accounts/keyed-hash';
import type { RateRule, ServerContext } from '../../context';
import { staffSessions } from '../../db/schema/moderation';
import { hashSessionToken } from '../../platform/access';
import { ApiError } from '../../platform/api-error';

export const STAFF_SESSION_SECONDS = 12 * 60 * 60;
export const STAFF_SIGN_IN_RATE: RateRule = { name: 'staff-sign-in', points: 60, seconds: 60 };

export interface Moderator {
  readonly email: string;
  /** Every form carries it. Another site can make the browser send the cookie, but cannot learn this. */
  readonly formToken: string;
}

/** Ends the same way for every address, so that the form does not tell who is staff. */
export async function requestStaffCode(ctx: ServerContext, email: string): Promise<void> {
  if (!ctx.config.staffEmails.includes(email)) return;
  await sendCode(ctx, email, 'staff').catch((err: unknown) =>
    ctx.log.error({ err }, 'a staff code was not sent'),
  );
}

/** Resolves to the new session's token, or to null for any code that does not work. */
export async function startStaffSession(
  ctx: ServerContext,
  email: string,
  code: string,
): Promise<string | null> {
  try {
    await redeemCode(ctx, email, 'staff', code);
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(ctx.now().getTime() + STAFF_SESSION_SECONDS * 1_000);
  await ctx.db.insert(staffSessions).values({ tokenHash: hashSessionToken(token), email, expiresAt });
  return token;
}

/** The list is read at every request, so someone taken off it is out at once. */
export async function findModerator(ctx: ServerContext, token: string): Promise<Moderator | null> {
  const [session] = await ctx.db
    .select()
    .from(staffSessions)
    .where(and(eq(staffSessions.tokenHash, hashSessionToken(token)), gt(staffSessions.expiresAt, ctx.now())));
  if (!session || !ctx.config.staffEmails.includes(session.email)) return null;
  return { email: session.email, formToken: keyedHash(ctx, 'staff-form', token) };
}

export async function endStaffSession(ctx: ServerContext, token: string): Promise<void> {
  await ctx.db.delete(staffSessions).where(eq(staffSessions.tokenHash, hashSessionToken(token)));
}

export async function pruneStaffSessions(ctx: ServerContext): Promise<void> {
  await ctx.db.delete(staffSessions).where(lte(staffSessions.expiresAt, ctx.now()));
}
