import { toDecimal } from '@core/money';
import { NETWORK_IDS, NETWORKS, type NetworkId } from '@core/networks';
import { usdcIdOf } from '@core/token-id';

import { heldAmount, useBalances } from '@/features/wallet';

/** The USDC held on each network, in whole tokens. Null where it could not be read. */
export function useUsdcByNetwork(): Record<NetworkId, string | null> {
  const { data } = useBalances();
  const entries = NETWORK_IDS.map((networkId) => {
    const { amount } = heldAmount(data, usdcIdOf(networkId));
    return [networkId, amount === null ? null : toDecimal(amount, NETWORKS[networkId].usdc.decimals)];
  });
  return Object.fromEntries(entries) as Record<NetworkId, string | null>;
}

/** Where a form starts when its link names no network: where the most USDC is. Null until that is known. */
export function useStartingNetwork(): NetworkId | null {
  const usdc = useUsdcByNetwork();
  const { isPending, errorUpdateCount } = useBalances();
  const richest = NETWORK_IDS.reduce(
    (best, id) => (Number(usdc[id]) > Number(usdc[best]) ? id : best),
    'base',
  );
  // A failed read turns pending again with each new try, which must not take the form away.
  return isPending && errorUpdateCount === 0 ? null : richest;
}
