import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseTransaction } from 'viem';
import { generatePrivateKey, privateKeyToAccount } from 'viem/accounts';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';

import { checkEvmTransactions } from '@core/checks/evm';
import type { Intent } from '@core/checks/intent';
import { fromDecimal, minimumOut, splitFee } from '@core/money';
import { NETWORKS } from '@core/networks';
import { tokenIdOf } from '@core/token-id';
import type { EvmNetworkId } from '@core/venues/evm';
import { startEvmChain } from '@sandbox/evm';
import { sampleTokens } from '@sandbox/evm/samples';
import type { Pricing, Submission } from '@server/chains/chain';
import { createEvmChain } from '@server/chains/evm';

import { chainReader } from '../../trading/chain-reader';
import { startFaultProxy } from '../../trading/fault-proxy';

async function startHarness(networkId: EvmNetworkId) {
  const dataDir = await mkdtemp(join(tmpdir(), 'evm-'));
  const local = await startEvmChain(networkId, { dataDir, port: 0 });
  const proxy = await startFaultProxy(local.rpcUrl);
  const { rpc, balance } = chainReader(local);
  const settings = { ...local, rpcUrl: proxy.url, pollMs: 20 };
  /** An adapter with nothing cached, as after a restart. */
  const connect = () => createEvmChain(NETWORKS[networkId], settings);
  const chain = connect();

  /** `native` stands for the network's own token. Unlisted samples are found too. */
  function token(symbol: string) {
    const { entry } = sampleTokens(networkId).find((each) =>
      [each.symbol, each.entry.contractAddress].includes(symbol),
    );
    return { ...entry, id: tokenIdOf(networkId, entry.contractAddress) };
  }
  const units = (amount: string, symbol: string) => fromDecimal(amount, token(symbol).decimals);

  async function wallet(funds: Record<string, string> = {}) {
    const account = privateKeyToAccount(generatePrivateKey());
    const owner = account.address;
    for (const [symbol, amount] of Object.entries(funds))
      await local.fund(owner, token(symbol), units(amount, symbol));

    /** Builds, checks, signs and assembles, as a slide does. Nothing is sent. */
    async function sign<P extends Pricing>(pricing: P, terms: object, unsettled: Submission[] = []) {
      const repayment = pricing.sponsorOutlay && {
        sponsor: chain.sponsorAddress,
        amount: units('1', 'USDC'),
      };
      const intent = {
        ...terms,
        networkId,
        owner,
        repayment,
        maxNetworkCost: pricing.maxNetworkCost,
      } as Intent;
      const unsigned = await chain.build(intent, JSON.parse(JSON.stringify(pricing.plan)));
      checkEvmTransactions(intent, unsigned.transactions, new Date());
      const signed = await Promise.all(
        unsigned.transactions.map((raw) => account.signTransaction(parseTransaction(raw))),
      );
      const submission = await chain.assemble(unsigned, signed, unsettled);
      const outcome = () => chain.outcome(intent, submission);
      const settle = () =>
        vi.waitFor(
          async () => {
            await chain.broadcast(submission);
            const result = await outcome();
            if (!('networkCost' in result)) throw new Error(`Still ${result.state}.`);
            return result;
          },
          { timeout: 30_000, interval: 25 },
        );
      return { pricing, intent, submission, signed, outcome, settle };
    }

    function order(from: string, to: string, amount: string | bigint, more = {}) {
      const amountIn = typeof amount === 'bigint' ? amount : units(amount, from);
      const usual = { slippageBps: 100, sponsored: false, withSellBack: false, abandoned: [] };
      return { owner, from: token(from), to: token(to), amountIn, ...usual, ...more };
    }

    return {
      owner,
      account,
      sign,
      order,
      balance: (symbol: string) => balance(owner, token(symbol).contractAddress),
      async swap(...what: Parameters<typeof order>) {
        const request = order(...what);
        const pricing = await chain.quoteSwap(request);
        return sign(pricing, {
          kind: 'swap',
          from: request.from.contractAddress,
          to: request.to.contractAddress,
          amountIn: request.amountIn,
          fee: splitFee(request.amountIn).fee,
          feeAddress: chain.feeAddress,
          minOut: minimumOut(pricing.expectedOut, request.slippageBps),
        });
      },
      async withdraw(destination: string, usdc: string, unsettled: Submission[] = []) {
        const amount = units(usdc, 'USDC');
        const pricing = await chain.quoteWithdrawal({ owner, destination, amount, abandoned: [] });
        return sign(pricing, { kind: 'withdraw', destination, amount }, unsettled);
      },
    };
  }

  async function stop() {
    proxy.stop();
    await local.stop();
    await rm(dataDir, { recursive: true });
  }
  return { local, chain, connect, settings, proxy, rpc, token, units, wallet, stop };
}

/** One local chain and its adapter for a test file, with a proxy between them. */
export function harnessOf(networkId: EvmNetworkId) {
  const harness = {} as Awaited<ReturnType<typeof startHarness>>;
  beforeAll(async () => void Object.assign(harness, await startHarness(networkId)));
  afterEach(() => void (harness.proxy.fault = null));
  afterAll(() => harness.stop());
  return harness;
}

export const FUNDED = { USDC: '10000', native: '1' };
