import { idParamsSchema, pagedSchema, pageQuerySchema } from '@core/api/common';
import { avatarResponseSchema, peopleQuerySchema, profileSchema } from '@core/api/profiles';
import { personSchema } from '@core/api/user';
import { AVATAR_LIMITS } from '@core/avatars';

import type { RateRule, ServerContext } from '../context';
import { route, type Route } from '../platform/route';
import { normaliseAvatar, setAvatar } from './avatars';
import { listBlocked, listFollows, requireProfile, searchPeople } from './people';
import { block, follow, unblock, unfollow } from './relations';

const FOLLOW_RATE: RateRule = { name: 'follow', points: 600, seconds: 60 };
const BLOCK_RATE: RateRule = { name: 'block', points: 120, seconds: 60 };
const AVATAR_RATE: RateRule = { name: 'avatar', points: 20, seconds: 600 };

const RELATION_CHANGES = [
  { method: 'put', path: '/users/:id/follow', summary: 'Follow a person', rate: FOLLOW_RATE, change: follow },
  {
    method: 'delete',
    path: '/users/:id/follow',
    summary: 'Stop following',
    rate: FOLLOW_RATE,
    change: unfollow,
  },
  { method: 'put', path: '/users/:id/block', summary: 'Block a person', rate: BLOCK_RATE, change: block },
  {
    method: 'delete',
    path: '/users/:id/block',
    summary: 'Lift your block',
    rate: BLOCK_RATE,
    change: unblock,
  },
] as const;

const FOLLOW_LISTS = [
  { side: 'followers', summary: 'List a person’s followers' },
  { side: 'following', summary: 'List whom a person follows' },
] as const;

const profilePageSchema = pagedSchema(profileSchema);

export function profileRoutes(ctx: ServerContext): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/users',
        summary: 'Find people by the start of their handle or name',
        access: 'member',
        query: peopleQuerySchema,
        response: profilePageSchema,
      },
      ({ user, query }) => searchPeople(ctx, user.id, query),
    ),
    route(
      {
        method: 'get',
        path: '/users/:id',
        summary: 'Read a profile',
        access: 'member',
        params: idParamsSchema,
        response: profileSchema,
      },
      ({ user, params }) => requireProfile(ctx, user.id, params.id),
    ),
    ...FOLLOW_LISTS.map(({ side, summary }) =>
      route(
        {
          method: 'get',
          path: `/users/:id/${side}`,
          summary,
          access: 'member',
          params: idParamsSchema,
          query: pageQuerySchema,
          response: profilePageSchema,
        },
        ({ user, params, query }) => listFollows(ctx, user.id, params.id, side, query),
      ),
    ),
    ...RELATION_CHANGES.map(({ change, ...declaration }) =>
      route({ ...declaration, access: 'member', params: idParamsSchema }, ({ user, params }) =>
        change(ctx, user.id, params.id.toLowerCase()),
      ),
    ),
    route(
      {
        method: 'get',
        path: '/me/blocked',
        summary: 'List the people you have blocked',
        access: 'member',
        query: pageQuerySchema,
        response: pagedSchema(personSchema),
      },
      ({ user, query }) => listBlocked(ctx.db, user.id, query),
    ),
    route(
      {
        method: 'put',
        path: '/me/avatar',
        summary: 'Upload your avatar',
        access: 'member',
        upload: ['image/jpeg', 'image/png', 'image/webp', 'image/gif'],
        maxBodyBytes: AVATAR_LIMITS.megabytes * 1024 * 1024,
        response: avatarResponseSchema,
        rate: AVATAR_RATE,
      },
      async ({ user, body }) => ({
        avatarUrl: await setAvatar(ctx.db, user.id, await normaliseAvatar(body)),
      }),
    ),
    route(
      { method: 'delete', path: '/me/avatar', summary: 'Go back to the generated avatar', access: 'member' },
      async ({ user }) => void (await setAvatar(ctx.db, user.id, null)),
    ),
  ];
}
