import { describe, expect, it } from 'vitest';

import { impactBps } from '@core/money';

import { answering } from '../../trading/fault-proxy';
import { FUNDED, harnessOf } from './harness';

const errorOf = (quoted: bigint, actual: bigint) => Math.abs(Number(quoted - actual) / Number(actual));

describe.each([
  ['ethereum', 'WBTC', 'PEPE'],
  ['base', 'cbBTC', 'DEGEN'],
  ['bnb', 'DOGE', 'TWT'],
] as const)('on %s', (networkId, deep, twoHops) => {
  const evm = harnessOf(networkId);

  it('pays out what it quoted in every shape, at the quoted cost, and accounts for each wei', async () => {
    const user = await evm.wallet({ ...FUNDED, USDT: '100' });
    const shapes = [
      ['USDC', deep],
      ['USDC', twoHops],
      ['USDT', 'native'],
      ['native', twoHops],
      [twoHops, deep],
    ];
    for (const [from, to] of [...shapes, ...shapes]) {
      const read = () => Promise.all([from, to, 'native'].map(user.balance));
      const before = await read();
      const amountIn = before[0] / 7n;
      const trade = await user.swap(from, to, amountIn);
      const { state, amountOut, networkCost } = await trade.settle();
      const change = (symbol) =>
        (symbol === to ? amountOut : 0n) -
        (symbol === from ? amountIn : 0n) -
        (symbol === 'native' ? networkCost : 0n);

      expect([state, amountOut]).toEqual(['succeeded', trade.pricing.expectedOut]);
      expect(await read()).toEqual(
        [from, to, 'native'].map((symbol, index) => before[index] + change(symbol)),
      );
      expect(errorOf(trade.pricing.networkCost, networkCost)).toBeLessThan(0.1);
    }
  });

  it('sells USDC for gas with an advance, and accounts for each wei', async () => {
    const user = await evm.wallet({ USDC: '50' });
    const { amountOut, advance, networkCost, repaid } = await (
      await user.swap('USDC', 'native', '10', { sponsored: true })
    ).settle();
    expect(await user.balance('native')).toBe(amountOut + advance - networkCost);
    expect([repaid, await user.balance('USDC')]).toEqual([evm.units('1', 'USDC'), evm.units('39', 'USDC')]);
  });
});

describe('a quote', () => {
  const evm = harnessOf('base');

  it('takes two round trips once its pools are known, and one for another amount', async () => {
    const user = await evm.wallet();
    await evm.chain.quoteSwap(user.order('native', 'USDC', '5'));
    let trips = 0;
    evm.proxy.fault = (_, forward) => ((trips += 1), forward());
    await evm.chain.quoteSwap(user.order('USDC', 'native', '100', { withSellBack: true }));
    expect(trips).toBe(2);
    await evm.chain.quoteSwap(user.order('USDC', 'native', '250', { withSellBack: true }));
    expect(trips).toBe(3);
  });

  it('chooses the fee tier that pays most', async () => {
    const user = await evm.wallet();
    const { route } = await evm.chain.quoteSwap(user.order('USDC', 'native', '100'));
    expect(route.map((hop) => hop.feePerMillion)).toEqual([500]);
  });

  it('shows the impact in a thin pool, and refuses what it would fill only in part', async () => {
    const user = await evm.wallet();
    const { expectedOut, outAtSpot } = await evm.chain.quoteSwap(user.order('USDC', 'TOSHI', '1000'));
    expect(impactBps(expectedOut, outAtSpot)).toBeGreaterThan(1_500);
    await expect(evm.chain.quoteSwap(user.order('USDC', 'TOSHI', '9000'))).rejects.toMatchObject({
      code: 'no_route',
    });
  });

  it.each(['TOSHI', 'DEGEN', 'native'])('says what selling %s straight back returns', async (symbol) => {
    const user = await evm.wallet(FUNDED);
    const buy = await user.swap('USDC', symbol, '1000', { withSellBack: true });
    const { amountOut } = await buy.settle();
    const sale = await (await user.swap(symbol, 'USDC', amountOut)).settle();
    expect(errorOf(buy.pricing.sellBack, sale.amountOut)).toBeLessThan(0.0001);
  });

  it('gives no sell-back for a token that cannot be sold', async () => {
    const user = await evm.wallet(FUNDED);
    const quote = await evm.chain.quoteSwap(user.order('USDC', 'TRAP', '10', { withSellBack: true }));
    expect(quote.sellBack).toBeNull();
  });

  it.each([-32601, -32603])('is still close when the node answers simulation with error %i', async (code) => {
    evm.proxy.fault = answering((method) =>
      method === 'eth_simulateV1' ? { error: { code, message: 'no' } } : undefined,
    );
    const user = await evm.wallet(FUNDED);
    for (const [from, to, amount] of [
      ['USDC', 'AERO', '100'],
      ['AERO', 'native', '20'],
      ['native', 'cbBTC', '0.1'],
    ]) {
      const trade = await user.swap(from, to, amount, { withSellBack: true });
      const { state, networkCost } = await trade.settle();
      expect(state).toBe('succeeded');
      expect(trade.pricing.sellBack).toBeGreaterThan(0n);
      expect(errorOf(trade.pricing.networkCost, networkCost)).toBeLessThan(0.2);
    }
  });

  it('tries routes one by one when together they pass the gas that a node allows a call', async () => {
    const user = await evm.wallet();
    const order = user.order('USDC', 'DEGEN', '100');
    const usual = await evm.chain.quoteSwap(order);
    const QUOTE_SELECTOR = 'cdca1753';
    evm.proxy.fault = answering((method, [call] = []) =>
      method === 'eth_call' && call.data.split(QUOTE_SELECTOR).length > 2
        ? { error: { code: -32000, message: 'out of gas' } }
        : undefined,
    );
    expect((await evm.chain.quoteSwap(order)).expectedOut).toBe(usual.expectedOut);
  });
});
