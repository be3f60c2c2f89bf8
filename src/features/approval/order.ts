import type { Quote } from '@core/api/quotes';
import type { Entered } from '@core/checks/quote-intent';

/** A form's valid input: how to ask for its quote, and what the transactions must then be held to. */
export interface Order {
  readonly path: string;
  readonly body: object;
  /** Typed input waits a moment for the next key. A tap does not. */
  readonly isTyped?: boolean;
  readonly entered: (quote: Quote) => Entered;
}
