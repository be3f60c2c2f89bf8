import { STAFF_EMAIL, type TestServer } from './server';

/** A browser without the browser: it keeps the console's cookie, and posts forms as its pages would. */
export function consoleClient(server: TestServer, cookie = '') {
  async function call(path: string, form?: object, headers: object = { origin: server.url }) {
    const response = await fetch(`${server.url}/staff${path}`, {
      redirect: 'manual',
      headers: { cookie, ...(form && headers) },
      ...(form && { method: 'POST', body: new URLSearchParams({ ...form }) }),
    });
    return { status: response.status, headers: response.headers, html: await response.text() };
  }
  return { call };
}

export async function signInStaff(server: TestServer) {
  const visitor = consoleClient(server);
  await visitor.call('/code', { email: STAFF_EMAIL });
  const [code] = server.mail.at(-1).text.match(/\d{6}/);
  const setCookie = (await visitor.call('/session', { email: STAFF_EMAIL, code })).headers.get('set-cookie');
  const { call } = consoleClient(server, setCookie.split(';')[0]);
  const [, formToken] = (await call('')).html.match(/name="formToken" value="(\w+)"/);
  const decide = (reportId: string, decision: string) =>
    call(`/reports/${reportId}`, { decision, formToken });
  return { call, decide, formToken, setCookie };
}
