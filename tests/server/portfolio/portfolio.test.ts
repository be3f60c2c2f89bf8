import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { fromDecimal } from '@core/money';
import { usdcIdOf } from '@core/token-id';
import { wallets } from '@server/db/schema/accounts';
import { trades } from '@server/db/schema/trading';
import { RATE_FRESH_MS } from '@server/portfolio/rates';

import { dollars, startScriptedMarket } from '../tokens/scripted-market';

const USDC = usdcIdOf('base');
const ETH = 'base:native';
const DEGEN = 'base:0x4ed4E862860beD51a9570b96d89aF5E1B0Efefed';
const TOSHI = 'base:0xAC1Bd2486aAf3B5C0fc3Fd868558b082a531B2B4';
const FEEDS = ['EUR', 'GBP'].map((currency) => ({ currency, networkId: 'ethereum', address: currency }));

let market;
let user;
beforeAll(async () => {
  market = await startScriptedMarket({
    prices: { [ETH]: '2000', [DEGEN]: '3' },
    config: { rateFeeds: FEEDS },
  });
});
afterAll(() => market.stop());
beforeEach(async () => {
  market.script.balances.clear();
  market.script.down.clear();
  await market.runJob('sample-prices-base');
  user = await market.createUser();
});

const hold = (amounts) =>
  Object.entries(amounts).forEach(([id, amount]) => market.script.balances.set(id, amount));
const balances = async () => (await user.api.get('/balances')).body;
const on = ({ networks }, id) => networks.find(({ networkId }) => networkId === id);

describe('balances', () => {
  it('are zero on all four networks for a new user', async () => {
    const read = await balances();
    expect(read).toMatchObject({ totalUsd: '0', complete: true, change24h: null });
    expect(read.networks.map(({ holdings }) => holdings.map(({ amount }) => amount))).toEqual(
      Array(4).fill(['0', '0']),
    );
    expect([on(read, 'solana').address, on(read, 'bnb').address]).toEqual([
      user.addresses.solana,
      user.addresses.evm,
    ]);
  });

  it('are valued exactly, and Max keeps gas back only on the native token', async () => {
    hold({ [USDC]: '10.000001', [ETH]: '0.5', [DEGEN]: '0.000000000000000007', 'bnb:native': '0.0005' });
    const read = await balances();
    expect(on(read, 'base').holdings).toMatchObject([
      { amount: '10.000001', spendable: '10.000001', valueUsd: '10.000001' },
      { amount: '0.5', spendable: '0.499', valueUsd: '1000' },
      { spendable: '0.000000000000000007', valueUsd: '0.000000000000000021' },
    ]);
    expect(on(read, 'bnb').holdings[1].spendable).toBe('0');
    expect(read.totalUsd).toBe('1010.000001000000000021');
  });

  it('show a network that is down as unavailable, not as zero, and still read the others', async () => {
    hold({ [USDC]: '5' });
    market.script.down.add('solana');
    const read = await balances();
    expect(read).toMatchObject({ totalUsd: '5', complete: false });
    expect(on(read, 'solana')).toMatchObject({
      available: false,
      valueUsd: null,
      holdings: [{ amount: null }, { amount: null }],
    });
  });

  it('have no total when no network answers', async () => {
    for (const id of ['solana', 'ethereum', 'base', 'bnb']) market.script.down.add(id);
    expect((await balances()).totalUsd).toBeNull();
  });

  it('keep a token whose balance or price is unknown, without a value', async () => {
    hold({ [DEGEN]: null, [TOSHI]: '8' });
    const read = await balances();
    expect(read.complete).toBe(false);
    expect(on(read, 'base').holdings.slice(2)).toMatchObject([
      { token: { id: DEGEN }, amount: null, valueUsd: null },
      { token: { id: TOSHI }, amount: '8', valueUsd: null },
    ]);
  });

  it('stay open to a suspended user, and mark the wallets as active', async () => {
    user = await market.createUser({ status: 'suspended' });
    await market.db.update(wallets).set({ activeAt: new Date(0) });
    const asked = market.clock.now();
    expect((await balances()).totalUsd).toBe('0');
    const rows = await market.db.select().from(wallets).where(eq(wallets.userId, user.id));
    expect(rows.map(({ activeAt }) => activeAt >= asked)).toEqual([true, true]);
  });
});

describe('a position', () => {
  async function swap(side, amount, usd, fields = {}) {
    const [fromTokenId, toTokenId] = side === 'buy' ? [USDC, DEGEN] : [DEGEN, USDC];
    const sides = [fromDecimal(usd, 6), fromDecimal(amount, 18)];
    const [amountIn, amountOut] = side === 'buy' ? sides : sides.reverse();
    market.clock.advance(1);
    await market.db.insert(trades).values({
      ...{
        userId: user.id,
        owner: user.addresses.evm,
        networkId: 'base',
        purpose: 'swap',
        status: 'confirmed',
      },
      ...{ fromTokenId, toTokenId, fromToken: {}, toToken: {}, amountIn, amountOut, feeAmount: 0n },
      ...{ valueUsd: dollars(usd), createdAt: market.clock.now(), settledAt: market.clock.now(), ...fields },
    });
  }
  const position = async () => (await user.api.get(`/tokens/${DEGEN}/position`)).body;

  it("counts only the user's own confirmed swaps", async () => {
    await swap('buy', '100', '100');
    await swap('buy', '100', '300');
    await swap('sell', '50', '200');
    await swap('buy', '999', '1', { status: 'failed' });
    await swap('buy', '999', '1', { userId: (await market.createUser()).id });
    hold({ [DEGEN]: '150' });
    expect(await position()).toEqual({
      tokenId: DEGEN,
      amount: '150',
      valueUsd: '450',
      boughtAmount: '150',
      averageCostUsd: '2',
      gainUsd: '150',
      gainPercent: '50',
    });
  });

  it('takes no gain on tokens that came from outside, or that have left', async () => {
    await swap('buy', '10', '40');
    hold({ [DEGEN]: '1000' });
    expect(await position()).toMatchObject({
      valueUsd: '3000',
      boughtAmount: '10',
      gainUsd: '-10',
      gainPercent: '-25',
    });
    hold({ [DEGEN]: '2' });
    expect(await position()).toMatchObject({ boughtAmount: '2', averageCostUsd: '4', gainUsd: '-2' });
  });

  it('is unknown while its network is down', async () => {
    await swap('buy', '10', '40');
    market.script.down.add('base');
    expect(await position()).toMatchObject({ amount: null, valueUsd: null, gainUsd: null });
  });
});

describe('exchange rates', () => {
  it('come from the feeds, outlive a short outage, and are dropped once stale', async () => {
    const perUsd = async () =>
      (await market.api.get('/rates')).body.items.map((rate) => [rate.currency, rate.perUsd]);
    market.script.feeds.set('EUR', { usdPerUnit: dollars('1.25'), updatedAt: market.clock.now() });
    market.script.feeds.set('GBP', { usdPerUnit: 0n, updatedAt: market.clock.now() });
    await market.runJob('sample-rates');
    market.script.down.add('ethereum');
    await market.runJob('sample-rates');
    expect(Object.fromEntries(await perUsd())).toEqual({ USD: '1', EUR: '0.8', GBP: null });

    market.clock.advance(RATE_FRESH_MS + 1);
    expect(Object.fromEntries(await perUsd())).toEqual({ USD: '1', EUR: null, GBP: null });
  });
});
