import { once } from 'node:events';

import ReconnectingSocket from 'partysocket/ws';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';

it('lets the socket pass on a frame where, as on a phone, there is no MessageEvent', async () => {
  vi.stubGlobal('MessageEvent', undefined);
  await import('@/integrations/message-event');
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 }).on('connection', (peer) =>
    peer.send('hello'),
  );
  await once(server, 'listening');
  const socket = new ReconnectingSocket(`ws://127.0.0.1:${server.address().port}`, [], { WebSocket });
  onTestFinished(() => {
    socket.close();
    server.close();
    vi.unstubAllGlobals();
  });

  const event = await new Promise((resolve) => socket.addEventListener('message', resolve));
  expect(event.data).toBe('hello');
});
