import type { ReactNode } from 'react';

import { Empty, Page } from '@/components';

import { HOME, startOverAt } from './pending-link';

export function NotFoundScreen(): ReactNode {
  return (
    <Page contentStyle={{ justifyContent: 'center' }}>
      <Empty
        icon="compass-outline"
        title="There is nothing here"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to the feed', onPress: () => startOverAt(HOME) }}
      />
    </Page>
  );
}
