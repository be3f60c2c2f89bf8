import { base58 } from '@scure/base';
import { expect, it } from 'vitest';

import { SOLANA_VENUES, venueOfProgram } from '@core/venues/solana';
import { SAMPLE_POOLS, sampleOf } from '@sandbox/solana/samples';
import type { SubmissionContext, SwapPlan } from '@server/chains/solana/adapter';
import { holdingOf } from '@server/chains/solana/holdings';
import { CPMM_POOL } from '@server/chains/solana/layouts';
import { cpmmConfigAddress } from '@server/chains/solana/pools';
import { call, createRpc } from '@server/chains/solana/rpc';

import { startSolana } from './harness';

const { local, chain, token, walletWith, quoteSwap, sign } = await startSolana();
const { ledger } = local;

/** The most that Raydium's documentation gives for one swap without a transfer fee. The stand-ins use far less. */
const PUBLISHED_UNITS = { cpmm: 180_000, ammV4: 120_000 };

// A second fee tier puts one more address in a transaction that crosses two CPMM pools.
const bonkPool = SAMPLE_POOLS.find(({ tokens }) => tokens.some(({ symbol }) => symbol === 'BONK'))!.address;
const moved = ledger.account(bonkPool)!;
moved.data.set(base58.decode(cpmmConfigAddress(1)), CPMM_POOL.config);
ledger.write(new Map([[bonkPool, moved]]));

/** The units that top-level instructions other than the swaps took, on the real token programs. */
function unitsBesideSwaps(meta: { computeUnitsConsumed: number; logMessages: string[] }) {
  return meta.logMessages.reduce((left, line) => {
    const [, program = '', units] = /^Program (\w+) consumed (\d+)/.exec(line) ?? [];
    return venueOfProgram(program) ? left - Number(units) : left;
  }, meta.computeUnitsConsumed);
}

it.each([
  ['PUMP', 'BONK', '5000', ['cpmm', 'cpmm'], 1_218],
  ['PUMP', 'WIF', '5000', ['cpmm', 'ammV4'], 1_206],
] as const)(
  "fits %s to %s, with wrapping and two new accounts, in one packet and Raydium's published compute",
  async (from, to, amount, venues, bytes) => {
    const wallet = await walletWith({ [from]: amount, SOL: '1' });
    ledger.write(new Map([[holdingOf(chain.feeAddress, sampleOf(token(from))).address, null]]));
    const quote = await quoteSwap(wallet.address, from, to, amount);
    const { budget } = quote.pricing.plan as SwapPlan;
    expect(quote.pricing.route.map((hop) => hop.venue)).toEqual(venues.map((id) => SOLANA_VENUES[id].name));
    expect(budget.openings).toHaveLength(2);

    const submission = await sign(wallet, quote);
    expect(Buffer.from((submission.context as SubmissionContext).wire, 'base64')).toHaveLength(bytes);
    await chain.broadcast(submission);
    expect(await chain.outcome(quote.intent, submission)).toMatchObject({ state: 'succeeded' });

    const [{ meta }] = await createRpc(local.rpcUrl).ask(
      call<{ meta: Parameters<typeof unitsBesideSwaps>[0] }>('getTransaction', submission.hash),
    );
    const needed = venues.reduce((sum, id) => sum + PUBLISHED_UNITS[id], unitsBesideSwaps(meta));
    expect(budget.unitLimit).toBeGreaterThan(needed * 1.1);
  },
);
