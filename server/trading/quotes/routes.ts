import { idParamsSchema } from '@core/api/common';
import {
  quoteSchema,
  replacementQuoteRequestSchema,
  swapQuoteRequestSchema,
  withdrawalQuoteRequestSchema,
} from '@core/api/quotes';

import type { RateRule, ServerContext } from '../../context';
import { route, type Route } from '../../platform/route';
import { quoteReplacement } from './replacement-quote';
import { quoteSwap } from './swap-quote';
import { quoteWithdrawal } from './withdrawal-quote';

/** The app asks for a quote as the user types. */
export const QUOTE_RATE: RateRule = { name: 'quotes', points: 600, seconds: 60 };

export function quoteRoutes(ctx: ServerContext): Route[] {
  const quoting = { method: 'post', response: quoteSchema, rate: QUOTE_RATE } as const;
  return [
    route(
      {
        ...quoting,
        path: '/quotes',
        summary: 'Quote a swap',
        access: 'member',
        body: swapQuoteRequestSchema,
      },
      ({ user, body }) => quoteSwap(ctx, user, body),
    ),
    route(
      {
        ...quoting,
        path: '/withdrawals/quotes',
        summary: 'Quote a withdrawal of USDC',
        access: 'account',
        body: withdrawalQuoteRequestSchema,
      },
      ({ user, body }) => quoteWithdrawal(ctx, user.id, body),
    ),
    route(
      {
        ...quoting,
        path: '/trades/:id/replacement-quotes',
        summary: 'Quote a retry or cancel of a withdrawal that timed out',
        access: 'account',
        params: idParamsSchema,
        body: replacementQuoteRequestSchema,
      },
      ({ user, params, body }) => quoteReplacement(ctx, user.id, params.id, body.action),
    ),
  ];
}
