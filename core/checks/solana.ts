import { NETWORKS } from '../networks';
import { SOLANA_PROGRAMS, TOKEN_PROGRAMS } from '../venues/solana';
import { tokenAccountOf } from '../venues/solana-accounts';
import { rentCeiling, transactionFee } from '../venues/solana-costs';
import type { Decoded, DecodedStep, Intent } from './intent';
import { ensure, integerAt, sameAddresses, SolanaMessage, type CallShape } from './solana-message';
import { takeSwap } from './solana-swap';
import { takeTransfer } from './solana-transfers';

const { computeBudget, associatedToken, system } = SOLANA_PROGRAMS;
const USDC = NETWORKS.solana.usdc.address;
const UNIT_LIMIT: CallShape = { programs: [computeBudget], tag: [2], bytes: 5 };
const UNIT_PRICE: CallShape = { programs: [computeBudget], tag: [3], bytes: 9 };
const OPEN_HOLDING: CallShape = { programs: [associatedToken], tag: [1], bytes: 1 };

/** The token accounts that the transaction opens, each with the most that its rent can be. */
function takeOpenings(message: SolanaMessage, payer: string): { account: string; rent: bigint }[] {
  const openings = [];
  for (let call = message.take(OPEN_HOLDING); call; call = message.take(OPEN_HOLDING)) {
    const [, , owner = '', mint = '', , tokenProgram = ''] = call.accounts;
    const difference = 'The transaction opens a token account in an unknown way.';
    ensure(TOKEN_PROGRAMS.includes(tokenProgram), difference);
    const account = tokenAccountOf(owner, mint, tokenProgram);
    ensure(sameAddresses(call.accounts, [payer, account, owner, mint, system, tokenProgram]), difference);
    openings.push({ account, rent: rentCeiling(tokenProgram) });
  }
  return openings;
}

/**
 * Holds a transaction to what the user agreed. It must be exactly this, in this order: the compute budget,
 * any new token accounts, the sponsor's repayment, and then the transfer, or the app fee and the swap.
 */
export function checkSolanaTransactions(intent: Intent, transactions: readonly string[]): Decoded {
  const [text] = transactions;
  ensure(text !== undefined && transactions.length === 1, 'A Solana trade is exactly one transaction.');
  ensure(intent.networkId === 'solana' && intent.kind !== 'cancel', 'This is not something Solana can do.');
  const { owner, repayment } = intent;
  const payer = repayment?.sponsor ?? owner;
  const message = new SolanaMessage(text);
  ensure(
    sameAddresses(message.signers, repayment ? [payer, owner] : [owner]),
    'The transaction is paid for, or signed, by someone else.',
  );

  const unitLimit = integerAt(message.require(UNIT_LIMIT, 'limit its cost').data, 1, 4);
  const unitPrice = integerAt(message.require(UNIT_PRICE, 'set its priority fee').data, 1);
  const openings = takeOpenings(message, payer);
  const networkCostLimit = openings.reduce(
    (sum, { rent }) => sum + rent,
    transactionFee(message.signers.length, Number(unitLimit), unitPrice),
  );
  ensure(networkCostLimit <= intent.maxNetworkCost, 'The network cost could be higher than quoted.');

  const steps: DecodedStep[] = [];
  const receiving: string[] = [];
  const pay = (label: string, step: Extract<DecodedStep, { to: string }>): void => {
    receiving.push(takeTransfer(message, { ...step, label, from: owner, allowDirect: step.kind === 'send' }));
    steps.push(step);
  };
  if (repayment) {
    pay('the network cost', { kind: 'repay', token: USDC, amount: repayment.amount, to: repayment.sponsor });
  }
  if (intent.kind === 'withdraw') {
    pay('the withdrawal', { kind: 'send', token: USDC, amount: intent.amount, to: intent.destination });
  } else {
    const { from, to, amountIn, fee, minOut } = intent;
    if (fee > 0n) pay('the app fee', { kind: 'fee', token: from, amount: fee, to: intent.feeAddress });
    receiving.push(...takeSwap(message, intent, payer));
    steps.push({ kind: 'swap', token: from, amount: amountIn - fee, forToken: to, minOut });
  }
  message.requireEnd();
  ensure(
    openings.every(({ account }) => receiving.includes(account)),
    'The transaction opens a token account that the trade does not use.',
  );
  return { steps, networkCostLimit };
}
