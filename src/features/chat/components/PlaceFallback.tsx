import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Empty, LoadFailure, Page, Spinner } from '@/components';
import { ApiFailure } from '@/integrations/api-failure';

const PLACES = {
  channel: { title: 'Channel', list: '/channels', label: 'See channels' },
  conversation: { title: 'Conversation', list: '/messages', label: 'See messages' },
} as const;

/** It closed, a block hides it, or the link is wrong. What was read of it earlier must not be shown. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiFailure && (error.status === 404 || error.status === 400);
}

interface Props {
  readonly place: keyof typeof PLACES;
  readonly query: UseQueryResult;
}

/** Stands in for a channel or conversation that is loading, failed to load, or is gone. */
export function PlaceFallback({ place, query: { error, refetch } }: Props): ReactNode {
  const { title, list, label } = PLACES[place];
  return (
    <Page title={title} back={list} contentStyle={{ justifyContent: 'center' }}>
      {isGone(error) ? (
        <Empty
          icon="eye-off-outline"
          title={`This ${place} is not available`}
          action={{ label, onPress: () => router.dismissTo(list) }}
        />
      ) : error ? (
        <LoadFailure error={error} onRetry={refetch} />
      ) : (
        <Spinner fill />
      )}
    </Page>
  );
}
