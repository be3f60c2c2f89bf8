import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

export function portfolioArea(_ctx: ServerContext): Area {
  return {};
}
