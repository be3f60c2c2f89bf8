import { and, asc, eq, inArray, or } from 'drizzle-orm';

import type { Position } from '@core/api/portfolio';
import type { ListedToken } from '@core/catalogue';
import { toDecimal, usdValue } from '@core/money';
import { NETWORKS } from '@core/networks';
import { usdcIdOf } from '@core/token-id';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { trades } from '../db/schema/trading';
import { percentChange } from '../tokens/percent-change';
import { costBasis, type Fill, shrinkTo } from './cost-basis';
import { decimalOrNull, readAmounts, visitWallets } from './holdings';

export async function readPosition(
  ctx: ServerContext,
  userId: string,
  token: ListedToken,
): Promise<Position> {
  const { id, networkId, decimals } = token;
  const addresses = await visitWallets(ctx, userId);
  const [amounts, fills] = await Promise.all([
    readAmounts(ctx, networkId, addresses[NETWORKS[networkId].chainFamily], [token]),
    // Costs are counted in USDC, so it has no cost of its own.
    id === usdcIdOf(networkId) ? [] : readFills(ctx.db, userId, id),
  ]);
  const amount = amounts.get(id) ?? null;
  const price = ctx.tokens.priceUsd(id);
  const traded = costBasis(fills);
  // Gas, and transfers made with an exported key, leave less than the trades add up to.
  const basis = shrinkTo(traded, amount ?? traded.amount);
  const worth = amount && price && basis.amount ? usdValue(basis.amount, decimals, price) : null;

  return {
    tokenId: id,
    amount: decimalOrNull(amount, decimals),
    valueUsd: decimalOrNull(amount && price && usdValue(amount, decimals, price)),
    boughtAmount: toDecimal(basis.amount, decimals),
    averageCostUsd: decimalOrNull(
      basis.amount > 0n ? (traded.costUsd * 10n ** BigInt(decimals)) / traded.amount : null,
    ),
    gainUsd: decimalOrNull(worth === null ? null : worth - basis.costUsd),
    gainPercent: worth === null ? null : percentChange(basis.costUsd, worth),
  };
}

async function readFills(db: Database, userId: string, tokenId: string): Promise<Fill[]> {
  const { toTokenId, amountIn, amountOut, valueUsd } = trades;
  const rows = await db
    .select({ toTokenId, amountIn, amountOut, valueUsd })
    .from(trades)
    .where(
      and(
        eq(trades.userId, userId),
        or(eq(trades.fromTokenId, tokenId), eq(trades.toTokenId, tokenId)),
        eq(trades.status, 'confirmed'),
        inArray(trades.purpose, ['swap', 'gas']),
      ),
    )
    .orderBy(asc(trades.settledAt), asc(trades.createdAt));
  return rows.map((row) =>
    row.toTokenId === tokenId
      ? { side: 'buy', amount: row.amountOut ?? 0n, costUsd: row.valueUsd }
      : { side: 'sell', amount: row.amountIn },
  );
}
