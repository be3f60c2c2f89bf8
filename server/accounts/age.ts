import { and, eq, gt, isNull, lte } from 'drizzle-orm';

import { ADULT_AGE, isAdult, readBirthDate } from '@core/account-rules';

import type { ServerContext } from '../context';
import { ageRefusals, type UserRow, users } from '../db/schema/accounts';
import { ApiError } from '../platform/api-error';
import { keyedHash } from './keyed-hash';
import { emailOf, isLivingUser } from './me';

export const AGE_REFUSAL_MS = 24 * 60 * 60_000;

function underAge(): ApiError {
  const message = `You must be ${ADULT_AGE} or older to use Crypto Social Trading. This e-mail address cannot try another birth date for a day.`;
  return new ApiError(403, 'under_age', message);
}

/** Stores an adult's birth date, once. The refusal follows the address, so deleting the account does not lift it. */
export async function setBirthDate(ctx: ServerContext, user: UserRow, typed: string): Promise<UserRow> {
  const now = ctx.now();
  const reading = readBirthDate(typed, now);
  if (!reading.ok) throw new ApiError(400, 'invalid_request', `birthDate: ${reading.message}`);
  const birthDate = reading.value;
  if (user.birthDate === birthDate) return user;
  if (user.birthDate !== null) throw birthDateFixed();

  const emailHash = keyedHash(ctx, 'age', emailOf(user));
  const refusal = and(eq(ageRefusals.emailHash, emailHash), gt(ageRefusals.expiresAt, now));
  if ((await ctx.db.$count(ageRefusals, refusal)) > 0) throw underAge();
  if (!isAdult(birthDate, now)) {
    const expiresAt = new Date(now.getTime() + AGE_REFUSAL_MS);
    await ctx.db
      .insert(ageRefusals)
      .values({ emailHash, expiresAt })
      .onConflictDoUpdate({ target: ageRefusals.emailHash, set: { expiresAt } });
    throw underAge();
  }

  const [updated] = await ctx.db
    .update(users)
    .set({ birthDate })
    .where(and(isLivingUser(user.id), isNull(users.birthDate)))
    .returning();
  if (!updated) throw birthDateFixed();
  return updated;
}

function birthDateFixed(): ApiError {
  return new ApiError(409, 'birth_date_fixed', 'A birth date cannot be changed once it is given.');
}

export async function pruneAgeRefusals(ctx: ServerContext): Promise<void> {
  await ctx.db.delete(ageRefusals).where(lte(ageRefusals.expiresAt, ctx.now()));
}
