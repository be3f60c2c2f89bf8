import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

import { eraseProfile } from './relations';
import { profileRoutes } from './routes';
import { appLinkPages } from './share/app-links';
import { sharePages } from './share/pages';

export function profilesArea(ctx: ServerContext): Area {
  // First, because it takes the lock that holds off a post being published meanwhile.
  ctx.hooks.accountDeleted.unshift(eraseProfile);
  return { routes: profileRoutes(ctx), pages: sharePages(ctx).route('/', appLinkPages(ctx.config)) };
}
