import { addHours } from 'date-fns/addHours';
import { and, eq } from 'drizzle-orm';

import type { NewReport, Report } from '@core/api/reports';
import { cleanText, TEXT_LIMITS } from '@core/text';

import type { RateRule, ServerContext } from '../context';
import { reports, type ReportRow } from '../db/schema/moderation';
import { requireText } from '../platform/require-text';
import { gatherEvidence } from './evidence';

export const REVIEW_HOURS = 24;
export const REPORT_RATE: RateRule = { name: 'reports', points: 60, seconds: 60 * 60 };

function toReport(row: ReportRow): Report {
  const { id, reporterId, targetType, targetId, reason, note, status } = row;
  return {
    ...{ id, reporterId, targetType, targetId, reason, note, status },
    createdAt: row.createdAt.toISOString(),
    dueAt: row.dueAt.toISOString(),
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
  };
}

/** The same report sent again while it is open, as after a lost answer, gives the first one back. */
export async function fileReport(ctx: ServerContext, reporterId: string, input: NewReport): Promise<Report> {
  const { targetType, targetId, reason } = input;
  const note = requireText('note', cleanText(input.note ?? ''), TEXT_LIMITS.reportNote) || null;
  const open = await ctx.db
    .select()
    .from(reports)
    .where(
      and(eq(reports.targetId, targetId), eq(reports.reporterId, reporterId), eq(reports.status, 'open')),
    );
  const repeated = open.find((earlier) => earlier.reason === reason && earlier.note === note);
  if (repeated) return toReport(repeated);

  const createdAt = ctx.now();
  const row: ReportRow = {
    ...{ id: crypto.randomUUID(), reporterId, targetType, targetId, reason, note },
    ...(await gatherEvidence(ctx.db, reporterId, input)),
    status: 'open',
    createdAt,
    dueAt: addHours(createdAt, REVIEW_HOURS),
    resolvedAt: null,
    alertedAt: null,
  };
  await ctx.db.insert(reports).values(row);
  return toReport(row);
}
