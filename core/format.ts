/** Figures for display, from the API's decimal strings. Digits are cut, never rounded up, and never in exponent form. */

const CURRENCY_SIGNS: Readonly<Record<string, string>> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  INR: '₹',
  KRW: '₩',
  BRL: 'R$',
  CAD: 'CA$',
  AUD: 'A$',
};
const WITHOUT_CENTS = ['JPY', 'KRW'];

interface Figure {
  readonly sign: '' | '-';
  readonly digits: string;
}

/** Keeps `significant` digits, every whole digit, and at least `minDecimals`. */
function cut(decimal: string, significant: number, minDecimals: number): Figure {
  const [whole = '0', fraction = ''] = decimal.replace('-', '').split('.');
  const kept = whole === '0' ? fraction.search(/[1-9]|$/) + significant : significant - whole.length;
  const decimals = fraction.slice(0, Math.max(kept, minDecimals)).replace(/0+$/, '').padEnd(minDecimals, '0');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',') + (decimals ? `.${decimals}` : '');
  return { sign: decimal.startsWith('-') && /[1-9]/.test(digits) ? '-' : '', digits };
}

function withCurrency({ sign, digits }: Figure, currency: string): string {
  return `${sign}${CURRENCY_SIGNS[currency] ?? `${currency} `}${digits}`;
}

/** A token amount to seven significant digits, or whole with `exact`. USDC always shows its cents. */
export function formatTokens(decimal: string, symbol = '', options: { exact?: boolean } = {}): string {
  const { sign, digits } = cut(decimal, options.exact ? Infinity : 7, symbol === 'USDC' ? 2 : 0);
  return `${sign}${digits} ${symbol}`.trimEnd();
}

/**
 * A value to the cent. A small one keeps two digits, so that a cost of $0.019 does not read as $0.01. A value
 * is shown as finely as any that it stands `beside`, so that $1.00 and $0.0068 make $1.0068.
 */
export function formatFiat(decimal: string, currency = 'USD', beside: readonly string[] = []): string {
  const cents = WITHOUT_CENTS.includes(currency) ? 0 : 2;
  const placesFor = (value: string): number => {
    const zeros = /^-?0\.(0*)[1-9]/.exec(value)?.[1];
    return zeros === undefined ? cents : zeros.length + 2;
  };
  const places = Math.max(...[decimal, ...beside].map(placesFor));
  const shortened = decimal.replace(/\.(\d*)/, (_, fraction: string) => `.${fraction.slice(0, places)}`);
  return withCurrency(cut(shortened, Infinity, cents), currency);
}

/** A price to four significant digits, however small it is. */
export function formatPrice(decimal: string, currency = 'USD'): string {
  return withCurrency(cut(decimal, 4, WITHOUT_CENTS.includes(currency) ? 0 : 2), currency);
}

/** A change given in percent, with its sign, so that colour is never the only signal. */
export function formatPercent(decimal: string): string {
  const { sign, digits } = cut(decimal.replace(/(\.\d{2})\d+/, '$1'), 1, 2);
  return `${sign || (/[1-9]/.test(digits) ? '+' : '')}${digits}%`;
}

/** Basis points as a plain percentage: 50 reads `0.5%`. */
export function formatBps(bps: number): string {
  return `${bps / 100}%`;
}

export function shortAddress(address: string): string {
  return `${address.slice(0, address.startsWith('0x') ? 6 : 4)}…${address.slice(-4)}`;
}
