import { Hono } from 'hono';

import { isNetworkId, NETWORK_IDS, type NetworkId } from '@core/networks';

import type { ServerContext } from '../context';
import type { Area } from '../area';
import { pruneCandles } from './candles';
import { LOGO_FILES } from './logos';
import { tokenRoutes } from './routes';
import { loadPrices, PRICES_SIGNAL, samplePrices } from './sampler';
import { within } from './within';

const PRUNE_EVERY_MS = 10 * 60_000;
/** How long the start waits for a node. After that its network has no prices until it answers. */
const FIRST_SAMPLE_MS = 5_000;

const samplingJob = (networkId: NetworkId): string => `sample-prices-${networkId}`;

export function tokensArea(ctx: ServerContext): Area {
  const warn = (networkId: NetworkId) => (err: unknown) =>
    ctx.log.warn({ err, networkId }, 'prices could not be refreshed');

  for (const networkId of NETWORK_IDS) {
    ctx.jobs.every(samplingJob(networkId), ctx.config.priceSampleMs, () => samplePrices(ctx, networkId));
  }
  ctx.jobs.every('prune-candles', PRUNE_EVERY_MS, () => pruneCandles(ctx.db, ctx.now()));
  ctx.events.onSignal(PRICES_SIGNAL, (networkId) => {
    if (isNetworkId(networkId)) loadPrices(ctx, networkId).catch(warn(networkId));
  });
  ctx.hooks.tradeConfirmed.push(async (_tx, { purpose, networkId }) => {
    // Not awaited: waking needs the database, and the hook runs inside a transaction.
    if (purpose === 'swap' || purpose === 'gas') ctx.jobs.wake(samplingJob(networkId)).catch(warn(networkId));
  });

  return {
    routes: tokenRoutes(ctx),
    pages: new Hono().get('/logos/:file', (c) => {
      const image = LOGO_FILES.get(c.req.param('file'));
      if (!image) return c.notFound();
      return c.body(image, 200, {
        'Content-Type': 'image/svg+xml',
        'Cache-Control': 'public, max-age=604800',
      });
    }),
    async start() {
      await Promise.all(
        NETWORK_IDS.map(async (networkId) => {
          await loadPrices(ctx, networkId);
          await within(FIRST_SAMPLE_MS, samplePrices(ctx, networkId)).catch(warn(networkId));
        }),
      );
    },
  };
}
