import { AsyncLocalStorage } from 'node:async_hooks';

import { pino, type Logger } from 'pino';

import type { Config } from '@server/config';

const requestIds = new AsyncLocalStorage<string>();

/** Every line logged during `work` carries the id. */
export function withRequestId<Result>(requestId: string, work: () => Result): Result {
  return requestIds.run(requestId, work);
}

export function createLog(config: Config): Logger {
  return pino({ level: config.logLevel, mixin: () => ({ requestId: requestIds.getStore() }) });
}
