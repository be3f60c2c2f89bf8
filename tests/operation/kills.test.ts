import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { isBroadcast } from '../server/trading/fault-proxy';
import { audited } from '../server/trading/receipts';
import { FAMILIES, FUNDED, SAMPLES } from '../server/trading/samples';
import { findPostgres } from '../support/postgres';
import { persist, startRig, wholeList, type Rig } from './rig';

const always = () => true;
const isAboutOutcome = ({ methods }) =>
  methods.some((method) => /^(eth_getTransactionReceipt|getTransaction)$/.test(method));

/** The server dies during this step, at the first matching call that it makes, before or after the call takes effect. */
const KILLS = [
  {
    step: 'quote',
    during: 'quote',
    at: (call, owner) => call.body.toLowerCase().includes(owner.toLowerCase().slice(2)),
  },
  {
    step: 'slide',
    during: 'open',
    at: (call, owner) => call.body.toLowerCase().includes(owner.toLowerCase().slice(2)),
  },
  { step: 'check', during: 'check' },
  { step: 'signature', during: 'sign', at: always, onProvider: true, after: true },
  { step: 'submission, before the broadcast', during: 'sign', at: isBroadcast },
  { step: 'submission, after the broadcast', during: 'sign', at: isBroadcast, after: true },
  { step: 'settling', during: 'sign', at: isAboutOutcome, after: true },
];

describe.runIf(findPostgres())('a server killed with SIGKILL', () => {
  let rig: Rig;
  beforeAll(async () => void (rig = await startRig(1)));
  afterAll(() => rig.stop());

  it.each(KILLS)('at the $step runs the swap once, and reports what the chain did', async (kill) => {
    const users = await Promise.all(FAMILIES.map((id) => rig.user(0, id, FUNDED)));
    // One trade on each chain family waits at the chosen point, and the server dies when both are there.
    const arrived = new Set();
    let strike;
    const killed = new Promise((resolve) => (strike = resolve)).then(() => rig.kill(0));
    const revived = killed.then(() => {
      for (const proxy of rig.proxies) proxy.fault = null;
      return rig.revive(0);
    });
    const arrive = (who) => (arrived.add(who).size === users.length && strike(), killed);

    async function trade({ trader, network, networkId, address }) {
      async function step(name, call) {
        if (name === kill.during && !kill.at) await arrive(networkId);
        else if (name === kill.during) {
          (kill.onProvider ? rig.provider : network.proxy).fault = async (request, forward) => {
            if (!kill.at(request, address)) return forward();
            if (kill.after) await forward();
            await arrive(kill.onProvider ? request.body : networkId);
            return 'hang-up';
          };
        }
        return persist(call);
      }
      const pair = {
        fromTokenId: network.token('USDC').id,
        toTokenId: network.token(SAMPLES[networkId].deep).id,
      };
      const quote = await step('quote', () => trader.quote({ ...pair, amountIn: '100' }));
      const opened = await step('open', () => trader.open(quote));
      await step('check', () => trader.read(opened.id));
      const signed = await step('sign', () => trader.sign(opened));
      await revived;
      return trader.settled(signed);
    }

    await Promise.all(
      users.map(async (user) => {
        const {
          trade: ended,
          onChain,
          onReceipt,
        } = await audited(user.network, user.address, () => trade(user));
        expect(ended.status).toBe('confirmed');
        expect(await user.network.result(ended.txHash)).toBe('succeeded');
        expect(onReceipt).toEqual(onChain);
        expect(await user.network.balance(user.address, 'USDC')).toBe(900_000_000n);
        expect((await wholeList(user, '/trades')).filter(({ kind }) => kind === 'swap')).toHaveLength(1);
      }),
    );
  });
});
