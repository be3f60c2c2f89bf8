import { type Address, encodeFunctionData, type Hex, parseAbi } from 'viem';

import { NATIVE } from '@core/token-id';

import type { DeployedToken, SamplePool } from './samples';

const MARKET_ABI = parseAbi([
  'struct Pair { address token0; address token1; uint24 fee; }',
  'function open(Pair pair, uint160 sqrtPriceX96, int24 lower, int24 upper, uint128 liquidity)',
  'function push(Pair[] pairs, address token, uint256 factor)',
]);

/** Ticks are multiples of 600, which every fee tier's spacing divides. */
const TICK_STEP = 600;
const FULL_RANGE = 886_800;
const NARROW_RANGE = 13_800;

interface Pool extends SamplePool {
  readonly sides: readonly [DeployedToken, DeployedToken];
}

function poolsOf(tokens: readonly DeployedToken[]): Pool[] {
  const hubs = {
    usdc: tokens.filter(({ symbol }) => symbol === 'USDC'),
    native: tokens.filter(({ entry }) => entry.contractAddress === NATIVE),
  };
  return tokens.flatMap((token) =>
    token.pools.flatMap((pool) =>
      hubs[pool.against].map((hub): Pool => {
        return { ...pool, sides: BigInt(token.address) < BigInt(hub.address) ? [token, hub] : [hub, token] };
      }),
    ),
  );
}

function pairOf({ sides, fee }: Pool): { token0: Address; token1: Address; fee: number } {
  return { token0: sides[0].address, token1: sides[1].address, fee };
}

/** Calls to the market contract that create and fill every sample pool. */
export function openPoolCalls(tokens: readonly DeployedToken[]): Hex[] {
  const unitsPerDollar = (token: DeployedToken): number => 10 ** token.decimals / token.usd;
  return poolsOf(tokens).map((pool) => {
    const [units0, units1] = [unitsPerDollar(pool.sides[0]), unitsPerDollar(pool.sides[1])];
    const tick = Math.round(Math.log(units1 / units0) / Math.log(1.0001) / TICK_STEP) * TICK_STEP;
    const [centre, reach] = pool.narrow ? [tick, NARROW_RANGE] : [0, FULL_RANGE];
    const sqrtPrice = BigInt(Math.round(Math.sqrt(units1 / units0) * 2 ** 96));
    const liquidity = BigInt(Math.round(pool.depthUsd * Math.sqrt(units0 * units1)));
    const args = [pairOf(pool), sqrtPrice, centre - reach, centre + reach, liquidity] as const;
    return encodeFunctionData({ abi: MARKET_ABI, functionName: 'open', args });
  });
}

/** A call to the market contract that swaps in each of the token's pools until its price has moved. */
export function movePriceCall(tokens: readonly DeployedToken[], address: Address, percent: number): Hex {
  if (!(percent > -100 && Number.isFinite(percent))) {
    throw new RangeError('A price can move by any percentage above -100.');
  }
  const pairs = poolsOf(tokens)
    .map(pairOf)
    .filter(({ token0, token1 }) => token0 === address || token1 === address);
  const factor = BigInt(Math.round(Math.sqrt(1 + percent / 100) * 1e18));
  return encodeFunctionData({ abi: MARKET_ABI, functionName: 'push', args: [pairs, address, factor] });
}
