import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { feedItems, follows } from '@server/db/schema/social';

import { idsOf, ONE, post, startSocialServer, TWO, type SocialServer } from './social-fixture';

let server: SocialServer;
beforeAll(async () => void (server = await startSocialServer()));
afterAll(() => server.stop());

const ONE_INSTANT = new Date('2026-05-01T12:00:00.000Z');

async function walk(viewer, path: string, limit: number, betweenPages = async () => {}) {
  const ids: string[] = [];
  let cursor = '';
  do {
    const { body } = await viewer.api.get(`${path}&limit=${limit}&cursor=${cursor}`);
    if (body.next) expect(body.items).toHaveLength(limit);
    ids.push(...body.items.map((item) => item.id));
    cursor = body.next;
    await betweenPages();
  } while (cursor);
  return ids;
}

it.each(['/feed?scope=everyone', '/feed?scope=following', `/tokens/${ONE}/posts?`])(
  'pages %s with equal timestamps while others post, and neither repeats nor skips',
  async (path) => {
    await server.db.delete(feedItems);
    const [reader, ...authors] = await Promise.all([1, 2, 3, 4].map(() => server.createUser()));
    for (const author of authors) await reader.api.put(`/users/${author.id}/follow`);
    const add = (count: number) =>
      server.db
        .insert(feedItems)
        .values(
          Array.from({ length: count }, (_, index) => ({
            ...{ kind: 'post', authorId: authors[index % 3].id, text: 'Same instant' },
            ...{ tokenId: ONE, createdAt: ONE_INSTANT },
          })),
        )
        .returning();
    const expected = (await add(47)).map((row) => row.id).reverse();
    expect(await walk(reader, path, 5, async () => void (await add(4)))).toEqual(expected);
  },
);

it('gives the Following feed and its token filters just what a plain filter of everything gives', async () => {
  const reader = await server.createUser();
  const authors = [];
  for (let index = 0; index < 24; index++) {
    authors.push(
      await server.createUser({
        activityPublic: index % 2 === 0,
        status: index % 5 === 0 ? 'suspended' : 'active',
      }),
    );
  }
  const followed = authors.filter((_, index) => index % 7 !== 0);
  await server.db
    .insert(follows)
    .values(followed.map(({ id }) => ({ followerId: reader.id, followeeId: id, createdAt: ONE_INSTANT })));

  const item = fc.record({
    authorId: fc.constantFrom(...authors.map(({ id }) => id)),
    kind: fc.constantFrom('post', 'buy'),
    tokenId: fc.constantFrom(ONE, TWO),
    stance: fc.constantFrom('bullish', 'bearish', null),
    createdAt: fc.constant(ONE_INSTANT),
  });
  const scenario = fc.asyncProperty(
    fc.array(item, { minLength: 1, maxLength: 90, size: 'max' }),
    async (items) => {
      await server.db.delete(feedItems);
      const rows = (await server.db.insert(feedItems).values(items).returning()).reverse();
      const shown = rows.filter((row) => {
        const author = followed.find(({ id }) => id === row.authorId);
        return author?.status === 'active' && (row.kind === 'post' || author.activityPublic);
      });
      const onToken = shown.filter((row) => row.kind === 'post' && row.tokenId === ONE);
      const ids = (list) => list.map((row) => row.id);
      expect(await walk(reader, '/feed?scope=following', 5)).toEqual(ids(shown));
      expect(await walk(reader, `/tokens/${ONE}/posts?scope=following`, 5)).toEqual(ids(onToken));
      expect(await walk(reader, `/tokens/${ONE}/posts?scope=following&stance=bearish`, 5)).toEqual(
        ids(onToken.filter((row) => row.stance === 'bearish')),
      );
    },
  );
  await fc.assert(scenario, { seed: 4, numRuns: 12 });
});

it('reads a page again from its start without what has been posted since', async () => {
  const author = await server.createUser();
  await post(author, 'Being read');
  const { items, start } = (await author.api.get('/feed?limit=3')).body;
  await post(author, 'Newer');
  expect(await idsOf(author, `/feed?limit=3&cursor=${start}`)).toEqual(items.map((item) => item.id));
});

it('filters a token’s posts by stance', async () => {
  await server.db.delete(feedItems);
  const author = await server.createUser();
  const bullish = await post(author, 'Up', { tokenId: ONE, stance: 'bullish' });
  await post(author, 'Down', { tokenId: ONE, stance: 'bearish' });
  await post(author, 'Another token', { tokenId: TWO, stance: 'bullish' });
  expect(await idsOf(author, `/tokens/${ONE}/posts?stance=bullish`)).toEqual([bullish.id]);
});

it('refuses a cursor that it did not hand out', async () => {
  const { status, body } = await (await server.createUser()).api.get('/feed?cursor=page-2');
  expect([status, body.error.message]).toEqual([400, expect.stringContaining('cursor')]);
});
