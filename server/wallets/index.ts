import { deviceParamsSchema, exportRequestSchema, meSchema, walletsRequestSchema } from '@core/api/account';
import { providerDeviceSchema, providerExportSchema } from '@core/api/provider-protocol';

import { redeemCode } from '../accounts/email-codes';
import { describeMe, emailOf } from '../accounts/me';
import type { Area } from '../area';
import type { RateRule, ServerContext } from '../context';
import { route } from '../platform/route';
import { recordWallets, requireWallet } from './wallets';

/** The app asks every two seconds while a device is being enrolled. */
const PROVIDER_CALLS: RateRule = { name: 'provider-calls', points: 120, seconds: 60 };

export function walletsArea(ctx: ServerContext): Area {
  const { db, provider } = ctx;
  // Suspension and region never close these, so that funds can always be reached.
  const own = { access: 'account', rate: PROVIDER_CALLS } as const;
  return {
    routes: [
      route(
        {
          ...own,
          method: 'post',
          path: '/me/wallets',
          summary: 'Create your wallets, or find the ones that your e-mail address has',
          body: walletsRequestSchema,
          response: meSchema,
        },
        async ({ user, body }) => {
          const account = await provider.openAccount(emailOf(user), body.devicePublicKey);
          await recordWallets(db, user.id, account, ctx.now());
          return describeMe(ctx, user);
        },
      ),
      route(
        {
          ...own,
          method: 'get',
          path: '/me/devices/:publicKey',
          summary: 'Ask whether the wallet provider has enrolled a device',
          params: deviceParamsSchema,
          response: providerDeviceSchema,
        },
        async ({ user, params }) => {
          const wallet = await requireWallet(db, user.id, 'evm');
          return provider.device(wallet.providerWalletId, params.publicKey);
        },
      ),
      route(
        {
          ...own,
          method: 'post',
          path: '/me/exports',
          summary: "Allow one visit to the wallet provider's export page",
          body: exportRequestSchema,
          response: providerExportSchema,
          status: 201,
        },
        async ({ user, body: { code, ...request } }) => {
          const wallet = await requireWallet(db, user.id, 'evm');
          // Asked first, so that an outage does not use the code up.
          await provider.health();
          await redeemCode(ctx, emailOf(user), 'export', code);
          return provider.allowExport(wallet.providerWalletId, request);
        },
      ),
    ],
  };
}
