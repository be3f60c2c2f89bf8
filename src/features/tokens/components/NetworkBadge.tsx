import { NETWORKS, type NetworkId } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { colors } from '@/theme';

export function NetworkBadge({ networkId }: { readonly networkId: NetworkId }): ReactNode {
  return (
    <View style={styles.badge}>
      <Text variant="caption" color="lavender" numberOfLines={1} style={styles.name}>
        {NETWORKS[networkId].name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, borderRadius: 6, backgroundColor: colors.violetTint },
  name: { fontSize: 11 },
});
