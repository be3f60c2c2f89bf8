import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createDeviceKey, makeStamp } from '@core/stamp';
import { users } from '@server/db/schema/accounts';

import { FAMILIES, FUNDED, SAMPLES } from './samples';
import { worldOf } from './world';

const world = worldOf(FAMILIES);
const refusal = ({ status, body }) => [status, body.error?.code];
const changeUser = (id, changes) => world.server.db.update(users).set(changes).where(eq(users.id, id));

async function buyer(funds = FUNDED) {
  const user = await world.user('base', funds);
  const order = user.order('USDC', 'AERO', '100');
  return { user, order, quote: await user.quote(order) };
}

describe('a quote', () => {
  it('names the field of a malformed request', async () => {
    const { user, order } = await buyer({});
    const { base, solana } = world.networks;
    const wrong = [
      ['amountIn', { amountIn: undefined }],
      ['amountIn', { amountIn: 100 }],
      ...['', '0', '-1', '1e3', '1,234', '0.0000001', '9'.repeat(80)].map((amountIn) => [
        'amountIn',
        { amountIn },
      ]),
      ...[9, 501, 1.5, '100'].map((slippageBps) => ['slippageBps', { slippageBps }]),
      ['fromTokenId', { fromTokenId: 'base:0x123' }],
      ['toTokenId', { toTokenId: order.fromTokenId }],
      ['toTokenId', { toTokenId: solana.token('JUP').id }],
      ['toTokenId', { toTokenId: base.token(SAMPLES.base.stock).id }],
      ['gasTopUp', { gasTopUp: true }],
    ];
    for (const [field, change] of wrong) {
      const { status, body } = await user.api.post('/quotes', { ...order, ...change });
      expect([Math.floor(status / 100), body.error?.message], JSON.stringify(change)).toEqual([
        4,
        expect.stringContaining(field),
      ]);
    }
  });

  it.each(FAMILIES)('on %s refuses an amount that yields nothing or that no pool can fill', async (id) => {
    const user = await world.user(id);
    const dust = await user.api.post(
      '/quotes',
      user.order('USDC', id === 'base' ? 'cbBTC' : 'WBTC', '0.000001'),
    );
    const flood = await user.api.post('/quotes', user.order('USDC', SAMPLES[id].thin, '9'.repeat(19)));
    expect([refusal(dust), flood.status]).toEqual([[422, 'amount_too_small'], 422]);
  });

  it('is shown to a wallet that cannot pay, with the shortfall, and yields no trade until it can', async () => {
    const { user, order, quote } = await buyer({ USDC: '40' });
    expect(quote.shortfall).toEqual({ kind: 'balance', missing: '60', topUpAmount: null });
    expect(refusal(await user.api.post('/trades', { quoteId: quote.id }))).toEqual([
      422,
      'insufficient_balance',
    ]);

    await world.networks.base.fund(user.address, 'USDC', '60');
    const second = await user.quote(order);
    expect(second.shortfall).toMatchObject({ kind: 'gas', missing: second.maxNetworkCost });
    expect(refusal(await user.api.post('/trades', { quoteId: second.id }))).toEqual([
      422,
      'insufficient_gas',
    ]);
  });

  it('expires after 30 seconds, and is pruned later', async () => {
    const { user, quote } = await buyer();
    await world.travel(30_000);
    expect(refusal(await user.api.post('/trades', { quoteId: quote.id }))).toEqual([409, 'quote_expired']);
    await world.travel(3_600_000);
    await world.server.runJob('prune-quotes');
    expect(refusal(await user.api.post('/trades', { quoteId: quote.id }))).toEqual([404, 'quote_not_found']);
  });

  it('fails clearly for a network that is down, and for that network only', async () => {
    const { user, order } = await buyer({});
    const other = await world.user('solana');
    world.networks.base.proxy.fault = () => 'hang-up';
    const { status, body } = await user.api.post('/quotes', order);
    expect([status, body.error.message]).toEqual([503, expect.stringContaining('Base cannot be reached')]);
    expect((await other.quote(other.order('USDC', 'JUP', '5'))).appFee).toBe('0.05');
  });
});

