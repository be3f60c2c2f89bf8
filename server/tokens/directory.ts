import type { Token } from '@core/api/token';
import type { ListedToken } from '@core/catalogue';
import type { NetworkId } from '@core/networks';

/** The catalogue and its latest prices, answered from memory. Tokenized stocks are never in it. */
export interface TokenDirectory {
  /** Ignores the case of an EVM address. */
  find(id: string): ListedToken | undefined;
  /** Throws the API error that says why not: unknown, or a tokenized stock. `field` is named in it. */
  require(id: string, field: string): ListedToken;
  /** USDC and the native token first. */
  onNetwork(networkId: NetworkId): readonly ListedToken[];
  /** With `USD_DECIMALS`. Null when there is no fresh price. */
  priceUsd(id: string): bigint | null;
  present(token: ListedToken): Token;
}
