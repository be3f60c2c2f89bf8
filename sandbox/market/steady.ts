import type { CatalogueEntry } from '@core/catalogue';

/** A token that follows a currency, which the sample market leaves where it is. */
export function isSteady({ symbol }: CatalogueEntry): boolean {
  return /USD|EUR|^DAI$/.test(symbol);
}
