import { formatFiat, formatTokens } from '@core/format';
import { fromDecimal, toDecimal, USD_DECIMALS } from '@core/money';

/** Adds up costs as their own rows show them, so that $1.00 and $0.0068 make $1.0068 and not $1.00. */
export function totalAsShown(costs: readonly string[], currency: string): string {
  const shown = costs.map((cost) => formatFiat(cost, currency).replace(/[^\d.]/g, ''));
  const sum = shown.reduce((total, cost) => total + fromDecimal(cost, USD_DECIMALS), 0n);
  const [whole = '0', fraction = ''] = toDecimal(sum, USD_DECIMALS).split('.');
  const decimals = Math.max(...shown.map((cost) => cost.split('.')[1]?.length ?? 0));
  const sign = formatFiat('0', currency).replace(/[\d.]+$/, '');
  return sign + formatTokens(whole) + (decimals ? `.${fraction.padEnd(decimals, '0')}` : '');
}
