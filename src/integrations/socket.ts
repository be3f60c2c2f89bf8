import type { ErrorBody } from '@core/api/common';
import type { ServerEvent } from '@core/api/events';
import ReconnectingSocket from 'partysocket/ws';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { newRetryKey, serverUrl } from './api';
import { ApiFailure, timedOut, unreachable } from './api-failure';
import { noteServerAnswered, probeServer } from './connection';
import { queryClient } from './query-client';
import { refuseToken } from './session';

const SESSION_REFUSED = 4401;
const ACK_TIMEOUT_MS = 10_000;
const HEARTBEAT_MS = 15_000;
const BACKOFF = { minReconnectionDelay: 500, maxReconnectionDelay: 15_000, reconnectionDelayGrowFactor: 1.8 };

type Ack = { type: 'ack'; ref: string; data?: unknown } & Partial<ErrorBody>;
type Frame = ServerEvent | Ack | { type: 'ready' } | { type: 'pong' };

/** Holds the socket only while it is open and signed in. */
const useLink = create<{ socket: ReconnectingSocket | null }>(() => ({ socket: null }));
const listeners = new Set<(event: ServerEvent) => void>();
const awaitingAck = new Map<string, (answer: Ack | ApiFailure) => void>();

function dropLink(): void {
  useLink.setState({ socket: null });
  for (const settle of awaitingAck.values()) settle(unreachable());
}

/** Keeps a socket open for the session. `wake` cuts a backoff short, as when the network is back. */
export function openSocket(token: string): { wake: () => void; close: () => void } {
  const url = serverUrl('/api/socket').replace(/^http/, 'ws');
  const socket = new ReconnectingSocket(url, [], { ...BACKOFF, maxEnqueuedMessages: 0 });
  let hasDropped = false;
  let isSilent = false;

  socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
  socket.onclose = ({ code }) => {
    hasDropped = true;
    dropLink();
    if (code === SESSION_REFUSED) refuseToken(token);
    else void probeServer();
  };
  socket.onmessage = ({ data }) => {
    isSilent = false;
    const frame = JSON.parse(data) as Frame;
    if (frame.type === 'ready') {
      useLink.setState({ socket });
      noteServerAnswered();
      // Events sent during the drop are gone, so whatever is on screen is read again.
      if (hasDropped) void queryClient.invalidateQueries({}, { cancelRefetch: false });
    } else if (frame.type === 'ack') awaitingAck.get(frame.ref)?.(frame);
    else if (frame.type !== 'pong') for (const listener of listeners) listener(frame);
  };

  // A phone that changes network can hold a dead socket for minutes without an error.
  const heartbeat = setInterval(() => {
    if (!useLink.getState().socket) return;
    if (isSilent) socket.reconnect();
    else socket.send(JSON.stringify({ type: 'ping' }));
    isSilent = !isSilent;
  }, HEARTBEAT_MS);

  return {
    wake: () => {
      if (socket.readyState === socket.CLOSED) socket.reconnect();
    },
    close: () => {
      clearInterval(heartbeat);
      socket.onclose = null;
      socket.close();
      dropLink();
    },
  };
}

/** Sends an event and resolves with the server's acknowledgement. With no socket it fails: nothing is queued. */
export function sendEvent<Result>(type: string, data: unknown): Promise<Result> {
  const { socket } = useLink.getState();
  if (!socket) return Promise.reject(unreachable());
  const ref = newRetryKey();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => awaitingAck.get(ref)?.(timedOut()), ACK_TIMEOUT_MS);
    awaitingAck.set(ref, (answer) => {
      clearTimeout(timer);
      awaitingAck.delete(ref);
      if (answer instanceof ApiFailure) reject(answer);
      else if (answer.error) reject(new ApiFailure(answer.error.code, answer.error.message, 400));
      else resolve(answer.data as Result);
    });
    socket.send(JSON.stringify({ type, ref, data }));
  });
}

export function useSocketReady(): boolean {
  return useLink((link) => link.socket !== null);
}

/** Calls `handler` with each event of one type while the component is mounted. */
export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: Extract<ServerEvent, { type: Type }>) => void,
): void {
  const listen = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) handler(event as Extract<ServerEvent, { type: Type }>);
  });
  useEffect(() => {
    const listener = (event: ServerEvent): void => listen(event);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}
