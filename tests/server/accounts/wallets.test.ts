import { base58 } from '@scure/base';
import { eq, sql } from 'drizzle-orm';
import { privateKeyToAddress } from 'viem/accounts';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createDeviceKey } from '@core/stamp';
import { users } from '@server/db/schema/accounts';
import { trades } from '@server/db/schema/trading';
import { createLog } from '@server/platform/log';

import { exportRequest, revealKeys } from '../../wallet-provider/support';
import { codeOf, startAccounts } from './support';

let server;
let logged = '';
beforeAll(async () => {
  const log = createLog({ logLevel: 'debug' }, undefined, { write: (line) => void (logged += line) });
  server = await startAccounts({}, { log });
});
afterAll(() => server.stop());

async function askExport(user, code, device = user.deviceKey) {
  const { secret, request } = exportRequest(device, user.wallets.evm, server.standIn.pageOrigin);
  return { secret, reply: await user.api.post('/me/exports', { ...request, code }) };
}

async function wholeDatabase() {
  const { rows } = await server.db.execute(sql`
    select query_to_xml(format('select * from %I', tablename), true, false, '')::text as content
    from pg_tables where schemaname = 'public'`);
  return rows.map(({ content }) => content).join('\n');
}

describe('wallets', () => {
  it('are the same for a returning user, whose new device is not enrolled by asking again', async () => {
    const user = await server.onboard();
    const { publicKey } = createDeviceKey();
    const again = await user.api.post('/me/wallets', { devicePublicKey: publicKey });
    expect(again.body.wallets).toEqual(user.wallets);
    const isEnrolled = async (key) => (await user.api.get(`/me/devices/${key}`)).body.enrolled;
    expect([await isEnrolled(user.deviceKey.publicKey), await isEnrolled(publicKey)]).toEqual([true, false]);
  });

  it('are not made before the risk notice', async () => {
    const { api } = await server.enter();
    const reply = await api.post('/me/wallets', { devicePublicKey: createDeviceKey().publicKey });
    expect(codeOf(reply)).toBe('403 onboarding_unfinished');
  });

  it('report a provider outage as one', async () => {
    const user = await server.onboard();
    await server.standIn.restart(async () => {
      expect(codeOf(await user.api.get(`/me/devices/${user.deviceKey.publicKey}`))).toBe(
        '503 provider_unavailable',
      );
    });
  });
});

describe('exporting keys', () => {
  it('gives a suspended user in a blocked region keys that the server never sees', async () => {
    const user = await server.onboard({ countryCode: 'IR' });
    await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, user.id));
    const { secret, reply } = await askExport(user, await user.freshCode('export'));
    expect(Object.keys(reply.body)).toEqual(['expiresAt']);

    const keys = await revealKeys(server.standIn.url, secret);
    expect(privateKeyToAddress(keys.evm)).toBe(user.wallets.evm);
    expect(base58.encode(base58.decode(keys.solana).slice(32))).toBe(user.wallets.solana);
    const stored = await wholeDatabase();
    expect(stored).toContain(user.wallets.evm);
    expect(logged).toContain('/me/exports');
    for (const text of [keys.evm.slice(2), keys.solana, secret]) expect(stored + logged).not.toContain(text);
  });

  it('keeps the fresh code through a provider outage', async () => {
    const user = await server.onboard();
    const code = await user.freshCode('export');
    await server.standIn.restart(async () => {
      expect(codeOf((await askExport(user, code)).reply)).toBe('503 provider_unavailable');
    });
    expect((await askExport(user, code)).reply.status).toBe(201);
  });

  it('takes no code that was sent for something else, and no device that is not enrolled', async () => {
    const user = await server.onboard();
    expect(codeOf((await askExport(user, await server.requestCode(user.email))).reply)).toBe(
      '400 code_expired',
    );
    const { reply } = await askExport(user, await user.freshCode('export'), createDeviceKey());
    expect(codeOf(reply)).toBe('403 device_not_enrolled');
  });
});

describe('deleting an account', () => {
  it('leaves nothing of the profile, and the same e-mail reaches the same wallets again', async () => {
    const user = await server.onboard();
    await user.api.patch('/me', { displayName: 'Ada Vanishing', bio: 'A vanishing bio' });
    await user.api.post('/posts', { text: 'A vanishing post' });
    expect(await wholeDatabase()).toContain('A vanishing post');
    expect(codeOf(await user.api.post('/me/deletion', { code: await user.freshCode('delete') }))).toBe('204');

    expect((await user.api.get('/me')).status).toBe(401);
    expect(await wholeDatabase()).not.toMatch(new RegExp(`vanishing|${user.handle}`, 'i'));
    const again = await server.onboard({ email: user.email });
    expect([again.id === user.id, again.wallets]).toEqual([false, user.wallets]);
  });

  it('waits for a trade in flight, without using the code up', async () => {
    const user = await server.onboard();
    const code = await user.freshCode('delete');
    await server.db.insert(trades).values({
      ...{
        userId: user.id,
        owner: user.wallets.evm,
        networkId: 'base',
        purpose: 'swap',
        status: 'submitted',
      },
      ...{ fromTokenId: '', toTokenId: '', fromToken: {}, toToken: {}, amountIn: 1n, feeAmount: 0n },
      createdAt: new Date(),
    });
    expect(codeOf(await user.api.post('/me/deletion', { code }))).toBe('409 trade_in_flight');
    await server.db.update(trades).set({ status: 'confirmed' });
    expect(codeOf(await user.api.post('/me/deletion', { code }))).toBe('204');
  });
});
