import { count, eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { usdcIdOf } from '@core/token-id';
import { seedPriceHistory } from '@sandbox/market';
import { candles } from '@server/db/schema/tokens';
import { shippedCatalogue } from '@server/tokens/catalogue';
import { createTokenDirectory } from '@server/tokens/directory';
import { PRICE_FRESH_MS } from '@server/tokens/price-board';
import { loadPrices, samplePrices } from '@server/tokens/sampler';

import { dollars, startScriptedMarket, STOCK } from './scripted-market';

const ETH = 'base:native';
const SOL = 'solana:native';
let market;
beforeAll(async () => {
  market = await startScriptedMarket({ prices: { [ETH]: '3000', [SOL]: '150' } });
});
afterAll(() => market.stop());

const token = async (id) => (await market.api.get(`/tokens/${id}`)).body;
const chart = async (id, range) =>
  (await market.api.get(`/tokens/${id}/candles?range=${range}`)).body.candles;

describe('the token routes', () => {
  it('have prices from the first request, with no sign-in', async () => {
    const { items } = (await market.api.get('/tokens?network=base')).body;
    expect(items.slice(0, 3)).toMatchObject([
      { id: usdcIdOf('base'), priceUsd: '1' },
      { id: ETH, priceUsd: '3000', change24h: null },
      { priceUsd: null },
    ]);
  });

  it('page through the whole catalogue', async () => {
    const ids = [];
    let page = { next: '0' };
    while (page.next) {
      page = (await market.api.get(`/tokens?limit=7&cursor=${page.next}`)).body;
      ids.push(...page.items.map(({ id }) => id));
    }
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids).toHaveLength(shippedCatalogue().length);
  });

  it('refuse a tokenized stock on every path', async () => {
    const { api } = await market.createUser();
    for (const path of ['', '/candles', '/position']) {
      const { status, body } = await api.get(`/tokens/base:${STOCK.contractAddress}${path}`);
      expect([status, body.error.code]).toEqual([422, 'tokenized_stock']);
    }
    expect((await api.get('/tokens?q=apple')).body.items).toEqual([]);
  });

  it.each([
    ['/tokens?network=polygon', 'network'],
    ['/tokens?cursor=abc', 'cursor'],
    [`/tokens/${ETH}/candles?range=1Y`, 'range'],
    ['/tokens/base:0x12', 'id'],
  ])('name the field that is wrong in %s', async (path, field) => {
    const { status, body } = await market.api.get(path);
    expect(Math.floor(status / 100)).toBe(4);
    expect(body.error.message).toContain(field);
  });

  it('serve every logo that they name', async () => {
    const { items } = (await market.api.get('/tokens?limit=100')).body;
    for (const path of new Set([...items.flatMap(({ logoUrl }) => logoUrl ?? []), '/logos/bnb.svg'])) {
      const response = await fetch(market.url + path);
      expect(response.headers.get('content-type')).toBe('image/svg+xml');
      expect(await response.text()).toMatch(/^<svg/);
    }
    expect((await fetch(`${market.url}/logos/none.svg`)).status).toBe(404);
  });
});

describe('prices', () => {
  it("become unknown while a network is down, and leave the other networks' alone", async () => {
    market.script.down.add('solana');
    market.clock.advance(PRICE_FRESH_MS + 1);
    await expect(market.runJob('sample-prices-solana')).rejects.toThrow();
    await market.runJob('sample-prices-base');
    expect([(await token(SOL)).priceUsd, (await token(ETH)).priceUsd]).toEqual([null, '3000']);
    market.script.down.clear();
  });

  it('reach a process that never asks a node', async () => {
    await market.sampleAt('2031-01-01T00:00:00Z', ETH, '3100.5');
    const other = { ...market.ctx, chains: {}, tokens: createTokenDirectory([], market.clock.now) };
    await loadPrices(other, 'base');
    expect(other.tokens.priceUsd(ETH)).toBe(dollars('3100.5'));
  });

  it('recover from a sample taken by a clock that was years ahead', async () => {
    await market.sampleAt('2040-01-01T00:00:00Z', ETH, '1');
    await market.sampleAt('2031-02-01T00:00:00Z', ETH, '2');
    await loadPrices(market.ctx, 'base');
    expect((await token(ETH)).priceUsd).toBe('2');
  });

  it('make candles, and leave a gap where none was sampled', async () => {
    const samples = {
      '00:05': '100',
      '00:20': '120',
      '00:35': '90',
      '00:50': '110',
      '01:05': '110',
      '04:10': '130',
    };
    for (const [time, price] of Object.entries(samples))
      await market.sampleAt(`2031-03-01T10:${time}Z`, ETH, price);

    const flat = (price) => ({ open: price, high: price, low: price, close: price, isSample: false });
    expect(await chart(ETH, '1H')).toEqual([
      {
        start: '2031-03-01T10:00:00.000Z',
        open: '100',
        high: '120',
        low: '90',
        close: '110',
        isSample: false,
      },
      { start: '2031-03-01T10:01:00.000Z', ...flat('110') },
      { start: '2031-03-01T10:04:00.000Z', ...flat('130') },
    ]);
    expect(await chart(ETH, '1W')).toMatchObject([{ open: '100', high: '130', low: '90', close: '130' }]);
  });

  it('change over 24 hours only when there was a sample a day ago', async () => {
    await market.sampleAt('2031-04-01T10:00:00Z', ETH, '200');
    await market.sampleAt('2031-04-02T10:20:00Z', ETH, '150');
    expect((await token(ETH)).change24h).toBe('-25');
    await market.sampleAt('2031-04-02T15:00:00Z', ETH, '150');
    expect((await token(ETH)).change24h).toBeNull();
  });

  it('are pruned to what a chart can show', async () => {
    await market.db.delete(candles);
    for (const day of ['01', '05', '09']) await market.sampleAt(`2031-05-${day}T12:00:00Z`, ETH, '100');
    await market.runJob('prune-candles');
    const kept = await market.db.select().from(candles).where(eq(candles.tokenId, ETH));
    expect(kept.map(({ range, start }) => `${range} ${start.getUTCDate()}`).sort()).toEqual([
      '1D 9',
      '1H 9',
      '1W 5',
      '1W 9',
    ]);
  });
});

describe("the sandbox's sample history", () => {
  it('is marked, fills every range up to the real price, and is written once', async () => {
    await market.db.delete(candles);
    await market.sampleAt('2031-06-01T12:34:10Z', ETH, '3000');
    await seedPriceHistory(market.ctx);

    for (const [range, length] of Object.entries({ '1H': 60, '1D': 96, '1W': 84 })) {
      const drawn = await chart(ETH, range);
      expect(drawn.map(({ isSample }) => isSample)).toEqual([...Array(length - 1).fill(true), false]);
      expect(Number(drawn.at(-2).close) / 3000).toBeCloseTo(1, 1);
    }
    expect((await token(ETH)).change24h).not.toBeNull();

    market.clock.advance(3 * 60 * 60_000);
    await samplePrices(market.ctx, 'base');
    const rows = () => market.db.select({ rows: count() }).from(candles);
    const before = await rows();
    await seedPriceHistory(market.ctx);
    expect(await rows()).toEqual(before);
  });
});
