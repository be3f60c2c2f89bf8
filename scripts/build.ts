import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { lockFolder } from '@server/platform/folder-lock';

const COMMON = ['core', 'scripts', 'package.json', 'package-lock.json', 'tsconfig.json'];

const PARTS = {
  server: {
    sources: [...COMMON, 'server', 'sandbox', 'wallet-provider', 'cli'],
    output: 'dist/cli.mjs',
    progress: 'Bundling the server…',
    build: async () => (await import('./bundle-server')).bundleServer(),
  },
  web: {
    sources: [
      ...COMMON,
      'app',
      'src',
      'assets',
      'public',
      'index.ts',
      'app.config.ts',
      'babel.config.js',
      'metro.config.js',
      'scripts/viem-imports.cjs',
    ],
    output: 'dist/web/index.html',
    progress: 'Building the web app, which takes about a minute the first time…',
    build: async () => (await import('./export-web')).exportWeb(),
  },
};

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function fingerprint(sources: readonly string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.filter(existsSync).flatMap(filesIn))
    hash.update(file).update(readFileSync(file));
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(inlined.sort())).digest('hex');
}

/** Builds the named parts, or both, skipping any whose sources are as they were at its last build. */
async function build(names: readonly string[]): Promise<void> {
  mkdirSync('dist', { recursive: true });
  const deadline = Date.now() + 10 * 60_000;
  // Another `npm start` or `npm test` in this checkout may be building.
  while (
    !(await lockFolder('dist').catch((error: unknown) =>
      Date.now() < deadline ? null : Promise.reject(error),
    ))
  ) {
    await sleep(250);
  }
  for (const [name, part] of Object.entries(PARTS)) {
    if (names.length > 0 && !names.includes(name)) continue;
    const record = `dist/.${name}-sources`;
    const current = fingerprint(part.sources);
    if (existsSync(part.output) && existsSync(record) && readFileSync(record, 'utf8') === current) continue;
    console.log(part.progress);
    rmSync(record, { force: true });
    await part.build();
    writeFileSync(record, current);
  }
}

build(process.argv.slice(2)).catch((error: Error) => {
  console.error(`The build failed. ${error.message}`);
  process.exit(1);
});
