import type { CatalogueEntry } from '@core/catalogue';
import { LOGO_NAMES } from '@server/tokens/logos';

/** A sample token stands in for the real one of its symbol, so here the symbol may pick the logo. */
export function withSampleLogo(token: CatalogueEntry): CatalogueEntry {
  const logo = token.symbol === 'cbBTC' ? 'BTC' : token.symbol;
  return LOGO_NAMES.includes(logo) ? { ...token, logo } : token;
}
