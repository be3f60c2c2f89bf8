import fs from 'node:fs';

import { pino } from 'pino';
import { afterAll, expect, it, vi } from 'vitest';

import { openPglite, UPKEEP_MS } from '@server/db/pglite';
import { rateCounters } from '@server/db/schema/platform';

import { temporaryFolder } from '../../support/temporary';

const log = pino({ level: 'warn' });
const folder = temporaryFolder();
afterAll(folder.remove);

it('syncs each commit to disk, and keeps its folder to itself until it closes', async () => {
  const store = await openPglite(folder.path, log);
  await expect(openPglite(`${folder.path}/.`, log)).rejects.toThrow('in use by another process');

  const sync = vi.spyOn(fs, 'fsyncSync');
  for (const key of ['a', 'b', 'c']) {
    sync.mockClear();
    await store.db.insert(rateCounters).values({ key, used: 1, resetsAt: new Date() });
    expect(sync).toHaveBeenCalled();
  }
  await store.close();

  const reopened = await openPglite(folder.path, log);
  expect(await reopened.db.$count(rateCounters)).toBe(3);
  await reopened.close();
});

it('gives back the disk that old writes took', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { db, close } = await openPglite(folder.path, log);
  const logFiles = () =>
    fs.readdirSync(`${folder.path}/data/pg_wal`).filter((name) => /^[\dA-F]{24}$/.test(name));
  await db.execute('create table bulk (filler text)');
  await db.execute("insert into bulk select repeat('x', 1500) from generate_series(1, 50000)");
  await db.execute('drop table bulk');
  expect(logFiles().length).toBeGreaterThan(4);

  vi.advanceTimersByTime(UPKEEP_MS);
  vi.useRealTimers();
  await expect.poll(() => logFiles().length).toBeLessThanOrEqual(3);
  await close();
});
