import { createPublicClient, erc20Abi, http, type Address } from 'viem';

import { NETWORKS } from '@core/networks';
import type { LocalChain } from '@sandbox/local-chain';

/** Reads a chain with plain JSON-RPC and none of the server's code, to check the server against. */
export function chainReader(chain: Pick<LocalChain, 'networkId' | 'rpcUrl'>) {
  const client = createPublicClient({
    transport: http(chain.rpcUrl, { retryCount: 0, timeout: 60_000, batch: true }),
  });
  const rpc = (method: string, ...params: unknown[]): Promise<any> =>
    client.request({ method, params } as never);
  const isSolana = NETWORKS[chain.networkId].chainFamily === 'solana';

  return {
    rpc,
    async balance(owner: string, contract: string): Promise<bigint> {
      if (!isSolana) {
        return contract === 'native'
          ? client.getBalance({ address: owner as Address })
          : client.readContract({
              address: contract as Address,
              abi: erc20Abi,
              functionName: 'balanceOf',
              args: [owner as Address],
            });
      }
      if (contract === 'native') return BigInt((await rpc('getBalance', owner)).value);
      const { value } = await rpc(
        'getTokenAccountsByOwner',
        owner,
        { mint: contract },
        { encoding: 'base64' },
      );
      return value.reduce(
        (sum: bigint, { account }: any) => sum + Buffer.from(account.data[0], 'base64').readBigUInt64LE(64),
        0n,
      );
    },
    async result(hash: string): Promise<'succeeded' | 'reverted' | 'absent'> {
      if (isSolana) {
        const [status] = (await rpc('getSignatureStatuses', [hash], { searchTransactionHistory: true }))
          .value;
        return !status ? 'absent' : status.err ? 'reverted' : 'succeeded';
      }
      const receipt = await rpc('eth_getTransactionReceipt', hash);
      return !receipt ? 'absent' : receipt.status === '0x1' ? 'succeeded' : 'reverted';
    },
  };
}
