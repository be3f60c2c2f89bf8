import { formatPercent } from '@core/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { colors, radius, space } from '@/theme';

const PILL_FILLS = { gain: colors.gainTint, loss: colors.lossTint, muted: colors.raised } as const;

/** Follows the figure as it is shown, so a change that reads 0.00% is neither green nor red. */
export function changeColor(percent: string | null): keyof typeof PILL_FILLS {
  const sign = percent === null ? '' : formatPercent(percent)[0];
  return sign === '+' ? 'gain' : sign === '-' ? 'loss' : 'muted';
}

/** A change in percent, or a dash while it is unknown. */
export function Change({ percent }: { readonly percent: string | null }): ReactNode {
  return (
    <Text variant="caption" color={changeColor(percent)} numberOfLines={1}>
      {percent === null ? '–' : formatPercent(percent)}
    </Text>
  );
}

export function ChangePill({ percent }: { readonly percent: string }): ReactNode {
  const color = changeColor(percent);
  return (
    <View style={[styles.pill, { backgroundColor: PILL_FILLS[color] }]}>
      <Text variant="caption" color={color === 'muted' ? 'secondary' : color}>
        {formatPercent(percent)} · 24h
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.xs, paddingVertical: 2, borderRadius: radius.pill },
});
