import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { pad, toEventSelector, toHex } from 'viem';
import { expect, it } from 'vitest';

import { processTree, stillRunning } from '../../support/processes';
import { ageChain, newFolder, withChain } from './chain-folder';

const TRANSFER = toEventSelector('Transfer(address,address,uint256)');

const hashesOf = (logs) => logs.map(({ transactionHash }) => transactionHash);

function savedBlocks(dataDir: string): number[] {
  const name = readdirSync(dataDir).find((each) => each.endsWith('.state'));
  const { blocks } = JSON.parse(gunzipSync(readFileSync(join(dataDir, name))).toString());
  return blocks.map(({ header }) => Number(header.number));
}

it('answers about old blocks as the node did, once the node has forgotten them and after a restart', async () => {
  const dataDir = newFolder();
  const { ask, answers } = await withChain(dataDir, async (chain, rpc) => {
    const usdc = chain.tokens[0].contractAddress;
    await chain.movePrice(chain.tokens[1], 1);
    const hash = await chain.fund(chain.feeAddress, chain.tokens[0], 7n);
    const { blockHash, blockNumber } = await rpc('eth_getTransactionReceipt', hash);
    const range = { fromBlock: 'earliest', toBlock: blockNumber };
    const calls = [
      ['eth_getTransactionReceipt', hash],
      ['eth_getTransactionByHash', hash],
      ['eth_getRawTransactionByHash', hash],
      ['eth_getBlockByNumber', blockNumber, false],
      ['eth_getBlockByNumber', 'earliest', false],
      ['eth_getBlockByHash', blockHash, true],
      ['eth_getBlockReceipts', blockNumber],
      ['eth_getBlockTransactionCountByNumber', blockNumber],
      ['eth_getBlockTransactionCountByHash', blockHash],
      ['eth_getTransactionByBlockNumberAndIndex', blockNumber, '0x0'],
      ['eth_getTransactionByBlockHashAndIndex', blockHash, '0x1'],
      ['eth_getTransactionReceipt', pad('0x1')],
      ['eth_getLogs', { blockHash }],
      ['eth_getLogs', range],
      ['eth_getLogs', { ...range, address: usdc, topics: [TRANSFER] }],
      ['eth_getLogs', { ...range, address: [usdc], topics: [[TRANSFER], null, pad(chain.feeAddress)] }],
    ];
    const ask = (now, send) => Promise.all([now.describe(hash), ...calls.map((call) => send(...call))]);
    const answers = await ask(chain, rpc);
    expect(hashesOf(answers.at(-1))).toEqual([hash]);

    // Traces are not archived, so they tell whether the node still has the block.
    expect(await rpc('trace_block', blockNumber)).not.toEqual([]);
    for (let round = 0; round < 3; round++) await ageChain(chain, rpc);
    expect(await rpc('trace_block', blockNumber)).toEqual([]);
    expect(await ask(chain, rpc)).toEqual(answers);
    return { ask, answers };
  });

  expect(Math.min(...savedBlocks(dataDir))).toBe(1152);
  expect(await withChain(dataDir, ask)).toEqual(answers);
});

it('replaces its node unnoticed: no read fails, and blocks, recent states and logs carry on', async () => {
  await withChain(newFolder(), async (chain, rpc) => {
    const [, ...firstNode] = processTree(process.pid);
    expect(stillRunning(firstNode)).not.toEqual([]);
    const funded = [await ageChain(chain, rpc, 600)];
    const { blockNumber } = await rpc('eth_getTransactionReceipt', funded[0]);
    await expect.poll(() => rpc('eth_blockNumber').then(Number)).toBeGreaterThan(Number(blockNumber));
    await rpc('anvil_mine', 400);
    const head = await rpc('eth_getBlockByNumber', 'latest', false);
    const readRecent = () =>
      Promise.all([
        rpc('eth_getBlockByNumber', head.number, false),
        rpc('eth_getBalance', chain.feeAddress, toHex(head.number - 10)),
      ]);
    const recent = await readRecent();

    let isRenewed = false;
    const funding = chain.fund(chain.feeAddress, chain.tokens[0], 1n).finally(() => (isRenewed = true));
    while (!isRenewed) expect(await readRecent()).toEqual(recent);
    funded.push(await funding);

    await expect.poll(() => stillRunning(firstNode)).toEqual([]);
    expect(await readRecent()).toEqual(recent);
    const filter = { fromBlock: '0x0', topics: [TRANSFER, null, pad(chain.feeAddress)] };
    expect(hashesOf(await rpc('eth_getLogs', filter))).toEqual(funded);
  });
});

it('can still revert to a snapshot, however many blocks follow it', async () => {
  await withChain(newFolder(), async (chain, rpc) => {
    const snapshot = await rpc('evm_snapshot');
    const undone = await ageChain(chain, rpc, 600);
    await ageChain(chain, rpc);
    expect(await rpc('evm_revert', snapshot)).toBe(true);
    expect(await chain.describe(undone)).toBeNull();
    expect(await rpc('eth_getBlockByNumber', toHex(300), false)).toBeNull();
  });
});
