import type { Me, SignedIn, Wallets } from '@core/api/account';
import { createDeviceKey, type DeviceKey } from '@core/stamp';

import { callApi } from './api-call';

const BIRTH_DATE = '1990-01-15';

export interface SandboxMail {
  readonly subject: string;
  readonly text: string;
}

export interface SignUpTarget {
  readonly baseUrl: string;
  /** Newest first. Defaults to the sandbox's mailbox at `baseUrl`. */
  readonly readMail?: (to: string) => readonly SandboxMail[] | Promise<readonly SandboxMail[]>;
}

export interface SignUpDetails {
  readonly handle: string;
  /** Defaults to `<handle>@example.com`. */
  readonly email?: string | undefined;
  readonly countryCode?: string | undefined;
  readonly activityPublic?: boolean | undefined;
  /** The key that was enrolled, when signing in to an account again. */
  readonly deviceKey?: DeviceKey | undefined;
}

export interface SandboxUser {
  readonly id: string;
  readonly email: string;
  readonly handle: string;
  readonly sessionToken: string;
  readonly wallets: Wallets;
  readonly deviceKey: DeviceKey;
}

/** The code in the newest e-mail to this address. */
export async function newestCode({ baseUrl, readMail }: SignUpTarget, email: string): Promise<string> {
  const mailbox = `${baseUrl}/sandbox/mail?to=${encodeURIComponent(email)}`;
  const [newest] = readMail
    ? await readMail(email)
    : (await callApi<{ items: SandboxMail[] }>(mailbox, 'GET')).items;
  const code = newest?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No code was e-mailed to ${email}.`);
  return code;
}

/** The e-mail and code steps alone. */
export async function signIn(target: SignUpTarget, email: string, countryCode?: string): Promise<SignedIn> {
  await callApi(`${target.baseUrl}/api/auth/codes`, 'POST', { email });
  const code = await newestCode(target, email);
  return callApi(`${target.baseUrl}/api/auth/sessions`, 'POST', { email, code, countryCode });
}

/** Takes a user through onboarding over the public API, as the app does. Steps already done are skipped. */
export async function signUp(target: SignUpTarget, details: SignUpDetails): Promise<SandboxUser> {
  const { handle, countryCode = 'US', activityPublic = false, deviceKey = createDeviceKey() } = details;
  const email = (details.email ?? `${handle.trim()}@example.com`).toLowerCase();
  const { sessionToken, user } = await signIn(target, email, countryCode);
  const step = (method: string, path: string, body?: object): Promise<Me> =>
    callApi(`${target.baseUrl}/api/me${path}`, method, body, sessionToken);

  let me = user;
  if (me.onboardingStep === 'birth-date') me = await step('PUT', '/birth-date', { birthDate: BIRTH_DATE });
  if (me.onboardingStep === 'handle') me = await step('PATCH', '', { handle, activityPublic });
  if (me.onboardingStep === 'risk') me = await step('PUT', '/risk-notice');
  if (me.onboardingStep === 'wallets') {
    me = await step('POST', '/wallets', { devicePublicKey: deviceKey.publicKey });
  }
  if (!me.wallets) throw new Error(`Onboarding stopped at the ${me.onboardingStep} step.`);
  return { id: me.id, email, handle: me.handle, sessionToken, wallets: me.wallets, deviceKey };
}
