import { describe, expect, it, vi } from 'vitest';

import { answering, isBroadcast } from './fault-proxy';
import { audited } from './receipts';
import { FAMILIES, FUNDED, MINUTE, SAMPLES } from './samples';
import { PATIENT, worldOf } from './world';

const world = worldOf(FAMILIES);

describe.each(FAMILIES)('on %s', (id) => {
  async function ready() {
    const network = world.networks[id];
    const user = await world.user(id, FUNDED);
    const order = user.order('USDC', SAMPLES[id].deep, '100');
    return { network, user, order, opened: await user.open(await user.quote(order)) };
  }

  it("runs a swap once when every broadcast's reply is lost", async () => {
    const { network, user, opened } = await ready();
    network.proxy.fault = async (call, forward) => {
      const answer = await forward();
      return isBroadcast(call) ? 'hang-up' : answer;
    };
    expect((await user.settled(await user.sign(opened))).status).toBe('confirmed');
    expect(await user.balance('USDC')).toBe(900_000_000n);
  });

  it('resends the same bytes when the node drops them', async () => {
    const { network, user, opened } = await ready();
    if (id === 'solana') await network.rpc('sandbox_dropTransactions', 2);
    else await network.rpc('evm_setAutomine', false);
    const submitted = await user.sign(opened);
    if (id !== 'solana') {
      await network.rpc('anvil_dropAllTransactions');
      await network.rpc('evm_setAutomine', true);
    }
    expect(await user.settled(submitted)).toMatchObject({ status: 'confirmed', txHash: submitted.txHash });
    expect(await user.balance('USDC')).toBe(900_000_000n);
  });

  it('never calls a swap failed while the node cannot be asked, however long that lasts', async () => {
    const { network, user, opened } = await ready();
    network.proxy.fault = (call, forward) => (isBroadcast(call) ? forward() : 'hang-up');
    const submitted = await user.sign(opened);
    await world.travel(30 * MINUTE);
    await expect(world.server.runJob(`settle-${id}`)).rejects.toThrow();
    expect((await user.read(submitted.id)).status).toBe('submitted');

    network.proxy.fault = null;
    const hasEnded = async () => user.read(submitted.id).then((trade) => trade.settledAt && trade);
    expect((await vi.waitUntil(hasEnded, PATIENT)).status).toBe('confirmed');
  });

  // Last, since it leaves the chain's clock ahead.
  it('fails a swap that timed out, which then cannot land', async () => {
    const { network, user, opened } = await ready();
    const withheld = [];
    network.proxy.fault = (call, forward) =>
      isBroadcast(call) ? (withheld.push(forward), 'hang-up') : forward();
    const submitted = await user.sign(opened);
    if (id === 'solana') await network.rpc('sandbox_skipBlocks', 200);
    else await network.rpc('evm_increaseTime', 600).then(() => network.rpc('anvil_mine', 3));

    const { trade, onChain, onReceipt } = await audited(network, user.address, () => user.settled(submitted));
    expect(trade).toMatchObject({ status: 'failed', mayStillComplete: false, feeAmount: '0' });
    expect(onReceipt).toEqual(onChain);

    const late = await audited(network, user.address, async () => {
      for (const send of withheld) await send();
      if (id !== 'solana') await network.rpc('anvil_mine', 3);
      await world.server.runJob('record-late-costs');
      return user.read(trade.id);
    });
    expect(await network.result(trade.txHash)).not.toBe('succeeded');
    expect(await user.balance('USDC')).toBe(1_000_000_000n);
    // An EVM node that held on to the swap mines it as a revert, and its gas joins the receipt.
    expect(late.trade).toMatchObject({ status: 'failed', mayStillComplete: false, feeAmount: '0' });
    expect(late.trade.networkCost === '0').toBe(id === 'solana');
    expect(late.onReceipt).toEqual(late.onChain);

    network.proxy.fault = answering((method) =>
      method === 'eth_getTransactionReceipt' ? { result: null } : undefined,
    );
    await world.server.runJob('record-late-costs');
    expect(await user.read(trade.id)).toEqual(late.trade);
  });
});
