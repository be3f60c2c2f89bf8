import type { Post } from '@core/api/posts';
import type { Stance } from '@core/post-rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshSocial } from '@/features/profiles';
import { api, newRetryKey } from '@/integrations/api';
import { hasCode, messageOf } from '@/integrations/api-failure';
import { userStore } from '@/storage/device-store';

import { chooseFeedScope, restartFeed } from './feed';

interface Content {
  readonly text: string;
  readonly tokenId: string | null;
  readonly stance: Stance | null;
}

/** The key stays with the draft, even across a restart, so that sending it again cannot post twice. */
type StoredDraft = Content & { readonly retryKey: string };

export interface Draft extends Content {
  readonly edit: (change: Partial<Content>) => void;
  readonly discard: () => void;
  readonly publish: (onPublished: () => void) => void;
  readonly isPublishing: boolean;
  readonly failure: string | null;
}

/**
 * A post being written, saved on the device at every keystroke. Each token has a draft of its own, so
 * that words about one never open with another attached.
 */
export function useDraft(openedForToken: string | null): Draft {
  const storeKey = `post-draft ${openedForToken ?? ''}`;
  const [draft, setDraft] = useState((): StoredDraft => {
    const stored = userStore.getString(storeKey);
    return stored
      ? JSON.parse(stored)
      : { text: '', tokenId: openedForToken, stance: null, retryKey: newRetryKey() };
  });
  const discard = (): void => void userStore.remove(storeKey);

  function edit(change: Partial<StoredDraft>): void {
    const edited = { ...draft, ...change };
    setDraft(edited);
    if (edited.text) userStore.set(storeKey, JSON.stringify(edited));
    else discard();
  }

  const send = useMutation({
    mutationFn: ({ retryKey, ...content }: StoredDraft) =>
      api.post<Post>('/posts', content, { idempotencyKey: retryKey }),
    onSuccess() {
      discard();
      // Following has only other people's posts, so the author would return to a list without theirs.
      if (!openedForToken) chooseFeedScope('everyone');
      void restartFeed('everyone');
      void refreshSocial();
    },
    onError(error) {
      if (hasCode(error, 'already_posted')) edit({ retryKey: newRetryKey() });
    },
  });

  const advice = hasCode(send.error, 'already_posted')
    ? 'Post again to publish this one too.'
    : 'Your text is kept.';
  return {
    ...draft,
    edit,
    discard,
    publish: (onPublished) => send.mutate(draft, { onSuccess: onPublished }),
    isPublishing: send.isPending || send.isSuccess,
    failure: send.error && `${messageOf(send.error)} ${advice}`,
  };
}
