import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

export function depositsArea(_ctx: ServerContext): Area {
  return {};
}
