// Sends one SOL after another to a wallet and prints each signature, until it is killed.
import { setImmediate } from 'node:timers/promises';

import { startSolanaChain } from '@sandbox/solana';

async function keepFunding(dataDir: string, owner: string) {
  const chain = await startSolanaChain({ dataDir, port: 0 });
  const sol = chain.tokens.find(({ symbol }) => symbol === 'SOL')!;
  for (;;) {
    console.log(await chain.fund(owner, sol, 10n ** 9n));
    await setImmediate();
  }
}

void keepFunding(process.argv[2]!, process.argv[3]!);
