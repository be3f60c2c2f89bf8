import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { LRUCache } from 'lru-cache';
import { type Hex, isHash, type RpcBlock, type RpcTransactionReceipt } from 'viem';

import { writeDurably, writeWhole } from './files';

export const BLOCKS_A_PAGE = 128;

/** The node's own answers about a block. Both lists are in the order of its transactions. */
export interface ArchivedBlock {
  readonly block: RpcBlock<'latest', true>;
  readonly receipts: readonly RpcTransactionReceipt[];
  readonly raw: readonly Hex[];
}

export interface Archive {
  /** The first block that it does not hold. */
  end(): number;
  /** The number of the block that has this number, this hash or this transaction, if it is held. */
  locate(key: Hex): number | undefined;
  read(blockNumber: number): Promise<ArchivedBlock>;
  /** Takes the next `BLOCKS_A_PAGE` blocks, all at once or not at all. */
  add(page: readonly ArchivedBlock[]): Promise<void>;
}

const shortHash = (hash: Hex): string => ` ${hash.slice(2, 18).toLowerCase()}`;

/** A line starts with its break, so one that a kill cut short cannot spoil the next. */
const indexLine = ({ block }: ArchivedBlock): string =>
  `\n${Number(block.number)}${[block, ...block.transactions].map(({ hash }) => shortHash(hash)).join('')}`;

/** Old blocks on disk: `<n>.page`, gzipped JSON that is read only when asked for, and an `index` of hashes. */
export async function openArchive(folder: string): Promise<Archive> {
  await mkdir(folder, { recursive: true });
  const indexPath = join(folder, 'index');
  const pagePath = (page: number): string => join(folder, `${page}.page`);
  let pages = (await readdir(folder)).filter((name) => name.endsWith('.page')).length;
  let index = await readFile(indexPath, { flag: 'a+' });
  const end = (): number => pages * BLOCKS_A_PAGE;
  const opened = new LRUCache<number, ArchivedBlock[]>({
    max: 4,
    ignoreFetchAbort: true,
    fetchMethod: async (page) => JSON.parse(gunzipSync(await readFile(pagePath(page))).toString()),
  });

  function lookUp(hash: Hex): number {
    const at = index.lastIndexOf(shortHash(hash));
    return at < 0 ? NaN : parseInt(index.toString('latin1', index.lastIndexOf('\n', at), at), 10);
  }

  return {
    end,
    locate(key) {
      const blockNumber = isHash(key) ? lookUp(key) : Number(key);
      return blockNumber < end() ? blockNumber : undefined;
    },
    async read(blockNumber) {
      const page = await opened.fetch(Math.floor(blockNumber / BLOCKS_A_PAGE));
      const found = page?.[blockNumber % BLOCKS_A_PAGE];
      if (!found) throw new Error(`${folder} lacks block ${blockNumber}.`);
      return found;
    },
    async add(page) {
      // The index goes first: its lines count for nothing until their page exists.
      const lines = Buffer.from(page.map(indexLine).join(''));
      await writeDurably(indexPath, 'a', lines);
      await writeWhole(pagePath(pages), gzipSync(JSON.stringify(page)));
      index = Buffer.concat([index, lines]);
      pages += 1;
    },
  };
}
