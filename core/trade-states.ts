export const TRADE_STATUSES = ['pending_signature', 'submitted', 'confirmed', 'failed', 'cancelled'] as const;
export type TradeStatus = (typeof TRADE_STATUSES)[number];

export const TRADE_KINDS = ['swap', 'withdraw', 'deposit'] as const;
export type TradeKind = (typeof TRADE_KINDS)[number];

/** Refines the kind: `gas` is a swap that tops up gas, and `cancel` voids a stuck withdrawal. */
export const TRADE_PURPOSES = ['swap', 'gas', 'withdraw', 'cancel', 'deposit'] as const;
export type TradePurpose = (typeof TRADE_PURPOSES)[number];

export const KIND_OF_PURPOSE: Record<TradePurpose, TradeKind> = {
  swap: 'swap',
  gas: 'swap',
  withdraw: 'withdraw',
  cancel: 'withdraw',
  deposit: 'deposit',
};

export const QUOTE_LIFETIME_MS = 30_000;
export const SIGNATURE_WINDOW_MS = 60_000;
export const TRADE_TIMEOUT_MS = 10 * 60_000;
/** Shorter than the timeout, so a swap that timed out cannot land. */
export const SWAP_DEADLINE_MS = 5 * 60_000;

const SOURCES: Record<TradeStatus, readonly TradeStatus[]> = {
  pending_signature: [],
  submitted: ['pending_signature'],
  cancelled: ['pending_signature'],
  // A trade that timed out stays watched, and the chain has the last word on it.
  confirmed: ['submitted', 'failed'],
  failed: ['submitted', 'failed'],
};

/** The states from which a trade may move to `status`. */
export function statesBefore(status: TradeStatus): readonly TradeStatus[] {
  return SOURCES[status];
}

export function isInFlight(status: TradeStatus): boolean {
  return status === 'pending_signature' || status === 'submitted';
}

/** Why a trade failed or was cancelled, in the words that the user reads. */
export const ENDINGS = {
  slippage: 'The price moved past your slippage limit, so the network undid the swap.',
  deadline: 'The swap reached the network after its deadline, so the network undid it.',
  funds: 'The wallet no longer held enough when the network ran the transaction.',
  reverted: 'The network undid the transaction.',
  expired: 'The network did not include the transaction in time, and it can no longer complete.',
  replaced: 'Another transaction from this wallet took its place, and it can no longer complete.',
  timeout: 'The network has not included the transaction after 10 minutes. It may still complete.',
  rejected: 'You rejected the signature. Nothing was sent.',
  unanswered: 'The signature was not given within 60 seconds. Nothing was sent.',
  mismatch: 'The transaction did not match your quote, so it was not signed. Nothing was sent.',
} as const;
export type Ending = keyof typeof ENDINGS;
