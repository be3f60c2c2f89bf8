import type { Profile } from '@core/api/profiles';
import type { Person } from '@core/api/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TouchRow, useGutter } from '@/components';
import { colors, space } from '@/theme';

import { openProfile } from '../hooks/people';
import { Avatar } from './Avatar';
import { FollowButton } from './FollowButton';
import { SampleTag } from './SampleTag';

interface Props {
  readonly person: Person;
  /** The control at the end of the row. */
  readonly children: ReactNode;
}

export function PersonRow({ person, children }: Props): ReactNode {
  const gutter = useGutter();
  return (
    <View testID="person" style={[styles.row, { paddingRight: gutter }]}>
      <TouchRow
        role="link"
        onPress={() => openProfile(person.id)}
        style={[styles.link, { paddingLeft: gutter }]}
      >
        <Avatar person={person} size={44} />
        <View style={styles.names}>
          <Text variant="label" numberOfLines={1}>
            {person.displayName}
          </Text>
          <View style={styles.handle}>
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.shrink}>
              @{person.handle}
            </Text>
            {person.isSample && <SampleTag />}
          </View>
        </View>
      </TouchRow>
      {children}
    </View>
  );
}

export function FollowRow({ profile }: { readonly profile: Profile }): ReactNode {
  return (
    <PersonRow person={profile}>
      <FollowButton key={profile.id} profile={profile} style={styles.follow} />
    </PersonRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  names: { flex: 1 },
  handle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  shrink: { flexShrink: 1 },
  follow: { minWidth: 100 },
});
