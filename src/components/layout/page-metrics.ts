import { createContext, use, useRef } from 'react';
import { useWindowDimensions, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { sizes, space } from '@/theme';

/** True inside the five tabs, where the floating bar covers the foot of the screen. */
export const InTabs = createContext(false);

export const useScrollDirection = create(() => ({ isDown: false }));

const DIRECTION_THRESHOLD = 12;

export function useGutter(dense = false): number {
  const { width } = useWindowDimensions();
  return dense || width < sizes.narrowScreen ? space.sm : space.xl;
}

/** The room that scrolling content leaves at its end, for the home bar and the tab bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return bottom + (use(InTabs) ? sizes.tabBarReserve + space.xs : space.md);
}

/** An `onScroll` handler that shrinks the tab bar while the user scrolls down. */
export function useScrollReport(): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const isInTabs = use(InTabs);
  const lastY = useRef(0);
  return ({ nativeEvent: { contentOffset } }) => {
    const moved = contentOffset.y - lastY.current;
    if (!isInTabs || Math.abs(moved) < DIRECTION_THRESHOLD) return;
    lastY.current = contentOffset.y;
    useScrollDirection.setState({ isDown: moved > 0 && contentOffset.y > sizes.tabBar });
  };
}
