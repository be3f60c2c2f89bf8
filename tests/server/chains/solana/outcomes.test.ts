import { describe, expect, it } from 'vitest';

import { createSolanaChain } from '@server/chains/solana';

import { startSolana } from './harness';
import { Refused, startRelay } from './relay';

const { local, chain, settings, token, walletWith, watch, quoteSwap, sign, control } = await startSolana();

async function signedSwap() {
  const wallet = await walletWith({ USDC: '100', SOL: '1' });
  const quote = await quoteSwap(wallet.address, 'USDC', 'RAY', '10');
  const submission = await sign(wallet, quote);
  return {
    owner: wallet.address,
    submission,
    changes: await watch(wallet.address),
    outcomeOn: (on = chain) => on.outcome(quote.intent, submission),
  };
}

describe("a Solana transaction's outcome", () => {
  it('is unseen while the node drops it, and it runs once however often it is resent', async () => {
    const { submission, changes, outcomeOn } = await signedSwap();
    await control('sandbox_dropTransactions', 1);
    await chain.broadcast(submission);
    expect(await outcomeOn()).toEqual({ state: 'unseen' });

    const height = await chain.height();
    await Promise.all([1, 2, 3].map(() => chain.broadcast(submission)));
    expect(await chain.height()).toBeGreaterThan(height);
    expect(await outcomeOn()).toMatchObject({ state: 'succeeded' });
    expect((await changes()).USDC).toBe(-10_000_000n);
  });

  it('is void only once its blockhash has expired, and then it cannot land', async () => {
    const { submission, changes, outcomeOn } = await signedSwap();
    await control('sandbox_skipBlocks', 75);
    expect(await outcomeOn()).toEqual({ state: 'unseen' });
    await control('sandbox_skipBlocks', 76);
    expect(await outcomeOn()).toEqual({
      state: 'void',
      ending: 'expired',
      networkCost: 0n,
      advance: 0n,
      repaid: 0n,
    });
    await chain.broadcast(submission);
    expect(await changes()).toEqual({});
  });

  it('is never void on the word of a node that lags, is on a fork, or lacks the history', async () => {
    const { owner, submission, outcomeOn } = await signedSwap();
    await chain.broadcast(submission);
    for (let later = 0; later < 110; later++) await local.fund(owner, token('SOL'), 1n);
    await control('sandbox_skipBlocks', 151);
    const relay = await startRelay(settings.rpcUrl);
    const relayed = createSolanaChain({ ...settings, rpcUrl: relay.url });
    const answering = (answers: Record<string, unknown>) => {
      relay.alter = (method, result) => (method in answers ? answers[method] : result);
      return outcomeOn(relayed);
    };
    const unknownAt = (slot: number) => ({
      getTransaction: null,
      getSignatureStatuses: { context: { slot }, value: [null] },
    });

    expect(await answering({ getTransaction: null })).toEqual({ state: 'confirming' });
    expect(await answering(unknownAt(1))).toEqual({ state: 'unseen' });
    expect(await answering(unknownAt(1e9))).toEqual({ state: 'confirming' });
    const listing = (getSignaturesForAddress: unknown) => ({ ...unknownAt(1e9), getSignaturesForAddress });
    expect(
      await answering(listing(new Refused(-32016, 'Minimum context slot has not been reached'))),
    ).toEqual({ state: 'unseen' });
    await expect(
      answering(listing(new Refused(-32019, 'Failed to query long-term storage'))),
    ).rejects.toThrow(/long-term storage/);
    await expect(answering({ ...listing([]), getFirstAvailableBlock: 1e8 })).rejects.toThrow(
      /history starts at slot/,
    );
    expect(await answering({})).toMatchObject({ state: 'succeeded' });
  });
});
