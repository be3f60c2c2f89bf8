import { getAddress, type Hex } from 'viem';
import { privateKeyToAccount } from 'viem/accounts';

import type { EvmNetwork } from '@core/networks';

import type { Chain, ChainSettings } from '../chain';
import { createDepositScanner } from './deposits';
import { readReserve } from './gas';
import { diagnose, inspectToken } from './inspect';
import { readBalances, readPrices, readRateFeed } from './market';
import { connectNode } from './node';
import { createOutcomeReader, readCostsSoFar } from './outcome';
import { createPoolFinder } from './pools';
import { assemble, broadcast, build } from './submit';
import { quoteSwap } from './swap-quote';
import { createTrialRunner } from './trial';
import { quoteReplacement, quoteWithdrawal } from './withdrawal-quote';

export function createEvmChain(network: EvmNetwork, settings: ChainSettings): Chain {
  const node = connectNode(network, settings.rpcUrl);
  const findPools = createPoolFinder(node);
  const runTrial = createTrialRunner(node);
  const sponsor = settings.sponsorKey === null ? null : privateKeyToAccount(settings.sponsorKey as Hex);
  const parties = { feeAddress: getAddress(settings.feeAddress), sponsorAddress: sponsor?.address ?? null };
  return {
    network,
    ...parties,
    balances: (owner, tokens) => readBalances(node, owner, tokens),
    prices: (tokens) => readPrices(node, findPools, tokens),
    nativeReserve: () => readReserve(node),
    quoteSwap: (request) => quoteSwap(node, findPools, runTrial, parties, request),
    quoteWithdrawal: (request) => quoteWithdrawal(node, parties.sponsorAddress, request),
    quoteReplacement: (request) => quoteReplacement(node, parties.sponsorAddress, request),
    build: (intent, plan) => build(node, intent, plan),
    assemble: (unsigned, signed, unsettled) => assemble(node, sponsor, unsigned, signed, unsettled),
    broadcast: (submission) => broadcast(node, submission),
    outcome: createOutcomeReader(node),
    costsSoFar: (intent, submission) => readCostsSoFar(node, intent, submission),
    height: () => node.client.getBlockNumber(),
    scanDeposits: createDepositScanner(node),
    inspectToken: (contractAddress) => inspectToken(node, findPools, contractAddress),
    readRateFeed: (address) => readRateFeed(node, address),
    diagnose: (tokens) => diagnose(node, parties.sponsorAddress, tokens),
  };
}
