import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTouch, Page, Text, useBottomClearance, useGutter, useKeyboardOpen } from '@/components';
import { useSandbox } from '@/integrations/server-config';
import { colors, radius, ramps, sizes, space } from '@/theme';

import { Emblem } from './Emblem';

const [NIGHT, DUSK, VIOLET, DAWN] = ramps.welcome;
const EMBLEM_SIZE = { min: 72, max: 220 } as const;

interface Props {
  /** The way out, in the top corner. */
  readonly exit?: { readonly label: string; readonly onPress: () => void } | undefined;
  readonly children: ReactNode;
}

/** Welcome's gradient upside down, with one step at a time on a card at the foot. */
export function StepFrame({ exit, children }: Props): ReactNode {
  const [room, setRoom] = useState(0);
  const gutter = useGutter();
  const clearance = useBottomClearance();
  const isTyping = useKeyboardOpen();
  const isUnderSandboxLabel = useSandbox() !== null;
  const emblemSize = Math.min(room - space.md, EMBLEM_SIZE.max);
  const backdrop = (
    <LinearGradient
      colors={[DAWN, VIOLET, DUSK, NIGHT]}
      locations={[0, 0.24, 0.5, 0.85]}
      style={styles.fill}
    />
  );
  return (
    <Page backdrop={backdrop} contentStyle={styles.content}>
      {!isUnderSandboxLabel && <StatusBar style="dark" />}
      <View style={styles.bar}>
        {exit && <IconTouch icon="arrow-back" color="ink" testID="back" {...exit} style={styles.exit} />}
        <Text variant="wordmark" color="ink" maxFontSizeMultiplier={1} numberOfLines={1} style={styles.name}>
          Crypto Social Trading
        </Text>
      </View>
      {/* The emblem takes whatever room the card and the keyboard leave, and never claims any. */}
      <View style={styles.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
        <View style={styles.stage}>{emblemSize >= EMBLEM_SIZE.min && <Emblem size={emblemSize} />}</View>
      </View>
      <View
        style={[
          styles.card,
          { paddingHorizontal: Math.max(gutter, space.md), paddingBottom: isTyping ? space.md : clearance },
        ]}
      >
        {children}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 0, paddingTop: 0, paddingHorizontal: 0, paddingBottom: 0 },
  bar: { minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  exit: { position: 'absolute', left: space.xs },
  name: { fontSize: 22, lineHeight: 30 },
  stage: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  card: {
    gap: space.md,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
});
