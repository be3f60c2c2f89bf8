import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, ramps, sizes, space, type ColorName } from '@/theme';

import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Touch, type TouchProps } from './Touch';

interface Look {
  readonly ramp?: readonly [string, string];
  readonly rim: string;
  readonly label: ColorName;
}

const LOOKS = {
  primary: { ramp: ramps.violet, rim: '#4C1D95', label: 'text' },
  neutral: { ramp: ramps.neutral, rim: colors.line, label: 'text' },
  positive: { ramp: ramps.green, rim: '#15803D', label: 'ink' },
  danger: { ramp: ramps.red, rim: '#7F1D1D', label: 'text' },
  outline: { rim: colors.line, label: 'text' },
  link: { rim: 'transparent', label: 'lavender' },
  linkOnCard: { rim: 'transparent', label: 'violetFill' },
} as const satisfies Record<string, Look>;

interface Props extends Omit<TouchProps, 'children'> {
  readonly label: string;
  readonly variant?: keyof typeof LOOKS;
  readonly size?: 'large' | 'compact';
  readonly icon?: IconName | undefined;
  /** A spinner takes the label's place, and presses are ignored. */
  readonly busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  busy = false,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const look: Look = LOOKS[variant];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      style={[styles.frame, styles[size], { borderColor: look.rim }, disabled && styles.disabled, style]}
    >
      {look.ramp && <LinearGradient colors={look.ramp} style={StyleSheet.absoluteFill} />}
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={look.label} />}
        <Text
          variant="label"
          color={look.label}
          align="center"
          style={[styles.label, size === 'large' && styles.largeLabel]}
        >
          {label}
        </Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={colors[look.label]} style={StyleSheet.absoluteFill} />}
    </Touch>
  );
}

interface IconButtonProps extends Omit<TouchProps, 'children'> {
  readonly icon: IconName;
  readonly label: string;
  readonly color?: ColorName;
  readonly size?: number;
}

/** A bare icon in a 48-point target. */
export function IconTouch({
  icon,
  label,
  color = 'text',
  size = 22,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touch aria-label={label} {...props} style={[styles.icon, props.disabled && styles.disabled, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', borderWidth: 1, paddingVertical: space.xs },
  large: { minHeight: 56, borderRadius: radius.md, paddingHorizontal: space.lg },
  compact: { minHeight: 44, borderRadius: radius.sm, paddingHorizontal: space.sm },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16, lineHeight: 24 },
  icon: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  hidden: { opacity: 0 },
});
