import type { WebSocketRoute } from 'playwright-core';
import { expect, it } from 'vitest';

import { byId, openPage, sandbox, screenshot, uniqueHandle } from '../support/browser';
import { conversationOf, online, textsOf } from '../support/chat';

const bubble = (page, text) => byId(page, 'message').filter({ hasText: text });
async function write(page, text) {
  await byId(page, 'message-text').fill(text);
  await byId(page, 'send').click();
}

it('runs a channel: create, discover, join, update, chat, delete and leave', async () => {
  const [ann, bob] = await Promise.all([sandbox.createUser(), sandbox.createUser()]);
  const name = uniqueHandle('Base traders');
  const owner = await openPage('/channels', { user: ann });
  await byId(owner, 'new-channel').click();
  await byId(owner, 'channel-name').fill('ab');
  await byId(owner, 'channel-create').click();
  expect(await byId(owner, 'channel-name-error').textContent()).toContain('at least 3');
  await byId(owner, 'channel-name').fill(name);
  await byId(owner, 'channel-description').fill('What moved overnight, and why it might matter.');
  await screenshot(owner, 'create channel');
  await byId(owner, 'channel-create').click();
  await owner.getByRole('tab', { name: 'Updates' }).click();
  await write(owner, 'Charts at nine, every weekday.');
  await owner.getByRole('tab', { name: 'Chat' }).click();

  const member = await openPage('/channels', { user: bob, viewport: { width: 320, height: 640 } });
  await member.getByRole('tab', { name: 'Discover' }).click();
  await byId(member, 'channel').filter({ hasText: name }).waitFor();
  await screenshot(member, 'channels');
  await byId(member, 'channel').filter({ hasText: name }).click();
  await byId(member, 'join').waitFor();
  await screenshot(member, 'channel before joining');
  await byId(member, 'join').click();
  expect(await byId(member, 'pinned-update').textContent()).toContain('Charts at nine');
  await write(member, 'Free coins on my site');
  await bubble(owner, 'Free coins').getByLabel('Message options').click();
  await owner.getByRole('button', { name: 'Delete' }).click();
  await byId(owner, 'confirm').click();
  await bubble(member, 'Removed').waitFor();
  await write(owner, `No adverts here please, @${bob.handle}. This channel is for charts.`);
  await bubble(member, 'No adverts')
    .getByRole('link', { name: `@${bob.handle}` })
    .waitFor();
  expect(await bubble(member, 'Free coins').count()).toBe(0);
  await screenshot(member, 'channel');

  await member.getByLabel('About this channel').click();
  await byId(member, 'leave').click();
  await byId(member, 'join').waitFor();
  expect(await byId(member, 'message').count()).toBe(0);
});

it('marks a direct message unread, answers with a token card, reports, and clears on a block', async () => {
  const [ann, bob] = await Promise.all([sandbox.createUser(), sandbox.createUser().then(online)]);
  const page = await openPage('/messages', { user: ann });
  await page.getByText('No messages yet').waitFor();
  await bob.say((await conversationOf(bob, ann)).dm, 'What are you watching this week?');
  await page.getByLabel('Messages, 1 unread').waitFor();
  await byId(page, 'unread').waitFor();
  await screenshot(page, 'messages');
  await byId(page, 'conversation').click();
  await page.getByLabel('Add a token').click();
  await page.getByRole('dialog').getByRole('textbox').fill('AERO');
  await page.getByRole('dialog').getByText('AERO', { exact: true }).click();
  await write(page, 'This one');
  expect(await bubble(page, 'This one').getByTestId('token-card').textContent()).toMatch(/AERO.*Base.*\$/);
  await screenshot(page, 'conversation');
  await byId(page, 'back').click();
  await expect.poll(() => byId(page, 'unread').count()).toBe(0);

  await byId(page, 'conversation').click();
  await page.getByLabel('Message options').click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await byId(page, 'report-send').click();
  await byId(page, 'report-sent').waitFor();
  await page.getByRole('button', { name: 'Done' }).click();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('watching this week');

  await bob.api.put(`/users/${ann.id}/block`);
  await page.getByText('This conversation is not available').waitFor();
  expect(await page.getByText('watching this week').count()).toBe(0);
  bob.socket.close();
});

it('keeps a failed send in the composer, never queues it, and refetches after a drop', async () => {
  const [ann, bob] = await Promise.all([sandbox.createUser(), sandbox.createUser().then(online)]);
  const { id, dm, path } = await conversationOf(bob, ann);
  const page = await openPage('/healthz', { user: ann });
  // The line goes dead under the next message, and stays down until the test mends it.
  let line: 'up' | 'failing' | 'down' = 'failing';
  await page.routeWebSocket('**/api/socket', (app: WebSocketRoute) => {
    if (line === 'down') return void app.close();
    const server = app.connectToServer();
    app.onMessage((frame) => {
      if (line === 'up' || !String(frame).includes('message.send')) return server.send(frame);
      line = 'down';
      void app.close();
    });
  });
  await page.goto(`/conversation/${id}`);
  await write(page, 'Lost on the way');
  await expect.poll(() => byId(page, 'composer-notice').textContent()).toContain('Not sent');
  expect(await byId(page, 'send').isDisabled()).toBe(true);
  await bob.say(dm, 'Sent during the drop');
  line = 'up';
  await bubble(page, 'Sent during the drop').waitFor();
  expect(await byId(page, 'message-text').inputValue()).toBe('Lost on the way');
  expect(textsOf(await bob.api.get(`${path}/messages`))).toEqual(['Sent during the drop']);

  await byId(page, 'message-text').press('Enter');
  await bubble(page, 'Lost on the way').waitFor();
  expect(await byId(page, 'message-text').inputValue()).toBe('');
  await byId(page, 'message-text').fill('From the plane');
  await page.context().setOffline(true);
  await page.getByText('You are offline, so messages cannot be sent.').waitFor();
  expect(await byId(page, 'send').isDisabled()).toBe(true);
  bob.socket.close();
});
