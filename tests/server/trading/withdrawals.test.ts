import { generateKeyPairSigner } from '@solana/kit';
import { generatePrivateKey, privateKeyToAddress } from 'viem/accounts';
import { describe, expect, it, vi } from 'vitest';

import { NETWORK_IDS } from '@core/networks';

import addresses from '../../cases/addresses.json';
import { isBroadcast } from './fault-proxy';
import { audited } from './receipts';
import { FUNDED, MINUTE } from './samples';
import { PATIENT, worldOf } from './world';

const world = worldOf();
const newAddress = async (id) =>
  id === 'solana' ? (await generateKeyPairSigner()).address : privateKeyToAddress(generatePrivateKey());

describe.each(NETWORK_IDS)('on %s', (networkId) => {
  it('delivers the amount with no app fee', async () => {
    const network = world.networks[networkId];
    const [user, to] = [await world.user(networkId, FUNDED), await newAddress(networkId)];
    const quote = await user.quoteWithdrawal({ networkId, to: ` ${to}\n`, amount: '25.5' });
    const { trade, onChain, onReceipt } = await audited(network, user.address, () => user.approve(quote));

    expect(trade).toMatchObject({ kind: 'withdraw', status: 'confirmed', feeAmount: '0', destination: to });
    expect(await network.balance(to, 'USDC')).toBe(network.units('25.5', 'USDC'));
    expect(onReceipt).toEqual(onChain);
  });

  it('empties the wallet of someone in a blocked region who holds only USDC', async () => {
    const network = world.networks[networkId];
    const [user, to] = [await world.user(networkId, { USDC: '30' }, 'IR'), await newAddress(networkId)];
    const quote = await user.quoteWithdrawal({ networkId, to, amount: 'max' });
    const { trade, onChain, onReceipt } = await audited(network, user.address, () => user.approve(quote));

    expect(quote.networkCostUsd).toBe(quote.sponsorship.repayment);
    expect(trade.status).toBe('confirmed');
    expect(await user.balance('USDC')).toBe(0n);
    expect(await network.balance(to, 'USDC')).toBe(network.units(quote.amountIn, 'USDC'));
    expect(onReceipt).toEqual(onChain);
  });

  it("refuses the user's own address and a listed token's", async () => {
    const user = await world.user(networkId);
    for (const to of [
      user.address,
      ...world.networks[networkId].chain.tokens.slice(2).map((each) => each.contractAddress),
    ]) {
      await expect(user.quoteWithdrawal({ networkId, to, amount: '1' })).rejects.toMatchObject({
        code: 'bad_destination',
      });
    }
  });
});

it('reads every kind of pasted destination as the form does, and refuses a router', async () => {
  const user = await world.user('base');
  const router = { network: 'base', input: '0x2626664c2603336E57B271c5C0b26F421741e481', refused: 'router' };
  for (const { network, input, address, refused } of [...addresses.cases, router]) {
    const { body } = await user.api.post('/withdrawals/quotes', {
      networkId: network,
      to: input,
      amount: '1',
    });
    if (address) expect(body.destination).toBe(address);
    else expect(body.error.message.toLowerCase()).toContain(refused.toLowerCase());
  }
});

describe.each([
  ['its own gas', FUNDED],
  ['advanced gas', { USDC: '1000' }],
])('a withdrawal with %s that the node holds back', (_, funds) => {
  /** Times out a withdrawal of 10 USDC. `release` hands the node the bytes that it was denied. */
  async function stuck() {
    const network = world.networks.base;
    const [user, to] = [await world.user('base', funds), await newAddress('base')];
    const opened = await user.open(await user.quoteWithdrawal({ networkId: 'base', to, amount: '10' }));
    const held = new Map();
    const usdc = network.token('USDC').contractAddress.slice(2).toLowerCase();
    let holding = true;
    network.proxy.fault = (call, forward) => {
      if (holding && isBroadcast(call) && call.body.includes(usdc)) held.set(call.body, forward);
      const raws = [...held.keys()].flatMap((body) => body.match(/0x02\w+/g));
      return raws.some((raw) => call.body.includes(raw)) ? 'hang-up' : forward();
    };
    const { id } = await user.sign(opened);
    await expect(replace('retry')).rejects.toMatchObject({ code: 'trade_in_flight' });
    await vi.waitUntil(() => held.size > 0, PATIENT);
    await world.travel(10 * MINUTE);
    const failed = await user.settled(await user.read(id));
    holding = false;

    async function replace(action) {
      const { status, body } = await user.api.post(`/trades/${id}/replacement-quotes`, { action });
      if (status !== 200) throw body.error;
      return body;
    }
    const release = () => void (network.proxy.fault = null);
    const ended = (tradeId = id) =>
      vi.waitUntil(() => user.read(tradeId).then((trade) => !trade.mayStillComplete && trade), PATIENT);
    return { user, to, failed, replace, release, ended, received: () => network.balance(to, 'USDC') };
  }

  it('reads failed, holds the wallet, and is corrected when it is mined at minute 11', async () => {
    const { user, to, failed, replace, release, ended, received } = await stuck();
    expect(failed).toMatchObject({
      status: 'failed',
      mayStillComplete: true,
      error: expect.stringContaining('may still complete'),
    });
    const another = await user.quoteWithdrawal({ networkId: 'base', to, amount: '10' });
    await expect(user.open(another)).rejects.toThrow('Retry or cancel it first');

    await world.travel(11 * MINUTE);
    release();
    expect(await ended()).toMatchObject({ status: 'confirmed', error: null, amountOut: '10' });
    await expect(replace('retry')).rejects.toMatchObject({ code: 'nonce_used' });
    expect(await received()).toBe(10_000_000n);
  });

  it('is paid once by a retry', async () => {
    const { user, replace, release, ended, received } = await stuck();
    expect((await user.approve(await replace('retry'))).status).toBe('confirmed');
    release();
    expect(await ended()).toMatchObject({
      status: 'failed',
      wasReplaced: true,
      error: expect.stringContaining('took its place'),
    });
    expect(await received()).toBe(10_000_000n);
  });

  it('is paid once when it lands while its retry waits for a signature', async () => {
    const { user, replace, release, ended, received } = await stuck();
    const retry = await user.open(await replace('retry'));
    release();
    expect((await ended()).status).toBe('confirmed');
    expect(await user.settled(await user.sign(retry))).toMatchObject({ status: 'failed', wasReplaced: true });
    expect(await received()).toBe(10_000_000n);
  });

  it('is never paid after a cancel, which frees the wallet', async () => {
    const { user, to, replace, release, ended, received } = await stuck();
    expect(await user.approve(await replace('cancel'))).toMatchObject({
      status: 'confirmed',
      purpose: 'cancel',
    });
    release();
    expect((await ended()).status).toBe('failed');
    expect(await received()).toBe(0n);
    const next = await user.approve(await user.quoteWithdrawal({ networkId: 'base', to, amount: '3' }));
    expect(next.status).toBe('confirmed');
  });
});
