import { idParamsSchema, pagedSchema } from '@core/api/common';
import {
  cancelRequestSchema,
  signRequestSchema,
  tradeListQuerySchema,
  tradeRequestSchema,
  tradeSchema,
  type Trade,
} from '@core/api/trades';

import type { RateRule, ServerContext } from '../../context';
import type { TradeRow } from '../../db/schema/trading';
import { route, type Route } from '../../platform/route';
import { openTrade } from './open-trade';
import { presentTrade } from './present-trade';
import { listTrades, requireTrade } from './read-trades';
import { refreshTrade, rejectTrade, signTrade } from './sign-trade';

/** Shared by the steps of a trade that call a node or the wallet provider. */
export const TRADE_STEP_RATE: RateRule = { name: 'trade-steps', points: 600, seconds: 60 };

export function tradeRoutes(ctx: ServerContext): Route[] {
  const present = (row: TradeRow): Trade => presentTrade(ctx, row);
  const step = { method: 'post', access: 'account', response: tradeSchema, rate: TRADE_STEP_RATE } as const;
  const params = idParamsSchema;
  return [
    route(
      {
        ...step,
        path: '/trades',
        summary: 'Start the trade for a quote',
        body: tradeRequestSchema,
        status: 201,
      },
      ({ user, body }) => openTrade(ctx, user, body).then(present),
    ),
    route(
      { ...step, path: '/trades/:id/refresh', summary: 'Build aged unsigned transactions again', params },
      ({ user, params: { id } }) => refreshTrade(ctx, user.id, id).then(present),
    ),
    route(
      {
        ...step,
        path: '/trades/:id/sign',
        summary: "Sign with a device's stamp, and submit",
        params,
        body: signRequestSchema,
      },
      ({ user, params: { id }, body }) => signTrade(ctx, user, id, body.stamp).then(present),
    ),
    route(
      {
        ...step,
        path: '/trades/:id/cancel',
        summary: 'Reject the signature',
        params,
        body: cancelRequestSchema,
      },
      ({ user, params: { id }, body }) => rejectTrade(ctx, user.id, id, body.reason).then(present),
    ),
    route(
      {
        method: 'get',
        path: '/trades/:id',
        summary: 'Read a trade',
        access: 'account',
        params,
        response: tradeSchema,
      },
      ({ user, params: { id } }) => requireTrade(ctx, user.id, id).then(present),
    ),
    route(
      {
        method: 'get',
        path: '/trades',
        summary: 'List swaps, withdrawals and deposits',
        access: 'account',
        query: tradeListQuerySchema,
        response: pagedSchema(tradeSchema),
      },
      async ({ user, query }) => {
        const { items, next } = await listTrades(ctx, user.id, query);
        return { items: items.map(present), next };
      },
    ),
  ];
}
