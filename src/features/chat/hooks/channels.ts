import type { Channel, ChannelsQuery, Message, NewChannel } from '@core/api/chat';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api, newRetryKey } from '@/integrations/api';
import { usePagedQuery, type PagedQuery } from '@/integrations/paged-query';
import { queryClient } from '@/integrations/query-client';

import { chatKeys, markRemoved, refresh } from './chat-cache';

export function useChannels(scope: ChannelsQuery['scope']): PagedQuery<Channel> {
  return usePagedQuery({ queryKey: [...chatKeys.channelLists, scope], path: '/channels', query: { scope } });
}

export function useChannel(id: string): UseQueryResult<Channel> {
  return useQuery({
    queryKey: chatKeys.place(id),
    queryFn: ({ signal }) => api.get<Channel>(`/channels/${encodeURIComponent(id)}`, { signal }),
  });
}

function noteChannel(channel: Channel): void {
  queryClient.setQueryData(chatKeys.place(channel.id), channel);
  refresh(chatKeys.channelLists);
}

/** However often it is retried, one form makes one channel. */
export function useCreateChannel(): UseMutationResult<Channel, Error, NewChannel> {
  const [idempotencyKey, setKey] = useState(newRetryKey);
  return useMutation({
    mutationFn: (channel: NewChannel) => api.post<Channel>('/channels', channel, { idempotencyKey }),
    onSuccess: (channel) => {
      setKey(newRetryKey());
      noteChannel(channel);
    },
  });
}

export function useJoinChannel(id: string): UseMutationResult<Channel, Error, void> {
  return useMutation({
    mutationFn: () => api.put<Channel>(`/channels/${id}/membership`),
    onSuccess: noteChannel,
  });
}

export function useLeaveChannel(channel: Channel): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/channels/${channel.id}/membership`),
    onSuccess: () => {
      noteChannel({ ...channel, role: null, memberCount: channel.memberCount - 1 });
      queryClient.removeQueries({ queryKey: chatKeys.messages(channel.id) });
    },
  });
}

export function useDeleteMessage(): UseMutationResult<unknown, Error, Message> {
  return useMutation({
    mutationFn: ({ channelId, id }: Message) => api.delete(`/channels/${channelId}/messages/${id}`),
    onSuccess: (_answer, { id }) => markRemoved(id),
  });
}
