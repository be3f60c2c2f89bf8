import { erc20Abi, getAddress, type Address, type Hex } from 'viem';

import type { SwapIntent } from '@core/checks/intent';
import { minimumOut, splitFee } from '@core/money';
import { NATIVE, tokenIdOf } from '@core/token-id';
import { allowanceFor, poolToken, swapData, tokenCall } from '@core/venues/evm-calls';

import type { Hop, SwapPricing, SwapRequest } from '../chain';
import { ChainRefusal } from '../refusal';
import { costOf, readDataFee, readStanding, simulate, type Call, type GasPlan } from './gas';
import { balanceOf } from './market';
import { decodeOrNull, read, readAll, type EvmNode, type Read } from './node';
import { spotOf, type PoolFinder } from './pools';
import { fillOf, findRoutes, outAtSpot, pathOf, readFills, reversed, type Fill, type Route } from './routes';

/** For nodes that cannot simulate: an approval, and what the router adds to the quoter's figure. */
const USUAL_GAS = { approval: 48_000n, router: 75_000n } as const;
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

/** One round trip prices every route and reads the wallet. A second measures the gas of the best. */
export async function quoteSwap(
  node: EvmNode,
  findPools: PoolFinder,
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
  ];
  const quotes = routes.map((route) => fillOf(node, route, swapped));
  const [standing, { fills, figures }] = await Promise.all([
    readStanding(node, owner, request.abandoned),
    readFills(node, quotes, [...wallet, ...pools.map(spotOf)]),
  ]);
  const [held, native, allowance, ...spots] = figures;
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
  const sale = request.withSellBack ? saleOf(node, request, route, fill.amountOut) : null;
  const missing = from.contractAddress === NATIVE ? 0n : allowanceFor(intent) - held;
  const [measured, dataFee] = await Promise.all([
    measure(node, { owner: getAddress(owner), route, calls, missing, sale }),
    readDataFee(node, standing, calls),
  ]);
  const usual = calls.map((call) =>
    call.to === node.venue.router ? fill.gas + USUAL_GAS.router : USUAL_GAS.approval,
  );
  const { gasPlan, outlay, ...cost } = costOf(standing, measured?.gasUsed ?? usual, dataFee);
  const sellBack = measured || !sale ? measured?.sellBack : (await readAll(node, [sale.quote]))[0];

  return {
    ...cost,
    sponsorOutlay: sponsor ? outlay : null,
    balances: { from: held, native },
    plan: { ...gasPlan, path: pathOf(route) } satisfies SwapPlan,
    expectedOut: fill.amountOut,
    outAtSpot: outAtSpot(route, sqrtPrices, swapped),
    route: hopsOf(node, request, route),
    sellBack: sellBack?.amountOut || null,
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

interface Sale {
  readonly quote: Read<Fill>;
  readonly calls: readonly Call[];
}

/** The quoter stops short of paying the pool, so a transfer to the pool shows whether the token lets it be sold. */
function saleOf(node: EvmNode, { to }: SwapRequest, route: Route, bought: bigint): Sale {
  const back = reversed(route);
  const { swapped } = splitFee(bought);
  const quote = fillOf(node, back, swapped);
  const payment = { to: back[0].tokenIn, data: tokenCall('transfer', back[0].pool, swapped) };
  return {
    quote,
    calls: [{ to: quote.target, data: quote.callData }, ...(to.contractAddress === NATIVE ? [] : [payment])],
  };
}

interface Trial {
  readonly owner: Address;
  readonly route: Route;
  readonly calls: readonly Call[];
  readonly missing: bigint;
  readonly sale: Sale | null;
}

/** Simulates the swap, then the sale on the pools as the swap leaves them. The first pool lends what the wallet lacks. */
async function measure(
  node: EvmNode,
  trial: Trial,
): Promise<{ gasUsed: bigint[]; sellBack: Fill | null } | null> {
  const { owner, calls, missing, sale } = trial;
  const [{ pool, tokenIn }] = trial.route;
  const loan = missing > 0n ? [{ from: pool, to: tokenIn, data: tokenCall('transfer', owner, missing) }] : [];
  const results = await simulate(node, [
    ...loan,
    ...[...calls, ...(sale?.calls ?? [])].map((call) => ({ ...call, from: owner })),
  ]);
  const own = results?.slice(loan.length, loan.length + calls.length);
  if (!own?.every(({ ok }) => ok)) return null;
  const selling = results?.slice(loan.length + calls.length) ?? [];
  return {
    gasUsed: own.map(({ gasUsed }) => gasUsed),
    sellBack: selling[0] && selling.every(({ ok }) => ok) ? decodeOrNull(sale?.quote, selling[0].data) : null,
  };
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
