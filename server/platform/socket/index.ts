import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import { CLOSE_CODES } from './connections';
import { converse, type SocketSetting } from './conversation';

export const MAX_FRAME_BYTES = 128 * 1024;
const HEARTBEAT_MS = 30_000;

/** Serves `/api/socket`, and returns a function that closes every socket. */
export function attachSocket(server: Server, setting: SocketSetting): () => void {
  const sockets = new WebSocketServer({ noServer: true, path: '/api/socket', maxPayload: MAX_FRAME_BYTES });
  const silent = new WeakSet<WebSocket>();

  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      // On a broken or oversized frame, ws closes the socket itself with the fitting code.
      socket.on('error', (error) => setting.ctx.log.debug({ err: error }, 'a socket failed'));
      socket.on('pong', () => silent.delete(socket));
      converse(setting, socket);
    });
  });

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT_MS).unref();

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    for (const socket of sockets.clients) {
      socket.close(CLOSE_CODES.goingAway, 'The server is stopping.');
      socket.terminate();
    }
  };
}
