import { cpSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, vi } from 'vitest';

import { chainReader } from '../../server/trading/chain-reader';
import { newFolder, withChain } from './chain-folder';

const disk = vi.hoisted(() => ({ onChange: () => undefined as unknown }));

// Reports the moments between changes to the folder, one of them half-way through each write.
vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>();
  const { renameSync, rmSync } = await import('node:fs');
  return {
    ...real,
    rename: async (from, to) => (renameSync(from, to), disk.onChange()),
    rm: async (path, options) => (rmSync(path, options), disk.onChange()),
    async open(path, flags) {
      const file = await real.open(path, flags);
      async function writeFile(data) {
        const bytes = Buffer.from(data);
        for (const half of [bytes.subarray(0, bytes.length >> 1), bytes.subarray(bytes.length >> 1)]) {
          await file.write(half);
          disk.onChange();
        }
      }
      return Object.assign(file, { writeFile });
    },
  };
});

it('loses nothing to a kill at any point of archiving blocks and writing a checkpoint', async () => {
  const [dataDir, copies] = [newFolder(), newFolder()];
  const left: string[] = [];
  const fund = (chain, amount) => chain.fund(chain.feeAddress, chain.tokens[0], amount);
  const balanceOf = (chain) => chainReader(chain).balance(chain.feeAddress, chain.tokens[0].contractAddress);

  const { receipt, head, balance } = await withChain(dataDir, async (chain, rpc) => {
    disk.onChange = () => {
      // Archiving is the first step of a checkpoint, and the index the first step of that.
      if (statSync(join(dataDir, 'archive/index')).size === 0) return;
      left.push(join(copies, String(left.length)));
      cpSync(dataDir, left.at(-1), { recursive: true });
    };
    await rpc('evm_setAutomine', false);
    const funding = fund(chain, 5n);
    await expect.poll(async () => (await rpc('txpool_status')).pending).toBe('0x1');
    await rpc('anvil_mine', 180);
    const before = {
      receipt: await rpc('eth_getTransactionReceipt', await funding),
      head: await rpc('eth_getBlockByNumber', 'latest', false),
      balance: await balanceOf(chain),
    };
    // The checkpoint follows the next confirming blocks.
    await rpc('evm_setAutomine', true);
    await expect.poll(() => readdirSync(dataDir).sort()).toEqual(['2.journal', '2.state', 'archive']);
    return before;
  });
  disk.onChange = () => undefined;

  expect(left.flatMap((folder) => readdirSync(folder, { recursive: true }))).toEqual(
    expect.arrayContaining(['archive/0.page.partial', 'archive/0.page', '2.state.partial']),
  );
  for (const folder of left) {
    await withChain(folder, async (chain, rpc) => {
      expect(await balanceOf(chain)).toBe(balance);
      await fund(chain, 1n);
      // Whatever the kill interrupted is done again.
      await expect.poll(() => readdirSync(join(folder, 'archive')).sort()).toEqual(['0.page', 'index']);
      expect(await rpc('eth_getTransactionReceipt', receipt.transactionHash)).toEqual(receipt);
      expect(await rpc('eth_getBlockByHash', head.hash, false)).toEqual(head);
    });
  }
});
