import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { hidePost } from '@server/posts/moderation';

import {
  ETH,
  idsOf,
  itemsOf,
  ONE,
  post,
  startSocialServer,
  STOCK,
  TWO,
  USDC,
  type SocialServer,
} from './social-fixture';

const FAMILY = '👨‍👩‍👧‍👦';
const MINUTE_MS = 60_000;

let server: SocialServer;
beforeAll(async () => void (server = await startSocialServer()));
afterAll(() => server.stop());

const reread = async (viewer, { id }) => (await viewer.api.get(`/posts/${id}`)).body;

describe('writing a post', () => {
  it('takes 500 family emoji and refuses 501', async () => {
    const author = await server.createUser();
    expect((await post(author, FAMILY.repeat(500))).text).toBe(FAMILY.repeat(500));
    const refused = await author.api.post('/posts', { text: FAMILY.repeat(501) });
    expect(refused.status).toBe(400);
    expect(refused.body.error.message).toMatch(/at most 500 characters, and this has 501/);
  });

  it.each(['', '  \n\t ', '\u200b\u2800\u3164', '\u202e\u0007'])(
    'refuses %j, which shows nothing',
    async (text) => {
      const { status, body } = await (await server.createUser()).api.post('/posts', { text });
      expect([status, body.error.message]).toEqual([400, 'A post cannot be empty.']);
    },
  );

  it('keeps markup and quotes as written, and drops controls and direction overrides', async () => {
    const { text } = await post(await server.createUser(), ` <b>"it's"</b>\r\n\u202egpj.exe\u0007 `);
    expect(text).toBe(`<b>"it's"</b>\ngpj.exe`);
  });

  it('refuses an unknown token and a tokenized stock', async () => {
    const author = await server.createUser();
    for (const tokenId of ['base:0x9999999999999999999999999999999999999999', STOCK]) {
      expect((await author.api.post('/posts', { text: 'Look', tokenId })).body.error).toBeDefined();
      expect((await author.api.get(`/tokens/${tokenId}/posts`)).body.error).toBeDefined();
    }
    expect(await itemsOf(author, `/users/${author.id}/posts`)).toEqual([]);
  });

  it('posts once however many retries race, and says when a retry was edited', async () => {
    const author = await server.createUser();
    const send = (text) => author.api.post('/posts', { text }, { 'idempotency-key': 'one-draft' });
    const replies = await Promise.all([send('Once'), send('Once'), send('Once')]);
    expect(new Set(replies.map((reply) => reply.body.id))).toEqual(
      new Set(await idsOf(author, `/users/${author.id}/posts`)),
    );
    expect((await send('Once, edited')).body.error.code).toBe('already_posted');
    expect((await author.api.get(`/users/${author.id}`)).body.postCount).toBe(1);
  });

  it('allows a burst of 20 posts and refuses the next', async () => {
    const author = await server.createUser();
    for (let count = 0; count < 20; count++) await post(author, `Post ${count}`);
    expect((await author.api.post('/posts', { text: 'One more' })).status).toBe(429);
  });

  it('lets only the author delete it', async () => {
    const [author, other] = [await server.createUser(), await server.createUser()];
    const { id } = await post(author, 'Soon gone');
    expect((await other.api.delete(`/posts/${id}`)).status).toBe(404);
    expect((await author.api.delete(`/posts/${id}`)).status).toBe(204);
    expect(await idsOf(other, '/feed')).not.toContain(id);
    expect((await other.api.get(`/users/${author.id}`)).body.postCount).toBe(0);
  });

  it('links a handle to whoever had it then, and never to its next owner', async () => {
    const [author, named] = [await server.createUser(), await server.createUser({ handle: 'named' })];
    const made = await post(author, 'Ask @Named, not @nobody_here or me@named.example');
    expect(made.mentions).toEqual([{ handle: 'named', userId: named.id }]);
    await named.api.patch('/me', { handle: 'renamed' });
    await server.createUser({ handle: 'named' });
    expect((await reread(author, made)).mentions).toEqual([]);
  });

  it('reads "Removed" to others once a moderator hides it', async () => {
    const [author, other] = [await server.createUser(), await server.createUser()];
    const made = await post(author, 'A scam', { tokenId: ONE, stance: 'bullish' });
    await hidePost(server.db, made.id);
    expect(await reread(other, made)).toMatchObject({
      hidden: true,
      text: 'Removed',
      token: null,
      stance: null,
    });
    expect(await reread(author, made)).toMatchObject({ hidden: true, text: 'A scam' });
    expect((await server.page(`/p/${author.id}`)).text).not.toContain('A scam');
  });
});

