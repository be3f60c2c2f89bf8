import { balancesQuerySchema, balancesSchema, positionSchema, ratesSchema } from '@core/api/portfolio';
import { tokenParamsSchema } from '@core/api/token';
import { NETWORK_IDS } from '@core/networks';

import type { RateRule, ServerContext } from '../context';
import type { Area } from '../area';
import { route } from '../platform/route';
import { within } from '../tokens/within';
import { readBalances } from './balances';
import { READ_TIMEOUT_MS } from './holdings';
import { readPosition } from './position';
import { readRates, sampleRates } from './rates';

/** Each of these reads costs calls to the nodes. The app makes about ten a minute. */
const BALANCE_READS: RateRule = { name: 'balance-reads', points: 600, seconds: 60 };
const RATES_EVERY_MS = 10 * 60_000;
const RATES_RETRY_MS = 60_000;

export function portfolioArea(ctx: ServerContext): Area {
  ctx.jobs.every('sample-rates', RATES_EVERY_MS, async () =>
    (await sampleRates(ctx)) ? RATES_EVERY_MS : RATES_RETRY_MS,
  );

  return {
    routes: [
      route(
        {
          method: 'get',
          path: '/balances',
          summary: "Read the user's balances from the chains",
          access: 'account',
          rate: BALANCE_READS,
          query: balancesQuerySchema,
          response: balancesSchema,
        },
        ({ user, query }) => readBalances(ctx, user.id, query.network ? [query.network] : NETWORK_IDS),
      ),
      route(
        {
          method: 'get',
          path: '/tokens/:id/position',
          summary: "Read the user's amount, cost and gain in a token",
          access: 'account',
          rate: BALANCE_READS,
          params: tokenParamsSchema,
          response: positionSchema,
        },
        ({ user, params }) => readPosition(ctx, user.id, ctx.tokens.require(params.id, 'id')),
      ),
      route(
        {
          method: 'get',
          path: '/rates',
          summary: 'Read the currencies on offer and their rates',
          access: 'public',
          response: ratesSchema,
        },
        () => readRates(ctx),
      ),
    ],
    async start() {
      await within(READ_TIMEOUT_MS, sampleRates(ctx)).catch((err: unknown) =>
        ctx.log.warn({ err }, 'starting without fresh exchange rates'),
      );
    },
  };
}
