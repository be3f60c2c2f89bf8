import { boolean, index, jsonb, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

import type { ChartRange } from '../../../core/chart-ranges';
import type { NetworkId } from '../../../core/networks';
import { baseUnits, INSTANT } from '../columns';

/** By token id: its price and the one a day earlier, as integers with `USD_DECIMALS`. */
export type StoredPrices = Record<string, [priceUsd: string, dayAgoUsd: string | null]>;

/** A network's latest prices in one row, which keeps a sample down to one small write. */
export const priceSnapshots = pgTable('price_snapshots', {
  networkId: text().$type<NetworkId>().primaryKey(),
  prices: jsonb().$type<StoredPrices>().notNull(),
  sampledAt: timestamp(INSTANT).notNull(),
});
export type PriceSnapshotRow = typeof priceSnapshots.$inferSelect;

export const candles = pgTable(
  'candles',
  {
    tokenId: text().notNull(),
    range: text().$type<ChartRange>().notNull(),
    start: timestamp(INSTANT).notNull(),
    networkId: text().$type<NetworkId>().notNull(),
    open: baseUnits().notNull(),
    high: baseUnits().notNull(),
    low: baseUnits().notNull(),
    close: baseUnits().notNull(),
    isSample: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.tokenId, table.range, table.start] }),
    index().on(table.range, table.start, table.networkId),
  ],
);
export type CandleRow = typeof candles.$inferSelect;

export const exchangeRates = pgTable('exchange_rates', {
  currency: text().primaryKey(),
  usdPerUnit: baseUnits().notNull(),
  /** By the feed's own account. */
  updatedAt: timestamp(INSTANT).notNull(),
});
