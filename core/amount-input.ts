import { fromDecimal, toDecimal } from './money';
import { stripInvisible } from './text';

export type AmountReading = { ok: true; amount: bigint } | { ok: false; message: string };

interface Denomination {
  readonly symbol: string;
  readonly decimals: number;
}

const MAX_TYPED_LENGTH = 200;
const MAX_WHOLE_DIGITS = 20;
const NOT_A_NUMBER = 'That is not a number. Use digits and at most one decimal mark.';
const NOT_ABOVE_ZERO = 'The amount must be above zero.';
const TOO_LARGE = 'That amount is too large.';

/** Arabic, Persian, Devanagari, Bengali, Thai and Burmese digits, by the code of each script's zero. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const ARABIC_DECIMAL_MARK = '٫';
/** Groups of three, or India's groups of two before the last three. */
const GROUPED = /^[1-9]\d{0,2}(?:(?: \d{3})+|(?: \d{2})+ \d{3})$/;

const refuse = (message: string): AmountReading => ({ ok: false, message });

/** Reads an amount as people type or paste it. It never rounds, and never guesses at `1,234`. */
export function readAmount(text: string, token: Denomination, deviceDecimalMark: string): AmountReading {
  if (text.length > MAX_TYPED_LENGTH) return refuse(TOO_LARGE);
  const plain = toPlainCharacters(text);
  if (plain === '') return refuse('Enter an amount.');

  const figure = withoutUnit(plain, token.symbol);
  if (/^[-−–]\s*[\d.,]/.test(figure)) return refuse(NOT_ABOVE_ZERO);
  if (/\d/.test(figure) && /^(?:[$€£¥₹]|[a-z]{3,})|(?:[$€£¥₹]|[a-z]{3,})$/i.test(figure)) {
    return refuse(`That is not an amount of this token. Enter it in ${token.symbol}.`);
  }
  const parts = splitFigure(figure.replace(/^\+/, ''), deviceDecimalMark);
  if (typeof parts === 'string') return refuse(parts);

  const whole = parts.whole.replace(/^0+/, '');
  const fraction = parts.fraction.replace(/0+$/, '');
  if (whole.length > MAX_WHOLE_DIGITS) return refuse(TOO_LARGE);
  if (fraction.length > token.decimals) {
    return refuse(`That has more decimals than the token has. ${token.symbol} allows ${token.decimals}.`);
  }
  const amount = fromDecimal(`0${whole}.${fraction}0`, token.decimals);
  return amount > 0n ? { ok: true, amount } : refuse(NOT_ABOVE_ZERO);
}

/** An exact amount as field text that `readAmount` reads back on this device. */
export function writeAmount(amount: bigint, decimals: number, deviceDecimalMark: string): string {
  return toDecimal(amount, decimals).replace('.', deviceDecimalMark);
}

function toPlainCharacters(text: string): string {
  return stripInvisible(text)
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[\u0660-\u1049]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code < start + 10);
      return zero === undefined ? character : String(code - zero);
    })
    .replace(/[\s'’٬]+/g, ' ')
    .trim();
}

function withoutUnit(text: string, symbol: string): string {
  const units = symbol === 'USDC' ? ['usdc', 'usd', 'us$', '$'] : [symbol.toLowerCase()];
  let rest = text.toLowerCase();
  for (const unit of units) {
    if (rest.endsWith(unit)) rest = rest.slice(0, -unit.length).trim();
    else if (rest.startsWith(unit)) rest = rest.slice(unit.length).trim();
  }
  return rest;
}

/** Returns the digits on each side of the decimal mark, or what is wrong. */
function splitFigure(figure: string, deviceMark: string): { whole: string; fraction: string } | string {
  if (!/^[\d .,٫]+$/.test(figure) || !/\d/.test(figure)) return NOT_A_NUMBER;
  const marks: string[] = figure.match(/[.,٫]/g) ?? [];
  const last = marks[marks.length - 1];
  const isDecimalMark = last !== undefined && marks.indexOf(last) === marks.length - 1;
  const [grouped = '', fraction = ''] = isDecimalMark ? figure.split(last) : [figure];

  const couldBeThousands = marks.length === 1 && /^[1-9]\d{0,2}$/.test(grouped) && fraction.length === 3;
  if (couldBeThousands && last !== deviceMark && last !== ARABIC_DECIMAL_MARK) {
    const asDecimals = `${grouped}${deviceMark}${fraction}`;
    return `That is ambiguous: thousands or decimals? Type ${grouped}${fraction} or ${asDecimals}.`;
  }
  const separators = new Set(grouped.match(/\D/g));
  const wellGrouped =
    separators.size === 0 || (separators.size === 1 && GROUPED.test(grouped.replace(/[.,]/g, ' ')));
  return wellGrouped && /^\d*$/.test(fraction)
    ? { whole: grouped.replace(/\D/g, ''), fraction }
    : NOT_A_NUMBER;
}
