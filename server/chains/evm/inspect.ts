import { erc20Abi, formatEther, getAddress, isAddress, type Address } from 'viem';

import type { ListedToken } from '@core/catalogue';
import { NATIVE } from '@core/token-id';
import { DATA_FEE_ORACLES, MULTICALL3 } from '@core/venues/evm';
import { tokenCall } from '@core/venues/evm-calls';

import type { Finding, InspectedToken } from '../chain';
import { ChainRefusal } from '../refusal';
import { readReserve, simulate } from './gas';
import { balanceOf } from './market';
import { decodeOrNull, read, readAll, type EvmNode } from './node';
import type { Pair, PoolFinder } from './pools';

/** A wallet that exists only in simulations. */
const PROBE: Address = '0x00000000000000000000000000000000000c0FFE';

const refusal = (message: string): ChainRefusal => new ChainRefusal('unsupported_token', message);

export async function inspectToken(
  node: EvmNode,
  findPools: PoolFinder,
  contractAddress: string,
): Promise<InspectedToken> {
  if (!isAddress(contractAddress, { strict: false }))
    throw refusal(`${contractAddress} is not a contract address.`);
  const token = getAddress(contractAddress);
  const [[decimals], [symbol = null, name = null]] = await Promise.all([
    readAll(node, [read(token, erc20Abi, 'decimals', [])]),
    readAll(node, [read(token, erc20Abi, 'symbol', []), read(token, erc20Abi, 'name', [])]),
  ]);
  if (decimals == null) throw refusal(`There is no token at ${token} on ${node.network.name}.`);

  const hubs = [node.network.usdc.address, node.network.wrappedNative] as Address[];
  const pools = (await findPools(hubs.map((hub): Pair => [token, hub]))).flat().map(({ pool }) => pool);
  if (!pools[0])
    throw refusal(`That token has no ${node.venue.name} pool with USDC or ${node.network.nativeSymbol}.`);
  await requirePlainTransfers(node, token, pools[0]);
  return { contractAddress: token, decimals, symbol, name, pools };
}

/** Moves a little out of a pool and back, as a buy and a sale would. */
async function requirePlainTransfers(node: EvmNode, token: Address, pool: Address): Promise<void> {
  const poolBalance = balanceOf(pool, token);
  const [held] = await readAll(node, [poolBalance]);
  const amount = (held ?? 0n) / 100n;
  const results = await simulate(node, [
    { from: pool, to: token, data: tokenCall('transfer', PROBE, amount) },
    { from: PROBE, to: token, data: balanceOf(PROBE, token).callData },
    { from: PROBE, to: token, data: tokenCall('transfer', pool, amount) },
    { from: PROBE, to: token, data: poolBalance.callData },
  ]);
  if (!results) throw refusal('Checking a token needs a node that offers eth_simulateV1.');
  const [bought, sold] = [results[1], results[3]].map((result) =>
    decodeOrNull(poolBalance, result?.data ?? '0x'),
  );
  if (bought === amount && !results[2]?.ok) throw refusal('That token can be bought but not sold.');
  if (bought !== amount || sold !== held)
    throw refusal('That token takes a transfer fee, so quotes for it would be wrong.');
}

export async function diagnose(
  node: EvmNode,
  sponsor: string | null,
  tokens: readonly ListedToken[],
): Promise<Finding[]> {
  const { client, network, venue } = node;
  const chainId = await client.getChainId();
  const chain = {
    check: 'chain id',
    ok: chainId === network.chainId,
    detail: `${chainId}, and ${network.name} is ${network.chainId}`,
  };

  const contracts = [
    venue.factory,
    venue.router,
    venue.quoter,
    MULTICALL3,
    network.wrappedNative as Address,
    DATA_FEE_ORACLES[node.id] ?? [],
  ].flat();
  const codes = await Promise.all(contracts.map((address) => client.getCode({ address })));
  const absent = contracts.filter((_, index) => !codes[index]);
  const code = {
    check: 'contract code',
    ok: absent.length === 0,
    detail: absent.length ? `none at ${absent.join(', ')}` : 'all present',
  };
  if (!chain.ok || !code.ok) return [chain, code];

  const listed = tokens.filter(({ contractAddress }) => contractAddress !== NATIVE);
  const decimals = await readAll(
    node,
    listed.map(({ contractAddress }) => read(getAddress(contractAddress), erc20Abi, 'decimals', [])),
  );
  const wrong = listed
    .filter((token, index) => token.decimals !== decimals[index])
    .map(({ symbol }) => symbol);
  const findings = [
    chain,
    code,
    {
      check: 'token decimals',
      ok: wrong.length === 0,
      detail: wrong.length ? `differ for ${wrong.join(', ')}` : "USDC's and the catalogue's match",
    },
  ];
  if (sponsor === null) return findings;
  const [balance, reserve] = await Promise.all([
    client.getBalance({ address: getAddress(sponsor) }),
    readReserve(node),
  ]);
  return [
    ...findings,
    {
      check: 'sponsor balance',
      ok: balance >= reserve,
      detail: `${formatEther(balance)} ${network.nativeSymbol}`,
    },
  ];
}
