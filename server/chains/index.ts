import { NETWORKS, type NetworkId } from '@core/networks';
import type { Config } from '@server/config';

import type { Chain, ChainSettings } from './chain';
import { createEvmChain } from './evm';

/** Reads as a node that is down until the Solana adapter is imported in its place. */
function createSolanaChain({ feeAddress }: ChainSettings): Chain {
  const facts = { network: NETWORKS.solana, feeAddress, sponsorAddress: null };
  const down = (): Promise<never> => Promise.reject(new Error('There is no Solana adapter.'));
  return new Proxy(facts, { get: (_, key) => (key in facts ? Reflect.get(facts, key) : down) }) as never;
}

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
