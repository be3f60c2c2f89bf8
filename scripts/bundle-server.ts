import { cp, readdir, rm } from 'node:fs/promises';

import { build } from 'esbuild';

import { dependencies } from '../package.json';

/** Lets the bundled CommonJS libraries load Node's own modules. */
const REQUIRE =
  "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);";

/** Bundles the command and the wallet provider into dist. Only package.json's `dependencies` stay outside. */
export async function bundleServer(): Promise<void> {
  for (const name of await readdir('dist')) {
    if (name.endsWith('.mjs') || name === 'migrations') await rm(`dist/${name}`, { recursive: true });
  }
  await build({
    entryPoints: { cli: 'cli/main.ts', provider: 'wallet-provider/main.ts' },
    outdir: 'dist',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    mainFields: ['module', 'main'],
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: { js: REQUIRE },
    tsconfig: 'tsconfig.json',
    logLevel: 'error',
  });
  await cp('server/db/migrations', 'dist/migrations', { recursive: true });
}
