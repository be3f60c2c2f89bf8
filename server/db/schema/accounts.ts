import { boolean, date, index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import type { ChainFamily } from '../../../core/networks';
import { INSTANT } from '../columns';

/** A row exists from the first verified code. Onboarding fills in the birth date, handle and risk notice. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null once the account is deleted. */
  email: text().unique(),
  handle: text().unique(),
  displayName: text().notNull().default(''),
  bio: text().notNull().default(''),
  /** A path on the server. Null means the generated avatar. */
  avatarUrl: text(),
  birthDate: date(),
  countryCode: text(),
  riskAcknowledgedAt: timestamp(INSTANT),
  activityPublic: boolean().notNull().default(false),
  fiatCurrency: text().notNull().default('USD'),
  status: text().$type<'active' | 'suspended' | 'deleted'>().notNull().default('active'),
  isSample: boolean().notNull().default(false),
  createdAt: timestamp(INSTANT).notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** SHA-256 of the token, in hex. */
    tokenHash: text().notNull().unique(),
    createdAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Deleting an account deletes its rows here. Signing up again with the e-mail gives the same addresses. */
export const wallets = pgTable(
  'wallets',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    chainFamily: text().$type<ChainFamily>().notNull(),
    /** Checksummed on EVM networks. */
    address: text().notNull().unique(),
    providerWalletId: text().notNull(),
    /** When its user last looked at their balances. Deposit watching looks at recent ones first. */
    activeAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [unique().on(table.userId, table.chainFamily), index().on(table.chainFamily, table.activeAt)],
);
export type WalletRow = typeof wallets.$inferSelect;
