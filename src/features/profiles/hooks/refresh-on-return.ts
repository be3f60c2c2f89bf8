import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { queryClient } from '@/integrations/query-client';

import { SOCIAL_KEYS } from '../social-cache';

/** A tab stays mounted while it is out of sight, so what is stale is read again when the user comes back. */
export function useRefreshOnReturn(): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: SOCIAL_KEYS.all, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, []),
  );
}
