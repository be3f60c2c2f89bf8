import { expect, it } from 'vitest';

import { costOfFailure, receiptOf } from '@/features/trade-status/receipt';

const USDC = { symbol: 'USDC' };
/** A withdrawal of 20 USDC on Base, whose gas the sponsor advanced. */
const sponsored = (changes = {}) => ({
  kind: 'withdraw',
  purpose: 'withdraw',
  networkId: 'base',
  status: 'confirmed',
  fromToken: USDC,
  toToken: USDC,
  amountIn: '20',
  networkCost: '0.000003',
  networkCostUsd: '0.028',
  gasAdvance: '0.000008',
  repayment: '0.028',
  quoted: { networkCost: '0.000003', repayment: '0.028' },
  ...changes,
});
const linesOf = (trade) => receiptOf(trade).map(({ id, actual, usd }) => [id, actual, usd]);

it('puts the dollar cost beside the USDC that paid it, or beside the gas when there is no advance', () => {
  expect(linesOf(sponsored())).toEqual([
    ['paid', '20.00 USDC', null],
    ['network-cost', '0.000003 ETH', null],
    ['advance', '0.000008 ETH', null],
    ['repayment', '0.028 USDC', '0.028'],
  ]);
  const unaided = sponsored({ gasAdvance: null, repayment: null, networkCostUsd: '0.009', quoted: {} });
  expect(linesOf(unaided)).toContainEqual(['network-cost', '0.000003 ETH', '0.009']);
});

it('reports a repayment that landed although the transfer failed', () => {
  const trade = sponsored({ status: 'failed' });
  expect(linesOf(trade)).toContainEqual(['paid', '0.00 USDC', null]);
  expect(linesOf(trade)).toContainEqual(['repayment', '0.028 USDC', '0.028']);
  expect(costOfFailure(trade)).toMatch(/^It cost 0.028 USDC in network cost. Your 20.00 USDC stayed/);
});

it.each([
  [{}, /^It cost 0.000003 ETH .* repaid in USDC with your next advance/],
  [{ networkCost: '0' }, /^It used no gas.* repaid in USDC with your next advance/],
  [{ networkCost: '0', gasAdvance: '0' }, /^It cost you nothing/],
])('says what a failure with an unpaid advance leaves owing (%j)', (changes, sentence) => {
  expect(costOfFailure(sponsored({ status: 'failed', repayment: '0', ...changes }))).toMatch(sentence);
});
