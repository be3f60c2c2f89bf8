import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { Chain, Deposit, DepositLedger } from '@server/chains/chain';
import { createSolanaChain } from '@server/chains/solana';
import { DEPOSIT_SCAN } from '@server/chains/solana/deposits';

import { outsideSolanaWallet } from '../../../support/solana-client';
import { newWallet, startSolana } from './harness';
import { Refused, startRelay } from './relay';

const { local, chain, settings, token, walletWith, quoteSwap, quoteWithdrawal, execute } =
  await startSolana();

/** Keeps repeats, unlike the server's, so that a deposit found twice shows. */
function ledgerFor(owners: string[]) {
  const cursors = new Map<string, string>();
  const found: Deposit[] = [];
  const ledger: DepositLedger = {
    cursors: async () => cursors,
    walletsAmong: async () => new Set(owners),
    walletsDue: async (limit) => owners.slice(0, limit),
    async record(deposits, moved) {
      found.push(...deposits);
      for (const [key, value] of moved) cursors.set(key, value);
    },
  };
  const catchUp = async (on: Chain = chain) => {
    while (await on.scanDeposits(ledger));
    return found.splice(0);
  };
  return { ledger, catchUp };
}

/** A node that has pruned these transactions, and like Agave 4 refuses them as the bound of a page. */
async function chainWithout(pruned: readonly string[]) {
  const relay = await startRelay(settings.rpcUrl);
  relay.alter = (method, result, [, page]) => {
    if (method !== 'getSignaturesForAddress') return result;
    const { before, until } = page as Record<string, string>;
    const bound = pruned.find((signature) => signature === before || signature === until);
    return bound
      ? new Refused(-32020, `Transaction ${bound} not found`)
      : (result as { signature: string }[]).filter(({ signature }) => !pruned.includes(signature));
  };
  return createSolanaChain({ ...settings, rpcUrl: relay.url });
}

describe('watching for deposits on Solana', () => {
  it('finds each transfer from an ordinary client once, also those that do not name the wallet', async () => {
    const outside = await outsideSolanaWallet(local.rpcUrl);
    await local.fund(outside.address, token('SOL'), 10n ** 9n);
    await local.fund(outside.address, token('USDC'), 10n ** 8n);
    const owner = newWallet().address;
    const { catchUp } = ledgerFor([owner]);
    for (const amount of [5_000_000n, 7n]) {
      const txHash = await outside.sendUsdc(owner, amount);
      expect(await catchUp()).toEqual([{ owner, txHash, amount }]);
    }
    await outside.sendUsdc(owner, 0n);
    expect(await catchUp(createSolanaChain(settings))).toEqual([]);
  });

  it("ignores other tokens and the wallet's own sales", async () => {
    const wallet = await walletWith({ RAY: '5', SOL: '1' });
    expect(await execute(wallet, await quoteSwap(wallet.address, 'RAY', 'USDC', '5'))).toMatchObject({
      state: 'succeeded',
    });
    expect(await ledgerFor([wallet.address]).catchUp()).toEqual([]);
  });

  it('pages through a long history across restarts, while more arrives', async () => {
    const owner = newWallet().address;
    const { ledger, catchUp } = ledgerFor([owner]);
    const sent = [];
    for (let count = 0; count < 2 * DEPOSIT_SCAN.signaturesPerPage; count++)
      sent.push(await local.fund(owner, token('USDC'), 1n));
    expect(await createSolanaChain(settings).scanDeposits(ledger)).toBe(true);
    sent.push(await local.fund(owner, token('USDC'), 1n));
    const found = await catchUp(createSolanaChain(settings));
    expect(found.map(({ txHash }) => txHash).sort()).toEqual(sent.sort());
  });

  it('finds a deposit that was spent before the next look', async () => {
    const wallet = await walletWith({ USDC: '1', SOL: '1' });
    const { catchUp } = ledgerFor([wallet.address]);
    await catchUp();
    const txHash = await local.fund(wallet.address, token('USDC'), 5_000_000n);
    await execute(wallet, await quoteWithdrawal(wallet.address, newWallet().address, '5'));
    vi.setSystemTime(Date.now() + DEPOSIT_SCAN.rereadAfterMs);
    onTestFinished(() => void vi.useRealTimers());
    expect(await catchUp()).toEqual([{ owner: wallet.address, txHash, amount: 5_000_000n }]);
  });

  it.each([
    ['getTransaction', null],
    ['getSignaturesForAddress', []],
  ])('loses nothing when %s reaches a node that lags', async (lagging, answer) => {
    const relay = await startRelay(settings.rpcUrl);
    const relayed = createSolanaChain({ ...settings, rpcUrl: relay.url });
    const { catchUp } = ledgerFor([(await walletWith({ USDC: '3' })).address]);
    relay.alter = (method, result) => (method === lagging ? answer : result);
    expect(await catchUp(relayed)).toEqual([]);
    relay.alter = (_, result) => result;
    expect(await catchUp(relayed)).toMatchObject([{ amount: 3_000_000n }]);
  });

  it("finds only the new deposit once the wallet's last one has left the node's history", async () => {
    const owner = newWallet().address;
    const { catchUp } = ledgerFor([owner]);
    await local.fund(owner, token('USDC'), 1n);
    const last = await local.fund(owner, token('USDC'), 2n);
    await catchUp();
    const txHash = await local.fund(owner, token('USDC'), 3n);
    expect(await catchUp(await chainWithout([last]))).toEqual([{ owner, txHash, amount: 3n }]);
  });

  it("starts a wallet again, and holds up no other, when the node has lost a page's end", async () => {
    const [busy, other] = [newWallet().address, newWallet().address];
    const { ledger, catchUp } = ledgerFor([busy, other]);
    const sent = [];
    for (let count = 0; count <= DEPOSIT_SCAN.signaturesPerPage; count++)
      sent.push(await local.fund(busy, token('USDC'), 1n));
    await chain.scanDeposits(ledger);
    const pruning = await chainWithout(sent.slice(0, 2));
    const newDeposit = async (owner: string) => ({
      owner,
      txHash: await local.fund(owner, token('USDC'), 1n),
      amount: 1n,
    });
    const [forBusy, forOther] = [await newDeposit(busy), await newDeposit(other)];
    expect(await catchUp(pruning)).toContainEqual(forOther);
    expect(await catchUp(pruning)).toContainEqual(forBusy);
  });

  it('takes one request for a pass over 200 wallets when nothing has changed', async () => {
    const relay = await startRelay(settings.rpcUrl);
    const relayed = createSolanaChain({ ...settings, rpcUrl: relay.url });
    const owners = Array.from({ length: DEPOSIT_SCAN.walletsPerPass }, () => newWallet().address);
    for (const owner of owners.slice(0, 30)) await local.fund(owner, token('USDC'), 1n);
    const { catchUp } = ledgerFor(owners);
    vi.setSystemTime(Date.now());
    onTestFinished(() => void vi.useRealTimers());
    expect(await catchUp(relayed)).toHaveLength(30);

    relay.requests.length = 0;
    await catchUp(relayed);
    expect(relay.requests).toEqual([['getMultipleAccounts', 'getMultipleAccounts']]);
  });
});
