import { NETWORKS } from '@core/networks';

import type { Chain, ChainSettings } from '../chain';
import { ChainRefusal } from '../refusal';
import { createDepositScanner } from './deposits';
import { diagnose, inspectToken } from './inspect';
import { createPoolFinder, readBalances, readPrices } from './market';
import { readOutcome } from './outcome';
import { reserveFor } from './plan';
import { connectRpc, FINALIZED, readTariff } from './rpc';
import { readSecretKey } from './signing';
import { assemble, broadcast, build } from './submit';
import { quoteSwap } from './swap-quote';
import { quoteWithdrawal } from './withdrawal-quote';

export function createSolanaChain(settings: ChainSettings): Chain {
  const rpc = connectRpc(settings.rpcUrl);
  const findPools = createPoolFinder(rpc);
  const sponsor = settings.sponsorKey === null ? null : readSecretKey(settings.sponsorKey);
  const parties = { feeAddress: settings.feeAddress, sponsorAddress: sponsor?.address ?? null };
  return {
    network: NETWORKS.solana,
    ...parties,
    balances: (owner, tokens) => readBalances(rpc, owner, tokens),
    prices: (tokens) => readPrices(rpc, findPools, tokens),
    nativeReserve: () => readTariff(rpc).then(reserveFor),
    quoteSwap: (request) => quoteSwap(rpc, findPools, parties, request),
    quoteWithdrawal: (request) => quoteWithdrawal(rpc, parties.sponsorAddress, request),
    quoteReplacement: () =>
      Promise.reject(
        new ChainRefusal('nonce_used', 'A Solana withdrawal expires by itself. Wait for it to end.'),
      ),
    build: (intent, plan) => build(rpc, intent, plan),
    assemble: async (unsigned, signed) => assemble(sponsor, unsigned, signed),
    broadcast: (submission) => broadcast(rpc, submission),
    outcome: (intent, submission) => readOutcome(rpc, intent, submission),
    height: () => rpc<number>('getSlot', FINALIZED).then(BigInt),
    scanDeposits: createDepositScanner(rpc),
    inspectToken: (contractAddress, pools) => inspectToken(rpc, findPools, contractAddress, pools),
    diagnose: (tokens) => diagnose(rpc, parties, tokens),
  };
}
