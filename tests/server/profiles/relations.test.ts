import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { users } from '@server/db/schema/accounts';
import { profileCounts } from '@server/db/schema/social';
import { MAX_FOLLOWING } from '@server/profiles/relations';

import {
  idsOf,
  itemsOf,
  ONE,
  picture,
  post,
  startSocialServer,
  USDC,
  type SocialServer,
} from '../posts/social-fixture';

let server: SocialServer;
beforeAll(async () => void (server = await startSocialServer()));
afterAll(() => server.stop());

const profileOf = async (viewer, person) => (await viewer.api.get(`/users/${person.id}`)).body;
const people = (count: number) =>
  Promise.all(Array.from({ length: count }, () => server.createUser({ activityPublic: true })));

/** Two people who follow each other and a third, each with a post and a buy. */
async function circle() {
  const [one, two, third] = await people(3);
  for (const [person, other] of [
    [one, two],
    [two, one],
  ]) {
    await person.api.put(`/users/${other.id}/follow`);
    await person.api.put(`/users/${third.id}/follow`);
    await third.api.put(`/users/${person.id}/follow`);
    await post(person, 'A take', { tokenId: ONE, stance: 'bullish' });
    await server.settle(person, USDC, ONE);
  }
  await post(third, `Hello @${one.handle} and @${two.handle}`);
  return { one, two, third };
}

/** For every read path, whether it gives the viewer anything of the person. */
async function sightings(viewer, person, third) {
  const paths = [
    '/feed?scope=everyone',
    '/feed?scope=following',
    `/tokens/${ONE}/posts`,
    `/tokens/${ONE}/posts?scope=following&stance=bullish`,
    `/users?q=${person.handle}`,
    ...['', '/posts', '/buys'].map((list) => `/users/${person.id}${list}`),
    ...['followers', 'following'].flatMap((list) => [
      `/users/${third.id}/${list}`,
      `/users/${viewer.id}/${list}`,
    ]),
    `/users/${third.id}/posts`,
  ];
  const seen = await Promise.all(
    paths.map(async (path) => JSON.stringify((await viewer.api.get(path)).body).includes(person.id)),
  );
  return { on: paths.filter((_, index) => seen[index]), off: paths.filter((_, index) => !seen[index]) };
}

describe('following', () => {
  it('counts a follow once, however often it is sent, and lists both sides', async () => {
    const [fan, star] = await people(2);
    await Promise.all([1, 2, 3].map(() => fan.api.put(`/users/${star.id}/follow`)));
    expect(await profileOf(fan, star)).toMatchObject({
      followerCount: 1,
      isFollowing: true,
      followsYou: false,
    });
    expect(await profileOf(star, fan)).toMatchObject({ followingCount: 1, followsYou: true });
    expect(await idsOf(fan, `/users/${star.id}/followers`)).toEqual([fan.id]);
    expect(await idsOf(fan, `/users/${fan.id}/following`)).toEqual([star.id]);
    await Promise.all([1, 2].map(() => fan.api.delete(`/users/${star.id}/follow`)));
    expect(await profileOf(fan, star)).toMatchObject({ followerCount: 0, isFollowing: false });
  });

  it('refuses oneself, however the id is written, and a follow past the limit', async () => {
    const [fan, star] = await people(2);
    for (const action of ['follow', 'block']) {
      expect((await fan.api.put(`/users/${fan.id.toUpperCase()}/${action}`)).body.error.code).toBe(
        'own_account',
      );
    }
    await server.db.insert(profileCounts).values({ userId: fan.id, following: MAX_FOLLOWING });
    expect((await fan.api.put(`/users/${star.id}/follow`)).body.error.code).toBe('follow_limit');
    expect(await idsOf(star, `/users/${star.id}/followers`)).toEqual([]);
  });

  it('leaves no follow behind when it races a block', async () => {
    for (let round = 0; round < 8; round++) {
      const [one, two] = await people(2);
      await Promise.all([
        two.api.put(`/users/${one.id}/follow`),
        one.api.put(`/users/${two.id}/block`),
        one.api.put(`/users/${two.id}/follow`),
      ]);
      await one.api.delete(`/users/${two.id}/block`);
      expect(await profileOf(one, two)).toMatchObject({
        followerCount: 0,
        followingCount: 0,
        isFollowing: false,
        followsYou: false,
      });
    }
  });
});

