import { NETWORKS } from '@core/networks';

import type { Chain, ChainSettings } from '../chain';
import { ChainRefusal } from '../refusal';
import type { Adapter } from './adapter';
import { build } from './build';
import { createRentReader, reserveFor } from './costs';
import { DepositScanner } from './deposits';
import { diagnose } from './diagnose';
import { inspectToken } from './inspect';
import { Listings } from './listings';
import { balances, prices } from './market';
import { outcome } from './outcome';
import { quoteSwap } from './quote-swap';
import { quoteWithdrawal } from './quote-withdrawal';
import { call, createRpc } from './rpc';
import { readSecretKey } from './signing';
import { assemble, broadcast } from './submit';

export function createSolanaChain({ rpcUrl, feeAddress, sponsorKey }: ChainSettings): Chain {
  const rpc = createRpc(rpcUrl);
  const sponsor = sponsorKey === null ? null : readSecretKey(sponsorKey);
  const adapter: Adapter = {
    rpc,
    feeAddress,
    sponsor,
    listings: new Listings(rpc),
    rent: createRentReader(rpc),
  };
  const deposits = new DepositScanner(rpc);

  return {
    network: NETWORKS.solana,
    feeAddress,
    sponsorAddress: sponsor?.address ?? null,

    balances: (owner, tokens) => balances(adapter, owner, tokens),
    prices: (tokens) => prices(adapter, tokens),
    nativeReserve: async () => reserveFor(await adapter.rent()),

    quoteSwap: (request) => quoteSwap(adapter, request),
    quoteWithdrawal: (request) => quoteWithdrawal(adapter, request),
    async quoteReplacement() {
      throw new ChainRefusal(
        'nonce_used',
        'A Solana withdrawal cannot be retried or cancelled. If it does not arrive, it expires within two minutes and you can send it again.',
      );
    },

    build: (intent, plan) => build(adapter, intent, plan),
    assemble: async (unsigned, signed) => assemble(adapter, unsigned, signed),
    broadcast: (submission) => broadcast(adapter, submission),
    outcome: (intent, submission) => outcome(adapter, intent, submission),
    async height() {
      const [slot] = await rpc.ask(call<number>('getSlot', { commitment: 'finalized' }));
      return BigInt(slot);
    },

    scanDeposits: (ledger) => deposits.scan(ledger),
    inspectToken: (contractAddress, pools) => inspectToken(adapter, contractAddress, pools),
    diagnose: (tokens) => diagnose(adapter, tokens),
  };
}
