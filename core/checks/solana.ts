import { base58 } from '@scure/base';

import { NETWORKS } from '../networks';
import { NATIVE } from '../token-id';
import { SOLANA_PROGRAMS, SOLANA_VENUES, TOKEN_PROGRAMS } from '../venues/solana';
import { tokenAccountOf, wrappingAccountOf } from '../venues/solana-accounts';
import { rentCeiling, TOKEN_ACCOUNT_BYTES, transactionFee } from '../venues/solana-costs';
import { insist, type Decoded, type DecodedStep, type Intent, type SwapIntent } from './intent';
import { numberAt, SolanaMessage, type Step } from './solana-message';

const { system, computeBudget, token, associatedToken } = SOLANA_PROGRAMS;
const USDC = NETWORKS.solana.usdc.address;
const TAGS = {
  unitLimit: [2],
  unitPrice: [3],
  openHolding: [1],
  sendSol: [2, 0, 0, 0],
  createWithSeed: [3, 0, 0, 0],
  initialise: [18],
  sendTokens: [12],
  close: [9],
} as const;

const holdingsOf = (owner: string, mint: string): string[] =>
  TOKEN_PROGRAMS.map((program) => tokenAccountOf(owner, mint, program));
const hasAccounts = (step: Step, ...accounts: string[]): boolean => step.accounts.join() === accounts.join();
const addressAt = (step: Step, offset: number): string => base58.encode(step.data.slice(offset, offset + 32));

/** Decodes an unsigned transaction, and throws unless it does what the intent says and nothing more. */
export function checkSolanaTransactions(intent: Intent, transactions: readonly string[]): Decoded {
  const [wire] = transactions;
  insist(wire !== undefined && transactions.length === 1 && intent.kind !== 'cancel', 'number of steps');
  const message = new SolanaMessage(wire);
  const { owner, repayment } = intent;
  insist(message.signers.join() === (repayment ? [repayment.sponsor, owner] : [owner]).join(), 'payer');

  const units = numberAt(message.take([computeBudget], TAGS.unitLimit, 'network cost'), 0, 4);
  const price = numberAt(message.take([computeBudget], TAGS.unitPrice, 'network cost'), 0);
  const networkCostLimit =
    transactionFee(message.signers.length, Number(units), price) + takeOpenings(message, intent);
  insist(networkCostLimit <= intent.maxNetworkCost, 'network cost');

  const steps: DecodedStep[] = [];
  if (repayment) {
    const { sponsor: to, amount } = repayment;
    takePayment(message, { owner, token: USDC, amount, accounts: holdingsOf(to, USDC) }, 'gas repayment');
    steps.push({ kind: 'repay', token: USDC, amount, to });
  }
  if (intent.kind === 'swap') steps.push(...takeSwap(message, intent));
  else {
    const { destination: to, amount } = intent;
    // The destination is a wallet, or itself a token account.
    takePayment(
      message,
      { owner, token: USDC, amount, accounts: [tokenAccountOf(to, USDC), to] },
      'amount or recipient',
    );
    steps.push({ kind: 'send', token: USDC, amount, to });
  }
  insist(message.isFinished, 'number of steps');
  return { steps, networkCostLimit };
}

/** Only the token accounts that this trade pays into may be opened. Returns the most rent that they lock. */
function takeOpenings(message: SolanaMessage, intent: Exclude<Intent, { kind: 'cancel' }>): bigint {
  const allowed =
    intent.kind === 'swap'
      ? [`${intent.owner} ${intent.to}`, `${intent.owner} ${USDC}`, `${intent.feeAddress} ${intent.from}`]
      : [`${intent.destination} ${USDC}`];
  let rent = 0n;
  for (let step; (step = message.takeIf([associatedToken], TAGS.openHolding));) {
    const [payer, , holder, mint, , tokenProgram = ''] = step.accounts;
    insist(
      payer === message.signers[0] &&
        allowed.includes(`${holder} ${mint}`) &&
        TOKEN_PROGRAMS.includes(tokenProgram),
      'new account',
    );
    rent += rentCeiling(tokenProgram);
  }
  return rent;
}

interface Payment {
  readonly owner: string;
  readonly token: string;
  readonly amount: bigint;
  /** Where it may go. */
  readonly accounts: readonly string[];
}

