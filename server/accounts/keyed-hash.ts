import { createHmac } from 'node:crypto';

import type { ServerContext } from '../context';

/** For values few enough to guess, such as codes: without the server's secret, a copy of the table tells nothing. */
export function keyedHash({ config }: Pick<ServerContext, 'config'>, ...parts: readonly string[]): string {
  return createHmac('sha256', config.secret).update(JSON.stringify(parts)).digest('hex');
}
