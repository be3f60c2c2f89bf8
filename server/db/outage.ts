import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes for a lost connection, exhausted resources and a server that is stopping or starting. */
const OUTAGE_STATE = /^(08|53|57)/;

/** No connection to PostgreSQL could be had. */
export class DatabaseUnreachable extends Error {
  override readonly name = 'DatabaseUnreachable';
}

/** Tells a database that is away, which a retry may cure, from a query that is wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof DatabaseUnreachable) return true;
  if (cause instanceof pg.DatabaseError) return OUTAGE_STATE.test(cause.code ?? '');
  return (
    error instanceof DrizzleQueryError &&
    cause instanceof Error &&
    ('syscall' in cause || cause instanceof AggregateError || /connect|timeout/i.test(cause.message))
  );
}
