import type { OnboardingStep } from '@core/api/account';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/theme';

const POSITIONS: Record<OnboardingStep, number> = {
  'birth-date': 1,
  country: 1,
  handle: 2,
  risk: 3,
  wallets: 4,
  done: 4,
};

export function StepProgress({ step }: { readonly step: OnboardingStep }): ReactNode {
  const position = POSITIONS[step];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${position} of ${POSITIONS.done}`}
      aria-valuemin={0}
      aria-valuemax={POSITIONS.done}
      aria-valuenow={position}
      style={styles.row}
    >
      {Array.from({ length: POSITIONS.done }, (_, index) => (
        <View key={index} style={[styles.segment, index < position && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xxs, marginTop: space.xxs },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.lavender, opacity: 0.4 },
  reached: { backgroundColor: colors.violetFill, opacity: 1 },
});
