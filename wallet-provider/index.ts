import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { createTransport } from 'nodemailer';

import { serverApi } from './api';
import type { ProviderContext } from './context';
import { pages } from './pages';
import { asRefusal, Refusal } from './refusal';
import { AccountStore } from './store';
import { createVault, type Vault } from './vault';
import { unsealKey } from './wallets';

const MAX_BODY_BYTES = 128 * 1024;
const MAIL_FROM = 'Wallet provider <no-reply@wallet-provider.invalid>';

export interface WalletProviderOptions {
  /** Zero takes a free port. */
  readonly port: number;
  readonly host?: string | undefined;
  /** Where browsers reach the provider. Defaults to `http://localhost:<port>`. */
  readonly publicUrl?: string | undefined;
  readonly dataDir: string;
  /** The bearer token that the app's server presents. */
  readonly serverCredential: string;
  /** Encrypts the wallet keys at rest. The app's server must not know it. */
  readonly encryptionSecret: string;
  readonly smtpUrl: string;
  readonly mailFrom?: string | undefined;
  readonly now?: () => Date;
}

export interface RunningWalletProvider {
  /** For the app's server. */
  readonly url: string;
  /** For browsers. */
  readonly pageOrigin: string;
  close(): Promise<void>;
}

/** Starts the stand-in for an outside wallet provider in this process. `main.ts` gives it its own. */
export async function startWalletProvider(options: WalletProviderOptions): Promise<RunningWalletProvider> {
  const store = new AccountStore(options.dataDir);
  const vault = createVault(options.encryptionSecret);
  requireMatchingSecret(store, vault);

  const host = options.host ?? '127.0.0.1';
  const server = createServer().listen(options.port, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const pageOrigin = new URL(options.publicUrl ?? `http://localhost:${port}`).origin;

  const transport = createTransport(options.smtpUrl, { from: options.mailFrom ?? MAIL_FROM });
  const ctx: ProviderContext = {
    store,
    vault,
    pageOrigin,
    now: options.now ?? (() => new Date()),
    sendMail: ({ to, ...mail }) => transport.sendMail({ ...mail, to: { name: '', address: to } }),
  };
  const app = createApp(ctx, options.serverCredential);
  server.on('request', getRequestListener(app.fetch, { overrideGlobalObjects: false }));

  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
    pageOrigin,
    async close() {
      transport.close();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** With another secret, new wallets would work while every older one failed. */
function requireMatchingSecret(store: AccountStore, vault: Vault): void {
  const account = store.any();
  try {
    if (account) unsealKey({ vault }, account.wallets.evm);
  } catch {
    throw new Error("The wallet provider's encryption secret is not the one that its store was made with.");
  }
}

function createApp(ctx: ProviderContext, serverCredential: string): Hono {
  const refuse = (code: Refusal['code']) => (): never => {
    throw new Refusal(code);
  };
  return new Hono()
    .use(async (c, next) => {
      c.header('Cache-Control', 'no-store');
      await next();
    })
    .use(bodyLimit({ maxSize: MAX_BODY_BYTES, onError: refuse('request_too_large') }))
    .route('/v1', serverApi(ctx, serverCredential).all('*', refuse('not_found')))
    .route('/', pages(ctx))
    .onError((error, c) => {
      const { code, message, status } = asRefusal(error);
      return c.json({ error: { code, message } }, status);
    });
}
