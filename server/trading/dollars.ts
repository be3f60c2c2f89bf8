/** Dollar values with `USD_DECIMALS`. Null means that a price could not be read. */
import type { TradedToken } from '@core/api/trades';
import { toDecimal, USD_DECIMALS, usdValue } from '@core/money';
import { NETWORKS, type NetworkId } from '@core/networks';
import { nativeIdOf, usdcIdOf } from '@core/token-id';

import type { ServerContext } from '../context';

export function usdcWorth(networkId: NetworkId, amount: bigint): bigint {
  return usdValue(amount, NETWORKS[networkId].usdc.decimals, 10n ** BigInt(USD_DECIMALS));
}

export function worth(ctx: ServerContext, token: Omit<TradedToken, 'symbol'>, amount: bigint): bigint | null {
  if (token.id === usdcIdOf(token.networkId)) return usdcWorth(token.networkId, amount);
  const price = ctx.tokens.priceUsd(token.id);
  return price === null ? null : usdValue(amount, token.decimals, price);
}

export function nativeWorth(ctx: ServerContext, networkId: NetworkId, amount: bigint): bigint | null {
  return worth(
    ctx,
    { id: nativeIdOf(networkId), networkId, decimals: NETWORKS[networkId].nativeDecimals },
    amount,
  );
}

/** What the network costs the user: the USDC repaid if a sponsor advanced the gas, otherwise the gas. */
export function networkCostWorth(
  ctx: ServerContext,
  networkId: NetworkId,
  networkCost: bigint,
  repayment: bigint,
): bigint | null {
  return repayment > 0n ? usdcWorth(networkId, repayment) : nativeWorth(ctx, networkId, networkCost);
}

export function toDollars(usd: bigint | null): string | null {
  return usd === null ? null : toDecimal(usd, USD_DECIMALS);
}
