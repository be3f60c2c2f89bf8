import { pagedSchema } from '@core/api/common';
import {
  chartQuerySchema,
  chartSchema,
  tokenListQuerySchema,
  tokenParamsSchema,
  tokenSchema,
} from '@core/api/token';

import type { ServerContext } from '../context';
import { route, type Route } from '../platform/route';
import { readChart } from './candles';

export function tokenRoutes({ tokens, db, now }: ServerContext): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/tokens',
        summary: 'List or search the catalogue',
        access: 'public',
        query: tokenListQuerySchema,
        response: pagedSchema(tokenSchema),
      },
      async ({ query }) => {
        const page = tokens.search(query.q, query.network, Number(query.cursor ?? 0), query.limit);
        return { items: page.tokens.map(tokens.present), next: page.next?.toString() ?? null };
      },
    ),
    route(
      {
        method: 'get',
        path: '/tokens/:id',
        summary: 'Read a token and its price',
        access: 'public',
        params: tokenParamsSchema,
        response: tokenSchema,
      },
      async ({ params }) => tokens.present(tokens.require(params.id, 'id')),
    ),
    route(
      {
        method: 'get',
        path: '/tokens/:id/candles',
        summary: "Read a token's price chart",
        access: 'public',
        params: tokenParamsSchema,
        query: chartQuerySchema,
        response: chartSchema,
      },
      async ({ params, query }) => readChart(db, tokens.require(params.id, 'id').id, query.range, now()),
    ),
  ];
}
