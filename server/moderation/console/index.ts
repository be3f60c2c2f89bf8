import { Hono, type Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';
import { timingSafeEqual } from 'hono/utils/buffer';
import { z } from 'zod';

import { codeSchema, emailSchema } from '@core/api/account';
import { idParamsSchema } from '@core/api/common';

import type { ServerContext } from '../../context';
import { ApiError } from '../../platform/api-error';
import { readBytes } from '../../platform/http/body';
import { clientIp } from '../../platform/http/client-ip';
import { parseInput } from '../../platform/input';
import { decide, STAFF_ACTIONS } from '../decisions';
import { countOverdue, readQueue, readRecord, readReportFile } from '../queue';
import { CONSOLE_POLICY, type Desk } from './layout';
import { queueView, recordView, reportView } from './report-views';
import { codeView, refusalView, signInView } from './sign-in-views';
import {
  endStaffSession,
  findModerator,
  requestStaffCode,
  STAFF_SESSION_SECONDS,
  STAFF_SIGN_IN_RATE,
  startStaffSession,
  type Moderator,
} from './staff-sessions';

const COOKIE = 'staff_session';
const MAX_FORM_BYTES = 4_096;

const emailForm = z.object({ email: emailSchema });
const decisionForm = z.object({ decision: z.enum(STAFF_ACTIONS) });
const queueQuery = z.object({ page: z.coerce.number().int().min(1).max(100_000).default(1) });

type Form = Record<string, string>;

async function readForm(c: Context): Promise<Form> {
  return Object.fromEntries(new URLSearchParams((await readBytes(c, MAX_FORM_BYTES)).toString()));
}

function notFromConsole(): ApiError {
  return new ApiError(
    403,
    'foreign_form',
    'That form did not come from this console. Reload it and try again.',
  );
}

/** The staff console: plain forms under `/staff`, with a session cookie of its own. */
export function consolePages(ctx: ServerContext): Hono {
  const { publicUrl, trustedProxies } = ctx.config;
  // Lax, so that the link in an alert e-mail opens signed in. No GET changes anything.
  const cookie = {
    path: '/staff',
    httpOnly: true,
    sameSite: 'Lax',
    secure: publicUrl.startsWith('https:'),
  } as const;
  const tokenOf = (c: Context): string => getCookie(c, COOKIE) ?? '';

  async function requireModerator(c: Context): Promise<Moderator> {
    const moderator = await findModerator(ctx, tokenOf(c));
    if (!moderator) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
    return moderator;
  }

  async function openDesk(c: Context): Promise<Desk> {
    const now = ctx.now();
    return { ...(await requireModerator(c)), now, overdue: await countOverdue(ctx.db, now) };
  }

  async function readStaffForm(c: Context): Promise<{ moderator: Moderator; form: Form }> {
    const moderator = await requireModerator(c);
    const form = await readForm(c);
    if (!(await timingSafeEqual(form.formToken ?? '', moderator.formToken))) throw notFromConsole();
    return { moderator, form };
  }

  async function readSignInForm(c: Context): Promise<Form & { email: string }> {
    await ctx.limits.consume(STAFF_SIGN_IN_RATE, clientIp(c, trustedProxies));
    const form = await readForm(c);
    return { ...form, ...parseInput(emailForm, form, 'form') };
  }

  const pages = new Hono().basePath('/staff');
  pages.use(async (c, next) => {
    await next();
    c.res.headers.set('Content-Security-Policy', CONSOLE_POLICY);
  });
  pages.use(
    csrf({
      origin: (origin, c) => origin === new URL(publicUrl).origin || origin === new URL(c.req.url).origin,
    }),
  );
  pages.onError((error, c) => {
    const refusal = error instanceof HTTPException ? notFromConsole() : error;
    if (!(refusal instanceof ApiError)) throw error;
    return c.html(refusal.status === 401 ? signInView() : refusalView(refusal.message), refusal.status);
  });

  pages.get('/sign-in', (c) => c.html(signInView()));
  pages.post('/code', async (c) => {
    const { email } = await readSignInForm(c);
    await requestStaffCode(ctx, email);
    return c.html(codeView(email));
  });
  pages.post('/session', async (c) => {
    const form = await readSignInForm(c);
    const code = codeSchema.safeParse(form.code).data;
    const token = code && (await startStaffSession(ctx, form.email, code));
    if (!token) return c.html(codeView(form.email, true), 400);
    setCookie(c, COOKIE, token, { ...cookie, maxAge: STAFF_SESSION_SECONDS });
    return c.redirect('/staff', 303);
  });
  pages.post('/sign-out', async (c) => {
    await readStaffForm(c);
    await endStaffSession(ctx, tokenOf(c));
    deleteCookie(c, COOKIE, cookie);
    return c.redirect('/staff/sign-in', 303);
  });

  pages.get('/', async (c) => {
    if (!(await findModerator(ctx, tokenOf(c)))) return c.redirect('/staff/sign-in', 303);
    const { page } = parseInput(queueQuery, c.req.query(), 'query');
    const desk = await openDesk(c);
    return c.html(queueView(await readQueue(ctx.db, page), desk));
  });
  pages.get('/record', async (c) => {
    const desk = await openDesk(c);
    return c.html(recordView(await readRecord(ctx.db, c.req.query('cursor')), desk));
  });
  pages.get('/reports/:id', async (c) => {
    const desk = await openDesk(c);
    const { id } = parseInput(idParamsSchema, c.req.param(), 'path');
    return c.html(reportView(await readReportFile(ctx.db, id), desk));
  });
  pages.post('/reports/:id', async (c) => {
    const { moderator, form } = await readStaffForm(c);
    const { id } = parseInput(idParamsSchema, c.req.param(), 'path');
    const { decision } = parseInput(decisionForm, form, 'form');
    await decide(ctx, moderator.email, id, decision);
    // After hiding or suspending, the report's own page offers the other step, or the way back.
    return c.redirect(decision === 'dismiss' ? '/staff' : `/staff/reports/${id}`, 303);
  });
  return pages;
}
