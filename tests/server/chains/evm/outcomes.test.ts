import { inspect } from 'node:util';

import { parseGwei, toHex } from 'viem';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { answering } from '../../trading/fault-proxy';
import { FUNDED, harnessOf } from './harness';

const evm = harnessOf('base');
const FRIEND = '0x1111111111111111111111111111111111111111';

async function stopMining() {
  await evm.rpc('evm_setAutomine', false);
  onTestFinished(() => evm.rpc('evm_setAutomine', true));
}

describe('behind a lagging node', () => {
  it('does not call a mined transaction replaced because its receipt is missing', async () => {
    const trade = await (await evm.wallet(FUNDED)).withdraw(FRIEND, '5');
    await trade.settle();
    evm.proxy.fault = answering((method) =>
      method === 'eth_getTransactionReceipt' ? { result: null } : undefined,
    );
    expect(await trade.outcome()).toEqual({ state: 'confirming' });
  });

  it("does not take an earlier withdrawal's receipt for a second one that is built on its nonce", async () => {
    const user = await evm.wallet(FUNDED);
    await (await user.withdraw(FRIEND, '5')).settle();
    await (await user.withdraw(FRIEND, '5')).settle();
    evm.proxy.fault = answering((method) =>
      method === 'eth_getTransactionCount' ? { result: '0x1' } : undefined,
    );
    const stale = await user.withdraw(FRIEND, '5');
    evm.proxy.fault = null;
    expect(await stale.settle()).toMatchObject({ state: 'void', ending: 'replaced', networkCost: 0n });
  });
});

describe('a swap', () => {
  it('is not final before its depth, and lands again after a reorganisation undoes it', async () => {
    const trade = await (await evm.wallet(FUNDED)).swap('native', 'USDC', '0.1');
    await stopMining();
    const snapshot = await evm.rpc('evm_snapshot');
    await evm.chain.broadcast(trade.submission);
    await evm.rpc('anvil_mine', 2);
    expect(await trade.outcome()).toEqual({ state: 'confirming' });
    await evm.rpc('evm_revert', snapshot);
    expect(await trade.outcome()).toEqual({ state: 'unseen' });
    await evm.rpc('evm_setAutomine', true);
    expect(await trade.settle()).toMatchObject({ state: 'succeeded' });
  });

  it('is void past its deadline, costing only the approval that landed', async () => {
    const user = await evm.wallet(FUNDED);
    const trade = await user.swap('USDC', 'AERO', '10');
    await evm.rpc('eth_sendRawTransaction', trade.signed[0]);
    await stopMining();
    const snapshot = await evm.rpc('evm_snapshot');
    await evm.rpc('evm_increaseTime', 400);
    await evm.rpc('anvil_mine', 3);
    const networkCost = evm.units('1', 'native') - (await user.balance('native'));
    expect(await trade.outcome()).toMatchObject({ state: 'void', ending: 'expired', networkCost });
    await evm.rpc('evm_increaseTime', -400);
    await evm.rpc('evm_revert', snapshot);
  });

  it('is not sent past its deadline, when it could only burn gas', async () => {
    const user = await evm.wallet(FUNDED);
    const trade = await user.swap('USDC', 'AERO', '10');
    vi.setSystemTime(Date.now() + 400_000);
    await evm.chain.broadcast(trade.submission).finally(() => vi.useRealTimers());
    expect(await evm.rpc('eth_getTransactionCount', user.owner, 'pending')).toBe('0x0');
  });

  it('outbids an abandoned one that still waits at its nonce', async () => {
    const user = await evm.wallet(FUNDED);
    await stopMining();
    const first = await user.swap('USDC', 'AERO', '10');
    await evm.chain.broadcast(first.submission);
    const second = await user.swap('USDC', 'AERO', '20', { abandoned: [first.submission] });
    await evm.chain.broadcast(second.submission);
    await evm.rpc('evm_setAutomine', true);
    expect(await second.settle()).toMatchObject({ state: 'succeeded' });
    expect(await first.settle()).toMatchObject({ state: 'void', ending: 'replaced', networkCost: 0n });
  });
});

describe('a sponsored withdrawal', () => {
  it('is paid once by a retry when a rise in fees has stranded its advance', async () => {
    const user = await evm.wallet({ USDC: '50' });
    const first = await user.withdraw(FRIEND, '5');
    await stopMining();
    await evm.chain.broadcast(first.submission);
    await evm.rpc('anvil_setNextBlockBaseFeePerGas', toHex(parseGwei('1')));
    onTestFinished(() => evm.rpc('anvil_setNextBlockBaseFeePerGas', toHex(parseGwei('0.01'))));
    await evm.rpc('evm_setAutomine', true);
    expect(await first.outcome()).toEqual({ state: 'unseen' });

    const attempts = [first.submission];
    const pricing = await evm.chain.quoteReplacement({ action: 'retry', original: first.intent, attempts });
    const retry = await user.sign(pricing, first.intent, attempts);
    expect(await retry.settle()).toMatchObject({ state: 'succeeded' });
    expect(await first.settle()).toMatchObject({ state: 'void', advance: 0n, repaid: 0n });
    expect(await user.balance('USDC')).toBe(evm.units('44', 'USDC'));
  });
});

it("keeps the node's URL, which may hold a key, out of its errors", async () => {
  evm.proxy.fault = () => ({ status: 500, body: '{}' });
  const error = await evm.chain.height().catch((failure) => failure);
  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, { depth: 10 })).not.toContain(evm.proxy.url);
});
