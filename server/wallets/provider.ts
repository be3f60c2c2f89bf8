import type { Stamp } from '@core/api/stamp';
import type { NetworkId } from '@core/networks';

export interface SignRequest {
  readonly providerWalletId: string;
  readonly networkId: NetworkId;
  readonly transactions: readonly string[];
  readonly stamp: Stamp;
}

/** The outside wallet provider. Each method throws an API error that tells a refusal from an outage. */
export interface WalletProvider {
  /** The same transactions, in the same encoding, with the wallet's signature. */
  sign(request: SignRequest): Promise<string[]>;
}
