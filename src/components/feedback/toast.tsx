import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { messageOf } from '@/integrations/api-failure';
import { colors, radius, sizes, space } from '@/theme';

import { IconTouch } from '../controls/Button';
import { Rise } from '../layout/Rise';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { OUTCOME_TONES, type Tone } from './tones';

const LINGER_MS = 3_500;

const useToast = create<{ shown: { tone: Tone; message: string } | null }>(() => ({ shown: null }));

function show(tone: Tone, message: string): void {
  useToast.setState({ shown: { tone, message } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** One message at the top of the screen. An error stays until it is dismissed or replaced. */
export const toast = {
  success: (message: string): void => show('success', message),
  info: (message: string): void => show('info', message),
  error: (error: unknown): void => show('error', messageOf(error)),
  dismiss: (): void => useToast.setState({ shown: null }),
};

export function ToastLayer(): ReactNode {
  const { shown } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown || shown.tone === 'error') return undefined;
    const timer = setTimeout(toast.dismiss, LINGER_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const tone = OUTCOME_TONES[shown.tone];
  return (
    <View style={[styles.layer, { top: top + space.xs }]}>
      <Rise key={shown.message} from={-18} style={[styles.toast, { borderColor: colors[tone.color] }]}>
        <Icon name={tone.icon} color={tone.color} />
        <Text role="alert" variant="detail" testID="toast" style={styles.message}>
          {shown.message}
        </Text>
        <IconTouch icon="close" label="Dismiss" color="muted" size={18} onPress={toast.dismiss} />
      </Rise>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.content,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  message: { flex: 1, paddingLeft: space.sm, paddingVertical: space.sm },
});
