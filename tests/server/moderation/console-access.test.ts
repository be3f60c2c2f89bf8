import { afterAll, beforeAll, expect, test } from 'vitest';

import { STAFF_SESSION_SECONDS } from '@server/moderation/console/staff-sessions';

import { STAFF_EMAIL, startTestServer, type TestServer } from '../../support/server';
import { consoleClient, signInStaff } from '../../support/staff';

const staffEmails = [STAFF_EMAIL];
let server: TestServer;
let reportId: string;
let reporter;
beforeAll(async () => {
  server = await startTestServer({ config: { staffEmails, publicUrl: 'https://app.example.com' } });
  reporter = await server.createUser();
  const { id } = await server.createUser({ bio: 'Reported words' });
  reportId = (await reporter.api.post('/reports', { targetType: 'user', targetId: id, reason: 'spam' })).body
    .id;
});
afterAll(() => server.stop());

test('answers an address that is not staff as it does staff, but sends it no code', async () => {
  const { call } = consoleClient(server);
  const answers = async (email) =>
    [await call('/code', { email }), await call('/session', { email, code: '000000' })].map(
      ({ status, html }) => [status, html.replaceAll(email, '')],
    );
  expect(await answers(reporter.email)).toEqual(await answers(STAFF_EMAIL));
  expect(server.mail.map(({ to }) => to)).toEqual([STAFF_EMAIL]);
});

test("opens to no visitor, and not to an app's session or sign-in code", async () => {
  await server.api.post('/auth/codes', { email: STAFF_EMAIL });
  const [code] = server.mail.at(-1).text.match(/\d{6}/);
  for (const { call } of [consoleClient(server), consoleClient(server, `staff_session=${reporter.token}`)]) {
    expect((await call('/session', { email: STAFF_EMAIL, code })).status).toBe(400);
    expect((await call('')).headers.get('location')).toBe('/staff/sign-in');
    expect((await call('/record')).status).toBe(401);
    expect((await call(`/reports/${reportId}`)).status).toBe(401);
    expect((await call(`/reports/${reportId}`, { decision: 'suspend' })).status).toBe(401);
  }
});

test('takes a decision only from its own form, and keeps its cookie from scripts', async () => {
  const [{ call, formToken, setCookie }, other] = [await signInStaff(server), await signInStaff(server)];
  const path = `/reports/${reportId}`;
  expect(setCookie.split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Lax', 'Path=/staff']),
  );
  expect((await call(path, { decision: 'dismiss' })).status).toBe(403);
  expect((await call(path, { decision: 'dismiss', formToken: other.formToken })).status).toBe(403);
  expect(
    (await call(path, { decision: 'dismiss', formToken }, { origin: 'https://other.example.com' })).status,
  ).toBe(403);
  expect((await call(path, { decision: 'promote', formToken })).status).toBe(400);
  expect((await call('/reports/1')).status).toBe(400);
  expect((await call('')).html).toContain('Reported words');
});

test('ends a session on sign-out, on removal from the staff list, and with time', async () => {
  const [leaving, staying] = [await signInStaff(server), await signInStaff(server)];
  await leaving.call('/sign-out', { formToken: leaving.formToken });
  expect((await leaving.call('/record')).status).toBe(401);
  staffEmails.pop();
  expect((await staying.call('/record')).status).toBe(401);
  staffEmails.push(STAFF_EMAIL);
  expect((await staying.call('/record')).status).toBe(200);
  server.clock.advance(STAFF_SESSION_SECONDS * 1_000);
  expect((await staying.call('/record')).status).toBe(401);
});
