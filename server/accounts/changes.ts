import { DrizzleQueryError } from 'drizzle-orm';

import type { MeChanges } from '@core/api/account';

import type { ServerContext } from '../context';
import { type UserRow, users } from '../db/schema/accounts';
import { ApiError } from '../platform/api-error';
import { accountGone, isLivingUser } from './me';

const UNIQUE_VIOLATION = '23505';

async function update(
  ctx: ServerContext,
  user: UserRow,
  values: MeChanges | Partial<UserRow>,
): Promise<UserRow> {
  const [updated] = await ctx.db.update(users).set(values).where(isLivingUser(user.id)).returning();
  if (!updated) throw accountGone();
  await ctx.events.send([user.id], { type: 'account.changed' });
  return updated;
}

/** Keeps the steps in order, so that a handle or a wallet always belongs to an adult with a known country. */
function requireEarlierStep(isDone: boolean, what: string): void {
  if (!isDone) throw new ApiError(409, 'step_out_of_order', `Give your ${what} first.`);
}

/** For a device that reports no country. A country that is known changes only at sign-in. */
export async function setCountry(ctx: ServerContext, user: UserRow, countryCode: string): Promise<UserRow> {
  if (user.countryCode === countryCode) return user;
  if (user.countryCode === null) return update(ctx, user, { countryCode });
  throw new ApiError(409, 'country_known', 'Your country is taken from your device when you sign in.');
}

export async function acknowledgeRisk(ctx: ServerContext, user: UserRow): Promise<UserRow> {
  requireEarlierStep(user.handle !== null, 'handle');
  return user.riskAcknowledgedAt ? user : update(ctx, user, { riskAcknowledgedAt: ctx.now() });
}

export async function changeMe(ctx: ServerContext, user: UserRow, changes: MeChanges): Promise<UserRow> {
  requireEarlierStep(user.birthDate !== null, 'birth date');
  requireEarlierStep(user.countryCode !== null, 'country');
  const { handle, displayName, bio, fiatCurrency } = changes;
  if (user.status === 'suspended' && [handle, displayName, bio].some((value) => value !== undefined)) {
    throw new ApiError(403, 'account_suspended', 'A suspended account cannot change its profile.');
  }
  const currencies = ['USD', ...ctx.config.rateFeeds.map((feed) => feed.currency)];
  if (fiatCurrency !== undefined && !currencies.includes(fiatCurrency)) {
    throw new ApiError(400, 'invalid_request', `fiatCurrency: must be one of ${currencies.join(', ')}`);
  }
  if (Object.values(changes).every((value) => value === undefined)) return user;

  try {
    return await update(ctx, user, changes);
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError(409, 'handle_taken', 'That handle is taken. Choose another.');
  }
}

function isUniqueViolation(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause !== undefined && 'code' in cause && cause.code === UNIQUE_VIOLATION;
}
