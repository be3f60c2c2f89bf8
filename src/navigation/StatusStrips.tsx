import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, TouchRow } from '@/components';
import { useWallets } from '@/features/account';
import { useOnline } from '@/integrations/connection';
import { useSandbox } from '@/integrations/server-config';
import { colors, space } from '@/theme';

/** The Sandbox label and the offline banner, above every screen. They take over the top safe area. */
export function StatusStrips({ children }: { readonly children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const sandbox = useSandbox();
  const wallets = useWallets();
  const isOnline = useOnline();
  const hasStrip = sandbox !== null || !isOnline;
  const remaining = useMemo(() => (hasStrip ? { ...insets, top: 0 } : insets), [hasStrip, insets]);

  return (
    <View style={styles.fill}>
      {hasStrip && (
        <View style={[styles.strips, { paddingTop: insets.top }]}>
          {sandbox && (
            <TouchRow
              role="link"
              accessibilityHint="Opens the faucet, the price control and the mailbox"
              testID="sandbox-label"
              hitSlop={space.xs}
              onPress={() => sandbox.open({ address: wallets?.evm })}
              style={styles.strip}
            >
              <Icon name="flask-outline" size={13} color="lavender" />
              <Text variant="caption" color="lavender" maxFontSizeMultiplier={1.3}>
                Sandbox · play money
              </Text>
              <Icon name="open-outline" size={13} color="lavender" />
            </TouchRow>
          )}
          {!isOnline && (
            <View role="alert" testID="offline-banner" style={[styles.strip, styles.offline]}>
              <Icon name="cloud-offline-outline" size={14} color="ink" />
              <Text variant="caption" color="ink" maxFontSizeMultiplier={1.3} style={styles.words}>
                You are offline. Trades and chat are paused.
              </Text>
            </View>
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.page },
  strips: { backgroundColor: '#191138' },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 28,
    paddingHorizontal: space.sm,
  },
  offline: { backgroundColor: colors.caution },
  words: { flexShrink: 1 },
});
