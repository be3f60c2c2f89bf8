import { Hono, type Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';

import { readHandle } from '@core/account-rules';
import { isNetworkId, NETWORKS } from '@core/networks';
import { nativeIdOf } from '@core/token-id';
import { ApiError } from '@server/platform/api-error';
import { readBytes, readJson } from '@server/platform/http/body';
import { invalidInput, parseInput } from '@server/platform/input';

import { ApiRefusal } from '../api-call';
import { signUp } from '../users';
import { fund, fundSchema, movePrice, priceSchema, type Controls } from './actions';
import { controlsPage, transactionPage, type Fields, type Notice } from './views';

const GAS_AMOUNT = '0.1';

const userSchema = z.object({ handle: z.string().max(100), countryCode: z.string().max(10).optional() });

/** The controls under `/sandbox`: a page for people, and the same actions as JSON. */
export function sandboxPages(controls: Controls): Hono {
  const { services, ctx, baseUrl } = controls;
  const app = new Hono().basePath('/sandbox');
  const input = async <Schema extends z.ZodType>(c: Context, schema: Schema): Promise<z.output<Schema>> =>
    parseInput(schema, await readJson(c), 'body');

  app.get('/info', (c) => {
    const networks = Object.entries(services.chains).map(([id, { rpcUrl, feeAddress }]) => [
      id,
      { rpcUrl, feeAddress },
    ]);
    return c.json({ providerUrl: services.provider.pageOrigin, networks: Object.fromEntries(networks) });
  });

  // A plus sign in an address that was not encoded arrives as a space.
  app.get('/mail', (c) =>
    c.json({ items: services.mailbox.read(c.req.query('to')?.trim().replaceAll(' ', '+')) }),
  );

  app.post('/fund', async (c) =>
    c.json({ txHash: (await fund(controls, await input(c, fundSchema))).txHash }),
  );

  app.post('/price', async (c) => {
    const request = await input(c, priceSchema);
    await movePrice(controls, request);
    return c.json(request);
  });

  app.post('/users', async (c) => {
    const details = await input(c, userSchema);
    const handle = readHandle(details.handle);
    if (!handle.ok) throw invalidInput('handle', handle.message);
    const target = { baseUrl, readMail: services.mailbox.read };
    const user = await signUp(target, { ...details, handle: handle.value }).catch((error: unknown) => {
      if (!(error instanceof ApiRefusal)) throw error;
      throw new ApiError(error.status as ContentfulStatusCode, error.code, error.message);
    });
    return c.json({ id: user.id, email: user.email, sessionToken: user.sessionToken, wallets: user.wallets });
  });

  function form(path: string, act: (fields: Fields) => Promise<Omit<Notice, 'ok'>>): void {
    app.post(path, async (c) => {
      const fields = Object.fromEntries(new URLSearchParams((await readBytes(c)).toString()));
      try {
        return c.html(controlsPage(services, fields, { ok: true, ...(await act(fields)) }));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return c.html(controlsPage(services, fields, { ok: false, message: error.message }), error.status);
      }
    });
  }

  form('/forms/fund', async (fields) => {
    const request = parseInput(fundSchema, fields, 'form');
    const { token, txHash } = await fund(controls, request);
    const { id, name, nativeSymbol } = NETWORKS[token.networkId];
    const withGas = fields.gas && request.tokenId !== nativeIdOf(id);
    if (withGas) await fund(controls, { ...request, tokenId: nativeIdOf(id), amount: GAS_AMOUNT });
    const gas = withGas ? ` and ${GAS_AMOUNT} ${nativeSymbol}` : '';
    return {
      message: `Sent ${request.amount} ${token.symbol}${gas} on ${name}. Go back to the app.`,
      link: ctx.config.networks[id].explorerTxUrl + txHash,
    };
  });

  form('/forms/price', async (fields) => {
    const request = parseInput(priceSchema, fields, 'form');
    const { symbol } = await movePrice(controls, request);
    return { message: `Moved the price of ${symbol} by ${request.percent}%.` };
  });

  app.get('/explorer/:network/:hash', async (c) => {
    const { network, hash } = c.req.param();
    if (!isNetworkId(network)) return c.notFound();
    const rows = await services.chains[network].describe(hash);
    return c.html(transactionPage(network, rows), rows ? 200 : 404);
  });

  app.get('/', (c) => c.html(controlsPage(services, c.req.query())));
  return app;
}
