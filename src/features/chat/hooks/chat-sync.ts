import { useEffect } from 'react';

import { useServerEvent, useSocketReady } from '@/integrations/socket';

import { addMessage, chatKeys, forget, markRemoved, refresh } from './chat-cache';

function rereadPlace(id: string): void {
  forget(chatKeys.messages(id));
  refresh(chatKeys.place(id));
}

/** Keeps channels and conversations in step with the socket. Mounted once while signed in. */
export function useChatSync(): void {
  // A screen can read its history before the first connection is up, and miss what came in between.
  const isConnected = useSocketReady();
  useEffect(() => {
    if (isConnected) refresh(chatKeys.all);
  }, [isConnected]);

  useServerEvent('message.new', ({ message }) => {
    addMessage(message);
    if (message.kind === 'dm') refresh(chatKeys.inbox);
  });
  useServerEvent('message.hidden', ({ messageId }) => {
    markRemoved(messageId);
    refresh(chatKeys.inbox);
  });
  useServerEvent('channel.changed', ({ channelId }) => {
    rereadPlace(channelId);
    refresh(chatKeys.channelLists);
  });
  useServerEvent('conversation.changed', ({ conversationId }) => {
    rereadPlace(conversationId);
    forget(chatKeys.inbox);
  });
  useServerEvent('conversation.read', () => refresh(chatKeys.inbox));
  useServerEvent('block.changed', () => forget(chatKeys.all));
}
