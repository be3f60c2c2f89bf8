import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import type { Paged } from '@core/api/common';

import { invalidInput, parseInput, parseJson } from './input';

/** Makes a list's sort key opaque. Dates become ISO strings. */
export function encodeCursor(key: readonly (string | number | Date)[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Null for the first page. Throws a 400 for a cursor that this list did not hand out. */
export function decodeCursor<Key extends z.ZodType>(
  key: Key,
  cursor: string | undefined,
): z.output<Key> | null {
  if (!cursor) return null;
  try {
    return parseInput(key, parseJson(Buffer.from(cursor, 'base64url'), 'cursor'), 'cursor');
  } catch {
    throw invalidInput('cursor', 'must be the `next` of an earlier page of this list');
  }
}

/** The sort key of a list ordered by a time and then an id. PostgreSQL has no year 0. */
export const timeKeySchema = z.tuple([
  z.iso.datetime({ precision: 3 }).refine((time) => time >= '0001'),
  z.uuid(),
]);

/** Selects the rows past the cursor in a list ordered by a time and an id, both in one direction. */
export function pastCursor(
  cursor: string | undefined,
  time: SQLWrapper,
  id: SQLWrapper,
  order: 'desc' | 'asc' = 'desc',
): SQL | undefined {
  const key = decodeCursor(timeKeySchema, cursor);
  if (!key) return undefined;
  return sql`(${time}, ${id}) ${order === 'desc' ? sql`<` : sql`>`} (${key[0]}::timestamptz, ${key[1]}::uuid)`;
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export function toPage<Row>(
  rows: readonly Row[],
  limit: number,
  keyOf: (row: Row) => readonly (string | number | Date)[],
): Paged<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, next: rows.length > limit && last !== undefined ? encodeCursor(keyOf(last)) : null };
}
