import { expect, it } from 'vitest';

import { byId, openPage, sandbox } from '../../support/browser';

it('9. after A blocks B, B cannot open a DM with A, and B’s posts vanish from A’s feed', async () => {
  const [a, b] = [await sandbox.createUser(), await sandbox.createUser()];
  for (const [user, other] of [
    [a, b],
    [b, a],
  ]) {
    await user.api.put(`/users/${other.id}/follow`);
    await user.api.post('/posts', { text: `Written by ${user.handle}` });
  }
  const as = await openPage('/feed', { user: a });
  const bs = await openPage('/feed', { user: b });
  await byId(bs, 'author').click();
  await byId(bs, 'message').waitFor();

  await byId(as, 'post-menu').click();
  await byId(as, 'block').click();
  await byId(as, 'confirm').click();

  // Neither page is reloaded.
  await as.getByText(`Written by ${b.handle}`).waitFor({ state: 'detached' });
  await byId(bs, 'profile-unavailable').waitFor();
  expect(await byId(bs, 'message').count()).toBe(0);
  expect((await b.api.post('/conversations', { userId: a.id })).body.error.code).toBe('user_not_available');
  await byId(bs, 'report-user').waitFor();
  await byId(bs, 'back').click();
  await bs.getByText('Follow people to see their takes').waitFor();
  expect(await as.evaluate(() => JSON.stringify(localStorage))).not.toContain(b.handle);
  expect(await bs.evaluate(() => JSON.stringify(localStorage))).not.toContain(a.handle);

  await as.goto('/blocked');
  await byId(as, 'unblock').click();
  await as.getByText('Nobody is blocked').waitFor();
  await bs.goto(`/u/${a.id}`);
  await byId(bs, 'message').click();
  await bs.waitForURL(/\/conversation\//);
});
