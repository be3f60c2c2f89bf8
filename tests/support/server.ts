import assert from 'node:assert';
import { randomBytes } from 'node:crypto';
import { createServer as createNetServer } from 'node:net';

import { getAddress } from 'viem';
import { base58 } from '@scure/base';

import { CHAIN_FAMILIES } from '@core/networks';
import type { Config } from '@server/config';
import { createServer, type ServerOverrides } from '@server/create-server';
import { sessions, users, wallets } from '@server/db/schema/accounts';
import { hashSessionToken } from '@server/platform/access';
import { listen } from '@server/platform/listen';

import { apiClient } from './api-client';
import { testConfig } from './config';
import { createDatabase } from './database';
import { connectSocket } from './socket-client';

export { STAFF_EMAIL } from './config';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export type TestServerOptions = ServerOverrides & { config?: Partial<Config> };

/**
 * The real server in this process, on in-memory PGlite or a new database at TEST_DATABASE_URL. Nodes and
 * the provider are down unless given, and jobs run only through `runJob` unless `runJobs` is set.
 */
export async function startTestServer({ config, ...overrides }: TestServerOptions = {}) {
  const postgres = process.env.TEST_DATABASE_URL;
  const database = postgres && !config?.database ? await createDatabase(postgres) : null;
  const absent = createNetServer((socket) => socket.destroy()).unref();
  const mail: { to: string; subject: string; text: string }[] = [];
  let offsetMs = 0;
  const clock = {
    now: () => new Date(Date.now() + offsetMs),
    advance: (ms: number) => void (offsetMs += ms),
    set: (time: Date) => void (offsetMs = time.getTime() - Date.now()),
  };

  const server = await createServer(
    {
      ...testConfig(`127.0.0.1:${await listen(absent, '127.0.0.1', 0)}`),
      ...(database && { database: { kind: 'postgres', url: database.url } }),
      ...config,
    },
    { now: clock.now, mail: { send: async (sent) => void mail.push(sent) }, runJobs: false, ...overrides },
  );
  const { ctx } = server;
  const url = `http://127.0.0.1:${server.port}`;

  /** An onboarded, signed-in user written straight to the database. No key exists for their wallets. */
  async function createUser({
    addresses = {
      evm: getAddress(`0x${randomBytes(20).toString('hex')}`),
      solana: base58.encode(randomBytes(32)),
    },
    ...fields
  }: Partial<typeof users.$inferInsert> & { addresses?: { evm?: string; solana?: string } } = {}) {
    const handle = `user_${randomBytes(5).toString('hex')}`;
    const token = randomBytes(32).toString('base64url');
    const createdAt = ctx.now();
    const [user] = await ctx.db
      .insert(users)
      .values({
        email: `${handle}@example.com`,
        handle,
        birthDate: '1990-01-01',
        countryCode: 'US',
        riskAcknowledgedAt: createdAt,
        createdAt,
        ...fields,
      })
      .returning();
    assert(user);
    const userId = user.id;
    const expiresAt = new Date(createdAt.getTime() + YEAR_MS);
    const [session] = await ctx.db
      .insert(sessions)
      .values({ userId, tokenHash: hashSessionToken(token), createdAt, expiresAt })
      .returning();
    assert(session);
    for (const chainFamily of CHAIN_FAMILIES) {
      const address = addresses[chainFamily];
      if (address === undefined) continue;
      await ctx.db.insert(wallets).values({ userId, chainFamily, address, providerWalletId: address });
    }
    const connect = () => connectSocket(url, token);
    return { ...user, token, sessionId: session.id, addresses, api: apiClient(url, token), connect };
  }

  return {
    url,
    ctx,
    db: ctx.db,
    areas: server.areas,
    clock,
    /** Every e-mail sent, oldest first. */
    mail,
    /** Signed out. */
    api: apiClient(url),
    as: (token: string) => apiClient(url, token),
    createUser,
    runJob: server.jobs.run,
    async stop() {
      await server.stop();
      absent.close();
      await database?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;
