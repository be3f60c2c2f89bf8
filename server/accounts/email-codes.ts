import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, lte, or, sql } from 'drizzle-orm';

import { CODE_LENGTH } from '@core/account-rules';

import type { ServerContext } from '../context';
import { emailCodes } from '../db/schema/accounts';
import { ApiError } from '../platform/api-error';
import { keyedHash } from './keyed-hash';

export const CODE_LIFETIME_MINUTES = 10;
export const TRIES_PER_CODE = 5;
export const UNUSED_CODES_AN_HOUR = 5;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** A code works only for the purpose that its e-mail names. */
const PURPOSES = {
  'sign-in': { subject: 'Your sign-in code', action: 'sign in to Crypto Social Trading' },
  export: { subject: 'Your code to export your keys', action: 'export your private keys' },
  delete: { subject: 'Your code to delete your account', action: 'delete your account' },
  staff: { subject: 'Your moderator sign-in code', action: 'sign in to the moderator console' },
} as const;
export type CodePurpose = keyof typeof PURPOSES;

type CodeContext = Pick<ServerContext, 'db' | 'now' | 'config' | 'mail' | 'log'>;

/** Replaces any earlier code. `email` is as `readEmail` returns it, and needs no account. */
export async function sendCode(ctx: CodeContext, email: string, purpose: CodePurpose): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const recipientHash = keyedHash(ctx, 'recipient', purpose, email);
  if (!(await storeWithinLimit(ctx, recipientHash, keyedHash(ctx, 'code', recipientHash, code)))) {
    const message = 'Too many codes have been sent to this address. Use the newest, or try again in an hour.';
    throw new ApiError(429, 'too_many_codes', message);
  }

  const { subject, action } = PURPOSES[purpose];
  const text = [
    `${code} is your code to ${action}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    'We will never ask you for it. If you did not request it, ignore this e-mail.',
  ].join('\n\n');
  try {
    await ctx.mail.send({ to: email, subject, text });
  } catch (cause) {
    // Nobody has this code, so it takes no guesses and does not count against the limit.
    await ctx.db
      .update(emailCodes)
      .set({ triesLeft: 0, sends: sql`${emailCodes.sends} - 1` })
      .where(and(eq(emailCodes.recipientHash, recipientHash), eq(emailCodes.triesLeft, TRIES_PER_CODE)));
    const message = 'The e-mail could not be sent. Check the address, and try again in a moment.';
    throw new ApiError(503, 'mail_unavailable', message, { cause });
  }
}

/** One statement, so that concurrent requests cannot pass the limit together. */
async function storeWithinLimit(ctx: CodeContext, recipientHash: string, codeHash: string): Promise<boolean> {
  const now = ctx.now();
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  const fresh = { codeHash, triesLeft: TRIES_PER_CODE, expiresAt };
  const hourOver = lte(emailCodes.countedFrom, new Date(now.getTime() - HOUR_MS));
  const stored = await ctx.db
    .insert(emailCodes)
    .values({ ...fresh, recipientHash, sends: 1, countedFrom: now })
    .onConflictDoUpdate({
      target: emailCodes.recipientHash,
      set: {
        ...fresh,
        sends: sql`case when ${hourOver} then 1 else ${emailCodes.sends} + 1 end`,
        countedFrom: sql`case when ${hourOver} then excluded.counted_from else ${emailCodes.countedFrom} end`,
      },
      setWhere: sql`${or(hourOver, lt(emailCodes.sends, UNUSED_CODES_AN_HOUR))}`,
    })
    .returning({ sends: emailCodes.sends });
  return stored.length > 0;
}

/** Uses the code up, or throws. Call it outside any transaction, since a rollback would undo a counted try. */
export async function redeemCode(
  ctx: CodeContext,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const recipientHash = keyedHash(ctx, 'recipient', purpose, email);
  const codeHash = keyedHash(ctx, 'code', recipientHash, code);
  const ofRecipient = eq(emailCodes.recipientHash, recipientHash);

  const [tried] = await ctx.db
    .update(emailCodes)
    .set({ triesLeft: sql`${emailCodes.triesLeft} - 1` })
    .where(and(ofRecipient, gt(emailCodes.triesLeft, 0), gt(emailCodes.expiresAt, ctx.now())))
    .returning();
  if (!tried) throw spent();
  if (tried.codeHash !== codeHash) {
    if (tried.triesLeft === 0) throw spent();
    throw new ApiError(400, 'code_wrong', 'That code is not right. Check the newest e-mail and try again.');
  }

  const used = await ctx.db
    .delete(emailCodes)
    .where(and(ofRecipient, eq(emailCodes.codeHash, codeHash)))
    .returning({ sends: emailCodes.sends });
  if (used.length === 0) throw spent();
}

function spent(): ApiError {
  const message = 'That code has expired, was used, or had too many tries. Send a new one.';
  return new ApiError(400, 'code_expired', message);
}

export async function pruneCodes({ db, now }: CodeContext): Promise<void> {
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, new Date(now().getTime() - HOUR_MS)));
}
