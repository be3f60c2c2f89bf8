import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { MAX_CHANNEL_MEMBERS, MAX_CHANNELS_OWNED } from '@server/chat/limits';
import { channels } from '@server/db/schema/chat';

import { channelOf, idsOf, online, textsOf } from '../../support/chat';
import { startTestServer, type TestServer } from '../../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const person = async () => online(await server.createUser());
async function room() {
  const [owner, ann, bob, outsider] = await Promise.all([person(), person(), person(), person()]);
  return { owner, ann, bob, outsider, channel: await channelOf(owner, [ann, bob]) };
}

test('moves a channel from Discover to Joined and back, counting each member once', async () => {
  const { outsider, channel } = await room();
  const listed = async (scope) =>
    idsOf(await outsider.api.get(`/channels?scope=${scope}`)).includes(channel.id);
  expect([await listed('discover'), await listed('joined')]).toEqual([true, false]);
  await Promise.all([1, 2, 3].map(() => outsider.api.put(`${channel.path}/membership`)));
  expect((await outsider.api.get(channel.path)).body).toMatchObject({ role: 'member', memberCount: 4 });
  expect([await listed('discover'), await listed('joined')]).toEqual([false, true]);
  await Promise.all([1, 2, 3].map(() => outsider.api.delete(`${channel.path}/membership`)));
  expect((await outsider.api.get(channel.path)).body).toMatchObject({ role: null, memberCount: 3 });
});

test('takes a name of 3 to 40 characters, cleaned, and makes one channel for a retried request', async () => {
  const { api } = await server.createUser();
  for (const name of ['ab', ' a\u202e ', 'x'.repeat(41)]) {
    expect((await api.post('/channels', { name })).body.error.code).toBe('invalid_name');
  }
  expect((await api.post('/channels', { name: '👨‍👩‍👧‍👦'.repeat(40) })).status).toBe(201);
  const create = () =>
    api.post('/channels', { name: ' Base\u202e \n traders ' }, { 'Idempotency-Key': 'once' });
  const [first, second] = await Promise.all([create(), create()]);
  expect(first.body).toMatchObject({
    id: second.body.id,
    name: 'Base traders',
    role: 'owner',
    memberCount: 1,
  });
});

test('refuses a channel past the number one may own, and a member past the size', async () => {
  const [owner, late] = await Promise.all([server.createUser(), server.createUser()]);
  const channel = await channelOf(owner);
  for (let made = 1; made < MAX_CHANNELS_OWNED; made++) await channelOf(owner);
  expect((await owner.api.post('/channels', { name: 'One more' })).body.error.code).toBe('too_many_channels');
  await server.db
    .update(channels)
    .set({ memberCount: MAX_CHANNEL_MEMBERS })
    .where(eq(channels.id, channel.id));
  expect((await late.api.put(`${channel.path}/membership`)).body.error.code).toBe('channel_full');
  expect((await late.api.get(channel.path)).body.role).toBeNull();
});

test('lets only the owner post updates, and only members read or chat', async () => {
  const { owner, ann, outsider, channel } = await room();
  expect((await ann.send(channel.updates, 'fake news')).error.code).toBe('not_the_owner');
  expect((await outsider.send(channel.chat, 'let me in')).error.code).toBe('not_a_member');
  await owner.say(channel.updates, 'An update');
  await ann.say(channel.chat, 'A reply');
  expect(await ann.heard()).toEqual(['An update', 'A reply']);
  expect(textsOf(await ann.api.get(`${channel.path}/messages?kind=update`))).toEqual(['An update']);
  expect(textsOf(await ann.api.get(`${channel.path}/messages`))).toEqual(['A reply']);
  expect(await outsider.heard()).toEqual([]);
  expect((await outsider.api.get(`${channel.path}/messages`)).status).toBe(403);
  expect((await owner.api.delete(`${channel.path}/membership`)).body.error.code).toBe('owner_cannot_leave');
  expect((await owner.api.get(channel.path)).body.role).toBe('owner');
});

