import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

import { recheckHoldings } from './holdings';
import { postRoutes } from './routes';
import { pruneVotes } from './votes';
import { erasePosts, recordBuy } from './write-posts';

const RECHECK_EVERY_MS = { idle: 15_000, busy: 1_000 } as const;
const PRUNE_EVERY_MS = 6 * 60 * 60 * 1000;

export function postsArea(ctx: ServerContext): Area {
  ctx.hooks.tradeConfirmed.push((tx, trade) => recordBuy(ctx, tx, trade));
  ctx.hooks.accountDeleted.push(erasePosts);
  ctx.jobs.every('recheck-holdings', RECHECK_EVERY_MS.idle, async () =>
    (await recheckHoldings(ctx)) ? RECHECK_EVERY_MS.busy : RECHECK_EVERY_MS.idle,
  );
  ctx.jobs.every('prune-votes', PRUNE_EVERY_MS, () => pruneVotes(ctx.db, ctx.now()));
  return { routes: postRoutes(ctx) };
}
