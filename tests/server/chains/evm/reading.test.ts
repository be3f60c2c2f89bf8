import { describe, expect, it } from 'vitest';

import { fromDecimal } from '@core/money';
import { NETWORKS } from '@core/networks';
import { sampleAddress } from '@sandbox/evm/samples';
import type { Deposit, DepositLedger } from '@server/chains/chain';
import { createEvmChain } from '@server/chains/evm';

import { answering } from '../../trading/fault-proxy';
import { harnessOf } from './harness';

const evm = harnessOf('ethereum');
const listed = () => evm.local.tokens.map(({ symbol }) => evm.token(symbol));

describe('deposits', () => {
  async function watch(wallets: string[]) {
    const cursors = new Map<string, string>();
    const found: Deposit[] = [];
    const known = new Set(wallets);
    const ledger: DepositLedger = {
      cursors: async () => cursors,
      walletsAmong: async (addresses) => new Set(addresses.filter((address) => known.has(address))),
      walletsDue: async () => wallets,
      async record(deposits, moved) {
        found.push(...deposits);
        moved.forEach((value, key) => cursors.set(key, value));
      },
    };
    const chain = evm.connect();
    async function catchUp() {
      await evm.rpc('anvil_mine', 2);
      while (await chain.scanDeposits(ledger));
    }
    await catchUp();
    return { found, catchUp };
  }

  it('are each found once through a node that limits log ranges to five blocks', async () => {
    const { owner } = await evm.wallet({ USDC: '9' });
    const { found, catchUp } = await watch([owner]);
    for (const amount of [1n, 2n, 3n]) {
      await evm.local.fund(owner, evm.token('USDC'), amount);
      await evm.rpc('anvil_mine', 20);
    }
    evm.proxy.fault = answering((method, [filter]) =>
      method === 'eth_getLogs' && filter.toBlock - filter.fromBlock >= 5
        ? { error: { code: -32005, message: 'limit exceeded' } }
        : undefined,
    );
    await catchUp();
    expect(found.map(({ amount }) => amount)).toEqual([1n, 2n, 3n]);
  });

  it('are not skipped by a node that has yet to see their block', async () => {
    const { owner } = await evm.wallet();
    const { found, catchUp } = await watch([owner]);
    await evm.local.fund(owner, evm.token('USDC'), 7n);
    evm.proxy.fault = async (call, forward) =>
      call.methods.includes('eth_getLogs')
        ? answering((method) => ({ result: method === 'eth_getLogs' ? [] : null }))(call, forward)
        : forward();
    await expect(catchUp()).rejects.toThrow(/could not be found/);
    evm.proxy.fault = null;
    await catchUp();
    expect(found).toMatchObject([{ owner, amount: 7n }]);
  });

  it('take as many calls with 100,000 wallets as with 10', async () => {
    async function callsWith(count: number) {
      const { catchUp } = await watch(
        Array.from({ length: count }, (_, index) => `0x${String(index).padStart(40, '0')}`),
      );
      await evm.wallet({ USDC: '1' });
      const methods = [];
      evm.proxy.fault = (call, forward) => (methods.push(...call.methods), forward());
      await catchUp();
      evm.proxy.fault = null;
      return methods;
    }
    expect(await callsWith(100_000)).toEqual(await callsWith(10));
  });
});

describe('prices', () => {
  const dollars = async (symbol: string) =>
    Number((await evm.chain.prices(listed())).get(evm.token(symbol).id)) / 1e18;

  it.each([
    ['WBTC', 95_000],
    ['PEPE', 0.000_011],
    ['FLOKI', 0.000_14],
    ['ETH', 3_000],
  ])('give %s from its pools, and follow a move', async (symbol, usd) => {
    expect((await dollars(symbol)) / usd).toBeCloseTo(1, 6);
    await evm.local.movePrice(evm.token(symbol), -12.5);
    expect((await dollars(symbol)) / usd).toBeCloseTo(0.875, 6);
  });

  it('are read in bounded calls for a large catalogue, leaving out tokens with no pool', async () => {
    const poolless = Array.from({ length: 300 }, (_, index) => ({
      ...evm.token('LINK'),
      id: `poolless-${index}`,
      contractAddress: sampleAddress(`poolless ${index}`),
    }));
    const sizes = [];
    evm.proxy.fault = ({ body }, forward) => (sizes.push(body.length), forward());
    const prices = await evm.connect().prices([...poolless, ...listed()]);
    expect([...prices.keys()]).toEqual(listed().map(({ id }) => id));
    expect(Math.max(...sizes)).toBeLessThan(300_000);
  });

  it('include a fresh exchange rate from a feed', async () => {
    const { usdPerUnit, updatedAt } = await evm.chain.readRateFeed(evm.local.rateFeeds.JPY);
    const { timestamp } = await evm.rpc('eth_getBlockByNumber', 'latest', false);
    expect(usdPerUnit).toBe(fromDecimal('0.0067', 18));
    expect(Math.abs(updatedAt.getTime() / 1000 - Number(timestamp))).toBeLessThan(60);
  });
});

describe('inspecting a token', () => {
  it('reads its decimals, name and pools', async () => {
    const { contractAddress } = evm.token('NEW');
    const inspected = await evm.chain.inspectToken(contractAddress.toLowerCase(), []);
    expect(inspected).toEqual({
      contractAddress,
      decimals: 12,
      symbol: 'NEW',
      name: 'Unlisted Sample',
      pools: [expect.any(String)],
    });
  });

  it.each([
    ['TAXED', /transfer fee/],
    ['NOPOOL', /no Uniswap V3 pool/],
  ])('refuses %s', async (symbol, reason) => {
    await expect(evm.chain.inspectToken(evm.token(symbol).contractAddress, [])).rejects.toThrow(reason);
  });

  it('refuses one that cannot be sold, and an address with no token', async () => {
    await expect(evm.chain.inspectToken(evm.token('TRAP').contractAddress, [])).rejects.toThrow(/not sold/);
    await expect(evm.chain.inspectToken(evm.local.feeAddress, [])).rejects.toThrow(/no token/);
  });
});

describe('a diagnosis', () => {
  const faults = async (chain, tokens) =>
    (await chain.diagnose(tokens)).filter(({ ok }) => !ok).map(({ check }) => check);

  it('finds nothing wrong with the sandbox', async () => {
    expect(await faults(evm.chain, listed())).toEqual([]);
  });

  it("names another network's node, wrong decimals and an empty sponsor", async () => {
    expect(await faults(createEvmChain(NETWORKS.base, evm.settings), [])).toEqual([
      'chain id',
      'contract code',
    ]);
    const poor = createEvmChain(NETWORKS.ethereum, { ...evm.settings, sponsorKey: `0x${'7'.repeat(64)}` });
    expect(await faults(poor, [{ ...evm.token('USDC'), decimals: 18 }])).toEqual([
      'token decimals',
      'sponsor balance',
    ]);
  });
});
