import routerArtifact from '@uniswap/swap-router-contracts/artifacts/contracts/SwapRouter02.sol/SwapRouter02.json';
import wethArtifact from '@uniswap/v2-periphery/build/WETH9.json';
import factoryArtifact from '@uniswap/v3-core/artifacts/contracts/UniswapV3Factory.sol/UniswapV3Factory.json';
import quoterArtifact from '@uniswap/v3-periphery/artifacts/contracts/lens/QuoterV2.sol/QuoterV2.json';
import {
  type Address,
  encodeAbiParameters,
  encodeFunctionData,
  type Hex,
  parseAbi,
  parseAbiParameters,
  parseEther,
  type RpcTransactionReceipt,
  toHex,
  zeroAddress,
} from 'viem';
import { privateKeyToAddress } from 'viem/accounts';

import { NETWORKS } from '@core/networks';
import { DATA_FEE_ORACLES, EVM_VENUES, type EvmNetworkId, MULTICALL3 } from '@core/venues/evm';

// viem ships Multicall3's init code but does not export it.
import { multicall3Bytecode } from '../../node_modules/viem/constants/contracts';
import type { Anvil } from './anvil';
import samples from './contracts/samples.json';
import { openPoolCalls } from './market';
import {
  GAS_PRICES,
  MARKET_ADDRESS,
  OUTSIDE_WALLET,
  SAMPLE_RATES,
  sampleAddress,
  sampleRateFeeds,
  sampleTokens,
  SPONSOR_KEY,
} from './samples';

const DEPLOYER = sampleAddress('deployer');
/** EIP-2935's contract. It would gain a slot at each block, and anvil hashes every slot to mine the next. */
const BLOCK_HASH_STORE = '0x0000F90827F1C53a10cb7A02335B175320002935';
const STOP = '0x00';
const PLENTY = parseEther('1000000000000');
const SPONSOR_FUNDS = parseEther('100');
const DEPOSIT = encodeFunctionData({ abi: parseAbi(['function deposit()']) });
const FACTORY_ABI = parseAbi(['function enableFeeAmount(uint24 fee, int24 tickSpacing)']);

function withArguments(initCode: string, types: string, ...values: unknown[]): string {
  return initCode + encodeAbiParameters(parseAbiParameters(types), values).slice(2);
}

/** Init code by the address that each contract must have. */
function contractsOf(networkId: EvmNetworkId): Map<Address, string> {
  const { factory, router, quoter } = EVM_VENUES[networkId];
  const weth = NETWORKS[networkId].wrappedNative;
  const routerTypes = 'address, address, address, address';
  const contracts = new Map<Address, string>([
    [MULTICALL3, multicall3Bytecode],
    [weth, `0x${wethArtifact.bytecode}`],
    [factory, factoryArtifact.bytecode],
    [router, withArguments(routerArtifact.bytecode, routerTypes, zeroAddress, factory, zeroAddress, weth)],
    [quoter, withArguments(quoterArtifact.bytecode, 'address, address', factory, weth)],
    [MARKET_ADDRESS, withArguments(samples.SampleMarket, 'address', factory)],
  ]);

  const holders = [MARKET_ADDRESS, OUTSIDE_WALLET.address];
  for (const { address, contract, name, symbol, decimals } of sampleTokens(networkId)) {
    if (address === weth) continue;
    const code = samples[contract ?? 'SampleToken'];
    contracts.set(
      address,
      withArguments(code, 'string, string, uint8, address[]', name, symbol, decimals, holders),
    );
  }
  const feeds = sampleRateFeeds(networkId);
  for (const [code, usd] of Object.entries(SAMPLE_RATES)) {
    const feed = feeds[code];
    if (feed) contracts.set(feed, withArguments(samples.SampleRateFeed, 'int256', Math.round(usd * 1e8)));
  }
  const oracle = DATA_FEE_ORACLES[networkId];
  const { dataFeePerByte } = GAS_PRICES[networkId];
  if (oracle) contracts.set(oracle, withArguments(samples.SampleDataFeeOracle, 'uint256', dataFeePerByte));
  return contracts;
}

/** Puts Uniswap V3 at its live addresses on an empty node, with the sample tokens, pools and wallets. */
export async function seedChain(anvil: Anvil, networkId: EvmNetworkId): Promise<void> {
  async function run(
    calls: readonly { from?: Address; to: Address; data?: Hex; value?: Hex }[],
  ): Promise<void> {
    for (const call of calls) {
      const transaction = { from: DEPLOYER, gas: toHex(8_000_000), gasPrice: toHex(10n ** 11n), ...call };
      const hash = await anvil.call<Hex>('eth_sendTransaction', transaction);
      await anvil.call('evm_mine', startedAt);
      const receipt = await anvil.call<RpcTransactionReceipt | null>('eth_getTransactionReceipt', hash);
      if (receipt?.status !== '0x1') throw new Error(`Seeding ${networkId} failed at ${call.to}.`);
    }
  }

  const startedAt = Math.floor(Date.now() / 1000);
  await anvil.call('anvil_setCode', BLOCK_HASH_STORE, STOP);
  await anvil.call('anvil_autoImpersonateAccount', true);
  for (const address of [DEPLOYER, MARKET_ADDRESS, OUTSIDE_WALLET.address]) {
    await anvil.call('anvil_setBalance', address, toHex(PLENTY));
  }
  await anvil.call('anvil_setBalance', privateKeyToAddress(SPONSOR_KEY), toHex(SPONSOR_FUNDS));

  // Init code run in place returns the runtime code and, as a transaction, writes the constructor's storage.
  for (const [to, initCode] of contractsOf(networkId)) {
    await anvil.call('anvil_setCode', to, initCode);
    const runtimeCode = await anvil.call<Hex>('eth_call', { from: DEPLOYER, to }, 'latest');
    await run([{ to }]);
    await anvil.call('anvil_setCode', to, runtimeCode);
  }

  await run([
    { to: EVM_VENUES[networkId].factory, data: encodeFunctionData({ abi: FACTORY_ABI, args: [100, 1] }) },
    { from: MARKET_ADDRESS, to: NETWORKS[networkId].wrappedNative, data: DEPOSIT, value: toHex(PLENTY / 2n) },
    ...openPoolCalls(sampleTokens(networkId)).map((data) => ({ to: MARKET_ADDRESS, data })),
  ]);
  await anvil.call('anvil_autoImpersonateAccount', false);
}
