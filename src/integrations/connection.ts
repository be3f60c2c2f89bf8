import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

import { SERVER_ORIGIN } from '@/config/server-origin';

const PROBE_INTERVAL_MS = 2_000;
const PROBE_TIMEOUT_MS = 8_000;

const useConnection = create(() => ({ hasNetwork: true, reachesServer: true }));
const isUp = (state: ReturnType<typeof useConnection.getState>): boolean =>
  state.hasNetwork && state.reachesServer;

/** False when the device has no network or the server cannot be reached. */
export function useOnline(): boolean {
  return useConnection(isUp);
}

export function noteServerAnswered(): void {
  if (!useConnection.getState().reachesServer) useConnection.setState({ reachesServer: true });
}

let isProbing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** One lost request is not an outage, so a second one decides, and repeats until the server answers. */
export async function probeServer(): Promise<void> {
  if (isProbing) return;
  isProbing = true;
  clearTimeout(nextProbe);
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), PROBE_TIMEOUT_MS);
  const reachesServer = await fetch(`${SERVER_ORIGIN}/api/config`, { signal: abort.signal }).then(
    (response) => response.status < 500,
    () => false,
  );
  clearTimeout(timer);
  isProbing = false;
  useConnection.setState({ reachesServer });
  if (!reachesServer) nextProbe = setTimeout(probeServer, PROBE_INTERVAL_MS);
}

function noteNetwork({ isConnected }: NetworkState): void {
  useConnection.setState({ hasNetwork: isConnected !== false });
  if (isConnected && !useConnection.getState().reachesServer) void probeServer();
}

/** Follows the device's network until the returned function is called. Queries refetch when it is back. */
export function watchConnection(): () => void {
  const unsubscribe = useConnection.subscribe((state) => onlineManager.setOnline(isUp(state)));
  const listener = addNetworkStateListener(noteNetwork);
  void getNetworkStateAsync().then(noteNetwork);
  return () => {
    unsubscribe();
    listener.remove();
    clearTimeout(nextProbe);
  };
}
