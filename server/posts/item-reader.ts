import { PAGE_SIZE } from '@core/api/common';
import type { ItemPage } from '@core/api/posts';
import type { Stance } from '@core/post-rules';

import type { ServerContext } from '../context';
import { encodeCursor } from '../platform/cursor';
import { seqBefore, toSeqPage, type PageRequest } from '../visibility/paging';
import { prepareItemList, type ItemList, type ItemStatement } from './item-queries';
import { presentItem } from './present-item';

/** A statement's row limit is part of its text, or PostgreSQL would plan it afresh on every call. */
const STATEMENT_SIZES = [5, PAGE_SIZE.standard];

/** Stands for a viewer who is not signed in: nobody has this id, so it has no blocks. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

export interface ItemRequest extends PageRequest {
  readonly viewerId: string | null;
  readonly id?: string;
  readonly authorId?: string;
  readonly tokenId?: string;
  readonly stance?: Stance | undefined;
}

export type ItemReader = (list: ItemList, request: ItemRequest) => Promise<ItemPage>;

/** The only way that posts and buys are read for display. A page is one query. */
export function createItemReader(ctx: Pick<ServerContext, 'db' | 'tokens'>): ItemReader {
  const statements = new Map<string, ItemStatement>();
  return async (list, request) => {
    const size = STATEMENT_SIZES.find((candidate) => candidate >= request.limit) ?? PAGE_SIZE.max;
    const key = `${list}:${size}`;
    const statement = statements.get(key) ?? prepareItemList(ctx.db, list, size + 1);
    statements.set(key, statement);
    const viewerId = request.viewerId ?? NOBODY;
    const rows = await statement.execute({ ...request, viewerId, before: seqBefore(request.cursor) });
    const page = toSeqPage(rows, request.limit, (row) => presentItem(row, viewerId, ctx.tokens));
    return { ...page, start: rows[0] ? encodeCursor([rows[0].seq + 1]) : null };
  };
}
