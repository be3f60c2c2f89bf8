import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { fromDecimal, toDecimal } from '@core/money';
import { NETWORK_IDS } from '@core/networks';

import { audited, changesOnReceipts, decimalsOn, difference, holdingsOnChain } from './receipts';
import { FAMILIES, FUNDED, SAMPLES } from './samples';
import { worldOf } from './world';

const world = worldOf();

describe.each(NETWORK_IDS)('on %s', (id) => {
  const { deep, twoHops, thin } = SAMPLES[id];

  it('takes exactly 1 USDC of 100, delivers the quoted output and says so on the socket', async () => {
    const network = world.networks[id];
    const user = await world.user(id, FUNDED);
    const socket = await user.connect();
    const feesBefore = await network.balance(network.chain.feeAddress, 'USDC');

    const quote = await user.quote(user.order('USDC', deep, '100'));
    const trade = await user.approve(quote);

    expect(quote).toMatchObject({ appFee: '1', appFeeUsd: '1', slippageBps: 100, shortfall: null });
    expect(fromDecimal(quote.totalCostUsd, 18)).toBe(10n ** 18n + fromDecimal(quote.networkCostUsd, 18));
    expect(Number(quote.sellBack.amount)).toBeGreaterThan(96);
    expect(Number(quote.sellBack.amount)).toBeLessThan(98.02);
    expect(trade).toMatchObject({ status: 'confirmed', amountOut: quote.expectedOut, feeAmount: '1' });
    expect(trade.explorerUrl).toContain(trade.txHash);
    expect(await user.balance(deep)).toBe(network.units(quote.expectedOut, deep));
    expect((await network.balance(network.chain.feeAddress, 'USDC')) - feesBefore).toBe(
      network.units('1', 'USDC'),
    );
    for (const status of ['pending_signature', 'submitted', 'confirmed']) {
      expect((await socket.next('trade.updated', (event) => event.trade.id === trade.id)).trade.status).toBe(
        status,
      );
    }
  });

  it('swaps native to token, token to native and over two hops, each as quoted', async () => {
    const user = await world.user(id, FUNDED);
    const orders = [
      async () => user.order('native', deep, '0.05'),
      async () => user.order(deep, 'native', await user.all(deep)),
      async () => user.order('USDC', twoHops, '50'),
      async () => user.order(twoHops, 'USDC', await user.all(twoHops)),
    ];
    for (const [index, order] of orders.entries()) {
      const quote = await user.quote(await order());
      const { trade, onChain, onReceipt } = await audited(world.networks[id], user.address, () =>
        user.approve(quote),
      );
      expect(trade).toMatchObject({ status: 'confirmed', amountOut: quote.expectedOut });
      expect(onReceipt).toEqual(onChain);
      if (index >= 2) expect(quote.route).toHaveLength(2);
    }
    expect([await user.balance(deep), await user.balance(twoHops)]).toEqual([0n, 0n]);
  });

  it('takes no fee when the price moves past the slippage, and the next swap goes through', async () => {
    const network = world.networks[id];
    const user = await world.user(id, FUNDED);
    const opened = await user.open(await user.quote(user.order('USDC', deep, '100')));
    await network.chain.movePrice(network.token(deep), 3);
    const feesBefore = await network.balance(network.chain.feeAddress, 'USDC');

    const { trade, onChain, onReceipt } = await audited(network, user.address, async () =>
      user.settled(await user.sign(opened)),
    );

    expect(trade).toMatchObject({
      status: 'failed',
      feeAmount: '0',
      amountOut: null,
      mayStillComplete: false,
    });
    expect(trade.error).toContain('past your slippage');
    expect(await network.result(trade.txHash)).toBe('reverted');
    expect(Object.keys(onChain)).toEqual([network.token('native').id]);
    expect(onReceipt).toEqual(onChain);
    expect(await network.balance(network.chain.feeAddress, 'USDC')).toBe(feesBefore);
    expect((await user.swap(user.order('USDC', deep, '40'))).status).toBe('confirmed');
  });

  it('wants a price impact of 10% or more acknowledged', async () => {
    const user = await world.user(id, FUNDED);
    const quote = await user.quote(user.order('USDC', thin, '700'));
    expect(quote.priceImpactBps).toBeGreaterThanOrEqual(1000);
    expect((await user.api.post('/trades', { quoteId: quote.id })).body.error.code).toBe(
      'acknowledgement_needed',
    );
    expect((await user.approve(quote)).status).toBe('confirmed');
  });
});

it('is not blocked by the allowance that a reverted USDT-style swap leaves', async () => {
  const network = world.networks.ethereum;
  const user = await world.user('ethereum', { USDT: '500', native: '1' });
  const opened = await user.open(await user.quote(user.order('USDT', 'LINK', '100')));
  await network.chain.movePrice(network.token('LINK'), 3);
  expect((await user.settled(await user.sign(opened))).status).toBe('failed');

  const { trade, onChain, onReceipt } = await audited(network, user.address, () =>
    user.swap(user.order('USDT', 'LINK', '250')),
  );
  expect(trade.status).toBe('confirmed');
  expect(onReceipt).toEqual(onChain);
});

it.concurrent.each(FAMILIES)(
  'on %s, the receipts of 200 seeded trades equal the balance changes, at the quoted cost',
  async (id) => {
    const network = world.networks[id];
    const { deep, other, twoHops } = SAMPLES[id];
    const symbols = ['USDC', 'native', deep, other, twoHops];
    const user = await world.user(id, { USDC: '5000', native: id === 'solana' ? '30' : '2' });
    const picks = fc.sample(fc.tuple(fc.nat(), fc.nat(), fc.noBias(fc.bigInt(50n, 500n))), {
      seed: 7,
      numRuns: 200,
    });

    const socket = await user.connect();
    let holdings = await holdingsOnChain(network, user.address, symbols);
    const balanceOf = (symbol) => holdings[network.token(symbol).id];
    for (const [first, second, perMille] of picks) {
      const held = symbols.filter((symbol) => balanceOf(symbol) > 10_000n);
      const from = held[first % held.length];
      const to = symbols.filter((symbol) => symbol !== from)[second % (symbols.length - 1)];
      const amount = toDecimal((balanceOf(from) * perMille) / 1000n, network.token(from).decimals);

      const quote = await user.quote(user.order(from, to, amount));
      const { id: tradeId } = await user.sign(await user.open(quote));
      const { trade } = await socket.next(
        'trade.updated',
        (event) => event.trade.id === tradeId && event.trade.settledAt,
      );
      const before = holdings;
      holdings = await holdingsOnChain(network, user.address, symbols);

      expect(trade).toMatchObject({
        status: 'confirmed',
        amountOut: quote.expectedOut,
        feeAmount: quote.appFee,
      });
      expect(changesOnReceipts([trade], decimalsOn(network))).toEqual(difference(before, holdings));
      const [actual, quoted, most] = [trade.networkCost, quote.networkCost, quote.maxNetworkCost].map(
        (cost) => network.units(cost, 'native'),
      );
      expect(actual).toBeLessThanOrEqual(most);
      expect(Math.abs(Number(quoted - actual)) / Number(actual)).toBeLessThanOrEqual(0.1);
    }
  },
  600_000,
);
