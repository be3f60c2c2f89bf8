import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from './database';
import { DatabaseUnreachable } from './outage';
import { openPostgresBus } from './postgres-bus';
import { MIGRATIONS, type Store } from './store';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;
const MIGRATION_LOCK = 7_301_946;

/** The lock makes processes that start together take turns, and goes with the connection. */
async function migrateOnce(settings: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(settings).on('error', () => undefined);
  await client.connect();
  try {
    const db = drizzle({ client });
    await db.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(db, MIGRATIONS);
  } finally {
    await client.end();
  }
}

/** Drizzle keeps a pooled connection for good when `begin` fails on it, as it does during a restart. */
function pooledDatabase(pool: pg.Pool): Database {
  const db: Database = drizzle({ client: pool, casing: 'snake_case' });
  db.transaction = async (work, settings) => {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseUnreachable('No connection to PostgreSQL.', { cause });
    });
    try {
      const single: Database = drizzle({ client, casing: 'snake_case' });
      return await single.transaction(work, settings);
    } finally {
      client.release();
    }
  };
  return db;
}

export async function openPostgres(url: string, log: Logger): Promise<Store> {
  const settings = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  await migrateOnce(settings);
  const pool = new pg.Pool({ ...settings, max: POOL_SIZE, statement_timeout: QUERY_TIMEOUT_MS });
  // An error event with no listener ends the process. The query that was under way still rejects.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'));
  const db = pooledDatabase(pool);
  const bus = await openPostgresBus(db, settings, log);
  return {
    db,
    bus,
    shared: true,
    async close() {
      await bus.close();
      await pool.end();
    },
  };
}
