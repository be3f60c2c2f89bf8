import { z } from 'zod';

import { timeSchema } from './common';

export const reportTargetTypeSchema = z.enum(['post', 'message', 'user']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportReasonSchema = z.enum(['spam', 'scam', 'harassment', 'illegal', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const newReportSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: z.uuid(),
  reason: reportReasonSchema,
  note: z.string().nullish(),
});
export type NewReport = z.infer<typeof newReportSchema>;

/** What the reporter gets back. The copy of the content is for staff and is not in it. */
export const reportSchema = z.object({
  id: z.uuid(),
  reporterId: z.uuid(),
  targetType: reportTargetTypeSchema,
  targetId: z.uuid(),
  reason: reportReasonSchema,
  note: z.string().nullable(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timeSchema,
  dueAt: timeSchema,
  resolvedAt: timeSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;
