import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Text } from '@/components';
import { haptics } from '@/integrations/haptics';
import { colors, radius, ramps, springs } from '@/theme';

export const THUMB_SIZE = 52;
export const TRACK_PADDING = 4;

/** The share of the track that counts as all of it. */
const END = 0.9;
const SETTLE = { ...springs.glide, overshootClamping: true };

interface Props {
  readonly mode: 'live' | 'blocked' | 'busy';
  readonly label: string;
  /** How far the thumb can move, in points. */
  readonly travel: number;
  /** Where it rests, from 0 to 1. */
  readonly rest: number;
  readonly onReachEnd: () => void;
}

/** The slide's moving parts. The drag runs on the UI thread, and only a release at the end calls back. */
export function SlideThumb({ mode, label, travel, rest, onReachEnd }: Props): ReactNode {
  const progress = useSharedValue(rest);
  const grabbedAt = useSharedValue(0);
  useEffect(() => progress.set(withSpring(rest, SETTLE)), [progress, rest]);

  const { tick } = haptics;
  const drag = Gesture.Pan()
    .withTestId('slide-drag')
    .enabled(mode === 'live' && travel > 0)
    .activeOffsetX([-4, 4])
    .shouldCancelWhenOutside(false)
    .onBegin(({ absoluteX }) => grabbedAt.set(absoluteX - progress.get() * travel))
    .onStart(() => scheduleOnRN(tick))
    .onUpdate(({ absoluteX }) => {
      const next = clamp((absoluteX - grabbedAt.get()) / travel, 0, 1);
      if (next >= END !== progress.get() >= END) scheduleOnRN(tick);
      progress.set(next);
    })
    .onEnd(({ absoluteX }, wasReleased) => {
      const hasArrived = wasReleased && (absoluteX - grabbedAt.get()) / travel >= END;
      progress.set(withSpring(hasArrived ? 1 : 0, SETTLE));
      if (hasArrived) scheduleOnRN(onReachEnd);
    });

  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * travel }] }));
  const trail = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 8, 1),
    transform: [{ translateX: (progress.get() - 1) * travel }],
  }));
  const words = useAnimatedStyle(() => ({ opacity: rest > 0 ? 1 : Math.max(1 - progress.get() * 2, 0) }));

  return (
    <>
      <Animated.View style={[styles.trail, trail]} />
      <Animated.View style={[styles.words, rest > 0 && rest < 1 && styles.wordsAhead, words]}>
        <Text
          variant="label"
          color={mode === 'blocked' ? 'secondary' : 'text'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={mode === 'live' && rest === 0 && styles.invitation}
        >
          {label}
        </Text>
      </Animated.View>
      <GestureDetector gesture={drag}>
        <Animated.View testID="slide-thumb" collapsable={false} style={[styles.thumb, thumb]}>
          {mode !== 'blocked' && <LinearGradient colors={ramps.violet} style={StyleSheet.absoluteFill} />}
          <View aria-hidden>
            {mode === 'busy' ? (
              <ActivityIndicator color={colors.text} />
            ) : (
              <Icon name="arrow-forward" size={22} color={mode === 'live' ? 'text' : 'muted'} />
            )}
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  trail: { position: 'absolute', inset: 0, borderRadius: radius.pill, backgroundColor: '#4B2FA8' },
  words: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: THUMB_SIZE + 2 * TRACK_PADDING,
    right: THUMB_SIZE / 2,
    justifyContent: 'center',
  },
  wordsAhead: { left: '60%', right: TRACK_PADDING },
  invitation: { fontSize: 16, lineHeight: 24 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
});
