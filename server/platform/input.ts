import type { z } from 'zod';

import { ApiError } from './api-error';

export const MAX_NESTING = 8;

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export function invalidInput(field: string, problem: string): ApiError {
  return new ApiError(400, 'invalid_request', `${field.slice(0, 80)}: ${problem.slice(0, 300)}`);
}

function refuseUnstorable(value: unknown, path: readonly string[], whole: string): void {
  if (typeof value === 'string' && UNSTORABLE.test(value)) {
    throw invalidInput(path.join('.') || whole, 'holds a NUL or a broken character');
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_NESTING) {
    throw invalidInput(path[0] ?? whole, `is nested more than ${MAX_NESTING} levels deep`);
  }
  for (const [key, inner] of Object.entries(value)) refuseUnstorable(inner, [...path, key], whole);
}

/** Parses untrusted input, or throws a 400 that names the field. `whole` names the input itself. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  whole: string,
): z.output<Schema> {
  refuseUnstorable(value, [], whole);
  const result = schema.safeParse(value, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalidInput(issue?.path.join('.') || whole, issue?.message ?? 'is not valid');
}

export function parseJson(bytes: Uint8Array, whole: string): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw invalidInput(whole, 'is not valid JSON in UTF-8');
  }
}
