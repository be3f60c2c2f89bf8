import { expect, it } from 'vitest';

import { formatPrice, formatTokens } from '@core/format';
import { usdcIdOf } from '@core/token-id';

import { byId, openPage, sandbox } from '../support/browser';

const USDC = usdcIdOf('base');
const text = (page, testId) => byId(page, testId).textContent();

it('finds a token by its pasted contract, and loads the chart only then', async () => {
  const [user, degen] = await Promise.all([sandbox.createUser(), sandbox.token('base', 'DEGEN')]);
  const page = await openPage('/trade', { user });
  await byId(page, 'token-search').fill('acme');
  await page.getByText('No token found').waitFor();
  await byId(page, 'token-search').fill(`  ${degen.contractAddress.toUpperCase()} `);
  const chartLoaded = page.waitForRequest(/CandleCanvas/);
  await byId(page, `token-${degen.id}`).click();
  await chartLoaded;

  expect(await text(page, 'token-price')).toBe(formatPrice(degen.priceUsd));
  expect(await text(page, 'sample-history')).toContain('Sample history');
  await page.getByText('Not investment advice').waitFor();
  await byId(page, 'range-1W').click();
  await expect
    .poll(async () => (await byId(page, 'chart').hover(), text(page, 'chart-period')))
    .toMatch(/\d\d:\d\d · sample$/);

  await byId(page, 'token-contract').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(degen.contractAddress);
  await byId(page, 'buy').click();
  await page.waitForURL((url) => url.pathname === '/swap' && url.searchParams.get('to') === degen.id);
});

it('shows the position from a real buy, and its gain after the pools move', async () => {
  const [user, aero] = await Promise.all([sandbox.createUser(), sandbox.token('base', 'AERO')]);
  await user.fund(USDC, '100');
  await user.fund('base:native', '0.01');
  const page = await openPage(`/token/${aero.id}`, { user });
  await page.getByText('You hold no AERO.').waitFor();

  const { amountOut } = await user.trader.swap({ fromTokenId: USDC, toTokenId: aero.id, amountIn: '100' });
  await expect.poll(() => text(page, 'position-amount')).toBe(formatTokens(amountOut, 'AERO'));
  expect(await text(page, 'position-cost')).toBe(formatPrice(String(100 / Number(amountOut))));
  expect(await text(page, 'position-gain')).toMatch(/^-\$1\.\d\d \(-1\.\d\d%\)$/);

  await sandbox.movePrice(aero.id, 10);
  await page.reload();
  expect(await text(page, 'position-gain')).toMatch(/^\+\$8\.\d\d \(\+8\.\d\d%\)$/);
});

it('offers Receive on the right network when the USDC is on another', async () => {
  const user = await sandbox.createUser();
  await user.fund(USDC, '10');
  const page = await openPage('/token/bnb:native', { user });
  expect(await text(page, 'buy-reason')).toBe('Your USDC is on Base. This token needs USDC on BNB Chain.');
  await byId(page, 'buy-way-out').click();
  expect(await text(page, 'receive-warning')).toContain('Send only Binance-pegged USDC on BNB Chain');
  await byId(page, 'receive-copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(user.wallets.evm);
});

it('closes Buy and deposits in a blocked region, and points to Export for a holding', async () => {
  const user = await sandbox.createUser({ countryCode: 'IR' });
  await user.fund('base:native', '0.5');
  const page = await openPage('/token/base:native', { user });
  await expect.poll(() => text(page, 'buy-way-out')).toBe('Export keys');
  expect([await text(page, 'buy-reason'), await byId(page, 'buy').isDisabled()]).toEqual([
    'Not available in your region',
    true,
  ]);
  await page.goto('/receive?network=base');
  await page.getByText('Not available in your region').waitFor();
  expect(await byId(page, 'receive-address').count()).toBe(0);
  await page.goto('/receive?network=base&asset=native');
  expect(await text(page, 'receive-warning')).toContain('Send only ETH on Base');
});

it('announces a deposit made while away once, and keeps balances for a start without the server', async () => {
  const user = await sandbox.createUser();
  await user.fund(USDC, '42');
  await expect.poll(async () => (await user.api.get('/trades')).body.items.length).toBe(1);
  const page = await openPage('/wallet', { user });
  await page.getByText('Received 42.00 USDC on Base').waitFor();
  await expect.poll(() => text(page, 'total-balance')).toBe('$42.00');
  await page.getByLabel('Hide balances').click();
  expect(await text(page, 'balances-base')).not.toContain('42');
  await page.getByLabel('Show balances').click();
  const socket = await user.connect();
  await socket.flush();
  expect(socket.frames.filter(({ type }) => type === 'deposit.confirmed')).toEqual([]);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await byId(page, 'last-updated').waitFor();
  expect(await text(page, 'total-balance')).toBe('$42.00');
});
