import { erc20Abi, getAddress, type Address } from 'viem';

import { tokenAsDestination } from '@core/addresses';
import type { CancelIntent, WithdrawIntent } from '@core/checks/intent';
import { NATIVE } from '@core/token-id';
import { EVM_VENUES, MULTICALL3 } from '@core/venues/evm';
import { tokenCall } from '@core/venues/evm-calls';

import type { Pricing, ReplacementRequest, WithdrawalPricing, WithdrawalRequest } from '../chain';
import { ChainRefusal } from '../refusal';
import {
  costOf,
  PLAIN_TRANSFER_GAS,
  readDataFee,
  readStanding,
  simulate,
  type Call,
  type Standing,
} from './gas';
import { balanceOf } from './market';
import { read, readAll, type EvmNode } from './node';
import { recordOf } from './submission';

/** For when a transfer cannot be simulated: USDC's, to an address that holds none. */
const USUAL_TRANSFER_GAS = 63_000n;
const EXCHANGE_CONTRACTS: readonly string[] = [
  MULTICALL3,
  ...Object.values(EVM_VENUES).flatMap(({ router, quoter, factory }) => [router, quoter, factory]),
];

type Transfer = WithdrawIntent | CancelIntent;

/** With two nonces, the first repays the sponsor or moves nothing. The withdrawal itself is always last. */
export function transferCalls(node: EvmNode, intent: Transfer, nonces: number): Call[] {
  const nothing: Call = { to: getAddress(intent.owner), data: '0x' };
  const send = (to: string, amount: bigint): Call => ({
    to: node.network.usdc.address as Address,
    data: tokenCall('transfer', to, amount),
  });
  const first = intent.repayment ? send(intent.repayment.sponsor, intent.repayment.amount) : nothing;
  return [first, intent.kind === 'withdraw' ? send(intent.destination, intent.amount) : nothing].slice(
    -nonces,
  );
}

export async function quoteWithdrawal(
  node: EvmNode,
  sponsor: string | null,
  request: WithdrawalRequest,
): Promise<WithdrawalPricing> {
  const { owner, destination, amount } = request;
  if (EXCHANGE_CONTRACTS.includes(destination)) {
    throw new ChainRefusal(
      'bad_destination',
      "That is an exchange's router, not a wallet. Anything sent there is lost.",
    );
  }
  const [standing, balances, [supply]] = await Promise.all([
    readStanding(node, owner, request.abandoned),
    readWallet(node, owner),
    readAll(node, [read(getAddress(destination), erc20Abi, 'totalSupply', [])]),
  ]);
  if (supply !== null) throw new ChainRefusal('bad_destination', tokenAsDestination(node.network));

  const intent = {
    kind: 'withdraw',
    networkId: node.id,
    owner,
    destination,
    amount,
    maxNetworkCost: 0n,
    repayment: null,
  } as const;
  return {
    ...(await priceEitherWay(node, { intent, standing, balances, nonces: 1 }, sponsor)),
    caution: null,
  };
}

/** Covers every unused nonce of the stuck withdrawal. Only with two is there one to repay a sponsor with. */
export async function quoteReplacement(
  node: EvmNode,
  sponsor: string | null,
  request: ReplacementRequest,
): Promise<Pricing> {
  const { original, attempts } = request;
  const [standing, balances] = await Promise.all([
    readStanding(node, original.owner, attempts),
    readWallet(node, original.owner),
  ]);
  const nonces = (attempts[0] ? recordOf(attempts[0]).main.nonce : -1) - standing.nonce + 1;
  if (nonces < 1 || original.kind !== 'withdraw') {
    throw new ChainRefusal('nonce_used', 'That withdrawal has ended, so it cannot be retried or cancelled.');
  }
  if (nonces > 2) throw new Error('The node is behind this wallet.');
  const intent: Transfer = {
    ...original,
    repayment: null,
    ...(request.action === 'cancel' && { kind: 'cancel' }),
  };
  return priceEitherWay(node, { intent, standing, balances, nonces }, nonces === 2 ? sponsor : null);
}

async function readWallet(node: EvmNode, owner: string): Promise<Pricing['balances']> {
  const [from, native] = await readAll(node, [
    balanceOf(owner, node.network.usdc.address),
    balanceOf(owner, NATIVE),
  ]);
  if (from == null || native == null) throw new Error('The wallet could not be read.');
  return { from, native };
}

interface Draft {
  readonly intent: Transfer;
  readonly standing: Standing;
  readonly balances: Pricing['balances'];
  readonly nonces: number;
}

/** The wallet's own gas if it has enough, and otherwise the sponsor's. */
async function priceEitherWay(node: EvmNode, draft: Draft, sponsor: string | null): Promise<Pricing> {
  const unaided = await price(node, draft);
  if (sponsor === null || draft.balances.native >= unaided.nativeNeeded) return unaided;
  return price(node, {
    ...draft,
    nonces: 2,
    intent: { ...draft.intent, repayment: { sponsor, amount: 1n } },
  });
}

async function price(node: EvmNode, { intent, standing, balances, nonces }: Draft): Promise<Pricing> {
  const calls = transferCalls(node, intent, nonces);
  const from = getAddress(intent.owner);
  const [results, dataFee] = await Promise.all([
    simulate(
      node,
      calls.map((call) => ({ ...call, from })),
    ),
    readDataFee(node, standing, calls),
  ]);
  const gasUsed = calls.map(({ to }, index) => {
    if (to === from) return PLAIN_TRANSFER_GAS;
    return results?.[index]?.ok ? results[index].gasUsed : USUAL_TRANSFER_GAS;
  });
  const { gasPlan, outlay, ...cost } = costOf(standing, gasUsed, dataFee);
  return { ...cost, sponsorOutlay: intent.repayment ? outlay : null, balances, plan: { ...gasPlan } };
}
