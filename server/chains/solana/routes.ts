import { minimumOut } from '@core/money';

import type { Accounts } from './accounts';
import { otherSide, outAtSpotOn, swapOn, type Curve, type Side } from './curve';
import { HUBS } from './listings';
import { readCurve, sideOf, type Pool } from './pools';

export const MAX_U64 = 2n ** 64n - 1n;

/**
 * A second swap can only spend a fixed amount, so it spends the first one's minimum. That minimum sits this
 * far under the first one's output, whatever the user's slippage, and the difference stays with the user.
 */
const FIRST_LEG_TOLERANCE_BPS = 20;

export interface OpenPool {
  readonly pool: Pool;
  readonly curve: Curve;
}

export interface Leg extends OpenPool {
  readonly sideIn: Side;
  readonly amountIn: bigint;
  readonly amountOut: bigint;
  readonly after: Curve;
}

export interface Route {
  readonly legs: readonly [Leg] | readonly [Leg, Leg];
  readonly amountOut: bigint;
}

export const passedOn = (firstLegOut: bigint): bigint => minimumOut(firstLegOut, FIRST_LEG_TOLERANCE_BPS);
export const mintIn = ({ pool, sideIn }: Pick<Leg, 'pool' | 'sideIn'>): string => pool.mints[sideIn];
export const mintOut = ({ pool, sideIn }: Pick<Leg, 'pool' | 'sideIn'>): string =>
  pool.mints[otherSide(sideIn)];

/** Those of the pools that would take a swap now. */
export function openPools(pools: readonly Pool[], accounts: Accounts): OpenPool[] {
  return pools.flatMap((pool) => {
    const curve = readCurve(pool, accounts);
    return curve ? [{ pool, curve }] : [];
  });
}

function best<Option extends { amountOut: bigint }>(options: readonly Option[]): Option | null {
  return options.reduce<Option | null>(
    (top, next) => (top && top.amountOut >= next.amountOut ? top : next),
    null,
  );
}

function bestLeg(pools: readonly OpenPool[], from: string, to: string, amountIn: bigint): Leg | null {
  const legs = pools.flatMap(({ pool, curve }): Leg[] => {
    if (!pool.mints.includes(from) || !pool.mints.includes(to)) return [];
    const sideIn = sideOf(pool, from);
    if (curve.reserves[sideIn] + amountIn > MAX_U64) return [];
    return [{ pool, curve, sideIn, amountIn, ...swapOn(curve, sideIn, amountIn) }];
  });
  return best(legs);
}

/** The route that pays most; a direct one on a tie. More into a pool never pays less, so each leg is chosen alone. */
export function bestRoute(
  pools: readonly OpenPool[],
  from: string,
  to: string,
  amountIn: bigint,
): Route | null {
  const direct = bestLeg(pools, from, to, amountIn);
  const routes: Route[] = direct ? [{ legs: [direct], amountOut: direct.amountOut }] : [];
  for (const { mint: middle } of HUBS) {
    if (middle === from || middle === to) continue;
    const first = bestLeg(pools, from, middle, amountIn);
    const second = first && bestLeg(pools, middle, to, passedOn(first.amountOut));
    if (first && second) routes.push({ legs: [first, second], amountOut: second.amountOut });
  }
  return best(routes);
}

export function outAtSpot({ legs: [first, second] }: Route): bigint {
  const firstOut = outAtSpotOn(first.curve, first.sideIn, first.amountIn);
  return second ? outAtSpotOn(second.curve, second.sideIn, passedOn(firstOut)) : firstOut;
}

/** The pools as the route's swaps leave them. */
export function poolsAfter(pools: readonly OpenPool[], route: Route): OpenPool[] {
  return pools.map(({ pool, curve }) => ({
    pool,
    curve: route.legs.find((leg) => leg.pool === pool)?.after ?? curve,
  }));
}
