import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { SAMPLE_ROUNDS } from '@sandbox/samples/script';

import { apiClient } from '../support/api-client';
import { runCommand, startSandbox } from '../support/command';
import { temporaryFolder } from '../support/temporary';

const stepsThat = (verb: string) => SAMPLE_ROUNDS.flat().filter((step) => verb in step);

it('finishes the sample accounts after a kill in mid-trade, and repeats nothing', async () => {
  const folder = temporaryFolder();
  onTestFinished(() => folder.remove());
  const progress = () => JSON.parse(readFileSync(join(folder.path, 'samples.json'), 'utf8'));

  const killed = runCommand(['sandbox'], {
    PORT: '0',
    DATA_DIR: folder.path,
    SANDBOX_MARKET: 'off',
    LOG_LEVEL: 'info',
  });
  await killed.printed(/\/api\/trades\/:id\/sign/).finally(() => killed.stop('SIGKILL'));
  expect(progress().roundsDone).toBeLessThan(SAMPLE_ROUNDS.length);

  const sandbox = await startSandbox(folder.path);
  try {
    const { items } = (await apiClient(sandbox.url, progress().cast.sample_owl.sessionToken).get('/feed'))
      .body;
    expect(items.filter((item) => item.kind === 'post')).toHaveLength(stepsThat('posts').length);
    expect(items.filter((item) => item.kind === 'buy')).toHaveLength(stepsThat('buys').length);
    expect(items.filter((item) => !item.author.isSample)).toEqual([]);
  } finally {
    await sandbox.stop();
  }
}, 180_000);
