import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { haptics } from '@/integrations/haptics';
import { colors, radius } from '@/theme';

import { SlideThumb, THUMB_SIZE, TRACK_PADDING } from './SlideThumb';

const FORWARD = ['ArrowRight', 'ArrowUp', 'Enter', ' ', 'increment', 'activate'];
const BACKWARD = ['ArrowLeft', 'ArrowDown', 'Escape', 'decrement'];
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface Props {
  /** Names what a slide would approve, or null while nothing can be. A change resets a drag in progress. */
  readonly subject: string | null;
  readonly label: string;
  readonly isBusy: boolean;
  readonly onApprove: () => void;
}

/** Slide to approve. A keyboard or a screen reader moves it in two steps, so one stray press does nothing. */
export function Slide({ subject, label, isBusy, onApprove }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [halfwayOn, setHalfwayOn] = useState<string | null>(null);
  const armed = isBusy ? null : subject;
  if (halfwayOn !== null && halfwayOn !== armed) setHalfwayOn(null);
  const rest = isBusy ? 1 : halfwayOn ? 0.5 : 0;
  const words = halfwayOn ? 'Once more' : label;

  function approve(): void {
    haptics.thud();
    onApprove();
  }

  function step(input: string): void {
    if (BACKWARD.includes(input)) setHalfwayOn(null);
    if (!armed || !FORWARD.includes(input)) return;
    if (halfwayOn) approve();
    else setHalfwayOn(armed);
  }

  const stepping: ViewProps = Platform.select<object>({
    web: {
      tabIndex: 0,
      onBlur: () => setHalfwayOn(null),
      onKeyDown: ({ key, repeat }: KeyboardEvent) => repeat || step(key),
    },
    default: {
      accessible: true,
      accessibilityActions: ACTIONS,
      accessibilityHint: 'Swipe up twice to approve',
      onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName),
    } satisfies ViewProps,
  });

  return (
    <View
      role="slider"
      aria-label="Slide to approve"
      aria-disabled={!armed}
      aria-busy={isBusy}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={rest * 100}
      aria-valuetext={halfwayOn ? 'Halfway. Once more to approve' : label}
      testID="slide"
      {...stepping}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.track, armed !== null && styles.armed]}
    >
      <SlideThumb
        key={`${armed} ${isBusy}`}
        mode={isBusy ? 'busy' : armed ? 'live' : 'blocked'}
        label={words}
        travel={Math.max(width - THUMB_SIZE - 2 * TRACK_PADDING - 2, 0)}
        rest={rest}
        onReachEnd={approve}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    padding: TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  armed: { borderColor: '#5935B5', backgroundColor: '#1E1540' },
});
