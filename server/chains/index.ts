import { NETWORKS, type NetworkId } from '@core/networks';
import type { Config } from '@server/config';

import type { Chain, ChainSettings } from './chain';
import { createEvmChain } from './evm';
import { createSolanaChain } from './solana';

/** Makes no RPC call, so the server starts while a node is down. */
export function createChain(networkId: NetworkId, settings: ChainSettings): Chain {
  const network = NETWORKS[networkId];
  return network.chainFamily === 'evm' ? createEvmChain(network, settings) : createSolanaChain(settings);
}

export function createChains(networks: Config['networks']): Record<NetworkId, Chain> {
  return {
    solana: createChain('solana', networks.solana),
    ethereum: createChain('ethereum', networks.ethereum),
    base: createChain('base', networks.base),
    bnb: createChain('bnb', networks.bnb),
  };
}
