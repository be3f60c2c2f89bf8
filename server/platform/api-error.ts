import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** A refusal that reaches the caller as `{ error: { code, message } }`. The message is for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
