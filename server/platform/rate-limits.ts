import { createHash } from 'node:crypto';

import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { lte, sql } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import type { RateLimits, ServerContext } from '@server/context';
import { rateCounters } from '@server/db/schema/platform';

import { ApiError } from './api-error';

const PRUNE_MS = 10 * 60_000;

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number) {
    const seconds = Math.max(1, Math.ceil(waitMs / 1000));
    const wait = formatDistanceStrict(0, seconds * 1000, { roundingMethod: 'ceil' });
    super(429, 'rate_limited', `Too many tries. Try again in ${wait}.`);
    this.retryAfterSeconds = seconds;
  }
}

/** Fixed windows, counted in the database so that every process sees one count. */
export function createRateLimits({ db, now, jobs }: Pick<ServerContext, 'db' | 'now' | 'jobs'>): RateLimits {
  jobs.every('rate-limits.prune', PRUNE_MS, async () => {
    await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now()));
  });
  return {
    async consume(rule, key) {
      const time = now();
      const lapsed = lte(rateCounters.resetsAt, time);
      const [counter] = await db
        .insert(rateCounters)
        .values({
          key: createHash('sha256').update(`${rule.name}:${key}`).digest('base64url'),
          used: 1,
          resetsAt: new Date(time.getTime() + rule.seconds * 1000),
        })
        .onConflictDoUpdate({
          target: rateCounters.key,
          set: {
            used: sql`case when ${lapsed} then 1 else ${rateCounters.used} + 1 end`,
            resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounters.resetsAt} end`,
          },
        })
        .returning();
      if (counter && counter.used > rule.points) {
        throw new RateLimitError(counter.resetsAt.getTime() - time.getTime());
      }
    },
  };
}

/** Throws a 429 once a key is past its share. */
export type Throttle = (key: string) => Promise<void>;

/** The limit on all of a caller's traffic. It is counted in memory, so that a flood costs no writes. */
export function createThrottle(perMinute: number): Throttle {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return async (key) => {
    await limiter.consume(key).catch((refusal: unknown) => {
      throw refusal instanceof RateLimiterRes ? new RateLimitError(refusal.msBeforeNext) : refusal;
    });
  };
}
