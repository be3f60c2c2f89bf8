import { LRUCache } from 'lru-cache';

import { SOLANA_PROGRAMS } from '@core/venues/solana';
import { rentCeiling, TOKEN_ACCOUNT_BYTES, transactionFee } from '@core/venues/solana-costs';

import type { Holding } from './instructions';
import { call, mapped, type Query, type Rpc } from './rpc';

/** What the node says an account must hold to exist. */
export interface Rent {
  /** The least that a wallet may be left with, other than nothing. */
  readonly wallet: bigint;
  readonly tokenAccount: bigint;
  readonly token2022Account: bigint;
}

/**
 * Compute units allowed for each part. A quote must price a wallet that could not pass a simulation, and
 * the fee is charged on the limit, so fixed allowances make the quoted cost exact. Running out loses the
 * fee, so a swap gets a quarter more than Raydium's documentation gives for its dearest case.
 */
export const UNITS = { base: 30_000, opening: 45_000, cpmm: 225_000, ammV4: 150_000 } as const;

/** In micro-lamports a unit. */
const UNIT_PRICE = { min: 10_000n, max: 1_000_000n, percentile: 0.75 } as const;
/** Every extension that makes an account larger than this is one that the catalogue refuses. */
const TOKEN_2022_ACCOUNT_BYTES = 170;
const RENT_KEPT_MS = 10 * 60_000;
const MAX_FEE_ACCOUNTS = 128;

/** A transaction's costs, settled at the quote. Amounts are strings because a plan is stored as JSON. */
export interface Budget {
  readonly unitLimit: number;
  readonly unitPrice: string;
  readonly openings: readonly Holding[];
}

export function createRentReader(rpc: Rpc): () => Promise<Rent> {
  const rentFor = (bytes: number): Query<bigint> =>
    mapped(call<number>('getMinimumBalanceForRentExemption', bytes), BigInt);
  const cache = new LRUCache<'rent', Rent>({
    max: 1,
    ttl: RENT_KEPT_MS,
    async fetchMethod() {
      const [wallet, tokenAccount, token2022Account] = await rpc.ask(
        rentFor(0),
        rentFor(TOKEN_ACCOUNT_BYTES),
        rentFor(TOKEN_2022_ACCOUNT_BYTES),
      );
      return { wallet, tokenAccount, token2022Account };
    },
  });
  return () => cache.forceFetch('rent');
}

/** What recently got transactions that write these accounts into a block, within our own bounds. */
export function unitPriceFor(accounts: readonly string[]): Query<bigint> {
  const recent = call<{ prioritizationFee: number }[]>(
    'getRecentPrioritizationFees',
    accounts.slice(0, MAX_FEE_ACCOUNTS),
  );
  return mapped(recent, (slots) => {
    const paid = slots.map((slot) => slot.prioritizationFee).sort((a, b) => a - b);
    const usual = BigInt(paid[Math.floor((paid.length - 1) * UNIT_PRICE.percentile)] ?? 0);
    return usual < UNIT_PRICE.min ? UNIT_PRICE.min : usual > UNIT_PRICE.max ? UNIT_PRICE.max : usual;
  });
}

export function priceTransaction(
  parts: { sponsored: boolean; swapUnits: number; unitPrice: bigint; openings: readonly Holding[] },
  rent: Rent,
): { budget: Budget; networkCost: bigint; maxNetworkCost: bigint } {
  const { sponsored, swapUnits, unitPrice } = parts;
  const openings = [...new Map(parts.openings.map((holding) => [holding.address, holding])).values()];
  const unitLimit = UNITS.base + swapUnits + UNITS.opening * openings.length;
  const fee = transactionFee(sponsored ? 2 : 1, unitLimit, unitPrice);
  const withRent = (rentOf: (tokenProgram: string) => bigint): bigint =>
    openings.reduce((sum, { tokenProgram }) => sum + rentOf(tokenProgram), fee);
  return {
    budget: { unitLimit, unitPrice: String(unitPrice), openings },
    networkCost: withRent((program) =>
      program === SOLANA_PROGRAMS.token ? rent.tokenAccount : rent.token2022Account,
    ),
    // The app cannot ask a node, so it bounds rent by the ceiling, and the quote has to allow for that.
    maxNetworkCost: withRent(rentCeiling),
  };
}

/** A buy and a later sale, each as dear as can be, open at most the token's, USDC's and the fee's accounts. */
export function reserveFor(rent: Rent): bigint {
  const dearestFee = transactionFee(1, UNITS.base + 2 * UNITS.cpmm + 2 * UNITS.opening, UNIT_PRICE.max);
  return 2n * dearestFee + 3n * rentCeiling(SOLANA_PROGRAMS.token2022) + rent.tokenAccount + rent.wallet;
}
