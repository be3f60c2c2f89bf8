import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

type Alter = (method: string, result: unknown) => unknown;

/** Stands between the adapter and the node for one test, noting each request's methods and altering results. */
export async function startRelay(rpcUrl: string) {
  const relay = { url: '', requests: [] as string[][], alter: ((_, result) => result) as Alter };
  const server = createServer(async (request, response) => {
    const calls: { method: string }[] = [JSON.parse(await text(request))].flat();
    relay.requests.push(calls.map(({ method }) => method));
    const headers = { 'content-type': 'application/json' };
    const answer = await fetch(rpcUrl, { method: 'POST', headers, body: JSON.stringify(calls) });
    const replies = ((await answer.json()) as { result: unknown }[]).map((reply, index) => ({
      ...reply,
      result: relay.alter(calls[index]!.method, reply.result),
    }));
    // A node may answer a batch in any order.
    response.writeHead(200, headers).end(JSON.stringify(replies.reverse()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  relay.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return relay;
}
