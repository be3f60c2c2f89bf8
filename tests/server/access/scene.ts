import { randomUUID } from 'node:crypto';

import { createDeviceKey, makeStamp } from '@core/stamp';
import { nativeIdOf, usdcIdOf } from '@core/token-id';
import { quotes, trades } from '@server/db/schema/trading';

import type { TestServer } from '../../support/server';

const USDC = { id: usdcIdOf('base'), networkId: 'base', symbol: 'USDC', decimals: 6 } as const;

/** In the table's column order. The owner comes last, since their call may destroy the thing. */
export const CALLERS = [
  'stranger',
  'newcomer',
  'outsider',
  'blocked',
  'suspended',
  'abroad',
  'owner',
] as const;

/**
 * An owner with one of everything, and the people who might reach for it. None is staff. All but the
 * outsider and the newcomer are in the owner's channel, and the conversation is with the blocked user.
 */
export async function buildScene(server: TestServer) {
  const [owner, blocked, suspended, abroad, outsider, newcomer] = await Promise.all(
    [{ activityPublic: true }, {}, {}, { countryCode: 'IR' }, {}, { riskAcknowledgedAt: null }].map(
      server.createUser,
    ),
  );
  const made = async (reply) => (await reply).body.id as string;
  const post = await made(owner.api.post('/posts', { text: 'A take' }));
  const channel = await made(owner.api.post('/channels', { name: 'A channel' }));
  const conversation = await made(owner.api.post('/conversations', { userId: blocked.id }));
  for (const user of [blocked, suspended, abroad]) await user.api.put(`/channels/${channel}/membership`);

  const socket = await owner.connect();
  const say = async (to) =>
    (await socket.emit('message.send', { ...to, clientId: randomUUID(), text: 'Hello' })).data.id;
  const message = await say({ kind: 'chat', channelId: channel });
  const dm = await say({ kind: 'dm', conversationId: conversation });
  socket.close();
  await owner.api.put(`/users/${blocked.id}/block`);
  await server.db.execute(`update users set status = 'suspended' where id = '${suspended.id}'`);

  const [quote, trade] = [randomUUID(), randomUUID()];
  const owned = { userId: owner.id, owner: owner.addresses.evm };
  const shown = { purpose: 'withdraw', networkId: 'base' } as never;
  await server.db
    .insert(quotes)
    .values({ ...owned, id: quote, shown, plan: {}, nativeNeeded: 0n, expiresAt: new Date(0) });
  await server.db.insert(trades).values({
    ...{ ...owned, id: trade, purpose: 'deposit', networkId: 'base', status: 'confirmed' },
    ...{ fromTokenId: USDC.id, toTokenId: USDC.id, fromToken: USDC, toToken: USDC },
    ...{ amountIn: 1n, feeAmount: 0n, createdAt: server.ctx.now() },
  });

  const key = createDeviceKey();
  const subject = { purpose: 'sign', address: owned.owner, networkId: 'base', transactions: ['0x'] } as const;
  return {
    people: { stranger: null, newcomer, outsider, blocked, suspended, abroad, owner },
    /** Path parameters, by the segment before them. */
    ids: {
      ...{ users: owner.id, posts: post, channels: channel, messages: message, conversations: conversation },
      ...{ trades: trade, tokens: nativeIdOf('base'), devices: key.publicKey },
    },
    quote,
    dm,
    stamp: makeStamp(key, subject, new Date(Date.now() + 60_000).toISOString()),
  };
}

export type Scene = Awaited<ReturnType<typeof buildScene>>;
