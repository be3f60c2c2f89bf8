import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

export function postsArea(_ctx: ServerContext): Area {
  return {};
}
