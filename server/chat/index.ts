import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

export function chatArea(_ctx: ServerContext): Area {
  return {};
}
