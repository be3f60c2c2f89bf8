import { z } from 'zod';

import { isNetworkId, NETWORK_IDS } from '@core/networks';
import { createChain } from '@server/chains';
import { explainError } from '@server/platform/explain-error';
import { StartError } from '@server/platform/start-error';
import { readChainSettings } from '@server/settings/read-config';
import { readSettings, type Environment } from '@server/settings/reader';
import { addToken } from '@server/tokens/add-token';

/** Needs only the catalogue file and that network's settings. */
export async function addTokenCommand(
  env: Environment,
  [networkId = '', contractAddress]: readonly string[],
  { pool: pools = [], symbol, name }: { pool?: string[]; symbol?: string; name?: string },
): Promise<void> {
  if (!isNetworkId(networkId) || !contractAddress) {
    throw new StartError(`Give a network (${NETWORK_IDS.join(', ')}) and the token's contract address.`);
  }
  const { file, chain } = readSettings(env, (settings) => ({
    file: settings.required('CATALOGUE_FILE', z.string()),
    chain: readChainSettings(settings, networkId),
  }));
  const request = { contractAddress, pools, symbol, name };
  const token = await addToken(file, createChain(networkId, chain), request).catch((error: unknown) => {
    throw new StartError(`The token was not added. ${explainError(error)}`);
  });
  console.log(`Added ${token.symbol} (${token.name}) to ${file}. Restart the server to list it.`);
}
