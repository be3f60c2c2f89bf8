import sharp from 'sharp';
import { expect, it } from 'vitest';

import { byId, openPage, sandbox } from '../support/browser';

const FAMILY = '👨‍👩‍👧‍👦';
const postsBy = async (user) => (await user.api.get(`/users/${user.id}/posts`)).body.items;

it('counts as the server does, suggests handles, and keeps an abandoned draft', async () => {
  const [user, friend] = [await sandbox.createUser(), await sandbox.createUser()];
  const page = await openPage('/compose', { user });
  const typed = async (text: string) => {
    await byId(page, 'post-input').fill(text);
    return [await byId(page, 'post-counter').textContent(), await byId(page, 'publish').isEnabled()];
  };
  expect(await typed(' \n ')).toEqual(['0/500', false]);
  expect(await typed(FAMILY.repeat(501))).toEqual(['501/500', false]);
  expect(await typed(FAMILY.repeat(500))).toEqual(['500/500', true]);

  await typed(`<b>Ask</b> @${friend.handle.slice(0, -1)}`);
  await byId(page, 'mention-suggestion').click();
  await byId(page, 'back').click();
  await byId(page, 'keep-draft').click();
  await byId(page, 'compose').click();
  await byId(page, 'publish').click();
  await byId(page, 'post-text')
    .filter({ hasText: `<b>Ask</b> @${friend.handle}` })
    .getByRole('link')
    .click();
  await page.waitForURL(`**/u/${friend.id}`);
});

it('keeps the text when the answer is lost, posts once on a retry, and deletes it', async () => {
  const user = await sandbox.createUser();
  const page = await openPage('/compose', { user });
  await page.route('**/api/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await byId(page, 'post-input').fill('Only once');
  await byId(page, 'publish').click();
  await byId(page, 'post-failure').waitFor();
  await page.reload();
  expect(await byId(page, 'post-input').inputValue()).toBe('Only once');
  await byId(page, 'publish').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  expect(await postsBy(user)).toHaveLength(1);

  await byId(page, 'own-profile').getByTestId('post-menu').click();
  await byId(page, 'delete-post').click();
  await byId(page, 'confirm').click();
  await page.getByText('No posts yet').waitFor();
  expect(await postsBy(user)).toEqual([]);
});

it('holds new posts behind the pill without moving the feed, and keeps the feed offline', async () => {
  const [reader, author] = [await sandbox.createUser(), await sandbox.createUser()];
  await reader.api.put(`/users/${author.id}/follow`);
  for (let count = 1; count <= 12; count++) await author.api.post('/posts', { text: `Take ${count}.` });
  const page = await openPage('/feed', { user: reader });
  const reading = page.getByText('Take 4.');
  await page.getByText('Take 12.').hover();
  await page.mouse.wheel(0, 400);
  await expect.poll(async () => (await reading.boundingBox()).y).toBeLessThan(700);

  await page.context().setOffline(true);
  await expect.poll(() => byId(page, 'last-updated').textContent()).toMatch(/^Last updated/);
  expect([await reading.isVisible(), await byId(page, 'compose').isEnabled()]).toEqual([true, false]);
  const before = (await reading.boundingBox()).y - (await byId(page, 'feed').boundingBox()).y;
  await author.api.post('/posts', { text: 'Fresh take.' });
  await page.context().setOffline(false);

  await byId(page, 'new-posts').waitFor();
  await byId(page, 'last-updated').waitFor({ state: 'detached' });
  expect((await reading.boundingBox()).y - (await byId(page, 'feed').boundingBox()).y).toBeCloseTo(before, 0);
  expect(await page.getByText('Fresh take.').count()).toBe(0);
  await byId(page, 'new-posts').click();
  await page.getByText('Fresh take.').waitFor();
});

it('starts with labelled samples to follow, and shows a follow before the server answers', async () => {
  const page = await openPage('/people', { user: await sandbox.createUser() });
  await byId(page, 'people-search').fill('@Sample_Fox');
  await expect
    .poll(() => byId(page, 'person').allTextContents())
    .toEqual([expect.stringMatching(/@sample_foxSample/)]);
  let refuse: () => void;
  const refused = new Promise<void>((resolve) => (refuse = resolve));
  await page.route('**/follow', (route) => refused.then(() => route.abort()));
  await byId(page, 'follow').click();
  await expect.poll(() => byId(page, 'follow').textContent()).toBe('Following');
  refuse();
  await expect.poll(() => byId(page, 'follow').textContent()).toBe('Follow');

  await byId(page, 'person').getByRole('link').click();
  await expect.poll(() => byId(page, 'position').textContent()).toBe('Held when posting · Has sold since');
});

it('edits a profile, asks before dropping changes, and refuses a damaged photo', async () => {
  const [user, other] = [await sandbox.createUser(), await sandbox.createUser()];
  const page = await openPage('/profile', { user });
  await byId(page, 'edit-profile').click();
  const choose = async (buffer: Buffer) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      byId(page, 'choose-photo').click(),
    ]);
    await chooser.setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  };
  await choose(Buffer.from('not a picture'));
  expect(await byId(page, 'photo-error').textContent()).toMatch(/JPEG, PNG/);
  await choose(
    await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  );
  await byId(page, 'remove-photo').waitFor();

  await byId(page, 'display-name').fill('<i>Ada</i>\u202e "A"');
  await byId(page, 'handle').fill(other.handle);
  await byId(page, 'save-profile').click();
  expect(await byId(page, 'handle-error').textContent()).toContain('taken');
  await byId(page, 'back').click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await byId(page, 'handle').fill(user.handle);
  await byId(page, 'save-profile').click();
  await expect.poll(() => byId(page, 'profile-name').textContent()).toBe('<i>Ada</i> "A"');
  await expect.poll(() => byId(page, 'own-profile').locator('img[src*="/avatars/"]').count()).toBe(1);
});

it("filters a token's posts by stance and by people followed", async () => {
  const [reader, bull, bear] = [
    await sandbox.createUser(),
    await sandbox.createUser(),
    await sandbox.createUser(),
  ];
  const { id: tokenId } = await sandbox.token('bnb', 'TWT');
  await bull.api.post('/posts', { text: 'Going up', tokenId, stance: 'bullish' });
  await bear.api.post('/posts', { text: 'Going down', tokenId, stance: 'bearish' });
  await reader.api.put(`/users/${bear.id}/follow`);
  const page = await openPage(`/token/${tokenId}`, { user: reader, viewport: { width: 390, height: 1600 } });
  const shown = () =>
    page
      .getByText(/^Going (up|down)$/)
      .filter({ visible: true })
      .allInnerTexts();

  await expect.poll(shown).toEqual(['Going down', 'Going up']);
  for (const [filter, text] of [
    ['Bullish', 'Going up'],
    ['Following', 'Going down'],
  ]) {
    await page.getByLabel('Filter posts').getByText(filter).click();
    await expect.poll(shown).toEqual([text]);
  }
});
