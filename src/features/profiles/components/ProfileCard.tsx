import type { Profile } from '@core/api/profiles';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, Text, Touch, useGutter } from '@/components';
import { colors, radius, ramps, space } from '@/theme';

import type { FollowSide } from '../hooks/people';
import { Avatar } from './Avatar';
import { SampleTag } from './SampleTag';

const AVATAR = 112;
const RING = 5;
/** The most at which three figures still share a line. */
const FIGURE_SCALE = 1.5;
const GLOW = [`${colors.violet}00`, `${colors.violet}29`, `${colors.violet}99`] as const;

interface FrameProps {
  /** Controls drawn on the banner. */
  readonly banner?: ReactNode;
  readonly avatar: ReactNode;
  readonly children: ReactNode;
}

function Frame({ banner, avatar, children }: FrameProps): ReactNode {
  return (
    <View style={[styles.card, { paddingHorizontal: useGutter() }]}>
      <View>
        <LinearGradient colors={ramps.banner} style={[styles.banner, !banner && styles.lowBanner]}>
          <LinearGradient colors={GLOW} locations={[0.5, 0.78, 1]} style={StyleSheet.absoluteFill} />
          {banner}
        </LinearGradient>
        <View style={styles.ring}>{avatar}</View>
      </View>
      {children}
    </View>
  );
}

function Figure({
  count,
  label,
  singular = label,
  onPress,
}: {
  count: number;
  label: string;
  singular?: string;
  onPress?: () => void;
}): ReactNode {
  const Cell = onPress ? Touch : View;
  return (
    <Cell
      {...(onPress && { onPress, role: 'link' })}
      testID={`count-${label.toLowerCase()}`}
      style={[styles.figure, onPress && styles.ruled]}
    >
      <Text variant="heading" maxFontSizeMultiplier={FIGURE_SCALE}>
        {count.toLocaleString('en-US')}
      </Text>
      <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={FIGURE_SCALE}>
        {count === 1 ? singular : label}
      </Text>
    </Cell>
  );
}

interface Props extends Omit<FrameProps, 'avatar'> {
  readonly profile: Profile;
}

/** Who someone is. The children are what can be done about them. */
export function ProfileCard({ profile, banner, children }: Props): ReactNode {
  const openList = (side: FollowSide) => () => router.push(`/follows/${profile.id}?side=${side}`);
  return (
    <Frame banner={banner} avatar={<Avatar person={profile} size={AVATAR} />}>
      <View>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          align="center"
          testID="profile-name"
          style={styles.name}
        >
          {profile.displayName}
        </Text>
        <View style={styles.handle}>
          <Text variant="detail" color="secondary" testID="profile-handle">
            @{profile.handle}
            {profile.followsYou && ' · Follows you'}
          </Text>
          {profile.isSample && <SampleTag label="Sample account" />}
        </View>
      </View>
      {profile.bio ? (
        <Text align="center" testID="profile-bio" numberOfLines={12}>
          {profile.bio}
        </Text>
      ) : null}
      <View style={styles.figures}>
        <Figure count={profile.postCount} label="Posts" singular="Post" />
        <Figure
          count={profile.followerCount}
          label="Followers"
          singular="Follower"
          onPress={openList('followers')}
        />
        <Figure count={profile.followingCount} label="Following" onPress={openList('following')} />
      </View>
      <View style={styles.actions}>{children}</View>
    </Frame>
  );
}

export function LoadingProfileCard({ banner }: Pick<FrameProps, 'banner'>): ReactNode {
  return (
    <Frame banner={banner} avatar={<Skeleton width={AVATAR} height={AVATAR} round />}>
      <View role="progressbar" aria-label="Loading" style={styles.loading}>
        <Skeleton width="50%" variant="title" />
        <Skeleton width="30%" variant="detail" />
      </View>
      <Skeleton height={60} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.xs },
  banner: {
    height: 160,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  lowBanner: { height: 112 },
  ring: {
    alignSelf: 'center',
    marginTop: -(AVATAR / 2 + RING),
    marginBottom: -space.xs,
    padding: RING,
    borderRadius: radius.pill,
    backgroundColor: colors.profilePage,
  },
  name: { overflow: 'hidden', fontSize: 22, lineHeight: 33 },
  handle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: space.xxs,
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  figure: { flexGrow: 1, minWidth: '33%', alignItems: 'center', paddingHorizontal: space.xxs },
  ruled: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.hairline },
  actions: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.xs },
  loading: { alignItems: 'center' },
});
