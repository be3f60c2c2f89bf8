import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { Text, Touch } from '@/components';
import { colors, radius, space } from '@/theme';

/** Four fit across a small phone, and wrap once the text is larger. */
const MIN_WIDTH = 66;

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
  const { fontScale } = useWindowDimensions();
  return (
    <Touch
      aria-label={label}
      {...touch}
      style={[
        styles.tile,
        LOOKS[look],
        { flexBasis: MIN_WIDTH * fontScale },
        touch.disabled && styles.disabled,
      ]}
    >
      {children}
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Touch>
  );
}

export function TileRow(props: ViewProps): ReactNode {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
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
  disabled: { opacity: 0.4 },
});
