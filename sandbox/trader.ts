import { setTimeout as sleep } from 'node:timers/promises';

import type { Quote, SwapQuoteRequest, WithdrawalQuoteRequest } from '@core/api/quotes';
import type { Trade } from '@core/api/trades';
import { checkTransactions } from '@core/checks';
import { intentOf } from '@core/checks/quote-intent';
import { NETWORKS } from '@core/networks';
import { makeStamp } from '@core/stamp';
import { isInFlight } from '@core/trade-states';

import { callApi } from './api-call';
import type { SandboxUser } from './users';

const POLL_MS = 25;
const PATIENCE_MS = 90_000;

/** The steps of a trade over the public API, as the app takes them. A refusal throws `ApiRefusal`. */
export interface Trader {
  quote(request: SwapQuoteRequest): Promise<Quote>;
  quoteWithdrawal(request: WithdrawalQuoteRequest): Promise<Quote>;
  /** Slides, and checks the unsigned transactions against the quote. */
  open(quote: Quote): Promise<Trade>;
  sign(trade: Trade): Promise<Trade>;
  read(tradeId: string): Promise<Trade>;
  /** Waits until the trade is no longer in flight. */
  settled(trade: Trade): Promise<Trade>;
  /** Every step from the slide on. */
  approve(quote: Quote): Promise<Trade>;
  swap(request: SwapQuoteRequest): Promise<Trade>;
}

export function createTrader(
  baseUrl: string,
  user: Pick<SandboxUser, 'sessionToken' | 'wallets' | 'deviceKey'>,
): Trader {
  const call = <Reply>(path: string, body?: object): Promise<Reply> =>
    callApi(`${baseUrl}/api${path}`, body ? 'POST' : 'GET', body, user.sessionToken);
  const addressOn = ({ networkId }: Quote | Trade): string => user.wallets[NETWORKS[networkId].chainFamily];

  const trader: Trader = {
    quote: (request) => call('/quotes', request),
    quoteWithdrawal: (request) => call('/withdrawals/quotes', request),
    async open(quote) {
      const trade = await call<Trade>('/trades', { quoteId: quote.id, acknowledged: true });
      const { signing } = trade;
      if (signing)
        checkTransactions(
          intentOf(quote, addressOn(quote)),
          signing.transactions,
          new Date(signing.serverTime),
        );
      return trade;
    },
    async sign(trade) {
      const { id, networkId, signing } = trade;
      if (!signing) return trade;
      const subject = {
        purpose: 'sign',
        address: addressOn(trade),
        networkId,
        transactions: signing.transactions,
      } as const;
      return call(`/trades/${id}/sign`, { stamp: makeStamp(user.deviceKey, subject, signing.expiresAt) });
    },
    read: (tradeId) => call(`/trades/${tradeId}`),
    async settled(trade) {
      const signal = AbortSignal.timeout(PATIENCE_MS);
      let latest = trade;
      while (isInFlight(latest.status)) {
        await sleep(POLL_MS, undefined, { signal });
        latest = await trader.read(trade.id);
      }
      return latest;
    },
    approve: async (quote) => trader.settled(await trader.sign(await trader.open(quote))),
    swap: async (request) => trader.approve(await trader.quote(request)),
  };
  return trader;
}
