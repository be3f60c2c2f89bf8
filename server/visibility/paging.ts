import { z } from 'zod';

import type { Paged } from '@core/api/common';

import { decodeCursor, toPage } from '../platform/cursor';

export interface PageRequest {
  readonly cursor?: string | undefined;
  readonly limit: number;
}

const seqKeySchema = z.tuple([z.int()]);

/** Social lists run from the newest arrival down, and a cursor holds the last `seq` already sent. */
export function seqBefore(cursor: string | undefined): number {
  return decodeCursor(seqKeySchema, cursor)?.[0] ?? Number.MAX_SAFE_INTEGER;
}

export function toSeqPage<Row extends { seq: number }, Item>(
  rows: readonly Row[],
  limit: number,
  present: (row: Row) => Item,
): Paged<Item> {
  const { items, next } = toPage(rows, limit, (row) => [row.seq]);
  return { items: items.map(present), next };
}
