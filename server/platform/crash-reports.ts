import { captureException, close, initWithoutDefaultIntegrations } from '@sentry/node';

import { scrubReport } from '@core/scrub';

import type { Reporter } from './log';

const FLUSH_MS = 2_000;

/** Sends logged errors to Sentry. Its own integrations stay off: they collect requests and local variables. */
export function startCrashReports(dsn: string): { report: Reporter; stop(): Promise<unknown> } {
  initWithoutDefaultIntegrations({ dsn, beforeSend: scrubReport });
  return {
    report({ type, message, stack }, requestId) {
      const error = Object.assign(new Error(message), { name: type, stack: `${type}\n${stack}` });
      captureException(error, { tags: { requestId } });
    },
    stop: () => close(FLUSH_MS),
  };
}
