import { useAccountSync } from '@/features/account';
import { useWalletSync } from '@/features/wallet';

/** Keeps what a signed-in user has cached in step with the socket's events. It draws nothing. */
export function MemberServices(): null {
  useAccountSync();
  useWalletSync();
  return null;
}
