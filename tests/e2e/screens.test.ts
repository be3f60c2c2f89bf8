import { readdirSync } from 'node:fs';

import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';

import { byId, openPage, sandbox, screenshot, uniqueHandle } from '../support/browser';
import { channelOf, conversationOf, online } from '../support/chat';
import { signInAs } from '../support/onboarding';
import { clippedText, scaleText, seriousAxeFindings } from '../support/screen-faults';

const SIZES = [
  { width: 320, height: 640, scale: 1 },
  { width: 390, height: 844, scale: 2 },
  { width: 390, height: 844, scale: 1 },
];
const VISITOR_ROUTES = ['welcome', 'sign-in', 'onboarding'];
const PLAIN_ROUTES = [
  ...['feed', 'trade', 'channels', 'messages', 'profile'].map((tab) => `(tabs)/${tab}`),
  ...['wallet', 'receive', 'people', 'compose', 'edit-profile', 'blocked'],
  ...['settings', 'export-keys', 'delete-account'],
];

const memberPaths = (ids: Record<string, string> = {}) => ({
  index: '/',
  ...Object.fromEntries(PLAIN_ROUTES.map((route) => [route, `/${route.replace('(tabs)/', '')}`])),
  'token/[id]': `/token/${ids.token}`,
  swap: `/swap?to=${ids.token}`,
  'trades/[id]': `/trades/${ids.trade}`,
  withdraw: '/withdraw?network=base',
  'stuck-withdrawal': `/stuck-withdrawal?id=${ids.trade}`,
  'u/[id]': `/u/${ids.friend}`,
  'follows/[id]': `/follows/${ids.friend}`,
  'p/[id]': `/p/${ids.friend}`,
  'channel/[id]': `/channel/${ids.channel}`,
  'conversation/[id]': `/conversation/${ids.conversation}`,
  '+not-found': '/nowhere',
});

async function seedMember() {
  const [user, friend] = await Promise.all([sandbox.createUser(), sandbox.createUser().then(online)]);
  const [usdc, token] = await Promise.all([sandbox.token('base', 'USDC'), sandbox.token('base', 'DEGEN')]);
  await user.fund(usdc.id, '12345.67');
  await user.fund((await sandbox.token('base', 'ETH')).id, '1');
  const trade = await user.trader.swap({ fromTokenId: usdc.id, toTokenId: token.id, amountIn: '1000' });
  await user.api.put(`/users/${friend.id}/follow`);
  const text = 'Volume has doubled since Monday, and the pool is deeper than it was.';
  await friend.api.post('/posts', { text, tokenId: token.id });
  const channel = await channelOf(friend, [user], uniqueHandle('Morning charts on Base'));
  const conversation = await conversationOf(friend, user);
  for (const thread of [channel.updates, channel.chat, conversation.dm]) await friend.say(thread, text);
  const made = Object.entries({ token, trade, friend, channel, conversation });
  return { user, ids: Object.fromEntries(made.map(([name, { id }]) => [name, id])) };
}

/** Waits until nothing is loading and the screen's text and layout have held still for a few frames. */
async function settle(page: Page) {
  await expect.poll(() => page.getByRole('progressbar', { name: 'Loading' }).count()).toBe(0);
  let last = '';
  const isStill = async () => {
    const before = last;
    last = await page.evaluate(() => document.body.innerText + document.body.innerHTML.length);
    return last === before;
  };
  await expect.poll(isStill, { interval: 150 }).toBe(true);
}

async function faultsOf(page: Page, route: string) {
  const faults: string[] = [];
  for (const { scale, ...viewport } of SIZES) {
    await page.setViewportSize(viewport);
    await settle(page);
    await scaleText(page, scale);
    const size = `${viewport.width} at ${scale * 100}%`;
    await screenshot(page, `screen ${route} ${size}`);
    faults.push(...(await clippedText(page)).map((fault) => `${size}, ${fault}`));
  }
  return [...faults, ...(await seriousAxeFindings(page))].map((fault) => `${route}: ${fault}`);
}

it('lists every route', () => {
  const files = readdirSync('app', { recursive: true, encoding: 'utf8' }).filter((file) =>
    /(?<!_layout)\.tsx$/.test(file),
  );
  const routes = [...VISITOR_ROUTES, ...Object.keys(memberPaths())];
  expect(routes.map((route) => `${route}.tsx`).sort()).toEqual(files.sort());
});

it('shows a visitor whole and accessible screens', async () => {
  const page = await openPage('/welcome', { reducedMotion: 'reduce' });
  await byId(page, 'get-started').waitFor();
  const faults = await faultsOf(page, 'welcome');
  await byId(page, 'get-started').click();
  await byId(page, 'email').waitFor();
  faults.push(...(await faultsOf(page, 'sign-in')));
  await page.goBack();
  await signInAs(page, `${uniqueHandle()}@example.com`);
  await byId(page, 'birth-date').waitFor();
  expect([...faults, ...(await faultsOf(page, 'onboarding'))]).toEqual([]);
});

it('shows a member whole and accessible screens', { timeout: 300_000 }, async () => {
  const { user, ids } = await seedMember();
  const page = await openPage('/feed', { user, reducedMotion: 'reduce' });
  // The notice of the deposit would cover each header.
  await byId(page, 'toast').waitFor();
  await byId(page, 'toast').waitFor({ state: 'hidden' });
  const faults: string[] = [];
  for (const [route, path] of Object.entries(memberPaths(ids))) {
    await page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    if (route === 'swap') await byId(page, 'amount').fill('1234.56');
    faults.push(...(await faultsOf(page, route)));
  }
  expect(faults).toEqual([]);
});

it.each(['/swap', '/withdraw'])('keeps the form of %s when balances cannot be read', async (path) => {
  const page = await openPage('/export-keys', { user: await sandbox.createUser() });
  await page.route('**/api/balances', (route) => route.abort());
  await page.goto(path);
  await byId(page, 'amount').fill('5');
  await settle(page);
  expect(await byId(page, 'amount').inputValue()).toBe('5');
});
