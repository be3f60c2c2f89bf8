import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colors, textStyles, type ColorName, type TextVariant } from '@/theme';

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: 'left' | 'center' | 'right';
}

/** Type that is large already grows less, as the platforms' own does. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5, wordmark: 1.2 };

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      {...props}
      style={[
        styles.base,
        textStyles[variant],
        { color: colors[color] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ base: { fontVariant: ['tabular-nums'] } });
