import type { NetworkId } from '../networks';

/** USDC paid to the gas sponsor, on top of the amount. */
export interface Repayment {
  readonly sponsor: string;
  readonly amount: bigint;
}

interface IntentBase {
  readonly networkId: NetworkId;
  readonly owner: string;
  /** The most that the chain may take, in the native token, over all the transactions. */
  readonly maxNetworkCost: bigint;
  readonly repayment: Repayment | null;
}

export interface SwapIntent extends IntentBase {
  readonly kind: 'swap';
  /** Contract addresses, or `native`. */
  readonly from: string;
  readonly to: string;
  /** Includes the fee. */
  readonly amountIn: bigint;
  readonly fee: bigint;
  readonly feeAddress: string;
  readonly minOut: bigint;
}

export interface WithdrawIntent extends IntentBase {
  readonly kind: 'withdraw';
  readonly destination: string;
  /** The USDC that arrives. */
  readonly amount: bigint;
}

/** Uses up a stuck withdrawal's nonce and moves nothing. */
export interface CancelIntent extends IntentBase {
  readonly kind: 'cancel';
}

/** What the user agreed to with the slide. The server builds from it and the app checks against it. */
export type Intent = SwapIntent | WithdrawIntent | CancelIntent;

/** One thing that the decoded transactions do. `token` is a contract address, or `native`. */
export type DecodedStep =
  | { readonly kind: 'allowance'; readonly token: string; readonly amount: bigint; readonly spender: string }
  | { readonly kind: 'fee'; readonly token: string; readonly amount: bigint; readonly to: string }
  | { readonly kind: 'repay'; readonly token: string; readonly amount: bigint; readonly to: string }
  | { readonly kind: 'send'; readonly token: string; readonly amount: bigint; readonly to: string }
  | {
      readonly kind: 'swap';
      readonly token: string;
      readonly amount: bigint;
      readonly forToken: string;
      readonly minOut: bigint;
    }
  | { readonly kind: 'cancel' };

export interface Decoded {
  readonly steps: readonly DecodedStep[];
  /** The most that these bytes let the chain take, in the native token. */
  readonly networkCostLimit: bigint;
}

/** Thrown by a check, with the first difference from the intent in plain words. */
export class MismatchError extends Error {
  override readonly name = 'MismatchError';
}

/** Throws a `MismatchError` that names `what`, unless the condition holds. */
export function insist(holds: boolean, what: string): asserts holds {
  if (!holds) throw new MismatchError(`The transaction's ${what} differs from your quote.`);
}
