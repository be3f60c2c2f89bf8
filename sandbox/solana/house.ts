import { getTransactionEncoder, type Instruction } from '@solana/kit';

import { tokenAccountOf } from '@core/venues/solana-accounts';
import type { Account } from '@server/chains/solana/accounts';
import { otherSide, swapOn } from '@server/chains/solana/curve';
import {
  openHolding,
  sendSol,
  sendTokens,
  swapInPool,
  WRAPPED_SOL,
} from '@server/chains/solana/instructions';
import { curveAccounts, readCurve, readPool, sideOf } from '@server/chains/solana/pools';
import { unsignedTransaction } from '@server/chains/solana/signing';

import type { Ledger } from './ledger';
import { HOUSE, SAMPLE_POOLS, type SampleToken } from './samples';

const MAX_U64 = 2n ** 64n - 1n;

function run(ledger: Ledger, instructions: readonly Instruction[], passing: boolean): string {
  const unsigned = unsignedTransaction(HOUSE.address, ledger.clock.latestBlockhash().blockhash, instructions);
  const receipt = ledger.execute(
    Uint8Array.from(getTransactionEncoder().encode(HOUSE.sign(unsigned))),
    passing,
  );
  if (!receipt || receipt.meta.err) {
    throw new RangeError(
      `Solana refused the transaction: ${JSON.stringify(receipt?.meta.err ?? 'dropped')}.`,
    );
  }
  return receipt.signature;
}

export function fundWallet(ledger: Ledger, owner: string, token: SampleToken, amount: bigint): string {
  if (amount > MAX_U64) throw new RangeError(`That is more ${token.symbol} than Solana can carry.`);
  if (token.mint === WRAPPED_SOL.mint) return run(ledger, [sendSol(HOUSE.address, owner, amount)], false);
  const { mint, tokenProgram } = token;
  const address = tokenAccountOf(owner, mint, tokenProgram);
  const source = tokenAccountOf(HOUSE.address, mint, tokenProgram);
  return run(
    ledger,
    [
      openHolding(HOUSE.address, { address, owner, mint, tokenProgram }),
      sendTokens(token, HOUSE.address, source, address, amount),
    ],
    false,
  );
}

/** Multiplies the token's price in each of its pools, by buying or selling it there. */
export function movePools(ledger: Ledger, token: SampleToken, percent: number): void {
  if (!(percent > -100)) throw new RangeError('A price cannot fall by 100% or more.');
  const factor = 1 + percent / 100;
  // In a constant-product pool, the price moves with the square of the reserve that grows.
  const growth = Math.sqrt(percent > 0 ? factor : 1 / factor) - 1;

  for (const { address } of SAMPLE_POOLS.filter(({ tokens }) => tokens.includes(token))) {
    const pool = readPool(address, ledger.account(address));
    if (!pool) continue;
    const accounts = new Map<string, Account>();
    for (const key of curveAccounts(pool)) {
      const account = ledger.account(key);
      if (account) accounts.set(key, account);
    }
    const curve = readCurve(pool, accounts);
    if (!curve) continue;

    const sideIn = percent > 0 ? otherSide(sideOf(pool, token.mint)) : sideOf(pool, token.mint);
    const sideOut = otherSide(sideIn);
    // About half of the fee is made up for, since what the pool keeps of it moves the price too.
    const feeAllowance = 1 + Number(curve.tradeRate) / Number(curve.scale) / 2;
    const amountIn = BigInt(Math.round(Number(curve.reserves[sideIn]) * growth * feeAllowance));
    if (amountIn > MAX_U64)
      throw new RangeError(`The sandbox holds too little to move ${token.symbol} that far.`);
    if (swapOn(curve, sideIn, amountIn).amountOut === 0n) continue;
    const source = tokenAccountOf(HOUSE.address, pool.mints[sideIn], pool.tokenPrograms[sideIn]);
    const destination = tokenAccountOf(HOUSE.address, pool.mints[sideOut], pool.tokenPrograms[sideOut]);
    run(
      ledger,
      [swapInPool({ pool, sideIn, owner: HOUSE.address, source, destination, amountIn, minOut: 0n })],
      true,
    );
  }
}
