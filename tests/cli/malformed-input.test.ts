import { request } from 'node:http';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { z } from 'zod';

import { NETWORK_IDS } from '@core/networks';
import { nativeIdOf, usdcIdOf } from '@core/token-id';
import { SANDBOX_STAFF } from '@sandbox/services';

import { startSandbox } from '../support/command';
import { sandboxClient } from '../support/sandbox-client';
import { startTestServer } from '../support/server';
import { temporaryFolder } from '../support/temporary';
import { BROKEN_BODIES, valueFor, type Known } from './hostile-values';

const SAMPLING = { seed: Number(process.env.TEST_SEED ?? 1), numRuns: Number(process.env.TEST_RUNS ?? 20) };

const folder = temporaryFolder();
let running, sandbox, areas, known: Known;

const describeInput = (schema) =>
  schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : { type: 'object' };
const encode = (value) =>
  encodeURIComponent(String(typeof value === 'object' ? JSON.stringify(value) : value).toWellFormed());

/** A user with one of everything, so that ids in requests can be real. */
async function furnishedUser(email?: string) {
  const [user, other] = await Promise.all([sandbox.createUser({ email }), sandbox.createUser()]);
  const made = await Promise.all([
    user.api.post('/posts', { text: 'A post', tokenId: nativeIdOf('base') }),
    user.api.post('/channels', { name: `Of ${user.handle}`, description: '' }),
    user.api.post('/conversations', { userId: other.id }),
    user.api.post('/reports', { targetType: 'user', targetId: other.id, reason: 'spam' }),
    user.api.post('/quotes', { fromTokenId: usdcIdOf('base'), toTokenId: nativeIdOf('base'), amountIn: '1' }),
  ]);
  const ids = [user.id, other.id, crypto.randomUUID(), ...made.flatMap(({ body }) => body?.id ?? [])];
  const tokens = NETWORK_IDS.flatMap((id) => [usdcIdOf(id), nativeIdOf(id)]);
  const byField = {
    ...{ tokenId: tokens, fromTokenId: tokens.slice(0, 4), toTokenId: tokens.slice(0, 4) },
    ...{ amount: ['1', '0.000001'], amountIn: ['1', '0.000001'], to: Object.values(other.wallets) },
    ...{ email: [other.email], code: ['123456'], countryCode: ['US'], publicKey: [user.deviceKey.publicKey] },
  };
  return { user, known: { ids, byField }, tokens };
}

beforeAll(async () => {
  running = await startSandbox(folder.path, {
    NODE_OPTIONS: '--max-old-space-size=512',
    SANDBOX_SAMPLES: 'off',
  });
  sandbox = sandboxClient(running.url);
  const declared = await startTestServer({ config: { logLevel: 'silent' } });
  areas = declared.areas;
  await declared.stop();
});
afterAll(async () => {
  expect(await running.stop()).toBe(0);
  folder.remove();
});

it('answers generated input on every route with no 5xx', async () => {
  const faults = new Set<string>();
  let furnished = await furnishedUser(SANDBOX_STAFF);
  for (const route of areas.flatMap((area) => area.routes ?? [])) {
    if ((await furnished.user.api.get('/me')).body.status !== 'active') furnished = await furnishedUser();
    known = furnished.known;
    const user =
      route.access === 'staff' ? await sandbox.createUser({ email: SANDBOX_STAFF }) : furnished.user;
    const inPath = route.path.startsWith('/tokens') ? { ...known, byField: { id: furnished.tokens } } : known;
    const requests = fc.record({
      params: valueFor(describeInput(route.params), inPath),
      query: valueFor(describeInput(route.query), known),
      body: fc.oneof(
        { arbitrary: valueFor(describeInput(route.body), known), weight: 5 },
        fc.constantFrom(...BROKEN_BODIES),
      ),
      key: fc.constantFrom(null, null, 'same', 'é', 'k'.repeat(500)),
    });
    for (const { params, query, body, key } of fc.sample(requests, SAMPLING)) {
      const search = Object.entries(query).flatMap(([name, value]) =>
        value === undefined ? [] : `${name}=${encode(value)}`,
      );
      const path =
        `${route.path.replace(/:(\w+)/g, (_, name) => encode(params[name]))}?${search.join('&')}`.slice(
          0,
          12_000,
        );
      const headers = {
        ...(key && { 'idempotency-key': key }),
        ...(route.upload && { 'content-type': route.upload[0] }),
      };
      const reply = await user.api.request(
        route.method.toUpperCase(),
        path,
        route.method === 'get' ? undefined : body,
        headers,
      );
      if (reply.status >= 500)
        faults.add(`${route.method} ${path.slice(0, 200)} ${JSON.stringify(body).slice(0, 200)}`);
      if (reply.status >= 400) expect(reply.body.error.message).toBeTruthy();
    }
  }
  expect([...faults], running.output()).toEqual([]);
});

it('answers generated paths and forms on every page with no 5xx', async () => {
  const pages = areas.flatMap((area) => area.pages?.routes ?? []).filter(({ method }) => method !== 'ALL');
  pages.push(
    ...['/sandbox/explorer/base/:hash', '/sandbox/explorer/solana/:hash', '/:any'].map((path) => ({
      method: 'GET',
      path,
    })),
  );
  const faults = [];
  for (const { method, path } of pages) {
    for (const value of fc.sample(valueFor({ type: 'string' }, known), SAMPLING)) {
      const text = encode(value).slice(0, 3_000);
      const url = `${running.url}${path.replace(/:[^/]+/g, text)}?cursor=${text}`;
      const body = method === 'GET' ? undefined : `email=${text}&code=${text}`;
      const response = await fetch(url, { method, body, headers: { origin: running.url } });
      await response.arrayBuffer();
      if (response.status >= 500) faults.push(`${method} ${url.slice(0, 200)}`);
    }
  }
  expect(faults, running.output()).toEqual([]);
});

it('acknowledges generated input on every socket event with no internal error', async () => {
  const { user, known } = await furnishedUser();
  const client = await user.connect();
  for (const event of areas.flatMap((area) => area.socketEvents ?? [])) {
    for (const data of fc.sample(valueFor(describeInput(event.data), known), {
      ...SAMPLING,
      numRuns: 4 * SAMPLING.numRuns,
    })) {
      expect((await client.emit(event.type, data)).error?.code, JSON.stringify(data)).not.toBe('internal');
    }
  }
  for (const bytes of BROKEN_BODIES) {
    client.socket.send(bytes);
    expect((await client.next('ack')).error.code).toBe('invalid_request');
  }
  client.socket.send(Buffer.alloc(1024 * 1024));
  expect(await client.closed).toBe(1009);
});

it.each([
  ['declared', { 'content-length': String(10 ** 10) }],
  ['streamed', {}],
])('refuses a %s body of no end before reading it', async (_, headers) => {
  const upload = request(`${running.url}/api/auth/codes`, { method: 'POST', headers });
  upload.write(Buffer.alloc(200 * 1024, ' '));
  const response: any = await new Promise((resolve, reject) =>
    upload.on('response', resolve).on('error', reject),
  );
  upload.destroy();
  expect(response.statusCode).toBe(413);
});
