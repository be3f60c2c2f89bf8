import { format } from 'date-fns/format';
import { subYears } from 'date-fns/subYears';
import { expect, it } from 'vitest';

import { NETWORK_IDS, NETWORKS } from '@core/networks';

import { byId, openPage, uniqueHandle } from '../../support/browser';
import { shownAddresses, signInAs, signUpAs, submitStep } from '../../support/onboarding';

it('1. refuses sign-up for a birth date 17 years ago, with an age message', async () => {
  const page = await openPage('/');
  await signInAs(page, `${uniqueHandle()}@example.com`);
  await submitStep(page, 'birth-date', format(subYears(new Date(), 17), 'yyyy-MM-dd'));
  expect(await byId(page, 'step-error').textContent()).toContain('You must be 18 or older');

  await page.goto('/wallet');
  await submitStep(page, 'birth-date', '1990-01-15');
  expect(await byId(page, 'step-error').textContent()).toContain('You must be 18 or older');
});

it('2. shows a new adult one Solana and one EVM address, and zero balances', async () => {
  const page = await openPage('/');
  const wallets = await signUpAs(page, uniqueHandle());
  expect(wallets.evm).toMatch(/^0x[0-9a-fA-F]{40}$/);
  expect(wallets.solana).toMatch(/^[1-9A-HJ-NP-Za-km-z]{32,44}$/);

  await page.getByRole('tab', { name: 'Trade' }).click();
  await byId(page, 'open-wallet').click();
  expect(await shownAddresses(page)).toEqual(wallets);
  expect(await byId(page, 'total-balance').textContent()).toBe('$0.00');
  for (const id of NETWORK_IDS) {
    expect(await byId(page, `balances-${id}`).textContent()).toContain(
      `0.00 USDC · 0 ${NETWORKS[id].nativeSymbol}`,
    );
  }
});
