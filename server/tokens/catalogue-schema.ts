import { base58 } from '@scure/base';
import { getAddress, isAddress } from 'viem/utils';
import { z } from 'zod';

import type { CatalogueEntry } from '@core/catalogue';
import { NETWORK_IDS, NETWORKS, type NetworkId } from '@core/networks';
import { NATIVE } from '@core/token-id';

import { LOGO_NAMES } from './logos';

export const CATALOGUE_LIMITS = { tokens: 20_000, symbol: 16, name: 60, decimals: 36, pools: 8 } as const;

const ADDRESS_RULES = {
  evm: 'must be 0x and 40 hex characters, with a valid checksum if it mixes cases',
  solana: 'must be 32 bytes in base58',
} as const;

/** The address as the chain's tools write it, or null when it is not one. */
export function canonicalAddress(networkId: NetworkId, text: string): string | null {
  if (NETWORKS[networkId].chainFamily === 'solana') {
    return /^[1-9A-HJ-NP-Za-km-z]{32,44}$/.test(text) && base58.decode(text).length === 32 ? text : null;
  }
  const address = text === text.toUpperCase() ? text.toLowerCase() : text;
  return isAddress(address) ? getAddress(address) : null;
}

const text = z
  .string({ error: (issue) => (issue.input === undefined ? 'is missing' : 'must be text in quotes') })
  .trim();

const label = (max: number): z.ZodString =>
  text
    .normalize()
    .min(1, 'is empty')
    .max(max, `is longer than ${max} characters`)
    .regex(/^\P{C}*$/u, 'holds an invisible or control character');

const DECIMALS_RULE = `must be a whole number from 0 to ${CATALOGUE_LIMITS.decimals}, without quotes`;

const entrySchema = z
  .strictObject({
    networkId: text.toLowerCase().pipe(z.enum(NETWORK_IDS, `must be one of ${NETWORK_IDS.join(', ')}`)),
    contractAddress: text,
    symbol: label(CATALOGUE_LIMITS.symbol),
    name: label(CATALOGUE_LIMITS.name),
    decimals: z.int(DECIMALS_RULE).min(0, DECIMALS_RULE).max(CATALOGUE_LIMITS.decimals, DECIMALS_RULE),
    isTokenizedStock: z.boolean('must be true or false, without quotes').default(false),
    pools: z
      .array(text, 'must be a list of addresses')
      .max(CATALOGUE_LIMITS.pools, `holds more than ${CATALOGUE_LIMITS.pools} pools`)
      .default([]),
    logo: z.enum(LOGO_NAMES, `must be one of ${LOGO_NAMES.join(', ')}`).optional(),
  })
  .transform((entry, context): CatalogueEntry => {
    const network = NETWORKS[entry.networkId];
    const refuse = (path: PropertyKey[], message: string): string => {
      context.addIssue({ code: 'custom', path, message });
      return '';
    };
    const address = (path: PropertyKey[], given: string): string =>
      canonicalAddress(network.id, given) ?? refuse(path, ADDRESS_RULES[network.chainFamily]);

    const contractAddress =
      entry.contractAddress.toLowerCase() === NATIVE
        ? NATIVE
        : address(['contractAddress'], entry.contractAddress);
    if (contractAddress === network.wrappedNative) {
      refuse(['contractAddress'], `is wrapped ${network.nativeSymbol}, which is listed as "${NATIVE}"`);
    }
    const fixedDecimals = { [NATIVE]: network.nativeDecimals, [network.usdc.address]: network.usdc.decimals }[
      contractAddress
    ];
    if (fixedDecimals !== undefined && entry.decimals !== fixedDecimals) {
      refuse(['decimals'], `must be ${fixedDecimals} for this token on ${network.name}`);
    }
    if (fixedDecimals !== undefined && entry.isTokenizedStock) {
      refuse(['isTokenizedStock'], 'cannot be true for USDC or a native token');
    }
    return { ...entry, contractAddress, pools: entry.pools.map((pool, at) => address(['pools', at], pool)) };
  });

export const catalogueSchema = z.strictObject(
  {
    tokens: z
      .array(entrySchema, 'must be a list of tokens')
      .max(CATALOGUE_LIMITS.tokens, `holds more than ${CATALOGUE_LIMITS.tokens} tokens`)
      .superRefine((entries, context) => {
        const firstAt = new Map<string, number>();
        entries.forEach(({ networkId, contractAddress }, at) => {
          const key = `${networkId} ${contractAddress}`;
          const first = firstAt.get(key);
          if (first === undefined) firstAt.set(key, at);
          else {
            const message = `repeats entry ${first + 1}`;
            context.addIssue({ code: 'custom', path: [at, 'contractAddress'], message });
          }
        });
      }),
  },
  { error: (issue) => (issue.code === 'invalid_type' ? 'must be { "tokens": [ ... ] }' : undefined) },
);
