import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatTokens, formatFiat, formatPercent, formatPrice } from '@core/format';
import { fromDecimal, toDecimal } from '@core/money';

it.each([
  [formatTokens('1', 'USDC'), '1.00 USDC'],
  [formatTokens('0.99999999', 'ETH'), '0.9999999 ETH'],
  [formatTokens('123456789.987', 'PEPE'), '123,456,789 PEPE'],
  [formatTokens('0.000000000262783357', 'ETH', { exact: true }), '0.000000000262783357 ETH'],
  [formatTokens('0'), '0'],
  [formatFiat('1234.569'), '$1,234.56'],
  [formatFiat('0.579'), '$0.57'],
  [formatFiat('0.0199'), '$0.019'],
  [formatFiat('0.02'), '$0.02'],
  [formatFiat('0.000417'), '$0.00041'],
  [formatFiat('0'), '$0.00'],
  [formatFiat('-3.5', 'CHF'), '-CHF 3.50'],
  [formatFiat('1500.9', 'JPY'), '¥1,500'],
  [formatFiat('1.00689', 'USD', ['1', '0.00689']), '$1.0068'],
  [formatFiat('12.35453', 'USD', ['12.3456', '0.00893']), '$12.3545'],
  [formatFiat('1', 'USD', ['0.00689']), '$1.00'],
  [formatFiat('1201.009', 'EUR', ['1200.5', '0.509']), '€1,201.00'],
  [formatFiat('150.6912', 'JPY', ['150.2', '0.4912']), '¥150.69'],
  [formatPrice('0.0000000123456'), '$0.00000001234'],
  [formatPrice('3012.3456', 'EUR'), '€3,012.34'],
  [formatPercent('2.349'), '+2.34%'],
  [formatPercent('-12'), '-12.00%'],
  [formatPercent('-0.001'), '0.00%'],
])('writes %s', (actual, expected) => {
  expect(actual).toBe(expected);
});

it('never shows more than the amount, nor a tenth less', () => {
  fc.assert(
    fc.property(fc.bigInt(1n, 10n ** 30n), (amount) => {
      const decimal = toDecimal(amount, 18);
      for (const text of [formatTokens(decimal), formatFiat(decimal), formatPrice(decimal)]) {
        const shown = fromDecimal(text.replace(/[$,]/g, ''), 18);
        expect(shown * 10n > amount * 9n && shown <= amount).toBe(true);
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});
