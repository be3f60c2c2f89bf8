import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { toast } from '@/components';
import { api } from '@/integrations/api';
import { queryClient } from '@/integrations/query-client';
import { useServerEvent } from '@/integrations/socket';

import { editProfile, feedPins, forgetPerson, refreshSocial, SOCIAL_KEYS } from '../social-cache';

function showFollowing(userId: string, isFollowing: boolean): void {
  editProfile(userId, (profile) =>
    profile.isFollowing === isFollowing
      ? profile
      : { ...profile, isFollowing, followerCount: profile.followerCount + (isFollowing ? 1 : -1) },
  );
}

/** Follows or unfollows. The screen changes at the tap, and changes back if the server refuses. */
export function useFollow(userId: string): (isFollowing: boolean) => void {
  const mutationKey = ['follow', userId];
  const isLastTap = (): boolean => queryClient.isMutating({ mutationKey }) === 1;
  return useMutation({
    mutationKey,
    // Quick taps reach the server in the order that they were made.
    scope: { id: `follow ${userId}` },
    mutationFn: (isFollowing: boolean) => api[isFollowing ? 'put' : 'delete'](`/users/${userId}/follow`),
    async onMutate(isFollowing) {
      await queryClient.cancelQueries({ queryKey: [...SOCIAL_KEYS.profile, userId] });
      showFollowing(userId, isFollowing);
    },
    onSettled(_answer, error, isFollowing) {
      if (error) toast.error(error);
      if (!isLastTap()) return;
      showFollowing(userId, error ? !isFollowing : isFollowing);
      feedPins.delete('following');
      void refreshSocial(SOCIAL_KEYS.items);
      void refreshSocial(SOCIAL_KEYS.profile);
      // An open list keeps its rows, so that a slip of the thumb can be undone.
      void queryClient.invalidateQueries({ queryKey: SOCIAL_KEYS.people, refetchType: 'none' });
    },
  }).mutate;
}

/** Takes the user's id. */
export function useBlockChange(change: 'block' | 'unblock'): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(userId: string) {
      await api[change === 'block' ? 'put' : 'delete'](`/users/${userId}/block`);
      await forgetPerson(userId);
    },
  });
}

/** Mounted once while signed in. Applies a block made by the other person, or on another device. */
export function useSocialSync(): void {
  useServerEvent('block.changed', ({ userId }) => void forgetPerson(userId));
  useServerEvent('trade.updated', ({ trade }) => {
    if (trade.status === 'confirmed' && trade.purpose === 'swap') void refreshSocial();
  });
}
