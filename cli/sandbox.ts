import { resolve } from 'node:path';

import { z } from 'zod';

import { launchSandbox } from '@sandbox/launch';
import { webApp } from '@server/platform/http/web-app';
import { readAddress } from '@server/settings/read-config';
import { readSettings, type Environment } from '@server/settings/reader';
import { logLevel, origin } from '@server/settings/values';

import { onNpmGone, runUntilSignal } from './lifetime';
import { WEB_EXPORT } from './web-export';

const onOrOff = z.stringbool({ error: 'must be on or off' });

export async function sandbox(env: Environment): Promise<void> {
  const options = readSettings(env, (settings) => ({
    ...readAddress(settings),
    dataDir: resolve(settings.optional('DATA_DIR', z.string()) ?? '.data'),
    publicUrl: settings.optional('SANDBOX_PUBLIC_URL', origin),
    market: settings.optional('SANDBOX_MARKET', onOrOff) ?? true,
    samples: settings.optional('SANDBOX_SAMPLES', onOrOff) ?? true,
    logLevel: settings.optional('LOG_LEVEL', logLevel) ?? 'warn',
  }));
  // A kill is answered with an immediate end, so that the next start finds the ports free.
  onNpmGone(() => process.exit(1));

  await runUntilSignal(async () => {
    const running = await launchSandbox({
      ...options,
      webApp: webApp(WEB_EXPORT),
      onProgress: (step) => console.log(`${step}…`),
      onLoss(what) {
        console.error(`${what} has stopped, so the sandbox is stopping. Start it again to carry on.`);
        process.exitCode = 1;
        process.kill(process.pid, 'SIGTERM');
      },
    });
    console.log(`Sign-in codes and test funds are at ${running.url}/sandbox`);
    console.log(`Ready: ${running.url}`);
    return running;
  });
}
