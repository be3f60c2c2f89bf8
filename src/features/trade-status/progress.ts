import type { Trade } from '@core/api/trades';
import { isInFlight, type TradeStatus } from '@core/trade-states';

export type ShownStatus = TradeStatus | 'checking';

/** Whether the chain may still change how the trade ends. */
export function isUnsettled(trade: Trade): boolean {
  return isInFlight(trade.status) || trade.mayStillComplete;
}

/** Out of touch with the server, the last thing heard of an unsettled trade may no longer be true. */
export function shownStatusOf(trade: Trade, isInTouch: boolean): ShownStatus {
  return isInTouch || !isUnsettled(trade) ? trade.status : 'checking';
}

/** Replies and socket events overtake each other, so the higher revision wins. */
export function newerOf(held: Trade | undefined, arrived: Trade): Trade {
  return held && held.revision > arrived.revision ? held : arrived;
}
