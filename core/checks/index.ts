import { NETWORKS } from '../networks';
import { checkEvmTransactions } from './evm';
import { MismatchError, type Decoded, type Intent } from './intent';

/**
 * Decodes unsigned transactions, and throws `MismatchError` unless they do what the intent says and
 * nothing more. `now` is by the server's clock.
 */
export function checkTransactions(intent: Intent, transactions: readonly string[], now: Date): Decoded {
  try {
    if (NETWORKS[intent.networkId].chainFamily === 'evm')
      return checkEvmTransactions(intent, transactions, now);
    throw new MismatchError('The transaction is for a network that this app cannot check.');
  } catch (error) {
    if (error instanceof MismatchError) throw error;
    throw new MismatchError('The transaction could not be read.', { cause: error });
  }
}
