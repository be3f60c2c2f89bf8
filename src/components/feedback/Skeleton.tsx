import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radius, space, textStyles, type TextVariant } from '@/theme';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props {
  readonly width?: DimensionValue;
  /** The text that it stands in for: it takes the same line height, so nothing jumps. */
  readonly variant?: TextVariant;
  /** For a block rather than a line. */
  readonly height?: number;
  readonly round?: boolean;
}

export function Skeleton({ width = '100%', variant = 'body', height, round }: Props): ReactNode {
  const { fontSize, lineHeight } = textStyles[variant];
  const isStill = useReducedMotion();
  const shape = { height: height ?? fontSize * 0.8, borderRadius: round ? radius.pill : 6 };
  return (
    <View aria-hidden style={[styles.line, { width, height: height ?? lineHeight }]}>
      <Animated.View style={[styles.bar, shape, !isStill && PULSE]} />
    </View>
  );
}

/** Stands in for a list of rows that each have a picture and two lines. */
export function LoadingRows({ count = 6 }: { readonly count?: number }): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={36} height={36} round />
          <View style={styles.words}>
            <Skeleton width="40%" variant="label" />
            <Skeleton width="70%" variant="caption" />
          </View>
        </View>
      ))}
    </View>
  );
}

export function Spinner({
  label = 'Loading',
  fill,
}: {
  readonly label?: string;
  readonly fill?: boolean;
}): ReactNode {
  return <ActivityIndicator aria-label={label} color={colors.lavender} style={fill && styles.fill} />;
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  bar: { backgroundColor: colors.hairline },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1 },
  fill: { flexGrow: 1, padding: space.xl },
});
