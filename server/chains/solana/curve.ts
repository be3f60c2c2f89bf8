import { divideUp } from '@core/money';

export type Side = 0 | 1;
export type Pair<Value> = readonly [Value, Value];

/** A constant-product pool's reserves and fees. Both venues round alike: fees up, the output down. */
export interface Curve {
  /** Vault balances less what the pool owes. */
  readonly reserves: Pair<bigint>;
  /** What every rate is a fraction of. */
  readonly scale: bigint;
  readonly tradeRate: bigint;
  /** The parts of the trade fee that leave the reserves, each rounded down by itself. */
  readonly tradeFeeShares: readonly bigint[];
  readonly creatorRate: bigint;
  /** The token that the creator is paid in; null for whichever comes in. */
  readonly creatorSide: Side | null;
}

export const otherSide = (side: Side): Side => (side === 0 ? 1 : 0);

function rates(curve: Curve, sideIn: Side): { onInput: bigint; onOutput: bigint } {
  return curve.creatorSide === otherSide(sideIn)
    ? { onInput: curve.tradeRate, onOutput: curve.creatorRate }
    : { onInput: curve.tradeRate + curve.creatorRate, onOutput: 0n };
}

/** What the program pays for `amountIn`, to the base unit, and the pool as that leaves it. */
export function swapOn(curve: Curve, sideIn: Side, amountIn: bigint): { amountOut: bigint; after: Curve } {
  const { reserves, scale, tradeRate } = curve;
  const { onInput, onOutput } = rates(curve, sideIn);
  const [reserveIn, reserveOut] = [reserves[sideIn], reserves[otherSide(sideIn)]];

  // The trade fee and a creator's fee on the input are rounded up once, together, and then split.
  const inputFees = divideUp(amountIn * onInput, scale);
  const tradeFee = onInput === tradeRate ? inputFees : inputFees - (inputFees * curve.creatorRate) / onInput;
  const net = amountIn - inputFees;
  const released = (net * reserveOut) / (reserveIn + net);

  const feeKept = curve.tradeFeeShares.reduce((left, share) => left - (tradeFee * share) / scale, tradeFee);
  const [newIn, newOut] = [reserveIn + net + feeKept, reserveOut - released];
  return {
    amountOut: released - divideUp(released * onOutput, scale),
    after: { ...curve, reserves: sideIn === 0 ? [newIn, newOut] : [newOut, newIn] },
  };
}

/** The output if the trade did not move the price: fees, and no impact. */
export function outAtSpotOn(curve: Curve, sideIn: Side, amountIn: bigint): bigint {
  const { reserves, scale } = curve;
  const { onInput, onOutput } = rates(curve, sideIn);
  return (
    (amountIn * (scale - onInput) * (scale - onOutput) * reserves[otherSide(sideIn)]) /
    (scale * scale * reserves[sideIn])
  );
}

export function feePerMillion(curve: Curve): number {
  return Number(((curve.tradeRate + curve.creatorRate) * 1_000_000n) / curve.scale);
}
