import type { CatalogueEntry, ListedToken } from '@core/catalogue';
import type { Intent } from '@core/checks/intent';
import type { Network } from '@core/networks';
import type { Ending } from '@core/trade-states';

/** Data that an adapter hands out and gets back after it has been stored. Only the adapter reads it. */
export type Opaque = Record<string, unknown>;

export interface ChainSettings {
  readonly rpcUrl: string;
  readonly feeAddress: string;
  /** The gas sponsor's secret key: 0x hex on EVM networks, base58 of 64 bytes on Solana. */
  readonly sponsorKey: string | null;
  /** How often to ask the node for a new block while a trade is in flight. */
  readonly pollMs: number;
}

/**
 * Everything the server asks of a network. Amounts are base units, and native amounts unless named.
 * A method throws `ChainRefusal` when the request cannot be met; any other error means the node failed.
 */
export interface Chain {
  readonly network: Network;
  readonly feeAddress: string;
  readonly sponsorAddress: string | null;

  /** By token id. A balance that could not be read is absent. */
  balances(owner: string, tokens: readonly ListedToken[]): Promise<Map<string, bigint>>;
  /** Spot prices by token id, with `USD_DECIMALS` and USDC as one dollar. A token with no pool is absent. */
  prices(tokens: readonly ListedToken[]): Promise<Map<string, bigint>>;
  /** What Max keeps back: enough to pass the gate for one trade and a later sale, and the rent floor. */
  nativeReserve(): Promise<bigint>;

  /** At most two RPC round trips in sequence once warm. Works for a wallet that holds nothing. */
  quoteSwap(request: SwapRequest): Promise<SwapPricing>;
  /** Sponsored when the wallet lacks the gas and a sponsor is configured. Works for an empty wallet. */
  quoteWithdrawal(request: WithdrawalRequest): Promise<WithdrawalPricing>;
  /** Prices the same transfer, or nothing, at a stuck withdrawal's nonce. Refuses once that is used. */
  quoteReplacement(request: ReplacementRequest): Promise<Pricing>;

  /** Unsigned transactions that pass core's check against the intent. Called at the slide. */
  build(intent: Intent, plan: Opaque): Promise<Unsigned>;
  /**
   * Checks that `signed` is `unsigned` with the owner's signatures, and adds the sponsor's part. Sends
   * nothing. Sponsored calls are serialised, and `unsettled` holds this network's other sponsored
   * submissions that may still land, so that no two use one sponsor nonce.
   */
  assemble(
    unsigned: Unsigned,
    signed: readonly string[],
    unsettled: readonly Submission[],
  ): Promise<Submission>;
  /** Sends whichever of the stored bytes can go now. Safe to repeat at any time; "already known" is no error. */
  broadcast(submission: Submission): Promise<void>;
  outcome(intent: Intent, submission: Submission): Promise<Outcome>;
  /** What an expired submission has cost by now. Absent where an expired transaction cannot be included at all. */
  costsSoFar?(intent: Intent, submission: Submission): Promise<Costs>;
  /** Rises whenever an outcome may have changed. One cheap RPC call. */
  height(): Promise<bigint>;

  /** One bounded pass over deposits at confirmation depth. Resolves true when more are waiting. */
  scanDeposits(ledger: DepositLedger): Promise<boolean>;
  /** Reads a token and its pools for the catalogue, and refuses the kinds that cannot be traded safely. */
  inspectToken(contractAddress: string, pools: readonly string[]): Promise<InspectedToken>;
  /** Dollars per unit of a currency, with `USD_DECIMALS`, from an on-chain feed. EVM networks only. */
  readRateFeed?(address: string): Promise<{ usdPerUnit: bigint; updatedAt: Date }>;
  diagnose(tokens: readonly ListedToken[]): Promise<Finding[]>;
}

export interface SwapRequest {
  readonly owner: string;
  readonly from: ListedToken;
  readonly to: ListedToken;
  /** Includes the app fee. */
  readonly amountIn: bigint;
  readonly slippageBps: number;
  /** A gas top-up: USDC to native, with the sponsor advancing the gas. */
  readonly sponsored: boolean;
  readonly withSellBack: boolean;
  /** The wallet's recent submissions that never landed. Any that still holds a nonce must be outbid. */
  readonly abandoned: readonly Submission[];
}

