import type { Logger } from 'pino';

import { isDatabaseOutage } from '@server/db/outage';

import { ApiError } from './api-error';

/** Decides what a caller is told about an error. The cause of a fault goes to the log alone. */
export function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError) {
    if (error.status >= 500) log.warn({ err: error }, 'a dependency failed');
    return error;
  }
  if (isDatabaseOutage(error)) {
    log.warn({ err: error }, 'the database is unreachable');
    return new ApiError(503, 'unavailable', 'The service is briefly unavailable. Try again in a moment.');
  }
  log.error({ err: error }, 'unexpected failure');
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}
