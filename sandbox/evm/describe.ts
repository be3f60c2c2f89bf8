import { erc20Abi, formatEther, formatUnits, getAddress, isAddressEqual, isHash, parseEventLogs } from 'viem';
import type { Hex, PublicClient } from 'viem';

import { NETWORKS } from '@core/networks';
import type { EvmNetworkId } from '@core/venues/evm';

import { sampleTokens } from './samples';

type Row = readonly [label: string, value: string];

/** A transaction as the explorer page lists it, or null for an unknown hash. */
export async function describeTransaction(
  client: PublicClient,
  dataFee: (hash: Hex) => Promise<bigint>,
  networkId: EvmNetworkId,
  hash: string,
): Promise<Row[] | null> {
  if (!isHash(hash)) return null;
  const transaction = await client.request({ method: 'eth_getTransactionByHash', params: [hash] });
  if (!transaction) return null;

  const { nativeSymbol, wrappedNative } = NETWORKS[networkId];
  const native = (wei: bigint): string => `${formatEther(wei)} ${nativeSymbol}`;
  const sent: Row[] = [
    ['From', getAddress(transaction.from)],
    ['To', transaction.to ? getAddress(transaction.to) : 'A new contract'],
    ['Value', native(BigInt(transaction.value))],
  ];
  if (!transaction.blockNumber) return [['Status', 'Waiting for a block'], ...sent];

  const receipt = await client.getTransactionReceipt({ hash });
  const block = await client.getBlock({ blockNumber: receipt.blockNumber });
  const tokens = sampleTokens(networkId);
  const transfers = parseEventLogs({ abi: erc20Abi, eventName: 'Transfer', logs: receipt.logs }).flatMap(
    ({ address, args }): Row[] => {
      const token = tokens.find((sample) => isAddressEqual(sample.address, address));
      if (!token) return [];
      const symbol = token.address === wrappedNative ? `W${token.symbol}` : token.symbol;
      return [
        ['Transfer', `${formatUnits(args.value, token.decimals)} ${symbol} from ${args.from} to ${args.to}`],
      ];
    },
  );
  return [
    ['Status', receipt.status === 'success' ? 'Succeeded' : 'Reverted'],
    ['Block', String(receipt.blockNumber)],
    ['Time', new Date(Number(block.timestamp) * 1000).toISOString()],
    ...sent,
    ['Network cost', native(receipt.gasUsed * receipt.effectiveGasPrice + (await dataFee(hash)))],
    ...transfers,
  ];
}
