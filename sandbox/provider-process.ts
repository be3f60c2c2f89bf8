import { fork } from 'node:child_process';
import { once } from 'node:events';

import { StartError } from '@server/platform/start-error';

export interface ProviderSettings {
  readonly port: number;
  readonly dataDir: string;
  readonly serverCredential: string;
  readonly encryptionSecret: string;
  readonly smtpUrl: string;
}

export interface StartedProvider {
  readonly url: string;
  readonly pageOrigin: string;
  close(): Promise<void>;
}

/** Starts the wallet provider's bundle as its own process, which exits when this one does. */
export async function forkProvider(
  settings: ProviderSettings & { readonly host: string; readonly publicUrl: string | undefined },
  onExit: () => void,
): Promise<StartedProvider> {
  const child = fork(new URL('provider.mjs', import.meta.url), {
    // Out of the terminal's process group, so that it outlasts the requests under way at Ctrl-C.
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    env: {
      PROVIDER_HOST: settings.host,
      PROVIDER_PORT: String(settings.port),
      PROVIDER_PUBLIC_URL: settings.publicUrl,
      PROVIDER_DATA_DIR: settings.dataDir,
      PROVIDER_SERVER_CREDENTIAL: settings.serverCredential,
      PROVIDER_ENCRYPTION_SECRET: settings.encryptionSecret,
      PROVIDER_SMTP_URL: settings.smtpUrl,
    },
  });
  const exited = once(child, 'exit');
  const address = await new Promise<Omit<StartedProvider, 'close'>>((resolve, reject) => {
    child.once('message', resolve);
    exited.then(() => reject(new StartError('The wallet provider stopped while starting.')), reject);
  });
  child.once('exit', onExit);
  return {
    ...address,
    async close() {
      child.off('exit', onExit).kill();
      await exited;
    },
  };
}
