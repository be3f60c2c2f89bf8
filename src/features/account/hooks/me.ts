import type { Me, MeChanges, Wallets } from '@core/api/account';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/integrations/api';
import { KEPT_OFFLINE, queryClient } from '@/integrations/query-client';
import { startSession, useSession } from '@/integrations/session';
import { useServerEvent } from '@/integrations/socket';

const ME_KEY = ['me'];

/** The signed-in user's own record. */
export function useMe(): UseQueryResult<Me> {
  const isSignedIn = useSession((session) => session.token !== null);
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ME_KEY,
    queryFn: ({ signal }) => api.get<Me>('/me', { signal }),
    enabled: isSignedIn,
    staleTime: 60_000,
  });
}

export function useWallets(): Wallets | null {
  return useMe().data?.wallets ?? null;
}

/** Mounted once while signed in. Follows a suspension, or a change made on another device. */
export function useAccountSync(): void {
  useServerEvent('account.changed', () => void queryClient.invalidateQueries({ queryKey: ME_KEY }));
}

export function enterAccount(sessionToken: string, me: Me): void {
  startSession(sessionToken);
  queryClient.setQueryData(ME_KEY, me);
}

/** A write that answers with the user's new record. */
export function useMeMutation<Input = void>(
  send: (input: Input) => Promise<Me>,
): UseMutationResult<Me, Error, Input> {
  return useMutation({
    mutationFn: send,
    async onSuccess(me) {
      // A read that began before the write would put the old record back.
      await queryClient.cancelQueries({ queryKey: ME_KEY });
      queryClient.setQueryData<Me>(ME_KEY, (current) => (current?.id === me.id ? me : current));
    },
  });
}

export function useChangeMe(): UseMutationResult<Me, Error, MeChanges> {
  return useMeMutation(async (changes: MeChanges) => {
    const me = await api.patch<Me>('/me', changes);
    void queryClient.invalidateQueries({ queryKey: ['social'] });
    return me;
  });
}
