import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { type Hex, type RpcTransactionReceipt, toHex } from 'viem';

import type { Caller } from './anvil';
import { type Archive, type ArchivedBlock, BLOCKS_A_PAGE } from './archive';
import type { JournalEntry } from './journal';

/** As deep as the node keeps states, and so as far as it can be rolled back. */
const RECENT_BLOCKS = 64;

interface Dump {
  readonly blocks: readonly { header: { number: Hex } }[];
  readonly transactions: readonly { block_number: number }[];
}

async function readBlock(call: Caller, blockNumber: number): Promise<ArchivedBlock> {
  const block = await call<ArchivedBlock['block']>('eth_getBlockByNumber', toHex(blockNumber), true);
  const ofEach = <Result>(method: string): Promise<Result[]> =>
    Promise.all(block.transactions.map(({ hash }) => call<Result>(method, hash)));
  return {
    block,
    receipts: await ofEach<RpcTransactionReceipt>('eth_getTransactionReceipt'),
    raw: await ofEach<Hex>('eth_getRawTransactionByHash'),
  };
}

/** Copies every whole page of blocks that are no longer recent from the node to the archive. */
export async function archiveOldBlocks(call: Caller, archive: Archive): Promise<void> {
  const height = Number(await call<Hex>('eth_blockNumber'));
  while (archive.end() + BLOCKS_A_PAGE + RECENT_BLOCKS <= height) {
    const page: ArchivedBlock[] = [];
    while (page.length < BLOCKS_A_PAGE) page.push(await readBlock(call, archive.end() + page.length));
    await archive.add(page);
  }
}

/** The node's gzipped state, with no block or transaction from before `firstBlock`. */
export async function dumpFrom(call: Caller, firstBlock: number): Promise<Buffer> {
  const whole = Buffer.from((await call<Hex>('anvil_dumpState')).slice(2), 'hex');
  if (firstBlock === 0) return whole;
  const dump: Dump = JSON.parse((await promisify(gunzip)(whole)).toString());
  const blocks = dump.blocks.filter(({ header }) => Number(header.number) >= firstBlock);
  const transactions = dump.transactions.filter((transaction) => transaction.block_number >= firstBlock);
  return promisify(gzip)(JSON.stringify({ ...dump, blocks, transactions }));
}

/** A dump leaves out the transactions that still wait, so these open the journal after it. */
export async function waitingTransactions(call: Caller): Promise<JournalEntry[]> {
  type Pool = Record<string, Record<string, Record<string, { hash: Hex }>>>;
  const waiting = Object.values(await call<Pool>('txpool_content'))
    .flatMap((bySender) => Object.values(bySender))
    .flatMap((byNonce) => Object.values(byNonce));
  return Promise.all(
    waiting.map(async ({ hash }) => ({ send: await call<Hex>('eth_getRawTransactionByHash', hash) })),
  );
}
