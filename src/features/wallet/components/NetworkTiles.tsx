import { NETWORK_IDS, NETWORKS, type NetworkId } from '@core/networks';
import type { ReactNode } from 'react';

import { NetworkLogo } from '@/features/tokens';

import { Tile, TileRow } from './Tile';

interface Props {
  readonly value: NetworkId;
  readonly onChange: (networkId: NetworkId) => void;
}

/** All four networks in view at once, since sending on the wrong one loses funds. */
export function NetworkTiles({ value, onChange }: Props): ReactNode {
  return (
    <TileRow role="radiogroup" aria-label="Network">
      {NETWORK_IDS.map((id) => (
        <Tile
          key={id}
          role="radio"
          aria-checked={id === value}
          label={NETWORKS[id].name}
          look={id === value ? 'chosen' : 'plain'}
          testID={`network-${id}`}
          onPress={() => onChange(id)}
        >
          <NetworkLogo networkId={id} size={22} />
        </Tile>
      ))}
    </TileRow>
  );
}
