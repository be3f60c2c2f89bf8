import type { Token } from '@core/api/token';
import type { CatalogueEntry, ListedToken } from '@core/catalogue';
import { toDecimal, USD_DECIMALS } from '@core/money';
import { NETWORK_IDS, NETWORKS, type NetworkId } from '@core/networks';
import { NATIVE, tokenIdOf } from '@core/token-id';

import { ApiError } from '../platform/api-error';
import { percentChange } from './percent-change';
import { createPriceBoard, type PriceBoard } from './price-board';
import { indexTokens, type SearchPage } from './search';

/** The catalogue and its latest prices, answered from memory. Tokenized stocks are never in it. */
export interface TokenDirectory {
  /** Ignores the case of an EVM address. */
  find(id: string): ListedToken | undefined;
  /** Throws the API error that says why not: unknown, or a tokenized stock. `field` is named in it. */
  require(id: string, field: string): ListedToken;
  /** USDC and the native token first. */
  onNetwork(networkId: NetworkId): readonly ListedToken[];
  /** An empty query lists everything. */
  search(query: string, networkId: NetworkId | undefined, from: number, limit: number): SearchPage;
  /** With `USD_DECIMALS`. Null when there is no fresh price. */
  priceUsd(id: string): bigint | null;
  present(token: ListedToken): Token;
  readonly prices: PriceBoard;
}

/** Every network gets USDC and its native token, whether or not the catalogue lists them. */
export function createTokenDirectory(catalogue: readonly CatalogueEntry[], now: () => Date): TokenDirectory {
  const all = catalogue.map(withId);
  const stocks = new Set(all.filter((token) => token.isTokenizedStock).map(({ id }) => lookupKey(id)));
  const networks = new Map(NETWORK_IDS.map((networkId) => [networkId, listNetwork(networkId, all)]));
  const tokens = interleave([...networks.values()]);
  const byKey = new Map(tokens.map((token) => [lookupKey(token.id), token]));
  const searchAll = indexTokens(tokens);
  const searches = new Map([...networks].map(([networkId, listed]) => [networkId, indexTokens(listed)]));
  const prices = createPriceBoard(now);
  const find = (id: string): ListedToken | undefined => byKey.get(lookupKey(id));

  return {
    find,
    prices,
    require(id, field) {
      const token = find(id);
      if (token) return token;
      throw stocks.has(lookupKey(id))
        ? new ApiError(422, 'tokenized_stock', `${field}: Tokenized stocks are not offered.`)
        : new ApiError(404, 'unknown_token', `${field}: This token is not listed.`);
    },
    onNetwork: (networkId) => networks.get(networkId) ?? [],
    search: (query, networkId, from, limit) =>
      ((networkId && searches.get(networkId)) ?? searchAll)(query, from, limit),
    priceUsd(id) {
      const token = find(id);
      return (token && prices.get(token.networkId, token.id)?.usd) ?? null;
    },
    present({ id, networkId, contractAddress, symbol, name, decimals, logo, isTokenizedStock }) {
      const price = prices.get(networkId, id);
      return {
        id,
        networkId,
        contractAddress,
        symbol,
        name,
        decimals,
        logoUrl: logo ? `/logos/${logo}.svg` : null,
        priceUsd: price && toDecimal(price.usd, USD_DECIMALS),
        change24h: price && percentChange(price.dayAgoUsd, price.usd),
        isTokenizedStock,
      };
    },
  };
}

function withId(entry: CatalogueEntry): ListedToken {
  return { ...entry, id: tokenIdOf(entry.networkId, entry.contractAddress) };
}

/** Case matters in base58, and not in hex. */
function lookupKey(id: string): string {
  return /:0x/i.test(id) ? id.toLowerCase() : id;
}

function listNetwork(networkId: NetworkId, all: readonly ListedToken[]): ListedToken[] {
  const { usdc, nativeSymbol, nativeDecimals } = NETWORKS[networkId];
  const essentials = [
    { contractAddress: usdc.address, symbol: 'USDC', decimals: usdc.decimals },
    { contractAddress: NATIVE, symbol: nativeSymbol, decimals: nativeDecimals },
  ].map((token) =>
    withId({
      ...token,
      networkId,
      name: token.symbol,
      logo: token.symbol,
      isTokenizedStock: false,
      pools: [],
    }),
  );
  const listed = all.filter((token) => token.networkId === networkId && !token.isTokenizedStock);
  // A key keeps its first place in a map, and its last value.
  return [...new Map([...essentials, ...listed].map((token) => [token.id, token])).values()];
}

/** The networks take turns, so that none fills the first page. The native tokens go before USDC. */
function interleave(lists: readonly (readonly ListedToken[])[]): ListedToken[] {
  return lists
    .flatMap((list) =>
      list.map((token, rank) => ({ token, rank: token.contractAddress === NATIVE ? -1 : rank })),
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({ token }) => token);
}
