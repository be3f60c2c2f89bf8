import { isNetworkId, NETWORKS, type NetworkId } from './networks';

/** Stands in the contract's place for ETH, BNB and SOL. */
export const NATIVE = 'native';

/** A token is its network plus its contract: `<network>:<contract address>` or `<network>:native`. */
export function tokenIdOf(networkId: NetworkId, contractAddress: string): string {
  return `${networkId}:${contractAddress}`;
}

export function splitTokenId(id: string): { networkId: NetworkId; contractAddress: string } | null {
  const [networkId = '', contractAddress, ...rest] = id.split(':');
  return isNetworkId(networkId) && contractAddress && rest.length === 0
    ? { networkId, contractAddress }
    : null;
}

export function nativeIdOf(networkId: NetworkId): string {
  return tokenIdOf(networkId, NATIVE);
}

export function usdcIdOf(networkId: NetworkId): string {
  return tokenIdOf(networkId, NETWORKS[networkId].usdc.address);
}
