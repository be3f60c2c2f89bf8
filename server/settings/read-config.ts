import { z } from 'zod';

import type { NetworkId } from '@core/networks';
import type { ChainSettings } from '@server/chains/chain';
import type { Config, DatabaseConfig, NetworkConfig } from '@server/config';

import { readSettings, type Environment, type Settings } from './reader';
import * as value from './values';

/** About half a block while a trade is in flight, and a few blocks between looks for deposits. */
const POLLING = {
  solana: { pollMs: 400, depositPollMs: 5_000 },
  ethereum: { pollMs: 3_000, depositPollMs: 12_000 },
  base: { pollMs: 1_000, depositPollMs: 4_000 },
  bnb: { pollMs: 500, depositPollMs: 4_000 },
} as const satisfies Record<NetworkId, unknown>;

export function readAddress({ optional }: Settings): Pick<Config, 'host' | 'port'> {
  return {
    host: optional('HOST', z.string()) ?? '127.0.0.1',
    port: optional('PORT', value.wholeNumber(0, 65_535)) ?? 8080,
  };
}

export function readChainSettings({ required, optional }: Settings, id: NetworkId): ChainSettings {
  const prefix = id.toUpperCase();
  return {
    rpcUrl: required(`${prefix}_RPC_URL`, value.httpUrl),
    feeAddress: required(`${prefix}_FEE_ADDRESS`, value.addressOn(id)),
    sponsorKey: optional(`${prefix}_SPONSOR_KEY`, value.sponsorKeyOn(id)),
    pollMs: optional(`${prefix}_POLL_MS`, value.milliseconds) ?? POLLING[id].pollMs,
  };
}

function readNetwork(settings: Settings, id: NetworkId): NetworkConfig {
  const prefix = id.toUpperCase();
  return {
    ...readChainSettings(settings, id),
    explorerTxUrl: settings.required(`${prefix}_EXPLORER_TX_URL`, value.httpUrl),
    depositPollMs:
      settings.optional(`${prefix}_DEPOSIT_POLL_MS`, value.milliseconds) ?? POLLING[id].depositPollMs,
  };
}

function readAndroid({ required, optional }: Settings): Config['android'] {
  const packageName = optional('ANDROID_PACKAGE', value.androidPackage);
  if (packageName === null) return null;
  return { packageName, fingerprints: required('ANDROID_CERT_SHA256', value.listOf(value.fingerprint)) };
}

/** Reads and checks the whole configuration. docs/operation.md describes each setting. */
export function readConfig(env: Environment, database?: DatabaseConfig): Config {
  return readSettings(env, (settings) => {
    const { required, optional } = settings;
    return {
      ...readAddress(settings),
      publicUrl: required('PUBLIC_URL', value.origin),
      trustedProxies: optional('TRUSTED_PROXIES', value.wholeNumber(0, 10)) ?? 0,
      secret: required('SERVER_SECRET', value.secret),
      database: database ?? {
        kind: 'postgres',
        url: required('DATABASE_URL', value.urlOf('postgres', 'postgresql')),
      },
      mail: {
        smtpUrl: required('SMTP_URL', value.urlOf('smtps', 'smtp')),
        from: required('MAIL_FROM', value.sender),
      },
      provider: {
        url: required('PROVIDER_URL', value.httpUrl),
        credential: required('PROVIDER_CREDENTIAL', value.secret),
      },
      staffEmails: required('STAFF_EMAILS', value.listOf(value.email)),
      blockedCountries: required('BLOCKED_COUNTRIES', value.listOf(value.country)),
      networks: {
        solana: readNetwork(settings, 'solana'),
        ethereum: readNetwork(settings, 'ethereum'),
        base: readNetwork(settings, 'base'),
        bnb: readNetwork(settings, 'bnb'),
      },
      sponsor: {
        userCapUsd: optional('SPONSOR_USER_CAP_USD', value.dollars) ?? value.dollars.parse('25'),
        dailyBudgetUsd: optional('SPONSOR_DAILY_BUDGET_USD', value.dollars) ?? value.dollars.parse('500'),
      },
      catalogueFile: optional('CATALOGUE_FILE', z.string()),
      rateFeeds: optional('RATE_FEEDS', value.listOf(value.rateFeed)) ?? [],
      priceSampleMs: optional('PRICE_SAMPLE_MS', value.wholeNumber(100, 60_000)) ?? 15_000,
      iosAppIds: optional('IOS_APP_IDS', value.listOf(value.iosAppId)) ?? [],
      android: readAndroid(settings),
      sentryDsn: optional('SENTRY_DSN', value.httpUrl),
      logLevel: optional('LOG_LEVEL', value.logLevel) ?? 'info',
      codesPerIpPerHour: optional('CODES_PER_IP_PER_HOUR', value.wholeNumber(1, 1e9)) ?? 60,
      requestsPerMinute: optional('REQUESTS_PER_MINUTE', value.wholeNumber(1, 1e9)) ?? 3_000,
      sampleEmailDomain: null,
      sandboxUrl: null,
    };
  });
}
