import { asc, desc, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Paged } from '@core/api/common';

import type { Database } from '../db/database';
import { users, type UserRow } from '../db/schema/accounts';
import { reports, staffActions, type ReportRow, type StaffActionRow } from '../db/schema/moderation';
import { seqBefore, toSeqPage } from '../visibility/paging';
import { reportNotFound } from './decisions';
import { isOverdue } from './overdue';

export const CONSOLE_PAGE_SIZE = 50;

const reporters = alias(users, 'reporters');

export interface ReportFile {
  readonly report: ReportRow;
  readonly accountStatus: UserRow['status'];
  /** Null once the reporter has deleted their account. */
  readonly reporterHandle: string | null;
  readonly actions: readonly StaffActionRow[];
}

async function readFiles(db: Database, where: SQL, page = 1): Promise<ReportFile[]> {
  const found = await db
    .select({ report: reports, accountStatus: users.status, reporterHandle: reporters.handle })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.accusedId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .where(where)
    .orderBy(asc(reports.dueAt), asc(reports.id))
    .limit(CONSOLE_PAGE_SIZE)
    .offset((page - 1) * CONSOLE_PAGE_SIZE);
  const ids = found.map(({ report }) => report.id);
  const actions = await db
    .select()
    .from(staffActions)
    .where(inArray(staffActions.reportId, ids))
    .orderBy(asc(staffActions.id));
  return found.map((file) => ({
    ...file,
    actions: actions.filter((row) => row.reportId === file.report.id),
  }));
}

export async function readReportFile(db: Database, reportId: string): Promise<ReportFile> {
  const [file] = await readFiles(db, eq(reports.id, reportId));
  if (!file) throw reportNotFound();
  return file;
}

export interface Queue {
  readonly files: readonly ReportFile[];
  readonly total: number;
  readonly page: number;
}

/** Open reports, the earliest deadline first. */
export async function readQueue(db: Database, page: number): Promise<Queue> {
  const isOpen = eq(reports.status, 'open');
  return { files: await readFiles(db, isOpen, page), total: await db.$count(reports, isOpen), page };
}

export async function countOverdue(db: Database, now: Date): Promise<number> {
  return db.$count(reports, isOverdue(now));
}

export interface RecordEntry {
  readonly action: StaffActionRow;
  readonly report: ReportRow;
}

/** Everything that staff have done, newest first. */
export async function readRecord(db: Database, cursor: string | undefined): Promise<Paged<RecordEntry>> {
  const rows = await db
    .select({ seq: staffActions.id, action: staffActions, report: reports })
    .from(staffActions)
    .innerJoin(reports, eq(reports.id, staffActions.reportId))
    .where(lt(staffActions.id, seqBefore(cursor)))
    .orderBy(desc(staffActions.id))
    .limit(CONSOLE_PAGE_SIZE + 1);
  return toSeqPage(rows, CONSOLE_PAGE_SIZE, (row) => row);
}
