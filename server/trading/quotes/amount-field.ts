import { readAmount } from '@core/amount-input';
import type { ListedToken } from '@core/catalogue';

import { ApiError } from '../../platform/api-error';

/** A request's amount in base units, by the same rules as the form. */
export function requireAmount(text: string, token: ListedToken, field: string): bigint {
  const reading = readAmount(text, token, '.');
  if (!reading.ok) throw new ApiError(400, 'invalid_amount', `${field}: ${reading.message}`);
  return reading.amount;
}
