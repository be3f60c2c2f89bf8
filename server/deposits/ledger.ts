import { and, asc, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import { NETWORKS, type NetworkId } from '@core/networks';
import { usdcIdOf } from '@core/token-id';

import type { Deposit, DepositLedger } from '../chains/chain';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { wallets } from '../db/schema/accounts';
import { depositCursors, trades, type TradeRow } from '../db/schema/trading';
import { usdcWorth } from '../trading/dollars';
import { announceDeposit } from './notices';

export function createDepositLedger(ctx: ServerContext, networkId: NetworkId): DepositLedger {
  const { db } = ctx;
  const inFamily = eq(wallets.chainFamily, NETWORKS[networkId].chainFamily);
  const addresses = (rows: { address: string }[]): string[] => rows.map(({ address }) => address);
  let lastInTurn = '';

  return {
    async cursors(keys) {
      const rows = await db
        .select()
        .from(depositCursors)
        .where(and(eq(depositCursors.networkId, networkId), inArray(depositCursors.key, keys)));
      return new Map(rows.map(({ key, value }) => [key, value]));
    },

    async walletsAmong(candidates) {
      // One array parameter, since a busy range of blocks names more addresses than a query has parameters.
      const among = sql`${wallets.address} = any(${sql.param([...candidates])}::text[])`;
      return new Set(addresses(await db.select({ address: wallets.address }).from(wallets).where(among)));
    },

    async walletsDue(limit) {
      const half = Math.ceil(limit / 2);
      const column = { address: wallets.address };
      const recent = await db
        .select(column)
        .from(wallets)
        .where(inFamily)
        .orderBy(desc(wallets.activeAt))
        .limit(limit - half);
      const inTurn = await db
        .select(column)
        .from(wallets)
        .where(and(inFamily, gt(wallets.address, lastInTurn)))
        .orderBy(asc(wallets.address))
        .limit(half);
      lastInTurn = inTurn[half - 1]?.address ?? '';
      return [...new Set(addresses([...recent, ...inTurn]))];
    },

    async record(deposits, cursors) {
      if (deposits.length === 0 && cursors.size === 0) return;
      const recorded = await db.transaction(async (tx) => {
        const rows: TradeRow[] = [];
        for (const deposit of deposits)
          rows.push(...(await insertDeposit(tx, networkId, deposit, ctx.now())));
        if (cursors.size > 0) await saveCursors(tx, networkId, cursors);
        return rows;
      });
      await Promise.all(recorded.map((row) => announceDeposit(ctx, row)));
    },
  };
}

/** A hash that the wallet already has is a repeat, or the proceeds of its own trade. */
async function insertDeposit(
  tx: Database,
  networkId: NetworkId,
  deposit: Deposit,
  now: Date,
): Promise<TradeRow[]> {
  const { owner, txHash, amount } = deposit;
  if (amount <= 0n) return [];
  const [found] = await tx
    .select({ userId: wallets.userId, knownTradeId: trades.id })
    .from(wallets)
    .leftJoin(
      trades,
      and(eq(trades.txHash, txHash), eq(trades.owner, owner), eq(trades.networkId, networkId)),
    )
    .where(eq(wallets.address, owner));
  if (!found || found.knownTradeId) return [];

  const usdc = {
    id: usdcIdOf(networkId),
    networkId,
    symbol: 'USDC',
    decimals: NETWORKS[networkId].usdc.decimals,
  };
  return tx
    .insert(trades)
    .values({
      userId: found.userId,
      purpose: 'deposit',
      networkId,
      owner,
      status: 'confirmed',
      txHash,
      fromTokenId: usdc.id,
      toTokenId: usdc.id,
      fromToken: usdc,
      toToken: usdc,
      amountIn: amount,
      amountOut: amount,
      feeAmount: 0n,
      valueUsd: usdcWorth(networkId, amount),
      noticeDue: true,
      createdAt: now,
      settledAt: now,
    })
    .onConflictDoNothing()
    .returning();
}

async function saveCursors(
  tx: Database,
  networkId: NetworkId,
  cursors: ReadonlyMap<string, string>,
): Promise<void> {
  await tx
    .insert(depositCursors)
    .values([...cursors].map(([key, value]) => ({ networkId, key, value })))
    .onConflictDoUpdate({
      target: [depositCursors.networkId, depositCursors.key],
      set: { value: sql`excluded.value` },
    });
}
