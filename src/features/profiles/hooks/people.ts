import type { Profile } from '@core/api/profiles';
import type { Person } from '@core/api/user';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useMe } from '@/features/account';
import { api } from '@/integrations/api';
import { usePagedQuery, type PagedQuery } from '@/integrations/paged-query';
import { KEPT_OFFLINE } from '@/integrations/query-client';

import { SOCIAL_KEYS } from '../social-cache';

const TYPING_PAUSE_MS = 180;

export type FollowSide = 'followers' | 'following';

export function openProfile(userId: string): void {
  router.push(`/u/${userId}`);
}

export function useIsMe(userId: string): boolean {
  return useMe().data?.id === userId;
}

/** One's own profile is kept on the device, so that it can be shared without a connection. */
export function useProfile(userId: string): UseQueryResult<Profile> {
  return useQuery({
    ...(useIsMe(userId) && KEPT_OFFLINE),
    queryKey: [...SOCIAL_KEYS.profile, userId],
    queryFn: ({ signal }) => api.get<Profile>(`/users/${encodeURIComponent(userId)}`, { signal }),
  });
}

/** People whose handle or name starts with `text`, people to follow if it is empty, and nobody if null. */
export function usePeople(text: string | null, limit?: number): PagedQuery<Profile> {
  const [q, setQ] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQ(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return usePagedQuery({
    queryKey: [...SOCIAL_KEYS.people, 'search', q, limit],
    path: '/users',
    query: { q, limit },
    enabled: q !== null,
  });
}

export function useFollowList(userId: string, side: FollowSide): PagedQuery<Profile> {
  return usePagedQuery({
    queryKey: [...SOCIAL_KEYS.people, side, userId],
    path: `/users/${encodeURIComponent(userId)}/${side}`,
  });
}

export function useBlockedPeople(): PagedQuery<Person> {
  return usePagedQuery({ queryKey: SOCIAL_KEYS.blocked, path: '/me/blocked' });
}
