import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { space, type ColorName } from '@/theme';

export interface Figure {
  readonly label: string;
  readonly value: string;
  readonly color?: ColorName;
  readonly testID?: string;
}

interface Props {
  readonly figures: readonly Figure[];
  /** Two to a line at label size, or spread along one line at caption size. */
  readonly layout: 'grid' | 'strip';
}

export function Figures({ figures, layout }: Props): ReactNode {
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value, color = 'text', testID }) => (
        <View key={label} style={layout === 'grid' && styles.half}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant={layout === 'grid' ? 'label' : 'caption'} color={color} testID={testID}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  half: { minWidth: '48%' },
});
