import { textProblem, type TextLimit } from '@core/text';

import { ApiError } from './api-error';

/** Gives cleaned text back if it is within its limit, and otherwise refuses it, naming the field. */
export function requireText(field: string, text: string, limit: TextLimit): string {
  const problem = textProblem(text, limit);
  if (problem) throw new ApiError(400, `invalid_${field}`, problem);
  return text;
}
