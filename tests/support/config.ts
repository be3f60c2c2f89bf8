import { USD_DECIMALS } from '@core/money';
import { NETWORK_IDS } from '@core/networks';
import type { Config } from '@server/config';

export const STAFF_EMAIL = 'staff@example.com';

const dollars = (count: bigint) => count * 10n ** BigInt(USD_DECIMALS);

/** `absent` is the address of a server that the test holds, which stands for every missing dependency. */
export function testConfig(absent: string): Config {
  const networks = NETWORK_IDS.map((id) => [
    id,
    {
      rpcUrl: `http://${absent}`,
      feeAddress:
        id === 'solana'
          ? '8opHzTAnfzRpPEx21XtnrVTX28YQuCpAjcn1PczScKh'
          : '0x000000000000000000000000000000000000fEE5',
      sponsorKey: null,
      pollMs: 50,
      depositPollMs: 200,
      explorerTxUrl: `https://explorer.example/${id}/`,
    },
  ]);
  return {
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'https://app.example',
    trustedProxies: 0,
    secret: 'a secret that only these tests use',
    database: { kind: 'pglite', folder: null },
    networks: Object.fromEntries(networks),
    sponsor: { userCapUsd: dollars(25n), dailyBudgetUsd: dollars(1000n) },
    mail: { smtpUrl: `smtp://${absent}`, from: 'hello@app.example' },
    provider: { url: `http://${absent}`, credential: 'test' },
    staffEmails: [STAFF_EMAIL],
    blockedCountries: ['CU', 'IR', 'KP', 'SY'],
    catalogueFile: null,
    rateFeeds: [],
    priceSampleMs: 60_000,
    iosAppIds: [],
    android: null,
    sentryDsn: null,
    logLevel: (process.env.TEST_LOG_LEVEL as Config['logLevel']) ?? 'error',
    codesPerIpPerHour: null,
    sampleEmailDomain: null,
    requestsPerMinute: 1_000_000,
    sandboxUrl: null,
  };
}
