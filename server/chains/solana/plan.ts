import type { Instruction } from '@solana/kit';

import type { Intent, SwapIntent } from '@core/checks/intent';
import { NATIVE } from '@core/token-id';
import { SOLANA_PROGRAMS } from '@core/venues/solana';
import { asciiBytes, tokenAccountOf, wrappingAccountOf } from '@core/venues/solana-accounts';
import { rentCeiling, TOKEN_ACCOUNT_BYTES, transactionFee } from '@core/venues/solana-costs';

import type { Pricing } from '../chain';
import { otherSide, type Side } from './curve';
import {
  closeWrapping,
  computeBudget,
  openHolding,
  openWrapping,
  sendSol,
  sendTokens,
  swapInPool,
  USDC,
  WRAPPED_SOL,
  type Asset,
  type Holding,
} from './instructions';
import type { Pool } from './pools';
import type { Tariff } from './rpc';

/** Compute units, each about twice what the step takes. A wallet with no SOL cannot be simulated. */
const UNITS = { base: 40_000, hop: 90_000, opening: 50_000 } as const;
const TOKEN_2022_ACCOUNT_BYTES = 170;

export interface Leg {
  readonly pool: Pool;
  readonly sideIn: Side;
}

/** What a quote found, as JSON, so that the slide needs only a blockhash. */
export interface Plan {
  readonly units: number;
  readonly unitPrice: string;
  readonly openings: readonly Holding[];
  readonly from: Asset;
  /** A withdrawal's token account. */
  readonly recipient: string | null;
  readonly legs: readonly Leg[];
  /** What the first of two hops must deliver, and the second spends. */
  readonly middleAmount: string | null;
  readonly wrappingRent: string;
}

export type Sketch = Omit<Plan, 'units' | 'unitPrice' | 'wrappingRent'>;

export function holdingOf(
  owner: string,
  mint: string,
  tokenProgram: string = SOLANA_PROGRAMS.token,
): Holding {
  return { address: tokenAccountOf(owner, mint, tokenProgram), owner, mint, tokenProgram };
}

const wraps = (legs: readonly Leg[]): boolean =>
  legs.some(({ pool }) => pool.mints.includes(WRAPPED_SOL.mint));

/** Completes a plan and prices it. The temporary account's rent is needed, but comes back. */
export function costPlan(
  tariff: Tariff,
  sketch: Sketch,
  isSponsored: boolean,
): Omit<Pricing, 'balances' | 'plan'> & { plan: Plan } {
  const { legs, openings } = sketch;
  const units = UNITS.base + UNITS.hop * legs.length + UNITS.opening * openings.length;
  const fee = transactionFee(isSponsored ? 2 : 1, units, tariff.unitPrice);
  const withRent = (rentOf: (program: string) => bigint): bigint =>
    openings.reduce((sum, { tokenProgram }) => sum + rentOf(tokenProgram), fee);
  const networkCost = withRent((program) =>
    tariff.rentFor(program === SOLANA_PROGRAMS.token ? TOKEN_ACCOUNT_BYTES : TOKEN_2022_ACCOUNT_BYTES),
  );
  const maxNetworkCost = withRent(rentCeiling);
  const wrappingRent = wraps(legs) ? tariff.rentFor(TOKEN_ACCOUNT_BYTES) : 0n;
  return {
    networkCost,
    maxNetworkCost,
    nativeNeeded: maxNetworkCost + wrappingRent + tariff.floor,
    sponsorOutlay: isSponsored ? networkCost : null,
    plan: { ...sketch, units, unitPrice: String(tariff.unitPrice), wrappingRent: String(wrappingRent) },
  };
}

/** Enough for the dearest buy, which opens three accounts, and a sale after it. */
export function reserveFor(tariff: Tariff): bigint {
  const fee = transactionFee(1, UNITS.base + 2 * UNITS.hop + 3 * UNITS.opening, tariff.unitPrice);
  return (
    4n * fee +
    3n * rentCeiling(SOLANA_PROGRAMS.token2022) +
    tariff.rentFor(TOKEN_ACCOUNT_BYTES) +
    tariff.floor
  );
}

export const payerOf = (intent: Intent): string => intent.repayment?.sponsor ?? intent.owner;

/** In the order that core's check reads them. `seed` names the temporary wrapped-SOL account. */
export function instructionsFor(intent: Intent, plan: Plan, seed: string): Instruction[] {
  const { owner, repayment } = intent;
  const sendUsdc = (to: string, amount: bigint): Instruction =>
    sendTokens(USDC, owner, tokenAccountOf(owner, USDC.mint), to, amount);
  return [
    ...computeBudget(plan.units, BigInt(plan.unitPrice)),
    ...plan.openings.map((holding) => openHolding(payerOf(intent), holding)),
    ...(repayment ? [sendUsdc(tokenAccountOf(repayment.sponsor, USDC.mint), repayment.amount)] : []),
    ...(intent.kind === 'swap' ? swapInstructions(intent, plan, seed) : []),
    ...(intent.kind === 'withdraw' && plan.recipient ? [sendUsdc(plan.recipient, intent.amount)] : []),
  ];
}

function swapInstructions(intent: SwapIntent, plan: Plan, seed: string): Instruction[] {
  const { owner, fee, feeAddress, repayment } = intent;
  const { from, legs } = plan;
  const wrapping = wrappingAccountOf(owner, asciiBytes(seed));
  const accountFor = ({ mints, tokenPrograms }: Pool, side: Side): string =>
    mints[side] === WRAPPED_SOL.mint ? wrapping : tokenAccountOf(owner, mints[side], tokenPrograms[side]);

  const swapped = intent.amountIn - fee;
  const amounts = [
    swapped,
    ...(plan.middleAmount === null ? [] : [BigInt(plan.middleAmount)]),
    intent.minOut,
  ];
  const swaps = legs.map(({ pool, sideIn }, index) => {
    const [source, destination] = [accountFor(pool, sideIn), accountFor(pool, otherSide(sideIn))];
    return swapInPool({
      pool,
      sideIn,
      owner,
      source,
      destination,
      amountIn: amounts[index] ?? 0n,
      minOut: amounts[index + 1] ?? 0n,
    });
  });
  const held = (holder: string): string => tokenAccountOf(holder, from.mint, from.tokenProgram);
  const payFee =
    fee === 0n
      ? []
      : [
          intent.from === NATIVE
            ? sendSol(owner, feeAddress, fee)
            : sendTokens(from, owner, held(owner), held(feeAddress), fee),
        ];
  if (!wraps(legs)) return [...payFee, ...swaps];

  const rent = BigInt(plan.wrappingRent);
  return [
    ...payFee,
    ...openWrapping(payerOf(intent), owner, wrapping, seed, rent + (intent.from === NATIVE ? swapped : 0n)),
    ...swaps,
    closeWrapping(owner, wrapping),
    ...(repayment ? [sendSol(owner, repayment.sponsor, rent)] : []),
  ];
}
