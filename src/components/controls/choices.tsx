import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, sizes, space } from '@/theme';

import { Text } from '../text/Text';
import { Touch, type TouchProps } from './Touch';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly leading?: ReactNode;
  readonly testID?: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly Choice<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** Underlined tabs within a screen. */
export function TabStrip<Value>({ label, options, value, onChange, style }: Props<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touch
            key={option.label}
            role="tab"
            aria-selected={isChosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isChosen && styles.chosenTab]}
          >
            {option.leading}
            <Text variant="label" color={isChosen ? 'lavender' : 'muted'}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

interface ChipProps extends Omit<TouchProps, 'children'> {
  readonly label: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly selected?: boolean;
}

/** Drawn 36 high inside a 44-point target. */
export function Chip({ label, leading, trailing, selected, style, ...props }: ChipProps): ReactNode {
  return (
    <Touch {...props} style={[styles.chipTarget, props.disabled && styles.disabled, style]}>
      <View style={[styles.chip, selected && styles.chosenChip]}>
        {leading}
        <Text variant="caption" color={selected ? 'lavender' : 'secondary'} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
        {trailing}
      </View>
    </Touch>
  );
}

/** One choice among chips. They wrap, or with `scroll` stay on one line. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
  style,
}: Props<Value> & { readonly scroll?: boolean }): ReactNode {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !scroll && styles.wrap, style]}>
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={chip.label}
          {...chip}
          role="radio"
          aria-checked={own === value}
          selected={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    minHeight: sizes.touch,
    minWidth: 44,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosenTab: { borderBottomColor: colors.violet },
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', columnGap: space.xs },
  wrap: { flexWrap: 'wrap' },
  chipTarget: { minWidth: 44, paddingVertical: space.xxs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  chosenChip: { borderColor: colors.violet, backgroundColor: colors.violetTint },
  disabled: { opacity: 0.4 },
});
