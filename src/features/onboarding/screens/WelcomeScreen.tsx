import { ADULT_AGE } from '@core/account-rules';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Page, Rise, Text, Touch } from '@/components';
import { colors, radius, ramps, space } from '@/theme';

import { Emblem } from '../components/Emblem';

const MAX_EMBLEM_SIZE = 280;
const GLOSS = ['#3A3350', colors.ink, colors.page] as const;

export function WelcomeScreen(): ReactNode {
  const { height } = useWindowDimensions();
  const backdrop = (
    <LinearGradient colors={ramps.welcome} locations={[0.38, 0.62, 0.84, 1]} style={styles.fill} />
  );
  const start = (
    <Touch testID="get-started" onPress={() => router.push('/sign-in')} style={styles.start}>
      <LinearGradient colors={GLOSS} locations={[0, 0.55, 1]} style={StyleSheet.absoluteFill} />
      <Text variant="heading">Get started</Text>
      <View>
        <Icon name="arrow-forward" size={20} color="lavender" />
      </View>
    </Touch>
  );
  return (
    <Page backdrop={backdrop} footer={start} contentStyle={styles.content}>
      <Rise from={0}>
        <Emblem size={Math.min(height * 0.3, MAX_EMBLEM_SIZE)} />
      </Rise>
      <Rise style={styles.words}>
        <Text role="heading" variant="wordmark" align="center">
          Crypto Social Trading
        </Text>
        <Text variant="heading" color="lavender" align="center">
          Swap tokens with friends
        </Text>
        <Text color="secondary" align="center">
          Your own wallets on Solana, Ethereum, Base and BNB Chain, with every cost shown before you slide.
        </Text>
      </Rise>
      <Text variant="caption" color="lavender" align="center" style={styles.smallPrint}>
        For adults {ADULT_AGE} and over. Crypto can lose all its value.
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { alignItems: 'center', justifyContent: 'center', paddingBottom: space.huge },
  words: { gap: space.xs, maxWidth: 340 },
  smallPrint: { marginTop: space.xs },
  start: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 60,
    marginBottom: space.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.glassRim,
    borderRadius: radius.pill,
    boxShadow: '0 10px 24px rgba(41, 23, 92, 0.45)',
  },
});
