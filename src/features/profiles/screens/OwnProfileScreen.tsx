import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTouch, LastUpdated, LoadFailure, Page, Text, Touch } from '@/components';
import { useMe } from '@/features/account';
import { colors, radius, sizes, space } from '@/theme';

import { OwnActions } from '../components/ProfileActions';
import { LoadingProfileCard, ProfileCard } from '../components/ProfileCard';
import { ProfileTimeline } from '../components/ProfileTimeline';
import { QrCardButton } from '../components/ShareControls';
import { useProfile } from '../hooks/people';
import { useRefreshOnReturn } from '../hooks/refresh-on-return';

/** The Profile tab. Wallet and Settings open from it even when the profile cannot be loaded. */
export function OwnProfileScreen(): ReactNode {
  const me = useMe().data;
  return (
    <Page scroll={false} background="profilePage" testID="own-profile">
      {me && <OwnProfile userId={me.id} />}
    </Page>
  );
}

function OwnProfile({ userId }: { readonly userId: string }): ReactNode {
  const query = useProfile(userId);
  const profile = query.data;
  useRefreshOnReturn();

  const banner = (
    <View style={styles.controls}>
      <Touch testID="open-wallet" onPress={() => router.push('/wallet')} style={styles.wallet}>
        <Icon name="wallet-outline" size={18} />
        <Text variant="label">Wallet</Text>
      </Touch>
      {profile && <QrCardButton profile={profile} />}
      <IconTouch
        icon="settings-outline"
        label="Settings"
        testID="open-settings"
        onPress={() => router.push('/settings')}
      />
    </View>
  );

  if (!profile) {
    return (
      <View style={styles.top}>
        {query.error ? (
          <>
            {banner}
            <LoadFailure error={query.error} onRetry={query.refetch} />
          </>
        ) : (
          <LoadingProfileCard banner={banner} />
        )}
      </View>
    );
  }
  return (
    <ProfileTimeline profile={profile}>
      <View style={styles.top}>
        <ProfileCard profile={profile} banner={banner}>
          <OwnActions profile={profile} />
        </ProfileCard>
        <LastUpdated query={query} align="center" />
      </View>
    </ProfileTimeline>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  wallet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.touch - space.xxs,
    marginLeft: space.xxs,
    marginRight: 'auto',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.glassRim,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
});
