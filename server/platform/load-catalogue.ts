import type { CatalogueEntry } from '@core/catalogue';
import type { Config } from '@server/config';
import { readCatalogue, shippedCatalogue } from '@server/tokens/catalogue';

/** The operator's catalogue file, or else the one that ships with the package. */
export async function loadCatalogue({
  catalogueFile,
}: Pick<Config, 'catalogueFile'>): Promise<readonly CatalogueEntry[]> {
  return catalogueFile === null ? shippedCatalogue() : readCatalogue(catalogueFile);
}
