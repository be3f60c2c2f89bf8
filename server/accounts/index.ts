import type { Area } from '../area';
import type { ServerContext } from '../context';
import { pruneAgeRefusals } from './age';
import { eraseUnfinishedSignUps } from './deletion';
import { pruneCodes } from './email-codes';
import { meRoutes, sessionRoutes } from './routes';
import { pruneSessions } from './sign-in';

const PRUNE_EVERY_MS = 10 * 60_000;

export function accountsArea(ctx: ServerContext): Area {
  ctx.jobs.every('prune-accounts', PRUNE_EVERY_MS, async () => {
    for (const prune of [pruneCodes, pruneSessions, pruneAgeRefusals, eraseUnfinishedSignUps])
      await prune(ctx);
  });
  return { routes: [...sessionRoutes(ctx), ...meRoutes(ctx)] };
}
