import { existsSync } from 'node:fs';

import { installPackages } from './debian';
import { findPostgres, startPostgres } from './postgres';

/** With TEST_DATABASE=postgres, each test server gets a database on a throwaway PostgreSQL, not PGlite. */
export default async function setUp() {
  if (!existsSync('/bin/ps')) installPackages('procps');
  if (!findPostgres() && !installPackages('postgresql')) {
    console.warn('PostgreSQL is not installed, so the tests of several server processes will not run.');
  }
  if (process.env.TEST_DATABASE !== 'postgres') return undefined;
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
