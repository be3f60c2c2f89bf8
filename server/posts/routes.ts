import { z } from 'zod';

import { idParamsSchema, pageQuerySchema, tokenIdSchema } from '@core/api/common';
import {
  feedQuerySchema,
  itemPageSchema,
  postRequestSchema,
  postSchema,
  stanceSplitSchema,
  tokenPostsQuerySchema,
  type Post,
} from '@core/api/posts';

import type { RateRule, ServerContext } from '../context';
import { route, type Route } from '../platform/route';
import { requireVisiblePerson } from '../visibility';
import { createItemReader } from './item-reader';
import { tallyVotes } from './votes';
import { deletePost, postNotFound, publishPost } from './write-posts';

const POST_RATE: RateRule = { name: 'post', points: 20, seconds: 60 };

/** Room for 500 of the longest characters, each written out as JSON escapes. */
const MAX_POST_BYTES = 64 * 1024;

const TOKEN_LISTS = {
  everyone: { any: 'token', one: 'tokenStance' },
  following: { any: 'tokenFollowing', one: 'tokenStanceFollowing' },
} as const;

const AUTHOR_LISTS = [
  { path: '/users/:id/posts', list: 'postsBy', summary: 'List a person’s posts' },
  { path: '/users/:id/buys', list: 'buysBy', summary: 'List a person’s buys, if they share them' },
] as const;

const tokenParamsSchema = z.object({ id: tokenIdSchema });

export function postRoutes(ctx: ServerContext): Route[] {
  const readItems = createItemReader(ctx);

  async function readPost(viewerId: string, id: string): Promise<Post> {
    const [post] = (await readItems('one', { viewerId, id, limit: 1 })).items;
    if (post?.kind !== 'post') throw postNotFound();
    return post;
  }

  return [
    route(
      {
        method: 'post',
        path: '/posts',
        summary: 'Publish a post',
        access: 'member',
        body: postRequestSchema,
        response: postSchema,
        status: 201,
        rate: POST_RATE,
        maxBodyBytes: MAX_POST_BYTES,
      },
      async ({ user, body, idempotencyKey }) =>
        readPost(user.id, await publishPost(ctx, user.id, body, idempotencyKey)),
    ),
    route(
      {
        method: 'get',
        path: '/posts/:id',
        summary: 'Read a post',
        access: 'member',
        params: idParamsSchema,
        response: postSchema,
      },
      ({ user, params }) => readPost(user.id, params.id),
    ),
    route(
      {
        method: 'delete',
        path: '/posts/:id',
        summary: 'Delete one of your posts',
        access: 'member',
        params: idParamsSchema,
      },
      ({ user, params }) => deletePost(ctx.db, user.id, params.id),
    ),
    route(
      {
        method: 'get',
        path: '/feed',
        summary: 'List posts and buys, newest first',
        access: 'member',
        query: feedQuerySchema,
        response: itemPageSchema,
      },
      ({ user, query }) => readItems(query.scope, { ...query, viewerId: user.id }),
    ),
    route(
      {
        method: 'get',
        path: '/tokens/:id/posts',
        summary: 'List the posts about a token',
        access: 'member',
        params: tokenParamsSchema,
        query: tokenPostsQuerySchema,
        response: itemPageSchema,
      },
      ({ user, params, query }) =>
        readItems(TOKEN_LISTS[query.scope][query.stance ? 'one' : 'any'], {
          ...query,
          viewerId: user.id,
          tokenId: ctx.tokens.require(params.id, 'id').id,
        }),
    ),
    route(
      {
        method: 'get',
        path: '/tokens/:id/stances',
        summary: 'Count the past week’s stances on a token, one an author',
        access: 'member',
        params: tokenParamsSchema,
        response: stanceSplitSchema,
      },
      ({ user, params }) => tallyVotes(ctx.db, user.id, ctx.tokens.require(params.id, 'id').id, ctx.now()),
    ),
    ...AUTHOR_LISTS.map(({ path, list, summary }) =>
      route(
        {
          method: 'get',
          path,
          summary,
          access: 'member',
          params: idParamsSchema,
          query: pageQuerySchema,
          response: itemPageSchema,
        },
        async ({ user, params, query }) => {
          await requireVisiblePerson(ctx.db, user.id, params.id);
          return readItems(list, { ...query, viewerId: user.id, authorId: params.id });
        },
      ),
    ),
  ];
}
