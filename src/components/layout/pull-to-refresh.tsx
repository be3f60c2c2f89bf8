import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/theme';

/** A refresh control that spins for the user's own pull only, never for a background refetch. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isPulling, setPulling] = useState(false);
  if (!refresh) return undefined;
  const pull = (): void => {
    setPulling(true);
    void Promise.allSettled([refresh()]).then(() => setPulling(false));
  };
  return (
    <RefreshControl
      refreshing={isPulling}
      onRefresh={pull}
      tintColor={colors.lavender}
      colors={[colors.lavender]}
      progressBackgroundColor={colors.raised}
    />
  );
}
