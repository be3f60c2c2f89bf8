import { getAddress, parseAbiItem, type Address } from 'viem';

import type { Deposit, DepositLedger } from '../chain';
import { settledBlock, type EvmNode } from './node';

const TRANSFER = parseAbiItem('event Transfer(address indexed from, address indexed to, uint256 value)');
const CURSOR = 'block';
const MAX_RANGE = 500n;

/** Reads all USDC transfers in a range of blocks, so its calls do not grow with the number of wallets. */
export function createDepositScanner(node: EvmNode): (ledger: DepositLedger) => Promise<boolean> {
  const { client, network } = node;
  let range = MAX_RANGE;

  return async (ledger) => {
    const [settled, cursors] = await Promise.all([settledBlock(node), ledger.cursors([CURSOR])]);
    const cursor = cursors.get(CURSOR);
    if (cursor === undefined)
      return ledger.record([], new Map([[CURSOR, String(settled.number)]])).then(() => false);
    const fromBlock = BigInt(cursor) + 1n;
    if (fromBlock > settled.number) return false;

    const toBlock = fromBlock + range <= settled.number ? fromBlock + range - 1n : settled.number;
    const address = network.usdc.address as Address;
    // A node that lacks the last block answers with no logs, so the same batch asks for that block.
    const reading = Promise.all([
      client.getLogs({ address, event: TRANSFER, fromBlock, toBlock, strict: true }),
      client.getBlock({ blockNumber: toBlock }),
    ]);
    // Nodes word their range and size limits in many ways, so any failure halves the range.
    const [logs] = await reading.catch((error: unknown) => {
      if (toBlock === fromBlock) throw error;
      range = (toBlock - fromBlock + 1n) / 2n;
      return [null];
    });
    if (!logs) return true;
    if (range < MAX_RANGE) range += 1n + range / 16n;

    const incoming = logs.filter(({ args }) => args.from !== args.to);
    const wallets = await ledger.walletsAmong([...new Set(incoming.map(({ args }) => getAddress(args.to)))]);
    const deposits = new Map<string, Deposit>();
    for (const { args, transactionHash: txHash } of incoming.filter((log) => wallets.has(log.args.to))) {
      const key = txHash + args.to;
      deposits.set(key, { owner: args.to, txHash, amount: args.value + (deposits.get(key)?.amount ?? 0n) });
    }
    await ledger.record([...deposits.values()], new Map([[CURSOR, String(toBlock)]]));
    return toBlock < settled.number;
  };
}
