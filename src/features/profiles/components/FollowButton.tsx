import type { Profile } from '@core/api/profiles';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components';
import { useOnline } from '@/integrations/connection';
import { haptics } from '@/integrations/haptics';

import { useIsMe } from '../hooks/people';
import { useFollow } from '../hooks/relations';

interface Props {
  readonly profile: Profile;
  readonly style?: StyleProp<ViewStyle>;
}

export function FollowButton({ profile, style }: Props): ReactNode {
  const setFollowing = useFollow(profile.id);
  const isOnline = useOnline();
  if (useIsMe(profile.id)) return null;
  const label = profile.isFollowing ? 'Following' : 'Follow';
  return (
    <Button
      size="compact"
      variant={profile.isFollowing ? 'neutral' : 'primary'}
      label={label}
      accessibilityHint={`${profile.isFollowing ? 'Unfollows' : 'Follows'} @${profile.handle}`}
      disabled={!isOnline}
      testID="follow"
      onPress={() => {
        haptics.tick();
        setFollowing(!profile.isFollowing);
      }}
      style={style}
    />
  );
}
