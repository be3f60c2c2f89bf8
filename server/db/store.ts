import { fileURLToPath } from 'node:url';

import type { Database } from './database';

/** The build copies the folder beside the bundle. */
export const MIGRATIONS = { migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)) };

/** Carries text to every server process that shares the database, this one included. */
export interface Bus {
  publish(message: string): Promise<void>;
  /** `onGap` runs when the bus is back after a time in which messages may have been lost. */
  subscribe(onMessage: (message: string) => void, onGap: () => void): void;
}

/** An open, migrated database. */
export interface Store {
  readonly db: Database;
  readonly bus: Bus;
  /** Whether other processes may be using it too. */
  readonly shared: boolean;
  close(): Promise<void>;
}
