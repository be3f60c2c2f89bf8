import fc from 'fast-check';
import { expect, it } from 'vitest';

import { NETWORK_IDS } from '@core/networks';
import { nativeIdOf, usdcIdOf } from '@core/token-id';

import { blankDraft, draftFromLink, readSlippage, withToken } from '@/features/swap/draft';

const anyToken = fc.constantFrom(
  ...NETWORK_IDS.flatMap((id) => [usdcIdOf(id), nativeIdOf(id), `${id}:other`]),
);

it('always pairs two different tokens of one network, whatever is linked or picked', () => {
  const picks = fc.array(fc.tuple(fc.constantFrom('fromId', 'toId'), anyToken));
  fc.assert(
    fc.property(anyToken, fc.option(anyToken), picks, (from, to, chosen) => {
      const linked = draftFromLink({ from, to: to ?? undefined });
      const { networkId, fromId, toId } = chosen.reduce(
        (draft, [side, id]) => withToken(draft, side, id),
        linked,
      );
      expect([fromId, toId].map((id) => id.split(':')[0])).toEqual([networkId, networkId]);
      expect(fromId).not.toBe(toId);
    }),
    { seed: 1 },
  );
});

it('drops the amount when the token to pay changes, and only then', () => {
  const draft = { ...blankDraft('base'), text: '100' };
  expect(withToken(draft, 'toId', 'base:other').text).toBe('100');
  expect(withToken(draft, 'fromId', 'base:other').text).toBe('');
  expect(withToken(draft, 'toId', usdcIdOf('base')).text).toBe('');
});

it.each([
  ['0.1', 10],
  ['0,5', 50],
  ['.25', 25],
  [' 2 % ', 200],
  ['1.', 100],
  ['5.000', 500],
])('reads the slippage %j', (text, bps) => {
  expect(readSlippage(text)).toEqual({ ok: true, bps });
});

it.each(['', '0', '0.09', '5.01', '50', '0.125', '-1', '1e0', 'one'])('refuses the slippage %j', (text) => {
  expect(readSlippage(text).ok).toBe(false);
});
