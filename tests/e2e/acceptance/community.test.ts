import { expect, it } from 'vitest';

import { SANDBOX_STAFF } from '@sandbox/services';

import { byId, openPage, sandbox, screenshot } from '../../support/browser';
import { channelOf, online } from '../../support/chat';

it('8. opens a report of a post, due in 24 hours, and lists it in the moderator console', async () => {
  const [reporter, author] = await Promise.all([sandbox.createUser(), sandbox.createUser()]);
  await author.api.post('/posts', { text: 'Send 1 ETH and get <b>2</b> back' });
  await reporter.api.put(`/users/${author.id}/follow`);
  const page = await openPage('/feed', { user: reporter });
  await byId(page, 'post-menu').click();
  await page.getByRole('button', { name: 'Report post' }).click();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await byId(page, 'report-note').fill('A doubling scam');
  await screenshot(page, 'report sheet');
  const answer = page.waitForResponse('**/api/reports');
  await byId(page, 'report-send').click();
  expect(await byId(page, 'report-sent').textContent()).toBe('Reviewed within 24 hours');
  const report = await (await answer).json();
  expect(report.status).toBe('open');
  expect(Date.parse(report.dueAt) - Date.parse(report.createdAt)).toBe(24 * 3_600_000);

  const staff = await openPage('/staff', { viewport: { width: 900, height: 700 } });
  await staff.getByLabel('E-mail address').fill(SANDBOX_STAFF);
  await staff.getByRole('button', { name: 'Send code' }).click();
  await staff.getByLabel('Code').waitFor();
  await staff.getByLabel('Code').fill(await sandbox.codeFor(SANDBOX_STAFF));
  await staff.getByRole('button', { name: 'Sign in' }).click();
  const listed = staff.locator(`[id="${report.id}"]`);
  expect(await listed.textContent()).toMatch(/Due in 24 hours[^]*get <b>2<\/b> back[^]*A doubling scam/);
  await screenshot(staff, 'moderator console');

  await listed.getByRole('button', { name: 'Hide content' }).click();
  await staff.getByText(`${SANDBOX_STAFF} hid the content`).waitFor();
  await page.reload();
  await page.getByText('Removed', { exact: true }).waitFor();
});

it('10. offers a member no way to post in Updates, while chat works', async () => {
  const [owner, member] = await Promise.all([sandbox.createUser().then(online), sandbox.createUser()]);
  const channel = await channelOf(owner, [member]);
  await owner.say(channel.updates, 'Charts at nine tomorrow');
  const page = await openPage(`/channel/${channel.id}`, { user: member });
  await byId(page, 'pinned-update').click();
  await page.getByText(`Only @${owner.handle} posts updates.`).waitFor();
  expect(await byId(page, 'message').textContent()).toContain('Charts at nine tomorrow');
  expect([await byId(page, 'message-text').count(), await byId(page, 'send').count()]).toEqual([0, 0]);

  await page.getByRole('tab', { name: 'Chat' }).click();
  await byId(page, 'message-text').fill('See you then');
  await byId(page, 'send').click();
  await byId(page, 'message').getByText('See you then').waitFor();
  expect(await owner.heard()).toEqual(['Charts at nine tomorrow', 'See you then']);
  owner.socket.close();
});
