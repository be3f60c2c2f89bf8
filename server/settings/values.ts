import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

import { readDestination } from '@core/addresses';
import countryNames from '@core/country-names.json';
import { fromDecimal, USD_DECIMALS } from '@core/money';
import { isNetworkId, NETWORKS, type NetworkId } from '@core/networks';
import { sponsorKeyProblem } from '@server/chains/sponsor-key';
import type { RateFeed } from '@server/config';

const MIN_SECRET_LENGTH = 32;

type Setting<Value> = z.ZodType<Value, string>;

function refuse(check: z.RefinementCtx, message: string): never {
  check.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export function urlOf(...protocols: string[]): Setting<string> {
  return z
    .string()
    .refine(
      (text) => URL.canParse(text) && protocols.some((protocol) => text.startsWith(`${protocol}://`)),
      `must be a URL that starts with ${protocols.map((protocol) => `${protocol}://`).join(' or ')}`,
    );
}

export const httpUrl = urlOf('https', 'http');

export const origin = httpUrl.transform((text, check) => {
  const url = new URL(text);
  return url.href === `${url.origin}/` ? url.origin : refuse(check, 'must have no path, query or password');
});

export function wholeNumber(min: number, max: number): Setting<number> {
  return z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && +text >= min && +text <= max,
      `must be a whole number from ${min} to ${max}`,
    )
    .transform(Number);
}

export const milliseconds = wholeNumber(10, 3_600_000);

export const dollars = z
  .string()
  .regex(/^\d{1,12}(\.\d{1,2})?$/, 'must be an amount of dollars, such as 25 or 12.50')
  .transform((text) => fromDecimal(text, USD_DECIMALS));

export const secret = z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);

/** Entries are parted by commas, semicolons or spaces, and `none` is the empty list. */
export function listOf<Item>(item: Setting<Item>): Setting<Item[]> {
  return z
    .string()
    .transform((text) => (text.toLowerCase() === 'none' ? [] : text.split(/[\s,;]+/).filter(Boolean)))
    .pipe(z.array(item));
}

export const email = z.string().toLowerCase().pipe(z.email('must be an e-mail address'));

export const sender = z.string().refine((text) => {
  const [first, ...more] = addressparser(text, { flatten: true });
  return more.length === 0 && /^\S+@\S+$/.test(first?.address ?? '');
}, 'must be one address, such as "Name <hello@example.com>"');

export const country = z
  .string()
  .toUpperCase()
  .refine((code) => Object.hasOwn(countryNames, code), 'must be an ISO 3166 two-letter code, such as GB');

export function addressOn(networkId: NetworkId): Setting<string> {
  return z.string().transform((text, check) => {
    const reading = readDestination(networkId, text);
    return reading.ok ? reading.address : refuse(check, `is not usable. ${reading.message}`);
  });
}

export function sponsorKeyOn(networkId: NetworkId): Setting<string> {
  return z.string().transform((key, check) => {
    const problem = sponsorKeyProblem(networkId, key);
    return problem === null ? key : refuse(check, problem);
  });
}

export const rateFeed: Setting<RateFeed> = z.string().transform((text, check) => {
  const [, currency, network = '', feed = ''] = /^([a-z]{3}):(\w+):(\w+)$/i.exec(text) ?? [];
  const networkId = network.toLowerCase();
  if (currency && isNetworkId(networkId) && NETWORKS[networkId].chainFamily === 'evm') {
    const reading = readDestination(networkId, feed);
    if (reading.ok) return { currency: currency.toUpperCase(), networkId, address: reading.address };
  }
  return refuse(check, 'must be <currency>:<EVM network>:<feed address>');
});

export const iosAppId = z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>');
export const androidPackage = z
  .string()
  .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a package name, such as com.example.app');
export const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be 32 pairs of hex digits with colons between');
export const logLevel = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent'));
