import { generateKeyPairSigner } from '@solana/kit';
import { describe, expect, it } from 'vitest';

import { fromDecimal, toDecimal } from '@core/money';
import { NETWORK_IDS } from '@core/networks';
import { holdingOf } from '@server/chains/solana/holdings';
import { USDC } from '@server/chains/solana/instructions';
import { TOKEN_ACCOUNT } from '@server/chains/solana/layouts';

import { audited } from './receipts';
import { FAMILIES, SAMPLES } from './samples';
import { worldOf } from './world';

const world = worldOf();
const topUp = (user, amount = '5') => user.order('USDC', 'native', amount, { gasTopUp: true });

/** Takes the advance, and lets the price spoil the swap that would repay it. */
async function spoilTopUp(id, user) {
  const { chain, token } = world.networks[id];
  const opened = await user.open(await user.quote({ ...topUp(user), slippageBps: 10 }));
  await chain.movePrice(token('native'), 0.5);
  return user.settled(await user.sign(opened));
}

it.each(NETWORK_IDS)(
  'on %s, someone with only USDC gets gas, buys, sells half and then the rest',
  async (id) => {
    const network = world.networks[id];
    const { deep } = SAMPLES[id];
    const user = await world.user(id, { USDC: '200' });
    const { shortfall } = await user.quote(user.order('USDC', deep, '100'));
    expect(shortfall.kind).toBe('gas');

    const quote = await user.quote(topUp(user, shortfall.topUpAmount));
    const { trade, onChain, onReceipt } = await audited(network, user.address, () => user.approve(quote));
    expect(trade).toMatchObject({
      status: 'confirmed',
      purpose: 'gas',
      repayment: quote.sponsorship.repayment,
    });
    expect(onReceipt).toEqual(onChain);

    expect((await user.swap(user.order('USDC', deep, '100'))).status).toBe('confirmed');
    const half = toDecimal((await user.balance(deep)) / 2n, network.token(deep).decimals);
    expect((await user.swap(user.order(deep, 'USDC', half))).status).toBe('confirmed');
    expect((await user.swap(user.order(deep, 'USDC', await user.all(deep)))).status).toBe('confirmed');
    expect(await user.balance(deep)).toBe(0n);
    expect((await user.quote(topUp(user))).sponsorship).toBeNull();
  },
);

describe.each(FAMILIES)('on %s', (id) => {
  it('advances nothing before the user has signed', async () => {
    const user = await world.user(id, { USDC: '20' });
    const { id: tradeId } = await user.open(await user.quote(topUp(user)));
    await user.api.post(`/trades/${tradeId}/cancel`, {});
    expect(await user.balance('native')).toBe(0n);
    expect((await user.quote(topUp(user))).sponsorship.debt).toBe('0');
  });

  it('collects an unpaid advance with the next', async () => {
    const user = await world.user(id, { USDC: '50' });
    const { trade, onChain, onReceipt } = await audited(world.networks[id], user.address, () =>
      spoilTopUp(id, user),
    );
    expect(trade).toMatchObject({ status: 'failed', repayment: '0' });
    expect(onReceipt).toEqual(onChain);

    const next = await user.quote(topUp(user));
    expect(next.sponsorship.debt).toBe(trade.quoted.repayment);
    expect(await user.approve(next)).toMatchObject({
      status: 'confirmed',
      repayment: next.sponsorship.repayment,
    });
  });

  it('sponsors ten users at once', async () => {
    const people = await Promise.all(Array.from({ length: 10 }, () => world.user(id, { USDC: '20' })));
    const trades = await Promise.all(people.map((user) => user.swap(topUp(user))));
    expect(trades.map(({ status }) => status)).toEqual(Array(10).fill('confirmed'));
  });
});

it('is owed only the fee when a failed Solana withdrawal opens no account', async () => {
  const { ledger } = world.networks.solana.chain;
  const user = await world.user('solana', { USDC: '50' });
  const setFrozen = (isFrozen: boolean) => {
    const { address } = holdingOf(user.address, USDC);
    const account = ledger.account(address);
    account.data[TOKEN_ACCOUNT.state] = isFrozen ? 2 : 1;
    ledger.write(new Map([[address, account]]));
  };
  const order = { networkId: 'solana', to: (await generateKeyPairSigner()).address, amount: '10' };
  const opened = await user.open(await user.quoteWithdrawal(order));
  setFrozen(true);
  const failed = await user.settled(await user.sign(opened));
  setFrozen(false);
  expect(failed.status).toBe('failed');
  expect(Number(failed.gasAdvance)).toBeLessThan(Number(failed.quoted.networkCost) / 100);

  const next = await user.quoteWithdrawal(order);
  expect(Number(next.sponsorship.debt)).toBeCloseTo(Number(failed.networkCostUsd), 5);
  expect((await user.approve(next)).status).toBe('confirmed');
  expect((await user.quoteWithdrawal(order)).sponsorship.debt).toBe('0');
});

it('stops advancing to a wallet that owes its cap', async () => {
  const { sponsor } = world.server.ctx.config;
  const user = await world.user('solana', { USDC: '50' });
  const spoilt = await spoilTopUp('solana', user);
  const usual = sponsor.userCapUsd;
  sponsor.userCapUsd = (fromDecimal(spoilt.quoted.repayment, 18) * 3n) / 2n;
  await expect(user.quote(topUp(user))).rejects.toMatchObject({ status: 409, code: 'sponsor_unavailable' });
  sponsor.userCapUsd = usual;
});

describe('with a small daily budget', () => {
  const BUDGET_USD = 4n * 10n ** 18n;
  const small = worldOf(['ethereum'], {
    config: { sponsor: { userCapUsd: BUDGET_USD, dailyBudgetUsd: BUDGET_USD } },
  });

  it('loses no more than the budget to many accounts that spoil their swaps at once', async () => {
    const network = small.networks.ethereum;
    const { sponsorAddress } = small.server.ctx.chains.ethereum;
    const price = small.server.ctx.tokens.priceUsd('ethereum:native');
    const people = await Promise.all(
      Array.from({ length: 12 }, () => small.user('ethereum', { USDC: '20' })),
    );
    const before = await network.balance(sponsorAddress, 'native');

    const opened = await Promise.all(people.map(async (user) => user.open(await user.quote(topUp(user)))));
    await network.chain.movePrice(network.token('native'), 3);
    const endings = await Promise.all(
      people.map((user, index) =>
        user
          .sign(opened[index])
          .then(user.settled)
          .then(
            ({ status }) => status,
            ({ code }) => code,
          ),
      ),
    );

    expect(new Set(endings)).toEqual(new Set(['failed', 'sponsor_unavailable']));
    const lost = before - (await network.balance(sponsorAddress, 'native'));
    expect(lost).toBeGreaterThan(0n);
    expect((lost * price) / 10n ** 18n).toBeLessThanOrEqual(BUDGET_USD);

    const latecomer = await small.user('ethereum', { USDC: '20' });
    await expect(latecomer.quote(topUp(latecomer))).rejects.toThrow("Today's budget");
    await small.travel(24 * 3_600_000);
    expect((await latecomer.quote(topUp(latecomer))).sponsorship).not.toBeNull();
  });
});

describe('with no sponsor', () => {
  const unaided = worldOf(['solana'], { hasSponsor: false });

  it('offers no top-up', async () => {
    const user = await unaided.user('solana', { USDC: '20' });
    const quote = await user.quote(topUp(user));
    expect(quote).toMatchObject({ sponsorship: null, shortfall: { kind: 'gas', topUpAmount: null } });
  });
});
