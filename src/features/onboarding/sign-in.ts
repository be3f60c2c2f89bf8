import type { SignedIn, SignInRequest } from '@core/api/account';

import { enterAccount } from '@/features/account';
import { api } from '@/integrations/api';
import { deviceCountry } from '@/integrations/device-country';

export function requestSignInCode(email: string): Promise<void> {
  return api.post('/auth/codes', { email });
}

/** Once the session starts, the route guard leads on to onboarding or into the app. */
export async function signInWithCode(email: string, code: string): Promise<void> {
  const request: SignInRequest = { email, code, countryCode: deviceCountry() };
  const { sessionToken, user } = await api.post<SignedIn>('/auth/sessions', request);
  enterAccount(sessionToken, user);
}
