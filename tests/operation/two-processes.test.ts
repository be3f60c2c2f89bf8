import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { NETWORK_IDS } from '@core/networks';

import { SAMPLES } from '../server/trading/samples';
import { findPostgres } from '../support/postgres';
import { connectSocket } from '../support/socket-client';
import { startRig, wholeList, type Rig } from './rig';

describe.runIf(findPostgres())('two serve processes on one PostgreSQL', () => {
  let rig: Rig;
  beforeAll(async () => void (rig = await startRig(2)));
  afterAll(() => rig.stop());

  it.each(NETWORK_IDS)('on %s, a user of either hears of a deposit and a swap on both', async (id) => {
    for (const home of [0, 1]) {
      const user = await rig.user(home, id, { native: '1' });
      const { network, trader } = user;
      const sockets = await Promise.all(rig.servers.map(({ url }) => connectSocket(url, user.sessionToken)));
      await network.fund(user.address, 'USDC', '100');
      for (const socket of sockets)
        expect((await socket.next('deposit.confirmed')).trade.amountIn).toBe('100');

      const pair = { fromTokenId: network.token('USDC').id, toTokenId: network.token(SAMPLES[id].deep).id };
      const quote = await trader.quote({ ...pair, amountIn: '100' });
      await trader.sign(await trader.open(quote));
      for (const socket of sockets) {
        const { trade } = await socket.next('trade.updated', (event) => event.trade.status === 'confirmed');
        expect(trade.amountOut).toBe(quote.expectedOut);
      }
      expect((await wholeList(user, '/trades')).map(({ kind }) => kind)).toEqual(['swap', 'deposit']);
    }
  });

  it('carries direct messages between them, the longest included', async () => {
    const people = [await rig.user(0, 'base', {}), await rig.user(1, 'base', {})];
    const [first, second] = await Promise.all(
      people.map(({ url, sessionToken }) => connectSocket(url, sessionToken)),
    );
    const { body: conversation } = await people[0].api.post('/conversations', { userId: people[1].id });

    for (const [from, to, text] of [
      [first, second, 'Hello'],
      [second, first, '👨‍👩‍👧‍👦'.repeat(2000)],
    ]) {
      const { data } = await from.emit('message.send', {
        kind: 'dm',
        conversationId: conversation.id,
        clientId: randomUUID(),
        text,
      });
      expect((await to.next('message.new', ({ message }) => message.id === data.id)).message.text).toBe(text);
    }
  });
});
