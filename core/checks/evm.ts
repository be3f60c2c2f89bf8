import type { Hex, TransactionSerializableEIP1559 } from 'viem';
import { decodeFunctionData, parseTransaction, serializeTransaction } from 'viem/utils';

import { NETWORKS } from '../networks';
import { NATIVE } from '../token-id';
import { TRADE_TIMEOUT_MS } from '../trade-states';
import { EVM_VENUES, type EvmNetworkId } from '../venues/evm';
import { allowanceFor, poolToken, ROUTER_ABI, routerCalls, swapData, tokenCall } from '../venues/evm-calls';
import { insist, type Decoded, type DecodedStep, type Intent, type SwapIntent } from './intent';

type Transaction = TransactionSerializableEIP1559;

/** A first token, then one or two hops of a fee and a token. */
const PATH = /^0x([0-9a-f]{40})([0-9a-f]{6})(?:([0-9a-f]{40})([0-9a-f]{6}))?([0-9a-f]{40})$/;

const isSame = (a: string | null | undefined, b: string): boolean => a?.toLowerCase() === b.toLowerCase();

function isCall(transaction: Transaction | undefined, to: string, data: Hex, value = 0n): boolean {
  return (
    isSame(transaction?.to, to) &&
    isSame(transaction?.data ?? '0x', data) &&
    (transaction?.value ?? 0n) === value
  );
}

/** Decodes unsigned transactions, and throws unless they do what the intent says and nothing more. */
export function checkEvmTransactions(intent: Intent, serialised: readonly string[], now: Date): Decoded {
  const networkId = intent.networkId as EvmNetworkId;
  const transactions = serialised.map(decode);
  const last = transactions[transactions.length - 1];
  insist(last !== undefined, 'content');
  transactions.forEach(({ chainId, nonce = 0 }, index) => {
    insist(chainId === NETWORKS[networkId].chainId, 'network');
    insist(nonce === (transactions[0]?.nonce ?? 0) + index, 'order');
  });
  const networkCostLimit = transactions.reduce(
    (sum, { gas = 0n, maxFeePerGas = 0n }) => sum + gas * maxFeePerGas,
    0n,
  );
  insist(networkCostLimit <= intent.maxNetworkCost, 'network cost');

  const earlier = transactions.slice(0, -1);
  if (intent.kind === 'swap') {
    return { networkCostLimit, steps: [...checkApprovals(intent, earlier), ...checkSwap(intent, last, now)] };
  }

  const usdc = NETWORKS[networkId].usdc.address;
  const { repayment, owner } = intent;
  const steps: DecodedStep[] = [];
  insist(earlier.length <= 1, 'number of steps');
  if (repayment) {
    insist(
      isCall(earlier[0], usdc, tokenCall('transfer', repayment.sponsor, repayment.amount)),
      'gas repayment',
    );
    steps.push({ kind: 'repay', token: usdc, amount: repayment.amount, to: repayment.sponsor });
  } else if (earlier.length > 0) {
    // A retry fills the nonce of the first attempt's repayment with a transaction that moves nothing.
    insist(isCall(earlier[0], owner, '0x'), 'number of steps');
  }
  if (intent.kind === 'cancel') {
    insist(isCall(last, owner, '0x'), 'content');
    return { networkCostLimit, steps: [...steps, { kind: 'cancel' }] };
  }
  insist(isCall(last, usdc, tokenCall('transfer', intent.destination, intent.amount)), 'amount or recipient');
  return {
    networkCostLimit,
    steps: [...steps, { kind: 'send', token: usdc, amount: intent.amount, to: intent.destination }],
  };
}

/** Encoding it again must give the same bytes, so nothing rides along that the check has not read. */
function decode(bytes: string): Transaction {
  const { type, chainId, nonce, to, data, value, gas, maxFeePerGas, maxPriorityFeePerGas } = parseTransaction(
    bytes as Hex,
  );
  const plain = {
    type,
    chainId,
    nonce,
    to,
    data,
    value,
    gas,
    maxFeePerGas,
    maxPriorityFeePerGas,
  } as Transaction;
  insist(type === 'eip1559' && serializeTransaction(plain) === bytes, 'form');
  return plain;
}

/** None, the exact allowance, or that after a reset to zero, which USDT needs. */
function checkApprovals(intent: SwapIntent, approvals: readonly Transaction[]): DecodedStep[] {
  if (approvals.length === 0) return [];
  insist(intent.from !== NATIVE && approvals.length <= 2, 'number of steps');
  const spender = EVM_VENUES[intent.networkId as EvmNetworkId].router;
  const amount = allowanceFor(intent);
  [0n, amount].slice(-approvals.length).forEach((allowed, index) => {
    insist(isCall(approvals[index], intent.from, tokenCall('approve', spender, allowed)), 'allowance');
  });
  return [{ kind: 'allowance', token: intent.from, amount, spender }];
}

function checkSwap(intent: SwapIntent, transaction: Transaction, now: Date): DecodedStep[] {
  const { router } = EVM_VENUES[intent.networkId as EvmNetworkId];
  insist(isSame(transaction.to, router), 'exchange');
  const outer = decodeFunctionData({ abi: ROUTER_ABI, data: transaction.data ?? '0x' });
  insist(outer.functionName === 'multicall', 'content');
  const [deadline, calls] = outer.args;
  insist(deadline * 1000n < BigInt(now.getTime() + TRADE_TIMEOUT_MS), 'deadline');

  const [path] = calls.flatMap((data) => {
    const call = decodeFunctionData({ abi: ROUTER_ABI, data });
    return call.functionName === 'exactInput' ? [call.args[0].path] : [];
  });
  insist(path !== undefined && isAllowedPath(intent, path), 'route');
  routerCalls(intent, path).forEach(({ what, data }, index) => insist(isSame(calls[index], data), what));
  const value = intent.from === NATIVE ? intent.amountIn : 0n;
  insist(isCall(transaction, router, swapData(intent, path, deadline), value), 'amount or number of steps');

  const { from: token, fee, repayment } = intent;
  // The router reads an amount of zero as "spend my own balance".
  insist(intent.amountIn > fee && intent.minOut > 0n, 'amount');
  return [
    { kind: 'fee', token, amount: fee, to: intent.feeAddress },
    ...(repayment
      ? [{ kind: 'repay', token, amount: repayment.amount, to: repayment.sponsor } as const]
      : []),
    { kind: 'swap', token, amount: intent.amountIn - fee, forToken: intent.to, minOut: intent.minOut },
  ];
}

function isAllowedPath(intent: SwapIntent, path: Hex): boolean {
  const networkId = intent.networkId as EvmNetworkId;
  const { usdc, wrappedNative } = NETWORKS[networkId];
  const [, first, , middle, , last] = PATH.exec(path.toLowerCase()) ?? [];
  return (
    isSame(`0x${first}`, poolToken(networkId, intent.from)) &&
    isSame(`0x${last}`, poolToken(networkId, intent.to)) &&
    (middle === undefined || [usdc.address, wrappedNative].some((hub) => isSame(`0x${middle}`, hub)))
  );
}
