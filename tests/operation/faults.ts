import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import type { Fault } from '../server/trading/fault-proxy';
import type { Rig } from './rig';

/** Longer than the server waits for a node or the provider. */
const PAST_TIMEOUT_MS = 11_000;

/** Whole numbers below `limit`, the same for the same seed. */
export function seededDice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_011 });
  let next = 0;
  return (limit: number) => rolls[next++ % rolls.length] % limit;
}

/** What a node that is a few blocks behind would say. */
const LAGGING = {
  eth_getTransactionReceipt: () => null,
  eth_blockNumber: (number) => `0x${(BigInt(number) - 3n).toString(16)}`,
  getTransaction: () => null,
  getSignatureStatuses: ({ context, value }) => ({
    context: { slot: context.slot - 200 },
    value: value.map(() => null),
  }),
};

function lag(request: string, reply: string): string {
  const methods = new Map([JSON.parse(request)].flat().map(({ id, method }) => [id, method]));
  const age = (answer) => {
    const older = answer.result && LAGGING[methods.get(answer.id)];
    return older ? { ...answer, result: older(answer.result) } : answer;
  };
  const answers = JSON.parse(reply);
  return JSON.stringify(Array.isArray(answers) ? answers.map(age) : age(answers));
}

/** Spoils about one call in seven, and counts each kind of fault. */
export function unreliable(roll: (limit: number) => number, tally: Record<string, number>): Fault {
  const count = (kind: string) => void (tally[kind] = (tally[kind] ?? 0) + 1);
  return async (call, forward) => {
    const perMille = roll(1000);
    if (perMille < 15) return (count('refused'), { status: 500, body: 'Internal error' });
    if (perMille < 30) return (count('rate-limited'), { status: 429, body: 'Too many requests' });
    const answer = await forward();
    if (perMille < 45) return (count('reply lost'), 'hang-up');
    if (perMille < 48) return (count('timed out'), sleep(PAST_TIMEOUT_MS, answer, { ref: false }));
    if (perMille >= 150 || call.methods.length === 0 || answer === 'hang-up') return answer;
    count('lagging');
    return { ...answer, body: lag(call.body, answer.body) };
  };
}

/** Kills each server in turn and restarts the database, until told to stop and at least once each. */
export async function disrupt(
  rig: Rig,
  roll: (limit: number) => number,
  tally: Record<string, number>,
  stop: AbortSignal,
) {
  for (let round = 0; round < 3 || !stop.aborted; round++) {
    await sleep(1_000 + roll(4_000));
    const kind = round % 3 === 2 ? 'database restarted' : 'server killed';
    if (round % 3 === 2) await rig.postgres.restart();
    else await rig.kill(round % 3).then(() => rig.revive(round % 3));
    tally[kind] = (tally[kind] ?? 0) + 1;
  }
}
