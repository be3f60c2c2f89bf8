import { createHash } from 'node:crypto';

import { base58 } from '@scure/base';

export const BLOCK_MS = 400;
export const BLOCKHASH_LIFE_BLOCKS = 150;

export interface ClockState {
  readonly startedAt: number;
  readonly skippedBlocks: number;
  readonly transactions: number;
  /** Keeps the height from falling when the machine's clock is set back. */
  readonly highest: number;
}

/**
 * Block height follows the wall clock. Each transaction also takes a slot of its own, final at once, so
 * that nobody waits for a block and a busy chain does not shorten a blockhash's life.
 */
export class ChainClock {
  state: ClockState = { startedAt: Date.now(), skippedBlocks: 0, transactions: 0, highest: 1 };

  get height(): number {
    const { startedAt, skippedBlocks, highest } = this.state;
    const height = Math.floor((Date.now() - startedAt) / BLOCK_MS) + skippedBlocks;
    if (height > highest) this.state = { ...this.state, highest: height };
    return this.state.highest;
  }

  get slot(): number {
    return this.height + this.state.transactions;
  }

  takeSlot(): number {
    this.state = { ...this.state, transactions: this.state.transactions + 1 };
    return this.slot;
  }

  skip(blocks: number): void {
    const highest = this.height + blocks;
    this.state = { ...this.state, highest, skippedBlocks: this.state.skippedBlocks + blocks };
  }

  latestBlockhash(): { blockhash: string; lastValidBlockHeight: number } {
    const { height } = this;
    const position = Buffer.alloc(12);
    position.writeUIntLE(height, 0, 6);
    position.writeUIntLE(height + this.state.transactions, 6, 6);
    return { blockhash: this.blockhashAt(position), lastValidBlockHeight: height + BLOCKHASH_LIFE_BLOCKS };
  }

  accepts(blockhash: string): boolean {
    const position = Buffer.from(base58.decode(blockhash).subarray(-12));
    return (
      this.blockhashAt(position) === blockhash &&
      this.height <= position.readUIntLE(0, 6) + BLOCKHASH_LIFE_BLOCKS
    );
  }

  /** A blockhash ends with its own height and slot, so no list of them needs keeping. */
  private blockhashAt(position: Buffer): string {
    const proof = createHash('sha256').update(String(this.state.startedAt)).update(position).digest();
    return base58.encode(Buffer.concat([proof.subarray(0, 20), position]));
  }
}
