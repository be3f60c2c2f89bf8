import { expect, it } from 'vitest';

import { fromDecimal } from '@core/money';
import { NETWORK_IDS, NETWORKS } from '@core/networks';
import { nativeIdOf, usdcIdOf } from '@core/token-id';

import { byId, isSlideEnabled, openPage, sandbox, slideToApprove } from '../support/browser';
import { approveAndConfirm, usdcOf } from '../support/withdrawal';

it.each(NETWORK_IDS)(
  'withdraws all of it on %s for a user in a blocked region who holds only USDC',
  async (networkId) => {
    const { chainFamily, usdc } = NETWORKS[networkId];
    const [user, friend] = await Promise.all([
      sandbox.createUser({ countryCode: 'KP' }),
      sandbox.createUser(),
    ]);
    await user.fund(usdcIdOf(networkId), '60');
    const page = await openPage(`/withdraw?network=${networkId}`, { user });
    await byId(page, 'destination').fill(` ${friend.wallets[chainFamily]} `);
    await byId(page, 'max').click();

    expect(await byId(page, 'destination-whole').textContent()).toBe(friend.wallets[chainFamily]);
    expect(await byId(page, 'quote-network-cost').textContent()).toMatch(/USDC/);
    expect(await byId(page, 'quote-total').textContent()).toBe('60.00 USDC');
    const shown = await byId(page, 'amount').inputValue();
    if (await byId(page, 'consent').count()) await byId(page, 'consent').click();
    await approveAndConfirm(page);

    await expect.poll(() => usdcOf(friend, networkId)).toBe(shown);
    expect(fromDecimal(shown, usdc.decimals)).toBeLessThan(fromDecimal('60', usdc.decimals));
    await expect.poll(() => usdcOf(user, networkId)).toBe('0');
  },
);

it('takes the amount from a payment link, and restores the form after a rejection', async () => {
  const [user, friend] = await Promise.all([sandbox.createUser(), sandbox.createUser()]);
  await user.fund(usdcIdOf('base'), '30');
  await user.fund(nativeIdOf('base'), '0.01');
  const page = await openPage('/withdraw?network=base', { user });
  const link = `ethereum:${NETWORKS.base.usdc.address}@8453/transfer?address=${friend.wallets.evm}&uint256=2.5e6`;
  await byId(page, 'destination').fill(link);
  expect(await byId(page, 'amount').inputValue()).toBe('2.5');

  await slideToApprove(page);
  expect(await byId(page, 'decoded').textContent()).toContain(`2.50 USDCto ${friend.wallets.evm}`);
  await byId(page, 'reject').click();
  await expect.poll(() => byId(page, 'trade-status').textContent()).toBe('Cancelled');
  await byId(page, 'new-quote').click();
  await approveAndConfirm(page);
  await expect.poll(() => usdcOf(user, 'base')).toBe('27.5');
});

it('refuses the own address, a token contract and more than the balance, each with its reason', async () => {
  const [user, friend] = await Promise.all([sandbox.createUser(), sandbox.createUser()]);
  await user.fund(usdcIdOf('base'), '30');
  await user.fund(nativeIdOf('base'), '0.01');
  const page = await openPage('/withdraw?network=base', { user });
  await byId(page, 'amount').fill('31');

  await byId(page, 'destination').fill(user.wallets.evm.toLowerCase());
  expect(await byId(page, 'destination-error').textContent()).toContain('your own address');
  await byId(page, 'destination').fill((await sandbox.token('base', 'AERO')).contractAddress);
  await expect.poll(() => byId(page, 'destination-error').textContent()).toContain('token contract');
  expect(await byId(page, 'destination-whole').count()).toBe(0);
  await byId(page, 'destination').fill(friend.wallets.evm);
  await expect.poll(() => byId(page, 'slide-reason').textContent()).toBe('You need 1.00 USDC more on Base.');
  expect(await isSlideEnabled(page)).toBe(false);
});
