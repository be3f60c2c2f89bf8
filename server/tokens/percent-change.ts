import { toDecimal } from '@core/money';

const PERCENT_DECIMALS = 4;

/** As the API's decimal string. Null when there is nothing to compare with. */
export function percentChange(before: bigint | null, after: bigint): string | null {
  if (!before) return null;
  return toDecimal(((after - before) * 100n * 10n ** BigInt(PERCENT_DECIMALS)) / before, PERCENT_DECIMALS);
}
