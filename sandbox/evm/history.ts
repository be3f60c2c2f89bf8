import { type Hex, isHex, type RpcLog, toHex } from 'viem';

import { type Anvil, type Caller, callerOf } from './anvil';
import type { Archive, ArchivedBlock } from './archive';

type Params = readonly unknown[];
type OneOf = string | readonly string[] | null | undefined;

interface LogFilter {
  readonly blockHash?: Hex;
  readonly fromBlock?: string;
  readonly toBlock?: string;
  readonly address?: OneOf;
  readonly topics?: readonly OneOf[];
}

/** Reads from the whole chain: old blocks from the archive, everything else from the node. */
export interface History {
  isArchived(method: string, params: Params): boolean;
  readonly call: Caller;
}

const positionOf = ({ block }: ArchivedBlock, [hash]: Params): number =>
  block.transactions.findIndex((transaction) => transaction.hash === String(hash).toLowerCase());
const blockOf = ({ block }: ArchivedBlock, [, isFull]: Params): unknown =>
  isFull ? block : { ...block, transactions: block.transactions.map(({ hash }) => hash) };
const countOf = ({ block }: ArchivedBlock): Hex => toHex(block.transactions.length);
const transactionAt = ({ block }: ArchivedBlock, [, at]: Params): unknown => block.transactions[Number(at)];

/** The methods whose first parameter leads to one block. */
const BLOCK_READS = new Map<string, (found: ArchivedBlock, params: Params) => unknown>([
  ['eth_getBlockByNumber', blockOf],
  ['eth_getBlockByHash', blockOf],
  ['eth_getBlockReceipts', ({ receipts }) => receipts],
  ['eth_getBlockTransactionCountByNumber', countOf],
  ['eth_getBlockTransactionCountByHash', countOf],
  ['eth_getTransactionByBlockNumberAndIndex', transactionAt],
  ['eth_getTransactionByBlockHashAndIndex', transactionAt],
  ['eth_getTransactionByHash', (found, params) => found.block.transactions[positionOf(found, params)]],
  ['eth_getTransactionReceipt', (found, params) => found.receipts[positionOf(found, params)]],
  ['eth_getRawTransactionByHash', (found, params) => found.raw[positionOf(found, params)]],
]);

function isAmong(wanted: OneOf, value: string | undefined): boolean {
  const choices = [wanted ?? []].flat();
  return choices.length === 0 || choices.some((choice) => choice.toLowerCase() === value);
}

const matches = ({ address, topics }: LogFilter, log: RpcLog): boolean =>
  isAmong(address, log.address) && (topics ?? []).every((wanted, at) => isAmong(wanted, log.topics[at]));

export function createHistory(anvil: Anvil, archive: Archive): History {
  const askNode = callerOf(anvil.read);

  function locate(given: unknown): number | undefined {
    const key = given === 'earliest' ? '0x0' : given;
    return isHex(key) ? archive.locate(key) : undefined;
  }

  function firstBlockOf(method: string, [subject]: Params): number | undefined {
    if (BLOCK_READS.has(method)) return locate(subject);
    const filter = subject as LogFilter | undefined;
    return method === 'eth_getLogs' ? locate(filter?.blockHash ?? filter?.fromBlock) : undefined;
  }

  async function readLogs(first: number, filter: LogFilter): Promise<RpcLog[]> {
    const end = archive.end();
    const last = filter.blockHash ? first : locate(filter.toBlock);
    const recent =
      last === undefined ? await askNode<RpcLog[]>('eth_getLogs', { ...filter, fromBlock: toHex(end) }) : [];
    const old: RpcLog[] = [];
    for (let blockNumber = first; blockNumber <= (last ?? end - 1); blockNumber++) {
      const { receipts } = await archive.read(blockNumber);
      old.push(...receipts.flatMap(({ logs }) => logs).filter((log) => matches(filter, log)));
    }
    return [...old, ...recent];
  }

  async function call(method: string, ...params: unknown[]): Promise<unknown> {
    const first = firstBlockOf(method, params);
    if (first === undefined) return askNode(method, ...params);
    const read = BLOCK_READS.get(method);
    return read ? read(await archive.read(first), params) : readLogs(first, params[0] as LogFilter);
  }

  return { isArchived: (method, params) => firstBlockOf(method, params) !== undefined, call: call as Caller };
}
