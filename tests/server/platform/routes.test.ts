import { desc, eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';

import { pagedSchema, pageQuerySchema } from '@core/api/common';
import { users } from '@server/db/schema/accounts';
import { encodeCursor, pastCursor, toPage } from '@server/platform/cursor';
import { route } from '@server/platform/route';

import { STAFF_EMAIL, startTestServer, type TestServer } from '../../support/server';

const LEVELS = ['public', 'session', 'account', 'member', 'staff'] as const;
const open = { summary: 'For this test', access: 'public' } as const;

const probes = ({ db }) => ({
  routes: [
    ...LEVELS.map((access) => route({ ...open, method: 'get', path: `/level/${access}`, access }, () => {})),
    route(
      {
        ...open,
        method: 'post',
        path: '/echo/:name',
        params: z.object({ name: z.string() }),
        query: z.object({ q: z.string().optional() }),
        body: z.object({ text: z.string() }),
        response: z.object({ text: z.string(), key: z.string().nullable() }),
        status: 201,
      },
      ({ body, idempotencyKey }) => ({ text: body.text, key: idempotencyKey, secret: 'unlisted' }),
    ),
    route(
      { ...open, method: 'get', path: '/rare', rate: { name: 'rare', points: 2, seconds: 60 } },
      () => {},
    ),
    route({ ...open, method: 'get', path: '/broken' }, () => Promise.reject(new Error('inner detail'))),
    route(
      {
        ...open,
        method: 'get',
        path: '/paged',
        query: pageQuerySchema,
        response: pagedSchema(z.object({ id: z.uuid() })),
      },
      async ({ query }) => {
        const rows = await db
          .select()
          .from(users)
          .where(pastCursor(query.cursor, users.createdAt, users.id))
          .orderBy(desc(users.createdAt), desc(users.id))
          .limit(query.limit + 1);
        return toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
      },
    ),
  ],
});

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ extraAreas: [probes], config: { logLevel: 'silent' } });
});
afterAll(() => server.stop());

const statuses = (api) => Promise.all(LEVELS.map(async (level) => (await api.get(`/level/${level}`)).status));

describe('access', () => {
  it.each([
    ['someone part-way through onboarding', { handle: null }, [204, 204, 403, 403, 403]],
    ['a suspended user', { status: 'suspended' }, [204, 204, 204, 403, 403]],
    ['a member', {}, [204, 204, 204, 204, 403]],
    ['staff who never onboarded', { email: STAFF_EMAIL, handle: null }, [204, 204, 403, 403, 204]],
    ['a deleted account', { status: 'deleted' }, [204, 401, 401, 401, 401]],
  ])('admits %s to the right levels', async (_, fields, expected) => {
    expect(await statuses((await server.createUser(fields)).api)).toEqual(expected);
  });

  it('treats a missing, unknown or expired token as signed out', async () => {
    const expired = await server.createUser();
    server.clock.advance(366 * 24 * 3600_000);
    for (const api of [server.api, server.as('unknown'), expired.api]) {
      expect(await statuses(api)).toEqual([204, 401, 401, 401, 401]);
    }
  });
});

describe('input', () => {
  const bytes = (text: string) => Buffer.from(text);

  it('hands over the body and retry key, and answers with the declared fields alone', async () => {
    const reply = await server.api.post('/echo/a', { text: '🚀' }, { 'idempotency-key': 'k1' });
    expect(reply).toMatchObject({ status: 201 });
    expect(reply.body).toEqual({ text: '🚀', key: 'k1' });
    expect(Date.parse(reply.headers.get('x-server-time'))).toBeGreaterThan(
      server.clock.now().getTime() - 60_000,
    );
  });

  it.each([
    ['a missing field', '/echo/a', {}, 400, 'text: is required'],
    ['a wrong type', '/echo/a', { text: 1 }, 400, 'text: '],
    ['a NUL', '/echo/a', { text: 'a\0' }, 400, 'text: '],
    ['half a surrogate pair', '/echo/a', { text: '\ud83d' }, 400, 'text: '],
    ['broken JSON', '/echo/a', bytes('{"text":'), 400, 'body: '],
    ['deep nesting', '/echo/a', bytes(`{"text":${'['.repeat(50_000)}${']'.repeat(50_000)}}`), 400, 'text: '],
    ['broken encoding in the path', '/echo/%E0%A4%A', { text: '' }, 400, 'name: '],
    ['broken encoding in the query', '/echo/a?q=%ff', { text: '' }, 400, 'q: '],
    ['a NUL in the query', '/echo/a?q=%00', { text: '' }, 400, 'q: '],
    ['an oversized body', '/echo/a', { text: 'x'.repeat(200_000) }, 413, 'body: '],
  ])('names the field for %s', async (_, path, body, status, start) => {
    const reply = await server.api.post(path, body);
    expect(reply.status).toBe(status);
    expect(reply.body.error.message.slice(0, start.length)).toBe(start);
  });
});

it('refuses past a rate rule until its window ends', async () => {
  const replies = await Promise.all([1, 2, 3].map(() => server.api.get('/rare')));
  expect(replies.map((reply) => reply.status).sort()).toEqual([204, 204, 429]);
  expect(Number(replies.find((reply) => reply.status === 429).headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await server.api.get('/rare', { 'x-forwarded-for': '203.0.113.9' })).status).toBe(429);
  server.clock.advance(60_000);
  expect((await server.api.get('/rare')).status).toBe(204);
});

it('keeps the cause of a fault from the caller', async () => {
  const reply = await server.api.get('/broken');
  expect(reply.status).toBe(500);
  expect(JSON.stringify(reply.body)).not.toContain('inner detail');
});

describe('cursors', () => {
  it('visits each row once, also when times are equal', async () => {
    for (let count = 0; count < 5; count++) await server.createUser({ handle: null });
    await server.db
      .update(users)
      .set({ createdAt: new Date(0) })
      .where(eq(users.status, 'active'));
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await server.api.get(`/paged?limit=2&cursor=${cursor}`);
      seen.push(...body.items.map((item) => item.id));
      cursor = body.next;
    }
    expect(seen.sort()).toEqual((await server.db.select().from(users)).map((user) => user.id).sort());
  });

  it.each(['!', encodeCursor(['x', 'y']), encodeCursor(['0000-01-01T00:00:00.000Z', crypto.randomUUID()])])(
    'refuses %s',
    async (cursor) => {
      expect((await server.api.get(`/paged?cursor=${cursor}`)).body.error.message).toMatch(/^cursor: /);
    },
  );
});
