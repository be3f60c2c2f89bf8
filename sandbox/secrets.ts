import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** A random secret that is made on first use and kept in the folder, so no two sandboxes share one. */
export function keptSecret(folder: string, name: string): string {
  const file = join(folder, `${name}.secret`);
  if (!existsSync(file)) {
    writeFileSync(`${file}.draft`, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    renameSync(`${file}.draft`, file);
  }
  return readFileSync(file, 'utf8');
}
