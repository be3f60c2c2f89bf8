import { createServer as createHttpServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import type { Area } from './area';
import { AREAS } from './areas';
import { createChains } from './chains';
import type { Config } from './config';
import type { ServerContext } from './context';
import { openStore } from './db/open-store';
import { createEvents } from './platform/events';
import { createApp } from './platform/http/app';
import { createJobs, type JobRunner } from './platform/jobs';
import { createLeases, SOLE_LEASES } from './platform/leases';
import { loadCatalogue } from './platform/load-catalogue';
import { listen } from './platform/listen';
import { createLog } from './platform/log';
import { createMailer } from './platform/mailer';
import { createRateLimits, createThrottle } from './platform/rate-limits';
import { attachSocket } from './platform/socket';
import { Connections } from './platform/socket/connections';
import { createTokenDirectory } from './tokens/directory';
import { createWalletProvider } from './wallets/provider';

/** How long requests under way get to finish once the server is stopping. */
const DRAIN_MS = 10_000;

export type ServerOverrides = Partial<
  Pick<ServerContext, 'now' | 'log' | 'mail' | 'chains' | 'tokens' | 'provider'>
> & {
  /** Served after the areas' own pages. */
  readonly pages?: readonly Hono[];
  readonly extraAreas?: readonly ((ctx: ServerContext) => Area)[];
  /** False leaves each job to be run by hand. */
  readonly runJobs?: boolean;
};

export interface RunningServer {
  readonly ctx: ServerContext;
  readonly areas: readonly Area[];
  readonly jobs: JobRunner;
  readonly port: number;
  /** Finishes the requests and job runs under way, then closes the database. */
  stop(): Promise<void>;
}

/** Opens the database, builds every area and starts listening. */
export async function createServer(config: Config, overrides: ServerOverrides = {}): Promise<RunningServer> {
  const { now = () => new Date(), log = createLog(config), mail = createMailer(config.mail) } = overrides;
  const catalogue = await loadCatalogue(config);
  const store = await openStore(config.database, log);
  try {
    const { db } = store;
    const connections = new Connections();
    const events = createEvents(store.bus, connections, log);
    const jobs = createJobs(store.shared ? createLeases(db) : SOLE_LEASES, events, log);
    const limits = createRateLimits({ db, now, jobs });
    const hooks = { tradeConfirmed: [], accountDeleted: [] };
    const chains = overrides.chains ?? createChains(config.networks);
    const tokens = overrides.tokens ?? createTokenDirectory(catalogue, now);
    const provider = overrides.provider ?? createWalletProvider(config.provider);
    const ctx = { config, db, now, log, mail, events, jobs, limits, hooks, chains, tokens, provider };

    const areas = [...AREAS, ...(overrides.extraAreas ?? [])].map((create) => create(ctx));
    for (const area of areas) await area.start?.();

    const throttle = createThrottle(config.requestsPerMinute);
    const http = createHttpServer(
      getRequestListener(createApp(ctx, areas, throttle, overrides.pages ?? []).fetch),
    );
    const closeSockets = attachSocket(http, { ctx, areas, connections, throttle });
    const port = await listen(http, config.host, config.port);
    if (overrides.runJobs !== false) await jobs.start();

    async function stop(): Promise<void> {
      closeSockets();
      const idle = setInterval(() => http.closeIdleConnections(), 50);
      const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
      await Promise.all([new Promise((resolve) => http.close(resolve)), jobs.stop()]);
      clearInterval(idle);
      clearTimeout(deadline);
      for (const area of areas) await area.stop?.();
      await store.close();
    }
    return { ctx, areas, jobs, port, stop };
  } catch (error) {
    await store.close();
    throw error;
  }
}
