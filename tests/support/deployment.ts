import { startWalletProvider } from '@provider/index';
import { probePort } from '@sandbox/ports';
import { startServices } from '@sandbox/services';
import { Teardown } from '@sandbox/teardown';
import { createTrader } from '@sandbox/trader';
import { signUp, type SignUpDetails } from '@sandbox/users';

import { runCommand } from './command';
import { startPostgres } from './postgres';
import { temporaryFolder } from './temporary';

/** The four local chains, the mailbox and the wallet provider, all in this process and on free ports. */
export async function startLocalServices() {
  const folder = temporaryFolder();
  const services = await startServices({
    dataDir: folder.path,
    port: 0,
    publicUrl: 'https://app.example',
    startProvider: startWalletProvider,
  });
  return { ...services, stop: () => services.stop().finally(folder.remove) };
}

/** What an operator would have: PostgreSQL and the services, with `serve` to start real processes on them. */
export function startDeployment() {
  const teardown = new Teardown();
  return teardown.guard(async () => {
    const postgres = teardown.keep(await startPostgres());
    const services = teardown.keep(await startLocalServices());
    const env = { ...services.env, DATABASE_URL: postgres.url };

    /** Resolves once it is ready. Give an earlier one's `PORT` to bring that one back. */
    async function serve(settings: Record<string, string> = {}) {
      const port = settings.PORT ?? String(await probePort('127.0.0.1', 0));
      const command = runCommand(['serve'], { ...env, PORT: port, ...settings });
      teardown.add(() => command.stop('SIGKILL'));
      await command.printed(/"msg":"ready"/);
      return { ...command, port, url: `http://127.0.0.1:${port}` };
    }

    /** Signs a user up through the server at `url`. */
    async function createUser(url: string, details: SignUpDetails) {
      const user = await signUp({ baseUrl: url, readMail: services.mailbox.read }, details);
      return { ...user, trader: createTrader(url, user) };
    }

    return { ...services, postgres, env, serve, createUser, stop: () => teardown.run() };
  });
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
