import { SOLANA_ERROR__JSON_RPC__SERVER_ERROR_MIN_CONTEXT_SLOT_NOT_REACHED as NODE_BEHIND } from '@solana/kit';

import type { Intent } from '@core/checks/intent';
import { SOLANA_PROGRAMS, TOKEN_PROGRAMS, venueOfProgram } from '@core/venues/solana';

import type { Costs, Outcome, Submission } from '../chain';
import type { Adapter, SubmissionContext } from './adapter';
import { WRAPPED_SOL } from './instructions';
import { mintOf, tokenIdOfMint } from './listings';
import {
  finalTransaction,
  historyOf,
  tokenGain,
  type InContext,
  type LandedTransaction,
  type TransactionError,
} from './queries';
import { call, mapped, unlessRefused, type Query, type Rpc } from './rpc';

/** The system and token programs both use this code for a balance that is too low. */
const INSUFFICIENT_FUNDS = 1;
const PLAIN_PROGRAMS = [SOLANA_PROGRAMS.system, SOLANA_PROGRAMS.associatedToken, ...TOKEN_PROGRAMS];
const SIGNATURES_PER_PAGE = 100;

function endingOf(
  error: TransactionError,
  { transaction: { message } }: LandedTransaction,
): 'slippage' | 'funds' | 'reverted' {
  if (typeof error === 'string') return 'reverted';
  if ('InsufficientFundsForRent' in error) return 'funds';
  const [index = -1, cause] = error.InstructionError ?? [];
  const code = typeof cause === 'object' ? cause.Custom : undefined;
  const program = message.accountKeys[message.instructions[index]?.programIdIndex ?? -1] ?? '';
  const venue = venueOfProgram(program);
  if (code === undefined) return 'reverted';
  if (code === venue?.slippageError) return 'slippage';
  const fundsErrors = venue?.fundsErrors ?? (PLAIN_PROGRAMS.includes(program) ? [INSUFFICIENT_FUNDS] : []);
  return fundsErrors.includes(code) ? 'funds' : 'reverted';
}

function settle(intent: Intent, { middleMint }: SubmissionContext, landed: LandedTransaction): Outcome {
  const { meta } = landed;
  const lamportGain = (index: number): bigint =>
    BigInt(meta.postBalances[index] ?? 0) - BigInt(meta.preBalances[index] ?? 0);
  const opened = meta.postTokenBalances.filter(
    ({ accountIndex }) => !meta.preTokenBalances.some((before) => before.accountIndex === accountIndex),
  );
  const networkCost = opened.reduce(
    (sum, { accountIndex }) => sum + lamportGain(accountIndex),
    BigInt(meta.fee),
  );
  const costs: Costs = { networkCost, advance: intent.repayment ? networkCost : 0n, repaid: 0n };
  if (meta.err) return { state: 'reverted', ending: endingOf(meta.err, landed), ...costs };

  const succeeded = { state: 'succeeded', ...costs, repaid: intent.repayment?.amount ?? 0n } as const;
  if (intent.kind !== 'swap') {
    return {
      ...succeeded,
      amountOut: intent.kind === 'withdraw' ? intent.amount : 0n,
      fee: 0n,
      leftover: null,
    };
  }
  const received = (mint: string): bigint =>
    mint === WRAPPED_SOL.mint
      ? lamportGain(landed.transaction.message.accountKeys.indexOf(intent.owner)) +
        networkCost -
        costs.advance
      : tokenGain(landed, (balance) => balance.owner === intent.owner && balance.mint === mint);
  return {
    ...succeeded,
    amountOut: received(mintOf(intent.to)),
    fee: intent.fee,
    leftover: middleMint ? { tokenId: tokenIdOfMint(middleMint), amount: received(middleMint) } : null,
  };
}

function statusOf(signature: string): Query<{ isKnown: boolean; asOfSlot: number }> {
  const statuses = call<InContext<unknown[]>>('getSignatureStatuses', [signature], {
    searchTransactionHistory: true,
  });
  return mapped(statuses, ({ context, value }) => ({ isKnown: value[0] !== null, asOfSlot: context.slot }));
}

/**
 * Whether the wallet's final history holds the signature; null from a node that has not finalised `asOfSlot`.
 * A status alone is no proof: it is read on the node's own fork, and is also null when its archive fails.
 */
async function isInHistory(
  rpc: Rpc,
  { owner, builtAtSlot }: SubmissionContext,
  hash: string,
  asOfSlot: number,
): Promise<boolean | null> {
  for (let before: string | undefined; ;) {
    const query = historyOf(owner, { limit: SIGNATURES_PER_PAGE, before, minContextSlot: asOfSlot });
    const [page] = await rpc.ask(unlessRefused(NODE_BEHIND, query));
    if (!page) return null;
    if (page.some(({ signature }) => signature === hash)) return true;
    const oldest = page[SIGNATURES_PER_PAGE - 1];
    if (!oldest || oldest.slot < builtAtSlot) return false;
    before = oldest.signature;
  }
}

export async function outcome({ rpc }: Adapter, intent: Intent, submission: Submission): Promise<Outcome> {
  const context = submission.context as SubmissionContext;
  const [landed, status, finalized] = await rpc.ask(
    finalTransaction(submission.hash),
    statusOf(submission.hash),
    call<{ blockHeight: number; absoluteSlot: number }>('getEpochInfo', { commitment: 'finalized' }),
  );
  if (landed) return settle(intent, context, landed);
  if (status.isKnown) return { state: 'confirming' };
  if (!(finalized.blockHeight > context.lastValidBlockHeight)) return { state: 'unseen' };

  // It can no longer land, but it may have done so unseen: one URL can be several nodes at different heights.
  // Its absence counts only when asked afterwards, of a node that has got that far and remembers that far back.
  const [again, oldestSlot] = await rpc.ask(
    statusOf(submission.hash),
    call<number>('getFirstAvailableBlock'),
  );
  if (again.isKnown) return { state: 'confirming' };
  if (!(again.asOfSlot >= finalized.absoluteSlot)) return { state: 'unseen' };
  const isListed = await isInHistory(rpc, context, submission.hash, finalized.absoluteSlot);
  if (isListed !== false) return { state: isListed ? 'confirming' : 'unseen' };
  if (oldestSlot > context.builtAtSlot) {
    throw new Error(
      `The Solana node's history starts at slot ${oldestSlot}, too late to settle ${submission.hash}.`,
    );
  }
  return { state: 'void', ending: 'expired', networkCost: 0n, advance: 0n, repaid: 0n };
}
