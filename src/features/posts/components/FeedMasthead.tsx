import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTouch, Text, Touch, useGutter } from '@/components';
import { useMe } from '@/features/account';
import { Avatar } from '@/features/profiles';
import { useOnline } from '@/integrations/connection';
import { colors, radius, space } from '@/theme';

export function FeedMasthead(): ReactNode {
  const me = useMe().data;
  const isOnline = useOnline();
  return (
    <View style={[styles.masthead, { paddingHorizontal: useGutter() }]}>
      {me && (
        <Touch role="link" aria-label="Your profile" onPress={() => router.navigate('/profile')}>
          <Avatar person={me} size={52} />
        </Touch>
      )}
      <View style={styles.words}>
        <Text role="heading" variant="heading">
          Feed
        </Text>
        <Text variant="caption" color="lavender" numberOfLines={1}>
          @{me?.handle}
        </Text>
      </View>
      <IconTouch
        icon="search"
        size={20}
        label="Find people"
        testID="find-people"
        onPress={() => router.push('/people')}
        style={styles.disc}
      />
      <IconTouch
        icon="add"
        size={26}
        label="New post"
        testID="compose"
        disabled={!isOnline}
        onPress={() => router.push('/compose')}
        style={[styles.disc, styles.primary]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  words: { flex: 1, paddingLeft: space.xxs },
  disc: {
    borderWidth: 1,
    borderColor: colors.glassRim,
    borderRadius: radius.pill,
    backgroundColor: colors.pressed,
  },
  primary: { backgroundColor: colors.violetFill },
});
