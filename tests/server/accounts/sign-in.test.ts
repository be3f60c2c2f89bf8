import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { AGE_REFUSAL_MS } from '@server/accounts/age';
import { UNFINISHED_SIGN_UP_MS } from '@server/accounts/deletion';
import { CODE_LIFETIME_MINUTES, TRIES_PER_CODE, UNUSED_CODES_AN_HOUR } from '@server/accounts/email-codes';
import { SESSION_LIFETIME_MS } from '@server/accounts/sign-in';
import { emailCodes, sessions, users } from '@server/db/schema/accounts';

import { connectSocket } from '../../support/socket-client';
import { codeOf, startAccounts } from './support';

let server;
beforeAll(async () => {
  server = await startAccounts();
});
afterAll(() => server.stop());

const redeem = (email, code) => server.api.post('/auth/sessions', { email, code });
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

describe('an e-mailed code', () => {
  it('signs in once, whatever the case and spaces, and neither it nor the token is stored', async () => {
    const email = server.newEmail();
    const code = await server.requestCode(email);
    expect(Object.values((await server.db.select().from(emailCodes)).at(-1))).not.toContain(code);
    const replies = await Promise.all(
      Array.from({ length: 4 }, () =>
        redeem(` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}`),
      ),
    );
    expect(replies.map(codeOf).sort()).toEqual(['201', ...Array(3).fill('400 code_expired')]);
    const { sessionToken, user } = replies.find(({ status }) => status === 201).body;
    expect(user.email).toBe(email);
    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(sessionToken);
  });

  it('is spent by too many wrong tries, and by time', async () => {
    const email = server.newEmail();
    const code = await server.requestCode(email);
    for (let tries = 0; tries < TRIES_PER_CODE; tries++) await redeem(email, another(code));
    expect(codeOf(await redeem(email, code))).toBe('400 code_expired');

    const second = await server.requestCode(email);
    server.clock.advance(CODE_LIFETIME_MINUTES * 60_000);
    expect(codeOf(await redeem(email, second))).toBe('400 code_expired');
  });

  it('survives one wrong try', async () => {
    const email = server.newEmail();
    const code = await server.requestCode(email);
    expect([await redeem(email, another(code)), await redeem(email, code)].map(codeOf)).toEqual([
      '400 code_wrong',
      '201',
    ]);
  });

  it('is sent only a few times an hour', async () => {
    const email = server.newEmail();
    const ask = () => server.api.post('/auth/codes', { email });
    await Promise.all(Array.from({ length: 10 }, ask));
    expect(server.mail.filter(({ to }) => to === email)).toHaveLength(UNUSED_CODES_AN_HOUR);
    expect(codeOf(await ask())).toBe('429 too_many_codes');
    server.clock.advance(3_600_000);
    expect(codeOf(await ask())).toBe('204');
  });
});

describe('a session', () => {
  it('ends at sign-out with its socket, and leaves the other devices signed in', async () => {
    const { email } = await server.onboard();
    const [phone, tablet] = [await server.enter(email), await server.enter(email)];
    const socket = await connectSocket(server.url, phone.token);
    await phone.api.delete('/auth/session');
    await socket.closed;
    expect([(await phone.api.get('/me')).status, (await tablet.api.get('/me')).status]).toEqual([401, 200]);
  });

  it('expires, and is pruned', async () => {
    const { id, api } = await server.onboard();
    server.clock.advance(SESSION_LIFETIME_MS + 1);
    expect((await api.get('/me')).status).toBe(401);
    await server.runJob('prune-accounts');
    expect(await server.db.$count(sessions, eq(sessions.userId, id))).toBe(0);
  });
});

describe('onboarding', () => {
  const bornOn = (user, birthDate) => user.api.put('/me/birth-date', { birthDate });

  it('refuses a minor, stores no birth date, and takes no other for a day', async () => {
    server.clock.set(new Date('2040-06-15T12:00:00Z'));
    const user = await server.enter();
    expect(codeOf(await bornOn(user, '2022-06-17'))).toBe('403 under_age');
    expect(codeOf(await bornOn(user, '1990-01-01'))).toBe('403 under_age');
    expect((await user.api.get('/me')).body.birthDate).toBeNull();
    server.clock.advance(AGE_REFUSAL_MS);
    expect(codeOf(await bornOn(user, '2022-06-15'))).toBe('200');
    expect(codeOf(await bornOn(user, '1990-01-01'))).toBe('409 birth_date_fixed');
  });

  it('keeps its steps in order, and resumes after another sign-in', async () => {
    const user = await server.enter(undefined, {});
    expect(codeOf(await user.api.patch('/me', { handle: 'early_bird' }))).toBe('409 step_out_of_order');
    expect((await bornOn(user, '1990-01-01')).body.onboardingStep).toBe('country');
    await user.api.put('/me/country', { countryCode: 'de' });
    expect((await user.api.get('/balances')).status).toBe(403);
    expect(await server.enter(user.email, {})).toMatchObject({
      onboardingStep: 'handle',
      countryCode: 'DE',
      activityPublic: false,
    });
  });

  it('gives a handle to one user, whatever its case', async () => {
    const [first, second] = [await server.onboard(), await server.onboard()];
    expect(codeOf(await second.api.patch('/me', { handle: ` ${first.handle.toUpperCase()}` }))).toBe(
      '409 handle_taken',
    );
  });

  it('checks the region again at each sign-in', async () => {
    const { email, api } = await server.onboard();
    expect((await server.enter(email, { countryCode: 'IR' })).regionAllowed).toBe(false);
    expect(codeOf(await api.put('/me/country', { countryCode: 'US' }))).toBe('409 country_known');
  });

  it('forgets the address of someone who never passed the age check', async () => {
    const [left, adult] = [await server.enter(), await server.onboard()];
    server.clock.advance(UNFINISHED_SIGN_UP_MS + 1);
    await server.runJob('prune-accounts');
    const emails = (await server.db.select().from(users)).map(({ email }) => email);
    expect([emails.includes(left.email), emails.includes(adult.email)]).toEqual([false, true]);
  });
});
