import { randomBytes } from 'node:crypto';

import { createDeviceKey } from '@core/stamp';
import { signUp } from '@sandbox/users';
import { createWalletProvider } from '@server/wallets/provider';

import { startTestServer } from '../../support/server';
import { startStandIn } from '../../wallet-provider/support';

/** The server with the wallet provider's stand-in, on one clock. */
export async function startAccounts(config = {}, overrides = {}) {
  const clock = { now: () => new Date() };
  const standIn = await startStandIn(() => clock.now());
  const server = await startTestServer({ config, provider: createWalletProvider(standIn), ...overrides });
  clock.now = server.clock.now;

  const readMail = (to) => server.mail.filter((mail) => mail.to === to).reverse();
  const newestCode = (email) => readMail(email)[0].text.match(/\d{6}/)[0];
  const newHandle = () => `u_${randomBytes(5).toString('hex')}`;
  const newEmail = () => `${newHandle()}@example.com`;

  async function requestCode(email) {
    await server.api.post('/auth/codes', { email });
    return newestCode(email);
  }

  /** Signed in, with onboarding as it stands. */
  async function enter(email = newEmail(), rest = { countryCode: 'US' }) {
    const { body } = await server.api.post('/auth/sessions', {
      email,
      code: await requestCode(email),
      ...rest,
    });
    return { ...body.user, token: body.sessionToken, api: server.as(body.sessionToken) };
  }

  async function onboard(details = {}) {
    const user = await signUp(
      { baseUrl: server.url, readMail },
      { handle: newHandle(), deviceKey: createDeviceKey(), ...details },
    );
    const api = server.as(user.sessionToken);
    const freshCode = async (purpose) => (await api.post('/me/codes', { purpose }), newestCode(user.email));
    return { ...user, api, freshCode };
  }

  const stop = async () => (await server.stop(), await standIn.stop());
  return { ...server, standIn, newEmail, requestCode, enter, onboard, stop };
}

export const codeOf = ({ status, body }) => `${status} ${body?.error?.code ?? ''}`.trim();
