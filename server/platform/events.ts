import type { Logger } from 'pino';

import type { Events } from '@server/context';
import type { Bus } from '@server/db/store';

import type { Connections } from './socket/connections';

type Message =
  | { kind: 'send'; userIds: readonly string[]; frame: string }
  | { kind: 'disconnect'; userId: string; sessionId: string | undefined }
  | { kind: 'signal'; topic: string; payload: string };

/** Publishing never throws: what it announces is already committed, and clients refetch after a gap. */
export function createEvents(bus: Bus, connections: Connections, log: Logger): Events {
  const signalListeners: { topic: string; listener: (payload: string) => void }[] = [];
  const gapListeners = [() => connections.restartAll()];

  function guarded(listener: () => void): void {
    try {
      listener();
    } catch (error) {
      log.error({ err: error }, 'an event listener failed');
    }
  }

  function deliver(message: Message): void {
    if (message.kind === 'send') return connections.send(message.userIds, message.frame);
    if (message.kind === 'disconnect') return connections.disconnect(message.userId, message.sessionId);
    for (const { topic, listener } of signalListeners) {
      if (topic === message.topic) guarded(() => listener(message.payload));
    }
  }

  async function publish(message: Message): Promise<void> {
    await bus
      .publish(JSON.stringify(message))
      .catch((error: unknown) => log.warn({ err: error }, 'an event did not reach the other processes'));
  }

  bus.subscribe(
    (text) => guarded(() => deliver(JSON.parse(text) as Message)),
    () => gapListeners.forEach(guarded),
  );
  return {
    async send(userIds, event) {
      if (userIds.length > 0) await publish({ kind: 'send', userIds, frame: JSON.stringify(event) });
    },
    disconnect: (userId, sessionId) => publish({ kind: 'disconnect', userId, sessionId }),
    signal: (topic, payload) => publish({ kind: 'signal', topic, payload }),
    onSignal: (topic, listener) => void signalListeners.push({ topic, listener }),
    onGap: (listener) => void gapListeners.push(listener),
  };
}
