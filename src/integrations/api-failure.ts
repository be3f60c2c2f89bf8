/** A request that failed, with a message fit to show. */
export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';

  constructor(
    /** The server's code, or `unreachable` or `timeout`. */
    readonly code: string,
    message: string,
    /** The HTTP status, or 0 when there is none. */
    readonly status = 0,
  ) {
    super(message);
  }

  /** The server said no. After any other failure, the request may or may not have taken effect. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500;
  }
}

export const unreachable = (): ApiFailure =>
  new ApiFailure('unreachable', 'The server could not be reached. Check your connection and try again.');

export const timedOut = (): ApiFailure =>
  new ApiFailure('timeout', 'The server took too long to answer. Try again.');

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiFailure && error.code === code;
}

export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  return error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
}
