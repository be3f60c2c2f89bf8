import type { CatalogueEntry } from '@core/catalogue';
import type { Config } from '@server/config';
import { readCatalogue, shippedCatalogue } from '@server/tokens/catalogue';

import { StartError } from './start-error';

/** The operator's catalogue file, or else the one that ships with the package. */
export async function loadCatalogue({
  catalogueFile,
}: Pick<Config, 'catalogueFile'>): Promise<readonly CatalogueEntry[]> {
  if (catalogueFile === null) return shippedCatalogue();
  return readCatalogue(catalogueFile).catch((error: Error) => {
    throw new StartError(`CATALOGUE_FILE is not usable. ${error.message}`);
  });
}
