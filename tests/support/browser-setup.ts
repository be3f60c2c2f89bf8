import { mkdirSync, writeFileSync } from 'node:fs';

import type { TestProject } from 'vitest/node';

import { findChromium } from './chromium';
import { startSandbox } from './command';
import { temporaryFolder } from './temporary';

/** Starts the one sandbox that all browser tests share, unless TEST_SANDBOX_URL names a running one. */
export default async function setUp(project: TestProject) {
  project.provide('chromiumPath', findChromium());
  if (process.env.TEST_SANDBOX_URL) return project.provide('sandboxUrl', process.env.TEST_SANDBOX_URL);
  const folder = temporaryFolder();
  const sandbox = await startSandbox(folder.path);
  project.provide('sandboxUrl', sandbox.url);
  return async () => {
    await sandbox.stop();
    mkdirSync('test-results', { recursive: true });
    writeFileSync('test-results/sandbox.log', sandbox.output());
    folder.remove();
  };
}
