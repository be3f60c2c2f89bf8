import { expect, it } from 'vitest';

import { usdcIdOf } from '@core/token-id';

import { byId, openPage, sandbox } from '../../support/browser';
import { outsideSolanaWallet } from '../../support/solana-client';

it('11. shows cached balances and the offline banner in airplane mode, with Swap disabled', async () => {
  const user = await sandbox.createUser();
  await user.fund(usdcIdOf('base'), '250');
  const page = await openPage('/trade', { user });
  await expect.poll(() => byId(page, 'total-balance').textContent()).toBe('$250.00');

  await page.context().setOffline(true);
  await byId(page, 'offline-banner').waitFor();
  await byId(page, 'open-wallet').click();
  expect(await byId(page, 'balances-base').textContent()).toContain('250.00 USDC');
  expect(await byId(page, 'last-updated').textContent()).toMatch(/^Last updated .*\d\d:\d\d$/);
  expect(await byId(page, 'wallet-swap').isDisabled()).toBe(true);
  expect(await byId(page, 'wallet-withdraw').isDisabled()).toBe(true);

  await page.context().setOffline(false);
  await expect.poll(() => byId(page, 'wallet-swap').isEnabled()).toBe(true);
});

it('12. shows a confirmed deposit after 5 USDC are sent on Solana from outside the app', async () => {
  const outside = await outsideSolanaWallet((await sandbox.info()).networks.solana.rpcUrl);
  await sandbox.fund(outside.address, 'solana:native', '1');
  await sandbox.fund(outside.address, usdcIdOf('solana'), '20');
  const user = await sandbox.createUser();
  const page = await openPage('/wallet', { user });
  await byId(page, 'wallet-receive').click();
  await byId(page, 'network-solana').click();
  expect(await byId(page, 'receive-warning').textContent()).toContain('Send only USDC on Solana');

  const acknowledged = page.waitForResponse('**/deposits/notices/seen');
  const signature = await outside.sendUsdc(await byId(page, 'receive-address').textContent(), 5_000_000n);
  await page.getByText('Received 5.00 USDC on Solana').waitFor();
  expect((await acknowledged).ok()).toBe(true);

  await byId(page, 'back').click();
  await expect
    .poll(() => byId(page, 'history-row').textContent())
    .toMatch(/Deposit USDC.*Confirmed.*\+5\.00 USDC/);
  await expect.poll(() => byId(page, 'total-balance').textContent()).toBe('$5.00');
  const { items } = (await user.api.get('/trades')).body;
  expect(items).toMatchObject([{ kind: 'deposit', status: 'confirmed', txHash: signature }]);
});
