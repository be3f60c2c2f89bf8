import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { jobLeases } from '@server/db/schema/platform';
import { createLeases } from '@server/platform/leases';

import { findPostgres, startPostgres } from '../../support/postgres';
import { startTestServer, type TestServer } from '../../support/server';

describe.runIf(findPostgres())('two servers on one PostgreSQL', () => {
  const runs: string[] = [];
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  let first: TestServer;
  let second: TestServer;

  const start = (name: string) =>
    startTestServer({
      runJobs: true,
      config: { database: { kind: 'postgres', url: postgres.url }, logLevel: 'silent' },
      extraAreas: [({ jobs }) => (jobs.every('probe', 3_600_000, async () => void runs.push(name)), {})],
    });

  beforeAll(async () => {
    postgres = await startPostgres();
    first = await start('first');
    second = await start('second');
  });
  afterAll(async () => {
    await second.stop();
    await postgres.stop();
  });

  it('carries events of any size across, once each and whole', async () => {
    const user = await second.createUser();
    const client = await user.connect();
    const crowd = Array.from({ length: 5_000 }, () => crypto.randomUUID());
    const texts = [1, 2_000, 30_000].map((count) => '🚀'.repeat(count));
    await Promise.all(
      texts.map((text) => first.ctx.events.send([...crowd, user.id], { type: 'bulk', text } as never)),
    );
    await first.ctx.events.disconnect(user.id, user.sessionId);
    expect(await client.closed).toBe(4401);
    expect(client.frames.flatMap(({ text }) => text ?? []).sort()).toEqual(texts);
  });

  it('shares one count for a rate rule', async () => {
    const rule = { name: 'shared', points: 5, seconds: 60 };
    const tries = [first, second].flatMap(({ ctx }) =>
      Array.from({ length: 10 }, () => ctx.limits.consume(rule, 'key')),
    );
    expect((await Promise.allSettled(tries)).filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  });

  it('runs a job in one process, whichever wakes it', async () => {
    await second.ctx.jobs.wake('probe');
    await expect.poll(() => runs).toEqual(['first', 'first']);
  });

  it("passes on a dead holder's lease only once it has lapsed", async () => {
    const [dead, alive] = [createLeases(first.db), createLeases(second.db)];
    expect(await dead.renew(['lease'])).toEqual(['lease']);
    expect(await alive.renew(['lease'])).toEqual([]);
    await first.db
      .update(jobLeases)
      .set({ expiresAt: sql`now() - interval '1 second'` })
      .where(sql`name = 'lease'`);
    expect(await alive.renew(['lease'])).toEqual(['lease']);
    expect(await dead.renew(['lease'])).toEqual([]);
  });

  it('keeps its whole pool and its events through database restarts in mid-transaction', async () => {
    const user = await second.createUser();
    for (let round = 0; round < 2; round++) {
      const watcher = await user.connect();
      // Once its sign-in queries are over, only the return of the event bus closes it.
      await watcher.flush();
      const slow = () => second.db.transaction((tx) => tx.execute(sql`select pg_sleep(5)`));
      const interrupted = Promise.allSettled(Array.from({ length: 10 }, slow));
      await postgres.down();
      await interrupted;
      await postgres.up();
      expect(await watcher.closed).toBe(1013);
    }
    const client = await user.connect();
    await first.ctx.events.send([user.id], { type: 'account.changed' });
    await client.next('account.changed');
    await expect
      .poll(() => (second.db as any).$client.totalCount - (second.db as any).$client.idleCount)
      .toBe(0);
  });

  it('hands its jobs over when it stops', async () => {
    await first.stop();
    await expect.poll(() => runs).toContain('second');
  });
});
