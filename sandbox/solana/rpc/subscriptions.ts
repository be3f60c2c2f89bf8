import type { WebSocket } from 'ws';
import { z } from 'zod';

import { BLOCK_MS } from '../clock';
import type { Ledger } from '../ledger';
import { answer } from './answer';
import { inContext, method, type Methods } from './method';

/** The two subscriptions that clients confirm a transaction with. */
export function serveSubscriptions(ledger: Ledger, socket: WebSocket): void {
  const signatures = new Map<number, string>();
  const slots = new Set<number>();
  let lastId = 0;

  const notify = (name: string, subscription: number, result: unknown): void =>
    socket.send(JSON.stringify({ jsonrpc: '2.0', method: name, params: { subscription, result } }));

  function announceLanded(): void {
    for (const [id, signature] of signatures) {
      const receipt = ledger.receipt(signature);
      if (!receipt) continue;
      signatures.delete(id);
      notify('signatureNotification', id, inContext(ledger, { err: receipt.meta.err }));
    }
  }

  const timer = setInterval(() => {
    const { slot } = ledger.clock;
    for (const id of slots) notify('slotNotification', id, { slot, parent: slot - 1, root: slot });
    announceLanded();
  }, BLOCK_MS);

  const methods: Methods = {
    signatureSubscribe: method([z.string()], (signature) => {
      signatures.set(++lastId, signature);
      return lastId;
    }),
    signatureUnsubscribe: method([z.number()], (id) => signatures.delete(id)),
    slotSubscribe: () => {
      slots.add(++lastId);
      return lastId;
    },
    slotUnsubscribe: method([z.number()], (id) => slots.delete(id)),
  };

  ledger.on('landed', announceLanded);
  socket.on('message', (data) => socket.send(answer(methods, data.toString())));
  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    clearInterval(timer);
    ledger.off('landed', announceLanded);
  });
}