test("erases a message that the channel's owner deletes, and lets nobody else delete", async () => {
  const { owner, ann, bob, channel } = await room();
  const { id } = await ann.say(channel.chat, 'Send me your keys', { tokenId: 'base:native' });
  const elsewhere = await channelOf(bob);
  expect((await bob.api.delete(`${channel.path}/messages/${id}`)).status).toBe(403);
  expect((await bob.api.delete(`${elsewhere.path}/messages/${id}`)).status).toBe(404);
  expect((await owner.api.delete(`${channel.path}/messages/${id}`)).status).toBe(204);
  expect((await bob.socket.next('message.hidden')).messageId).toBe(id);
  expect((await bob.api.get(`${channel.path}/messages`)).body.items).toMatchObject([
    { id, hidden: true, text: '', tokenId: null },
  ]);
});

test('stops sending to a socket once its user has left or signed out', async () => {
  const { owner, ann, bob, channel } = await room();
  await owner.say(channel.chat, 'before');
  await ann.api.delete(`${channel.path}/membership`);
  await bob.api.delete('/auth/session');
  await owner.say(channel.chat, 'after');
  expect(await ann.heard()).toEqual(['before']);
  expect(await bob.socket.closed).toBe(4401);
  expect(JSON.stringify(bob.socket.frames)).not.toContain('after');
});

test('hides each side of a block from the other, in history and on the socket, until it ends', async () => {
  const { owner, ann, bob, channel } = await room();
  await bob.say(channel.chat, 'old');
  await ann.api.put(`/users/${bob.id}/block`);
  await bob.say(channel.chat, 'from bob');
  await ann.say(channel.chat, 'from ann');
  expect(await ann.heard()).toEqual(['old', 'from ann']);
  expect(await bob.heard()).toEqual(['old', 'from bob']);
  expect(await owner.heard()).toEqual(['old', 'from bob', 'from ann']);
  expect(textsOf(await ann.api.get(`${channel.path}/messages`))).toEqual(['from ann']);
  await ann.api.delete(`/users/${bob.id}/block`);
  expect(textsOf(await ann.api.get(`${channel.path}/messages`))).toEqual(['from ann', 'from bob', 'old']);
});

test('closes a channel to someone who has a block with its owner', async () => {
  const { owner, ann, bob, channel } = await room();
  await owner.api.put(`/users/${ann.id}/block`);
  await bob.say(channel.chat, 'members only');
  expect(await ann.heard()).toEqual([]);
  expect((await ann.send(channel.chat, 'hello')).error.code).toBe('channel_not_available');
  expect((await ann.api.get(`${channel.path}/messages`)).status).toBe(404);
  expect(idsOf(await ann.api.get('/channels'))).toEqual([]);
});

test('links a mention only for those who may see the person', async () => {
  const { owner, ann, bob, outsider, channel } = await room();
  await outsider.api.put(`/users/${bob.id}/block`);
  await owner.say(channel.chat, `Ask @${outsider.handle.toUpperCase()}`);
  const link = [{ handle: outsider.handle, userId: outsider.id }];
  for (const [reader, mentions] of [
    [ann, link],
    [bob, []],
  ] as const) {
    expect((await reader.socket.next('message.new')).message.mentions).toEqual(mentions);
    expect((await reader.api.get(`${channel.path}/messages`)).body.items[0].mentions).toEqual(mentions);
  }
});

test('stores and delivers a message once, however often its id is sent', async () => {
  const { owner, ann, channel } = await room();
  const clientId = randomUUID();
  const devices = await Promise.all([online(ann), online(ann), online(ann)]);
  const acks = await Promise.all(devices.map((device) => device.say(channel.chat, 'once', { clientId })));
  expect(new Set(acks.map(({ id }) => id)).size).toBe(1);
  expect((await ann.send(channel.chat, 'something else', { clientId })).error.code).toBe('client_id_used');
  expect(await owner.heard()).toEqual(['once']);
  expect(textsOf(await owner.api.get(`${channel.path}/messages`))).toEqual(['once']);
});

test('pages through history without a repeat or a gap while others write', async () => {
  const { owner, ann, channel } = await room();
  for (const text of ['1', '2', '3', '4', '5']) await owner.say(channel.chat, text);
  const read = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ann.api.get(`${channel.path}/messages?limit=2&cursor=${cursor}`);
    read.push(...textsOf(page));
    cursor = page.body.next;
    await owner.say(channel.chat, 'newer');
  }
  expect(read).toEqual(['5', '4', '3', '2', '1']);
});
