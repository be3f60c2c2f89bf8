import { ed25519 } from '@noble/curves/ed25519.js';
import { base58, base64 } from '@scure/base';
import { getTransactionDecoder } from '@solana/kit';
import { getAddress, parseTransaction, recoverTransactionAddress } from 'viem';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createDeviceKey, makeStamp } from '@core/stamp';

import {
  evmTransaction,
  exportRequest,
  inMs,
  protocolClient,
  solanaTransaction,
  startStandIn,
} from './support';

// Runs against any provider: set CONFORMANCE_URL and CONFORMANCE_CREDENTIAL. It creates two accounts with
// empty wallets, and broadcasts nothing.
const url = process.env.CONFORMANCE_URL;
const credential = process.env.CONFORMANCE_CREDENTIAL;

let standIn, provider: ReturnType<typeof protocolClient>, ada, bob, pageOrigin: string;

beforeAll(async () => {
  standIn = url ? null : await startStandIn();
  provider = protocolClient(standIn ?? { url, credential });
  [ada, bob] = await Promise.all([provider.newAccount(), provider.newAccount()]);
  ({ pageOrigin } = (await provider.call('/health')).body);
});
afterAll(() => standIn?.stop());

const refused = (status: number, code: string) => ({ status, code, body: { error: expect.any(Object) } });

describe('accounts', () => {
  it('refuses every call without the server credential', async () => {
    const calls: [string, object?][] = [
      ['/health'],
      ['/accounts', { email: ada.email, devicePublicKey: ada.device.publicKey }],
      [`/wallets/${ada.evm.id}/devices/${ada.device.publicKey}`],
      [`/wallets/${ada.evm.id}/signatures`, {}],
      [`/wallets/${ada.evm.id}/exports`, {}],
    ];
    for (const [path, body] of calls) expect((await provider.call(path, body, 'wrong')).status).toBe(401);
  });

  it('gives each e-mail its own checksummed EVM address and Solana address', () => {
    expect(getAddress(ada.evm.address)).toBe(ada.evm.address);
    expect(base58.decode(ada.solana.address)).toHaveLength(32);
    expect(new Set([ada, bob].flatMap(({ evm, solana }) => [evm.address, solana.address])).size).toBe(4);
  });

  it('returns the same wallets for an e-mail, and enrols only the first device', async () => {
    const later = createDeviceKey();
    const { body } = await provider.call('/accounts', { email: ada.email, devicePublicKey: later.publicKey });
    expect(body.wallets).toEqual({ evm: ada.evm, solana: ada.solana });

    const status = async (key) =>
      (await provider.call(`/wallets/${ada.evm.id}/devices/${key.publicKey}`)).body;
    expect(await status(ada.device)).toEqual({ enrolled: true, pageOrigin, enrolmentTicket: null });
    expect(await status(later)).toEqual({ enrolled: false, pageOrigin, enrolmentTicket: expect.any(String) });
  });
});

describe('signing', () => {
  it('signs each EVM transaction as it was stamped, and again when asked again', async () => {
    const unsigned = [evmTransaction({ nonce: 0 }), evmTransaction({ nonce: 1 })];
    for (let asked = 0; asked < 2; asked++) {
      const { body } = await provider.sign(ada.evm, ada.device, 'base', unsigned);
      expect(body.transactions).toHaveLength(2);
      for (const [index, serializedTransaction] of body.transactions.entries()) {
        expect(await recoverTransactionAddress({ serializedTransaction })).toBe(ada.evm.address);
        expect(parseTransaction(serializedTransaction)).toMatchObject(parseTransaction(unsigned[index]));
      }
    }
  });

  it("adds only the wallet's signature to a Solana transaction that a sponsor pays for", async () => {
    const unsigned = solanaTransaction(ada.solana.address, { feePayer: bob.solana.address });
    const { body } = await provider.sign(ada.solana, ada.device, 'solana', [unsigned]);
    const [before, after] = [unsigned, body.transactions[0]].map((wire) =>
      getTransactionDecoder().decode(base64.decode(wire)),
    );
    expect(after.messageBytes).toEqual(before.messageBytes);
    expect(after.signatures[bob.solana.address]).toBeNull();
    const signature = after.signatures[ada.solana.address];
    expect(ed25519.verify(signature, after.messageBytes, base58.decode(ada.solana.address))).toBe(true);
  });

  it('refuses bytes that are no transaction for this wallet on this network', async () => {
    const attempts = [
      [ada.evm, 'base', evmTransaction({ chainId: 1 })],
      [ada.evm, 'base', '0x1234'],
      [ada.solana, 'base', evmTransaction()],
      [ada.solana, 'solana', solanaTransaction(bob.solana.address)],
      [ada.solana, 'solana', 'bm90IGEgdHJhbnNhY3Rpb24='],
    ];
    for (const [wallet, networkId, bytes] of attempts) {
      expect(await provider.sign(wallet, ada.device, networkId, [bytes])).toEqual(
        refused(422, 'transaction_invalid'),
      );
    }
  });
});

