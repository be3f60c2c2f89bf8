import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

type Alter = (method: string, result: unknown, params: unknown[]) => unknown;

/** Returned in place of a result, it is sent as the call's error. */
export class Refused {
  constructor(
    readonly code: number,
    readonly message: string,
  ) {}
}

const AGAVE_MAX_REQUEST_BYTES = 50 * 1024;

/** Stands between the adapter and the node for one test, noting each request's methods and altering results. */
export async function startRelay(rpcUrl: string) {
  const relay = { url: '', requests: [] as string[][], alter: ((_, result) => result) as Alter };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    if (body.length > AGAVE_MAX_REQUEST_BYTES) return void response.writeHead(413).end();
    const calls: { method: string; params: unknown[] }[] = [JSON.parse(body)].flat();
    relay.requests.push(calls.map(({ method }) => method));
    const headers = { 'content-type': 'application/json' };
    const answer = await fetch(rpcUrl, { method: 'POST', headers, body: JSON.stringify(calls) });
    const replies = ((await answer.json()) as { result: unknown }[]).map(({ result, ...reply }, index) => {
      const altered = relay.alter(calls[index]!.method, result, calls[index]!.params);
      return altered instanceof Refused ? { ...reply, error: altered } : { ...reply, result: altered };
    });
    // A node may answer a batch in any order.
    response.writeHead(200, headers).end(JSON.stringify(replies.reverse()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  relay.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return relay;
}
