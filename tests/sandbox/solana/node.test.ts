import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { address } from '@solana/kit';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startSolanaChain } from '@sandbox/solana';
import { SAMPLE_CATALOGUE } from '@sandbox/solana/samples';

import { newWallet, startSolana } from '../../server/chains/solana/harness';
import { outsideSolanaWallet } from '../../support/solana-client';

const { local, chain, token, tokens, balancesOf } = await startSolana();
const SOL = SAMPLE_CATALOGUE.find(({ symbol }) => symbol === 'SOL')!;

function newFolder() {
  const dataDir = mkdtempSync(join(tmpdir(), 'solana-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  return dataDir;
}

describe('the local Solana chain', () => {
  it('lets an ordinary client send, confirm and read history, and explains a failed preflight', async () => {
    const outside = await outsideSolanaWallet(local.rpcUrl);
    await local.fund(outside.address, token('SOL'), 10n ** 9n);
    await local.fund(outside.address, token('USDC'), 8_000_000n);
    const to = newWallet().address;

    const signature = await outside.sendUsdc(to, 5_000_000n);
    expect((await balancesOf(to)).USDC).toBe(5_000_000n);
    const history = await outside.rpc.getSignaturesForAddress(address(to)).send();
    expect(history.map((item) => item.signature)).toEqual([signature]);
    const landed = await outside.rpc
      .getTransaction(signature, { encoding: 'json', maxSupportedTransactionVersion: 0 })
      .send();
    expect(landed?.meta).toMatchObject({ err: null, fee: 5_000n });
    expect(await local.describe(signature)).toContainEqual([to, '+5 USDC']);

    await expect(outside.sendUsdc(to, 5_000_000n)).rejects.toMatchObject({
      cause: { context: { code: 1, index: 0 } },
    });
  });

  it.each([
    ['BONK', 5],
    ['SOL', -20],
    ['JUP', 0.02],
    ['THIN', 300],
  ])("moves %s's price by %s percent", async (symbol, percent) => {
    const priceOf = async () => Number((await chain.prices(tokens)).get(token(symbol).id));
    const before = await priceOf();
    await local.movePrice(token(symbol), percent);
    expect((((await priceOf()) / before - 1) * 100) / percent).toBeCloseTo(1, 1);
  });

  it('answers a malformed call with an error, and the rest of its batch as usual', async () => {
    const calls = [
      ['getBalance', ['not an address']],
      ['sendTransaction', ['abc']],
      ['toString'],
      ['getHealth'],
    ];
    const body = JSON.stringify(
      calls.map(([method, params], id) => ({ jsonrpc: '2.0', id, method, params })),
    );
    const response = await fetch(local.rpcUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
    const replies = (await response.json()) as { error?: { code: number }; result?: string }[];
    expect(replies.map((reply) => reply.error?.code ?? reply.result)).toEqual([-32602, -32602, -32601, 'ok']);
  });

  it('keeps every acknowledged transaction across kill -9 and a torn write', async () => {
    const dataDir = newFolder();
    const { address: owner } = newWallet();
    const acknowledged: string[] = [];
    for (const count of [7, 30]) {
      const child = spawn(
        process.execPath,
        ['--import', 'tsx', 'tests/sandbox/solana/keep-funding.ts', dataDir, owner],
        {
          stdio: ['ignore', 'pipe', 'inherit'],
        },
      );
      const exited = once(child, 'exit');
      for await (const signature of createInterface(child.stdout)) {
        if (acknowledged.push(signature) >= count) child.kill('SIGKILL');
      }
      await exited;
      appendFileSync(join(dataDir, 'ledger'), Buffer.from([200, 1, 0, 0, 120, 156, 3]));
    }

    const resumed = await startSolanaChain({ dataDir, port: 0 });
    const history = resumed.ledger.history(owner).map((receipt) => receipt.signature);
    expect(acknowledged.length).toBeGreaterThanOrEqual(30);
    expect(history).toEqual(expect.arrayContaining(acknowledged));
    expect(resumed.ledger.account(owner)?.lamports).toBe(BigInt(history.length) * 10n ** 9n);
    await resumed.stop();
  });

  it("folds the sample market's swaps away, and keeps users' history and the pools", async () => {
    const dataDir = newFolder();
    const first = await startSolanaChain({ dataDir, port: 0 });
    const funded = await first.fund(newWallet().address, SOL, 10n ** 9n);
    for (let move = 0; move < 260; move++) {
      await first.movePrice(token('WIF'), move % 2 ? 0.1 : -0.1);
      first.ledger.skipBlocks(50);
    }
    const vaults = (ledger: typeof first.ledger) =>
      new Map(
        ledger
          .addressesOwnedBy('TokenkegQfeZyiNwAJbNbGKPFXCWuBvf9Ss623VQ5DA')
          .map((key) => [key, ledger.account(key)]),
      );
    const [before, height] = [vaults(first.ledger), first.ledger.clock.height];
    await first.stop();
    expect(statSync(join(dataDir, 'ledger')).size).toBeLessThan(100_000);
    // A kill during the next fold would leave its draft behind.
    writeFileSync(join(dataDir, 'ledger.new'), Buffer.from([200, 1, 0, 0, 120]));

    const second = await startSolanaChain({ dataDir, port: 0 });
    expect(vaults(second.ledger)).toEqual(before);
    expect(second.ledger.clock.height).toBeGreaterThanOrEqual(height);
    expect(await second.describe(funded)).toContainEqual(['Status', 'Success']);
    await second.stop();
  });
});
