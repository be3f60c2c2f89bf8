import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components';
import { colors, radius, space } from '@/theme';

/** Marks an account that is sample data and not a person. */
export function SampleTag({ label = 'Sample' }: { readonly label?: string }): ReactNode {
  return (
    <Text variant="caption" color="lavender" style={styles.tag}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.violetTint,
    fontSize: 11,
  },
});
