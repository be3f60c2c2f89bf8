import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchConnection } from './connection';
import { useSession } from './session';
import { openSocket } from './socket';

/** Keeps the app in touch with the server: the network watch, and refetching on return. */
export function useServerLink(): void {
  useEffect(() => watchConnection(), []);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => listener.remove();
  }, []);
}

/** Opens the session's socket. Call it after the hooks that listen, since events arrive on connection. */
export function useSocket(): void {
  const token = useSession((session) => session.token);
  useEffect(() => {
    if (!token) return undefined;
    const socket = openSocket(token);
    const wakeIf = (isBack: boolean): void => (isBack ? socket.wake() : undefined);
    const stops = [onlineManager.subscribe(wakeIf), focusManager.subscribe(wakeIf), socket.close];
    return () => stops.forEach((stop) => stop());
  }, [token]);
}
