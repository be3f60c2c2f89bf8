import { api } from '@/integrations/api';
import { endSession } from '@/integrations/session';

/** The device forgets the session at once, so signing out works offline. The request leaves first, with its token. */
export function signOut(): void {
  void api.delete('/auth/session').catch(() => undefined);
  endSession();
}
