import pg from 'pg';

import { NETWORK_IDS, NETWORKS } from '@core/networks';
import { createChain } from '@server/chains';
import type { Finding } from '@server/chains/chain';
import type { Config } from '@server/config';
import { explainError } from '@server/platform/explain-error';
import { loadCatalogue } from '@server/platform/load-catalogue';
import { createMailer } from '@server/platform/mailer';
import { readConfig } from '@server/settings/read-config';
import type { Environment } from '@server/settings/reader';
import { createTokenDirectory } from '@server/tokens/directory';
import { createWalletProvider } from '@server/wallets/provider';

const CONNECT_TIMEOUT_MS = 10_000;
const MIN_POSTGRES = 15;

/** A check passes with the detail that it returns, and fails with whatever it throws. */
async function attempt(check: string, work: () => Promise<string>): Promise<Finding> {
  return work().then(
    (detail) => ({ check, ok: true, detail }),
    (error: unknown) => ({ check, ok: false, detail: explainError(error) }),
  );
}

async function checkDatabase(url: string): Promise<string> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  const { rows } = await client
    .query<{ major: number; creates: boolean }>(
      `select current_setting('server_version_num')::int / 10000 as major,
         has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create') as creates`,
    )
    .finally(() => client.end());
  const [{ major, creates } = { major: 0, creates: false }] = rows;
  if (major < MIN_POSTGRES) throw new Error(`PostgreSQL ${major} is older than ${MIN_POSTGRES}`);
  if (!creates) throw new Error('this role may not create tables and schemas, which migrations need');
  return `PostgreSQL ${major}`;
}

async function checkNetworks(config: Config): Promise<Finding[]> {
  const now = (): Date => new Date();
  let tokens = createTokenDirectory([], now);
  const catalogue = await attempt('Catalogue', async () => {
    const entries = await loadCatalogue(config);
    tokens = createTokenDirectory(entries, now);
    return `${entries.length} tokens`;
  });
  const networks = NETWORK_IDS.map(async (id) => {
    const chain = createChain(id, config.networks[id]);
    const findings = await chain
      .diagnose(tokens.onNetwork(id))
      .catch((error: unknown) => [{ check: 'node', ok: false, detail: explainError(error) }]);
    for (const { currency, address } of config.rateFeeds.filter((feed) => feed.networkId === id)) {
      const read = async (): Promise<string> =>
        `updated ${(await chain.readRateFeed?.(address))?.updatedAt.toISOString()}`;
      findings.push(await attempt(`${currency} rate feed`, read));
    }
    return findings.map((finding) => ({ ...finding, check: `${NETWORKS[id].name}, ${finding.check}` }));
  });
  return [catalogue, ...(await Promise.all(networks)).flat()];
}

/** Checks every dependency without changing anything, and fails if any check does. */
export async function doctor(env: Environment): Promise<void> {
  const config = readConfig(env);
  const { database, mail, provider } = config;
  const checks = await Promise.all([
    database.kind === 'postgres' ? attempt('Database', () => checkDatabase(database.url)) : [],
    attempt('Mail', () =>
      createMailer(mail)
        .verify()
        .then(() => 'the SMTP server accepts the connection'),
    ),
    attempt(
      'Wallet provider',
      async () => `its pages are at ${(await createWalletProvider(provider).health()).pageOrigin}`,
    ),
    checkNetworks(config),
  ]);
  const findings = checks.flat();
  for (const { check, ok, detail } of findings) console.log(`${ok ? 'ok  ' : 'FAIL'}  ${check}: ${detail}`);
  const failed = findings.filter(({ ok }) => !ok).length;
  console.log(
    failed === 0 ? `All ${findings.length} checks passed.` : `${failed} of ${findings.length} checks failed.`,
  );
  if (failed > 0) process.exitCode = 1;
}
