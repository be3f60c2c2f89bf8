import { expect, it } from 'vitest';

import { byId, isSlideEnabled, screenshot, slideToApprove } from '../../support/browser';
import { expectStatus, fundedSwap, holdReplies, textOf } from '../swapping';

it('3. shows a 1.00 USDC fee on 100 USDC on Base, and the network cost once the quote loads', async () => {
  const { page } = await fundedSwap();
  const release = await holdReplies(page, '**/api/quotes');
  await byId(page, 'amount').fill('100');
  await page.getByLabel('Working out the network cost').waitFor();
  expect([await byId(page, 'quote-network-cost').count(), await isSlideEnabled(page)]).toEqual([0, false]);

  release();
  expect(await textOf(page, 'quote-network-cost')).toMatch(/[1-9]\d* ETH\s+\$0\.\d*[1-9]/);
  expect(await textOf(page, 'quote-fee')).toContain('1.00 USDC');
  expect(await page.getByText('Not investment advice').isVisible()).toBe(true);
  await screenshot(page, 'swap-quote');
});

it("4. disables the slide after 30 s and enables it after a re-quote, whatever the phone's clock says", async () => {
  async function waitOut(minutesOff: number) {
    const { page } = await fundedSwap();
    await page.clock.setSystemTime(Date.now() + minutesOff * 60_000);
    await page.reload();
    const quoted = page.waitForResponse('**/api/quotes');
    await byId(page, 'amount').fill('100');
    const quote = await (await quoted).json();
    await expect.poll(() => isSlideEnabled(page)).toBe(true);

    const release = await holdReplies(page, '**/api/quotes');
    await expect.poll(() => isSlideEnabled(page)).toBe(false);
    expect(Date.now() - Date.parse(quote.createdAt)).toBeGreaterThan(25_000);
    expect(await textOf(page, 'slide')).toContain('Quote expired');
    release();
    await expect.poll(() => isSlideEnabled(page)).toBe(true);
  }
  await Promise.all([0, 10, -10].map(waitOut));
});

it('5. cancels the trade and leaves the balance unchanged when the signature is rejected', async () => {
  const { page, usdcHeld } = await fundedSwap();
  await byId(page, 'amount').fill('100');
  await slideToApprove(page);
  await byId(page, 'reject').hover();
  await screenshot(page, 'swap-signature');
  await byId(page, 'reject').click();
  await expectStatus(page, 'Cancelled');
  expect(await usdcHeld()).toBe(500_000_000n);
});
