import { onTestFinished } from 'vitest';

import { startEvmChain } from '@sandbox/evm';

import { chainReader } from '../../server/trading/chain-reader';
import { temporaryFolder } from '../../support/temporary';

export function newFolder() {
  const folder = temporaryFolder();
  onTestFinished(folder.remove);
  return folder.path;
}

export async function withChain<Result>(dataDir: string, work: (chain, rpc) => Promise<Result>) {
  const chain = await startEvmChain('base', { dataDir, port: 0 });
  return work(chain, chainReader(chain).rpc).finally(chain.stop);
}

/** Mines so many blocks that the next transaction waits for a checkpoint, and resolves with its hash. */
export async function ageChain(chain, rpc, blocks = 400): Promise<string> {
  await rpc('anvil_mine', blocks);
  return chain.fund(chain.feeAddress, chain.tokens[0], 1n);
}
