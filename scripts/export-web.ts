import { execFileSync } from 'node:child_process';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const DRAFT = 'dist/.web-draft';
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf)$/;
/** The top levels take ten times as long for a few percent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 8 } };

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
}

/** Exports the app to dist/web, with compressed copies for the server to send. */
export async function exportWeb(): Promise<void> {
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export', '--platform=web', `--output-dir=${DRAFT}`],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
      },
    },
  );
  const files = await readdir(DRAFT, { recursive: true });
  await Promise.all(
    files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(DRAFT, file))),
  );
  await rm('dist/web', { recursive: true, force: true });
  await rename(DRAFT, 'dist/web');
}
