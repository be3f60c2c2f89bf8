import type { Message } from '@core/api/chat';
import type { Paged } from '@core/api/common';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/integrations/query-client';

/** None of these is kept on the device. */
export const chatKeys = {
  all: ['chat'],
  channelLists: ['chat', 'channels'],
  /** The list of conversations and the unread count. */
  inbox: ['chat', 'inbox'],
  /** One channel or conversation. */
  place: (id: string): QueryKey => ['chat', 'place', id],
  /** A place's messages, and under that each kind of them. */
  messages: (...placeAndKind: string[]): QueryKey => ['chat', 'messages', ...placeAndKind],
} as const;

type History = InfiniteData<Paged<Message>>;

/** A read under way may have started before the change, so the change is made again on its result. */
function changeHistories(queryKey: QueryKey, change: (history: History) => History): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const apply = (): void => {
      // Keeps the time of the last real read, so that a history that missed events is still read again.
      const { dataUpdatedAt, isInvalidated } = query.state;
      queryClient.setQueryData<History>(query.queryKey, (history) => history && change(history), {
        updatedAt: isInvalidated ? 1 : dataUpdatedAt,
      });
    };
    apply();
    if (query.state.fetchStatus === 'fetching')
      query.promise?.then(
        () => setTimeout(apply),
        () => undefined,
      );
  }
}

/** The sender hears of a message twice, as the acknowledgement and as the event. It is added once. */
export function addMessage(message: Message): void {
  changeHistories(
    chatKeys.messages(message.channelId ?? message.conversationId ?? '', message.kind),
    (history) => {
      const [newest, ...older] = history.pages;
      if (!newest || history.pages.some((page) => page.items.some(({ id }) => id === message.id)))
        return history;
      const items = [message, ...newest.items].sort((one, other) => other.seq - one.seq);
      return { ...history, pages: [{ ...newest, items }, ...older] };
    },
  );
}

export function markRemoved(messageId: string): void {
  const erase = (message: Message): Message =>
    message.id === messageId ? { ...message, hidden: true, text: '', tokenId: null, mentions: [] } : message;
  changeHistories(chatKeys.messages(), (history) => ({
    ...history,
    pages: history.pages.map((page) => ({ ...page, items: page.items.map(erase) })),
  }));
}

export function refresh(queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey });
}

/** Drops what is held at once, instead of showing it until the new answer comes. */
export function forget(queryKey: QueryKey): void {
  void queryClient.resetQueries({ queryKey });
}
