import { formatTokens } from '@core/format';
import { NETWORK_IDS, NETWORKS, type NetworkId } from '@core/networks';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, Icon, Sheet, Text, TouchRow } from '@/components';
import { NetworkLogo } from '@/features/tokens';
import { UNAVAILABLE } from '@/features/wallet';
import { radius, sizes, space } from '@/theme';

import { useUsdcByNetwork } from '../hooks/usdc';

interface Props {
  readonly value: NetworkId;
  readonly onChange: (networkId: NetworkId) => void;
}

/** The form's network, and a sheet of all four with the USDC held on each. */
export function NetworkChoice({ value, onChange }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const usdc = useUsdcByNetwork();
  const isWide = useWindowDimensions().width >= sizes.narrowScreen;
  return (
    <>
      <Chip
        label={NETWORKS[value].name}
        testID="network"
        leading={isWide && <NetworkLogo networkId={value} size={18} />}
        trailing={<Icon name="chevron-down" size={14} color="muted" />}
        onPress={() => setOpen(true)}
        style={isWide ? styles.chip : styles.narrowChip}
      />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title="Choose a network">
        <View role="radiogroup" aria-label="Network">
          {NETWORK_IDS.map((networkId) => (
            <TouchRow
              key={networkId}
              role="radio"
              aria-checked={networkId === value}
              testID={`network-${networkId}`}
              onPress={() => {
                onChange(networkId);
                setOpen(false);
              }}
              style={styles.row}
            >
              <NetworkLogo networkId={networkId} size={32} />
              <View style={styles.words}>
                <Text variant="label">{NETWORKS[networkId].name}</Text>
                <Text variant="caption" color="muted">
                  {usdc[networkId] === null ? UNAVAILABLE : formatTokens(usdc[networkId], 'USDC')}
                </Text>
              </View>
              {networkId === value && <Icon name="checkmark" color="lavender" />}
            </TouchRow>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { marginRight: 14 },
  narrowChip: { marginRight: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 58, borderRadius: radius.sm },
  words: { flex: 1 },
});
