import { AsyncLocalStorage } from 'node:async_hooks';

import { levels, pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';

import { scrubText } from '@core/scrub';
import type { Config } from '@server/config';

import { explainError } from './explain-error';

const SECRET_FIELDS = ['email', 'token', 'sessionToken', 'authorization', 'stamp', 'secret', 'birthDate'];

const requestIds = new AsyncLocalStorage<string>();

/** All that is logged or reported of an error. Its other properties can hold requests and query parameters. */
export interface LoggedError {
  readonly type: string;
  readonly message: string;
  readonly stack: string;
}

export type Reporter = (error: LoggedError, requestId: string | undefined) => void;

/** Every line logged during `work` carries the id. */
export function withRequestId<Result>(requestId: string, work: () => Result): Result {
  return requestIds.run(requestId, work);
}

function toLoggedError(error: unknown): LoggedError {
  const message = explainError(error);
  if (!(error instanceof Error)) return { type: typeof error, message, stack: '' };
  const frames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? [];
  return { type: error.name, message, stack: frames.join('\n') };
}

/** JSON lines on standard output. Whatever is logged as an error with an `err` also goes to `report`. */
export function createLog(
  { logLevel }: Pick<Config, 'logLevel'>,
  report?: Reporter,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level: logLevel,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      mixin: () => ({ requestId: requestIds.getStore() }),
      serializers: { err: toLoggedError, error: toLoggedError, msg: (text) => scrubText(String(text)) },
      redact: SECRET_FIELDS.flatMap((field) => [field, `*.${field}`]),
      hooks: {
        logMethod(args, write, level) {
          const [fields] = args;
          if (level >= Number(levels.values.error) && fields instanceof Object && 'err' in fields) {
            report?.(toLoggedError(fields.err), requestIds.getStore());
          }
          write.apply(this, args);
        },
      },
    },
    destination,
  );
}
