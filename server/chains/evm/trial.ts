import { LRUCache } from 'lru-cache';
import type { Address } from 'viem';

import { tokenCall } from '@core/venues/evm-calls';

import { readDataFee, simulate, type Call, type Standing } from './gas';
import type { EvmNode } from './node';
import type { Fill, Route } from './routes';

/** For nodes that cannot simulate: an approval, then what the router's steps add to the quoter's figure. */
const USUAL_GAS = {
  approval: 48_000n,
  router: 82_000n,
  wrapping: 20_000n,
  firstFee: 22_000n,
  repayment: 40_000n,
} as const;
/** Added to a limit that rests on those figures, since running out of gas costs the whole limit. */
const UNMEASURED_SPARE_GAS = 100_000n;
/** Short, since a rollup's data fee drifts and a token's owner can stop sales at any time. */
const REUSE_MS = 30_000;
const MAX_KEPT_TRIALS = 5_000;

export interface Trial {
  readonly owner: Address;
  readonly route: Route;
  readonly fill: Fill;
  readonly standing: Standing;
  /** Any approvals, then the swap. */
  readonly calls: readonly Call[];
  /** What the wallet lacks of the token sold. The first pool lends it. */
  readonly missing: bigint;
  readonly triesSelling: boolean;
  readonly extras: readonly ('wrapping' | 'firstFee' | 'repayment')[];
  /** Trials with the same key differ only in what the pools burn, which the quoter measures. */
  readonly key: string;
}

export interface TrialResult {
  /** For each call. */
  readonly gasUsed: readonly bigint[];
  readonly dataFee: bigint;
  readonly spareGas?: bigint;
  readonly refusedSale: boolean;
}

export type TrialRunner = (trial: Trial) => Promise<TrialResult>;

/** Measures a swap by simulating it, in one round trip, or in none when a like one was just measured. */
export function createTrialRunner(node: EvmNode): TrialRunner {
  const kept = new LRUCache<string, TrialResult & { poolGas: bigint }>({
    max: MAX_KEPT_TRIALS,
    ttl: REUSE_MS,
  });

  return async (trial) => {
    const { calls, fill, key, standing } = trial;
    const isSwap = (index: number): boolean => index === calls.length - 1;
    const like = kept.get(key);
    if (like) {
      const gasUsed = like.gasUsed.map((gas, index) => (isSwap(index) ? gas + fill.gas - like.poolGas : gas));
      return { ...like, gasUsed };
    }

    const [measured, dataFee] = await Promise.all([measure(node, trial), readDataFee(node, standing, calls)]);
    if (!measured) {
      const swapGas = trial.extras.reduce(
        (gas, extra) => gas + USUAL_GAS[extra],
        fill.gas + USUAL_GAS.router,
      );
      const gasUsed = calls.map((_, index) => (isSwap(index) ? swapGas : USUAL_GAS.approval));
      return { gasUsed, dataFee, spareGas: UNMEASURED_SPARE_GAS, refusedSale: false };
    }
    // A token may refuse one wallet and not another, so a refusal is not passed on.
    if (!measured.refusedSale) kept.set(key, { ...measured, dataFee, poolGas: fill.gas });
    return { ...measured, dataFee };
  };
}

/** A sale begins by paying the pool, so that transfer shows whether the token lets itself be sold. */
async function measure(node: EvmNode, trial: Trial): Promise<Omit<TrialResult, 'dataFee'> | null> {
  const { owner, route, calls, missing, fill } = trial;
  const [first, last = first] = route;
  const loan = {
    from: first.pool,
    to: first.tokenIn,
    data: tokenCall('transfer', owner, missing > 0n ? missing : 0n),
  };
  const sale = { to: last.tokenOut, data: tokenCall('transfer', last.pool, fill.amountOut) };
  const before = missing > 0n ? [loan] : [];
  const own = [...calls, ...(trial.triesSelling ? [sale] : [])].map((call) => ({ ...call, from: owner }));

  const results = (await simulate(node, [...before, ...own]))?.slice(before.length);
  const swapping = results?.slice(0, calls.length);
  if (!swapping?.every(({ ok }) => ok)) return null;
  return {
    gasUsed: swapping.map(({ gasUsed }) => gasUsed),
    refusedSale: results?.[calls.length]?.ok === false,
  };
}
