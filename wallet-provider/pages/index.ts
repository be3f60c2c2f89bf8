import { Hono, type HonoRequest } from 'hono';
import { html } from 'hono/html';
import { secureHeaders } from 'hono/secure-headers';

import type { ProviderContext } from '../context';
import { enrolDevice, type EnrolmentLink, sendEnrolmentCode } from '../enrolment';
import { redeemExport } from '../key-export';
import { asRefusal, Refusal } from '../refusal';
import { enrolledView, enrolmentCodeView, enrolmentStartView } from './enrolment-views';
import { exportedKeysView, exportStartView } from './export-views';
import { page, PAGE_POLICY } from './layout';

async function field(request: HonoRequest, name: string): Promise<string> {
  return new URLSearchParams(await request.text()).get(name) ?? '';
}

async function linkOf(request: HonoRequest): Promise<EnrolmentLink> {
  return { ticket: await field(request, 'ticket'), device: await field(request, 'device') };
}

/** What people see on the provider's own origin. The app's server takes no part in these. */
export function pages(ctx: ProviderContext): Hono {
  return new Hono()
    .use(secureHeaders({ contentSecurityPolicy: PAGE_POLICY, strictTransportSecurity: false }))
    .get('/enrol', (c) => c.html(enrolmentStartView()))
    .post('/enrol/code', async (c) => {
      const link = await linkOf(c.req);
      await sendEnrolmentCode(ctx, link);
      return c.html(enrolmentCodeView(link));
    })
    .post('/enrol/confirm', async (c) => {
      enrolDevice(ctx, await linkOf(c.req), await field(c.req, 'code'));
      return c.html(enrolledView());
    })
    .get('/export', (c) => c.html(exportStartView()))
    .post('/export', async (c) => c.html(exportedKeysView(redeemExport(ctx, await field(c.req, 'secret')))))
    .get('/*', () => {
      throw new Refusal('link_expired');
    })
    .onError(async (error, c) => {
      const { code, message, status } = asRefusal(error);
      const canRetry = c.req.path.startsWith('/enrol/') && code !== 'link_expired';
      const view = canRetry
        ? enrolmentCodeView(await linkOf(c.req), message)
        : page('This page cannot be opened', html`<p role="alert">${message}</p>`);
      return c.html(view, status);
    });
}
