import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { constants } from 'node:fs';
import { mkdir, open, realpath } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { StartError } from './start-error';

type Release = () => Promise<void>;

/** macOS takes a file lock as part of `open`. Node has no name for the flag. */
const O_EXLOCK = 0x20;

async function lockFile(folder: string): Promise<Release> {
  const file = await open(join(folder, '.lock'), constants.O_CREAT | constants.O_NONBLOCK | O_EXLOCK);
  return () => file.close();
}

/** A socket name that is not a file: abstract on Linux, a pipe on Windows. */
async function lockName(folder: string): Promise<Release> {
  const name = `crypto-social-trading-${createHash('sha256').update(folder).digest('hex')}`;
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(process.platform === 'win32' ? `\\\\.\\pipe\\${name}` : `\0${name}`), 'listening');
  return async () => void (await once(server.close(), 'close'));
}

/** Creates the folder and keeps it to this process. The system releases the lock however the process ends. */
export async function lockFolder(path: string): Promise<Release> {
  await mkdir(path, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new StartError(`The data folder ${path} cannot be created: ${error.message}`);
  });
  const folder = await realpath(path);
  try {
    return await (process.platform === 'darwin' ? lockFile(folder) : lockName(folder));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'EADDRINUSE' && code !== 'EAGAIN') throw error;
    throw new StartError(
      `The data folder ${folder} is in use by another process. Stop it, or use another folder.`,
    );
  }
}