describe('how a post has aged', () => {
  it('shows the price when posted and the change since, and never zero for unknown', async () => {
    const author = await server.createUser();
    server.setPrice(ONE, '0.000002');
    const made = await post(author, 'Cheap', { tokenId: ONE });
    server.setPrice(ONE, '0.0000015');
    expect(await reread(author, made)).toMatchObject({
      priceThenUsd: '0.000002',
      changeSince: '-25',
      token: { networkId: 'base' },
    });
    server.setPrice(ONE, null);
    expect(await reread(author, made)).toMatchObject({ priceThenUsd: '0.000002', changeSince: null });
    expect((await post(author, 'Unpriced', { tokenId: ONE })).priceThenUsd).toBeNull();
  });

  it('takes the holding from the chain, whatever the author claims', async () => {
    const author = await server.createUser({ activityPublic: true });
    server.setPrice(ONE, '2');
    const heldWhen = async () =>
      (await post(author, 'I hold it', { tokenId: ONE, position: { held: true } })).position.held;
    expect(await heldWhen()).toBe(false);
    server.setBalance(author, ONE, '0.000001');
    expect(await heldWhen()).toBe(false);
    server.setBalance(author, ONE, '5');
    expect(await heldWhen()).toBe(true);
    server.node.isDown = true;
    expect(await heldWhen().finally(() => (server.node.isDown = false))).toBeNull();
  });

  it('says sold only for a later, confirmed swap out of that token', async () => {
    const author = await server.createUser({ activityPublic: true });
    server.setBalance(author, ONE, '5');
    await server.settle(author, ONE, USDC);
    const made = await post(author, 'Still in', { tokenId: ONE });
    await server.settle(author, ONE, USDC, { status: 'failed' });
    await server.settle(author, TWO, USDC);
    expect((await reread(author, made)).position).toEqual({ held: true, since: null });
    await server.settle(author, ONE, USDC);
    expect((await reread(author, made)).position).toEqual({ held: true, since: 'sold' });
  });

  it('notices a holding that left outside the app, but not network costs or a node that is down', async () => {
    const author = await server.createUser({ activityPublic: true });
    server.setBalance(author, ONE, '5');
    server.setBalance(author, ETH, '1');
    const [token, native] = [
      await post(author, 'In', { tokenId: ONE }),
      await post(author, 'In', { tokenId: ETH }),
    ];
    const recheck = async () => {
      server.clock.advance(2 * MINUTE_MS);
      await server.runJob('recheck-holdings');
      return [(await reread(author, token)).position.since, (await reread(author, native)).position.since];
    };
    server.setBalance(author, ONE, '4');
    server.setBalance(author, ETH, '0.99');
    server.node.isDown = true;
    expect(await recheck().finally(() => (server.node.isDown = false))).toEqual([null, null]);
    expect(await recheck()).toEqual(['reduced', null]);
  });
});

describe('activity', () => {
  it('is a swap into a token other than USDC, with no amount, address or hash', async () => {
    const buyer = await server.createUser({ activityPublic: true });
    await server.settle(buyer, ONE, USDC);
    await server.settle(buyer, USDC, ETH, { purpose: 'gas' });
    await server.settle(buyer, USDC, TWO);
    const buys = await itemsOf(await server.createUser(), `/users/${buyer.id}/buys`);
    expect(buys).toMatchObject([{ kind: 'buy', tokenId: TWO }]);
    expect(JSON.stringify(buys)).not.toMatch(new RegExp(`987654|feedface|${buyer.addresses.evm}`, 'i'));
  });

  it('vanishes everywhere, with the position, once it is turned off', async () => {
    const [buyer, reader] = [await server.createUser({ activityPublic: true }), await server.createUser()];
    await reader.api.put(`/users/${buyer.id}/follow`);
    server.setBalance(buyer, TWO, '5');
    await post(buyer, 'Mine', { tokenId: TWO });
    await server.settle(buyer, USDC, TWO);
    const paths = [
      '/feed?scope=everyone',
      '/feed?scope=following',
      `/tokens/${TWO}/posts`,
      `/users/${buyer.id}/posts`,
      `/users/${buyer.id}/buys`,
    ];
    const exposed = () =>
      Promise.all([
        ...paths.map(async (path) =>
          (await itemsOf(reader, path)).some(
            (item) => item.authorId === buyer.id && (item.kind === 'buy' || item.position),
          ),
        ),
        server.page(`/p/${buyer.id}`).then(({ text }) => /Bought|when posting/.test(text)),
      ]);
    expect(await exposed()).toEqual(Array(6).fill(true));
    await buyer.api.patch('/me', { activityPublic: false });
    expect(await exposed()).toEqual(Array(6).fill(false));
    expect((await server.page(`/p/${buyer.id}`)).text).toContain('Position not shared');
  });
});

describe('the week’s split', () => {
  it('gives each author one vote: their latest stance that still stands', async () => {
    server.clock.advance(8 * 24 * 60 * MINUTE_MS);
    const [loud, quiet] = [await server.createUser(), await server.createUser()];
    const split = async () => (await quiet.api.get(`/tokens/${TWO}/stances`)).body;
    for (const text of ['Up', 'Up!', 'Up!!']) await post(loud, text, { tokenId: TWO, stance: 'bullish' });
    await post(quiet, 'Down', { tokenId: TWO, stance: 'bearish' });
    await post(quiet, 'No stance', { tokenId: TWO });
    expect(await split()).toEqual({ bullish: 1, bearish: 1, neutral: 0 });

    const turned = await post(loud, 'Down after all', { tokenId: TWO, stance: 'bearish' });
    expect(await split()).toEqual({ bullish: 0, bearish: 2, neutral: 0 });
    await loud.api.delete(`/posts/${turned.id}`);
    expect(await split()).toEqual({ bullish: 1, bearish: 1, neutral: 0 });

    server.clock.advance(7 * 24 * 60 * MINUTE_MS + MINUTE_MS);
    expect(await split()).toEqual({ bullish: 0, bearish: 0, neutral: 0 });
  });
});
