import { parseAbi, type Address, type Hex } from 'viem';

import { splitFee } from '@core/money';
import { encodePath } from '@core/venues/evm-calls';

import { nodeRefusal, read, readAll, readOne, type EvmNode, type Read } from './node';
import { convertAtSpot, type Leg, type Pair, type PoolFinder } from './pools';

const QUOTER_ABI = parseAbi([
  'function quoteExactInput(bytes path, uint256 amountIn) returns (uint256 amountOut, uint160[] sqrtPriceX96AfterList, uint32[] ticksCrossed, uint256 gasEstimate)',
]);

/** Where the quoter stops a swap that has run out of liquidity: one inside TickMath's bounds. */
const PRICE_LIMITS = [4295128740n, 1461446703485210103287273052203988822378723970341n];
const MILLION = 1_000_000n;
const WHOLE = 10n ** 36n;

export type Route = readonly [Leg, ...Leg[]];

export interface Fill {
  readonly amountOut: bigint;
  readonly gas: bigint;
  /** The square root of each pool's price once the swap is done. */
  readonly pricesAfter: readonly bigint[];
}

export const pathOf = (route: Route): Hex => encodePath(route[0].tokenIn, route);

/** Every direct route, and every route through the wrapped native token or USDC. */
export async function findRoutes(
  node: EvmNode,
  findPools: PoolFinder,
  from: Address,
  to: Address,
): Promise<Route[]> {
  if (from === to) return [];
  const hubs = ([node.network.wrappedNative, node.network.usdc.address] as Address[]).filter(
    (hub) => hub !== from && hub !== to,
  );
  const halves = hubs.flatMap((hub): Pair[] => [
    [from, hub],
    [hub, to],
  ]);
  const [direct = [], ...legs] = await findPools([[from, to], ...halves]);
  const twoHops = hubs.flatMap((_, hub) =>
    (legs[2 * hub] ?? []).flatMap((first) =>
      (legs[2 * hub + 1] ?? []).map((second): Route => [first, second]),
    ),
  );
  return [...direct.map((leg): Route => [leg]), ...twoHops];
}

/** Gives no output when a pool would fill only in part, since the fee would still be taken whole. */
export function fillOf(node: EvmNode, route: Route, amountIn: bigint): Read<Fill> {
  const quote = read(node.venue.quoter, QUOTER_ABI, 'quoteExactInput', [pathOf(route), amountIn]);
  return {
    ...quote,
    decode(data) {
      const [amountOut, pricesAfter, , gas] = quote.decode(data);
      return {
        amountOut: pricesAfter.some((price) => PRICE_LIMITS.includes(price)) ? 0n : amountOut,
        gas,
        pricesAfter,
      };
    },
  };
}

/**
 * Reads quotes, and other figures with them, in one call. A nearly empty pool can burn all the gas that
 * a node allows that call, failing it or the quotes that follow, so those are then asked for one by one.
 */
export async function readFills(
  node: EvmNode,
  quotes: readonly Read<Fill>[],
  others: readonly Read<bigint>[],
): Promise<{ fills: (Fill | null)[]; figures: (bigint | null)[] }> {
  const nullIfRefused = (error: unknown): null => {
    nodeRefusal(error);
    return null;
  };
  const answers = await readAll<bigint | Fill>(node, [...others, ...quotes]).catch(nullIfRefused);
  const figures = (answers?.slice(0, others.length) ?? (await readAll(node, others))) as (bigint | null)[];
  const fills = quotes.map((_, index) => (answers?.[others.length + index] ?? null) as Fill | null);
  if (answers && fills.filter((fill) => !fill).length <= 1) return { fills, figures };
  const again = quotes.map((quote, index) => fills[index] ?? readOne(node, quote).catch(nullIfRefused));
  return { fills: await Promise.all(again), figures };
}

/** The output at the pools' present prices, after their fees. */
export function outAtSpot(
  route: Route,
  sqrtPrices: ReadonlyMap<Address, bigint | null>,
  amountIn: bigint,
): bigint {
  return route.reduce((amount, leg) => {
    const sqrtPrice = sqrtPrices.get(leg.pool);
    return sqrtPrice ? convertAtSpot(leg, sqrtPrice, (amount * (MILLION - BigInt(leg.fee))) / MILLION) : 0n;
  }, amountIn);
}

/**
 * What selling a fill straight back returns, on the pools as the swap leaves them. Returning the share `a`
 * of a pool's output recovers `a / (1 - (1 - a) * moved)` of its input, where `moved` is how far the swap
 * took the price's square root. That is exact while the pool's liquidity is even over the move.
 */
export function soldBack(
  route: Route,
  sqrtPrices: ReadonlyMap<Address, bigint | null>,
  amountIn: bigint,
  { amountOut, pricesAfter }: Fill,
): bigint {
  const share = route.reduceRight(
    (returned, leg, index) => {
      const lessFee = (amount: bigint): bigint => (amount * (MILLION - BigInt(leg.fee))) / MILLION;
      const [before, after] = [sqrtPrices.get(leg.pool), pricesAfter[index]];
      if (!before || !after || returned === 0n) return 0n;
      const moved = WHOLE - (after < before ? (after * WHOLE) / before : (before * WHOLE) / after);
      const paid = lessFee(returned);
      return lessFee((paid * WHOLE) / (WHOLE - ((WHOLE - paid) * moved) / WHOLE));
    },
    (splitFee(amountOut).swapped * WHOLE) / amountOut,
  );
  return (amountIn * share) / WHOLE;
}