describe('a block', () => {
  it('hides each from the other on every path, and tells both at once', async () => {
    const { one, two, third } = await circle();
    expect((await sightings(one, two, third)).off).toEqual([]);
    const votes = async () => (await one.api.get(`/tokens/${ONE}/stances`)).body.bullish;
    const votesBefore = await votes();
    const sockets = await Promise.all([one.connect(), two.connect()]);

    await one.api.put(`/users/${two.id}/block`);
    expect((await sockets[0].next('block.changed')).userId).toBe(two.id);
    expect((await sockets[1].next('block.changed')).userId).toBe(one.id);
    expect((await sightings(one, two, third)).on).toEqual([]);
    expect((await sightings(two, one, third)).on).toEqual([]);
    expect(await idsOf(one, '/users?limit=100')).not.toContain(two.id);
    expect(await votes()).toBe(votesBefore - 1);
    expect((await two.api.put(`/users/${one.id}/follow`)).status).toBe(404);
    expect((await post(two, `Hey @${one.handle}`)).mentions).toEqual([]);
    expect((await itemsOf(third, `/users/${two.id}/posts`))[0].mentions).toEqual([]);
    for (const socket of sockets) socket.close();
  });

  it('is told only to the one who made it, who alone can lift it, and the follows stay gone', async () => {
    const { one, two } = await circle();
    await one.api.put(`/users/${two.id}/block`);
    expect((await profileOf(one, two)).error.code).toBe('blocked_by_you');
    expect(await profileOf(two, one)).toEqual(await profileOf(two, { id: crypto.randomUUID() }));
    expect([await idsOf(one, '/me/blocked'), await idsOf(two, '/me/blocked')]).toEqual([[two.id], []]);

    await two.api.delete(`/users/${one.id}/block`);
    expect((await profileOf(two, one)).error).toBeDefined();
    await one.api.delete(`/users/${two.id}/block`);
    expect(await profileOf(one, two)).toMatchObject({
      isFollowing: false,
      followsYou: false,
      followerCount: 1,
      followingCount: 1,
    });
  });
});

it('hides a suspended account on every path', async () => {
  const { one, two, third } = await circle();
  await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, two.id));
  expect((await sightings(one, two, third)).on).toEqual([]);
});

it('keeps no row of a deleted account, and takes it out of other people’s counts', async () => {
  const { one, two, third } = await circle();
  await two.api.put(`/users/${(await server.createUser()).id}/block`);
  await two.api.put('/me/avatar', await picture(8, 8).png().toBuffer(), { 'content-type': 'image/png' });
  await two.api.post('/me/codes', { purpose: 'delete' });
  const [code] = server.mail.at(-1).text.match(/\b\d{6}\b/);
  expect((await two.api.post('/me/deletion', { code })).status).toBe(204);

  expect((await sightings(one, two, third)).on).toEqual([]);
  expect(await profileOf(one, third)).toMatchObject({ followerCount: 1, followingCount: 1 });
  for (const table of ['feed_items', 'votes', 'follows', 'blocks', 'profile_counts', 'avatars']) {
    const rows = await server.db.execute(
      sql`select to_jsonb(t) - 'mentioned_ids' as row from ${sql.identifier(table)} t`,
    );
    expect(JSON.stringify(rows.rows), table).not.toContain(two.id);
  }
});

describe('people search', () => {
  it('matches the start of a handle, then of a name, as people type it', async () => {
    const viewer = await server.createUser();
    const byName = await server.createUser({ displayName: 'Zelda Núñez' });
    const longer = await server.createUser({ handle: 'zelda_2' });
    const exact = await server.createUser({ handle: 'zelda' });
    const find = (text) => idsOf(viewer, `/users?q=${encodeURIComponent(text)}`);
    for (const text of ['zelda', ' @ZELDA ', 'zel\u200bda'])
      expect(await find(text)).toEqual([exact.id, longer.id, byName.id]);
    expect(await find('zelda  nú')).toEqual([byName.id]);
    for (const text of ['%', 'z_lda', "' or 1=1 --", 'zelda\\']) expect(await find(text)).toEqual([]);
  });

  it('suggests the most followed people whom the viewer does not follow', async () => {
    const [viewer, star, ...fans] = await people(6);
    for (const fan of fans) await fan.api.put(`/users/${star.id}/follow`);
    expect((await idsOf(viewer, '/users'))[0]).toBe(star.id);
    await viewer.api.put(`/users/${star.id}/follow`);
    const suggested = await idsOf(viewer, '/users?limit=100');
    expect(suggested.filter((id) => id === star.id || id === viewer.id)).toEqual([]);
  });
});
