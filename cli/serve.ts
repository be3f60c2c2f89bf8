import { createServer } from '@server/create-server';
import { webApp } from '@server/platform/http/web-app';
import { createLog } from '@server/platform/log';
import { readConfig } from '@server/settings/read-config';
import type { Environment } from '@server/settings/reader';

import { runUntilSignal } from './lifetime';
import { WEB_EXPORT } from './web-export';

export async function serve(env: Environment): Promise<void> {
  const config = readConfig(env);
  const reports =
    config.sentryDsn === null
      ? null
      : (await import('@server/platform/crash-reports')).startCrashReports(config.sentryDsn);
  const log = createLog(config, reports?.report);

  // One stray promise must not end every user's connection.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'unhandled rejection'));
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'crashed');
    void Promise.resolve(reports?.stop()).finally(() => process.exit(1));
  });

  await runUntilSignal(async () => {
    const server = await createServer(config, { log, pages: [webApp(WEB_EXPORT)] });
    log.info({ host: config.host, port: server.port }, 'ready');
    return server;
  });
  log.info('stopped');
  await reports?.stop();
}
