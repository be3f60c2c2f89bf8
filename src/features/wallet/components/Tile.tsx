import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text, Touch } from '@/components';
import { colors, radius, space } from '@/theme';

const LOOKS = {
  plain: { borderColor: colors.hairline, backgroundColor: colors.raised },
  chosen: { borderColor: colors.violet, backgroundColor: colors.violetTint },
  main: { borderColor: colors.violetFill, backgroundColor: colors.violetFill },
} as const;

interface Props extends ComponentProps<typeof Touch> {
  readonly label: string;
  readonly look: keyof typeof LOOKS;
}

/** A picture over a label, sharing a row equally with its neighbours. */
export function Tile({ label, look, children, ...touch }: Props): ReactNode {
  return (
    <Touch
      aria-label={label}
      {...touch}
      style={[styles.tile, LOOKS[look], touch.disabled && styles.disabled]}
    >
      {children}
      <Text variant="caption" align="center" style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

export function TileRow(props: ViewProps): ReactNode {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  // Four fit across a small phone. A longer label widens its tile, and the row wraps.
  label: { minWidth: 64 },
  disabled: { opacity: 0.4 },
});
