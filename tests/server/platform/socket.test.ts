import { afterAll, beforeAll, expect, it } from 'vitest';
import { z } from 'zod';

import { MAX_SOCKETS_PER_USER } from '@server/platform/socket/connections';
import { socketEvent } from '@server/platform/socket-event';

import { startTestServer, type TestServer } from '../../support/server';
import { connectSocket } from '../../support/socket-client';

const echo = () => ({
  socketEvents: [
    socketEvent(
      {
        type: 'echo',
        summary: 'For this test',
        access: 'member',
        data: z.object({ text: z.string() }),
        response: z.string(),
      },
      async ({ data }) => data.text,
    ),
  ],
});

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ extraAreas: [echo], config: { requestsPerMinute: 100 } });
});
afterAll(() => server.stop());

it.each([
  [{ type: 'auth', token: 'unknown' }, 4401],
  [{ type: 'echo', ref: '1', data: { text: 'a' } }, 1008],
])('closes a socket whose first frame is %j', async (frame, code) => {
  const client = await connectSocket(server.url);
  client.socket.send(JSON.stringify(frame));
  expect(await client.closed).toBe(code);
  expect(client.frames).toEqual([]);
});

it('acknowledges an event, or says which field is wrong', async () => {
  const client = await (await server.createUser()).connect();
  expect((await client.emit('echo', { text: 'hello' })).data).toBe('hello');
  expect((await client.emit('echo', { text: 1 })).error.message).toMatch(/^text: /);
  expect((await client.emit('unknown', {})).error.message).toMatch(/^type: /);
});

it('sends an event to its user alone, and nothing after their session is closed', async () => {
  const [ada, bob] = [await server.createUser(), await server.createUser()];
  const [adas, bobs] = [await ada.connect(), await bob.connect()];
  await server.ctx.events.send([ada.id, ada.id], { type: 'account.changed' });
  await server.ctx.events.disconnect(ada.id, ada.sessionId);
  await server.ctx.events.send([ada.id], { type: 'account.changed' });
  await bobs.flush();
  expect(await adas.closed).toBe(4401);
  expect(adas.frames.map(({ type }) => type)).toEqual(['ready', 'account.changed']);
  expect(bobs.frames.map(({ type }) => type)).toEqual(['ready', 'pong']);
});

it('drops a socket that does not read, and keeps serving one that does', async () => {
  const user = await server.createUser();
  const [slow, quick] = [await user.connect(), await user.connect()];
  slow.socket.pause();
  const count = 100;
  for (let sent = 0; sent < count; sent++) {
    await server.ctx.events.send([user.id], { type: 'bulk', text: 'x'.repeat(400_000) } as never);
    await quick.next('bulk');
  }
  slow.socket.resume();
  expect(await slow.closed).toBe(1006);
  expect(slow.frames.length).toBeLessThan(count);
});

it("closes a user's oldest socket past the limit", async () => {
  const user = await server.createUser();
  const oldest = await user.connect();
  for (let count = 0; count < MAX_SOCKETS_PER_USER; count++) await user.connect();
  expect(await oldest.closed).toBe(1008);
});

it("counts a user's requests and frames against one limit, and nobody else's", async () => {
  const [busy, calm] = [await server.createUser(), await server.createUser()];
  const client = await busy.connect();
  await Promise.all(Array.from({ length: 99 }, () => client.emit('echo', { text: '' })));
  expect((await client.emit('echo', { text: '' })).error.code).toBe('rate_limited');
  expect((await busy.api.get('/config')).status).toBe(429);
  expect((await calm.api.get('/config')).status).toBe(200);
});
