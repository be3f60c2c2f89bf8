import { Hono, type HonoRequest } from 'hono';
import type { z } from 'zod';

import {
  providerAccountRequestSchema,
  providerExportRequestSchema,
  providerSignRequestSchema,
} from '@core/api/provider-protocol';
import { devicePublicKeySchema } from '@core/api/stamp';

import type { ProviderContext } from './context';
import { describeDevice } from './enrolment';
import { allowExport } from './key-export';
import { Refusal } from './refusal';
import { sameSecret } from './vault';
import { findWallet, openAccount, signTransactions } from './wallets';

function read<Schema extends z.ZodType>(schema: Schema, input: unknown, name: string): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.') || name}: ${issue.message}`);
  throw new Refusal('request_invalid', problems.join('; '));
}

async function readBody<Schema extends z.ZodType>(
  schema: Schema,
  request: HonoRequest,
): Promise<z.output<Schema>> {
  return read(schema, await request.json().catch(() => undefined), 'body');
}

/** The routes that the app's server calls. None of them returns a key. */
export function serverApi(ctx: ProviderContext, serverCredential: string): Hono {
  return new Hono()
    .use(async (c, next) => {
      if (!sameSecret(c.req.header('authorization') ?? '', `Bearer ${serverCredential}`)) {
        throw new Refusal('credential_invalid');
      }
      await next();
    })
    .get('/health', (c) => c.json({ pageOrigin: ctx.pageOrigin }))
    .post('/accounts', async (c) => {
      const { email, devicePublicKey } = await readBody(providerAccountRequestSchema, c.req);
      const { wallets } = openAccount(ctx, email, devicePublicKey);
      const described = Object.entries(wallets).map(([family, { id, address }]) => [family, { id, address }]);
      return c.json({ wallets: Object.fromEntries(described) });
    })
    .get('/wallets/:id/devices/:publicKey', (c) => {
      const publicKey = read(devicePublicKeySchema, c.req.param('publicKey'), 'publicKey');
      return c.json(describeDevice(ctx, findWallet(ctx, c.req.param('id')).account, publicKey));
    })
    .post('/wallets/:id/signatures', async (c) => {
      const request = await readBody(providerSignRequestSchema, c.req);
      return c.json({
        transactions: await signTransactions(ctx, findWallet(ctx, c.req.param('id')), request),
      });
    })
    .post('/wallets/:id/exports', async (c) => {
      const request = await readBody(providerExportRequestSchema, c.req);
      return c.json(allowExport(ctx, findWallet(ctx, c.req.param('id')), request), 201);
    });
}
