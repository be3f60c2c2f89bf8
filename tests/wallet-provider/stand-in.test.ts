import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { base58 } from '@scure/base';
import { createKeyPairSignerFromBytes } from '@solana/kit';
import { privateKeyToAddress } from 'viem/accounts';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { createDeviceKey, deviceLabel } from '@core/stamp';
import { startWalletProvider } from '@provider/index';

import {
  evmTransaction,
  exportRequest,
  protocolClient,
  revealKeys,
  type StandIn,
  startStandIn,
  submitForm,
} from './support';

const MINUTE = 60_000;
let standIn: StandIn, provider: ReturnType<typeof protocolClient>;
let aheadMs = 0;

beforeAll(async () => {
  standIn = await startStandIn(() => new Date(Date.now() + aheadMs));
  provider = protocolClient(standIn);
});
afterEach(() => void (aheadMs = 0));
afterAll(() => standIn.stop());

async function allowExport(account) {
  const { secret, request } = exportRequest(account.device, account.evm.address, standIn.pageOrigin);
  await provider.call(`/wallets/${account.evm.id}/exports`, request);
  return { secret, secretHash: request.secretHash };
}

async function startEnrolling(account, device = createDeviceKey()) {
  const { body } = await provider.call(`/wallets/${account.evm.id}/devices/${device.publicKey}`);
  const link = { ticket: body.enrolmentTicket, device: device.publicKey };
  return {
    device,
    send: (changes = {}) => submitForm(standIn.url, '/enrol/code', { ...link, ...changes }),
    confirm: (code: string) => submitForm(standIn.url, '/enrol/confirm', { ...link, code }),
    canSign: async () =>
      (await provider.sign(account.evm, device, 'base', [evmTransaction()])).status === 200,
  };
}

describe('the export page', () => {
  it("shows keys that derive the wallets' addresses, once, even across a restart", async () => {
    const account = await provider.newAccount();
    const { secret } = await allowExport(account);
    const pages = await Promise.all([1, 2, 3].map(() => revealKeys(standIn.url, secret)));
    expect(pages.map(({ status }) => status).sort()).toEqual([200, 410, 410]);

    const keys = pages.find(({ status }) => status === 200);
    expect(privateKeyToAddress(keys.evm)).toBe(account.evm.address);
    expect((await createKeyPairSignerFromBytes(base58.decode(keys.solana))).address).toBe(
      account.solana.address,
    );
    expect(keys.headers.get('cache-control')).toBe('no-store');
    expect(keys.headers.get('content-security-policy')).toContain("frame-ancestors 'none'");

    await standIn.restart();
    expect((await revealKeys(standIn.url, secret)).status).toBe(410);
  });

  it('does not open for the hash that the server relayed, or after five minutes', async () => {
    const { secret, secretHash } = await allowExport(await provider.newAccount());
    expect((await revealKeys(standIn.url, secretHash)).status).toBe(410);
    aheadMs = 5 * MINUTE;
    expect((await revealKeys(standIn.url, secret)).status).toBe(410);
  });
});

describe('enrolling another device', () => {
  it('lets it sign only after the e-mailed code, which may be pasted with spaces', async () => {
    const account = await provider.newAccount();
    const second = await startEnrolling(account);
    await second.send();
    expect(standIn.mail.at(-1).text).toContain(deviceLabel(second.device.publicKey));
    expect(await second.canSign()).toBe(false);

    const code = standIn.newestCode(account.email);
    expect((await second.confirm(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).html).toContain(
      'Device enrolled',
    );
    expect(await second.canSign()).toBe(true);
  });

  it('does not enrol one device with the code that was sent for another', async () => {
    const account = await provider.newAccount();
    const [asked, other] = [await startEnrolling(account), await startEnrolling(account)];
    await asked.send();
    expect((await other.confirm(standIn.newestCode(account.email))).status).toBe(400);
    expect(await other.canSign()).toBe(false);
  });

  it('spends a code after five wrong tries or ten minutes, and limits unused ones', async () => {
    const account = await provider.newAccount();
    const second = await startEnrolling(account);
    await second.send();
    await Promise.all([1, 2, 3, 4, 5].map(() => second.confirm('')));
    expect((await second.confirm(standIn.newestCode(account.email))).html).toContain('too many tries');

    await second.send();
    aheadMs = 10 * MINUTE;
    expect((await second.confirm(standIn.newestCode(account.email))).html).toContain('expired');

    const sends = await Promise.all(Array.from({ length: 10 }, () => second.send()));
    expect(sends.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  it('sends nothing for a ticket that is missing, old, or for another device', async () => {
    const second = await startEnrolling(await provider.newAccount());
    const sentBefore = standIn.mail.length;
    expect((await second.send({ ticket: '' })).status).toBe(410);
    expect((await second.send({ device: createDeviceKey().publicKey })).status).toBe(410);
    aheadMs = 61 * MINUTE;
    expect((await second.send()).status).toBe(410);
    expect(standIn.mail).toHaveLength(sentBefore);
  });
});

describe('the store', () => {
  it('holds no key in the clear, and signs with the same wallet after a restart', async () => {
    const account = await provider.newAccount();
    const { evm, solana } = await revealKeys(standIn.url, (await allowExport(account)).secret);
    const folder = join(standIn.options.dataDir, 'accounts');
    const stored = readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'utf8'))
      .join();
    expect(stored).toContain(account.evm.address);
    for (const key of [Buffer.from(evm.slice(2), 'hex'), Buffer.from(base58.decode(solana).slice(0, 32))]) {
      for (const form of [key.toString('hex'), key.toString('base64').slice(0, 40), solana]) {
        expect(stored).not.toContain(form);
      }
    }

    const sign = () => provider.sign(account.evm, account.device, 'base', [evmTransaction()]);
    const before = await sign();
    await standIn.restart();
    expect(await sign()).toEqual({ status: 200, body: before.body });
  });

  it('refuses to start with another encryption secret', async () => {
    await provider.newAccount();
    await expect(startWalletProvider({ ...standIn.options, encryptionSecret: 'other' })).rejects.toThrow(
      'encryption secret',
    );
  });

  it('refuses an oversized request', async () => {
    expect((await provider.call('/accounts', { email: 'a'.repeat(200_000) })).status).toBe(413);
  });
});

describe('as a process', () => {
  const environment = () => ({
    ...process.env,
    PROVIDER_PORT: '0',
    PROVIDER_DATA_DIR: join(standIn.options.dataDir, 'forked'),
    PROVIDER_SERVER_CREDENTIAL: standIn.credential,
    PROVIDER_ENCRYPTION_SECRET: standIn.options.encryptionSecret,
    PROVIDER_SMTP_URL: standIn.options.smtpUrl,
  });

  it('tells its parent where it listens, and exits when the parent goes', async () => {
    const child = fork('wallet-provider/main.ts', { execArgv: ['--import', 'tsx'], env: environment() });
    const [{ url }] = await once(child, 'message');
    expect((await protocolClient({ url, credential: standIn.credential }).call('/health')).status).toBe(200);
    child.disconnect();
    expect((await once(child, 'exit'))[0]).toBe(0);
  });

  it('names a missing setting and stops', async () => {
    const env = { ...environment(), PROVIDER_ENCRYPTION_SECRET: 'short' };
    const child = spawn(process.execPath, ['--import', 'tsx', 'wallet-provider/main.ts'], { env });
    const [output, [status]] = await Promise.all([child.stderr.toArray(), once(child, 'exit')]);
    expect(output.join('')).toContain('PROVIDER_ENCRYPTION_SECRET');
    expect(status).toBe(1);
  });
});
