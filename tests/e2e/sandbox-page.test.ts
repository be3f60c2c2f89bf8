import { expect, it } from 'vitest';

import { usdcIdOf } from '@core/token-id';

import { openPage, sandbox, screenshot, uniqueHandle } from '../support/browser';

it('sends test funds from the sandbox page, and shows the transfer in the explorer', async () => {
  const address = '0x00000000000000000000000000000000000c0ffe';
  const page = await openPage(`/sandbox?address=${address}&tokenId=${usdcIdOf('base')}`);
  await page.getByLabel('Amount').fill('lots');
  await page.getByRole('button', { name: 'Send test funds' }).click();
  expect(await page.getByRole('alert').textContent()).toContain('amount');

  await page.getByLabel('Amount').fill('250');
  await page.getByRole('button', { name: 'Send test funds' }).click();
  expect(await page.getByRole('status').textContent()).toContain('Sent 250 USDC and 0.1 ETH on Base');
  await screenshot(page, 'sandbox faucet');
  await page.getByRole('link', { name: 'See the transaction' }).click();
  await page.getByRole('heading', { name: 'Transaction on Base' }).waitFor();
  expect((await page.locator('dl').textContent()).toLowerCase()).toContain(address);
});

it('shows a sign-in code in the mailbox, and typed text as text', async () => {
  const email = `${uniqueHandle()}@example.com`;
  await sandbox.api.post('/auth/codes', { email });
  const page = await openPage(`/sandbox?to=${email}`);
  expect(await page.locator('.code').textContent()).toBe(await sandbox.codeFor(email));
  await screenshot(page, 'sandbox mailbox');

  await page.goto(`/sandbox?address=${encodeURIComponent('"><b>bold</b>')}`);
  expect(await page.getByLabel('Wallet address').inputValue()).toBe('"><b>bold</b>');
});
