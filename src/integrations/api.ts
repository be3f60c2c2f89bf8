import type { ErrorBody } from '@core/api/common';
import { randomUUID } from 'expo-crypto';

import { SERVER_ORIGIN } from '@/config/server-origin';

import { ApiFailure, timedOut, unreachable } from './api-failure';
import { noteServerAnswered, probeServer } from './connection';
import { noteServerTime } from './server-clock';
import { refuseToken, useSession } from './session';

const TIMEOUT_MS = 15_000;

export type QueryParams = Readonly<Record<string, string | number | boolean | null | undefined>>;

export interface RequestOptions {
  readonly query?: QueryParams | undefined;
  readonly signal?: AbortSignal;
  /** Send the same key with a retry, and the server acts once. */
  readonly idempotencyKey?: string;
  readonly timeoutMs?: number;
}

export const newRetryKey = (): string => randomUUID();

/** The whole address of a path on the server, such as a logo's. A whole address is left as it is. */
export function serverUrl(path: string, query: QueryParams = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return `${path.startsWith('/') ? SERVER_ORIGIN : ''}${path}${pairs.length ? '?' : ''}${pairs.join('&')}`;
}

function encodeBody(body: unknown): { content: BodyInit | null; headers: Record<string, string> } {
  if (body === undefined) return { content: null, headers: {} };
  if (body instanceof Blob) return { content: body, headers: { 'Content-Type': body.type } };
  return { content: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

async function request<Result>(
  method: string,
  path: string,
  body: unknown,
  { query, signal, idempotencyKey, timeoutMs = TIMEOUT_MS }: RequestOptions = {},
): Promise<Result> {
  const { token } = useSession.getState();
  const { content, headers } = encodeBody(body);
  if (token) headers.Authorization = `Bearer ${token}`;
  if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;

  const abort = new AbortController();
  const stop = (): void => abort.abort();
  const timer = setTimeout(stop, timeoutMs);
  signal?.addEventListener('abort', stop);
  let response: Response;
  let payload: unknown;
  try {
    const url = serverUrl(`/api${path}`, query);
    response = await fetch(url, { method, headers, body: content, signal: abort.signal });
    noteServerTime(response.headers.get('X-Server-Time'));
    // A page from a proxy or a captive portal fails to parse, and counts as no answer.
    payload = response.status === 204 ? undefined : await response.json();
  } catch (error) {
    if (signal?.aborted) throw error;
    void probeServer();
    throw abort.signal.aborted ? timedOut() : unreachable();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
  }

  noteServerAnswered();
  if (response.ok) return payload as Result;
  if (response.status === 401 && token) refuseToken(token);
  const { error } = payload as Partial<ErrorBody>;
  throw error?.message ? new ApiFailure(error.code, error.message, response.status) : unreachable();
}

const withBody =
  (method: string) =>
  <Result = void>(path: string, body?: unknown, options?: RequestOptions): Promise<Result> =>
    request(method, path, body, options);

/** Calls a path under `/api`. A body goes as JSON, or as it is if it is a Blob. Throws `ApiFailure`. */
export const api = {
  get: <Result>(path: string, options?: RequestOptions): Promise<Result> =>
    request('GET', path, undefined, options),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: withBody('DELETE'),
};
