import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer, type TestServer } from '../../support/server';
import { connectSocket } from '../../support/socket-client';
import { buildScene, CALLERS, type Scene } from './scene';
import { OPEN_PAGES, ROUTES, SOCKET_EVENTS } from './table';

let server: TestServer;
/** For the calls that change nothing. */
let shared: Scene;

beforeAll(async () => {
  server = await startTestServer({ config: { logLevel: 'silent' } });
  shared = await buildScene(server);
});
afterAll(() => server.stop());

const named = ({ method, path }) => `${method.toUpperCase()} ${path}`;
const byCaller = (results: unknown[]) => Object.fromEntries(CALLERS.map((name, at) => [name, results[at]]));
const fill = (path: string, { ids }: Scene) =>
  path.replace(/(\w+)\/:\w+/g, (_, kind) => `${kind}/${ids[kind] ?? ids.posts}`);

it('has a row for every route and socket event, and the OpenAPI document has every route', async () => {
  const routes = server.areas
    .flatMap((area) => area.routes ?? [])
    .map(named)
    .sort();
  expect(Object.keys(ROUTES).sort()).toEqual(routes);
  const events = server.areas.flatMap((area) => area.socketEvents ?? []).map(({ type }) => type);
  expect(new Set(SOCKET_EVENTS.map(([type]) => type))).toEqual(new Set(events));

  const { paths } = (await server.api.get('/openapi.json')).body;
  const documented = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => named({ method, path: path.replace(/{(\w+)}/g, ':$1') })),
  );
  expect(documented.sort()).toEqual(routes);
});

it.each(Object.entries(ROUTES))('answers %s as the table says', async (call, [expected, body]) => {
  const [method, path] = call.split(' ');
  const scene = method === 'GET' ? shared : await buildScene(server);
  const results = [];
  for (const name of CALLERS) {
    const api = scene.people[name]?.api ?? server.api;
    const { status } = await api.request(method, fill(path, scene), body?.(scene));
    results.push(status < 300 ? 'ok' : status);
  }
  expect(byCaller(results)).toEqual(byCaller(expected));
});

it.each(SOCKET_EVENTS)('answers %s in %s as the table says', async (type, _, expected, data) => {
  const stranger = await connectSocket(server.url);
  stranger.socket.send(JSON.stringify({ type: 'auth', token: 'unknown' }));
  stranger.socket.send(JSON.stringify({ type, ref: '1', data: data(shared) }));
  const results: unknown[] = [await stranger.closed];
  for (const name of CALLERS.slice(1)) {
    const client = await shared.people[name].connect();
    results.push((await client.emit(type, data(shared))).error?.code ?? 'ok');
    client.close();
  }
  expect(byCaller(results)).toEqual(byCaller(expected));
});

it("turns everyone who is not staff away from the console's pages", async () => {
  const pages = server.areas
    .flatMap((area) => area.pages?.routes ?? [])
    .filter(({ method }) => method !== 'ALL');
  const closed = pages.filter((page) => !OPEN_PAGES.includes(named(page)));
  expect(closed.map(named)).toContain('POST /staff/reports/:id');
  for (const page of closed) {
    for (const token of CALLERS.map((name) => shared.people[name]?.token ?? '')) {
      const { status, headers } = await fetch(server.url + fill(page.path, shared), {
        method: page.method,
        redirect: 'manual',
        headers: { origin: server.url, authorization: `Bearer ${token}`, cookie: `staff_session=${token}` },
      });
      expect([401, '/staff/sign-in'], named(page)).toContain(headers.get('location') ?? status);
    }
  }
});