export interface WithdrawalRequest {
  readonly owner: string;
  readonly destination: string;
  /** In USDC. The intent may carry another amount, so the plan must not depend on this one. */
  readonly amount: bigint;
  readonly abandoned: readonly Submission[];
}

export interface ReplacementRequest {
  readonly action: 'retry' | 'cancel';
  readonly original: Intent;
  /** Every submission made so far for that withdrawal, oldest first. */
  readonly attempts: readonly Submission[];
}

export interface Pricing {
  /** Everything that the chain is expected to take: approvals, data fee, priority fee and rent. */
  readonly networkCost: bigint;
  readonly maxNetworkCost: bigint;
  /** What the wallet must hold besides the amount: the most it can cost, passing rent and the rent floor. */
  readonly nativeNeeded: bigint;
  /** The most that the sponsor lays out, its own transaction included. Null when not sponsored. */
  readonly sponsorOutlay: bigint | null;
  /** `from` is the token spent: USDC, for a withdrawal. */
  readonly balances: { readonly from: bigint; readonly native: bigint };
  readonly plan: Opaque;
}

export interface SwapPricing extends Pricing {
  readonly expectedOut: bigint;
  /** The output at the pools' present price after their fees, which price impact is measured against. */
  readonly outAtSpot: bigint;
  readonly route: readonly Hop[];
  /** What selling `expectedOut` straight back returns, after the app fee. Null when it cannot be sold. */
  readonly sellBack: bigint | null;
  readonly leftover: Leftover | null;
}

export interface WithdrawalPricing extends Pricing {
  /** Set when the user must confirm the destination explicitly, such as an off-curve address. */
  readonly caution: string | null;
}

export interface Hop {
  readonly venue: string;
  readonly fromTokenId: string;
  readonly toTokenId: string;
  readonly feePerMillion: number;
}

/** The part of a two-hop swap's middle token that stays with the user. */
export interface Leftover {
  readonly tokenId: string;
  readonly amount: bigint;
}

export interface Unsigned {
  /** Serialised 0x hex on EVM networks; base64 wire format with empty signatures on Solana. */
  readonly transactions: readonly string[];
  /** Bytes that age must be built again after this long. */
  readonly freshForMs: number | null;
  readonly context: Opaque;
}

export interface Submission {
  /** The hash of the transaction that swaps or transfers. */
  readonly hash: string;
  /** The signed bytes, and whatever is needed to follow them. */
  readonly context: Opaque;
}

/** What a submission took from, and brought to, the wallet's native balance whatever its result. */
export interface Costs {
  readonly networkCost: bigint;
  /** What the sponsor gave the wallet or paid in its place. */
  readonly advance: bigint;
  /** The USDC that reached the sponsor. */
  readonly repaid: bigint;
}

/** The last three are final, so an adapter reports them only at depth and never on a lagging node's word. */
export type Outcome =
  | { readonly state: 'unseen' }
  | { readonly state: 'confirming' }
  | (Costs & {
      readonly state: 'succeeded';
      readonly amountOut: bigint;
      readonly fee: bigint;
      readonly leftover: Leftover | null;
    })
  | (Costs & {
      readonly state: 'reverted';
      readonly ending: Extract<Ending, 'slippage' | 'deadline' | 'funds' | 'reverted'>;
    })
  | (Costs & { readonly state: 'void'; readonly ending: Extract<Ending, 'expired' | 'replaced'> });

export interface Deposit {
  readonly owner: string;
  readonly txHash: string;
  /** All the USDC that the transaction brought this wallet. */
  readonly amount: bigint;
}

/** One network's stored watching state. */
export interface DepositLedger {
  cursors(keys: readonly string[]): Promise<Map<string, string>>;
  /** Which of these addresses are users' wallets. */
  walletsAmong(addresses: readonly string[]): Promise<Set<string>>;
  /** The next wallets to look at: recently active users first, and everyone in turn. */
  walletsDue(limit: number): Promise<string[]>;
  /** Stores both or neither. Drops repeats, zero amounts and the proceeds of a wallet's own trades. */
  record(deposits: readonly Deposit[], cursors: ReadonlyMap<string, string>): Promise<void>;
}

export type InspectedToken = Pick<CatalogueEntry, 'contractAddress' | 'decimals' | 'pools'> & {
  readonly symbol: string | null;
  readonly name: string | null;
};

export interface Finding {
  readonly check: string;
  readonly ok: boolean;
  readonly detail: string;
}
