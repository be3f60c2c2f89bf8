/** Some JSON-RPC calls and how to read their results. Queries asked together share one round trip. */
export interface Query<Result> {
  readonly calls: readonly (readonly [method: string, ...params: unknown[]])[];
  read(results: readonly unknown[]): Result;
}

type Results<Queries> = {
  -readonly [Index in keyof Queries]: Queries[Index] extends Query<infer Result> ? Result : never;
};

export interface Rpc {
  ask<const Queries extends readonly Query<unknown>[]>(...queries: Queries): Promise<Results<Queries>>;
}

interface Reply {
  readonly id: number | null;
  readonly result?: unknown;
  readonly error?: { readonly code: number; readonly message: string };
}

/** Nothing is retried here: a quote fails at once, and the jobs that matter come round again. */
const TIMEOUT_MS = 5_000;
/** Agave refuses a request of over 50 KiB, which is eleven full `getMultipleAccounts` calls. */
const BATCH = { calls: 50, bytes: 45_000 } as const;

/** The node's refusal of one call. */
class Refusal extends Error {
  constructor(
    method: string,
    readonly reason: NonNullable<Reply['error']>,
  ) {
    super(`The Solana node refused ${method}: ${reason.message}`);
  }
}

export function call<Result>(method: string, ...params: unknown[]): Query<Result> {
  return {
    calls: [[method, ...params]],
    read([result]) {
      if (result instanceof Refusal) throw result;
      return result as Result;
    },
  };
}

/** Null when the node refuses with this code, so that the queries asked with it are still answered. */
export function unlessRefused<Result>(code: number, query: Query<Result>): Query<Result | null> {
  return {
    calls: query.calls,
    read: (results) =>
      results.some((result) => result instanceof Refusal && result.reason.code === code)
        ? null
        : query.read(results),
  };
}

export function mapped<From, To>(query: Query<From>, change: (result: From) => To): Query<To> {
  return { calls: query.calls, read: (results) => change(query.read(results)) };
}

export function all<Result>(queries: readonly Query<Result>[]): Query<Result[]> {
  return {
    calls: queries.flatMap((query) => query.calls),
    read(results) {
      let next = 0;
      return queries.map((query) => query.read(results.slice(next, (next += query.calls.length))));
    },
  };
}

export function chunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function batches(calls: Query<unknown>['calls']): Query<unknown>['calls'][] {
  const found: Query<unknown>['calls'][number][][] = [];
  let bytes = 0;
  for (const each of calls) {
    const size = JSON.stringify(each).length;
    const last = found.at(-1);
    if (last && last.length < BATCH.calls && bytes + size <= BATCH.bytes) {
      last.push(each);
      bytes += size;
    } else {
      found.push([each]);
      bytes = size;
    }
  }
  return found;
}

/** Its errors never hold the URL, which often carries an API key. */
export function createRpc(url: string): Rpc {
  async function send(calls: Query<unknown>['calls']): Promise<unknown[]> {
    const requests = calls.map(([method, ...params], id) => ({ jsonrpc: '2.0', id, method, params }));
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(requests.length === 1 ? requests[0] : requests),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch((error: Error) => {
      throw new Error(
        `The Solana node ${error.name === 'TimeoutError' ? 'did not answer in time' : 'could not be reached'}.`,
      );
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`The Solana node answered with HTTP ${response.status}.`);

    const replies = [JSON.parse(body) as Reply | Reply[]].flat();
    return requests.map(({ id, method }) => {
      // A refusal of the whole batch comes as one error with no id.
      const reply =
        replies.find((each) => each.id === id) ??
        replies.find((each) => each.error && typeof each.id !== 'number');
      if (reply?.error) return new Refusal(method, reply.error);
      if (reply?.result === undefined) throw new Error(`The Solana node did not answer ${method}.`);
      return reply.result;
    });
  }

  return {
    async ask(...queries) {
      const batch = all(queries);
      const results = await Promise.all(batches(batch.calls).map(send));
      return batch.read(results.flat()) as Results<typeof queries>;
    },
  };
}
