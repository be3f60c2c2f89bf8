import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Call {
  path: string;
  /** The JSON-RPC methods in the request, batched or not. */
  methods: string[];
  body: string;
}

/** An answer to give, or `hang-up` to close the connection with none. */
export type Answer = { status: number; body: string } | 'hang-up';
export type Fault = (call: Call, forward: () => Promise<Answer>) => Promise<Answer> | Answer;

export const isBroadcast = ({ methods }: Call) =>
  methods.includes('eth_sendRawTransaction') || methods.includes('sendTransaction');

type Reply = { result: unknown } | { error: { code: number; message: string } } | undefined;

/** Answers some JSON-RPC calls in the node's place. The others, for which `answer` gives nothing, pass. */
export function answering(answer: (method: string, params: any[]) => Reply): Fault {
  return async ({ body }, forward) => {
    const real = await forward();
    if (real === 'hang-up') return real;
    const calls = [JSON.parse(body)].flat();
    const replies = [JSON.parse(real.body)].flat().map((reply) => {
      const { id, method, params } = calls.find((call) => call.id === reply.id);
      const instead = answer(method, params);
      return instead ? { jsonrpc: '2.0', id, ...instead } : reply;
    });
    return { status: 200, body: JSON.stringify(body.startsWith('[') ? replies : replies[0]) };
  };
}

/** Stands between the server and a node or the provider on loopback. Set `fault` to meddle with calls. */
export async function startFaultProxy(target: string) {
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    const path = request.url ?? '/';
    const forward = async (): Promise<Answer> => {
      const { authorization } = request.headers;
      const reply = await fetch(new URL(path, target), {
        method: request.method ?? 'GET',
        headers: { 'content-type': 'application/json', ...(authorization && { authorization }) },
        body: body || null,
      });
      return { status: reply.status, body: await reply.text() };
    };
    const methods = [...body.matchAll(/"method":"(\w+)"/g)].map(([, method = '']) => method);
    const answer = await Promise.resolve()
      .then(() => (proxy.fault ? proxy.fault({ path, methods, body }, forward) : forward()))
      .catch(() => 'hang-up' as const);
    if (answer === 'hang-up') response.destroy();
    else response.writeHead(answer.status, { 'content-type': 'application/json' }).end(answer.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    fault: null as Fault | null,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
  return proxy;
}
