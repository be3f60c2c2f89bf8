import type { PublicSettings } from '@core/api/config';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, serverUrl, type QueryParams } from './api';
import { openLink } from './open-link';

export const serverConfigQuery = queryOptions({
  queryKey: ['config'],
  queryFn: ({ signal }) => api.get<PublicSettings>('/config', { signal }),
  meta: { keptOffline: true, isPublic: true },
  gcTime: Infinity,
  staleTime: 5 * 60_000,
});

export function useServerConfig(): PublicSettings | undefined {
  return useQuery(serverConfigQuery).data;
}

/** Null outside the sandbox. `open` shows its page, with `address`, `tokenId` or `to` filled in. */
export function useSandbox(): { open: (filledIn?: QueryParams) => void } | null {
  const sandbox = useServerConfig()?.sandbox;
  return sandbox ? { open: (filledIn) => openLink(serverUrl(sandbox.url, filledIn)) } : null;
}
