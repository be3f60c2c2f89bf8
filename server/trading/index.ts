import { lt } from 'drizzle-orm';

import { NETWORK_IDS } from '@core/networks';

import type { Area } from '../area';
import type { ServerContext } from '../context';
import { quotes } from '../db/schema/trading';
import { quoteRoutes } from './quotes/routes';
import { startSettler } from './settler';
import { recordLateCosts } from './trades/late-costs';
import { cancelUnanswered } from './trades/move-trade';
import { tradeRoutes } from './trades/routes';

/** Kept past expiry for a while, so that a late slide is told "expired" and not "unknown". */
const QUOTE_RETENTION_MS = 10 * 60_000;

export function tradingArea(ctx: ServerContext): Area {
  for (const networkId of NETWORK_IDS) startSettler(ctx, networkId);
  ctx.jobs.every('cancel-unanswered-trades', 2_000, () => cancelUnanswered(ctx));
  ctx.jobs.every('record-late-costs', 30_000, () => recordLateCosts(ctx));
  ctx.jobs.every('prune-quotes', 60_000, async () => {
    await ctx.db
      .delete(quotes)
      .where(lt(quotes.expiresAt, new Date(ctx.now().getTime() - QUOTE_RETENTION_MS)));
  });
  return { routes: [...quoteRoutes(ctx), ...tradeRoutes(ctx)] };
}
