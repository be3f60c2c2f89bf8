import type { ReactNode } from 'react';

import { Empty, Page, PagedList } from '@/components';

import { PersonRow } from '../components/PersonRow';
import { UnblockButton } from '../components/UnblockButton';
import { useBlockedPeople } from '../hooks/people';

export function BlockedScreen(): ReactNode {
  const blocked = useBlockedPeople();
  return (
    <Page title="Blocked people" back="/settings" scroll={false}>
      <PagedList
        query={blocked}
        items={blocked.items}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => (
          <PersonRow person={item}>
            <UnblockButton key={item.id} userId={item.id} />
          </PersonRow>
        )}
        empty={
          <Empty
            icon="ban-outline"
            title="Nobody is blocked"
            message="You can block someone from their profile or one of their posts."
          />
        }
      />
    </Page>
  );
}
