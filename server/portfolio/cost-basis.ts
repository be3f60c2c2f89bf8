/** One confirmed swap, seen from one token. `costUsd` is null for a buy made while no price was known. */
export type Fill =
  | { readonly side: 'buy'; readonly amount: bigint; readonly costUsd: bigint | null }
  | { readonly side: 'sell'; readonly amount: bigint };

export interface CostBasis {
  readonly amount: bigint;
  readonly costUsd: bigint;
}

/**
 * The moving average: a buy adds its cost, and a sale takes its share of the cost away, so selling
 * leaves the average as it was. Tokens that arrived from outside have no cost and are left out.
 */
export function costBasis(fills: readonly Fill[]): CostBasis {
  let basis: CostBasis = { amount: 0n, costUsd: 0n };
  for (const fill of fills) {
    if (fill.side === 'sell') basis = shrinkTo(basis, basis.amount - fill.amount);
    else if (fill.costUsd !== null) {
      basis = { amount: basis.amount + fill.amount, costUsd: basis.costUsd + fill.costUsd };
    }
  }
  return basis;
}

/** The same average over at most `amount` tokens. */
export function shrinkTo(basis: CostBasis, amount: bigint): CostBasis {
  if (amount <= 0n) return { amount: 0n, costUsd: 0n };
  return amount >= basis.amount ? basis : { amount, costUsd: (basis.costUsd * amount) / basis.amount };
}
