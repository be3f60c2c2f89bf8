import { randomBytes } from 'node:crypto';

import { getBase64EncodedWireTransaction, type Instruction } from '@solana/kit';

import type { Intent, SwapIntent } from '@core/checks/intent';
import { NATIVE } from '@core/token-id';
import { asciiBytes, wrappingAccountOf } from '@core/venues/solana-accounts';

import type { Opaque, Unsigned } from '../chain';
import type { Accounts } from './accounts';
import type { Adapter, BuiltContext, SwapPlan, WithdrawalPlan } from './adapter';
import { otherSide, swapOn, type Side } from './curve';
import { holdingOf } from './holdings';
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
} from './instructions';
import { curveAccounts, readCurve, type Pool } from './pools';
import { accountsAt, type InContext } from './queries';
import { mintIn, passedOn } from './routes';
import { call } from './rpc';
import { unsignedTransaction } from './signing';

/** A blockhash lasts about 32 s. Bytes younger than this leave time to sign, send and resend. */
const FRESH_FOR_MS = 10_000;
/** Four characters: the longest route has only a few bytes to spare. */
const SEED_BYTES = 3;

function pay(asset: Asset, owner: string, recipient: string, amount: bigint): Instruction {
  return sendTokens(
    asset,
    owner,
    holdingOf(owner, asset).address,
    holdingOf(recipient, asset).address,
    amount,
  );
}

/**
 * What the second leg spends, from the first pool as it stands now. A move since the quote then counts
 * against the user's slippage, where the quoted figure would fail on the first leg's small tolerance.
 */
function middleAmountNow(
  { legs: [first], middleAmount }: SwapPlan,
  swapped: bigint,
  accounts: Accounts,
): bigint {
  const curve = first && readCurve(first.pool, accounts);
  return curve ? passedOn(swapOn(curve, first.sideIn, swapped).amountOut) : BigInt(middleAmount ?? 0);
}

function swapInstructions(
  intent: SwapIntent,
  plan: SwapPlan,
  payer: string,
  accounts: Accounts,
): Instruction[] {
  const { owner, fee, feeAddress } = intent;
  const swapped = intent.amountIn - fee;
  // Unguessable, because the account cannot be created if someone has sent it lamports first.
  const seed = randomBytes(SEED_BYTES).toString('base64url');
  const wrapping = wrappingAccountOf(owner, asciiBytes(seed));
  const accountFor = ({ mints, tokenPrograms }: Pool, side: Side): string =>
    mints[side] === WRAPPED_SOL.mint
      ? wrapping
      : holdingOf(owner, { mint: mints[side], tokenProgram: tokenPrograms[side] }).address;

  const middle = middleAmountNow(plan, swapped, accounts);
  const swaps = plan.legs.map(({ pool, sideIn }, index) =>
    swapInPool({
      pool,
      sideIn,
      owner,
      source: accountFor(pool, sideIn),
      destination: accountFor(pool, otherSide(sideIn)),
      amountIn: index === 0 ? swapped : middle,
      minOut: index === plan.legs.length - 1 ? intent.minOut : middle,
    }),
  );
  const paysInSol = intent.from === NATIVE;
  const fees =
    fee === 0n ? [] : [paysInSol ? sendSol(owner, feeAddress, fee) : pay(plan.from, owner, feeAddress, fee)];
  if (plan.wrappingRent === null) return [...fees, ...swaps];

  const rent = BigInt(plan.wrappingRent);
  return [
    ...fees,
    ...openWrapping(payer, owner, wrapping, seed, rent + (paysInSol ? swapped : 0n)),
    ...swaps,
    closeWrapping(owner, wrapping),
    ...(payer === owner ? [] : [sendSol(owner, payer, rent)]),
  ];
}

/** Lays the instructions out in the order that core's check reads them. */
export async function build({ rpc }: Adapter, intent: Intent, stored: Opaque): Promise<Unsigned> {
  if (intent.kind === 'cancel') throw new Error('Solana has no nonce to cancel.');
  const { owner, repayment } = intent;
  const payer = repayment?.sponsor ?? owner;
  const { budget } = stored as SwapPlan | WithdrawalPlan;
  const [first, second] = intent.kind === 'swap' ? (stored as SwapPlan).legs : [];
  const [latest, accounts] = await rpc.ask(
    call<InContext<{ blockhash: string; lastValidBlockHeight: number }>>('getLatestBlockhash', {
      commitment: 'confirmed',
    }),
    accountsAt(first && second ? curveAccounts(first.pool) : []),
  );

  const transaction = unsignedTransaction(payer, latest.value.blockhash, [
    ...computeBudget(budget.unitLimit, BigInt(budget.unitPrice)),
    ...budget.openings.map((holding) => openHolding(payer, holding)),
    ...(repayment ? [pay(USDC, owner, repayment.sponsor, repayment.amount)] : []),
    ...(intent.kind === 'swap'
      ? swapInstructions(intent, stored as SwapPlan, payer, accounts)
      : [
          sendTokens(
            USDC,
            owner,
            holdingOf(owner, USDC).address,
            (stored as WithdrawalPlan).receiver,
            intent.amount,
          ),
        ]),
  ]);
  const context: BuiltContext = {
    owner,
    builtAtSlot: latest.context.slot,
    lastValidBlockHeight: latest.value.lastValidBlockHeight,
    middleMint: second ? mintIn(second) : null,
  };
  return { transactions: [getBase64EncodedWireTransaction(transaction)], freshForMs: FRESH_FOR_MS, context };
}
