import { expect, it } from 'vitest';

import { SLIPPAGE_BPS } from '@core/money';
import { QUOTE_LIFETIME_MS, SIGNATURE_WINDOW_MS } from '@core/trade-states';
import { seededNoise } from '@sandbox/market/random';
import { MOVE_EVERY_MS, nextMove } from '@sandbox/market/traders';

const noise = seededNoise('a week of trading');
let drift = 0;
const drifts = Array.from({ length: 30_000 }, () => (drift += nextMove(drift, noise)));

it('cannot spoil a quote at the standard slippage, however late it is signed', () => {
  const moves = Math.ceil((QUOTE_LIFETIME_MS + SIGNATURE_WINDOW_MS) / MOVE_EVERY_MS);
  const worst = Math.max(...drifts.slice(moves).map((after, at) => Math.abs(after - drifts[at])));
  expect(worst).toBeLessThan(SLIPPAGE_BPS.standard / 100);
});

it('moves a price both ways, and keeps it near where it started', () => {
  expect(Math.min(...drifts)).toBeLessThan(-0.3);
  expect(Math.max(...drifts)).toBeGreaterThan(0.3);
  expect(Math.max(...drifts.map(Math.abs))).toBeLessThan(2);
});
