import { LRUCache } from 'lru-cache';

import type { CatalogueEntry } from '@core/catalogue';
import { NATIVE, tokenIdOf } from '@core/token-id';
import { SOL_USDC_POOL } from '@core/venues/solana';

import { readMint, type Accounts } from './accounts';
import { USDC, WRAPPED_SOL, type Asset } from './instructions';
import { cpmmConfigAddress, cpmmPoolAddress, readPool, type Pool } from './pools';
import { accountsAt } from './queries';
import type { Rpc } from './rpc';

type Listed = Pick<CatalogueEntry, 'contractAddress' | 'pools'>;

/** A token as the chain has it, with its pools against SOL and USDC. */
export interface Listing {
  /** Null when no such mint exists. */
  readonly asset: Asset | null;
  readonly pools: readonly Pool[];
}

/** Every route is direct or passes through one of these. */
export const HUBS: readonly Asset[] = [WRAPPED_SOL, USDC];
export const SOL_LISTED: Listed = { contractAddress: NATIVE, pools: [] };

/** CPMM fee tiers whose pools are found with no help from the catalogue. */
export const DERIVED_TIERS = 4;
const LISTINGS = { max: 20_000, ttl: 10 * 60_000 } as const;
/** A token with no pool is looked for again sooner. */
const UNLISTED_TTL_MS = 30_000;

export const mintOf = (contractAddress: string): string =>
  contractAddress === NATIVE ? WRAPPED_SOL.mint : contractAddress;
export const tokenIdOfMint = (mint: string): string =>
  tokenIdOf('solana', mint === WRAPPED_SOL.mint ? NATIVE : mint);
export const isHub = (mint: string): boolean => HUBS.some((hub) => hub.mint === mint);

const configs: string[] = [];

/** Where the CPMM would keep the mint's pools, in its first `tiers` fee tiers, and the pool that we pin ourselves. */
export function derivedPools(mint: string, tiers: number): string[] {
  const addresses = HUBS.filter((hub) => hub.mint !== mint).flatMap((hub) =>
    Array.from({ length: tiers }, (_, tier) =>
      cpmmPoolAddress((configs[tier] ??= cpmmConfigAddress(tier)), [mint, hub.mint]),
    ),
  );
  return isHub(mint) ? [SOL_USDC_POOL, ...addresses] : addresses;
}

/** Those of the addresses that are pools of this mint against SOL or USDC. */
export function poolsOf(mint: string, addresses: readonly string[], accounts: Accounts): Pool[] {
  return [...new Set(addresses)].flatMap((address) => {
    const pool = readPool(address, accounts.get(address));
    return pool?.mints.includes(mint) && pool.mints.some((other) => other !== mint && isHub(other))
      ? [pool]
      : [];
  });
}

export function distinctPools(listings: readonly Listing[]): Pool[] {
  return [...new Map(listings.flatMap(({ pools }) => pools).map((pool) => [pool.address, pool])).values()];
}

/** Remembers what never changes about tokens and their pools, so that a warm quote only reads balances. */
export class Listings {
  private readonly known = new LRUCache<string, Listing>(LISTINGS);
  private readonly derived = new LRUCache<string, string[]>({
    max: LISTINGS.max,
    memoMethod: (mint) => derivedPools(mint, DERIVED_TIERS),
  });
  private readonly assets = new LRUCache<string, Asset>({ max: LISTINGS.max });

  constructor(private readonly rpc: Rpc) {}

  /** In the order given, with at most one round trip. */
  async of(tokens: readonly Listed[]): Promise<Listing[]> {
    const wanted = tokens.map(({ contractAddress, pools }) => {
      const mint = mintOf(contractAddress);
      const key = [mint, ...pools].join();
      const known = this.known.get(key);
      return { mint, key, known, addresses: known ? [] : [mint, ...pools, ...this.derived.memo(mint)] };
    });
    const [accounts] = await this.rpc.ask(accountsAt(wanted.flatMap(({ addresses }) => addresses)));
    return wanted.map(({ mint, key, known, addresses }) => {
      if (known) return known;
      const listing = { asset: this.assetIn(accounts, mint), pools: poolsOf(mint, addresses, accounts) };
      this.known.set(key, listing, { ttl: listing.pools.length > 0 ? LISTINGS.ttl : UNLISTED_TTL_MS });
      return listing;
    });
  }

  /** By mint, without looking for pools. A mint that does not exist is absent. */
  async assetsOf(mints: readonly string[]): Promise<Map<string, Asset>> {
    const known = mints.map((mint) => this.assets.get(mint));
    const [accounts] = await this.rpc.ask(accountsAt(mints.filter((_, index) => !known[index])));
    const assets = mints.flatMap((mint, index) => known[index] ?? this.assetIn(accounts, mint) ?? []);
    return new Map(assets.map((asset) => [asset.mint, asset]));
  }

  private assetIn(accounts: Accounts, mint: string): Asset | null {
    const found = readMint(accounts.get(mint));
    if (!found) return null;
    const asset = { mint, tokenProgram: found.tokenProgram, decimals: found.decimals };
    this.assets.set(mint, asset);
    return asset;
  }
}
