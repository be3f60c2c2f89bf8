import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Fades in while it moves into place, from 18 points below unless told otherwise. */
export function Rise({ from = 18, style, ...props }: ViewProps & { readonly from?: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 240 })), [progress]);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * from }],
  }));
  return <Animated.View {...props} style={[style, motion]} />;
}
