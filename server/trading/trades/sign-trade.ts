import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Stamp } from '@core/api/stamp';
import { intentOf } from '@core/checks/quote-intent';
import { NETWORKS } from '@core/networks';
import { KIND_OF_PURPOSE, type Ending } from '@core/trade-states';

import type { Submission, Unsigned } from '../../chains/chain';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { UserRow } from '../../db/schema/accounts';
import { trades, type TradeRow } from '../../db/schema/trading';
import { requireWallet } from '../../wallets/wallets';
import { askChain } from '../ask-chain';
import { sendSubmission, wakeSettler } from '../settler';
import { admitAdvance } from '../sponsor';
import { requireSwapAccess } from '../swap-access';
import { announceTrade, cancelUnsigned, moveTrade } from './move-trade';
import { requireTrade } from './read-trades';

/** Builds aged bytes again, for the same intent. */
export async function refreshTrade(ctx: ServerContext, userId: string, id: string): Promise<TradeRow> {
  const trade = await requireTrade(ctx, userId, id);
  const { quote, plan, owner, revision } = trade;
  if (trade.status !== 'pending_signature' || !quote || !plan || !trade.unsigned?.freshForMs) return trade;

  const unsigned = await askChain(ctx, trade.networkId, (chain) => chain.build(intentOf(quote, owner), plan));
  const [refreshed] = await ctx.db
    .update(trades)
    .set({ unsigned, builtAt: ctx.now(), revision: revision + 1 })
    .where(and(eq(trades.id, id), eq(trades.revision, revision)))
    .returning();
  return refreshed ?? requireTrade(ctx, userId, id);
}

/** A trade that is already signed is answered as it stands. */
export async function rejectTrade(
  ctx: ServerContext,
  userId: string,
  id: string,
  reason: Ending,
): Promise<TradeRow> {
  await cancelUnsigned(ctx, and(eq(trades.id, id), eq(trades.userId, userId)), reason);
  return requireTrade(ctx, userId, id);
}

/**
 * Relays the stamp, stores the signed bytes, and only then broadcasts them. Bytes that lose the race to
 * be stored are dropped unsent, so a repeated request or a cancel can never lead to a second execution.
 */
export async function signTrade(
  ctx: ServerContext,
  user: UserRow,
  id: string,
  stamp: Stamp,
): Promise<TradeRow> {
  const trade = await requireTrade(ctx, user.id, id);
  const { networkId, unsigned } = trade;
  if (trade.status !== 'pending_signature' || !unsigned) return trade;
  if (KIND_OF_PURPOSE[trade.purpose] === 'swap') requireSwapAccess(ctx, user);

  const { providerWalletId } = await requireWallet(ctx.db, user.id, NETWORKS[networkId].chainFamily);
  const signed = await ctx.provider.sign({
    providerWalletId,
    networkId,
    transactions: unsigned.transactions,
    stamp,
  });
  const submitted =
    trade.sponsorOutlay === null
      ? await record(
          ctx,
          ctx.db,
          trade,
          await askChain(ctx, networkId, (chain) => chain.assemble(unsigned, signed, [])),
        )
      : await recordSponsored(ctx, trade, unsigned, signed, trade.sponsorOutlay);
  if (!submitted) return requireTrade(ctx, user.id, id);

  await Promise.all([announceTrade(ctx, submitted), sendSubmission(ctx, submitted)]);
  await wakeSettler(ctx, networkId);
  return submitted;
}

function record(
  ctx: ServerContext,
  db: Database,
  trade: TradeRow,
  submission: Submission,
): Promise<TradeRow | undefined> {
  const cleared = { unsigned: null, plan: null };
  const stored = { submission, txHash: submission.hash, submittedAt: ctx.now() };
  return moveTrade(db, trade, { status: 'submitted', watched: true, ...stored, ...cleared });
}

/** Under two locks that every process shares: the network's for the sponsor's nonce, then the budget's. */
function recordSponsored(
  ctx: ServerContext,
  trade: TradeRow,
  unsigned: Unsigned,
  signed: readonly string[],
  outlay: bigint,
): Promise<TradeRow | undefined> {
  const { networkId, owner } = trade;
  return ctx.db.transaction(async (tx) => {
    const lock = (name: string): Promise<unknown> =>
      tx.execute(sql`select pg_advisory_xact_lock(hashtext(${name}))`);
    await lock(`sponsor:${networkId}`);
    const others = await tx
      .select({ submission: trades.submission })
      .from(trades)
      .where(and(sql`${trades.watched}`, eq(trades.networkId, networkId), isNotNull(trades.sponsorOutlay)));
    const unsettled = others.flatMap(({ submission }) => submission ?? []);
    const submission = await askChain(ctx, networkId, (chain) => chain.assemble(unsigned, signed, unsettled));

    await lock('sponsor:budget');
    await admitAdvance(ctx, tx, { owner, networkId, outlay });
    return record(ctx, tx, trade, submission);
  });
}
