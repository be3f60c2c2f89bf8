export const NETWORK_IDS = ['solana', 'ethereum', 'base', 'bnb'] as const;
export type NetworkId = (typeof NETWORK_IDS)[number];

export const CHAIN_FAMILIES = ['solana', 'evm'] as const;
export type ChainFamily = (typeof CHAIN_FAMILIES)[number];

interface NetworkBase {
  readonly id: NetworkId;
  readonly name: string;
  readonly nativeSymbol: string;
  readonly nativeDecimals: number;
  readonly wrappedNative: string;
  readonly usdc: { readonly address: string; readonly decimals: number };
}

export interface EvmNetwork extends NetworkBase {
  readonly chainFamily: 'evm';
  readonly chainId: number;
  /** Blocks, its own included, before a transaction counts; or the node's `finalized` tag. */
  readonly confirmations: number | 'finalized';
}

export interface SolanaNetwork extends NetworkBase {
  readonly chainFamily: 'solana';
}

export type Network = EvmNetwork | SolanaNetwork;

export const NETWORKS = {
  solana: {
    id: 'solana',
    name: 'Solana',
    chainFamily: 'solana',
    nativeSymbol: 'SOL',
    nativeDecimals: 9,
    wrappedNative: 'So11111111111111111111111111111111111111112',
    usdc: { address: 'EPjFWdd5AufqSSqeM2qN1xzybapC8G4wEGGkZwyTDt1v', decimals: 6 },
  },
  ethereum: {
    id: 'ethereum',
    name: 'Ethereum',
    chainFamily: 'evm',
    chainId: 1,
    confirmations: 3,
    nativeSymbol: 'ETH',
    nativeDecimals: 18,
    wrappedNative: '0xC02aaA39b223FE8D0A0e5C4F27eAD9083C756Cc2',
    usdc: { address: '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48', decimals: 6 },
  },
  base: {
    id: 'base',
    name: 'Base',
    chainFamily: 'evm',
    chainId: 8453,
    confirmations: 3,
    nativeSymbol: 'ETH',
    nativeDecimals: 18,
    wrappedNative: '0x4200000000000000000000000000000000000006',
    usdc: { address: '0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913', decimals: 6 },
  },
  bnb: {
    id: 'bnb',
    name: 'BNB Chain',
    chainFamily: 'evm',
    chainId: 56,
    confirmations: 'finalized',
    nativeSymbol: 'BNB',
    nativeDecimals: 18,
    wrappedNative: '0xbb4CdB9CBd36B01bD1cBaEBF2De08d9173bc095c',
    usdc: { address: '0x8AC76a51cc950d9822D68b83fE1Ad97B32Cd580d', decimals: 18 },
  },
} as const satisfies Record<NetworkId, Network>;

export function isNetworkId(text: string): text is NetworkId {
  return (NETWORK_IDS as readonly string[]).includes(text);
}
