import fc from 'fast-check';
import { encodeFunctionData, maxUint256, serializeTransaction } from 'viem';
import { describe, expect, it } from 'vitest';

import { checkTransactions } from '@core/checks';
import { MismatchError, type SwapIntent, type WithdrawIntent } from '@core/checks/intent';
import { NETWORKS } from '@core/networks';
import { EVM_VENUES } from '@core/venues/evm';
import {
  allowanceFor,
  encodePath,
  poolToken,
  ROUTER_ABI,
  routerCalls,
  tokenCall,
} from '@core/venues/evm-calls';

const [OWNER, FEES, SPONSOR, TOKEN, STRANGER] = [1, 2, 3, 4, 5].map(
  (digit) => `0x${String(digit).repeat(40)}` as const,
);
const USDC = NETWORKS.base.usdc.address;
const { router } = EVM_VENUES.base;
const NOW = new Date('2027-01-01T00:00:00Z');
const SECONDS = BigInt(NOW.getTime() / 1000);

const BASICS = { networkId: 'base', owner: OWNER, maxNetworkCost: 9_000_000n, repayment: null } as const;
const REPAYMENT = { sponsor: SPONSOR, amount: 40_000n };
const BUY: SwapIntent = {
  ...BASICS,
  kind: 'swap',
  from: USDC,
  to: TOKEN,
  amountIn: 100_000_000n,
  fee: 1_000_000n,
  feeAddress: FEES,
  minOut: 777n,
};
const SWAPS: Record<string, SwapIntent> = {
  'token to token': BUY,
  'token to native': { ...BUY, to: 'native' },
  'native to token': { ...BUY, from: 'native' },
  'gas top-up': { ...BUY, to: 'native', repayment: REPAYMENT },
};
const WITHDRAWAL: WithdrawIntent = { ...BASICS, kind: 'withdraw', destination: TOKEN, amount: 5_000_000n };

const pathOf = (...tokens: string[]) =>
  encodePath(
    poolToken('base', tokens[0]),
    tokens.slice(1).map((token) => ({ fee: 500, tokenOut: poolToken('base', token) })),
  );
const approval = (token: string, amount: bigint, spender: string = router) => ({
  to: token,
  data: tokenCall('approve', spender, amount),
});
const transfer = (to: string, amount: bigint) => ({ to: USDC, data: tokenCall('transfer', to, amount) });

function callsOf(
  intent: SwapIntent,
  { path = pathOf(intent.from, intent.to), deadline = SECONDS + 300n, edit = (calls) => calls } = {},
) {
  const inner = edit(routerCalls(intent, path).map(({ data }) => data));
  const swap = {
    to: router,
    data: encodeFunctionData({ abi: ROUTER_ABI, functionName: 'multicall', args: [deadline, inner] }),
  };
  return intent.from === 'native'
    ? [{ ...swap, value: intent.amountIn }]
    : [approval(intent.from, allowanceFor(intent)), swap];
}

function check(intent, calls) {
  const terms = { chainId: 8453, gas: 300_000n, maxFeePerGas: 10n, maxPriorityFeePerGas: 1n };
  const transactions = calls.map((call, index) =>
    serializeTransaction({ ...terms, nonce: 7 + index, ...call }),
  );
  return checkTransactions(intent, transactions, NOW);
}
const withLast = (calls, change) => [...calls.slice(0, -1), { ...calls.at(-1), ...change }];

