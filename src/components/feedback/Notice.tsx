import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/theme';

import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { OUTCOME_TONES, type Tone } from './tones';

interface Props {
  readonly tone?: Tone;
  readonly message: string;
  /** Controls under the message. */
  readonly children?: ReactNode;
  readonly testID?: string;
}

/** A message that stays in the page: a warning, or why something cannot be done. */
export function Notice({ tone = 'info', message, children, testID }: Props): ReactNode {
  const { icon, color, tint } = OUTCOME_TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <View style={styles.line}>
        <Icon name={icon} size={18} color={color} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="detail"
          testID={testID}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.xs, padding: space.sm, borderRadius: radius.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  message: { flex: 1 },
});
