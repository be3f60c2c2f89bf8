import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { probePort } from '@sandbox/ports';

import { temporaryFolder } from './temporary';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder with PostgreSQL's server programs, if this machine has them. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const folders = [
    ...versions.map((each) => join(DEBIAN_VERSIONS, each, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ];
  return folders.find((folder) => ['initdb', 'postgres'].every((name) => existsSync(join(folder, name))));
}

/** A throwaway PostgreSQL server on a free loopback port. */
export async function startPostgres() {
  const bin = findPostgres();
  if (!bin) throw new Error('Install PostgreSQL 15 or later. Its initdb and postgres must be on the PATH.');
  const folder = temporaryFolder();
  // PostgreSQL refuses to run as root.
  const idOf = (kind: string) => Number(execFileSync('id', [kind, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder.path, user.uid, user.gid);
  const options = { ...user, cwd: folder.path, env: { LC_ALL: 'C' } };
  execFileSync(
    join(bin, 'initdb'),
    ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'],
    options,
  );
  const port = await probePort('127.0.0.1', 0);
  const settings = ['unix_socket_directories=', 'fsync=off', 'max_connections=300', 'shared_buffers=256MB'];
  const args = [
    '-D',
    'data',
    '-h',
    '127.0.0.1',
    '-p',
    String(port),
    ...settings.flatMap((each) => ['-c', each]),
  ];

  let server: ChildProcess | undefined;
  const orphaned = () => server?.kill('SIGQUIT');
  process.once('exit', orphaned);

  const up = () =>
    new Promise<void>((resolve, reject) => {
      let log = '';
      server = spawn(join(bin, 'postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
      server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
      server.stderr?.on('data', (chunk) => {
        log = log.slice(-2000) + chunk;
        if (log.includes('ready to accept connections')) resolve();
      });
    });

  /** Ends it at once, as a crash would. Committed work is recovered at the next start. */
  async function down() {
    const stopping = server;
    server = undefined;
    if (stopping?.kill('SIGQUIT')) await once(stopping, 'exit');
  }

  await up();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    down,
    up,
    restart: () => down().then(up),
    async stop() {
      await down();
      process.off('exit', orphaned);
      folder.remove();
    },
  };
}
