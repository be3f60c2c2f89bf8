import { expect, it } from 'vitest';

import { SOLANA_VENUES } from '@core/venues/solana';
import { tokenAccount } from '@sandbox/solana/genesis';
import { SAMPLE_POOLS } from '@sandbox/solana/samples';
import { holdingOf } from '@server/chains/solana/holdings';
import { CPMM_POOL } from '@server/chains/solana/layouts';
import { readPool } from '@server/chains/solana/pools';

import recorded from '../../../cases/cpmm-swaps.json';
import { startSolana } from './harness';

const { local, walletWith, quoteSwap, execute } = await startSolana();
const { ledger } = local;
const sample = SAMPLE_POOLS.find(({ tokens }) => tokens.some(({ symbol }) => symbol === 'WBTC'))!;
const pool = readPool(sample.address, ledger.account(sample.address))!;

/** The amount that leaves exactly `swapped` once the app fee is taken. */
const withAppFee = (swapped: bigint) => swapped + swapped / 99n;

it('quotes and pays what a real CPMM build paid, in every recorded swap', async () => {
  const wallet = await walletWith({ SOL: '1' });
  for (const [index, swap] of recorded.cases.entries()) {
    const [sideIn, sideOut] = index % 2 ? ([1, 0] as const) : ([0, 1] as const);
    const [from, to] = [sample.tokens[sideIn], sample.tokens[sideOut]];
    const amountIn = withAppFee(BigInt(swap.amountIn));
    const state = ledger.account(pool.address)!;
    state.data.fill(0, CPMM_POOL.protocolOwed, CPMM_POOL.openTime);
    state.data.writeBigUInt64LE(BigInt(swap.owedIn), CPMM_POOL.protocolOwed + 8 * sideIn);
    state.data.writeBigUInt64LE(BigInt(swap.owedOut), CPMM_POOL.fundOwed + 8 * sideOut);
    const { authority } = SOLANA_VENUES.cpmm;
    ledger.write(
      new Map([
        [pool.address, state],
        [pool.vaults[sideIn], tokenAccount(from, authority, BigInt(swap.vaultIn), ledger.rentFor)],
        [pool.vaults[sideOut], tokenAccount(to, authority, BigInt(swap.vaultOut), ledger.rentFor)],
        [
          holdingOf(wallet.address, from).address,
          tokenAccount(from, wallet.address, amountIn, ledger.rentFor),
        ],
      ]),
    );

    const quote = await quoteSwap(wallet.address, from.symbol, to.symbol, amountIn);
    expect(quote.pricing.expectedOut, `case ${index}`).toBe(BigInt(swap.amountOut));
    expect(await execute(wallet, quote), `case ${index}`).toMatchObject({
      amountOut: BigInt(swap.amountOut),
    });
  }
});
