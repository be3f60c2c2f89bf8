import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readAmount, writeAmount } from '@core/amount-input';
import { fromDecimal } from '@core/money';

import amounts from '../cases/amounts.json';

const USDC = { symbol: 'USDC', decimals: 6 };

describe('readAmount', () => {
  it.each(amounts.cases)('reads $input as $symbol on a "$deviceDecimalMark" device', (sample) => {
    const reading = readAmount(sample.input, sample, sample.deviceDecimalMark);
    if (sample.amount)
      expect(reading).toEqual({ ok: true, amount: fromDecimal(sample.amount, sample.decimals) });
    else expect(reading).toEqual({ ok: false, message: expect.stringContaining(sample.refused) });
  });

  it.each([
    ['1\u202f234,56', '1234.56'],
    ["1'234.50", '1234.5'],
    ['1,23,456.5', '123456.5'],
    ['1.234.567', '1234567'],
    ['1 234,567', '1234.567'],
    ['1234,567', '1234.567'],
    ['１２．５', '12.5'],
    ['۱۲٫۵', '12.5'],
    ['\u200e100\u200b\n', '100'],
    ['$1,000.00 usdc', '1000'],
    ['100usd', '100'],
    ['+5', '5'],
  ])('reads %j as %s', (input, expected) => {
    expect(readAmount(input, USDC, '.')).toEqual({ ok: true, amount: fromDecimal(expected, 6) });
  });

  it.each([
    ['100 ETH', 'not an amount of this token'],
    ['€100', 'not an amount of this token'],
    ['1 2', 'not a number'],
    ['12,34.5', 'not a number'],
    ['1,234 567.5', 'not a number'],
    ['10k', 'not a number'],
    ['0x10', 'not a number'],
    ['.', 'not a number'],
    ['−5', 'above zero'],
    ['', 'Enter an amount'],
  ])('refuses %j', (input, cause) => {
    expect(readAmount(input, USDC, '.')).toEqual({ ok: false, message: expect.stringContaining(cause) });
  });

  it('reads back every amount that it writes, on any device', () => {
    const inputs = [
      fc.bigInt(1n, 10n ** 19n),
      fc.integer({ min: 0, max: 18 }),
      fc.constantFrom('.', ',', '٫'),
    ];
    fc.assert(
      fc.property(...inputs, (amount, decimals, mark) => {
        const reading = readAmount(writeAmount(amount, decimals, mark), { symbol: 'T', decimals }, mark);
        expect(reading).toEqual({ ok: true, amount });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('gives a positive amount or a message for any text', () => {
    const unit = fc.constantFrom(...'0123456789.,٫ -$e\u200b');
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit }), fc.string({ unit: 'binary' })), (text) => {
        const reading = readAmount(text, USDC, '.');
        expect(reading.ok ? reading.amount > 0n : reading.message.length > 0).toBe(true);
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});
