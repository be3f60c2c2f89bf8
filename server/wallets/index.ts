import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

export function walletsArea(_ctx: ServerContext): Area {
  return {};
}
