import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Empty, Page, PagedList, SearchBox, Text, useGutter } from '@/components';
import { space } from '@/theme';

import { FollowRow } from '../components/PersonRow';
import { usePeople } from '../hooks/people';

export function PeopleScreen(): ReactNode {
  const [text, setText] = useState('');
  const q = text.trim();
  const people = usePeople(q);
  const gutter = useGutter();
  return (
    <Page title="Find people" scroll={false}>
      <View style={{ gap: space.md, paddingHorizontal: gutter, paddingBottom: space.xxs }}>
        <SearchBox
          label="Search by handle or name"
          placeholder="Handle or name"
          testID="people-search"
          maxLength={100}
          value={text}
          onChangeText={setText}
        />
        <Text role="heading" aria-level={2} variant="overline" color="muted">
          {q ? 'Results' : 'People to follow'}
        </Text>
      </View>
      <PagedList
        query={people}
        items={people.items}
        keyExtractor={(profile) => profile.id}
        renderItem={({ item }) => <FollowRow profile={item} />}
        empty={
          <Empty
            icon="people-outline"
            title={q ? 'Nobody found' : 'Nobody new to suggest'}
            message="Type the start of a handle or name, or ask a friend for their profile link."
          />
        }
      />
    </Page>
  );
}
