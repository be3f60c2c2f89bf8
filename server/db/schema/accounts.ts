import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import type { ChainFamily } from '../../../core/networks';
import { INSTANT } from '../columns';

/** A row exists from the first verified code. Onboarding fills in the birth date, handle and risk notice. */
export const users = pgTable(
  'users',
  {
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
  },
  (table) => [
    index('users_handle_prefix').on(sql`${table.handle} collate "C"`),
    index('users_name_prefix').on(sql`lower(${table.displayName}) collate "C"`, table.id),
    index('users_unfinished')
      .on(table.createdAt)
      .where(sql`${table.birthDate} is null and ${table.email} is not null`),
  ],
);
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
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** The newest code for each address and purpose. Both hashes are keyed with the server's secret. */
export const emailCodes = pgTable('email_codes', {
  recipientHash: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
  /** Codes sent since `countedFrom`. Using one deletes the row, so only unused ones add up. */
  sends: integer().notNull(),
  countedFrom: timestamp(INSTANT).notNull(),
});

/** Addresses that gave a birth date under the age limit, as keyed hashes. The date is never stored. */
export const ageRefusals = pgTable('age_refusals', {
  emailHash: text().primaryKey(),
  expiresAt: timestamp(INSTANT).notNull(),
});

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
