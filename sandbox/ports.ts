import { once } from 'node:events';
import { createServer } from 'node:net';

import { listen } from '@server/platform/listen';
import { StartError } from '@server/platform/start-error';

/** How far above the app's port each part listens. The three anvil nodes take 4 to 6. */
const OFFSETS = { ethereum: 1, base: 2, bnb: 3, solana: 7, provider: 8, mailbox: 9 } as const;
const LAST_PORT = 65_535;

/** With an app port of 0, every part takes any free port. */
export function portOf(part: keyof typeof OFFSETS, appPort: number): number {
  return appPort && appPort + OFFSETS[part];
}

export async function probePort(host: string, port: number): Promise<number> {
  const probe = createServer((socket) => socket.destroy());
  const free = await listen(probe, host, port);
  await once(probe.close(), 'close');
  return free;
}

/** Refuses before anything has started if one of the ten ports is taken. Resolves with the app's. */
export async function checkPorts(host: string, port: number): Promise<number> {
  if (port + OFFSETS.mailbox > LAST_PORT) {
    throw new StartError(
      `PORT must be at most ${LAST_PORT - OFFSETS.mailbox}: the sandbox also uses the next nine.`,
    );
  }
  const appPort = await probePort(host, port);
  for (let offset = 1; port !== 0 && offset <= OFFSETS.mailbox; offset++) {
    await probePort('127.0.0.1', port + offset).catch(() => {
      throw new StartError(
        `Port ${port + offset} is in use, and the sandbox needs ${port} to ${port + OFFSETS.mailbox}. Set PORT to another.`,
      );
    });
  }
  return appPort;
}
