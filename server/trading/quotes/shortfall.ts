import type { Quote } from '@core/api/quotes';
import type { ListedToken } from '@core/catalogue';
import { divideUp, larger, toDecimal, USD_DECIMALS } from '@core/money';
import { NETWORKS } from '@core/networks';
import { NATIVE } from '@core/token-id';

import type { ServerContext } from '../../context';
import { nativeWorth } from '../dollars';

/** A top-up buys this many times what the blocked trade needs, so that the sales after it are covered too. */
const TOP_UP_MULTIPLE = 4n;
const MIN_TOP_UP_CENTS = 100n;

export interface Funding {
  readonly from: Pick<ListedToken, 'networkId' | 'contractAddress' | 'decimals'>;
  /** The amount, and any repayment on top. */
  readonly spend: bigint;
  /** Zero when the sponsor advances the gas. */
  readonly nativeNeeded: bigint;
  readonly balances: { readonly from: bigint; readonly native: bigint };
}

/** Why the wallet cannot pay, or null. It gates the slide, and again the trade. */
export function findShortfall(ctx: ServerContext, funding: Funding): Quote['shortfall'] {
  const { from, spend, nativeNeeded, balances } = funding;
  if (balances.from < spend) {
    return { kind: 'balance', missing: toDecimal(spend - balances.from, from.decimals), topUpAmount: null };
  }
  const spendsNative = from.contractAddress === NATIVE;
  const missing = nativeNeeded + (spendsNative ? spend : 0n) - balances.native;
  if (missing <= 0n) return null;
  return {
    kind: 'gas',
    missing: toDecimal(missing, NETWORKS[from.networkId].nativeDecimals),
    topUpAmount: spendsNative ? null : suggestTopUp(ctx, funding),
  };
}

function suggestTopUp(ctx: ServerContext, { from: { networkId }, nativeNeeded }: Funding): string | null {
  const usd = nativeWorth(ctx, networkId, nativeNeeded * TOP_UP_MULTIPLE);
  if (ctx.chains[networkId].sponsorAddress === null || usd === null) return null;
  const cents = divideUp(usd, 10n ** BigInt(USD_DECIMALS - 2));
  return toDecimal(larger(cents, MIN_TOP_UP_CENTS), 2);
}
