import type { AccountStore } from './store';
import type { Vault } from './vault';

export interface ProviderContext {
  readonly store: AccountStore;
  readonly vault: Vault;
  readonly now: () => Date;
  /** The origin at which people reach the provider's pages. */
  readonly pageOrigin: string;
  readonly sendMail: (mail: { to: string; subject: string; text: string }) => Promise<unknown>;
}
