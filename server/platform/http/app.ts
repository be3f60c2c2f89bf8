import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { Hono, type MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';

import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

import { ApiError } from '../api-error';
import { toApiError } from '../failure';
import { withRequestId } from '../log';
import { RateLimitError, type Throttle } from '../rate-limits';
import { describeApi } from './openapi';
import { serveRoute } from './serve-route';

/** Logs the route's pattern and never the URL, which can hold what a user searched for. */
function observe({ log, now }: ServerContext): MiddlewareHandler {
  return (c, next) => {
    const requestId = randomUUID();
    const started = performance.now();
    return withRequestId(requestId, async () => {
      await next();
      const { headers, status } = c.res;
      headers.set('X-Request-Id', requestId);
      headers.set('X-Server-Time', now().toISOString());
      headers.set('X-Content-Type-Options', 'nosniff');
      headers.set('X-Frame-Options', 'DENY');
      if (!headers.has('Referrer-Policy')) headers.set('Referrer-Policy', 'same-origin');
      if (!headers.has('Cache-Control')) headers.set('Cache-Control', 'no-store');
      const ms = Number((performance.now() - started).toFixed(2));
      log.info({ method: c.req.method, route: routePath(c), status, ms }, 'request');
    });
  };
}

/** `fallback` gets whatever no area serves outside `/api`. */
export function createApp(
  ctx: ServerContext,
  areas: readonly Area[],
  throttle: Throttle,
  fallback: readonly Hono[],
): Hono {
  const app = new Hono();
  app.use(observe(ctx));
  app.onError((error, c) => {
    const refusal =
      error instanceof HTTPException && error.status < 500
        ? new ApiError(error.status, 'invalid_request', error.message || 'The request was refused.')
        : toApiError(error, ctx.log);
    if (refusal instanceof RateLimitError) c.header('Retry-After', String(refusal.retryAfterSeconds));
    return c.json({ error: { code: refusal.code, message: refusal.message } }, refusal.status);
  });

  app.get('/healthz', (c) => c.json({ status: 'ok' }));
  app.get('/readyz', async (c) => {
    await ctx.db.execute(sql`select 1`);
    return c.json({ status: 'ready' });
  });

  const routes = areas.flatMap((area) => area.routes ?? []);
  let openApi: object | undefined;
  app.get('/api/openapi.json', (c) => c.json((openApi ??= describeApi(routes, ctx.config.publicUrl))));
  for (const route of routes) {
    app.on(route.method, `/api${route.path}`, (c) => serveRoute(ctx, throttle, route, c));
  }
  app.all('/api/*', () => {
    throw new ApiError(404, 'not_found', 'There is no such API call. /api/openapi.json lists them.');
  });

  for (const pages of [...areas.flatMap((area) => area.pages ?? []), ...fallback]) app.route('/', pages);
  return app;
}
