export interface Reply<Body = any> {
  status: number;
  body: Body;
  headers: Headers;
}

type HeaderValues = Record<string, string>;

/** Calls the API at `origin`. Paths are below `/api`, and a refusal is returned, not thrown. */
export function apiClient(origin: string, token?: string) {
  async function request(
    method: string,
    path: string,
    body?: unknown,
    headers: HeaderValues = {},
  ): Promise<Reply> {
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof Uint8Array ? new Uint8Array(body) : (JSON.stringify(body) ?? null),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null, headers: response.headers };
  }
  const sender = (method: string) => (path: string, body?: unknown, headers?: HeaderValues) =>
    request(method, path, body, headers);
  return {
    request,
    get: (path: string, headers?: HeaderValues) => request('GET', path, undefined, headers),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
  };
}
