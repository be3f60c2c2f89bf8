import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getTransferSolInstruction } from '@solana-program/system';
import * as kit from '@solana/kit';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { serializeTransaction } from 'viem';

import { createDeviceKey, makeStamp, sha256Hex } from '@core/stamp';
import { startWalletProvider } from '@provider/index';

export const inMs = (ms: number) => new Date(Date.now() + ms).toISOString();

/** The stand-in in this process, with a mail server of its own. */
export async function startStandIn(now = () => new Date()) {
  const mail: { to: string; subject: string; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse(Buffer.concat(await stream.toArray()));
      mail.push({ to: envelope.rcptTo[0].address, subject, text });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const options = {
    port: 0,
    dataDir: mkdtempSync(join(tmpdir(), 'wallet-provider-')),
    serverCredential: randomBytes(32).toString('hex'),
    encryptionSecret: randomBytes(32).toString('hex'),
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    now,
  };
  let running = await startWalletProvider(options);
  const { url, pageOrigin } = running;
  return {
    url,
    pageOrigin,
    credential: options.serverCredential,
    options,
    mail,
    newestCode: (email: string) => mail.findLast(({ to }) => to === email).text.match(/\d{6}/)[0],
    /** Stops it, runs `whileDown`, and starts it again at the same address on the same folder. */
    async restart(whileDown = async () => {}) {
      await running.close();
      try {
        await whileDown();
      } finally {
        running = await startWalletProvider({ ...options, port: Number(new URL(url).port) });
      }
    },
    async stop() {
      await running.close();
      smtp.close();
      rmSync(options.dataDir, { recursive: true });
    },
  };
}
export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** Speaks the protocol with nothing of the server's client in between. */
export function protocolClient({ url, credential }: { url: string; credential: string }) {
  async function call(path: string, body?: object, bearer = credential) {
    const response = await fetch(`${url}/v1${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${bearer}`, 'content-type': 'application/json', connection: 'close' },
      body: body && JSON.stringify(body),
    });
    const reply = await response.json();
    return { status: response.status, code: reply.error?.code, body: reply };
  }

  async function newAccount() {
    const email = `${randomUUID()}@example.com`;
    const device = createDeviceKey();
    const { body } = await call('/accounts', { email, devicePublicKey: device.publicKey });
    return { email, device, ...body.wallets };
  }

  /** A well-formed request, with `sent` laid over it after stamping. */
  function sign(
    wallet,
    device,
    networkId,
    transactions: string[],
    { expiresAt = inMs(60_000), ...sent } = {},
  ) {
    const subject = { purpose: 'sign', address: wallet.address, networkId, transactions } as const;
    const stamp = makeStamp(device, subject, expiresAt);
    return call(`/wallets/${wallet.id}/signatures`, { networkId, transactions, stamp, ...sent });
  }

  return { call, newAccount, sign };
}

export function exportRequest(device, address: string, pageOrigin: string, expiresAt = inMs(60_000)) {
  const secret = randomBytes(32).toString('hex');
  const secretHash = sha256Hex(secret);
  const stamp = makeStamp(device, { purpose: 'export', address, pageOrigin, secretHash }, expiresAt);
  return { secret, request: { secretHash, stamp } };
}

/** Submits a form of the stand-in's pages, as a browser would. */
export async function submitForm(origin: string, path: string, fields: Record<string, string>) {
  const response = await fetch(origin + path, {
    method: 'POST',
    headers: { connection: 'close' },
    body: new URLSearchParams(fields),
  });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

export async function revealKeys(origin: string, secret: string) {
  const page = await submitForm(origin, '/export', { secret });
  const key = (family: string) => page.html.match(new RegExp(`data-testid="key-${family}">(\\w+)<`))?.[1];
  return { ...page, evm: key('evm'), solana: key('solana') };
}

export function evmTransaction({ chainId = 8453, nonce = 0, value = 1n } = {}) {
  const to = '0x000000000000000000000000000000000000dEaD';
  return serializeTransaction({ chainId, nonce, to, value, gas: 21_000n, maxFeePerGas: 1_000_000n });
}

export function solanaTransaction(owner: string, { feePayer = owner, amount = 1n } = {}) {
  const source = kit.createNoopSigner(kit.address(owner));
  const destination = kit.address('Vote111111111111111111111111111111111111111');
  const lifetime = { blockhash: kit.blockhash('1'.repeat(32)), lastValidBlockHeight: 1n };
  return kit.pipe(
    kit.createTransactionMessage({ version: 0 }),
    (message) => kit.setTransactionMessageFeePayer(kit.address(feePayer), message),
    (message) => kit.setTransactionMessageLifetimeUsingBlockhash(lifetime, message),
    (message) =>
      kit.appendTransactionMessageInstruction(
        getTransferSolInstruction({ source, destination, amount }),
        message,
      ),
    kit.compileTransaction,
    kit.getBase64EncodedWireTransaction,
  );
}
