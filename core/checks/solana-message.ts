import { base64 } from '@scure/base';
import { getCompiledTransactionMessageDecoder } from '@solana/transaction-messages';
import { getTransactionDecoder } from '@solana/transactions';

import { MismatchError } from './intent';

export interface Call {
  readonly program: string;
  readonly accounts: readonly string[];
  readonly data: Uint8Array;
}

/** An instruction's program, the bytes that its data starts with, and its data's length. */
export interface CallShape {
  readonly programs: readonly string[];
  readonly tag: readonly number[];
  readonly bytes: number | null;
}

const MAX_TRANSACTION_BYTES = 1_232;
const UNREADABLE = 'The transaction could not be read.';

export function ensure(condition: unknown, difference: string): asserts condition {
  if (!condition) throw new MismatchError(difference);
}

export function sameAddresses(found: readonly string[], expected: readonly string[]): boolean {
  return found.length === expected.length && found.every((address, index) => address === expected[index]);
}

/** A little-endian integer. */
export function integerAt(data: Uint8Array, offset: number, bytes = 8): bigint {
  return data.subarray(offset, offset + bytes).reduceRight((value, byte) => (value << 8n) | BigInt(byte), 0n);
}

function decode(text: string) {
  try {
    const wire = base64.decode(text);
    const { messageBytes } = getTransactionDecoder().decode(wire);
    const [message, end] = getCompiledTransactionMessageDecoder().read(messageBytes, 0);
    if (end === messageBytes.length && wire.length <= MAX_TRANSACTION_BYTES) return message;
  } catch {
    // Reported below, like any other bytes that are not one whole transaction.
  }
  throw new MismatchError(UNREADABLE);
}

/** A transaction's instructions, taken one at a time in order, so that none can go unexamined. */
export class SolanaMessage {
  /** The fee payer comes first. */
  readonly signers: readonly string[];
  private readonly calls: Call[];

  constructor(text: string) {
    const message = decode(text);
    ensure(message.version === 'legacy' || message.version === 0, 'The transaction is in an unknown format.');
    ensure(
      message.version === 'legacy' || !message.addressTableLookups?.length,
      'The transaction hides accounts in a lookup table.',
    );
    const keys: readonly string[] = message.staticAccounts;
    this.signers = keys.slice(0, message.header.numSignerAccounts);
    const used = new Set(this.signers);
    const keyAt = (index: number): string => {
      const key = keys[index];
      ensure(key, UNREADABLE);
      used.add(key);
      return key;
    };
    this.calls = message.instructions.map(({ programAddressIndex, accountIndices = [], data = [] }) => ({
      program: keyAt(programAddressIndex),
      accounts: accountIndices.map(keyAt),
      data: Uint8Array.from(data),
    }));
    ensure(used.size === keys.length, 'The transaction names an account that it has no use for.');
  }

  /** The next instruction, if it has this shape. */
  take({ programs, tag, bytes }: CallShape): Call | undefined {
    const call = this.calls[0];
    const fits =
      call &&
      programs.includes(call.program) &&
      call.data.length === (bytes ?? call.data.length) &&
      tag.every((byte, index) => call.data[index] === byte);
    return fits ? this.calls.shift() : undefined;
  }

  require(shape: CallShape, purpose: string): Call {
    const call = this.take(shape);
    ensure(call, `The transaction does something else where it should ${purpose}.`);
    return call;
  }

  requireEnd(): void {
    ensure(this.calls.length === 0, 'The transaction does more than was quoted.');
  }
}