describe.each(Object.entries(SWAPS))('a %s swap', (_, intent) => {
  const honest = callsOf(intent);

  it('passes as built, and decodes to its fee and minimum', () => {
    const { steps, networkCostLimit } = check(intent, honest);
    expect(steps).toContainEqual({ kind: 'fee', token: intent.from, amount: 1_000_000n, to: FEES });
    expect(steps.at(-1)).toMatchObject({ kind: 'swap', amount: 99_000_000n, minOut: 777n });
    expect(networkCostLimit).toBe(3_000_000n * BigInt(honest.length));
  });

  it.each([
    ['recipient', callsOf({ ...intent, owner: STRANGER })],
    ['amount', callsOf({ ...intent, amountIn: intent.amountIn + 1n })],
    ['fee', callsOf({ ...intent, fee: intent.fee + 1n })],
    ['fee address', callsOf({ ...intent, feeAddress: STRANGER })],
    ['minimum', callsOf({ ...intent, minOut: 776n })],
    ['token bought', callsOf(intent, { path: pathOf(intent.from, STRANGER) })],
    ['token sold', callsOf(intent, { path: pathOf(STRANGER, intent.to) })],
    ['middle token', callsOf(intent, { path: pathOf(intent.from, STRANGER, intent.to) })],
    ['repayment', callsOf({ ...intent, repayment: { ...REPAYMENT, amount: 40_001n } })],
    ['sponsor', callsOf({ ...intent, repayment: { ...REPAYMENT, sponsor: STRANGER } })],
    ['deadline', callsOf(intent, { deadline: SECONDS + 601n })],
    ['list of calls, by one more', callsOf(intent, { edit: (calls) => [...calls, calls[0]] })],
    ['list of calls, by one fewer', callsOf(intent, { edit: (calls) => calls.slice(0, -1) })],
    ['router', withLast(honest, { to: STRANGER })],
    ['value', withLast(honest, { value: intent.amountIn + 1n })],
    ['network', withLast(honest, { chainId: 1 })],
    ['gas limit', withLast(honest, { gas: 900_001n })],
    ['gas price', withLast(honest, { maxFeePerGas: 31n })],
    ['length', withLast(honest, { data: `${honest.at(-1).data}00` })],
    ['access list', withLast(honest, { accessList: [{ address: STRANGER, storageKeys: [] }] })],
    [
      'type',
      withLast(honest, {
        type: 'eip7702',
        authorizationList: [{ address: STRANGER, chainId: 0, nonce: 0, r: '0x1', s: '0x1', yParity: 0 }],
      }),
    ],
    ['first transaction', [transfer(STRANGER, 1n), ...honest]],
    ['last transaction', [...honest, transfer(STRANGER, 1n)]],
    ['count, to none', []],
  ])('is refused with another %s', (_what, calls) => {
    expect(() => check(intent, calls)).toThrow(MismatchError);
  });

  it('is refused with any digit changed, but for the deadline and the fee tier', () => {
    const { data } = honest.at(-1);
    const tier = data.indexOf(pathOf(intent.from, intent.to).slice(2)) + 40;
    const place = fc
      .integer({ min: 2, max: data.length - 1 })
      .filter((at) => (at < 10 || at >= 74) && (at < tier || at >= tier + 6));
    fc.assert(
      fc.property(place, fc.integer({ min: 1, max: 15 }), (at, step) => {
        const digit = ((parseInt(data[at], 16) + step) % 16).toString(16);
        const altered = withLast(honest, { data: data.slice(0, at) + digit + data.slice(at + 1) });
        expect(() => check(intent, altered)).toThrow(MismatchError);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('an allowance', () => {
  const [exact, swap] = callsOf(BUY);

  it('may be in place already, or follow a reset to zero', () => {
    expect(check(BUY, [swap]).steps.map(({ kind }) => kind)).toEqual(['fee', 'swap']);
    expect(check(BUY, [approval(USDC, 0n), exact, swap]).steps[0]).toMatchObject({ amount: BUY.amountIn });
  });

  it.each([
    ['unlimited', approval(USDC, maxUint256)],
    ['for another spender', approval(USDC, BUY.amountIn, STRANGER)],
    ['on another token', approval(TOKEN, BUY.amountIn)],
    ['out of order', { ...exact, nonce: 9 }],
  ])('is refused when %s', (_, altered) => {
    expect(() => check(BUY, [altered, swap])).toThrow(MismatchError);
  });
});

describe('a withdrawal', () => {
  const send = transfer(TOKEN, 5_000_000n);
  const sponsored = { ...WITHDRAWAL, repayment: REPAYMENT };
  const cancel = { ...BASICS, kind: 'cancel' };

  it('passes alone, after its repayment, or as a cancel', () => {
    expect(check(WITHDRAWAL, [send]).steps).toEqual([
      { kind: 'send', token: USDC, amount: 5_000_000n, to: TOKEN },
    ]);
    expect(check(sponsored, [transfer(SPONSOR, 40_000n), send]).steps.map(({ kind }) => kind)).toEqual([
      'repay',
      'send',
    ]);
    expect(check(cancel, [{ to: OWNER }]).steps).toEqual([{ kind: 'cancel' }]);
  });

  it.each([
    ['another recipient', WITHDRAWAL, [transfer(STRANGER, 5_000_000n)]],
    ['another amount', WITHDRAWAL, [transfer(TOKEN, 5_000_001n)]],
    ['another token', WITHDRAWAL, [{ ...send, to: TOKEN }]],
    ['a value', WITHDRAWAL, [{ ...send, value: 1n }]],
    ['a second payment', WITHDRAWAL, [send, send]],
    ['a larger repayment', sponsored, [transfer(SPONSOR, 40_001n), send]],
    ['a cancel that pays', cancel, [{ to: STRANGER, value: 1n }]],
  ])('is refused with %s', (_, intent, calls) => {
    expect(() => check(intent, calls)).toThrow(MismatchError);
  });
});
