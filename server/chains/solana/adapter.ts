import type { Side } from './curve';
import type { Budget, Rent } from './costs';
import type { Asset } from './instructions';
import type { Listings } from './listings';
import type { Pool } from './pools';
import type { Rpc } from './rpc';
import type { Keypair } from './signing';

/** What the parts of the Solana adapter share. */
export interface Adapter {
  readonly rpc: Rpc;
  readonly listings: Listings;
  readonly rent: () => Promise<Rent>;
  readonly feeAddress: string;
  readonly sponsor: Keypair | null;
}

// What the adapter hands out to be stored. These are JSON, so amounts are strings.

export type SwapPlan = {
  readonly budget: Budget;
  readonly from: Asset;
  readonly legs: readonly { readonly pool: Pool; readonly sideIn: Side }[];
  /** What the second leg spends, as quoted. */
  readonly middleAmount: string | null;
  /** Null when the route does not touch SOL. */
  readonly wrappingRent: string | null;
};

export type WithdrawalPlan = {
  readonly budget: Budget;
  /** The token account that is paid. */
  readonly receiver: string;
};

export type BuiltContext = {
  readonly owner: string;
  readonly builtAtSlot: number;
  readonly lastValidBlockHeight: number;
  readonly middleMint: string | null;
};

export type SubmissionContext = BuiltContext & {
  /** The signed bytes in base64. */
  readonly wire: string;
};
