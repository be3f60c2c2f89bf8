import { LRUCache } from 'lru-cache';
import {
  erc20Abi,
  formatLog,
  getAddress,
  isAddressEqual,
  parseAbi,
  parseEventLogs,
  type Address,
  type Hex,
  type RpcTransactionReceipt,
} from 'viem';

import type { Intent, SwapIntent } from '@core/checks/intent';
import { NATIVE } from '@core/token-id';

import type { Costs, Outcome, Submission } from '../chain';
import { settledBlock, type EvmNode } from './node';
import { recordOf, senderOf, type Sent, type SubmissionRecord } from './submission';

const WRAPPED_ABI = parseAbi(['event Withdrawal(address indexed from, uint256 amount)']);
const BLOCKS_A_LOOK = 200;

type Receipt = RpcTransactionReceipt & { readonly l1Fee?: Hex };
type Reverted = Extract<Outcome, { state: 'reverted' }>['ending'];

export function createOutcomeReader(
  node: EvmNode,
): (intent: Intent, submission: Submission) => Promise<Outcome> {
  const { client } = node;
  const searchedTo = new LRUCache<string, bigint>({ max: 10_000 });

  /** A lagging node has no receipt either, so absence is proved from the blocks, a stretch at each look. */
  async function areAbsent(missing: readonly Sent[], fromBlock: bigint, toBlock: bigint): Promise<boolean> {
    if (missing.length === 0) return true;
    const key = missing.map(({ hash }) => hash).join();
    const start = searchedTo.get(key) ?? fromBlock;
    const length = Math.min(Number(toBlock - start), BLOCKS_A_LOOK);
    const blocks = await Promise.all(
      Array.from({ length }, (_, step) => client.getBlock({ blockNumber: start + BigInt(step + 1) })),
    );
    if (blocks.some(({ transactions }) => missing.some(({ hash }) => transactions.includes(hash))))
      return false;
    searchedTo.set(key, start + BigInt(blocks.length));
    return start + BigInt(blocks.length) >= toBlock;
  }

  return async (intent, submission) => {
    const record = recordOf(submission);
    const { main, deadline } = record;
    // The block is read first, so that the receipts are at least as new as it is.
    const settled = await settledBlock(node);
    const { landed, missing } = await readReceipts(node, record);
    const receipt = landed.get(main);
    const isShallow = [...landed.values()].some(({ blockNumber }) => BigInt(blockNumber) > settled.number);

    if (receipt) {
      if (isShallow || !(await areAbsent(missing, record.fromBlock, BigInt(receipt.blockNumber))))
        return { state: 'confirming' };
      const costs = costsOf(node, intent, record, landed);
      return receipt.status === '0x1'
        ? { state: 'succeeded', ...costs, ...proceeds(node, intent, receipt), leftover: null }
        : { state: 'reverted', ...costs, ending: await whyReverted(node, intent, record, receipt) };
    }

    const isUsed = async ({ nonce }: Sent, address: Address): Promise<boolean> =>
      (await client.getTransactionCount({ address, blockNumber: settled.number })) > nonce;
    const { advance } = record;
    // The owner's transactions are sent only once the advance has landed, so they end with it.
    const uses = await Promise.all([
      isUsed(main, getAddress(intent.owner)),
      advance && !landed.has(advance) && isUsed(advance, await senderOf(advance)),
    ]);
    const isReplaced = uses.includes(true);
    if (!isReplaced && (deadline === null || settled.timestamp <= deadline)) return { state: 'unseen' };
    if (isShallow || !(await areAbsent(missing, record.fromBlock, settled.number)))
      return { state: 'confirming' };
    return {
      state: 'void',
      ending: isReplaced ? 'replaced' : 'expired',
      ...costsOf(node, intent, record, landed),
    };
  };
}

/** Counts only receipts at depth. A lagging node gives less, never more. */
export async function readCostsSoFar(node: EvmNode, intent: Intent, submission: Submission): Promise<Costs> {
  const record = recordOf(submission);
  const settled = await settledBlock(node);
  const { landed } = await readReceipts(node, record);
  const deep = [...landed].filter(([, { blockNumber }]) => BigInt(blockNumber) <= settled.number);
  return costsOf(node, intent, record, new Map(deep));
}

