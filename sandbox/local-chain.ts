import type { CatalogueEntry } from '@core/catalogue';
import type { NetworkId } from '@core/networks';

export interface LocalChainOptions {
  /** This chain's own folder. An empty one gives a new chain; otherwise it resumes. */
  readonly dataDir: string;
  /** For JSON-RPC on loopback; 0 picks a free one. */
  readonly port: number;
}

/** A running local chain, seeded with sample tokens and pools. */
export interface LocalChain {
  readonly networkId: NetworkId;
  readonly rpcUrl: string;
  readonly feeAddress: string;
  readonly sponsorKey: string;
  readonly tokens: readonly CatalogueEntry[];
  /** Sample exchange-rate feeds' addresses, by currency code. */
  readonly rateFeeds: Readonly<Record<string, string>>;
  /** A real transfer from an outside wallet. Resolves with its hash once it is mined. */
  fund(address: string, token: CatalogueEntry, amount: bigint): Promise<string>;
  /** Moves all the token's pools by real swaps. */
  movePrice(token: CatalogueEntry, percent: number): Promise<void>;
  /** Label and value rows for the explorer page, or null for an unknown hash. */
  describe(hash: string): Promise<readonly (readonly [label: string, value: string])[] | null>;
  stop(): Promise<void>;
}
