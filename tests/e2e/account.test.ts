import { privateKeyToAddress } from 'viem/accounts';
import { expect, it } from 'vitest';

import { usdcIdOf } from '@core/token-id';

import { byId, openPage, sandbox, uniqueHandle } from '../support/browser';
import { enterCode, signInAs, submitStep } from '../support/onboarding';

async function openedBy(page, testId) {
  const [opened] = await Promise.all([page.context().waitForEvent('page'), byId(page, testId).click()]);
  return opened;
}

it("enrols a second device on the provider's page, and then exports the keys from it once", async () => {
  const user = await sandbox.createUser();
  const page = await openPage('/export-keys');
  const answers = [];
  page.on('response', (response) => answers.push(response.text().catch(() => '')));
  await signInAs(page, user.email);

  const enrolment = await openedBy(page, 'enrol-device');
  expect(new URL(enrolment.url()).origin).not.toBe(sandbox.url);
  expect(await byId(page, 'send-code').isDisabled()).toBe(true);
  await byId(enrolment, 'enrol-send').click();
  await byId(enrolment, 'enrol-code').waitFor();
  await byId(enrolment, 'enrol-code').fill(await sandbox.codeFor(user.email));
  await byId(enrolment, 'enrol-confirm').click();

  await page.bringToFront();
  await byId(page, 'send-code').click();
  await enterCode(page, user.email);
  const first = await openedBy(page, 'open-export');
  await byId(first, 'export-reveal').click();
  const key = await byId(first, 'key-evm').textContent();
  expect(privateKeyToAddress(key)).toBe(user.wallets.evm);
  expect((await Promise.all(answers)).filter((answer) => answer.includes(key.slice(2)))).toEqual([]);

  await page.bringToFront();
  const second = await openedBy(page, 'open-export');
  const [refusal] = await Promise.all([
    second.waitForResponse((response) => response.request().method() === 'POST'),
    byId(second, 'export-reveal').click(),
  ]);
  expect(refusal.ok()).toBe(false);
});

it('shows values in the chosen currency, and wipes the cached balances at sign-out', async () => {
  const user = await sandbox.createUser();
  await user.fund(usdcIdOf('base'), '108.01');
  const page = await openPage('/settings', { user });
  await byId(page, 'settings-currency').click();
  await page.getByText('Euro').click();
  await expect.poll(() => byId(page, 'settings-currency').textContent()).toContain('EUR');
  await page.goto('/wallet');
  await expect.poll(() => byId(page, 'total-balance').textContent()).toBe('€100.00');
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  expect(await stored()).toContain('108.01');

  await page.goto('/settings');
  await byId(page, 'sign-out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await byId(page, 'get-started').waitFor();
  expect(await stored()).not.toMatch(new RegExp(`108\\.01|${user.wallets.evm}|${user.sessionToken}`));
  await expect.poll(async () => (await user.api.get('/me')).status).toBe(401);
});

it('shows what is left in the wallets before deleting an account', async () => {
  const user = await sandbox.createUser();
  await user.fund(usdcIdOf('bnb'), '12.5');
  const page = await openPage('/delete-account', { user });
  await page.getByText('$12.50').first().waitFor();
  await byId(page, 'send-code').click();
  await enterCode(page, user.email);
  await byId(page, 'code-submit').click();
  await page.getByText('Your account is deleted.').waitFor();
  expect((await fetch(`${sandbox.url}/p/${user.id}`)).status).toBe(404);
});

it('asks for the country when the device reports none', async () => {
  const page = await openPage('/', { locale: 'en' });
  await signInAs(page, `${uniqueHandle()}@example.com`);
  await submitStep(page, 'birth-date', '1990-01-15');
  await byId(page, 'country').click();
  await byId(page, 'country-search').fill('portug');
  await page.getByText('Portugal').click();
  await byId(page, 'country-search').waitFor({ state: 'hidden' });
  expect(await byId(page, 'country').innerText()).toContain('Portugal');
  await byId(page, 'continue').click();
  await byId(page, 'handle').waitFor();
});
