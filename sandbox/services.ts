import { join } from 'node:path';

import { NETWORK_IDS, type NetworkId } from '@core/networks';
import { writeCatalogue } from '@server/tokens/catalogue';

import { startEvmChain } from './evm';
import type { LocalChain } from './local-chain';
import { startMailbox, type Mailbox } from './mailbox';
import { withSampleLogo } from './market';
import { portOf } from './ports';
import type { ProviderSettings, StartedProvider } from './provider-process';
import { keptSecret } from './secrets';
import { startSolanaChain } from './solana';
import { Teardown } from './teardown';

export const SANDBOX_STAFF = 'staff@example.com';

export interface ServicesOptions {
  readonly dataDir: string;
  /** The app's port, which the others follow; or 0. */
  readonly port: number;
  readonly publicUrl: string;
  startProvider(settings: ProviderSettings): Promise<StartedProvider>;
}

/** Local stand-ins for everything that the server depends on, but for its database. */
export interface Services {
  readonly chains: Readonly<Record<NetworkId, LocalChain>>;
  readonly mailbox: Mailbox;
  readonly provider: StartedProvider;
  /** The settings that point a server at them, as an operator would write them. */
  readonly env: Readonly<Record<string, string>>;
  stop(): Promise<void>;
}

function chainSettings(chain: LocalChain, publicUrl: string): [string, string][] {
  return Object.entries({
    RPC_URL: chain.rpcUrl,
    FEE_ADDRESS: chain.feeAddress,
    SPONSOR_KEY: chain.sponsorKey,
    EXPLORER_TX_URL: `${publicUrl}/sandbox/explorer/${chain.networkId}/`,
    POLL_MS: '100',
    DEPOSIT_POLL_MS: '1000',
  }).map(([name, setting]) => [`${chain.networkId.toUpperCase()}_${name}`, setting]);
}

export function startServices({
  dataDir,
  port,
  publicUrl,
  startProvider,
}: ServicesOptions): Promise<Services> {
  const teardown = new Teardown();
  return teardown.guard(async () => {
    const mailbox = teardown.keep(await startMailbox(portOf('mailbox', port)));
    const serverCredential = keptSecret(dataDir, 'provider-credential');

    async function startChain(id: NetworkId): Promise<LocalChain> {
      const options = { dataDir: join(dataDir, 'chains', id), port: portOf(id, port) };
      return teardown.keep(await (id === 'solana' ? startSolanaChain(options) : startEvmChain(id, options)));
    }
    const starting = [
      startProvider({
        port: portOf('provider', port),
        dataDir: join(dataDir, 'provider'),
        serverCredential,
        encryptionSecret: keptSecret(dataDir, 'provider-encryption'),
        smtpUrl: mailbox.smtpUrl,
      }).then((started) => (teardown.add(() => started.close()), started)),
      startChain('ethereum'),
      startChain('base'),
      startChain('bnb'),
      startChain('solana'),
    ] as const;
    // Each must have started or failed before any is torn down.
    await Promise.allSettled(starting);
    const [provider, ethereum, base, bnb, solana] = await Promise.all(starting);
    const chains = { solana, ethereum, base, bnb };
    const all = NETWORK_IDS.map((id) => chains[id]);

    const catalogueFile = join(dataDir, 'catalogue.json');
    await writeCatalogue(catalogueFile, all.flatMap((chain) => chain.tokens).map(withSampleLogo));
    const rateFeeds = all.flatMap(({ networkId, rateFeeds: feeds }) =>
      Object.entries(feeds).map(([currency, address]) => `${currency}:${networkId}:${address}`),
    );

    const env = {
      ...Object.fromEntries(all.flatMap((chain) => chainSettings(chain, publicUrl))),
      PUBLIC_URL: publicUrl,
      SERVER_SECRET: keptSecret(dataDir, 'server'),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Crypto Social Trading sandbox <sandbox@example.com>',
      PROVIDER_URL: provider.url,
      PROVIDER_CREDENTIAL: serverCredential,
      STAFF_EMAILS: SANDBOX_STAFF,
      BLOCKED_COUNTRIES: 'CU,IR,KP,SY',
      CATALOGUE_FILE: catalogueFile,
      RATE_FEEDS: rateFeeds.join(),
      SPONSOR_DAILY_BUDGET_USD: '100000',
      // Everyone shares one address here, and load tests are welcome.
      CODES_PER_IP_PER_HOUR: '1000000000',
      REQUESTS_PER_MINUTE: '1000000',
    };
    return { chains, mailbox, provider, env, stop: () => teardown.run() };
  });
}
