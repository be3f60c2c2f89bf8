import { base64 } from '@scure/base';
import { getCompiledTransactionMessageDecoder } from '@solana/transaction-messages';
import { getTransactionDecoder } from '@solana/transactions';

import { insist } from './intent';

export interface Step {
  readonly program: string;
  readonly accounts: readonly string[];
  readonly data: Uint8Array;
}

/** A transaction's instructions, taken strictly in order. */
export class SolanaMessage {
  /** The fee payer first. */
  readonly signers: readonly string[];
  private readonly rest: Step[];

  constructor(wire: string) {
    const { messageBytes } = getTransactionDecoder().decode(base64.decode(wire));
    const message = getCompiledTransactionMessageDecoder().decode(messageBytes);
    // Later versions can hide accounts behind lookup tables.
    insist(message.version === 'legacy', 'form');
    const at = (index: number): string => message.staticAccounts[index] ?? '';
    this.signers = message.staticAccounts.slice(0, message.header.numSignerAccounts);
    this.rest = message.instructions.map(({ programAddressIndex, accountIndices = [], data = [] }) => ({
      program: at(programAddressIndex),
      accounts: accountIndices.map(at),
      data: Uint8Array.from(data),
    }));
  }

  get isFinished(): boolean {
    return this.rest.length === 0;
  }

  /** The next instruction if it calls one of these programs and starts with the tag. Its data follows the tag. */
  takeIf(programs: readonly string[], tag: readonly number[]): Step | null {
    const [next] = this.rest;
    if (!next || !programs.includes(next.program) || tag.some((byte, index) => next.data[index] !== byte))
      return null;
    this.rest.shift();
    return { ...next, data: next.data.slice(tag.length) };
  }

  take(programs: readonly string[], tag: readonly number[], what: string): Step {
    const step = this.takeIf(programs, tag);
    insist(step !== null, what);
    return step;
  }
}

/** A little-endian number in an instruction's data. */
export function numberAt({ data }: Step, offset: number, bytes = 8): bigint {
  insist(offset + bytes <= data.length, 'form');
  return data.slice(offset, offset + bytes).reduceRight((value, byte) => value * 256n + BigInt(byte), 0n);
}
