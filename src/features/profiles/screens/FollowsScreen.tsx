import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Empty, Page, PagedList, TabStrip, useGutter } from '@/components';

import { FollowRow } from '../components/PersonRow';
import { useFollowList, useProfile, type FollowSide } from '../hooks/people';

const SIDES = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

const EMPTY_TITLES = { followers: 'No followers yet', following: 'Not following anyone yet' } as const;

export function FollowsScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; side?: string }>();
  const [side, setSide] = useState<FollowSide>(params.side === 'following' ? 'following' : 'followers');
  const profile = useProfile(params.id).data;
  const people = useFollowList(params.id, side);
  const gutter = useGutter();
  return (
    <Page title={profile ? `@${profile.handle}` : 'People'} back={`/u/${params.id}`} scroll={false}>
      <TabStrip
        label="List"
        options={SIDES}
        value={side}
        onChange={setSide}
        style={{ paddingHorizontal: gutter }}
      />
      <PagedList
        key={side}
        query={people}
        items={people.items}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => <FollowRow profile={item} />}
        empty={
          <Empty
            icon="people-outline"
            title={EMPTY_TITLES[side]}
            action={{ label: 'Find people', onPress: () => router.push('/people') }}
          />
        }
      />
    </Page>
  );
}
