import { expect, it } from 'vitest';

import { byId, openPage, sandbox } from '../support/browser';

it('opens the tab that a link names, also after a reload', async () => {
  const page = await openPage('/messages', { user: await sandbox.createUser() });
  await page.getByRole('heading', { name: 'Messages', exact: true }).waitFor();
  await page.reload();
  await page.getByRole('heading', { name: 'Messages', exact: true }).waitFor();
  expect(new URL(page.url()).pathname).toBe('/messages');
});

it('sends a signed-out visitor from a tab to Welcome', async () => {
  const page = await openPage('/messages');
  await byId(page, 'get-started').waitFor();
  expect(await byId(page, 'tab-feed').count()).toBe(0);
});
