import type { Balances } from '@core/api/portfolio';
import { NETWORK_IDS, NETWORKS, type NetworkId } from '@core/networks';
import { usdcIdOf } from '@core/token-id';

import { heldAmount } from '@/features/wallet';

/** Says so when the user has no USDC on a token's network, and has some on another. */
export function usdcElsewhere(balances: Balances | undefined, networkId: NetworkId): string | null {
  const usdcOn = (id: NetworkId): bigint | null => heldAmount(balances, usdcIdOf(id)).amount;
  const others = NETWORK_IDS.filter((id) => usdcOn(id)).map((id) => NETWORKS[id].name);
  if (usdcOn(networkId) !== 0n || others.length === 0) return null;
  return `Your USDC is on ${others.join(' and ')}. This token needs USDC on ${NETWORKS[networkId].name}.`;
}
