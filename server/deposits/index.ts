import { noticesSeenSchema } from '@core/api/trades';
import { NETWORK_IDS } from '@core/networks';

import type { Area } from '../area';
import type { ServerContext } from '../context';
import { route } from '../platform/route';
import { createDepositLedger } from './ledger';
import { markNoticesSeen, missedNotices } from './notices';

export function depositsArea(ctx: ServerContext): Area {
  for (const networkId of NETWORK_IDS) {
    const ledger = createDepositLedger(ctx, networkId);
    ctx.jobs.every(`deposits-${networkId}`, ctx.config.networks[networkId].depositPollMs, async () =>
      (await ctx.chains[networkId].scanDeposits(ledger)) ? 0 : undefined,
    );
  }
  return {
    routes: [
      route(
        {
          method: 'post',
          path: '/deposits/notices/seen',
          summary: 'Mark deposit notices as shown, so that they are not sent again',
          access: 'account',
          body: noticesSeenSchema,
        },
        ({ user, body }) => markNoticesSeen(ctx, user.id, body.tradeIds),
      ),
    ],
    async onConnect({ user }, send) {
      for (const notice of await missedNotices(ctx, user.id)) send(notice);
    },
  };
}
