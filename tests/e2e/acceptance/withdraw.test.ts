import { expect, it } from 'vitest';

import { usdcIdOf } from '@core/token-id';

import { byId, dragSlide, isSlideEnabled, openPage, sandbox } from '../../support/browser';
import { approveAndConfirm, usdcOf } from '../../support/withdrawal';

it('6. disables Buy with the region message in a blocked region, where Withdraw still works', async () => {
  const [user, friend] = await Promise.all([sandbox.createUser({ countryCode: 'KP' }), sandbox.createUser()]);
  await user.fund(usdcIdOf('base'), '50');
  const page = await openPage('/token/base:native', { user });
  expect(await byId(page, 'buy-reason').textContent()).toContain('Not available in your region');
  expect(await byId(page, 'buy').isDisabled()).toBe(true);

  await page.goto('/swap?to=base:native');
  await byId(page, 'amount').fill('10');
  expect(await byId(page, 'slide-reason').textContent()).toContain('Not available in your region');
  expect(await isSlideEnabled(page)).toBe(false);

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await byId(page, 'destination').fill(friend.wallets.evm);
  await byId(page, 'amount').fill('20');
  await approveAndConfirm(page);
  await expect.poll(() => usdcOf(friend, 'base')).toBe('20');
});

it('7. shows an invalid-address error for 0x123 on Withdraw, and keeps the slide disabled', async () => {
  const user = await sandbox.createUser();
  await user.fund(usdcIdOf('base'), '50');
  const page = await openPage('/withdraw?network=base', { user });
  await byId(page, 'amount').fill('5');
  await byId(page, 'destination').fill('0x123');

  expect(await byId(page, 'destination-error').textContent()).toContain('Invalid address');
  expect(await isSlideEnabled(page)).toBe(false);
  await dragSlide(page);
  const { body } = await user.api.get('/trades?open=true');
  expect(body.items).toEqual([]);
});
