import { and, eq, sql } from 'drizzle-orm';

import { intentOf } from '@core/checks/quote-intent';
import type { NetworkId } from '@core/networks';
import { TRADE_TIMEOUT_MS } from '@core/trade-states';

import type { ServerContext } from '../context';
import { trades, type TradeRow } from '../db/schema/trading';
import { settleTrade, timeOutTrade } from './trades/settle-trade';

/** With nothing in flight the job only has to find what a process left behind when it died. */
const IDLE_MS = 1_000;
/** A trade is looked at on each new block, and this often without one. A timed-out trade, only this often. */
const RECHECK_MS = 1_500;
/** A withdrawal can stay stuck for days, and past this age it is looked at rarely. */
const LONG_STUCK = { afterMs: 3_600_000, recheckMs: 60_000 } as const;

interface Look {
  readonly height: bigint;
  readonly at: number;
}

const jobName = (networkId: NetworkId): string => `settle-${networkId}`;

/** Follows a network's watched trades. Their rows are the whole queue, so any process can take over. */
export function startSettler(ctx: ServerContext, networkId: NetworkId): void {
  let looks = new Map<string, Look>();

  ctx.jobs.every(jobName(networkId), IDLE_MS, async () => {
    const watched = await ctx.db
      .select()
      .from(trades)
      .where(and(sql`${trades.watched}`, eq(trades.networkId, networkId)));
    if (watched.length === 0) return IDLE_MS;

    const current: Look = { height: await ctx.chains[networkId].height(), at: performance.now() };
    const previous = looks;
    looks = new Map();
    await Promise.all(
      watched.map(async (trade) => {
        const last = previous.get(trade.id);
        if (last && !isDue(trade, last, current, ctx.now())) return void looks.set(trade.id, last);
        looks.set(trade.id, current);
        await follow(ctx, trade).catch((err: unknown) =>
          ctx.log.warn({ err, tradeId: trade.id }, 'trade could not be followed'),
        );
      }),
    );
    return watched.some(({ status }) => status === 'submitted')
      ? ctx.config.networks[networkId].pollMs
      : IDLE_MS;
  });
}

/** A lost wake-up costs only a moment, since the job also runs by itself. */
export function wakeSettler(ctx: ServerContext, networkId: NetworkId): Promise<void> {
  return ctx.jobs
    .wake(jobName(networkId))
    .catch((err: unknown) => ctx.log.warn({ err }, 'settler was not woken'));
}

/** A failed broadcast says nothing, since the bytes may have arrived. The settler finds out, and resends. */
export async function sendSubmission(ctx: ServerContext, trade: TradeRow): Promise<void> {
  if (!trade.submission) return;
  await ctx.chains[trade.networkId]
    .broadcast(trade.submission)
    .catch((err: unknown) => ctx.log.warn({ err, tradeId: trade.id }, 'broadcast failed'));
}

function isDue(trade: TradeRow, last: Look, current: Look, now: Date): boolean {
  const waited = current.at - last.at;
  if (trade.status === 'submitted') return waited >= RECHECK_MS || current.height !== last.height;
  const isLongStuck = now.getTime() - trade.createdAt.getTime() > LONG_STUCK.afterMs;
  return waited >= (isLongStuck ? LONG_STUCK.recheckMs : RECHECK_MS);
}

/** A node that cannot answer changes nothing: only the chain's own word fails a trade. */
async function follow(ctx: ServerContext, trade: TradeRow): Promise<void> {
  const { quote, submission, submittedAt } = trade;
  if (!quote || !submission || !submittedAt) return;
  const outcome = await ctx.chains[trade.networkId].outcome(intentOf(quote, trade.owner), submission);
  if (outcome.state === 'confirming') return;
  if (outcome.state !== 'unseen') return settleTrade(ctx, trade, outcome);

  await sendSubmission(ctx, trade);
  const isOverdue = ctx.now().getTime() - submittedAt.getTime() >= TRADE_TIMEOUT_MS;
  if (isOverdue && trade.status === 'submitted') await timeOutTrade(ctx, trade);
}
