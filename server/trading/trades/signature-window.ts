import { SIGNATURE_WINDOW_MS } from '@core/trade-states';

import type { TradeRow } from '../../db/schema/trading';

export function signatureDeadline(trade: Pick<TradeRow, 'createdAt'>): Date {
  return new Date(trade.createdAt.getTime() + SIGNATURE_WINDOW_MS);
}

/** True for a trade that is cancelled by the server's clock, even if no job has recorded that yet. */
export function isUnanswered(trade: Pick<TradeRow, 'status' | 'createdAt'>, now: Date): boolean {
  return trade.status === 'pending_signature' && now >= signatureDeadline(trade);
}
