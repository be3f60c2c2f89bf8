import { LRUCache } from 'lru-cache';
import { parseAbi, zeroAddress, type Address } from 'viem';

import { read, readAll, type EvmNode, type Read } from './node';

const FACTORY_ABI = parseAbi(['function getPool(address, address, uint24) view returns (address)']);
const POOL_ABI = parseAbi([
  'function slot0() view returns (uint160)',
  'function liquidity() view returns (uint128)',
]);

export const Q96 = 2n ** 96n;
/** How soon a new pool is noticed. */
const DISCOVERY_MS = 10 * 60_000;
const MAX_CACHED_PAIRS = 100_000;

/** A pool, crossed in one direction. */
export interface Leg {
  readonly pool: Address;
  readonly fee: number;
  readonly tokenIn: Address;
  readonly tokenOut: Address;
}

export type Pair = readonly [tokenIn: Address, tokenOut: Address];
export type PoolFinder = (pairs: readonly Pair[]) => Promise<Leg[][]>;

export const spotOf = (pool: Address): Read<bigint> => read(pool, POOL_ABI, 'slot0', []);
export const liquidityOf = (pool: Address): Read<bigint> => read(pool, POOL_ABI, 'liquidity', []);

export function isZeroForOne({ tokenIn, tokenOut }: Leg): boolean {
  return BigInt(tokenIn) < BigInt(tokenOut);
}

/** The output at a pool's present price, with no fee and no impact. */
export function convertAtSpot(leg: Leg, sqrtPrice: bigint, amountIn: bigint): bigint {
  const price = sqrtPrice * sqrtPrice;
  return isZeroForOne(leg) ? (amountIn * price) / (Q96 * Q96) : (amountIn * Q96 * Q96) / price;
}

/**
 * Finds each pair's pools across the fee tiers. Quoting one with no liquidity at its present price burns gas,
 * so those count only where a pair has no other.
 */
export function createPoolFinder(node: EvmNode): PoolFinder {
  const known = new LRUCache<string, { pool: Address; fee: number }[]>({
    max: MAX_CACHED_PAIRS,
    ttl: DISCOVERY_MS,
  });
  const keyOf = (pair: Pair): string => [...pair].sort().join();
  const { factory, feeTiers } = node.venue;

  return async (pairs) => {
    const cached = pairs.map((pair) => known.get(keyOf(pair)));
    const unknown = pairs.filter((_, index) => !cached[index]);
    const tiers = unknown.flatMap((pair) => feeTiers.map((fee) => ({ pair, fee })));
    const addresses = await readAll(
      node,
      tiers.map(({ pair, fee }) => read(factory, FACTORY_ABI, 'getPool', [...pair, fee])),
    );
    const pools = tiers.flatMap((tier, index) => {
      const pool = addresses[index];
      return pool && pool !== zeroAddress ? [{ ...tier, pool }] : [];
    });
    const liquidity = await readAll(
      node,
      pools.map(({ pool }) => liquidityOf(pool)),
    );

    const found = new Map(unknown.map((pair) => [keyOf(pair), new Map<Address, number>()]));
    pools.forEach(({ pair, pool, fee }, index) => liquidity[index] && found.get(keyOf(pair))?.set(pool, fee));
    const active = new Set([...found].flatMap(([key, listed]) => (listed.size > 0 ? [key] : [])));
    for (const { pair, pool, fee } of pools)
      if (!active.has(keyOf(pair))) found.get(keyOf(pair))?.set(pool, fee);
    return pairs.map((pair, index) => {
      const listed =
        cached[index] ?? [...(found.get(keyOf(pair)) ?? [])].map(([pool, fee]) => ({ pool, fee }));
      if (!cached[index]) known.set(keyOf(pair), listed);
      return listed.map((entry) => ({ ...entry, tokenIn: pair[0], tokenOut: pair[1] }));
    });
  };
}
