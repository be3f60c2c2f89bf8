import { describe, expect, it, vi } from 'vitest';

import { NETWORK_IDS } from '@core/networks';
import { depositCursors } from '@server/db/schema/trading';

import { FUNDED, SAMPLES } from '../trading/samples';
import { PATIENT, worldOf } from '../trading/world';

const world = worldOf();
const depositsOf = async (user) =>
  (await user.api.get('/trades')).body.items.filter(({ kind }) => kind === 'deposit');
const amountsOnce = (user, count) =>
  vi.waitUntil(async () => {
    const deposits = await depositsOf(user);
    return deposits.length >= count && deposits.map(({ amountIn }) => amountIn).sort();
  }, PATIENT);

describe.each(NETWORK_IDS)('on %s', (id) => {
  it("records USDC from outside or from another user, but no other token and no trade's proceeds", async () => {
    const { deep } = SAMPLES[id];
    const user = await world.user(id, { USDC: '5', native: '1', [deep]: '0.01' });
    expect((await user.swap(user.order('native', 'USDC', '0.01'))).status).toBe('confirmed');
    const friend = await world.user(id, FUNDED);
    await friend.approve(await friend.quoteWithdrawal({ networkId: id, to: user.address, amount: '7.25' }));

    expect(await amountsOnce(user, 2)).toEqual(['5', '7.25']);
    expect((await depositsOf(user))[0]).toMatchObject({ status: 'confirmed', networkId: id, feeAmount: '0' });
  });

  it('finds deposits made while it could not watch, once, even if it reads their blocks again', async () => {
    const network = world.networks[id];
    const user = await world.user(id, { USDC: '1' });
    await amountsOnce(user, 1);
    const earlier = await world.server.db.select().from(depositCursors);

    network.proxy.fault = () => 'hang-up';
    for (const amount of ['2', '3']) await network.fund(user.address, 'USDC', amount);
    network.proxy.fault = null;
    await amountsOnce(user, 3);

    await world.server.db.transaction(async (tx) => {
      await tx.delete(depositCursors);
      await tx.insert(depositCursors).values(earlier);
    });
    await network.fund(user.address, 'USDC', '4');
    expect(await amountsOnce(user, 4)).toEqual(['1', '2', '3', '4']);
  });
});

it('sends a notice, and sends it on each connection until it has been shown', async () => {
  const user = await world.user('solana', {}, 'IR');
  const live = await user.connect();
  await world.networks.solana.fund(user.address, 'USDC', '5');
  const { trade } = await live.next('deposit.confirmed');
  expect((await (await user.connect()).next('deposit.confirmed')).trade.id).toBe(trade.id);

  await user.api.post('/deposits/notices/seen', { tradeIds: [trade.id] });
  await world.networks.solana.fund(user.address, 'USDC', '6');
  await amountsOnce(user, 2);
  expect((await (await user.connect()).next('deposit.confirmed')).trade.amountIn).toBe('6');
});

it('never shows a deposit that a reorganisation undoes before its depth', async () => {
  const network = world.networks.ethereum;
  const user = await world.user('ethereum');
  await network.rpc('evm_setAutomine', false);
  const snapshot = await network.rpc('evm_snapshot');
  const funding = network.fund(user.address, 'USDC', '9');
  await vi.waitUntil(async () => (await network.rpc('txpool_status')).pending !== '0x0', PATIENT);
  await network.rpc('anvil_mine', 2);
  await funding;
  await world.server.runJob('deposits-ethereum');
  expect([await user.balance('USDC'), await depositsOf(user)]).toEqual([9_000_000n, []]);

  await network.rpc('evm_revert', snapshot);
  await network.rpc('evm_setAutomine', true);
  await network.fund(user.address, 'USDC', '1');
  expect(await amountsOnce(user, 1)).toEqual(['1']);
});
