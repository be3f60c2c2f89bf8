import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { reports } from '../db/schema/moderation';
import { REVIEW_HOURS } from './reports';

export const OVERDUE_CHECK_MS = 60_000;

export function isOverdue(now: Date): SQL | undefined {
  return and(eq(reports.status, 'open'), lte(reports.dueAt, now));
}

export function describeOverdue(count: number): string {
  return count === 1 ? '1 report is overdue' : `${count} reports are overdue`;
}

/**
 * E-mails staff once for each report that passes its deadline. The e-mail holds nothing that a user wrote.
 * If it reaches nobody, the next run tries again.
 */
export async function alertOverdue(ctx: ServerContext): Promise<void> {
  const now = ctx.now();
  const unannounced = and(isOverdue(now), isNull(reports.alertedAt));
  if ((await ctx.db.$count(reports, unannounced)) === 0) return;
  const subject = describeOverdue(await ctx.db.$count(reports, isOverdue(now)));
  const text = `${subject}: still open after ${REVIEW_HOURS} hours.\n\nThe queue: ${ctx.config.publicUrl}/staff\n`;
  const sends = await Promise.allSettled(
    ctx.config.staffEmails.map((to) => ctx.mail.send({ to, subject, text })),
  );
  for (const send of sends) {
    if (send.status === 'rejected') ctx.log.error({ err: send.reason }, 'An overdue alert could not be sent');
  }
  if (sends.some((send) => send.status === 'fulfilled'))
    await ctx.db.update(reports).set({ alertedAt: now }).where(unannounced);
}
