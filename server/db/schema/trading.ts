import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Quote } from '../../../core/api/quotes';
import type { Trade, TradedToken } from '../../../core/api/trades';
import type { NetworkId } from '../../../core/networks';
import type { Ending, TradePurpose, TradeStatus } from '../../../core/trade-states';
import type { Opaque, Submission, Unsigned } from '../../chains/chain';
import { baseUnits, INSTANT } from '../columns';
import { users } from './accounts';

export const quotes = pgTable(
  'quotes',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    owner: text().notNull(),
    /** Exactly what the user was shown. */
    shown: jsonb().$type<Quote>().notNull(),
    plan: jsonb().$type<Opaque>().notNull(),
    nativeNeeded: baseUnits().notNull(),
    /** What the sponsor stands to lose on this quote, in USDC. */
    sponsorOutlay: baseUnits(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
export type QuoteRow = typeof quotes.$inferSelect;

export const trades = pgTable(
  'trades',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    quoteId: uuid().unique(),
    purpose: text().$type<TradePurpose>().notNull(),
    networkId: text().$type<NetworkId>().notNull(),
    /** The wallet's address. */
    owner: text().notNull(),
    status: text().$type<TradeStatus>().notNull(),
    revision: integer().notNull().default(1),
    ending: text().$type<Ending>(),
    /** True from submission until the chain has had the last word. */
    watched: boolean().notNull().default(false),
    txHash: text(),
    fromTokenId: text().notNull(),
    toTokenId: text().notNull(),
    fromToken: jsonb().$type<TradedToken>().notNull(),
    toToken: jsonb().$type<TradedToken>().notNull(),
    amountIn: baseUnits().notNull(),
    amountOut: baseUnits(),
    feeAmount: baseUnits().notNull(),
    /** What `amountIn` was worth when quoted, with `USD_DECIMALS`. */
    valueUsd: baseUnits(),
    networkCost: baseUnits(),
    networkCostUsd: baseUnits(),
    gasAdvance: baseUnits(),
    repayment: baseUnits(),
    leftover: jsonb().$type<Trade['leftover']>(),
    /** The first withdrawal of a series of retries and cancels that share a nonce. */
    replacesTradeId: uuid(),
    quote: jsonb().$type<Quote>(),
    plan: jsonb().$type<Opaque>(),
    sponsorOutlay: baseUnits(),
    unsigned: jsonb().$type<Unsigned>(),
    builtAt: timestamp(INSTANT),
    submission: jsonb().$type<Submission>(),
    /** A deposit that its user has not been told of yet. */
    noticeDue: boolean().notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
    submittedAt: timestamp(INSTANT),
    settledAt: timestamp(INSTANT),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.userId, table.fromTokenId, table.settledAt),
    index().on(table.userId, table.toTokenId, table.settledAt),
    uniqueIndex('trades_one_in_flight')
      .on(table.owner, table.networkId)
      .where(sql`${table.status} in ('pending_signature', 'submitted')`),
    uniqueIndex('trades_one_per_hash')
      .on(table.owner, table.networkId, table.txHash)
      .where(sql`${table.purpose} = 'deposit'`),
    index('trades_unfinished')
      .on(table.owner, table.networkId)
      .where(sql`${table.status} = 'pending_signature' or ${table.watched} or ${table.ending} = 'expired'`),
    index('trades_awaiting_signature')
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending_signature'`),
    index('trades_sponsored_by_owner')
      .on(table.owner, table.networkId)
      .where(sql`${table.sponsorOutlay} is not null`),
    index('trades_sponsored_by_time')
      .on(table.submittedAt)
      .where(sql`${table.sponsorOutlay} is not null`),
    index('trades_notice_due')
      .on(table.userId)
      .where(sql`${table.noticeDue}`),
    index('trades_replacing')
      .on(table.replacesTradeId)
      .where(sql`${table.replacesTradeId} is not null`),
    index().on(table.txHash),
    index('trades_watched')
      .on(table.networkId)
      .where(sql`${table.watched}`),
  ],
);
export type TradeRow = typeof trades.$inferSelect;

export const depositCursors = pgTable(
  'deposit_cursors',
  {
    networkId: text().$type<NetworkId>().notNull(),
    key: text().notNull(),
    value: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.networkId, table.key] })],
);
