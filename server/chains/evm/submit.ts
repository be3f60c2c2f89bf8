import { randomInt } from 'node:crypto';

import {
  getAddress,
  keccak256,
  parseTransaction,
  recoverTransactionAddress,
  serializeTransaction,
  type Hex,
  type PrivateKeyAccount,
  type TransactionSerializableEIP1559,
  type TransactionSerializedEIP1559,
} from 'viem';

import type { Intent } from '@core/checks/intent';
import { SWAP_DEADLINE_MS } from '@core/trade-states';
import { poolToken } from '@core/venues/evm-calls';

import type { Opaque, Submission, Unsigned } from '../chain';
import { ChainRefusal } from '../refusal';
import { outbid, PLAIN_TRANSFER_GAS, readNonce } from './gas';
import { nodeRefusal, readOne, settledBlock, type EvmNode } from './node';
import { parseSent, recordOf, type Sent, type Stored } from './submission';
import { allowanceOf, swapCalls, type SwapPlan } from './swap-quote';
import { transferCalls } from './withdrawal-quote';

/** Refusals that mean the bytes, or others at their nonce, are already with the node. */
const NOTHING_TO_DO = /already (known|imported)|known transaction|nonce too low|underpriced/i;

const GAS_VARIATION = 5_000;

interface Built extends Pick<Stored, 'fromBlock' | 'deadline'> {
  readonly owner: string;
  /** The gas to advance. */
  readonly advance: string | null;
}

export async function build(node: EvmNode, intent: Intent, stored: Opaque): Promise<Unsigned> {
  const plan = stored as unknown as SwapPlan;
  const [nonce, settled, allowance] = await Promise.all([
    readNonce(node, intent.owner),
    settledBlock(node),
    intent.kind === 'swap'
      ? readOne(node, allowanceOf(node, intent.owner, poolToken(node.id, intent.from)))
      : 0n,
  ]);
  const deadline = BigInt(Math.floor((Date.now() + SWAP_DEADLINE_MS) / 1000));
  const calls =
    intent.kind === 'swap'
      ? swapCalls(node, intent, plan.path, allowance, deadline)
      : transferCalls(node, intent, plan.gasLimits.length);
  if (nonce !== plan.nonce || calls.length > plan.gasLimits.length) {
    throw new ChainRefusal('quote_stale', 'The wallet has changed since this quote. Get a fresh one.');
  }

  const limits = plan.gasLimits.slice(-calls.length);
  const fees = { maxFeePerGas: BigInt(plan.maxFee), maxPriorityFeePerGas: BigInt(plan.tip) };
  const transactions = calls.map((call, index) =>
    serializeTransaction({
      ...call,
      ...fees,
      chainId: node.network.chainId,
      nonce: nonce + index,
      gas: varied(BigInt(limits[index] ?? 0)),
    }),
  );
  const context = {
    owner: intent.owner,
    advance: intent.repayment && String(intent.maxNetworkCost),
    fromBlock: String(settled.number),
    deadline: intent.kind === 'swap' ? String(deadline) : null,
  } satisfies Built;
  return { transactions, freshForMs: null, context };
}

/**
 * A lagging node can offer a used nonce. Two like transfers would then have one hash, and the first's
 * receipt would pass for the second's, so each gives up a random sliver of its gas margin.
 */
function varied(gasLimit: bigint): bigint {
  return gasLimit === PLAIN_TRANSFER_GAS ? gasLimit : gasLimit - BigInt(randomInt(GAS_VARIATION));
}

export async function assemble(
  node: EvmNode,
  sponsor: PrivateKeyAccount | null,
  unsigned: Unsigned,
  signed: readonly string[],
  unsettled: readonly Submission[],
): Promise<Submission> {
  const { owner, advance, fromBlock, deadline } = unsigned.context as unknown as Built;
  const raws = signed as readonly TransactionSerializedEIP1559[];
  const last = raws.at(-1);
  const matches = await Promise.all(
    raws.map((raw, index) => isSignedBy(owner, raw, unsigned.transactions[index])),
  );
  if (!last || raws.length !== unsigned.transactions.length || matches.includes(false)) {
    throw new Error("The provider's answer is not these transactions with the owner's signature.");
  }
  const gift =
    advance === null
      ? null
      : await signAdvance(node, sponsor, { owner, value: BigInt(advance), like: parseSent(last) }, unsettled);
  return {
    hash: keccak256(last),
    context: { signed: raws, advance: gift, fromBlock, deadline } satisfies Stored,
  };
}

async function isSignedBy(
  owner: string,
  raw: TransactionSerializedEIP1559,
  unsigned: string | undefined,
): Promise<boolean> {
  const { r: _r, s: _s, v: _v, yParity: _yParity, ...bare } = parseTransaction(raw);
  const signer = await recoverTransactionAddress({ serializedTransaction: raw });
  return serializeTransaction(bare as TransactionSerializableEIP1559) === unsigned && signer === owner;
}

/** Takes the lowest free nonce, so that an advance that never landed leaves no gap for long. */
async function signAdvance(
  { client, network }: EvmNode,
  sponsor: PrivateKeyAccount | null,
  { owner, value, like }: { owner: string; value: bigint; like: Sent },
  unsettled: readonly Submission[],
): Promise<Hex> {
  const unavailable = new ChainRefusal(
    'sponsor_unavailable',
    `Gas cannot be advanced right now. Receive some ${network.nativeSymbol} instead.`,
  );
  if (!sponsor) throw unavailable;
  const [next, balance] = await Promise.all([
    client.getTransactionCount({ address: sponsor.address }),
    client.getBalance({ address: sponsor.address }),
  ]);
  // This wallet's earlier advance gives way to one that outbids it, or a retry would queue behind it.
  const givesWay = (other: Sent): boolean =>
    other.to === owner.toLowerCase() && like.maxFee >= outbid(other.maxFee) && like.tip >= outbid(other.tip);
  const waiting = unsettled
    .flatMap((other) => recordOf(other).advance ?? [])
    .filter((other) => other.nonce >= next && !givesWay(other));
  const promised = waiting.reduce((sum, other) => sum + other.value + PLAIN_TRANSFER_GAS * other.maxFee, 0n);
  if (balance < promised + value + PLAIN_TRANSFER_GAS * like.maxFee) throw unavailable;

  let nonce = next;
  while (waiting.some((other) => other.nonce === nonce)) nonce += 1;
  const fees = { gas: PLAIN_TRANSFER_GAS, maxFeePerGas: like.maxFee, maxPriorityFeePerGas: like.tip };
  return sponsor.signTransaction({ ...fees, chainId: network.chainId, nonce, to: getAddress(owner), value });
}

/** A node refuses a transaction that its sender cannot pay for, so the owner's wait for the advance to land. */
export async function broadcast({ client }: EvmNode, submission: Submission): Promise<void> {
  async function send({ raw }: Sent): Promise<void> {
    await client.sendRawTransaction({ serializedTransaction: raw }).catch((error: unknown) => {
      if (!NOTHING_TO_DO.test(nodeRefusal(error))) throw error;
    });
  }
  const { advance, own, deadline } = recordOf(submission);
  // Past its deadline a swap could only revert, at the owner's cost.
  if (deadline !== null && Date.now() > deadline * 1000n) return;
  if (advance) {
    await send(advance);
    if (!(await client.request({ method: 'eth_getTransactionReceipt', params: [advance.hash] }))) return;
  }
  // Each is tried whatever became of the one before, whose reply may merely have been lost.
  const failures: unknown[] = [];
  for (const sent of own) await send(sent).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}
