import { newReportSchema, reportSchema } from '@core/api/reports';

import type { Area } from '../area';
import type { ServerContext } from '../context';
import { route } from '../platform/route';
import { consolePages } from './console';
import { pruneStaffSessions } from './console/staff-sessions';
import { alertOverdue, OVERDUE_CHECK_MS } from './overdue';
import { fileReport, REPORT_RATE } from './reports';

const PRUNE_EVERY_MS = 60 * 60_000;

export function moderationArea(ctx: ServerContext): Area {
  ctx.jobs.every('alert-overdue-reports', OVERDUE_CHECK_MS, () => alertOverdue(ctx));
  ctx.jobs.every('prune-staff-sessions', PRUNE_EVERY_MS, () => pruneStaffSessions(ctx));
  return {
    pages: consolePages(ctx),
    routes: [
      route(
        {
          method: 'post',
          path: '/reports',
          summary: 'Report a post, a message or an account',
          access: 'member',
          body: newReportSchema,
          response: reportSchema,
          status: 201,
          rate: REPORT_RATE,
        },
        ({ user, body }) => fileReport(ctx, user.id, body),
      ),
    ],
  };
}
