import fs from 'node:fs';

import { expect, it, onTestFinished, vi } from 'vitest';

import { openPglite } from '@server/db/pglite';
import { rateCounters } from '@server/db/schema/platform';

import { temporaryFolder } from '../../support/temporary';

it('syncs each commit to disk, and keeps its folder to itself until it closes', async () => {
  const folder = temporaryFolder();
  onTestFinished(folder.remove);
  const store = await openPglite(folder.path);
  await expect(openPglite(`${folder.path}/.`)).rejects.toThrow('in use by another process');

  const sync = vi.spyOn(fs, 'fsyncSync');
  for (const key of ['a', 'b', 'c']) {
    sync.mockClear();
    await store.db.insert(rateCounters).values({ key, used: 1, resetsAt: new Date() });
    expect(sync).toHaveBeenCalled();
  }
  await store.close();

  const reopened = await openPglite(folder.path);
  expect(await reopened.db.$count(rateCounters)).toBe(3);
  await reopened.close();
});
