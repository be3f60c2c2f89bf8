import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { channelOf, conversationOf, idsOf, online, textsOf } from '../support/chat';
import { startTestServer, type TestServer } from '../support/server';
import { signInStaff } from '../support/staff';

/** In everything that the leaver is called or writes, so that one search finds whatever is left. */
const MARK = 'zqleaver';
const TOKEN = 'base:native';

let server: TestServer;
let world: Awaited<ReturnType<typeof buildWorld>>;
let before: { paths: string[]; tables: string[] };

async function buildWorld() {
  const leaver = await online(
    await server.createUser({
      handle: MARK,
      email: `${MARK}@example.com`,
      displayName: `${MARK} name`,
      bio: `${MARK} bio`,
      activityPublic: true,
    }),
  );
  const [friend, foe] = [await online(await server.createUser()), await server.createUser()];
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { avatarUrl } = (await leaver.api.put('/me/avatar', picture, { 'content-type': 'image/png' })).body;
  const post = (await leaver.api.post('/posts', { text: `${MARK} take`, tokenId: TOKEN, stance: 'bullish' }))
    .body;
  await leaver.api.put(`/users/${friend.id}/follow`);
  await friend.api.put(`/users/${leaver.id}/follow`);
  await foe.api.put(`/users/${leaver.id}/block`);
  await leaver.api.put(`/users/${foe.id}/block`);
  const [owned, joined] = [
    await channelOf(leaver, [friend], `${MARK} channel`),
    await channelOf(friend, [leaver]),
  ];
  const conversation = await conversationOf(leaver, friend);
  await friend.say(joined.chat, 'Still here');
  for (const thread of [owned.updates, owned.chat, joined.chat]) await leaver.say(thread, `${MARK} words`);
  const message = await leaver.say(conversation.dm, `${MARK} secret`);
  await friend.api.post('/reports', { targetType: 'message', targetId: message.id, reason: 'scam' });
  await friend.api.post('/reports', { targetType: 'user', targetId: leaver.id, reason: 'scam' });
  const ids = [leaver.id, friend.id, post.id, owned.id, joined.id, conversation.id, TOKEN];
  return { leaver, friend, foe, owned, joined, avatarUrl, ids };
}

/** Tries every declared GET with every id, and the public pages, and lists those that show the leaver. */
async function pathsShowingLeaver() {
  const { leaver, friend, foe, ids } = world;
  const declared = server.areas.flatMap((area) => area.routes ?? []).filter(({ method }) => method === 'get');
  const variants = [
    '/feed?scope=everyone',
    '/feed?scope=following',
    `/users?q=${MARK}`,
    '/channels?scope=discover',
    '/channels/:id/messages?kind=update',
  ];
  const paths = [...declared.map(({ path }) => path), ...variants].flatMap((path) =>
    ids.map((id) => `/api${path.replace(/:\w+/, id)}`),
  );
  const showing = [];
  for (const path of new Set([...paths, `/p/${leaver.id}`, `/p/${friend.id}`])) {
    for (const { token } of [friend, foe]) {
      const text = await (
        await fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } })
      ).text();
      if (text.includes(MARK) || (path.startsWith('/api') && text.includes(leaver.id))) showing.push(path);
    }
  }
  return showing;
}

async function tablesHolding(...needles: string[]) {
  const tables: any = await server.db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const { tablename } of tables.rows) {
    const { rows }: any = await server.db.execute(
      sql`select t::text as row from ${sql.identifier(tablename)} t`,
    );
    if (rows.some(({ row }) => needles.some((needle) => row.includes(needle)))) holding.push(tablename);
  }
  return holding;
}

beforeAll(async () => {
  server = await startTestServer();
  world = await buildWorld();
  before = { paths: await pathsShowingLeaver(), tables: await tablesHolding(MARK, world.leaver.id) };
  expect((await fetch(server.url + world.avatarUrl)).status).toBe(200);
  expect((await world.friend.api.get('/me/unread')).body.count).toBe(1);
  await world.leaver.api.post('/me/codes', { purpose: 'delete' });
  const [code] = server.mail.at(-1).text.match(/\d{6}/);
  expect((await world.leaver.api.post('/me/deletion', { code })).status).toBe(204);
});
afterAll(() => server.stop());

test('leaves nothing of the profile or its content on any path', async () => {
  expect(before.paths).toEqual(
    expect.arrayContaining([
      '/api/feed?scope=everyone',
      '/api/conversations',
      '/api/me/blocked',
      `/p/${world.leaver.id}`,
    ]),
  );
  expect(await pathsShowingLeaver()).toEqual([]);
  for (const path of [world.avatarUrl, `/p/${world.leaver.id}/preview.png`])
    expect((await fetch(server.url + path)).status).toBe(404);
  expect((await world.friend.api.get(`/users/${world.friend.id}`)).body).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

test("leaves nothing in any table but the staff's copy, and an empty row for reports to point at", async () => {
  const { id, addresses } = world.leaver;
  expect(before.tables).toEqual(
    expect.arrayContaining(['avatars', 'blocks', 'channels', 'feed_items', 'follows', 'messages', 'votes']),
  );
  expect(await tablesHolding(MARK, addresses.evm, addresses.solana)).toEqual(['reports']);
  expect(await tablesHolding(id)).toEqual(['reports', 'users']);
  const { html } = await (await signInStaff(server)).call('');
  for (const kept of [`${MARK} secret`, `${MARK} bio`, 'data:image/jpeg', 'is deleted'])
    expect(html).toContain(kept);
});

test('closes owned channels, clears unread marks, and tells open apps', async () => {
  const { leaver, friend, owned, joined } = world;
  expect(idsOf(await friend.api.get('/channels'))).toEqual([joined.id]);
  expect((await friend.api.get(joined.path)).body.memberCount).toBe(1);
  expect(textsOf(await friend.api.get(`${joined.path}/messages`))).toEqual(['Still here']);
  expect((await friend.api.get('/me/unread')).body.count).toBe(0);
  await friend.socket.next('conversation.changed');
  for (const { id } of [owned, joined])
    await friend.socket.next('channel.changed', ({ channelId }) => channelId === id);
  await leaver.socket.closed;
});
