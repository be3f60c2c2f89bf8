import { bigint, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { Report, ReportReason, ReportTargetType } from '../../../core/api/reports';
import { INSTANT } from '../columns';
import { users } from './accounts';

/** What was reported, as it stood then. Only the staff console reads it. */
export interface Evidence {
  readonly handle: string;
  readonly displayName: string;
  /** Where it appeared, such as "Direct message". */
  readonly place: string;
  /** A post's or message's text, or a profile's bio. */
  readonly text: string;
  readonly tokenId: string | null;
  /** A reported profile's picture, as a data URL. */
  readonly picture: string | null;
  readonly writtenAt: string | null;
}

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text().$type<ReportTargetType>().notNull(),
    /** No foreign key: the report outlives what it is about. */
    targetId: uuid().notNull(),
    /** The reported account, or the author of the reported content. */
    accusedId: uuid()
      .notNull()
      .references(() => users.id),
    evidence: jsonb().$type<Evidence>().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    status: text().$type<Report['status']>().notNull().default('open'),
    createdAt: timestamp(INSTANT).notNull(),
    dueAt: timestamp(INSTANT).notNull(),
    resolvedAt: timestamp(INSTANT),
    /** When staff were e-mailed that it is overdue. */
    alertedAt: timestamp(INSTANT),
  },
  (table) => [index().on(table.status, table.dueAt, table.id), index().on(table.targetId)],
);
export type ReportRow = typeof reports.$inferSelect;

export type StaffAction = 'dismiss' | 'hide' | 'suspend' | 'reinstate';

/** The record of who did what. Rows are only ever added. */
export const staffActions = pgTable(
  'staff_actions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id),
    staffEmail: text().notNull(),
    action: text().$type<StaffAction>().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.reportId)],
);
export type StaffActionRow = typeof staffActions.$inferSelect;

export const staffSessions = pgTable('staff_sessions', {
  /** SHA-256 of the cookie's value, in hex. */
  tokenHash: text().primaryKey(),
  email: text().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});
