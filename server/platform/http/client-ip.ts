import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** The caller's address. Anything in `X-Forwarded-For` beyond the trusted proxies' entries is the caller's word. */
export function clientIp(c: Context, trustedProxies: number): string {
  const peer = getConnInfo(c).remote.address ?? 'unknown';
  if (trustedProxies === 0) return peer;
  return c.req.header('x-forwarded-for')?.split(',').at(-trustedProxies)?.trim() ?? peer;
}
