import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from '@server/context';

import type { LocalChain } from '../local-chain';
import { type Noise, seededNoise } from './random';
import { isSteady } from './steady';

/** The moves between a quote and its signature together stay inside a slippage of 1%. */
export const MOVE_EVERY_MS = 20_000;
export const MOVE_PERCENT = { min: 0.02, typical: 0.1, max: 0.15 } as const;
/** The share of the traders' own drift that each move takes back. */
const PULL_BACK = 0.1;

export interface SampleTraderOptions {
  readonly ctx: Pick<ServerContext, 'log'>;
  readonly chains: readonly LocalChain[];
}

/** Moves one token on each chain at a time, by real swaps against its pools. */
export function startSampleTraders({ ctx, chains }: SampleTraderOptions): { stop(): Promise<void> } {
  const stopping = new AbortController();
  const noise = seededNoise(randomUUID());

  async function trade(chain: LocalChain): Promise<void> {
    const tokens = chain.tokens.filter((token) => !token.isTokenizedStock && !isSteady(token));
    const drifts = tokens.map((token) => ({ token, percent: 0 }));
    while (await sleep(MOVE_EVERY_MS, true, { signal: stopping.signal }).catch(() => false)) {
      const drift = drifts[randomInt(drifts.length || 1)];
      if (!drift) return;
      const percent = nextMove(drift.percent, noise);
      try {
        await chain.movePrice(drift.token, percent);
        drift.percent += percent;
      } catch (err) {
        ctx.log.warn({ err, networkId: chain.networkId }, 'a sample trade failed');
      }
    }
  }

  const running = Promise.all(chains.map(trade));
  return {
    async stop() {
      stopping.abort();
      await running;
    },
  };
}

/** Only the traders' own drift is pulled back, so a price that a person moved stays moved. */
export function nextMove(driftPercent: number, noise: Noise): number {
  const wanted = MOVE_PERCENT.typical * noise() - PULL_BACK * driftPercent;
  const size = Math.min(Math.max(Math.abs(wanted), MOVE_PERCENT.min), MOVE_PERCENT.max);
  return wanted < 0 ? -size : size;
}
