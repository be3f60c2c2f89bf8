import { type Hex, type RpcBlock, toHex } from 'viem';

import { type Anvil, AnvilError } from './anvil';
import type { Archive } from './archive';
import { archiveOldBlocks, dumpFrom, waitingTransactions } from './checkpoint';
import { dataFeeOf } from './data-fee';
import type { Journal, JournalEntry } from './journal';
import { createQueue } from './queue';
import type { GasPrices } from './samples';

/** Blocks after a transaction's own that bring it to every network's confirmation depth. */
const CONFIRMING_BLOCKS = 2;
/** Long enough for a swap to follow its approval before the confirming blocks are mined. */
const CONFIRM_AFTER_MS = 15;
const IDLE_BLOCK_MS = 12_000;
/** Bounds the replay at the next start. */
const CHECKPOINT_AFTER_ENTRIES = 100;
/** The same bound for a chain so busy that it never pauses. */
const CHECKPOINT_AT_ONCE_ENTRIES = 400;
/** anvil cannot forget a block, so it is replaced once it holds this many that the archive has too. */
const RENEW_AFTER_BLOCKS = 512;
/** What these leave in the node is in no checkpoint, and a snapshot can undo any block after it. */
const HELD_IN_MEMORY = /snapshot|impersonate/i;

const wallClock = (): number => Math.floor(Date.now() / 1000);

/** The only writer to a node. It journals each block before mining it, so no reader sees one that a kill could lose. */
export class Miner {
  automatic = true;
  secondsAhead = 0;
  baseFee: bigint;

  private lastTimestamp = 0;
  private readonly inTurn = createQueue();
  private timer: NodeJS.Timeout | undefined;
  private stopped = false;
  private forgetsOldBlocks = true;
  private archiveEndAtLoad = 0;

  constructor(
    private readonly anvil: Anvil,
    private readonly journal: Journal,
    private readonly archive: Archive,
    private readonly prices: GasPrices,
  ) {
    this.baseFee = prices.baseFee;
  }

  /** Restores the saved chain, or has `seed` make a new one. */
  async start(seed: () => Promise<void>): Promise<void> {
    if (this.journal.isNew()) {
      await seed();
      await this.checkpoint();
    } else {
      await this.restore();
    }
    await this.readClock();
    await this.mine(CONFIRMING_BLOCKS + 1);
    this.mineLater(1, IDLE_BLOCK_MS);
  }

  send(raw: Hex): Promise<Hex> {
    return this.inTurn(async () => {
      if (this.journal.length() >= CHECKPOINT_AT_ONCE_ENTRIES) await this.compact();
      const hash = await this.anvil.call<Hex>('eth_sendRawTransaction', raw);
      await this.journal.append([{ send: raw }]);
      await this.includePending();
      return hash;
    });
  }

  mine(blocks: number): Promise<void> {
    return this.inTurn(() => this.mineNow(blocks));
  }

  setAutomatic(automatic: boolean): Promise<void> {
    this.automatic = automatic;
    return this.inTurn(() => this.includePending());
  }

  /** Runs a method whose effect the journal cannot describe, and saves the whole state after it. */
  alter(method: string, params: readonly unknown[]): Promise<unknown> {
    return this.inTurn(async () => {
      const result = await this.anvil.call(method, ...params);
      if (HELD_IN_MEMORY.test(method)) this.forgetsOldBlocks = false;
      await this.readClock();
      await this.checkpoint();
      if (method.startsWith('eth_send')) await this.includePending();
      return result;
    });
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    await this.inTurn(async () => undefined);
  }

  private async includePending(): Promise<void> {
    if (!this.automatic) return;
    await this.mineNow(1);
    this.mineLater(CONFIRMING_BLOCKS, CONFIRM_AFTER_MS);
  }

  private mineLater(blocks: number, delayMs: number): void {
    clearTimeout(this.timer);
    if (this.stopped) return;
    this.timer = setTimeout(() => {
      this.mineLater(1, IDLE_BLOCK_MS);
      this.inTurn(async () => {
        if (this.automatic) await this.mineNow(blocks);
        if (this.journal.length() >= CHECKPOINT_AFTER_ENTRIES) await this.compact();
      }).catch((error: Error) => process.emitWarning(`A local chain could not mine: ${error.message}`));
    }, delayMs);
  }

  private async mineNow(blocks: number): Promise<void> {
    this.lastTimestamp = Math.max(this.lastTimestamp, wallClock() + this.secondsAhead);
    const entries = Array.from({ length: blocks }, () => ({
      mineAt: this.lastTimestamp,
      baseFee: toHex(this.baseFee),
    }));
    await this.journal.append(entries);
    for (const entry of entries) await this.replay(entry);
  }

  private async replay(entry: JournalEntry): Promise<void> {
    if ('send' in entry) {
      // A waiting transaction that was valid when it came may have been priced out since.
      await this.anvil.call('eth_sendRawTransaction', entry.send).catch((error: unknown) => {
        if (!(error instanceof AnvilError)) throw error;
      });
      return;
    }
    // Left alone, the base fee of a nearly empty chain would sink to nothing.
    await this.anvil.call('anvil_setNextBlockBaseFeePerGas', entry.baseFee);
    await this.anvil.call('evm_mine', entry.mineAt);
    if (this.prices.dataFeePerByte > 0n) await this.chargeDataFees();
  }

  private async chargeDataFees(): Promise<void> {
    const block = await this.anvil.call<RpcBlock<'latest', true>>('eth_getBlockByNumber', 'latest', true);
    for (const { from, hash } of block.transactions) {
      const fee = await dataFeeOf(this.anvil.call, this.prices, hash);
      const left = BigInt(await this.anvil.call<Hex>('eth_getBalance', from, 'latest')) - fee;
      await this.anvil.call('anvil_setBalance', from, toHex(left > 0n ? left : 0n));
    }
  }

  private async readClock(): Promise<void> {
    const block = await this.anvil.call<RpcBlock>('eth_getBlockByNumber', 'latest', false);
    this.lastTimestamp = Number(block.timestamp);
  }

  private async restore(): Promise<void> {
    const { state, entries } = await this.journal.read();
    await this.anvil.call('anvil_loadState', `0x${state.toString('hex')}`);
    for (const entry of entries) await this.replay(entry);
    this.archiveEndAtLoad = this.archive.end();
  }

  /** Renewing comes before the checkpoint, since the replay gives the new node its recent blocks' states. */
  private async compact(): Promise<void> {
    if (this.forgetsOldBlocks) {
      const isDue = this.archive.end() - this.archiveEndAtLoad >= RENEW_AFTER_BLOCKS;
      if (isDue) await this.anvil.renew(() => this.restore());
      await archiveOldBlocks(this.anvil.call, this.archive);
    }
    await this.checkpoint();
  }

  private async checkpoint(): Promise<void> {
    const { call } = this.anvil;
    await this.journal.checkpoint(await dumpFrom(call, this.archive.end()), await waitingTransactions(call));
  }
}
