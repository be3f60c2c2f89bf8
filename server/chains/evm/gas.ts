import { getAddress, parseAbi, serializeTransaction, toHex, type Address, type Hex } from 'viem';

import { larger } from '@core/money';
import { DATA_FEE_ORACLES } from '@core/venues/evm';

import type { Pricing, Submission } from '../chain';
import { read, readOne, type EvmNode } from './node';
import { recordOf } from './submission';

const ORACLE_ABI = parseAbi(['function getL1Fee(bytes) view returns (uint256)']);
const SIMULATED_BALANCE = 2n ** 200n;

export const PLAIN_TRANSFER_GAS = 21_000n;

export interface Call {
  readonly to: Address;
  readonly data: Hex;
  readonly value?: bigint;
}

export interface Fees {
  readonly baseFee: bigint;
  readonly tip: bigint;
  readonly maxFee: bigint;
}

/** What the node says about a wallet's next transaction. */
export interface Standing {
  readonly fees: Fees;
  readonly nonce: number;
}

/** The parts of a quote that the slide must find unchanged, as JSON. */
export interface GasPlan {
  readonly nonce: number;
  readonly gasLimits: readonly string[];
  readonly maxFee: string;
  readonly tip: string;
}

/** Twice the base fee outlasts six full blocks in a row. */
export async function readFees({ client }: EvmNode): Promise<Fees> {
  const [block, tip] = await Promise.all([
    client.getBlock(),
    client.request({ method: 'eth_maxPriorityFeePerGas' }),
  ]);
  const baseFee = block.baseFeePerGas ?? 0n;
  return { baseFee, tip: BigInt(tip), maxFee: 2n * baseFee + BigInt(tip) };
}

export function readNonce({ client }: EvmNode, owner: string): Promise<number> {
  return client.getTransactionCount({ address: getAddress(owner) });
}

/** Nodes want 10% more to replace a transaction; this is 12.5%. */
export function outbid(fee: bigint): bigint {
  return fee + fee / 8n + 1n;
}

/** The fees outbid any earlier submission that may still wait at this nonce. */
export async function readStanding(
  node: EvmNode,
  owner: string,
  earlier: readonly Submission[],
): Promise<Standing> {
  const [going, nonce] = await Promise.all([readFees(node), readNonce(node, owner)]);
  const fees = earlier
    .map((submission) => recordOf(submission).main)
    .filter((rival) => rival.nonce >= nonce)
    .reduce(
      (best, rival) => ({
        ...best,
        tip: larger(best.tip, outbid(rival.tip)),
        maxFee: larger(best.maxFee, outbid(rival.maxFee)),
      }),
      going,
    );
  return { nonce, fees: { ...fees, maxFee: larger(fees.maxFee, fees.tip) } };
}

export interface Simulated {
  readonly ok: boolean;
  readonly gasUsed: bigint;
  readonly data: Hex;
}

/** Runs calls one after another on the latest state. Null when the node will not. */
export async function simulate(
  { client }: EvmNode,
  calls: readonly (Call & { from: Address })[],
): Promise<Simulated[] | null> {
  const senders = [...new Set(calls.map(({ from }) => from))];
  const block = {
    stateOverrides: Object.fromEntries(senders.map((from) => [from, { balance: toHex(SIMULATED_BALANCE) }])),
    calls: calls.map(({ value, ...call }) => ({ ...call, value: toHex(value ?? 0n) })),
  };
  try {
    const [result] = await client.request({
      method: 'eth_simulateV1',
      params: [{ blockStateCalls: [block] }, 'latest'],
    });
    const toSimulated = (call: { status: Hex; gasUsed: Hex; returnData: Hex }): Simulated => ({
      ok: call.status === '0x1',
      gasUsed: BigInt(call.gasUsed),
      data: call.returnData,
    });
    return result?.calls.map(toSimulated) ?? null;
  } catch {
    // Nodes turn the method down in many ways, some with no JSON-RPC error at all.
    return null;
  }
}

/** What a rollup charges for posting these calls to Ethereum. */
export async function readDataFee(
  node: EvmNode,
  { fees, nonce }: Standing,
  calls: readonly Call[],
): Promise<bigint> {
  const oracle = DATA_FEE_ORACLES[node.id];
  if (!oracle) return 0n;
  const terms = {
    chainId: node.network.chainId,
    nonce,
    gas: 200_000n,
    maxFeePerGas: fees.maxFee,
    maxPriorityFeePerGas: fees.tip,
  };
  const each = calls.map((call) =>
    readOne(node, read(oracle, ORACLE_ABI, 'getL1Fee', [serializeTransaction({ ...terms, ...call })])),
  );
  return (await Promise.all(each)).reduce((sum, fee) => sum + fee, 0n);
}

/** Gas used is after refunds, and a call passes on only 63/64 of what it has, so a limit needs room. */
function limitFor(gasUsed: bigint): bigint {
  return gasUsed === PLAIN_TRANSFER_GAS ? gasUsed : (gasUsed * 14n) / 10n + 20_000n;
}

export interface Costing extends Pick<Pricing, 'networkCost' | 'maxNetworkCost' | 'nativeNeeded'> {
  readonly gasPlan: GasPlan;
  /** The advance and the sponsor's own transfer, each at its most. */
  readonly outlay: bigint;
}

/** The data fee follows Ethereum's prices, so the most that it can be is taken as double. `spareGas` widens the last limit. */
export function costOf(
  { fees, nonce }: Standing,
  gasUsed: readonly bigint[],
  dataFee: bigint,
  spareGas = 0n,
): Costing {
  const total = (amounts: readonly bigint[]): bigint => amounts.reduce((sum, amount) => sum + amount, 0n);
  const limits = gasUsed.map((gas, index) => limitFor(gas) + (index === gasUsed.length - 1 ? spareGas : 0n));
  const price = fees.baseFee + fees.tip < fees.maxFee ? fees.baseFee + fees.tip : fees.maxFee;
  const maxNetworkCost = total(limits) * fees.maxFee + 2n * dataFee;
  return {
    networkCost: total(gasUsed) * price + dataFee,
    maxNetworkCost,
    nativeNeeded: maxNetworkCost,
    outlay: maxNetworkCost + PLAIN_TRANSFER_GAS * fees.maxFee + dataFee,
    gasPlan: { nonce, gasLimits: limits.map(String), maxFee: String(fees.maxFee), tip: String(fees.tip) },
  };
}

/** Enough for two swaps of two hops with their approvals, each gated at its most. */
export async function readReserve(node: EvmNode): Promise<bigint> {
  const standing = { fees: await readFees(node), nonce: 0 };
  const swap = {
    to: node.venue.router,
    data: toHex(Uint8Array.from({ length: 1_400 }, (_, index) => index * 37)),
  };
  return costOf(
    standing,
    [50_000n, 330_000n, 50_000n, 330_000n],
    await readDataFee(node, standing, [swap, swap]),
  ).maxNetworkCost;
}
