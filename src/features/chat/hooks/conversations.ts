import type { Conversation, Message, Unread } from '@core/api/chat';
import { focusManager, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { toast } from '@/components';
import { useMe } from '@/features/account';
import { api } from '@/integrations/api';
import { usePagedQuery, type PagedQuery } from '@/integrations/paged-query';
import { queryClient } from '@/integrations/query-client';
import { useSocketReady } from '@/integrations/socket';

import { chatKeys } from './chat-cache';

export function useConversations(): PagedQuery<Conversation> {
  return usePagedQuery({ queryKey: [...chatKeys.inbox, 'list'], path: '/conversations' });
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: chatKeys.place(id),
    queryFn: ({ signal }) => api.get<Conversation>(`/conversations/${encodeURIComponent(id)}`, { signal }),
  });
}

/** How many conversations hold something unread. */
export function useUnreadCount(): number {
  const me = useMe().data;
  const isMember = me?.status === 'active' && me.onboardingStep === 'done';
  const unread = useQuery({
    queryKey: [...chatKeys.inbox, 'unread'],
    queryFn: ({ signal }) => api.get<Unread>('/me/unread', { signal }),
    enabled: isMember,
  });
  return isMember ? (unread.data?.count ?? 0) : 0;
}

export function showConversation(conversation: Conversation): void {
  queryClient.setQueryData(chatKeys.place(conversation.id), conversation, { updatedAt: 1 });
  router.push(`/conversation/${conversation.id}`);
}

/** Goes to the conversation with someone, starting it if need be. */
export function useOpenConversation(): { open: (userId: string) => void; isOpening: boolean } {
  const opening = useMutation({
    mutationFn: (userId: string) => api.post<Conversation>('/conversations', { userId }),
    onSuccess: showConversation,
    onError: (error) => toast.error(error),
  });
  return { open: (userId) => opening.mutate(userId), isOpening: opening.isPending };
}

/** Marks the newest message read while it is really in view: on this screen, with the app in front. */
export function useReadMark(conversationId: string, newest: Message | undefined): void {
  const isOnScreen = useIsFocused();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isConnected = useSocketReady();
  const messageId = isOnScreen && isInFront && isConnected ? newest?.id : undefined;
  useEffect(() => {
    // A mark that fails leaves the conversation unread, and the next visit or connection sets it.
    if (messageId) api.put(`/conversations/${conversationId}/read`, { messageId }).catch(() => undefined);
  }, [conversationId, messageId]);
}
