import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, useGutter } from '@/components';
import { space } from '@/theme';

import { usePeople } from '../hooks/people';
import { FollowRow } from './PersonRow';

const SHOWN = 5;

/** A few of the most followed people. It draws nothing when there are none. */
export function PeopleToFollow(): ReactNode {
  const { items } = usePeople('', SHOWN);
  const gutter = useGutter();
  if (items.length === 0) return null;
  return (
    <View>
      <Text
        role="heading"
        aria-level={2}
        variant="overline"
        color="muted"
        style={{ paddingHorizontal: gutter, paddingBottom: space.xxs }}
      >
        People to follow
      </Text>
      {items.map((profile) => (
        <FollowRow key={profile.id} profile={profile} />
      ))}
    </View>
  );
}
