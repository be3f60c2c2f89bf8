import { DrizzleQueryError } from 'drizzle-orm';

import { scrubText } from '@core/scrub';

const MAX_CAUSES = 5;

/** A failed query's own message lists its parameters, which are users' data. */
function messageOf(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof AggregateError) return error.errors.map(messageOf).join(', ');
  if (!(error instanceof Error)) return String(error);
  return 'shortMessage' in error ? String(error.shortMessage) : error.message;
}

/** An error and its causes in words, without addresses, keys, tokens or the secret parts of URLs. */
export function explainError(error: unknown): string {
  const messages = new Set<string>();
  for (let link = error, depth = 0; link !== undefined && depth < MAX_CAUSES; depth++) {
    messages.add(messageOf(link).replace(/\.$/, ''));
    link = link instanceof Error ? link.cause : undefined;
  }
  return scrubText([...messages].join(': '));
}
