import { randomUUID } from 'node:crypto';

import { eq, lt, or, sql } from 'drizzle-orm';

import type { Database } from '@server/db/database';
import { jobLeases } from '@server/db/schema/platform';

export const LEASE_MS = 5_000;

export interface Leases {
  /** Renews this process's leases, takes those that have lapsed, and returns the names it now holds. */
  renew(names: readonly string[]): Promise<readonly string[]>;
  releaseAll(): Promise<void>;
}

/** For a database that no other process can open. */
export const SOLE_LEASES: Leases = { renew: async (names) => names, releaseAll: async () => undefined };

/** Leases run on the database's clock, the only one that all processes share. */
export function createLeases(db: Database): Leases {
  const holder = randomUUID();
  const expiresAt = sql`now() + ${`${LEASE_MS} milliseconds`}::interval`;
  return {
    async renew(names) {
      const held = await db
        .insert(jobLeases)
        // Sorted, so that processes lock the rows in one order.
        .values([...names].sort().map((name) => ({ name, holder, expiresAt })))
        .onConflictDoUpdate({
          target: jobLeases.name,
          set: { holder, expiresAt },
          setWhere: sql`${or(eq(jobLeases.holder, holder), lt(jobLeases.expiresAt, sql`now()`))}`,
        })
        .returning({ name: jobLeases.name });
      return held.map(({ name }) => name);
    },
    async releaseAll() {
      await db.delete(jobLeases).where(eq(jobLeases.holder, holder));
    },
  };
}
