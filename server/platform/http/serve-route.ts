import type { Context } from 'hono';
import { z } from 'zod';

import type { ServerContext } from '@server/context';

import { findCaller, requireAccess } from '../access';
import { ApiError } from '../api-error';
import { invalidInput, parseInput } from '../input';
import type { Throttle } from '../rate-limits';
import type { Route } from '../route';
import { readBytes, readJson } from './body';
import { clientIp } from './client-ip';

export const idempotencyKeySchema = z.string().min(1).max(128).optional();

/** Hono passes on text that it cannot decode as it is, which would then be read as what the user meant. */
function refuseBadEncoding(c: Context, route: Route): void {
  const { pathname, search } = new URL(c.req.url);
  const names = `/api${route.path}`.split('/');
  const parts = [
    ...pathname.split('/').map((part, at) => [names[at]?.replace(':', ''), part]),
    ...search
      .slice(1)
      .split('&')
      .map((pair) => [pair.split('=')[0], pair]),
  ];
  for (const [name, part = ''] of parts) {
    try {
      decodeURIComponent(part);
    } catch {
      throw invalidInput(name || 'url', 'has broken percent-encoding');
    }
  }
}

async function readBody(c: Context, { upload, body, maxBodyBytes }: Route): Promise<unknown> {
  if (!upload) return body && parseInput(body, await readJson(c, maxBodyBytes), 'body');
  if (!upload.includes(c.req.header('content-type')?.split(';')[0]?.trim().toLowerCase() ?? '')) {
    throw new ApiError(415, 'unsupported_type', `Content-Type: must be one of ${upload.join(', ')}`);
  }
  return readBytes(c, maxBodyBytes);
}

/** Takes a request through access, validation and limits to the route's handler. */
export async function serveRoute(
  ctx: ServerContext,
  throttle: Throttle,
  route: Route,
  c: Context,
): Promise<Response> {
  const token = /^Bearer +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
  const caller = token === undefined ? null : await findCaller(ctx, token);
  const ip = clientIp(c, ctx.config.trustedProxies);
  await throttle(caller?.user.id ?? ip);
  requireAccess(ctx, route.access, caller);

  refuseBadEncoding(c, route);
  const input = {
    ...(caller ?? { user: null, sessionId: null }),
    params: route.params && parseInput(route.params, c.req.param(), 'path'),
    query: route.query && parseInput(route.query, c.req.query(), 'query'),
    body: await readBody(c, route),
    idempotencyKey:
      parseInput(idempotencyKeySchema, c.req.header('idempotency-key'), 'Idempotency-Key') ?? null,
    ip,
  };
  if (route.rate) await ctx.limits.consume(route.rate, caller?.user.id ?? ip);

  const result = await route.handle(input);
  return route.response ? c.json(route.response.parse(result), route.status ?? 200) : c.body(null, 204);
}
