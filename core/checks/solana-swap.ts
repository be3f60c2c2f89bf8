import { base58 } from '@scure/base';

import { NETWORKS } from '../networks';
import { NATIVE } from '../token-id';
import { SOLANA_PROGRAMS, SOLANA_VENUES, type SolanaVenue } from '../venues/solana';
import { wrappingAccountOf } from '../venues/solana-accounts';
import { rentCeiling, TOKEN_ACCOUNT_BYTES } from '../venues/solana-costs';
import type { SwapIntent } from './intent';
import { ensure, integerAt, sameAddresses, type CallShape, type SolanaMessage } from './solana-message';
import { isHoldingOf, takeTransfer } from './solana-transfers';

const { system, token } = SOLANA_PROGRAMS;
const { usdc, wrappedNative } = NETWORKS.solana;
const CREATE_WITH_SEED: CallShape = { programs: [system], tag: [3, 0, 0, 0], bytes: null };
const INITIALIZE: CallShape = { programs: [token], tag: [18], bytes: 33 };
const CLOSE: CallShape = { programs: [token], tag: [9], bytes: 1 };

/** The temporary account that holds wrapped SOL, and the rent that its payer put in. */
interface Wrapping {
  readonly address: string;
  readonly rent: bigint;
}

interface Leg {
  readonly source: string | undefined;
  readonly destination: string;
  readonly amountIn: bigint;
  readonly minOut: bigint;
}

function takeWrapping(message: SolanaMessage, intent: SwapIntent, payer: string): Wrapping | null {
  const create = message.take(CREATE_WITH_SEED);
  if (!create) return null;
  const { owner } = intent;
  const { data, accounts } = create;
  // The data holds the base address, the seed with its length, lamports, size and the owning program.
  const seedEnd = 44 + Number(integerAt(data, 36));
  const address = wrappingAccountOf(owner, data.subarray(44, seedEnd));
  const initialize = message.require(INITIALIZE, 'prepare an account for wrapped SOL');
  ensure(
    data.length === seedEnd + 48 &&
      base58.encode(data.subarray(4, 36)) === owner &&
      integerAt(data, seedEnd + 8) === BigInt(TOKEN_ACCOUNT_BYTES) &&
      base58.encode(data.subarray(seedEnd + 16)) === token &&
      sameAddresses(accounts, [payer, address, owner]) &&
      sameAddresses(initialize.accounts, [address, wrappedNative]) &&
      base58.encode(initialize.data.subarray(1)) === owner,
    'The transaction wraps SOL in an account that is not yours.',
  );
  const rent = integerAt(data, seedEnd) - (intent.from === NATIVE ? intent.amountIn - intent.fee : 0n);
  ensure(rent > 0n && rent <= rentCeiling(token), 'The transaction wraps another amount of SOL.');
  return { address, rent };
}

function takeLeg(message: SolanaMessage, owner: string): Leg | null {
  for (const venue of Object.values<SolanaVenue>(SOLANA_VENUES)) {
    const { program, swapTag, accounts: at } = venue;
    const call = message.take({ programs: [program], tag: swapTag, bytes: swapTag.length + 16 });
    if (!call) continue;
    const { accounts, data } = call;
    ensure(
      accounts.length === at.count && accounts[at.user] === owner,
      'The swap is not made as your wallet.',
    );
    return {
      source: accounts[at.source],
      destination: accounts[at.destination] ?? '',
      amountIn: integerAt(data, swapTag.length),
      minOut: integerAt(data, swapTag.length + 8),
    };
  }
  return null;
}

/** Takes the wrapping, one or two pool swaps and the unwrapping. Returns the accounts that the pools pay. */
export function takeSwap(message: SolanaMessage, intent: SwapIntent, payer: string): string[] {
  const { owner, from, to } = intent;
  const wrapping = takeWrapping(message, intent, payer);
  const holds = (account: string | undefined, held: string): boolean =>
    held === NATIVE ? wrapping !== null && account === wrapping.address : isHoldingOf(account, owner, held);

  const first = takeLeg(message, owner);
  ensure(first, 'The transaction does not swap on an exchange that this app knows.');
  const second = takeLeg(message, owner);
  const last = second ?? first;
  ensure(holds(first.source, from), 'The swap spends another token, or from another account.');
  ensure(first.amountIn === intent.amountIn - intent.fee, 'The swap spends another amount.');
  ensure(holds(last.destination, to), 'The swap buys another token, or for another wallet.');
  ensure(last.minOut === intent.minOut, 'The swap has another minimum.');
  if (second) {
    // Spending only what the first swap is sure to pay, the second cannot touch what the wallet held before.
    const middles = [NATIVE, usdc.address].filter((middle) => middle !== from && middle !== to);
    ensure(
      second.source === first.destination &&
        second.amountIn === first.minOut &&
        middles.some((middle) => holds(first.destination, middle)),
      'The second swap does not spend just what the first one bought.',
    );
  }

  if (wrapping) {
    ensure(
      [first.source, first.destination, last.destination].includes(wrapping.address),
      'The transaction wraps SOL that the swap does not use.',
    );
    const close = message.require(CLOSE, 'unwrap your SOL');
    ensure(
      sameAddresses(close.accounts, [wrapping.address, owner, owner]),
      'The transaction unwraps SOL to another address.',
    );
    if (payer !== owner) {
      takeTransfer(message, {
        label: 'the borrowed rent',
        token: NATIVE,
        amount: wrapping.rent,
        from: owner,
        to: payer,
      });
    }
  }
  return [first.destination, last.destination];
}
