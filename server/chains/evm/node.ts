import {
  BaseError,
  createPublicClient,
  custom,
  decodeFunctionResult,
  encodeFunctionData,
  multicall3Abi,
  RpcRequestError,
  type Abi,
  type Address,
  type ContractFunctionArgs,
  type ContractFunctionName,
  type ContractFunctionReturnType,
  type Hex,
  type PublicClient,
} from 'viem';

import type { EvmNetwork } from '@core/networks';
import { EVM_VENUES, MULTICALL3, type EvmNetworkId, type EvmVenue } from '@core/venues/evm';

import { createRpc } from './rpc';

const READS_A_MULTICALL = 400;
/** JSON-RPC codes for a node that is overloaded or broken, which say nothing about the request. */
const NODE_TROUBLE = [-32005, -32603, 429];

export interface EvmNode {
  readonly id: EvmNetworkId;
  readonly network: EvmNetwork;
  readonly venue: EvmVenue;
  /** Calls made in the same tick travel as one JSON-RPC batch. */
  readonly client: PublicClient;
}

export function connectNode(network: EvmNetwork, rpcUrl: string): EvmNode {
  const id = network.id as EvmNetworkId;
  const transport = custom({ request: createRpc(network.name, rpcUrl) }, { retryCount: 0 });
  return {
    id,
    network,
    venue: EVM_VENUES[id],
    client: createPublicClient({ transport, cacheTime: 0, ccipRead: false }),
  };
}

/** What the node said in turning a request down. Rethrows when it failed to answer. */
export function nodeRefusal(error: unknown): string {
  const reply = error instanceof BaseError ? error.walk((cause) => cause instanceof RpcRequestError) : null;
  if (!(reply instanceof RpcRequestError) || NODE_TROUBLE.includes(reply.code)) throw error;
  return reply.details;
}

/** A contract call, and how to read its answer. */
export interface Read<Value> {
  readonly target: Address;
  readonly callData: Hex;
  decode(data: Hex): Value;
}

export function read<const A extends Abi, Name extends ContractFunctionName<A>>(
  target: Address,
  abi: A,
  functionName: Name,
  args: ContractFunctionArgs<A, 'view' | 'pure' | 'nonpayable' | 'payable', Name>,
): Read<ContractFunctionReturnType<A, 'view' | 'pure' | 'nonpayable' | 'payable', Name>> {
  const call = { abi: abi as Abi, functionName: functionName as string };
  return {
    target,
    callData: encodeFunctionData({ ...call, args: args as readonly unknown[] }),
    decode: (data) => decodeFunctionResult({ ...call, data }) as never,
  };
}

/** Runs reads through Multicall3. One that reverts, or answers in another form, gives null. */
export async function readAll<Value>(
  { client }: EvmNode,
  reads: readonly Read<Value>[],
): Promise<(Value | null)[]> {
  const values: (Value | null)[] = [];
  for (let start = 0; start < reads.length; start += READS_A_MULTICALL) {
    const chunk = reads.slice(start, start + READS_A_MULTICALL);
    const calls = chunk.map(({ target, callData }) => ({ target, callData, allowFailure: true }));
    const aggregate = read(MULTICALL3, multicall3Abi, 'aggregate3', [calls]);
    const params = [{ to: MULTICALL3, data: aggregate.callData }, 'latest'] as const;
    const results = aggregate.decode(await client.request({ method: 'eth_call', params: [...params] }));
    values.push(
      ...results.map(({ success, returnData }, index) =>
        success ? decodeOrNull(chunk[index], returnData) : null,
      ),
    );
  }
  return values;
}

export async function readOne<Value>(node: EvmNode, call: Read<Value>): Promise<Value> {
  const params = [{ to: call.target, data: call.callData }, 'latest'] as const;
  return call.decode(await node.client.request({ method: 'eth_call', params: [...params] }));
}

export function decodeOrNull<Value>(call: Read<Value> | undefined, data: Hex): Value | null {
  try {
    return call?.decode(data) ?? null;
  } catch {
    return null;
  }
}

/** The newest block that is deep enough to count. */
export async function settledBlock({
  client,
  network,
}: EvmNode): Promise<{ number: bigint; timestamp: bigint }> {
  if (network.confirmations === 'finalized') return client.getBlock({ blockTag: 'finalized' });
  const blockNumber = (await client.getBlockNumber()) - BigInt(network.confirmations - 1);
  return client.getBlock({ blockNumber });
}