function takePayment(
  message: SolanaMessage,
  { owner, token: mint, amount, accounts }: Payment,
  what: string,
): void {
  const step =
    mint === NATIVE
      ? message.take([system], TAGS.sendSol, what)
      : message.take(TOKEN_PROGRAMS, TAGS.sendTokens, what);
  const isAddressed = (to: string): boolean =>
    mint === NATIVE
      ? hasAccounts(step, owner, to)
      : hasAccounts(step, tokenAccountOf(owner, mint, step.program), mint, to, owner);
  insist(numberAt(step, 0) === amount && accounts.some(isAddressed), what);
}

function takeSwap(message: SolanaMessage, intent: SwapIntent): DecodedStep[] {
  const { owner, from, to, fee, feeAddress, minOut, repayment } = intent;
  const swapped = intent.amountIn - fee;
  if (fee > 0n) {
    const accounts = from === NATIVE ? [feeAddress] : holdingsOf(feeAddress, from);
    takePayment(message, { owner, token: from, amount: fee, accounts }, 'fee');
  }
  const wrapping = takeWrapping(message, owner, from === NATIVE ? swapped : 0n);
  const wrapped = wrapping ? [wrapping.account] : [];
  const own = (mint: string): string[] => (mint === NATIVE ? wrapped : holdingsOf(owner, mint));

  const first = takeHop(message, owner);
  insist(first !== null && own(from).includes(first.source), 'token');
  insist(first.amountIn === swapped, 'amount');
  const second = takeHop(message, owner);
  if (second) {
    // The second hop spends only what the first is sure to deliver.
    const isLinked = second.source === first.destination && second.amountIn === first.minOut;
    insist(isLinked && [...wrapped, ...own(USDC)].includes(second.source), 'route');
  }
  insist(own(to).includes((second ?? first).destination), 'recipient');
  insist((second ?? first).minOut === minOut, 'minimum');

  if (wrapping) {
    insist(
      hasAccounts(message.take([token], TAGS.close, 'recipient'), wrapping.account, owner, owner),
      'recipient',
    );
    if (repayment)
      takePayment(
        message,
        { owner, token: NATIVE, amount: wrapping.rent, accounts: [repayment.sponsor] },
        'gas repayment',
      );
  }
  return [
    { kind: 'fee', token: from, amount: fee, to: feeAddress },
    { kind: 'swap', token: from, amount: swapped, forToken: to, minOut },
  ];
}

/** A temporary wrapped-SOL account that only the owner controls, holding `amount` above its rent. */
function takeWrapping(
  message: SolanaMessage,
  owner: string,
  amount: bigint,
): { account: string; rent: bigint } | null {
  const create = message.takeIf([system], TAGS.createWithSeed);
  if (!create) return null;
  const seedEnd = 40 + Number(numberAt(create, 32));
  const account = wrappingAccountOf(owner, create.data.slice(40, seedEnd));
  const rent = numberAt(create, seedEnd) - amount;
  insist(create.accounts[0] === message.signers[0] && create.accounts[1] === account, 'temporary account');
  insist(
    rent >= 0n && rent <= rentCeiling(token) && numberAt(create, seedEnd + 8) === BigInt(TOKEN_ACCOUNT_BYTES),
    'amount',
  );

  const initialise = message.take([token], TAGS.initialise, 'temporary account');
  insist(
    hasAccounts(initialise, account, NETWORKS.solana.wrappedNative) && addressAt(initialise, 0) === owner,
    'temporary account',
  );
  return { account, rent };
}

function takeHop(
  message: SolanaMessage,
  owner: string,
): { source: string; destination: string; amountIn: bigint; minOut: bigint } | null {
  for (const { program, swapTag, accounts: at } of Object.values(SOLANA_VENUES)) {
    const step = message.takeIf([program], swapTag);
    if (!step) continue;
    const { accounts } = step;
    insist(accounts.length === at.count && accounts[at.user] === owner, 'exchange');
    const [source = '', destination = ''] = [accounts[at.source], accounts[at.destination]];
    return { source, destination, amountIn: numberAt(step, 0), minOut: numberAt(step, 8) };
  }
  return null;
}