describe('a trade', () => {
  it('is made once by twenty concurrent requests, and runs once when signed twenty times', async () => {
    const { user, quote } = await buyer();
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => user.api.post('/trades', { quoteId: quote.id })),
    );
    expect(new Set(replies.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);

    const [trade] = await Promise.all(replies.map(({ body }) => user.sign(body)));
    expect((await user.settled(trade)).status).toBe('confirmed');
    expect((await user.open(quote)).id).toBe(trade.id);
    expect(await user.balance('USDC')).toBe(900_000_000n);
    expect((await user.api.get('/trades')).body.items.filter(({ kind }) => kind === 'swap')).toHaveLength(1);
  });

  it('is hidden from other users, who cannot act on it or its quote', async () => {
    const { user, quote } = await buyer();
    const stranger = await world.user('base', FUNDED);
    expect((await stranger.api.post('/trades', { quoteId: quote.id })).status).toBe(404);

    const { id, signing } = await user.open(quote);
    const subject = {
      purpose: 'sign',
      address: user.address,
      networkId: 'base',
      transactions: signing.transactions,
    };
    const replies = await Promise.all([
      stranger.api.post('/trades', { quoteId: quote.id }),
      stranger.api.get(`/trades/${id}`),
      stranger.api.post(`/trades/${id}/refresh`),
      stranger.api.post(`/trades/${id}/cancel`, {}),
      stranger.api.post(`/trades/${id}/replacement-quotes`, { action: 'cancel' }),
      stranger.api.post(`/trades/${id}/sign`, {
        stamp: makeStamp(user.deviceKey, subject, signing.expiresAt),
      }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
    expect((await stranger.api.get('/trades?open=true')).body.items).toEqual([]);
    expect((await user.api.get('/trades?open=true')).body.items).toMatchObject([
      { id, status: 'pending_signature' },
    ]);
  });

  it('is not signed for a stolen session without the device', async () => {
    const { user, quote } = await buyer();
    const { id, signing } = await user.open(quote);
    const subject = {
      purpose: 'sign',
      address: user.address,
      networkId: 'base',
      transactions: signing.transactions,
    };
    const stamp = makeStamp(createDeviceKey(), subject, signing.expiresAt);
    expect(refusal(await user.api.post(`/trades/${id}/sign`, { stamp }))).toEqual([
      403,
      'device_not_enrolled',
    ]);
    expect((await user.read(id)).status).toBe('pending_signature');
  });

  it('holds the wallet on its network until it is rejected, which moves nothing', async () => {
    const { user, order, quote } = await buyer();
    const trade = await user.open(quote);
    const second = await user.quote(order);
    expect(second.blockedByTradeId).toBe(trade.id);
    expect(refusal(await user.api.post('/trades', { quoteId: second.id }))).toEqual([409, 'trade_in_flight']);

    expect((await user.api.post(`/trades/${trade.id}/cancel`, {})).body.status).toBe('cancelled');
    expect(await user.sign(trade)).toMatchObject({ status: 'cancelled', txHash: null, feeAmount: '0' });
    expect(await user.balance('USDC')).toBe(1_000_000_000n);
    expect((await user.approve(second)).status).toBe('confirmed');
  });

  it("is cancelled after 60 seconds without a signature, by the server's clock", async () => {
    const { user, quote } = await buyer();
    const trade = await user.open(quote);
    await world.travel(60_000);
    expect(await user.sign(trade)).toMatchObject({
      status: 'cancelled',
      error: expect.stringContaining('60 seconds'),
    });
  });

  it('is never sent when it is rejected while the provider signs', async () => {
    const { user, quote } = await buyer();
    const trade = await user.open(quote);
    world.provider.proxy.fault = async (_, forward) => {
      await user.api.post(`/trades/${trade.id}/cancel`, {});
      return forward();
    };
    expect((await user.sign(trade)).status).toBe('cancelled');
    expect(await world.networks.base.rpc('eth_getTransactionCount', user.address, 'pending')).toBe('0x0');
  });

  it('treats a provider outage as an error and not a rejection', async () => {
    const { user, quote } = await buyer();
    const trade = await user.open(quote);
    world.provider.proxy.fault = () => 'hang-up';
    await expect(user.sign(trade)).rejects.toMatchObject({ status: 503, code: 'provider_unavailable' });
    world.provider.proxy.fault = null;
    expect((await user.settled(await user.sign(trade))).status).toBe('confirmed');
  });

  it('gets a fresh blockhash on Solana when its bytes have aged', async () => {
    const user = await world.user('solana', FUNDED);
    const aged = await user.open(await user.quote(user.order('USDC', 'JUP', '10')));
    await world.networks.solana.rpc('sandbox_skipBlocks', 151);
    const { body: fresh } = await user.api.post(`/trades/${aged.id}/refresh`);
    await expect(user.sign(aged)).rejects.toMatchObject({ code: 'stamp_invalid' });
    expect((await user.settled(await user.sign(fresh))).status).toBe('confirmed');
  });

  it.each([
    [{ countryCode: 'IR' }, 'region_blocked'],
    [{ status: 'suspended' }, 'account_suspended'],
  ])('is refused at every step once the user is %j', async (changes, code) => {
    const { user, order, quote } = await buyer();
    const unused = await user.quote(order);
    const trade = await user.open(quote);
    await changeUser(user.id, changes);
    for (const step of [() => user.quote(order), () => user.open(unused), () => user.sign(trade)]) {
      await expect(step()).rejects.toMatchObject({ status: 403, code });
    }
  });
});
