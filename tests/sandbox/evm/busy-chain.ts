// Runs a chain in the folder given and trades on it without pause, printing each acknowledged receipt.
import { startEvmChain } from '@sandbox/evm';

import { chainReader } from '../../server/trading/chain-reader';

async function run() {
  const chain = await startEvmChain('base', { dataDir: process.argv[2], port: 0 });
  const { rpc } = chainReader(chain);
  for (let round = 1n; ; round++) {
    const receipt = await rpc(
      'eth_getTransactionReceipt',
      await chain.fund(chain.feeAddress, chain.tokens[0], round),
    );
    console.log(JSON.stringify({ receipt, height: await rpc('eth_blockNumber') }));
    await chain.movePrice(chain.tokens[1], 0.1);
    // This forces a checkpoint, so that some kills fall inside one.
    if (round % 4n === 0n) await rpc('anvil_setNonce', chain.feeAddress, `0x${round.toString(16)}`);
  }
}
void run();
