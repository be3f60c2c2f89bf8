import { NETWORKS } from '../networks';
import { checkEvmTransactions } from './evm';
import { MismatchError, type Decoded, type Intent } from './intent';
import { checkSolanaTransactions } from './solana';

/**
 * Decodes unsigned transactions, and throws `MismatchError` unless they do what the intent says and
 * nothing more. `now` is by the server's clock.
 */
export function checkTransactions(intent: Intent, transactions: readonly string[], now: Date): Decoded {
  try {
    return NETWORKS[intent.networkId].chainFamily === 'evm'
      ? checkEvmTransactions(intent, transactions, now)
      : checkSolanaTransactions(intent, transactions);
  } catch (error) {
    if (error instanceof MismatchError) throw error;
    throw new MismatchError('The transaction could not be read.', { cause: error });
  }
}
