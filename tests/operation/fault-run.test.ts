import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { Quote } from '@core/api/quotes';
import { fromDecimal, toDecimal } from '@core/money';
import { NETWORK_IDS } from '@core/networks';

import { changesOnReceipts, decimalsOn, difference, holdingsOnChain } from '../server/trading/receipts';
import { SAMPLES } from '../server/trading/samples';
import { findPostgres } from '../support/postgres';
import { connectSocket } from '../support/socket-client';
import { disrupt, seededDice, unreliable } from './faults';
import { persist, startRig, wholeList, type Rig, type RigUser } from './rig';

const SEED = 2027;
const [USERS, TRADES_EACH] = process.env.FAULT_RUN === 'full' ? [50, 10] : [8, 4];
/** Refusals that an outage can cause, after which a person would quote again. */
const PASSING = ['quote_expired', 'quote_stale', 'trade_in_flight', 'sponsor_unavailable', 'stamp_expired'];

type Dice = ReturnType<typeof seededDice>;

/** A gas top-up for someone who has none, and otherwise a buy, a sale or a withdrawal to a friend. */
async function chooseQuote(user: RigUser, friend: RigUser, roll: Dice) {
  const { network, networkId, trader, address } = user;
  const { deep, twoHops } = SAMPLES[networkId];
  const symbol = [deep, twoHops][roll(2)];
  const [usdc, token, amount, choice] = [
    network.token('USDC').id,
    network.token(symbol),
    String(1 + roll(20)),
    roll(4),
  ];
  const held = await network.balance(address, symbol);
  const order =
    choice === 1 && held > 0n
      ? { fromTokenId: token.id, toTokenId: usdc, amountIn: toDecimal(held, token.decimals) }
      : { fromTokenId: usdc, toTokenId: token.id, amountIn: amount, slippageBps: 10 };
  const topUp = { fromTokenId: usdc, toTokenId: network.token('native').id, amountIn: '30', gasTopUp: true };
  return async () => {
    if (choice === 0) return trader.quoteWithdrawal({ networkId, to: friend.address, amount });
    const quote = await trader.quote(order);
    return quote.shortfall?.kind === 'gas' ? trader.quote(topUp) : quote;
  };
}

/** A buy whose price moves past its slippage as soon as it is quoted. */
function spoiledQuote({ network, networkId, trader }: RigUser) {
  const token = network.token(SAMPLES[networkId].other);
  const order = {
    fromTokenId: network.token('USDC').id,
    toTokenId: token.id,
    amountIn: '5',
    slippageBps: 10,
  };
  return async () => {
    const quote = await trader.quote(order);
    await network.chain.movePrice(token, 1);
    return quote;
  };
}

/** Resolves once a trade has been submitted and has ended. */
async function tradeOnce({ trader }: RigUser, getQuote: () => Promise<Quote>) {
  for (let attempt = 0; attempt < 500; attempt++) {
    try {
      const quote = await persist(getQuote);
      const opened = await persist(() => trader.open(quote));
      const signed = await persist(() => trader.sign(opened));
      if ((await persist(() => trader.settled(signed))).txHash) return;
    } catch (error) {
      if (!PASSING.includes(error.code)) throw error;
      await new Promise((resolve) => setTimeout(resolve, 250));
    }
  }
  throw new Error('No trade could be made.');
}

/** Resolves with the message's id once the server has acknowledged it. */
function message(user: RigUser, conversationId: string) {
  const clientId = randomUUID();
  return persist(async () => {
    const socket = await connectSocket(user.url, user.sessionToken);
    const ack = await socket
      .emit('message.send', { kind: 'dm', conversationId, clientId, text: clientId })
      .finally(socket.close);
    if (ack.error) throw new Error(ack.error.message);
    return ack.data.id;
  });
}

describe.runIf(findPostgres())('a seeded fault run', () => {
  let rig: Rig;
  beforeAll(async () => void (rig = await startRig(2)));
  afterAll(() => rig.stop());

  it(`of ${USERS * TRADES_EACH} trades by ${USERS} users leaves every record equal to the chain's`, async () => {
    const users: RigUser[] = [];
    // Friends share a network and use different servers. The second of each pair starts with no gas.
    for (let index = 0; index < USERS; index++) {
      users.push(await rig.user(index % 2, NETWORK_IDS[(index >> 1) % 4], index % 2 ? {} : { native: '1' }));
    }
    const conversations = await Promise.all(
      users.map(
        async (user, index) =>
          (await user.api.post('/conversations', { userId: users[index ^ 1].id })).body.id,
      ),
    );
    const feesHeld = () =>
      Promise.all(
        Object.values(rig.networks).map((network) => holdingsOnChain(network, network.chain.feeAddress)),
      );
    const feesBefore = await feesHeld();
    const before = await Promise.all(users.map(({ network, address }) => holdingsOnChain(network, address)));

    const tally: Record<string, number> = {};
    const finished = new AbortController();
    rig.proxies.forEach((proxy, index) => (proxy.fault = unreliable(seededDice(SEED + index), tally)));
    const disrupting = disrupt(rig, seededDice(SEED - 1), tally, finished.signal);
    const acknowledged = await Promise.all(
      users.map(async (user, index) => {
        const roll = seededDice(SEED + 100 + index);
        const ids = [];
        for (let turn = 0; turn < TRADES_EACH; turn++) {
          await user.network.fund(user.address, 'USDC', String(60 + roll(40)));
          const isSpoiled = index % 2 === 0 && turn === 1;
          await tradeOnce(
            user,
            isSpoiled ? spoiledQuote(user) : await chooseQuote(user, users[index ^ 1], roll),
          );
          ids.push(await message(user, conversations[index]));
        }
        return ids;
      }),
    ).finally(() => (finished.abort(), disrupting));
    for (const proxy of rig.proxies) proxy.fault = null;

    const fees: Record<string, bigint> = {};
    for (const [index, user] of users.entries()) {
      const { network, address } = user;
      // Deposits and trades together must explain the wallet, so none was lost and none ran twice.
      const onChain = difference(before[index], await holdingsOnChain(network, address));
      await expect
        .poll(async () => changesOnReceipts(await wholeList(user, '/trades'), decimalsOn(network)))
        .toEqual(onChain);

      const sent = (await wholeList(user, '/trades')).filter(
        ({ txHash, kind }) => txHash && kind !== 'deposit',
      );
      expect(sent).toHaveLength(TRADES_EACH);
      for (const trade of sent) {
        expect(trade.status).toBe(
          (await network.result(trade.txHash)) === 'succeeded' ? 'confirmed' : 'failed',
        );
        tally[trade.status] = (tally[trade.status] ?? 0) + 1;
        const fee = fromDecimal(trade.feeAmount, trade.fromToken.decimals);
        if (fee > 0n) fees[trade.fromToken.id] = (fees[trade.fromToken.id] ?? 0n) + fee;
      }
      const stored = await wholeList(user, `/conversations/${conversations[index]}/messages`);
      expect(stored.map(({ id }) => id).sort()).toEqual(
        [...acknowledged[index], ...acknowledged[index ^ 1]].sort(),
      );
    }
    const feesAfter = await feesHeld();
    expect(
      Object.assign({}, ...feesAfter.map((after, index) => difference(feesBefore[index], after))),
    ).toEqual(fees);
    expect(tally.confirmed).toBeGreaterThan((USERS * TRADES_EACH) / 2);
    expect(tally.failed).toBeGreaterThanOrEqual(USERS / 2);
    console.info(tally);
  }, 1_800_000);
});
