import { useAccountSync } from '@/features/account';

/** Keeps what a signed-in user has cached in step with the socket's events. It draws nothing. */
export function MemberServices(): null {
  useAccountSync();
  return null;
}
