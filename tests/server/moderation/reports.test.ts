import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { channelOf, conversationOf, idsOf, online, textsOf } from '../../support/chat';
import { STAFF_EMAIL, startTestServer, type TestServer } from '../../support/server';
import { signInStaff } from '../../support/staff';

const HOUR_MS = 3_600_000;

let server: TestServer;
let staff: Awaited<ReturnType<typeof signInStaff>>;
beforeAll(async () => {
  server = await startTestServer();
  staff = await signInStaff(server);
});
afterAll(() => server.stop());

const people = (count: number) =>
  Promise.all(Array.from({ length: count }, async () => online(await server.createUser())));
const report = (user, targetType, targetId, more = {}) =>
  user.api.post('/reports', { targetType, targetId, reason: 'scam', ...more });
const postBy = async (user, text) => (await user.api.post('/posts', { text })).body;
const queue = async () => (await staff.call('')).html;

test('opens a report that is due in 24 hours, once, and keeps its copy from the reporter', async () => {
  const [ann, bob] = await people(2);
  const post = await postBy(bob, 'Double your coins');
  const { status, body } = await report(ann, 'post', post.id, { note: ' Asked for my keys ' });
  expect([status, body.status, body.note]).toEqual([201, 'open', 'Asked for my keys']);
  expect(Date.parse(body.dueAt) - Date.parse(body.createdAt)).toBe(24 * HOUR_MS);
  expect(JSON.stringify(body)).not.toContain('Double your coins');
  expect((await report(ann, 'post', post.id, { note: 'Asked for my keys' })).body.id).toBe(body.id);
  await bob.api.delete(`/posts/${post.id}`);
  expect(await queue()).toContain('Double your coins');
});

test('takes a report only of what the reporter could see, and never of their own', async () => {
  const [ann, bob, stranger] = await people(3);
  const direct = await bob.say((await conversationOf(ann, bob)).dm, 'Private');
  const inChannel = await bob.say((await channelOf(bob, [ann])).chat, 'Members only');
  for (const { id } of [direct, inChannel]) {
    expect((await report(stranger, 'message', id)).status).toBe(404);
    expect((await report(bob, 'message', id)).body.error.code).toBe('own_content');
    expect((await report(ann, 'post', id)).status).toBe(404);
    expect((await report(ann, 'message', id)).status).toBe(201);
  }
});

test('lets both sides of a block report each other', async () => {
  const [ann, bob] = await people(2);
  const { dm } = await conversationOf(ann, bob);
  const written = async (user) => ({
    user: user.id,
    post: (await postBy(user, 'A take')).id,
    message: (await user.say(dm, 'A word')).id,
  });
  const [byAnn, byBob] = [await written(ann), await written(bob)];
  await ann.api.put(`/users/${bob.id}/block`);
  for (const type of ['user', 'post', 'message']) {
    expect([
      (await report(ann, type, byBob[type])).status,
      (await report(bob, type, byAnn[type])).status,
    ]).toEqual([201, 201]);
  }
});

test('hiding a post makes it read Removed, and answers every report of it', async () => {
  const [ann, bob, cat] = await people(3);
  const post = await postBy(bob, 'Guaranteed returns');
  const [first, second] = [await report(ann, 'post', post.id), await report(cat, 'post', post.id)];
  expect((await staff.decide(first.body.id, 'hide')).status).toBe(303);
  const { items } = (await ann.api.get('/feed?scope=everyone')).body;
  expect(items.find(({ id }) => id === post.id)).toMatchObject({ hidden: true, text: 'Removed' });
  expect(await queue()).not.toContain('Guaranteed returns');
  expect((await staff.call(`/reports/${second.body.id}`)).html).toContain(`${STAFF_EMAIL} hid the content`);
  expect((await staff.decide(second.body.id, 'dismiss')).status).toBe(409);
});

test('hiding a message tells its readers, while dismissing leaves one alone', async () => {
  const [ann, bob] = await people(2);
  const { dm, path } = await conversationOf(ann, bob);
  const [harmless, abusive] = [await bob.say(dm, 'Harmless'), await bob.say(dm, 'Abusive')];
  await staff.decide((await report(ann, 'message', harmless.id)).body.id, 'dismiss');
  await staff.decide((await report(ann, 'message', abusive.id)).body.id, 'hide');
  expect((await ann.socket.next('message.hidden')).messageId).toBe(abusive.id);
  expect(textsOf(await ann.api.get(`${path}/messages`))).toEqual(['', 'Harmless']);
  expect((await staff.call('/record')).html).toMatch(/hid the content[^]*dismissed the report/);
});

test('a suspended user stops sending, receiving and being seen at once, until staff lift it', async () => {
  const [ann, bob] = await people(2);
  const channel = await channelOf(ann, [bob]);
  await bob.say(channel.chat, 'Spam');
  await bob.say((await conversationOf(ann, bob)).dm, 'More spam');
  const { id } = (await report(ann, 'user', bob.id)).body;
  expect((await staff.decide(id, 'hide')).status).toBe(409);
  await staff.decide(id, 'suspend');
  await bob.socket.next('account.changed');
  expect((await ann.socket.next('channel.changed')).channelId).toBe(channel.id);
  await ann.say(channel.chat, 'Peace');
  expect(await bob.heard()).toEqual(['Spam', 'More spam']);
  expect((await bob.send(channel.chat, 'Back')).error.code).toBe('account_suspended');
  expect(textsOf(await ann.api.get(`${channel.path}/messages`))).toEqual(['Peace']);
  expect(idsOf(await ann.api.get('/conversations'))).toEqual([]);
  await staff.decide(id, 'reinstate');
  expect((await bob.send(channel.chat, 'Sorry')).error).toBeUndefined();
});

test('shows what users wrote as text, on pages that run no script', async () => {
  const markup = '"><script>alert(1)</script>';
  const [ann, bob] = [
    await server.createUser(),
    await server.createUser({ displayName: markup, bio: markup }),
  ];
  const inChannel = await (await online(bob)).say((await channelOf(bob, [ann], markup)).chat, markup);
  await report(ann, 'user', bob.id, { note: markup });
  await report(ann, 'message', inChannel.id);
  const { html, headers } = await staff.call('');
  expect(html).not.toContain('<script');
  expect(html.split('&lt;script&gt;').length - 1).toBe(6);
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('sorts by deadline, and alerts staff once about overdue reports, trying again if mail is down', async () => {
  const [ann, bob] = await people(2);
  const early = (await report(ann, 'user', bob.id)).body;
  server.clock.advance(2 * HOUR_MS);
  const late = (await report(bob, 'user', ann.id)).body;
  const alerts = async () => (
    await server.runJob('alert-overdue-reports'),
    server.mail.filter(({ subject }) => subject.includes('overdue'))
  );
  expect(await alerts()).toEqual([]);
  expect(await queue()).toMatch(new RegExp(`${early.id}[^]*${late.id}`));
  expect(await queue()).not.toContain('overdue');

  server.clock.advance(23 * HOUR_MS);
  vi.spyOn(server.ctx.mail, 'send').mockRejectedValueOnce(new Error('The mail server is down.'));
  expect(await alerts()).toEqual([]);
  expect(await alerts()).toMatchObject([{ to: STAFF_EMAIL }]);
  expect(await alerts()).toHaveLength(1);
  server.clock.advance(2 * HOUR_MS);
  expect(await alerts()).toHaveLength(2);
  staff = await signInStaff(server);
  expect(await queue()).toMatch(/role="alert">\d+ reports are overdue/);
});
