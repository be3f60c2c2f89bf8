import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import { StartError } from './start-error';

/** Resolves with the port, which the system picks when asked for 0. */
export async function listen(server: Server, host: string, port: number): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that holds it, or set PORT to another.`
        : `Cannot listen on ${host}, port ${port}: ${error.message}`,
    );
  });
  return (server.address() as AddressInfo).port;
}
