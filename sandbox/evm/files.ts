import { open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';

export async function writeDurably(
  path: string,
  flags: 'a' | 'w' | 'r',
  data?: string | Buffer,
): Promise<void> {
  const file = await open(path, flags);
  try {
    if (data) await file.writeFile(data);
    await file.sync();
  } finally {
    await file.close();
  }
}

/** After a kill the file is whole or absent. */
export async function writeWhole(path: string, data: Buffer): Promise<void> {
  await writeDurably(`${path}.partial`, 'w', data);
  await rename(`${path}.partial`, path);
  await writeDurably(dirname(path), 'r');
}
