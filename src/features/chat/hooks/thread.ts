import type { Message, MessageKind, NewMessage } from '@core/api/chat';
import { messageLimit } from '@core/message-rules';
import { cleanText, textProblem } from '@core/text';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { newRetryKey } from '@/integrations/api';
import { messageOf } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';
import { usePagedQuery, type PagedQuery } from '@/integrations/paged-query';
import { sendEvent, useSocketReady } from '@/integrations/socket';
import { userStore } from '@/storage/device-store';

import { addMessage, chatKeys } from './chat-cache';

/** A conversation, or a channel's chat or updates. */
export interface Thread {
  readonly kind: MessageKind;
  readonly placeId: string;
}

/** Newest first. */
export function useHistory({ kind, placeId }: Thread): PagedQuery<Message> {
  return usePagedQuery({
    queryKey: chatKeys.messages(placeId, kind),
    ...(kind === 'dm'
      ? { path: `/conversations/${placeId}/messages` }
      : { path: `/channels/${placeId}/messages`, query: { kind } }),
  });
}

interface Draft {
  readonly text: string;
  readonly tokenId: string | null;
  /** New with every edit, so that sending again repeats a message that may have got through, never doubles it. */
  readonly clientId: string;
}

const draftOf = (text: string, tokenId: string | null): Draft => ({ text, tokenId, clientId: newRetryKey() });

const draftKey = ({ kind, placeId }: Thread): string => `draft:${placeId}:${kind}`;

/** A draft outlasts leaving the screen, until sign-out. It is never sent unless Send is pressed. */
function useDraft(thread: Thread): [Draft, (change: (draft: Draft) => Draft) => void] {
  const key = draftKey(thread);
  const [draft, setDraft] = useState(() => {
    const kept = userStore.getString(key);
    return kept ? (JSON.parse(kept) as Draft) : draftOf('', null);
  });
  useEffect(() => {
    if (draft.text || draft.tokenId) userStore.set(key, JSON.stringify(draft));
    else userStore.remove(key);
  }, [key, draft]);
  return [draft, setDraft];
}

export interface Composition {
  readonly draft: Draft;
  readonly setText: (text: string) => void;
  readonly setToken: (tokenId: string | null) => void;
  readonly state: 'offline' | 'connecting' | 'sending' | 'incomplete' | 'ready';
  /** Why the draft cannot be sent, or why the last try failed. */
  readonly problem: string | null;
  readonly send: () => void;
}

export function useComposition(thread: Thread): Composition {
  const isOnline = useOnline();
  const isConnected = useSocketReady();
  const [draft, changeDraft] = useDraft(thread);
  const { kind, placeId } = thread;
  const sending = useMutation({
    mutationFn: (sent: Draft) => {
      const message: NewMessage =
        kind === 'dm' ? { kind, conversationId: placeId, ...sent } : { kind, channelId: placeId, ...sent };
      return sendEvent<Message>('message.send', message);
    },
    onSuccess: (message, sent) => {
      addMessage(message);
      // The screen may have closed since Send was pressed, leaving the sent words as its draft.
      if (userStore.getString(draftKey(thread))?.includes(sent.clientId)) userStore.remove(draftKey(thread));
      // Whatever was typed or attached while it was on its way stays.
      changeDraft(({ text, tokenId }) =>
        draftOf(
          text.startsWith(sent.text) ? text.slice(sent.text.length) : text,
          tokenId === sent.tokenId ? null : tokenId,
        ),
      );
    },
  });
  const text = cleanText(draft.text);
  const problem = textProblem(text, messageLimit(draft.tokenId));

  function state(): Composition['state'] {
    if (!isOnline) return 'offline';
    if (!isConnected) return 'connecting';
    if (sending.isPending) return 'sending';
    return problem ? 'incomplete' : 'ready';
  }

  const hasFailed = sending.isError && sending.variables.clientId === draft.clientId;
  return {
    draft,
    setText: (typed) => changeDraft(({ tokenId }) => draftOf(typed, tokenId)),
    setToken: (tokenId) => changeDraft((current) => draftOf(current.text, tokenId)),
    state: state(),
    problem: hasFailed ? `Not sent. ${messageOf(sending.error)}` : text ? problem : null,
    send: () => {
      if (state() === 'ready') sending.mutate(draft);
    },
  };
}
