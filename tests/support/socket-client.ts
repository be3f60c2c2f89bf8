import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

const WAIT_MS = 60_000;

/** Opens the socket. With a token, it resolves once the server has accepted it. */
export async function connectSocket(origin: string, token?: string) {
  const socket = new WebSocket(`${origin.replace(/^http/, 'ws')}/api/socket`);
  /** Every frame received, in order. */
  const frames: any[] = [];
  const taken = new Set();
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.setMaxListeners(0).on('message', (data) => frames.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.on('error', () => undefined);

  /** The oldest matching frame that no earlier call returned, waiting for it if need be. */
  async function next(type: string, matches: (frame: any) => boolean = () => true) {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const frame = frames.find((each) => each.type === type && !taken.has(each) && matches(each));
      if (frame) return (taken.add(frame), frame);
      await Promise.race([
        once(socket, 'message', { signal }),
        closed.then((code) => Promise.reject(new Error(`The socket closed with ${code} before ${type}.`))),
      ]);
    }
  }

  if (token !== undefined) {
    socket.send(JSON.stringify({ type: 'auth', token }));
    await next('ready');
  }
  return {
    socket,
    frames,
    /** Resolves with the close code. */
    closed,
    next,
    /** Sends an event, and resolves with its acknowledgement: `{ data }` or `{ error }`. */
    emit(type: string, data: unknown) {
      const ref = randomUUID();
      socket.send(JSON.stringify({ type, ref, data }));
      return next('ack', (frame) => frame.ref === ref);
    },
    /** Resolves once everything that this server process has sent so far has arrived. */
    async flush() {
      socket.send(JSON.stringify({ type: 'ping' }));
      await next('pong');
    },
    close: () => socket.close(),
  };
}

export type SocketClient = Awaited<ReturnType<typeof connectSocket>>;
