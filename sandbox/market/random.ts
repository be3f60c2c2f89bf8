import { createHash } from 'node:crypto';

/** Draws from a bell curve around zero with a standard deviation of one. */
export type Noise = () => number;

/** The same seed gives the same draws. */
export function seededNoise(seed: string): Noise {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  const uniform = (): number => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  return () => 2 * (uniform() + uniform() + uniform() - 1.5);
}
