import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { NETWORKS, type NetworkId } from '@core/networks';

import { chainReader } from '../server/trading/chain-reader';
import { SAMPLES } from '../server/trading/samples';
import { byId, openPage, sandbox, slideToApprove } from '../support/browser';

export const textOf = (page: Page, testId: string) => byId(page, testId).innerText();
export const swapPath = (from, to) => `/swap?from=${from.id}&to=${to.id}`;

/** A network's USDC and a deep token, with balances read straight from its node. */
export async function marketOn(networkId: NetworkId) {
  const { rpcUrl, feeAddress } = (await sandbox.info()).networks[networkId];
  const reader = chainReader({ networkId, rpcUrl });
  return {
    rpc: reader.rpc,
    feeAddress,
    family: NETWORKS[networkId].chainFamily,
    usdc: await sandbox.token(networkId, 'USDC'),
    token: await sandbox.token(networkId, SAMPLES[networkId].deep),
    balance: (owner: string, token) => reader.balance(owner, token.contractAddress),
  };
}

/** Opens Swap for a new user with 500 USDC and gas. */
export async function fundedSwap(networkId: NetworkId = 'base', options = {}) {
  const market = await marketOn(networkId);
  const user = await sandbox.createUser();
  await user.fund(market.usdc.id, '500');
  await user.fund(`${networkId}:native`, '1');
  const page = await openPage(swapPath(market.usdc, market.token), { user, ...options });
  return { ...market, page, user, usdcHeld: () => market.balance(user.wallets[market.family], market.usdc) };
}

export const expectStatus = (page: Page, status: string) =>
  expect.poll(() => textOf(page, 'trade-status')).toBe(status);

export async function slideAndSign(page: Page, status = 'Confirmed') {
  await slideToApprove(page);
  await byId(page, 'sign').click();
  await expectStatus(page, status);
}

/** Holds back matching requests' replies until the returned function is called. */
export async function holdReplies(page: Page, url: string, matches = (_body: string) => true) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (!matches(route.request().postData() ?? '')) return route.fallback();
    const response = await route.fetch();
    await released;
    // The page may have given up on the request meanwhile.
    await route.fulfill({ response }).catch(() => undefined);
  });
  return release;
}
