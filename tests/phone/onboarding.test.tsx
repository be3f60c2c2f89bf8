import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { SignInScreen } from '@/features/onboarding/screens/SignInScreen';
import { deviceKey } from '@/integrations/device-key';
import { useSession } from '@/integrations/session';

import { refusal, serve, showScreen } from './support/screen';

const CONFIG = { 'GET /config': { sandbox: null, networks: [] } };
const WALLETS = { evm: `0x${'1'.repeat(40)}`, solana: '2'.repeat(44) };
const at = (onboardingStep, wallets = null) => ({
  email: 'ada@example.com',
  regionAllowed: true,
  onboardingStep,
  wallets,
});
const writes = (requests) => requests.filter(({ route }) => !route.startsWith('GET'));

async function submit(testId: string, text: string) {
  fireEvent.changeText(await screen.findByTestId(testId), text);
  fireEvent.press(screen.getByTestId('continue'));
}

it("signs in with a pasted code and the phone's country", async () => {
  const requests = serve({
    ...CONFIG,
    'POST /auth/codes': null,
    'POST /auth/sessions': ({ code }) =>
      code === '654321'
        ? { sessionToken: 'new-token', user: at('birth-date') }
        : refusal(400, 'code_wrong', 'That code is not right.'),
  });
  showScreen(<SignInScreen />, { signedIn: false });
  await submit('email', ' Ada@Example.com ');
  fireEvent.changeText(await screen.findByTestId('code'), '111111');
  await screen.findByText('That code is not right.');
  fireEvent.changeText(screen.getByTestId('code'), '654 321');

  await waitFor(() => expect(useSession.getState().token).toBe('new-token'));
  expect(writes(requests).at(-1).body).toEqual({
    email: 'ada@example.com',
    code: '654321',
    countryCode: 'US',
  });
});

it('goes from the birth date to both addresses, with buys private and this device enrolled', async () => {
  const requests = serve({
    ...CONFIG,
    'GET /me': at('birth-date'),
    'PUT /me/birth-date': at('handle'),
    'PATCH /me': at('risk'),
    'PUT /me/risk-notice': at('wallets'),
    'POST /me/wallets': at('done', WALLETS),
  });
  showScreen(<OnboardingScreen />);
  fireEvent.changeText(await screen.findByTestId('birth-date'), '19900115');
  expect(screen.getByTestId('birth-date-echo')).toHaveTextContent('Born on 15 January 1990');
  fireEvent.press(screen.getByTestId('continue'));
  await submit('handle', 'Ada');
  fireEvent.press(await screen.findByTestId('risk-accept'));

  expect(await screen.findByTestId('address-evm')).toHaveTextContent(new RegExp(WALLETS.evm));
  expect(screen.getByTestId('address-solana')).toHaveTextContent(new RegExp(WALLETS.solana));
  expect(writes(requests).map(({ body }) => body)).toEqual([
    { birthDate: '1990-01-15' },
    { handle: 'ada', activityPublic: false },
    null,
    { devicePublicKey: deviceKey().publicKey },
  ]);
});
