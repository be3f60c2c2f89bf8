import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touch, useGutter, useScrollDirection, type IconName } from '@/components';
import { haptics } from '@/integrations/haptics';
import { colors, radius, ramps, sizes, space, springs } from '@/theme';

export const TABS = [
  { name: 'feed', label: 'Feed', icon: 'newspaper' },
  { name: 'trade', label: 'Trade', icon: 'swap-horizontal' },
  { name: 'channels', label: 'Channels', icon: 'megaphone' },
  { name: 'messages', label: 'Messages', icon: 'chatbubble' },
  { name: 'profile', label: 'Profile', icon: 'person' },
] as const satisfies readonly { name: string; label: string; icon: IconName }[];

type TabName = (typeof TABS)[number]['name'];

const COMPACT_HEIGHT = 46;
const INSET = 3;

interface Props {
  readonly current: string | undefined;
  readonly unread: Partial<Record<TabName, number>>;
  readonly onSelect: (name: TabName) => void;
}

/** The floating bar. A pill springs under the chosen tab, and the labels tuck away while scrolling down. */
export function TabCapsule({ current, unread, onSelect }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isCompact = useScrollDirection((scroll) => scroll.isDown);
  const margin = useGutter() / 2;
  const [width, setWidth] = useState(0);
  const index = TABS.findIndex((tab) => tab.name === current);
  const tabWidth = width / TABS.length;

  const shrink = useDerivedValue(() => withSpring(isCompact ? 1 : 0, springs.glide));
  const position = useDerivedValue(() => withSpring(index, springs.glide));
  const capsule = useAnimatedStyle(() => ({
    height: sizes.tabBar - shrink.get() * (sizes.tabBar - COMPACT_HEIGHT),
  }));
  const pill = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * tabWidth }] }));
  const glyph = useAnimatedStyle(() => ({ transform: [{ translateY: shrink.get() * 8 }] }));
  const caption = useAnimatedStyle(() => ({ opacity: 1 - shrink.get() }));

  return (
    <View style={[styles.dock, { paddingBottom: bottom + space.sm, paddingHorizontal: margin }]}>
      <LinearGradient colors={ramps.fadeToPage} locations={[0, 0.6]} style={styles.fade} />
      <Animated.View style={[styles.capsule, capsule]}>
        <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
        <View style={styles.tint} />
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View style={[styles.pill, { width: tabWidth }, pill]} />
          {TABS.map(({ name, label, icon }) => {
            const isChosen = name === current;
            const color = isChosen ? 'lavender' : 'secondary';
            return (
              <Touch
                key={name}
                role="tab"
                aria-selected={isChosen}
                aria-label={unread[name] ? `${label}, ${unread[name]} unread` : label}
                testID={`tab-${name}`}
                onPress={() => {
                  haptics.tick();
                  useScrollDirection.setState({ isDown: false });
                  onSelect(name);
                }}
                style={styles.tab}
              >
                <Animated.View style={glyph}>
                  <Icon name={isChosen ? icon : `${icon}-outline`} size={21} color={color} />
                  {unread[name] ? <View style={styles.dot} /> : null}
                </Animated.View>
                <Animated.View style={caption}>
                  <Text variant="caption" color={color} maxFontSizeMultiplier={1} style={styles.label}>
                    {label}
                  </Text>
                </Animated.View>
              </Touch>
            );
          })}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: space.lg,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  capsule: {
    width: '100%',
    maxWidth: sizes.content - space.xl,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.glassRim,
    borderRadius: radius.pill,
  },
  tint: { position: 'absolute', inset: 0, backgroundColor: colors.glass },
  tabs: { flex: 1, flexDirection: 'row', marginHorizontal: INSET },
  pill: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.violetTint,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  label: { fontSize: 11, lineHeight: 16, letterSpacing: -0.2 },
  dot: {
    position: 'absolute',
    top: -1,
    right: -4,
    width: 9,
    height: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.violet,
  },
});
