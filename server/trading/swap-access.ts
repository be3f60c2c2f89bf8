import { isRegionAllowed } from '../accounts/region';
import type { ServerContext } from '../context';
import type { UserRow } from '../db/schema/accounts';
import { requireAccess } from '../platform/access';
import { ApiError } from '../platform/api-error';

/** Checked at every swap's quote, trade and signature, and never for a withdrawal. */
export function requireSwapAccess(ctx: ServerContext, user: UserRow): void {
  requireAccess(ctx, 'member', { user, sessionId: '' });
  if (!isRegionAllowed(ctx.config, user.countryCode)) {
    throw new ApiError(403, 'region_blocked', 'Not available in your region');
  }
}
