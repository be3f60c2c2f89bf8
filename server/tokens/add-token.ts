import { existsSync } from 'node:fs';

import type { CatalogueEntry } from '@core/catalogue';
import { NATIVE } from '@core/token-id';

import type { Chain } from '../chains/chain';
import { CatalogueError, parseCatalogue, readCatalogue, shippedCatalogue, writeCatalogue } from './catalogue';
import { canonicalAddress } from './catalogue-schema';

export interface TokenToAdd {
  readonly contractAddress: string;
  /** Pools that the venue's rules do not derive. */
  readonly pools: readonly string[];
  /** In place of what the chain says. Needed where the chain says nothing. */
  readonly symbol?: string | undefined;
  readonly name?: string | undefined;
}

/**
 * Reads the token from its chain and appends it to the catalogue file. A file that does not exist yet
 * starts as a copy of the shipped catalogue. On any refusal the file is left as it was.
 */
export async function addToken(path: string, chain: Chain, given: TokenToAdd): Promise<CatalogueEntry> {
  const { network } = chain;
  const addressOf = (text: string): string => {
    const address = canonicalAddress(network.id, text.trim());
    if (!address) throw new CatalogueError(`${JSON.stringify(text)} is not an address on ${network.name}.`);
    return address;
  };
  const contractAddress = addressOf(given.contractAddress);
  const catalogue = existsSync(path) ? await readCatalogue(path) : shippedCatalogue();

  const sought = contractAddress === network.wrappedNative ? NATIVE : contractAddress;
  const listed = catalogue.find(
    (entry) => entry.networkId === network.id && entry.contractAddress === sought,
  );
  if (listed) {
    throw new CatalogueError(
      listed.isTokenizedStock
        ? `${listed.symbol} is marked as a tokenized stock, and those are not offered.`
        : `${listed.symbol} is already listed on ${network.name}.`,
    );
  }

  const inspected = await chain.inspectToken(contractAddress, given.pools.map(addressOf));
  const symbol = given.symbol ?? inspected.symbol;
  const name = given.name ?? inspected.name;
  if (symbol === null || name === null) {
    throw new CatalogueError('The chain gives no symbol and name for this token. Pass --symbol and --name.');
  }
  const entry = { networkId: network.id, ...inspected, symbol, name, isTokenizedStock: false };
  const extended = parseCatalogue({ tokens: [...catalogue, entry] }, 'The catalogue with this token');
  await writeCatalogue(path, extended);
  return extended.at(-1) ?? entry;
}