async function readReceipts(
  { client }: EvmNode,
  { advance, own }: SubmissionRecord,
): Promise<{ landed: Map<Sent, Receipt>; missing: Sent[] }> {
  const all = [...(advance ? [advance] : []), ...own];
  const receipts = await Promise.all(
    all.map(({ hash }) => client.request({ method: 'eth_getTransactionReceipt', params: [hash] })),
  );
  const landed = new Map<Sent, Receipt>(
    all.flatMap((sent, index) => (receipts[index] ? [[sent, receipts[index]] as const] : [])),
  );
  return { landed, missing: all.filter((sent) => !landed.has(sent)) };
}

function transferred(receipt: Receipt, token: string, to: string): bigint {
  const args = { to: getAddress(to) };
  return parseEventLogs({
    abi: erc20Abi,
    eventName: 'Transfer',
    args,
    logs: receipt.logs.map((log) => formatLog(log)),
  })
    .filter(({ address }) => isAddressEqual(address, getAddress(token)))
    .reduce((sum, log) => sum + log.args.value, 0n);
}

function costsOf(
  node: EvmNode,
  { repayment }: Intent,
  record: SubmissionRecord,
  landed: ReadonlyMap<Sent, Receipt>,
): Costs {
  const own = record.own.flatMap((sent) => landed.get(sent) ?? []);
  const total = (amountOf: (receipt: Receipt) => bigint): bigint =>
    own.reduce((sum, receipt) => sum + amountOf(receipt), 0n);
  const paidSponsor = repayment
    ? total((receipt) => transferred(receipt, node.network.usdc.address, repayment.sponsor))
    : 0n;
  return {
    networkCost: total(
      ({ gasUsed, effectiveGasPrice, l1Fee }) =>
        BigInt(gasUsed) * BigInt(effectiveGasPrice) + BigInt(l1Fee ?? 0),
    ),
    advance: record.advance && landed.get(record.advance)?.status === '0x1' ? record.advance.value : 0n,
    // The sponsor may also be the fee address, so what reached it can be more than the repayment.
    repaid: repayment && paidSponsor >= repayment.amount ? repayment.amount : 0n,
  };
}

function proceeds(node: EvmNode, intent: Intent, receipt: Receipt): { amountOut: bigint; fee: bigint } {
  if (intent.kind === 'swap') return { amountOut: swapOutput(node, intent, receipt), fee: intent.fee };
  const amountOut =
    intent.kind === 'withdraw' ? transferred(receipt, node.network.usdc.address, intent.destination) : 0n;
  return { amountOut, fee: 0n };
}

/** Native output leaves no transfer log, but the router's unwrapping of it does. */
function swapOutput({ network, venue }: EvmNode, intent: SwapIntent, receipt: Receipt): bigint {
  if (intent.to !== NATIVE) return transferred(receipt, intent.to, intent.owner);
  const logs = receipt.logs.filter(({ address }) =>
    isAddressEqual(address, getAddress(network.wrappedNative)),
  );
  const unwrapped = parseEventLogs({
    abi: WRAPPED_ABI,
    args: { from: venue.router },
    logs: logs.map((log) => formatLog(log)),
  });
  return unwrapped.at(-1)?.args.amount ?? 0n;
}

/** A receipt gives no reason, so the call is run again on the state that its block left. */
async function whyReverted(
  { client }: EvmNode,
  intent: Intent,
  { main, deadline }: SubmissionRecord,
  receipt: Receipt,
): Promise<Reverted> {
  const blockNumber = BigInt(receipt.blockNumber);
  if (deadline !== null && (await client.getBlock({ blockNumber })).timestamp > deadline) return 'deadline';
  const call = {
    account: getAddress(intent.owner),
    to: main.to,
    data: main.data,
    value: main.value,
    blockNumber,
  };
  const reason = await client.call(call).then(
    () => '',
    (error: Error) => error.message,
  );
  if (/Too little received|Insufficient WETH9/.test(reason)) return 'slippage';
  return /\bSTF\b|exceeds balance/.test(reason) ? 'funds' : 'reverted';
}
