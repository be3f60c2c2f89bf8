import type { Address, Hex } from 'viem';
import { encodeFunctionData, encodePacked, getAddress, parseAbi } from 'viem/utils';

import type { SwapIntent } from '../checks/intent';
import { NETWORKS } from '../networks';
import { NATIVE } from '../token-id';
import type { EvmNetworkId } from './evm';

export const ROUTER_ABI = parseAbi([
  'function multicall(uint256 deadline, bytes[] data) payable returns (bytes[])',
  'function exactInput((bytes path, address recipient, uint256 amountIn, uint256 amountOutMinimum) params) payable returns (uint256)',
  'function pull(address token, uint256 value) payable',
  'function sweepToken(address token, uint256 amountMinimum, address recipient) payable',
  'function wrapETH(uint256 value) payable',
  'function unwrapWETH9(uint256 amountMinimum, address recipient) payable',
  'function refundETH() payable',
]);

const TOKEN_ABI = parseAbi(['function approve(address, uint256)', 'function transfer(address, uint256)']);

/** The router's name for itself as a recipient. */
const THE_ROUTER = '0x0000000000000000000000000000000000000002';

/** One call inside the router's multicall. `what` names it when a check finds it altered. */
export interface RouterCall {
  readonly what: string;
  readonly data: Hex;
}

/** The contract that pools hold for a token: the wrapped one, for the native token. */
export function poolToken(networkId: EvmNetworkId, contractAddress: string): Address {
  return contractAddress === NATIVE ? NETWORKS[networkId].wrappedNative : getAddress(contractAddress);
}

export function encodePath(first: Address, hops: readonly { fee: number; tokenOut: Address }[]): Hex {
  const types = ['address', ...hops.flatMap(() => ['uint24', 'address'])];
  return encodePacked(types, [first, ...hops.flatMap(({ fee, tokenOut }) => [fee, tokenOut])]);
}

export function tokenCall(functionName: 'approve' | 'transfer', to: string, amount: bigint): Hex {
  return encodeFunctionData({ abi: TOKEN_ABI, functionName, args: [getAddress(to), amount] });
}

/** All that the router pulls from the wallet, which is what its allowance must be. */
export function allowanceFor(intent: SwapIntent): bigint {
  return intent.amountIn + (intent.repayment?.amount ?? 0n);
}

/** The fee, any repayment and the swap, as the one list of calls that the server builds and the app expects. */
export function routerCalls(intent: SwapIntent, path: Hex): RouterCall[] {
  const abi = ROUTER_ABI;
  const owner = getAddress(intent.owner);
  const unwrap = (amount: bigint, to: Address): Hex =>
    encodeFunctionData({ abi, functionName: 'unwrapWETH9', args: [amount, to] });

  function pay(what: string, amount: bigint, recipient: string): RouterCall[] {
    if (amount === 0n) return [];
    const to = getAddress(recipient);
    const token = intent.from as Address;
    const calls =
      intent.from === NATIVE
        ? [encodeFunctionData({ abi, functionName: 'wrapETH', args: [amount] }), unwrap(amount, to)]
        : [
            encodeFunctionData({ abi, functionName: 'pull', args: [token, amount] }),
            encodeFunctionData({ abi, functionName: 'sweepToken', args: [token, amount, to] }),
          ];
    return calls.map((data) => ({ what, data }));
  }

  const recipient = intent.to === NATIVE ? THE_ROUTER : owner;
  const swap = {
    path,
    recipient,
    amountIn: intent.amountIn - intent.fee,
    amountOutMinimum: intent.minOut,
  } as const;
  return [
    ...pay('fee', intent.fee, intent.feeAddress),
    ...(intent.repayment ? pay('gas repayment', intent.repayment.amount, intent.repayment.sponsor) : []),
    {
      what: 'amount, minimum or recipient',
      data: encodeFunctionData({ abi, functionName: 'exactInput', args: [swap] }),
    },
    ...(intent.to === NATIVE ? [{ what: 'minimum or recipient', data: unwrap(intent.minOut, owner) }] : []),
    ...(intent.from === NATIVE
      ? [{ what: 'refund', data: encodeFunctionData({ abi, functionName: 'refundETH' }) }]
      : []),
  ];
}

/** `deadline` is in seconds. */
export function swapData(intent: SwapIntent, path: Hex, deadline: bigint): Hex {
  const calls = routerCalls(intent, path).map(({ data }) => data);
  return encodeFunctionData({ abi: ROUTER_ABI, functionName: 'multicall', args: [deadline, calls] });
}
