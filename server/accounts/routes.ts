import {
  birthDateRequestSchema,
  codeRequestSchema,
  countryRequestSchema,
  deletionRequestSchema,
  freshCodeRequestSchema,
  meChangesSchema,
  meSchema,
  signedInSchema,
  signInRequestSchema,
} from '@core/api/account';

import type { RateRule, ServerContext } from '../context';
import { type Route, route } from '../platform/route';
import { setBirthDate } from './age';
import { acknowledgeRisk, changeMe, setCountry } from './changes';
import { deleteAccount, requireNoOpenTrades } from './deletion';
import { sendCode } from './email-codes';
import { describeMe, emailOf } from './me';
import { requestSignInCode, signIn, signOut } from './sign-in';

const PROFILE_CHANGES: RateRule = { name: 'profile-changes', points: 60, seconds: 60 };

export function sessionRoutes(ctx: ServerContext): Route[] {
  return [
    route(
      {
        method: 'post',
        path: '/auth/codes',
        summary: 'E-mail a sign-in code',
        access: 'public',
        body: codeRequestSchema,
      },
      ({ body, ip }) => requestSignInCode(ctx, body.email, ip),
    ),
    route(
      {
        method: 'post',
        path: '/auth/sessions',
        summary: 'Sign in or sign up with a code',
        access: 'public',
        body: signInRequestSchema,
        response: signedInSchema,
        status: 201,
      },
      ({ body }) => signIn(ctx, body),
    ),
    route(
      { method: 'delete', path: '/auth/session', summary: 'Sign out', access: 'session' },
      ({ user, sessionId }) => signOut(ctx, user.id, sessionId),
    ),
  ];
}

export function meRoutes(ctx: ServerContext): Route[] {
  const own = { access: 'session', response: meSchema } as const;
  return [
    route({ ...own, method: 'get', path: '/me', summary: 'Read your own record' }, ({ user }) =>
      describeMe(ctx, user),
    ),
    route(
      {
        ...own,
        method: 'patch',
        path: '/me',
        summary: 'Change your profile or settings',
        body: meChangesSchema,
        rate: PROFILE_CHANGES,
      },
      async ({ user, body }) => describeMe(ctx, await changeMe(ctx, user, body)),
    ),
    route(
      {
        ...own,
        method: 'put',
        path: '/me/birth-date',
        summary: 'Give your birth date, once',
        body: birthDateRequestSchema,
      },
      async ({ user, body }) => describeMe(ctx, await setBirthDate(ctx, user, body.birthDate)),
    ),
    route(
      {
        ...own,
        method: 'put',
        path: '/me/country',
        summary: 'Give your country when the device reports none',
        body: countryRequestSchema,
      },
      async ({ user, body }) => describeMe(ctx, await setCountry(ctx, user, body.countryCode)),
    ),
    route(
      { ...own, method: 'put', path: '/me/risk-notice', summary: 'Acknowledge the risk notice' },
      async ({ user }) => describeMe(ctx, await acknowledgeRisk(ctx, user)),
    ),
    route(
      {
        method: 'post',
        path: '/me/codes',
        summary: 'E-mail a fresh code for an export or a deletion',
        access: 'session',
        body: freshCodeRequestSchema,
      },
      async ({ user, body }) => {
        if (body.purpose === 'delete') await requireNoOpenTrades(ctx.db, user.id);
        await sendCode(ctx, emailOf(user), body.purpose);
      },
    ),
    route(
      {
        method: 'post',
        path: '/me/deletion',
        summary: 'Delete your account',
        access: 'session',
        body: deletionRequestSchema,
      },
      ({ user, body }) => deleteAccount(ctx, user, body.code),
    ),
  ];
}