describe.each([
  { family: 'evm', networkId: 'base', build: (_, amount) => evmTransaction({ value: amount }) },
  { family: 'solana', networkId: 'solana', build: (owner, amount) => solanaTransaction(owner, { amount }) },
])('stamps for a $family wallet', ({ family, networkId, build }) => {
  const bytes = (amount = 1n) => build(ada[family].address, amount);
  const sign = (device, changes = {}) => provider.sign(ada[family], device, networkId, [bytes()], changes);
  const stampFor = (changes: object) => {
    const subject = { purpose: 'sign', address: ada[family].address, networkId, transactions: [bytes()] };
    return makeStamp(ada.device, { ...subject, ...changes }, inMs(60_000));
  };

  it('accepts a fresh one from an enrolled device', async () => {
    expect((await sign(ada.device, { stamp: stampFor({}) })).status).toBe(200);
  });

  it('refuses a missing one', async () => {
    expect(await sign(ada.device, { stamp: undefined })).toEqual(refused(400, 'request_invalid'));
  });

  it("refuses one from an unknown device, or from another account's", async () => {
    expect(await sign(createDeviceKey())).toEqual(refused(403, 'device_not_enrolled'));
    expect(await sign(bob.device)).toEqual(refused(403, 'device_not_enrolled'));
  });

  it("refuses a foreign signature under an enrolled device's name", async () => {
    expect(await sign({ ...bob.device, publicKey: ada.device.publicKey })).toEqual(
      refused(403, 'stamp_invalid'),
    );
  });

  it('refuses one that has expired, would last an hour, or had its expiry changed', async () => {
    expect(await sign(ada.device, { expiresAt: inMs(-60_000) })).toEqual(refused(403, 'stamp_expired'));
    expect(await sign(ada.device, { expiresAt: inMs(3_600_000) })).toEqual(refused(403, 'stamp_invalid'));
    const stamp = { ...stampFor({}), expiresAt: inMs(120_000) };
    expect(await sign(ada.device, { stamp })).toEqual(refused(403, 'stamp_invalid'));
  });

  it('refuses altered or added bytes', async () => {
    for (const transactions of [[bytes(2n)], [bytes(), bytes(2n)]]) {
      expect(await sign(ada.device, { transactions })).toEqual(refused(403, 'stamp_invalid'));
    }
  });

  it('refuses one made for another network, wallet or purpose', async () => {
    const others = [
      { networkId: 'ethereum' },
      { address: bob[family].address },
      { purpose: 'export', pageOrigin: networkId, secretHash: [bytes()] },
    ];
    for (const other of others) {
      expect(await sign(ada.device, { stamp: stampFor(other) })).toEqual(refused(403, 'stamp_invalid'));
    }
  });
});

describe('export', () => {
  const allow = (request) => provider.call(`/wallets/${ada.evm.id}/exports`, request);

  it('answers a stamped hash with an expiry and nothing else, once', async () => {
    const { request } = exportRequest(ada.device, ada.evm.address, pageOrigin);
    expect(await allow(request)).toEqual({ status: 201, body: { expiresAt: expect.any(String) } });
    expect(await allow(request)).toEqual(refused(409, 'export_used'));
  });

  it("refuses a foreign device, another secret's hash, and a stamp for another origin", async () => {
    const made = (device, origin) => exportRequest(device, ada.evm.address, origin).request;
    expect(await allow(made(bob.device, pageOrigin))).toEqual(refused(403, 'device_not_enrolled'));
    const swapped = { ...made(ada.device, pageOrigin), secretHash: 'a'.repeat(64) };
    expect(await allow(swapped)).toEqual(refused(403, 'stamp_invalid'));
    expect(await allow(made(ada.device, 'https://elsewhere.example'))).toEqual(refused(403, 'stamp_invalid'));
  });
});
