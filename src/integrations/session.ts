import { create } from 'zustand';

import { userStore } from '@/storage/device-store';
import { secrets } from '@/storage/secrets';

import { queryClient } from './query-client';

const TOKEN_KEY = 'session-token';

interface Session {
  readonly token: string | null;
  /** Why the last session ended: `refused` is a 401, which leads to sign-in rather than Welcome. */
  readonly ended: 'signed-out' | 'refused' | null;
}

export const useSession = create<Session>(() => ({ token: secrets.read(TOKEN_KEY), ended: null }));

/** Only what the server tells anyone is kept from one user to the next. */
function forgetUser(): void {
  queryClient.removeQueries({ predicate: (query) => !query.meta?.isPublic });
  userStore.clearAll();
}

export function startSession(token: string): void {
  forgetUser();
  secrets.write(TOKEN_KEY, token);
  useSession.setState({ token, ended: null });
}

/** Forgets the token and everything cached under it. The route guard then leaves the screen. */
export function endSession(ended: Session['ended'] = 'signed-out'): void {
  useSession.setState({ token: null, ended });
  forgetUser();
  void secrets.remove(TOKEN_KEY);
}

/** A late refusal of an old token must not end the session that replaced it. */
export function refuseToken(token: string): void {
  if (useSession.getState().token === token) endSession('refused');
}
