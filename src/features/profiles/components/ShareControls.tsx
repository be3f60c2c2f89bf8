import type { Profile } from '@core/api/profiles';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import QRCodeStyled from 'react-native-qrcode-styled';

import { Button, copyText, IconTouch, shareText, Sheet, Text, toast } from '@/components';
import { colors, radius, ramps, space } from '@/theme';

import { Avatar } from './Avatar';

const COPIED = 'Profile link copied';

interface Props {
  readonly profile: Profile;
  readonly style?: StyleProp<ViewStyle>;
}

export function ShareButton({ profile, compact, style }: Props & { readonly compact?: boolean }): ReactNode {
  const control = {
    label: 'Share profile',
    testID: 'share-profile',
    onPress: () => void shareText(profile.shareUrl, COPIED),
  };
  if (compact) return <IconTouch {...control} icon="share-outline" size={20} style={styles.square} />;
  return <Button {...control} size="compact" style={style} />;
}

/** Opens a card to show in person. Any camera reads it, with or without the app. */
export function QrCardButton({ profile }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconTouch icon="qr-code-outline" label="Show QR card" testID="show-qr" onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title="Scan to follow" testID="qr-card" onClose={() => setOpen(false)}>
        <LinearGradient colors={ramps.banner} style={styles.card}>
          <Avatar person={profile} size={56} />
          <View>
            <Text variant="heading" align="center" numberOfLines={1}>
              {profile.displayName}
            </Text>
            <Text variant="caption" color="lavender" align="center">
              @{profile.handle}
            </Text>
          </View>
          <View role="img" aria-label={`QR code for ${profile.shareUrl}`} style={styles.code}>
            <QRCodeStyled
              data={profile.shareUrl}
              size={184}
              padding={22}
              pieceScale={1.04}
              color={colors.ink}
            />
          </View>
        </LinearGradient>
        <View style={styles.actions}>
          <Button
            size="compact"
            variant="neutral"
            label="Copy link"
            onPress={async () => (await copyText(profile.shareUrl)) && toast.success(COPIED)}
            style={styles.action}
          />
          <ShareButton profile={profile} style={styles.action} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  square: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  card: { alignItems: 'center', gap: space.sm, padding: space.lg, borderRadius: radius.lg },
  code: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.cardField },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  action: { flexGrow: 1 },
});
