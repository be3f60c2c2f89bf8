import { and, eq, ne, type SQL } from 'drizzle-orm';

import type { Me, OnboardingStep, Wallets } from '@core/api/account';

import type { ServerContext } from '../context';
import { type UserRow, users } from '../db/schema/accounts';
import { ApiError } from '../platform/api-error';
import { toPerson } from '../visibility';
import { findAddresses } from '../wallets/wallets';
import { isRegionAllowed } from './region';

function nextStep(user: UserRow, wallets: Wallets | null): OnboardingStep {
  if (user.birthDate === null) return 'birth-date';
  if (user.countryCode === null) return 'country';
  if (user.handle === null) return 'handle';
  if (user.riskAcknowledgedAt === null) return 'risk';
  return wallets === null ? 'wallets' : 'done';
}

export async function describeMe(ctx: ServerContext, user: UserRow): Promise<Me> {
  const wallets = await findAddresses(ctx.db, user.id);
  return {
    ...toPerson(user),
    email: emailOf(user),
    bio: user.bio,
    shareUrl: `${ctx.config.publicUrl}/p/${user.id}`,
    birthDate: user.birthDate,
    countryCode: user.countryCode,
    regionAllowed: isRegionAllowed(ctx.config, user.countryCode),
    riskAcknowledgedAt: user.riskAcknowledgedAt?.toISOString() ?? null,
    activityPublic: user.activityPublic,
    fiatCurrency: user.fiatCurrency,
    status: user.status,
    createdAt: user.createdAt.toISOString(),
    onboardingStep: nextStep(user, wallets),
    wallets,
  };
}

export function accountGone(): ApiError {
  return new ApiError(401, 'unauthorized', 'This account has been deleted.');
}

/** Only a deleted account has no address. */
export function emailOf(user: UserRow): string {
  if (user.email === null) throw accountGone();
  return user.email;
}

/** Matches the user unless a deletion won the race, so that no late write puts a profile back. */
export function isLivingUser(userId: string): SQL | undefined {
  return and(eq(users.id, userId), ne(users.status, 'deleted'));
}
