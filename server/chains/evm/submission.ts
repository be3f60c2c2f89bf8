import {
  keccak256,
  parseTransaction,
  recoverTransactionAddress,
  type Address,
  type Hex,
  type TransactionSerialized,
} from 'viem';

import type { Submission } from '../chain';

/** What is stored of a submission, as JSON. */
export interface Stored {
  /** The owner's signed transactions in nonce order, ending with the swap or transfer. */
  readonly signed: readonly Hex[];
  /** The sponsor's signed transfer of gas, which goes first. */
  readonly advance: Hex | null;
  /** None of these can be in an earlier block. */
  readonly fromBlock: string;
  /** A swap's, in seconds. */
  readonly deadline: string | null;
}

export interface Sent {
  readonly raw: Hex;
  readonly hash: Hex;
  readonly nonce: number;
  readonly to: Hex | null;
  readonly data: Hex;
  readonly value: bigint;
  readonly maxFee: bigint;
  readonly tip: bigint;
}

export interface SubmissionRecord {
  readonly own: readonly Sent[];
  readonly main: Sent;
  readonly advance: Sent | null;
  readonly fromBlock: bigint;
  readonly deadline: bigint | null;
}

export function parseSent(raw: Hex): Sent {
  const {
    nonce = 0,
    to = null,
    data = '0x',
    value = 0n,
    maxFeePerGas = 0n,
    maxPriorityFeePerGas = 0n,
  } = parseTransaction(raw);
  return {
    raw,
    hash: keccak256(raw),
    nonce,
    to,
    data,
    value,
    maxFee: maxFeePerGas,
    tip: maxPriorityFeePerGas,
  };
}

export function senderOf({ raw }: Sent): Promise<Address> {
  return recoverTransactionAddress({ serializedTransaction: raw as TransactionSerialized });
}

export function recordOf(submission: Submission): SubmissionRecord {
  const stored = submission.context as unknown as Stored;
  const own = stored.signed.map(parseSent);
  const main = own.at(-1);
  if (!main) throw new Error('A submission holds no transaction.');
  return {
    own,
    main,
    advance: stored.advance && parseSent(stored.advance),
    fromBlock: BigInt(stored.fromBlock),
    deadline: stored.deadline === null ? null : BigInt(stored.deadline),
  };
}
