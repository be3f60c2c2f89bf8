import type { LocalChain, LocalChainOptions } from '../local-chain';
import { BLOCK_MS } from './clock';
import { describeReceipt } from './describe';
import { fundWallet, movePools } from './house';
import { Ledger } from './ledger';
import { serveRpc } from './rpc/server';
import { FEE_ADDRESS, SAMPLE_CATALOGUE, sampleOf, SPONSOR_KEY } from './samples';

export interface LocalSolanaChain extends LocalChain {
  /** For tests that need accounts no transaction could make. */
  readonly ledger: Ledger;
}

/** Solana's real runtime and token programs in this process, behind JSON-RPC, with sample tokens and pools. */
export async function startSolanaChain({ dataDir, port }: LocalChainOptions): Promise<LocalSolanaChain> {
  const ledger = new Ledger(dataDir);
  const rpc = await serveRpc(ledger, port).catch((error: unknown) => {
    ledger.close();
    throw error;
  });
  const ticker = setInterval(() => ledger.tick(), BLOCK_MS);
  let stopping: Promise<void> | undefined;

  return {
    networkId: 'solana',
    rpcUrl: rpc.url,
    feeAddress: FEE_ADDRESS,
    sponsorKey: SPONSOR_KEY,
    tokens: SAMPLE_CATALOGUE,
    rateFeeds: {},
    ledger,
    fund: async (address, token, amount) => fundWallet(ledger, address, sampleOf(token), amount),
    movePrice: async (token, percent) => movePools(ledger, sampleOf(token), percent),
    async describe(hash) {
      const receipt = ledger.receipt(hash);
      return receipt ? describeReceipt(receipt) : null;
    },
    stop() {
      clearInterval(ticker);
      return (stopping ??= rpc.close().then(() => ledger.close()));
    },
  };
}
