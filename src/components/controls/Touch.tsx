import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { colors, springs } from '@/theme';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A control that springs to 96% under the finger. */
export function Touch({ style, ...props }: TouchProps): ReactNode {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringPressable
      role="button"
      {...props}
      onPressIn={() => scale.set(withSpring(0.96, springs.press))}
      onPressOut={() => scale.set(withSpring(1, springs.press))}
      style={[style, pressed]}
    />
  );
}

/** A row that lights up under the finger. It holds no animation, so a long list stays light. */
export function TouchRow({ style, ...props }: TouchProps): ReactNode {
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && styles.lit]} />;
}

const styles = StyleSheet.create({ lit: { backgroundColor: colors.pressed } });
