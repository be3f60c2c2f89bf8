import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from './database';
import type { Bus } from './store';

const CHANNEL = 'server_events';
/** A NOTIFY payload must stay under 8,000 bytes. */
const PART_LENGTH = 7_800;
const RECONNECT_MS = 250;
const PROBE_MS = 15_000;

/**
 * A bus over LISTEN and NOTIFY. A long message goes as several parts in one statement, and PostgreSQL
 * delivers one transaction's notifications together and in order.
 */
export async function openPostgresBus(
  db: Database,
  settings: pg.ClientConfig,
  log: Logger,
): Promise<Bus & { close(): Promise<void> }> {
  const self = randomUUID();
  const emitter = new EventEmitter();
  let listener: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    const client = new pg.Client({ ...settings, query_timeout: PROBE_MS });
    let parts: string[] = [];
    listener = client;
    client.on('error', (error) => log.warn({ err: error }, 'lost the connection that carries events'));
    client.on('notification', ({ payload = '' }) => {
      const [sender, partsLeft, part = ''] = payload.split(' ');
      if (sender === self) return;
      parts.push(part);
      if (partsLeft !== '0') return;
      const message = Buffer.from(parts.join(''), 'base64').toString();
      parts = [];
      emitter.emit('message', message);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    // A connection that only listens would never learn that its peer has gone silent.
    const probe = setInterval(() => client.query('select 1').catch(() => client.end()), PROBE_MS);
    client.once('end', () => {
      clearInterval(probe);
      reconnect();
    });
  }

  function reconnect(): void {
    if (closed) return;
    retry = setTimeout(() => listen().then(() => emitter.emit('gap'), reconnect), RECONNECT_MS);
  }

  await listen();
  return {
    async publish(message) {
      const encoded = Buffer.from(message).toString('base64');
      const count = Math.ceil(encoded.length / PART_LENGTH);
      const payloads = Array.from(
        { length: count },
        (_, at) => `${self} ${count - 1 - at} ${encoded.slice(at * PART_LENGTH, (at + 1) * PART_LENGTH)}`,
      );
      // This process takes its turn once the statement is on its way, so that all deliver side by side.
      await Promise.all([
        db.execute(sql`select pg_notify(${CHANNEL}, part) from unnest(${sql.param(payloads)}::text[]) part`),
        nextTurn().then(() => emitter.emit('message', message)),
      ]);
    },
    subscribe(onMessage, onGap) {
      emitter.on('message', onMessage).on('gap', onGap);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await listener.end();
    },
  };
}
