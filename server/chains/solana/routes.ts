import { minimumOut } from '@core/money';

import type { Accounts } from './accounts';
import { otherSide, outAtSpotOn, swapOn, type Curve } from './curve';
import { HUBS } from './market';
import type { Leg } from './plan';
import { readCurve, sideOf, type Pool } from './pools';

/** The second hop spends the first's minimum, so a wide tolerance there would leave much of the amount unswapped. */
const FIRST_HOP_TOLERANCE_BPS = 30;

export interface PricedLeg extends Leg {
  readonly curve: Curve;
}

export interface Fill {
  readonly legs: readonly PricedLeg[];
  readonly amountOut: bigint;
  readonly outAtSpot: bigint;
  /** Of two hops: what the second spends, and what the first delivers beyond that. */
  readonly middle: { readonly amount: bigint; readonly leftover: bigint } | null;
  /** The way back, on the pools as this swap leaves them. */
  readonly back: readonly PricedLeg[];
}

export const mintOut = ({ pool, sideIn }: Leg): string => pool.mints[otherSide(sideIn)];

/** Every direct route and every route through SOL or USDC, over the pools that are open. */
export function findRoutes(
  pools: readonly Pool[],
  accounts: Accounts,
  from: string,
  to: string,
): PricedLeg[][] {
  const between = (a: string, b: string): PricedLeg[] =>
    pools.flatMap((pool) => {
      const curve = a !== b && pool.mints.includes(a) && pool.mints.includes(b) && readCurve(pool, accounts);
      return curve ? [{ pool, sideIn: sideOf(pool, a), curve }] : [];
    });
  const twoHops = HUBS.flatMap((hub) =>
    between(from, hub).flatMap((first) => between(hub, to).map((second) => [first, second])),
  );
  return from === to ? [] : [...between(from, to).map((leg) => [leg]), ...twoHops];
}

export function fillOn(legs: readonly PricedLeg[], amountIn: bigint, slippageBps: number): Fill {
  let [amount, outAtSpot] = [amountIn, amountIn];
  let middle: Fill['middle'] = null;
  const back: PricedLeg[] = [];
  for (const leg of legs) {
    if (back.length > 0) {
      const spent = minimumOut(amount, Math.min(slippageBps, FIRST_HOP_TOLERANCE_BPS));
      middle = { amount: spent, leftover: amount - spent };
      // What stays with the user is no part of the price impact.
      outAtSpot -= middle.leftover;
      amount = spent;
    }
    const { amountOut, after } = swapOn(leg.curve, leg.sideIn, amount);
    back.unshift({ pool: leg.pool, sideIn: otherSide(leg.sideIn), curve: after });
    [amount, outAtSpot] = [amountOut, outAtSpotOn(leg.curve, leg.sideIn, outAtSpot)];
  }
  return { legs, amountOut: amount, outAtSpot, middle, back };
}
