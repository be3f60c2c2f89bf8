import { STANCE_LABELS, type Stance } from '@core/post-rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { colors, radius, space } from '@/theme';

const LOOKS = {
  bullish: { icon: 'trending-up', color: 'gain', tint: colors.gainTint },
  bearish: { icon: 'trending-down', color: 'loss', tint: colors.lossTint },
  neutral: { icon: 'remove', color: 'secondary', tint: colors.pressed },
} as const;

export function StanceIcon({ stance }: { readonly stance: Stance }): ReactNode {
  return <Icon name={LOOKS[stance].icon} size={14} color={LOOKS[stance].color} />;
}

export function StanceTag({ stance }: { readonly stance: Stance }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: LOOKS[stance].tint }]}>
      <StanceIcon stance={stance} />
      <Text variant="caption" color={LOOKS[stance].color} testID="stance">
        {STANCE_LABELS[stance]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
