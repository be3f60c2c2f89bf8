import type { FeedItem, FeedScope, StanceSplit } from '@core/api/posts';
import type { Stance } from '@core/post-rules';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { dropItems, refreshSocial, SOCIAL_KEYS } from '@/features/profiles';
import { api } from '@/integrations/api';
import { hasCode } from '@/integrations/api-failure';
import { usePagedQuery, type PagedQuery } from '@/integrations/paged-query';

export interface TokenFilter {
  readonly scope?: FeedScope;
  readonly stance?: Stance;
}

export function useAuthorItems(userId: string, kind: 'posts' | 'buys'): PagedQuery<FeedItem> {
  return usePagedQuery({ queryKey: [...SOCIAL_KEYS.items, kind, userId], path: `/users/${userId}/${kind}` });
}

export function useTokenPosts(tokenId: string, filter: TokenFilter): PagedQuery<FeedItem> {
  return usePagedQuery({
    queryKey: [...SOCIAL_KEYS.items, 'token', tokenId, filter],
    path: `/tokens/${encodeURIComponent(tokenId)}/posts`,
    query: { ...filter },
  });
}

export function useStanceSplit(tokenId: string): UseQueryResult<StanceSplit> {
  return useQuery({
    queryKey: [...SOCIAL_KEYS.stances, tokenId],
    queryFn: ({ signal }) =>
      api.get<StanceSplit>(`/tokens/${encodeURIComponent(tokenId)}/stances`, { signal }),
  });
}

/** Takes the post's id. A post that has gone already counts as deleted. */
export function useDeletePost(): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(postId: string) {
      await api.delete(`/posts/${postId}`).catch((error: unknown) => {
        if (!hasCode(error, 'post_not_found')) throw error;
      });
      dropItems((item) => item.id === postId);
      void refreshSocial();
    },
  });
}
