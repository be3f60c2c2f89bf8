import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { WebSocketServer } from 'ws';

import type { Ledger } from '../ledger';
import { answer } from './answer';
import { stateMethods } from './state-methods';
import { serveSubscriptions } from './subscriptions';
import { transactionMethods } from './transaction-methods';

const MAX_REQUEST_BYTES = 256 * 1024;
const KEEP_ALIVE_MS = 60_000;

/** Solana's JSON-RPC on loopback, with its subscriptions on the same port. */
export async function serveRpc(
  ledger: Ledger,
  port: number,
): Promise<{ url: string; close(): Promise<void> }> {
  const methods = { ...stateMethods(ledger), ...transactionMethods(ledger) };
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    // A web page cannot send this content type to another origin without a permission that is never given.
    if (request.method !== 'POST' || !request.headers['content-type']?.startsWith('application/json')) {
      response.writeHead(415).end('POST application/json');
    } else if (!(Number(request.headers['content-length']) <= MAX_REQUEST_BYTES)) {
      response
        .writeHead(413, { connection: 'close' })
        .end(`State a length of at most ${MAX_REQUEST_BYTES} bytes`);
    } else {
      text(request).then(
        (body) => response.writeHead(200, { 'content-type': 'application/json' }).end(answer(methods, body)),
        () => response.destroy(),
      );
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const sockets = new WebSocketServer({ server, maxPayload: MAX_REQUEST_BYTES });
  sockets.on('connection', (socket) => serveSubscriptions(ledger, socket));

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      for (const socket of sockets.clients) socket.terminate();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
