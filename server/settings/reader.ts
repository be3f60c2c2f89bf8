import type { z } from 'zod';

import { StartError } from '@server/platform/start-error';

export type Environment = Readonly<Record<string, string | undefined>>;

export interface Settings {
  required<Value>(name: string, schema: z.ZodType<Value, string>): Value;
  /** Null when it is unset or blank. */
  optional<Value>(name: string, schema: z.ZodType<Value, string>): Value | null;
}

/**
 * Builds a value from the environment, or throws one error that lists every problem. While there are
 * problems, `build` sees undefined in those settings' place. No message repeats a value: it may be secret.
 */
export function readSettings<Result>(env: Environment, build: (settings: Settings) => Result): Result {
  const problems: string[] = [];

  function required<Value>(name: string, schema: z.ZodType<Value, string>): Value {
    const text = env[name]?.trim();
    if (!text) {
      problems.push(`${name} is not set`);
      return undefined as Value;
    }
    const { data, error } = schema.safeParse(text);
    for (const { path, message } of error?.issues ?? []) {
      problems.push(`${name}${typeof path[0] === 'number' ? `, entry ${path[0] + 1},` : ''} ${message}`);
    }
    return data as Value;
  }

  const result = build({
    required,
    optional: (name, schema) => (env[name]?.trim() ? required(name, schema) : null),
  });
  if (problems.length > 1) {
    throw new StartError([`The configuration has ${problems.length} problems:`, ...problems].join('\n  '));
  }
  if (problems[0]) throw new StartError(problems[0]);
  return result;
}
