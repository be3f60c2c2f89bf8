import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { colors, radius, sizes, space, springs } from '@/theme';

import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { TouchRow } from './Touch';

const KNOB_TRAVEL = 20;

interface Props {
  readonly label: string;
  readonly detail?: string | undefined;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly disabled?: boolean;
  /** `card` is the near-white card of sign-in. */
  readonly on?: 'page' | 'card';
  readonly testID?: string;
}

interface RowProps extends Props {
  readonly role: 'switch' | 'checkbox';
  readonly children: ReactNode;
}

/** The whole row is the target, its words included. */
function ToggleRow({ role, label, detail, value, onChange, on, children, ...props }: RowProps): ReactNode {
  return (
    <TouchRow
      {...props}
      role={role}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.target, props.disabled && styles.disabled]}
    >
      <View style={[styles.row, role === 'switch' && styles.reversed]}>
        {children}
        <Text
          variant={role === 'switch' ? 'label' : 'detail'}
          color={on === 'card' ? 'ink' : 'text'}
          style={styles.words}
        >
          {label}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" color={on === 'card' ? 'inkMuted' : 'muted'}>
          {detail}
        </Text>
      ) : null}
    </TouchRow>
  );
}

export function Switch(props: Props): ReactNode {
  const { value } = props;
  const knob = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? KNOB_TRAVEL : 0, springs.press) }],
  }));
  return (
    <ToggleRow {...props} role="switch">
      <View style={[styles.track, value && styles.chosen]}>
        <Animated.View style={[styles.knob, knob]} />
      </View>
    </ToggleRow>
  );
}

export function TickBox(props: Props): ReactNode {
  return (
    <ToggleRow {...props} role="checkbox">
      <View style={[styles.box, props.value && styles.chosen]}>
        {props.value && <Icon name="checkmark" size={16} />}
      </View>
    </ToggleRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  target: {
    justifyContent: 'center',
    gap: space.xxs,
    minHeight: sizes.touch,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
  },
  reversed: { flexDirection: 'row-reverse' },
  disabled: { opacity: 0.4 },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: '#6B6779' },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.text },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: 7,
  },
  chosen: { backgroundColor: colors.violetFill, borderColor: colors.violetFill },
});
