import { expect, it } from 'vitest';

import { chartSlots } from '@/features/tokens/chart-slots';
import { tokenEntries } from '@/features/tokens/token-entries';

const token = (symbol) => ({ id: `base:${symbol}`, symbol, name: `${symbol} token` });
const holding = (symbol, amount, valueUsd) => ({ token: token(symbol), amount, valueUsd });
const keys = (...given) => tokenEntries(...given).map(({ key }) => key.replace('base:', ''));

it('lists holdings first, most valuable first, and each token once', () => {
  const holdings = [holding('USDC', '0', '0'), holding('ETH', '1', '9'), holding('PEPE', '5', '10')];
  const found = ['USDC', 'ETH', 'UNI'].map(token);
  expect(keys(holdings, found, '')).toEqual(['Your tokens', 'PEPE', 'ETH', 'More tokens', 'USDC', 'UNI']);
});

it('keeps only the holdings that match a search, on whichever page the server has them', () => {
  const holdings = [holding('ETH', '1', '9'), holding('PEPE', '5', null)];
  expect(keys(holdings, [], ' pep ')).toEqual(['Your tokens', 'PEPE']);
  expect(keys(holdings, [token('ETH')], '0x4200')).toEqual(['Your tokens', 'ETH']);
});

it('draws a period without a candle as an empty slot', () => {
  const candle = (start) => ({ start, open: '1', high: '3', low: '1', close: '2', isSample: false });
  const candles = [candle('2027-01-01T10:01:00.000Z'), candle('2027-01-01T10:04:00.000Z')];
  const slots = chartSlots({ range: '1H', from: '2027-01-01T10:00:00.000Z', candles }, (usd) => `${usd}0`);
  expect(slots).toHaveLength(60);
  expect(slots.slice(0, 6).map((slot) => slot.close)).toEqual([
    undefined,
    20,
    undefined,
    undefined,
    20,
    undefined,
  ]);
});
