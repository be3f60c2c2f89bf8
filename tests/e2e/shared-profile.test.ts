import { expect, it } from 'vitest';

import { byId, openPage, sandbox, slideToApprove, uniqueHandle } from '../support/browser';
import { signUpAs } from '../support/onboarding';

async function swapInApp(page, amount: string) {
  await byId(page, 'amount').fill(amount);
  await slideToApprove(page);
  await byId(page, 'sign').click();
  await expect.poll(() => byId(page, 'trade-status').textContent()).toMatch(/confirmed/i);
}

it('leads a newcomer from a friend’s link to the same buy, and shows how the take ages', async () => {
  const [usdc, token] = [await sandbox.token('base', 'USDC'), await sandbox.token('base', 'AERO')];
  const fund = async (address: string) => {
    await sandbox.fund(address, usdc.id, '50');
    await sandbox.fund(address, 'base:native', '0.01');
  };
  const ada = await sandbox.createUser({ activityPublic: true });
  await fund(ada.wallets.evm);

  const adas = await openPage(`/swap?to=${token.id}`, { user: ada });
  await swapInApp(adas, '20');
  await byId(adas, 'post-about-it').click();
  await expect.poll(() => byId(adas, 'post-token').textContent()).toMatch(/AERO.*Base/);
  await byId(adas, 'post-input').fill('In on this one.');
  await byId(adas, 'stance-bullish').click();
  await byId(adas, 'publish').click();
  await adas.getByText('Posted', { exact: true }).waitFor();
  await adas.goto('/profile');
  await byId(adas, 'share-profile').click();
  await adas.getByText('Profile link copied').waitFor();
  const link = await adas.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${sandbox.url}/p/${ada.id}`);

  const publicPage = await openPage(link, { javaScriptEnabled: false });
  expect(await publicPage.locator('main').innerText()).toMatch(
    /In on this one\.[^]*Held when posting[^]*Bought AERO/,
  );

  expect(await publicPage.locator('header').innerText()).toContain('Sandbox');

  const bens = await openPage(link);
  await bens.getByRole('link', { name: `Follow @${ada.handle}` }).click();
  await byId(bens, 'get-started').waitFor();
  // A cold start part-way, as when the newcomer leaves to read their e-mail.
  await bens.goto('/');
  const bensWallets = await signUpAs(bens, uniqueHandle());
  await expect.poll(() => bens.url()).toBe(`${sandbox.url}/u/${ada.id}`);
  await Promise.all([
    bens.waitForResponse(/\/follow$/),
    bens.getByRole('button', { name: 'Follow', exact: true }).click(),
  ]);

  await byId(bens, 'back').click();
  await expect.poll(() => byId(bens, 'buy').textContent()).toContain('bought AERO');
  expect(await byId(bens, 'post').textContent()).toMatch(
    /In on this one\..*AERO Base.*Bullish.*Held when posting/,
  );
  await fund(bensWallets.evm);
  await byId(bens, 'post').getByTestId('post-buy').click();
  await swapInApp(bens, '10');
  const session = await bens.evaluate(() => localStorage.getItem('session-token'));
  const { body: trades } = await sandbox.api.get('/trades', { authorization: `Bearer ${session}` });
  expect(trades.items.find((trade) => trade.kind === 'swap').toToken.id).toBe(token.id);

  await adas.goto(`/swap?from=${token.id}`);
  await swapInApp(adas, '1');
  await bens.goto('/feed');
  await expect.poll(() => byId(bens, 'position').textContent()).toBe('Held when posting · Has sold since');

  await adas.goto('/settings');
  await Promise.all([
    adas.waitForResponse((response) => response.request().method() === 'PATCH'),
    byId(adas, 'activity-public').click(),
  ]);
  for (const path of ['/feed', `/u/${ada.id}`]) {
    await bens.goto(path);
    await expect.poll(() => byId(bens, 'position').textContent()).toBe('Position not shared');
    expect(await byId(bens, 'buy').count()).toBe(0);
  }
  await byId(bens, 'profile-buys').click();
  await bens.getByText('Buys are not shared').waitFor();
  await publicPage.reload();
  const shown = await publicPage.locator('main').innerText();
  expect(shown).toContain('Position not shared');
  expect(shown).not.toMatch(/Bought|when posting/);
}, 240_000);

it('opens a shared link in the app as a phone does, and lands on the profile after sign-up', async () => {
  const friend = await sandbox.createUser();
  const page = await openPage('/sandbox');
  // A phone hands the link to the app and never asks the server for its page.
  await page.route('**/p/*', async (route) =>
    route.fulfill({ response: await route.fetch({ url: sandbox.url }) }),
  );
  await page.goto(`/p/${friend.id}`);
  await signUpAs(page, uniqueHandle());
  await expect.poll(() => byId(page, 'profile-handle').textContent()).toBe(`@${friend.handle}`);
  expect(await byId(page, 'follow').isEnabled()).toBe(true);
});
