import type { Intent } from '@core/checks/intent';
import { NATIVE, tokenIdOf } from '@core/token-id';
import { SOLANA_PROGRAMS, TOKEN_PROGRAMS, venueOfProgram } from '@core/venues/solana';

import type { Outcome, Submission } from '../chain';
import { WRAPPED_SOL } from './instructions';
import { readLanded, type Landed } from './landed';
import { FINALIZED, type InContext, type Rpc } from './rpc';
import type { Stored } from './submit';

/** The system and token programs share this code for too small a balance. */
const INSUFFICIENT_FUNDS = 1;

export async function readOutcome(rpc: Rpc, intent: Intent, { hash, context }: Submission): Promise<Outcome> {
  const stored = context as unknown as Stored;
  // The height is read first, and history counts only from a node that has come at least as far.
  const final = await rpc<{ blockHeight: number; absoluteSlot: number }>('getEpochInfo', FINALIZED);
  const statuses = await rpc<InContext<unknown[]>>('getSignatureStatuses', [hash], {
    searchTransactionHistory: true,
  });
  if (!statuses.value[0]) {
    const isExpired =
      final.blockHeight > stored.lastValidBlockHeight && statuses.context.slot >= final.absoluteSlot;
    return isExpired
      ? { state: 'void', ending: 'expired', networkCost: 0n, advance: 0n, repaid: 0n }
      : { state: 'unseen' };
  }
  const landed = await readLanded(rpc, hash);
  return landed ? outcomeOf(intent, stored, landed) : { state: 'confirming' };
}

function outcomeOf(intent: Intent, { openings, middleMint, recipient }: Stored, landed: Landed): Outcome {
  const { owner, repayment } = intent;
  const networkCost = openings.reduce((sum, address) => sum + landed.lamportsGained(address), landed.fee);
  const costs = { networkCost, advance: repayment ? networkCost : 0n };
  if (landed.failure) return { state: 'reverted', ending: whyFailed(landed.failure), ...costs, repaid: 0n };

  const succeeded = { state: 'succeeded', ...costs, repaid: repayment?.amount ?? 0n } as const;
  if (intent.kind !== 'swap') {
    return {
      ...succeeded,
      amountOut: landed.tokensGained(({ address }) => address === recipient),
      fee: 0n,
      leftover: null,
    };
  }
  const gained = (token: string): bigint =>
    token === NATIVE
      ? landed.lamportsGained(owner) + networkCost - costs.advance
      : landed.tokensGained((account) => account.owner === owner && account.mint === token);
  const middle = middleMint === WRAPPED_SOL.mint ? NATIVE : middleMint;
  const leftover = middle === null ? null : { tokenId: tokenIdOf('solana', middle), amount: gained(middle) };
  return { ...succeeded, amountOut: gained(intent.to), fee: intent.fee, leftover };
}

function whyFailed({
  program = '',
  code = -1,
}: NonNullable<Landed['failure']>): 'slippage' | 'funds' | 'reverted' {
  const venue = venueOfProgram(program);
  if (code === venue?.slippageError) return 'slippage';
  const movesFunds = program === SOLANA_PROGRAMS.system || TOKEN_PROGRAMS.includes(program);
  return venue?.fundsErrors.includes(code) || (movesFunds && code === INSUFFICIENT_FUNDS)
    ? 'funds'
    : 'reverted';
}
