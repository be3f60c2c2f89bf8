import { useAccountSync } from '@/features/account';
import { useChatSync } from '@/features/chat';
import { useSocialSync } from '@/features/profiles';
import { useTradeSync } from '@/features/trade-status';
import { useWalletSync } from '@/features/wallet';
import { useSocket } from '@/integrations/server-link';

/** Keeps what a signed-in user has cached in step with the socket's events. It draws nothing. */
export function MemberServices(): null {
  useAccountSync();
  useTradeSync();
  useWalletSync();
  useSocialSync();
  useChatSync();
  useSocket();
  return null;
}
