import { useMe } from '@/features/account';
import { useOnline } from '@/integrations/connection';

export const BLOCK_REASONS = {
  suspended: 'Your account is suspended. You can still withdraw and export your keys.',
  region: 'Not available in your region',
  offline: 'Trading needs a connection',
} as const;

export type TradingBlock = keyof typeof BLOCK_REASONS;

/** Why the user cannot swap at the moment, the most lasting reason first. */
export function useTradingBlock(): TradingBlock | null {
  const me = useMe().data;
  const isOnline = useOnline();
  if (me?.status === 'suspended') return 'suspended';
  if (me?.regionAllowed === false) return 'region';
  return isOnline ? null : 'offline';
}
