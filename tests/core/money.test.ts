import fc from 'fast-check';
import { expect, it } from 'vitest';

import { fromDecimal, impactBps, minimumOut, splitFee, toDecimal, usdcCovering, usdValue } from '@core/money';

const amounts = fc.bigInt(0n, 2n ** 128n);
const holds = (...args) => fc.assert(fc.property(...args), { seed: 4, numRuns: 500 });

it('takes 1.00 of 100 as the fee and swaps 99', () => {
  expect(splitFee(100_000_000n)).toEqual({ fee: 1_000_000n, swapped: 99_000_000n });
});

it('never takes more than 1%, and loses no unit', () => {
  holds(amounts, (amountIn) => {
    const { fee, swapped } = splitFee(amountIn);
    expect(fee + swapped).toBe(amountIn);
    expect(fee * 100n <= amountIn && amountIn < (fee + 1n) * 100n).toBe(true);
  });
});

it('rounds the minimum down by less than a unit', () => {
  holds(amounts, fc.integer({ min: 10, max: 500 }), (expected, bps) => {
    const gap = expected * BigInt(10_000 - bps) - minimumOut(expected, bps) * 10_000n;
    expect(gap >= 0n && gap < 10_000n).toBe(true);
  });
});

it('writes amounts without an exponent and reads them back exactly', () => {
  holds(amounts, fc.integer({ min: 0, max: 24 }), (amount, decimals) => {
    expect(toDecimal(amount, decimals)).toMatch(/^\d+(\.\d+)?$/);
    expect(fromDecimal(toDecimal(amount, decimals), decimals)).toBe(amount);
  });
});

it('refuses to round a decimal string', () => {
  expect(() => fromDecimal('0.9999999', 6)).toThrow('at most 6 decimals');
});

it('covers a dollar value with the least USDC that is enough', () => {
  holds(amounts, fc.constantFrom(6, 18), (usd, decimals) => {
    const usdc = usdcCovering(usd, decimals);
    expect(usdValue(usdc, decimals, 10n ** 18n) >= usd).toBe(true);
    expect(usdValue(usdc - 1n, decimals, 10n ** 18n) < usd).toBe(true);
  });
});

it('never understates price impact', () => {
  expect([impactBps(97n, 100n), impactBps(999_999n, 1_000_000n), impactBps(101n, 100n)]).toEqual([300, 1, 0]);
});
