import fc from 'fast-check';
import { expect, it } from 'vitest';

import { costBasis } from '@server/portfolio/cost-basis';

const buy = (amount, costUsd) => ({ side: 'buy', amount, costUsd }) as const;
const sell = (amount) => ({ side: 'sell', amount }) as const;

it('averages two buys, and keeps the average through a sale', () => {
  expect(costBasis([buy(10n, 100n), buy(10n, 300n), sell(5n)])).toEqual({ amount: 15n, costUsd: 300n });
});

it('starts afresh after everything is sold, tokens from outside included', () => {
  expect(costBasis([buy(10n, 100n), sell(25n), buy(4n, 80n)])).toEqual({ amount: 4n, costUsd: 80n });
});

it('leaves out a buy whose cost is unknown, rather than count it as free', () => {
  expect(costBasis([buy(10n, 100n), buy(90n, null)])).toEqual({ amount: 10n, costUsd: 100n });
});

it('never holds less than nothing, or more than was bought and paid', () => {
  const size = fc.bigInt(1n, 10n ** 30n);
  const fill = fc.oneof(
    fc.tuple(size, size).map(([amount, cost]) => buy(amount, cost)),
    size.map(sell),
  );
  fc.assert(
    fc.property(fc.array(fill), (fills) => {
      const bought = costBasis(fills.filter(({ side }) => side === 'buy'));
      const { amount, costUsd } = costBasis(fills);
      expect(amount >= 0n && amount <= bought.amount).toBe(true);
      expect(costUsd >= 0n && costUsd <= bought.costUsd).toBe(true);
    }),
    { seed: 13 },
  );
});
