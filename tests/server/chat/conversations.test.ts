import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTokenDirectory } from '@server/tokens/directory';

import { conversationOf, idsOf, online, textsOf } from '../../support/chat';
import { startTestServer, type TestServer } from '../../support/server';

const STOCK = {
  networkId: 'base',
  contractAddress: `0x${'11'.repeat(20)}`,
  symbol: 'ACMEx',
  name: 'Sample stock',
  decimals: 18,
  isTokenizedStock: true,
  pools: [],
} as const;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ tokens: createTokenDirectory([STOCK], () => new Date()) });
});
afterAll(() => server.stop());

const person = async () => online(await server.createUser());
async function pair() {
  const [ann, bob] = await Promise.all([person(), person()]);
  return { ann, bob, ...(await conversationOf(ann, bob)) };
}
const unreadOf = async (user) => (await user.api.get('/me/unread')).body.count;

test('gives two people one conversation, listed only once it has a message', async () => {
  const [ann, bob] = await Promise.all([person(), person()]);
  const [one, other] = await Promise.all([conversationOf(ann, bob), conversationOf(bob, ann)]);
  expect(one.id).toBe(other.id);
  expect(idsOf(await bob.api.get('/conversations'))).toEqual([]);
  await ann.say(one.dm, 'Hello');
  expect((await bob.api.get('/conversations')).body.items).toMatchObject([
    { id: one.id, peer: { id: ann.id }, lastMessage: { text: 'Hello' }, unread: true },
  ]);
  expect((await ann.api.post('/conversations', { userId: ann.id.toUpperCase() })).status).toBe(400);
});

test('keeps a conversation from everyone else', async () => {
  const { ann, path, dm } = await pair();
  const stranger = await person();
  const { id } = await ann.say(dm, 'Between us');
  expect((await stranger.api.get(path)).status).toBe(404);
  expect((await stranger.api.get(`${path}/messages`)).status).toBe(404);
  expect((await stranger.api.put(`${path}/read`, { messageId: id })).status).toBe(404);
  expect((await stranger.send(dm, 'Me too')).error.code).toBe('conversation_not_available');
  expect(await stranger.heard()).toEqual([]);
});

test('stays unread until its newest message is read, and a late mark cannot undo that', async () => {
  const { ann, bob, path, dm } = await pair();
  const [first, second] = [await ann.say(dm, 'One'), await ann.say(dm, 'Two')];
  expect([await unreadOf(ann), await unreadOf(bob)]).toEqual([0, 1]);
  for (const [message, unread] of [
    [first, 1],
    [second, 0],
    [first, 0],
  ]) {
    await bob.api.put(`${path}/read`, { messageId: message.id });
    expect(await unreadOf(bob)).toBe(unread);
  }
  await ann.socket.flush();
  expect(ann.socket.frames.map(({ type }) => type)).not.toContain('conversation.read');
});

test('ends a conversation for both sides of a block, unread mark included', async () => {
  const { ann, bob, path, dm } = await pair();
  await bob.say(dm, 'Before');
  await ann.api.put(`/users/${bob.id}/block`);
  for (const [user, other] of [
    [ann, bob],
    [bob, ann],
  ]) {
    expect((await user.send(dm, 'After')).error.code).toBe('conversation_not_available');
    expect((await user.api.post('/conversations', { userId: other.id })).status).toBe(404);
    expect((await user.api.get(`${path}/messages`)).status).toBe(404);
    expect(idsOf(await user.api.get('/conversations'))).toEqual([]);
    expect(await unreadOf(user)).toBe(0);
    expect(await user.heard()).toEqual(['Before']);
  }
});

test('carries 2,000 family emoji, and refuses 2,001 or nothing at all', async () => {
  const { ann, bob, path, dm } = await pair();
  const family = '👨‍👩‍👧‍👦';
  await ann.say(dm, family.repeat(2_000));
  for (const text of [family.repeat(2_001), '', ' \n\u200b'])
    expect((await ann.send(dm, text)).error.code).toBe('invalid_text');
  expect(await bob.heard()).toEqual([family.repeat(2_000)]);
  expect(textsOf(await bob.api.get(`${path}/messages`))).toEqual([family.repeat(2_000)]);
});

test('sends a token card with no words, but never of a stock or an unknown token', async () => {
  const { ann, bob, dm } = await pair();
  expect((await ann.send(dm, 'Look', { tokenId: `base:${STOCK.contractAddress}` })).error.message).toMatch(
    /stock/i,
  );
  expect((await ann.send(dm, 'Look', { tokenId: `base:0x${'22'.repeat(20)}` })).error.message).toMatch(
    /token/i,
  );
  await ann.say(dm, '', { tokenId: 'solana:native' });
  expect((await bob.socket.next('message.new')).message).toMatchObject({
    text: '',
    tokenId: 'solana:native',
  });
});
