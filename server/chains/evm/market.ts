import { erc20Abi, getAddress, parseAbi, type Address } from 'viem';

import type { ListedToken } from '@core/catalogue';
import { USD_DECIMALS } from '@core/money';
import { NATIVE } from '@core/token-id';
import { MULTICALL3 } from '@core/venues/evm';
import { poolToken } from '@core/venues/evm-calls';

import { read, readAll, readOne, type EvmNode, type Read } from './node';
import { convertAtSpot, isZeroForOne, liquidityOf, Q96, spotOf, type Pair, type PoolFinder } from './pools';

const BALANCE_ABI = parseAbi(['function getEthBalance(address) view returns (uint256)']);
const FEED_ABI = parseAbi([
  'function latestRoundData() view returns (uint80, int256 answer, uint256, uint256 updatedAt, uint80)',
]);
const DOLLAR = 10n ** BigInt(USD_DECIMALS);

export function balanceOf(owner: string, contractAddress: string): Read<bigint> {
  return contractAddress === NATIVE
    ? read(MULTICALL3, BALANCE_ABI, 'getEthBalance', [getAddress(owner)])
    : read(getAddress(contractAddress), erc20Abi, 'balanceOf', [getAddress(owner)]);
}

export async function readBalances(
  node: EvmNode,
  owner: string,
  tokens: readonly ListedToken[],
): Promise<Map<string, bigint>> {
  const balances = await readAll(
    node,
    tokens.map(({ contractAddress }) => balanceOf(owner, contractAddress)),
  );
  return new Map(
    tokens.flatMap(({ id }, index) => (typeof balances[index] === 'bigint' ? [[id, balances[index]]] : [])),
  );
}

/** Each token's price comes from its deepest pool against USDC or the native token. */
export async function readPrices(
  node: EvmNode,
  findPools: PoolFinder,
  tokens: readonly ListedToken[],
): Promise<Map<string, bigint>> {
  const { network } = node;
  const [usdc, wrapped] = [network.usdc.address as Address, network.wrappedNative as Address];
  const decimals = new Map([
    [usdc, network.usdc.decimals],
    [wrapped, network.nativeDecimals],
  ]);
  for (const token of tokens) decimals.set(poolToken(node.id, token.contractAddress), token.decimals);

  const others = [...decimals.keys()].slice(2);
  const pairs: Pair[] = [
    [wrapped, usdc],
    ...others.flatMap((token): Pair[] => [
      [token, usdc],
      [token, wrapped],
    ]),
  ];
  const legs = (await findPools(pairs)).flat();
  const states = await readAll(
    node,
    legs.flatMap(({ pool }) => [spotOf(pool), liquidityOf(pool)]),
  );

  // The native token's own pools come first, so its price is known when the pools against it are reached.
  const best = new Map([[usdc, { price: DOLLAR, depth: 0n }]]);
  legs.forEach((leg, index) => {
    const [sqrtPrice, liquidity] = [states[2 * index], states[2 * index + 1]];
    const hub = best.get(leg.tokenOut);
    if (!sqrtPrice || !liquidity || !hub) return;
    const unitOf = (token: Address): bigint => 10n ** BigInt(decimals.get(token) ?? 0);
    const hubReserve = isZeroForOne(leg) ? (liquidity * sqrtPrice) / Q96 : (liquidity * Q96) / sqrtPrice;
    const depth = (hubReserve * hub.price) / unitOf(leg.tokenOut);
    const price = convertAtSpot(leg, sqrtPrice, unitOf(leg.tokenIn) * hub.price) / unitOf(leg.tokenOut);
    if (price > 0n && depth > (best.get(leg.tokenIn)?.depth ?? 0n)) best.set(leg.tokenIn, { price, depth });
  });
  return new Map(
    tokens.flatMap(({ id, contractAddress }) => {
      const found = best.get(poolToken(node.id, contractAddress));
      return found ? [[id, found.price]] : [];
    }),
  );
}

/** Reads a feed with Chainlink's aggregator interface. */
export async function readRateFeed(
  node: EvmNode,
  address: string,
): Promise<{ usdPerUnit: bigint; updatedAt: Date }> {
  const feed = getAddress(address);
  const [[, answer, , updatedAt], decimals] = await Promise.all([
    readOne(node, read(feed, FEED_ABI, 'latestRoundData', [])),
    readOne(node, read(feed, erc20Abi, 'decimals', [])),
  ]);
  return {
    usdPerUnit: (answer * DOLLAR) / 10n ** BigInt(decimals),
    updatedAt: new Date(Number(updatedAt) * 1000),
  };
}
