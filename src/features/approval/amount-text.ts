import { readAmount, writeAmount } from '@core/amount-input';
import { getLocales } from 'expo-localization';

interface Denomination {
  readonly symbol: string;
  readonly decimals: number;
}

const DECIMAL_MARK = getLocales()[0].decimalSeparator ?? '.';

/** On the way to `0.5`, the text is `0` and then `0.`. Neither is a mistake yet. */
const UNFINISHED = /^\s*(0?([.,٫]0*)?)\s*$/;

/** Reads the amount field with this device's decimal mark. `isFinished` is false while the user is in it. */
export function readAmountField(
  text: string,
  token: Denomination | undefined,
  isFinished: boolean,
): { amount: bigint | null; error: string | null } {
  if (!token || text.trim() === '') return { amount: null, error: null };
  const reading = readAmount(text, token, DECIMAL_MARK);
  if (reading.ok) return { amount: reading.amount, error: null };
  return { amount: null, error: isFinished || !UNFINISHED.test(text) ? reading.message : null };
}

export function amountFieldText(amount: bigint, decimals: number): string {
  return writeAmount(amount, decimals, DECIMAL_MARK);
}

/** One of the API's decimal strings, as this device would have it typed. */
export function decimalFieldText(decimal: string): string {
  return decimal.replace('.', DECIMAL_MARK);
}
