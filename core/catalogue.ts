import type { NetworkId } from './networks';

/** One token as the operator's catalogue file lists it. */
export interface CatalogueEntry {
  readonly networkId: NetworkId;
  /** Checksummed on EVM networks; `native` for ETH, BNB and SOL. */
  readonly contractAddress: string;
  readonly symbol: string;
  readonly name: string;
  readonly decimals: number;
  readonly isTokenizedStock: boolean;
  /** Pools that pair the token with USDC or the native token, beyond those a venue's rules derive. */
  readonly pools: readonly string[];
  /** One of the logos that ship with the server. Without one the app draws a monogram. */
  readonly logo?: string | undefined;
}

export interface ListedToken extends CatalogueEntry {
  readonly id: string;
}
