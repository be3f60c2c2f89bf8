import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { privateKeyToAccount } from 'viem/accounts';
import { expect, it, onTestFinished } from 'vitest';

import { processTree, stillRunning } from '../../support/processes';
import { newFolder, withChain } from './chain-folder';

it('keeps every acknowledged receipt and block through kill -9, and leaves no process', async () => {
  const dataDir = newFolder();
  const acknowledged = [];
  for (const [receipts, thenMs] of [
    [1, 0],
    [4, 35],
    [8, 70],
    [6, 10],
  ]) {
    const script = join(import.meta.dirname, 'busy-chain.ts');
    const child = spawn(process.execPath, ['--import', 'tsx', script, dataDir], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const closed = once(child, 'close');
    onTestFinished(() => void child.kill('SIGKILL'));
    const enough = acknowledged.length + receipts;
    createInterface(child.stdout).on('line', (line) => acknowledged.push(JSON.parse(line)));
    await expect.poll(() => acknowledged.length, { interval: 5 }).toBeGreaterThanOrEqual(enough);
    const processes = processTree(child.pid);
    await delay(thenMs);
    child.kill('SIGKILL');
    await closed;
    expect(processes.length).toBeGreaterThan(1);
    await expect.poll(() => stillRunning(processes)).toEqual([]);
  }

  await withChain(dataDir, async (_, rpc) => {
    for (const { receipt } of acknowledged) {
      expect(await rpc('eth_getTransactionReceipt', receipt.transactionHash)).toEqual(receipt);
      expect(await rpc('eth_getLogs', { blockHash: receipt.blockHash })).toEqual(receipt.logs);
    }
    const heights = [...acknowledged.map(({ height }) => height), await rpc('eth_blockNumber')].map(Number);
    expect(heights).toEqual([...new Set(heights)].sort((a, b) => a - b));
  });
});

it('resumes past a journal entry that was cut short', async () => {
  const dataDir = newFolder();
  const fund = (chain) => chain.fund(chain.feeAddress, chain.tokens[0], 5n);
  const first = await withChain(dataDir, fund);
  appendFileSync(
    join(
      dataDir,
      readdirSync(dataDir).find((name) => name.endsWith('.journal')),
    ),
    '\n{"send":"0x02f8',
  );
  const second = await withChain(dataDir, fund);
  await withChain(dataDir, async (chain) => {
    for (const hash of [first, second])
      expect(await chain.describe(hash)).toContainEqual(['Status', 'Succeeded']);
    expect(await chain.describe(`0x${'0'.repeat(64)}`)).toBeNull();
  });
});

it('keeps a transaction that waits for an earlier nonce across a checkpoint and a restart', async () => {
  const dataDir = newFolder();
  const send = async (chain, rpc, nonce) => {
    const terms = { chainId: 8453, gas: 21_000n, maxFeePerGas: 10n ** 9n, to: chain.feeAddress, value: 1n };
    return rpc(
      'eth_sendRawTransaction',
      await privateKeyToAccount(chain.sponsorKey).signTransaction({ ...terms, nonce }),
    );
  };
  await withChain(dataDir, async (chain, rpc) => {
    await send(chain, rpc, 1);
    await rpc('anvil_setNonce', chain.feeAddress, '0x1');
  });
  await withChain(dataDir, async (chain, rpc) => {
    await send(chain, rpc, 0);
    expect(await rpc('eth_getBalance', chain.feeAddress, 'latest')).toBe('0x2');
  });
});
