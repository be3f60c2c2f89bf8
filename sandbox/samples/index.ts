import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createDeviceKey, type DeviceKey } from '@core/stamp';

import { callApi } from '../api-call';
import { signUp, type SandboxUser } from '../users';
import { SAMPLE_ACCOUNTS, SAMPLE_ROUNDS, type SampleHandle } from './script';
import { takeStep, type Cast } from './steps';

/** The server labels accounts at this domain as samples, when its configuration names it. */
export const SAMPLE_EMAIL_DOMAIN = 'sample.invalid';

interface Progress {
  /** Stands for the samples' phone. Saved before it is enrolled, or a kill would lock them out. */
  readonly deviceKey: DeviceKey;
  cast: Partial<Cast>;
  roundsDone: number;
}

export interface SampleOptions {
  /** The sandbox's own address, with its controls. */
  readonly baseUrl: string;
  readonly dataDir: string;
}

async function createAccount(
  baseUrl: string,
  handle: SampleHandle,
  deviceKey: DeviceKey,
): Promise<SandboxUser> {
  const user = await signUp({ baseUrl }, { handle, email: `${handle}@${SAMPLE_EMAIL_DOMAIN}`, deviceKey });
  await callApi(`${baseUrl}/api/me`, 'PATCH', SAMPLE_ACCOUNTS[handle], user.sessionToken);
  return user;
}

/**
 * Gives a new sandbox its sample accounts, with their trades and posts. After a kill it carries on where
 * it stopped, and once it has finished it only reads one file.
 */
export async function seedSamples(options: SampleOptions): Promise<void> {
  const file = join(options.dataDir, 'samples.json');
  const progress: Progress = existsSync(file)
    ? JSON.parse(await readFile(file, 'utf8'))
    : { deviceKey: createDeviceKey(), cast: {}, roundsDone: 0 };
  if (progress.roundsDone >= SAMPLE_ROUNDS.length) return;

  async function save(): Promise<void> {
    await writeFile(`${file}.new`, JSON.stringify(progress), { mode: 0o600, flush: true });
    await rename(`${file}.new`, file);
  }
  await mkdir(options.dataDir, { recursive: true });
  await save();

  for (const handle of Object.keys(SAMPLE_ACCOUNTS) as SampleHandle[]) {
    if (progress.cast[handle]) continue;
    progress.cast = {
      ...progress.cast,
      [handle]: await createAccount(options.baseUrl, handle, progress.deviceKey),
    };
    await save();
  }

  for (const [round, steps] of SAMPLE_ROUNDS.entries()) {
    if (round < progress.roundsDone) continue;
    await Promise.all(steps.map((step) => takeStep(options.baseUrl, progress.cast as Cast, step)));
    progress.roundsDone = round + 1;
    await save();
  }
}
