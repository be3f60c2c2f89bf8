import { publicSettingsSchema } from '@core/api/config';
import { NETWORK_IDS, NETWORKS } from '@core/networks';
import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

import { route } from './route';

export function configArea({ config, chains }: ServerContext): Area {
  return {
    routes: [
      route(
        {
          method: 'get',
          path: '/config',
          summary: 'Read the networks, and whether this is a sandbox',
          access: 'public',
          response: publicSettingsSchema,
        },
        () => ({
          sandbox: config.sandboxUrl === null ? null : { url: config.sandboxUrl },
          networks: NETWORK_IDS.map((id) => ({
            id,
            name: NETWORKS[id].name,
            chainFamily: NETWORKS[id].chainFamily,
            nativeSymbol: NETWORKS[id].nativeSymbol,
            explorerTxUrl: config.networks[id].explorerTxUrl,
            feeAddress: chains[id].feeAddress,
            sponsorAddress: chains[id].sponsorAddress,
            hasSponsor: chains[id].sponsorAddress !== null,
          })),
        }),
      ),
    ],
  };
}
