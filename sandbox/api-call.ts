import type { ErrorBody } from '@core/api/common';

/** The API's own answer to a call that it did not accept. */
export class ApiRefusal extends Error {
  override readonly name = 'ApiRefusal';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** One JSON call, made as any outside client would make it. */
export async function callApi<Reply>(
  url: string,
  method: string,
  body?: object,
  sessionToken?: string,
): Promise<Reply> {
  const response = await fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
    },
    ...(body && { body: JSON.stringify(body) }),
  });
  const reply: unknown = response.status === 204 ? undefined : await response.json();
  if (response.ok) return reply as Reply;
  const { error } = reply as ErrorBody;
  throw new ApiRefusal(response.status, error.code, error.message);
}
