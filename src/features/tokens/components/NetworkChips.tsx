import { NETWORK_IDS, NETWORKS, type NetworkId } from '@core/networks';
import type { ReactNode } from 'react';

import { Chips, useGutter, type Choice } from '@/components';

import { NetworkLogo } from './TokenLogo';

export const NETWORK_CHOICES: readonly Choice<NetworkId>[] = NETWORK_IDS.map((id) => ({
  value: id,
  label: NETWORKS[id].name,
  leading: <NetworkLogo networkId={id} />,
  testID: `network-${id}`,
}));

interface Props {
  readonly value: NetworkId | null;
  readonly onChange: (networkId: NetworkId | null) => void;
}

/** One network or all of them, on a line that scrolls from edge to edge. */
export function NetworkChips({ value, onChange }: Props): ReactNode {
  return (
    <Chips<NetworkId | null>
      scroll
      label="Network"
      options={[{ value: null, label: 'All', testID: 'network-all' }, ...NETWORK_CHOICES]}
      value={value}
      onChange={onChange}
      style={{ paddingHorizontal: useGutter() }}
    />
  );
}
