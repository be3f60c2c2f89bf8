import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { usdcIdOf } from '@core/token-id';

import { byId, slideToApprove } from './browser';

export async function usdcOf(user, networkId): Promise<string> {
  const { body } = await user.api.get(`/balances?network=${networkId}`);
  const { holdings } = body.networks.find((network) => network.networkId === networkId);
  return holdings.find(({ token }) => token.id === usdcIdOf(networkId)).amount;
}

export async function approveAndConfirm(page: Page) {
  await slideToApprove(page);
  await byId(page, 'sign').click();
  await expect.poll(() => byId(page, 'trade-status').textContent()).toBe('Confirmed');
}
