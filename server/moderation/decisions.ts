import { and, eq } from 'drizzle-orm';

import { prepareThreadNotices } from '../chat/departure';
import { hideMessage, type Announcement } from '../chat/removal';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { users, type UserRow } from '../db/schema/accounts';
import { reports, staffActions, type ReportRow, type StaffAction } from '../db/schema/moderation';
import { ApiError } from '../platform/api-error';
import { hidePost } from '../posts/moderation';

export const STAFF_ACTIONS = ['dismiss', 'hide', 'suspend', 'reinstate'] as const;

/** What staff can still do on a report. A resolved one stays usable, to suspend after hiding, or to undo. */
export function availableActions(
  report: ReportRow,
  accountStatus: UserRow['status'],
  taken: readonly StaffAction[],
): StaffAction[] {
  const possible: Record<StaffAction, boolean> = {
    dismiss: report.status === 'open',
    hide: report.targetType !== 'user' && !taken.includes('hide'),
    suspend: accountStatus === 'active',
    reinstate: accountStatus === 'suspended',
  };
  return STAFF_ACTIONS.filter((action) => possible[action]);
}

export function reportNotFound(): ApiError {
  return new ApiError(404, 'report_not_found', 'There is no such report.');
}

async function setStanding(
  ctx: ServerContext,
  tx: Database,
  userId: string,
  status: 'active' | 'suspended',
): Promise<Announcement> {
  await tx.update(users).set({ status }).where(eq(users.id, userId));
  const notifyThreads = await prepareThreadNotices(ctx, tx, userId);
  return async () => {
    await ctx.events.send([userId], { type: 'account.changed' });
    await notifyThreads();
  };
}

async function carryOut(
  ctx: ServerContext,
  tx: Database,
  report: ReportRow,
  action: StaffAction,
): Promise<Announcement | void> {
  if (action === 'suspend') return setStanding(ctx, tx, report.accusedId, 'suspended');
  if (action === 'reinstate') return setStanding(ctx, tx, report.accusedId, 'active');
  if (action === 'hide')
    return report.targetType === 'post'
      ? hidePost(tx, report.targetId)
      : hideMessage(ctx, tx, report.targetId);
}

/** Removing a thing answers every open report of it. Anything else answers this report alone. */
async function resolve(
  tx: Database,
  report: ReportRow,
  action: StaffAction,
  resolvedAt: Date,
): Promise<string[]> {
  if (action === 'reinstate') return [report.id];
  const outcome = { status: action === 'dismiss' ? 'dismissed' : 'actioned', resolvedAt } as const;
  await tx
    .update(reports)
    .set({ ...outcome, resolvedAt: report.resolvedAt ?? resolvedAt })
    .where(eq(reports.id, report.id));
  const removesTarget = action === (report.targetType === 'user' ? 'suspend' : 'hide');
  if (!removesTarget) return [report.id];
  const others = await tx
    .update(reports)
    .set(outcome)
    .where(and(eq(reports.targetId, report.targetId), eq(reports.status, 'open')))
    .returning({ id: reports.id });
  return [report.id, ...others.map((other) => other.id)];
}

/** Acts on a report and records who did, in one transaction. */
export async function decide(
  ctx: ServerContext,
  staffEmail: string,
  reportId: string,
  action: StaffAction,
): Promise<void> {
  const announce = await ctx.db.transaction(async (tx) => {
    // Locking the account makes two people working on its reports, and its deletion, take turns.
    const [account] = await tx
      .select({ status: users.status })
      .from(reports)
      .innerJoin(users, eq(users.id, reports.accusedId))
      .where(eq(reports.id, reportId))
      .for('no key update', { of: users });
    const [report] = await tx.select().from(reports).where(eq(reports.id, reportId));
    if (!account || !report) throw reportNotFound();
    const taken = await tx.select().from(staffActions).where(eq(staffActions.reportId, reportId));
    if (
      !availableActions(
        report,
        account.status,
        taken.map((row) => row.action),
      ).includes(action)
    ) {
      throw new ApiError(
        409,
        'already_decided',
        'That no longer applies to this report. Someone may have just acted on it.',
      );
    }
    const createdAt = ctx.now();
    const answered = await resolve(tx, report, action, createdAt);
    await tx
      .insert(staffActions)
      .values(answered.map((id) => ({ reportId: id, staffEmail, action, createdAt })));
    return carryOut(ctx, tx, report, action);
  });
  await announce?.();
}
