import type { Profile } from '@core/api/profiles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components';
import { useOpenConversation } from '@/features/chat';
import { useOnline } from '@/integrations/connection';

import { FollowButton } from './FollowButton';
import { ShareButton } from './ShareControls';

export function OwnActions({ profile }: { readonly profile: Profile }): ReactNode {
  return (
    <>
      <Button
        size="compact"
        variant="neutral"
        label="Edit profile"
        testID="edit-profile"
        onPress={() => router.push('/edit-profile')}
        style={styles.action}
      />
      <ShareButton profile={profile} style={styles.action} />
    </>
  );
}

export function VisitorActions({ profile }: { readonly profile: Profile }): ReactNode {
  const conversation = useOpenConversation();
  const isOnline = useOnline();
  return (
    <>
      <FollowButton profile={profile} style={styles.action} />
      <Button
        size="compact"
        variant="neutral"
        label="Message"
        testID="message"
        busy={conversation.isOpening}
        disabled={!isOnline}
        onPress={() => conversation.open(profile.id)}
        style={styles.action}
      />
      <ShareButton compact profile={profile} />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: 108 } });
