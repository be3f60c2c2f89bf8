import { NETWORKS, type NetworkId } from '@core/networks';

import type { Chain } from '../chains/chain';
import { ChainRefusal } from '../chains/refusal';
import type { ServerContext } from '../context';
import { ApiError } from '../platform/api-error';

const CONFLICTS: readonly string[] = ['nonce_used', 'quote_stale', 'sponsor_unavailable'];

/** Calls a network for a user, who gets its refusal in words, or learns that this network alone is down. */
export async function askChain<Result>(
  ctx: ServerContext,
  networkId: NetworkId,
  ask: (chain: Chain) => Promise<Result>,
): Promise<Result> {
  try {
    return await ask(ctx.chains[networkId]);
  } catch (error) {
    if (error instanceof ChainRefusal) {
      throw new ApiError(CONFLICTS.includes(error.code) ? 409 : 422, error.code, error.message);
    }
    ctx.log.warn({ err: error, networkId }, 'chain call failed');
    const message = `${NETWORKS[networkId].name} cannot be reached right now. Nothing was sent. Try again shortly.`;
    throw new ApiError(503, 'network_unavailable', message);
  }
}
