import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

export function moderationArea(_ctx: ServerContext): Area {
  return {};
}
