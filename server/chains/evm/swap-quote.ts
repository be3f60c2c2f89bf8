import { erc20Abi, getAddress, type Address, type Hex } from 'viem';

import type { SwapIntent } from '@core/checks/intent';
import { minimumOut, splitFee } from '@core/money';
import { NATIVE, tokenIdOf } from '@core/token-id';
import { allowanceFor, poolToken, swapData, tokenCall } from '@core/venues/evm-calls';

import type { Hop, SwapPricing, SwapRequest } from '../chain';
import { ChainRefusal } from '../refusal';
import { costOf, readStanding, type Call, type GasPlan } from './gas';
import { balanceOf } from './market';
import { read, type EvmNode, type Read } from './node';
import { spotOf, type PoolFinder } from './pools';
import { fillOf, findRoutes, outAtSpot, pathOf, readFills, soldBack, type Fill, type Route } from './routes';
import type { TrialRunner } from './trial';

/** Pools count a swap's amount in a signed 256-bit number, and their liquidity in 128 bits. */
const MAX_AMOUNT = 2n ** 128n;
const FAR_DEADLINE = 0xffff_ffffn;

export interface SwapPlan extends GasPlan {
  readonly path: Hex;
}

export interface Parties {
  readonly feeAddress: string;
  readonly sponsorAddress: string | null;
}

export function allowanceOf(node: EvmNode, owner: string, token: string): Read<bigint> {
  return read(getAddress(token), erc20Abi, 'allowance', [getAddress(owner), node.venue.router]);
}

/** An allowance that is too small is reset first, since USDT refuses to change a non-zero one. */
export function swapCalls(
  node: EvmNode,
  intent: SwapIntent,
  path: Hex,
  allowance: bigint,
  deadline: bigint,
): Call[] {
  const { router } = node.venue;
  const swap = { to: router, data: swapData(intent, path, deadline) };
  if (intent.from === NATIVE) return [{ ...swap, value: intent.amountIn }];
  const needed = allowanceFor(intent);
  const approvals = allowance >= needed ? [] : allowance > 0n ? [0n, needed] : [needed];
  return [
    ...approvals.map((amount) => ({
      to: getAddress(intent.from),
      data: tokenCall('approve', router, amount),
    })),
    swap,
  ];
}

/** One round trip prices every route and reads the wallet. A second, unless a like swap was just tried, measures the best. */
export async function quoteSwap(
  node: EvmNode,
  findPools: PoolFinder,
  runTrial: TrialRunner,
  parties: Parties,
  request: SwapRequest,
): Promise<SwapPricing> {
  const { owner, from, to, amountIn } = request;
  const { fee, swapped } = splitFee(amountIn);
  const sponsor = request.sponsored ? parties.sponsorAddress : null;
  const ends = [poolToken(node.id, from.contractAddress), poolToken(node.id, to.contractAddress)] as const;
  const routes = amountIn < MAX_AMOUNT ? await findRoutes(node, findPools, ...ends) : [];
  const pools = [...new Set(routes.flat().map(({ pool }) => pool))];

  const wallet = [
    balanceOf(owner, from.contractAddress),
    balanceOf(owner, NATIVE),
    allowanceOf(node, owner, ends[0]),
    balanceOf(owner, to.contractAddress),
    balanceOf(parties.feeAddress, from.contractAddress),
  ];
  const quotes = routes.map((route) => fillOf(node, route, swapped));
  const [standing, { fills, figures }] = await Promise.all([
    readStanding(node, owner, request.abandoned),
    readFills(node, quotes, [...wallet, ...pools.map(spotOf)]),
  ]);
  const [held, native, allowance, heldOut, feesHeld, ...spots] = figures;
  if (held == null || native == null || allowance == null) throw new Error('The wallet could not be read.');
  const sqrtPrices = new Map(pools.map((pool, index) => [pool, spots[index] ?? null]));
  const best = bestOf(routes, fills);
  if (!best) {
    // Under two base units at the present price, the pool's rounding leaves nothing.
    throw routes.length > 0 && routes.every((each) => outAtSpot(each, sqrtPrices, swapped) < 2n)
      ? new ChainRefusal('amount_too_small', `That is too little to buy any ${to.symbol}.`)
      : new ChainRefusal('no_route', `No pool can swap that much ${from.symbol} for ${to.symbol}. Try less.`);
  }
  const { route, fill } = best;

  const intent: SwapIntent = {
    kind: 'swap',
    networkId: node.id,
    owner,
    from: from.contractAddress,
    to: to.contractAddress,
    amountIn,
    fee,
    feeAddress: parties.feeAddress,
    minOut: minimumOut(fill.amountOut, request.slippageBps),
    maxNetworkCost: 0n,
    // The repayment is priced from this quote, so any amount that needs the same approvals stands in.
    repayment: sponsor ? { sponsor, amount: allowance > amountIn ? allowance : 1n } : null,
  };
  const calls = swapCalls(node, intent, pathOf(route), allowance, FAR_DEADLINE);
  const missing = from.contractAddress === NATIVE ? 0n : allowanceFor(intent) - held;
  const triesSelling = request.withSellBack && to.contractAddress !== NATIVE;
  const extras = [
    ...(from.contractAddress === NATIVE ? (['wrapping'] as const) : []),
    ...(feesHeld ? [] : (['firstFee'] as const)),
    ...(sponsor ? (['repayment'] as const) : []),
  ];
  // Filling an empty balance or allowance costs more gas, and emptying one refunds some.
  const empties = [missing >= 0n, allowance > allowanceFor(intent), !heldOut];
  const key = [pathOf(route), from.id, to.id, calls.length, triesSelling, ...extras, ...empties].join();
  const trial = {
    owner: getAddress(owner),
    route,
    fill,
    standing,
    calls,
    missing,
    triesSelling,
    extras,
    key,
  };
  const { gasUsed, dataFee, spareGas, refusedSale } = await runTrial(trial);
  const { gasPlan, outlay, ...cost } = costOf(standing, gasUsed, dataFee, spareGas);

  return {
    ...cost,
    sponsorOutlay: sponsor ? outlay : null,
    balances: { from: held, native },
    plan: { ...gasPlan, path: pathOf(route) } satisfies SwapPlan,
    expectedOut: fill.amountOut,
    outAtSpot: outAtSpot(route, sqrtPrices, swapped),
    route: hopsOf(node, request, route),
    sellBack: request.withSellBack && !refusedSale ? soldBack(route, sqrtPrices, swapped, fill) : null,
    leftover: null,
  };
}

function bestOf(
  routes: readonly Route[],
  fills: readonly (Fill | null)[],
): { route: Route; fill: Fill } | undefined {
  const filled = routes.flatMap((route, index) =>
    fills[index]?.amountOut ? [{ route, fill: fills[index] }] : [],
  );
  return filled.sort((a, b) => Number(b.fill.amountOut - a.fill.amountOut))[0];
}

function hopsOf(node: EvmNode, { from, to }: SwapRequest, route: Route): Hop[] {
  const hubId = (hub: Address): string =>
    tokenIdOf(node.id, hub === node.network.wrappedNative ? NATIVE : hub);
  return route.map((leg, index) => ({
    venue: node.venue.name,
    feePerMillion: leg.fee,
    fromTokenId: index === 0 ? from.id : hubId(leg.tokenIn),
    toTokenId: index === route.length - 1 ? to.id : hubId(leg.tokenOut),
  }));
}
