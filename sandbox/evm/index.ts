import { join } from 'node:path';

import {
  type Address,
  createPublicClient,
  encodeFunctionData,
  erc20Abi,
  getAddress,
  type Hex,
  http,
} from 'viem';

import type { CatalogueEntry } from '@core/catalogue';
import { NETWORKS } from '@core/networks';
import { NATIVE } from '@core/token-id';
import type { EvmNetworkId } from '@core/venues/evm';

import type { LocalChain, LocalChainOptions } from '../local-chain';
import { startAnvil } from './anvil';
import { openArchive } from './archive';
import { dataFeeOf } from './data-fee';
import { describeTransaction } from './describe';
import { startFront } from './front';
import { seedChain } from './genesis';
import { createHistory } from './history';
import { openJournal } from './journal';
import { movePriceCall } from './market';
import { Miner } from './miner';
import { createQueue } from './queue';
import {
  FEE_ADDRESS,
  GAS_PRICES,
  MARKET_ADDRESS,
  OUTSIDE_WALLET,
  sampleRateFeeds,
  sampleTokens,
  SPONSOR_KEY,
} from './samples';

/** anvil itself listens this far above the chain's public port. */
const INNER_PORT_OFFSET = 3;
const OUTSIDE_GAS_LIMIT = 10_000_000n;

/**
 * Starts or resumes a local chain with Uniswap V3. Its tokens come in this order: USDC, the native token,
 * two in deep pools, one that USDC reaches only in two hops, one in a thin pool, USDT, a tokenized stock.
 */
export async function startEvmChain(
  networkId: EvmNetworkId,
  options: LocalChainOptions,
): Promise<LocalChain> {
  const { chainId, wrappedNative } = NETWORKS[networkId];
  const prices = GAS_PRICES[networkId];
  const tokens = sampleTokens(networkId);

  const journal = await openJournal(options.dataDir);
  const archive = await openArchive(join(options.dataDir, 'archive'));
  const anvil = await startAnvil(chainId, options.port && options.port + INNER_PORT_OFFSET);
  const history = createHistory(anvil, archive);
  const miner = new Miner(anvil, journal, archive, prices);
  const stopNode = (): Promise<void> => miner.stop().then(anvil.stop);
  const front = await miner
    .start(() => seedChain(anvil, networkId))
    .then(() => startFront(anvil, history, miner, prices, options.port))
    .catch(async (error: unknown) => {
      await stopNode();
      throw error;
    });

  const client = createPublicClient({ transport: http(front.url), pollingInterval: 50, cacheTime: 0 });
  const inTurn = createQueue();
  const dataFee = (hash: Hex): Promise<bigint> => dataFeeOf(history.call, prices, hash);

  async function sendFromOutside(call: { to: Address; data?: Hex; value?: bigint }): Promise<Hex> {
    const hash = await inTurn(async () => {
      const nonce = await client.getTransactionCount({
        address: OUTSIDE_WALLET.address,
        blockTag: 'pending',
      });
      const fees = { maxFeePerGas: 2n * miner.baseFee + prices.tip, maxPriorityFeePerGas: prices.tip };
      const transaction = { ...call, ...fees, chainId, nonce, gas: OUTSIDE_GAS_LIMIT };
      return miner.send(await OUTSIDE_WALLET.signTransaction(transaction));
    });
    const { status } = await client.waitForTransactionReceipt({ hash, checkReplacement: false });
    if (status !== 'success') throw new Error(`The outside wallet's transaction ${hash} reverted.`);
    return hash;
  }

  const addressOf = ({ contractAddress }: CatalogueEntry): Address =>
    contractAddress === NATIVE ? wrappedNative : getAddress(contractAddress);

  return {
    networkId,
    rpcUrl: front.url,
    feeAddress: FEE_ADDRESS,
    sponsorKey: SPONSOR_KEY,
    tokens: tokens.filter(({ listed }) => listed).map(({ entry }) => entry),
    rateFeeds: sampleRateFeeds(networkId),
    async fund(address, token, amount) {
      const to = getAddress(address);
      if (token.contractAddress === NATIVE) return sendFromOutside({ to, value: amount });
      const data = encodeFunctionData({ abi: erc20Abi, functionName: 'transfer', args: [to, amount] });
      return sendFromOutside({ to: addressOf(token), data });
    },
    async movePrice(token, percent) {
      await sendFromOutside({ to: MARKET_ADDRESS, data: movePriceCall(tokens, addressOf(token), percent) });
    },
    describe: (hash) => describeTransaction(client, dataFee, networkId, hash),
    stop: () => front.stop().then(stopNode),
  };
}
