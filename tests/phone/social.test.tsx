import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { NewPostScreen } from '@/features/posts/screens/NewPostScreen';
import { EditProfileScreen } from '@/features/profiles/screens/EditProfileScreen';
import { OwnProfileScreen } from '@/features/profiles/screens/OwnProfileScreen';

import { refusal, serve, showScreen } from './support/screen';
import { ACCOUNT, ETH } from './support/trading';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: () => undefined }));

const ID = '7b0c1c1e-52a4-4c0b-9a57-0d6f4f7f2a11';
const ADA = {
  ...{ id: ID, handle: 'ada', displayName: 'Ada', bio: '', avatarUrl: null, isSample: false },
  ...{ followerCount: 1, followingCount: 2, postCount: 0, shareUrl: `https://server.test/p/${ID}` },
};
const SIGNED_IN = {
  ...ACCOUNT,
  'GET /me': { ...ACCOUNT['GET /me'], ...ADA },
  'GET /users': { items: [ADA], next: null },
  'GET /users/*': ADA,
  'GET /users/*/posts': { items: [], next: null },
};

const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Your take'), text);

describe('New post', () => {
  it('counts a family emoji as one character', async () => {
    serve(SIGNED_IN);
    showScreen(<NewPostScreen />);
    type('👨‍👩‍👧‍👦'.repeat(501));
    expect(await screen.findByText(/this has 501/)).toBeOnTheScreen();
    expect(screen.getByTestId('publish')).toBeDisabled();
    type('👨‍👩‍👧‍👦'.repeat(500));
    await waitFor(() => expect(screen.getByTestId('publish')).toBeEnabled());
  });

  it('keeps the text after a failure, and retries with the token, the stance and the same key', async () => {
    const answers = [refusal(503, 'unavailable', 'The server is busy.'), {}];
    const requests = serve({ ...SIGNED_IN, 'POST /posts': () => answers.shift() });
    showScreen(<NewPostScreen />, { params: { token: ETH.id } });
    type('Ask @a');
    fireEvent.press(await screen.findByTestId('mention-suggestion'));
    fireEvent.press(screen.getByTestId('stance-bearish'));
    fireEvent.press(screen.getByTestId('publish'));
    expect(await screen.findByTestId('post-failure')).toHaveTextContent(
      'The server is busy. Your text is kept.',
    );
    fireEvent.press(screen.getByTestId('publish'));
    await waitFor(() => expect(router.back).toHaveBeenCalled());

    const sent = { route: 'POST /posts', body: { text: 'Ask @ada ', tokenId: ETH.id, stance: 'bearish' } };
    expect(requests.filter(({ route }) => route === sent.route)).toEqual([sent, sent]);
    const keys = jest.mocked(fetch).mock.calls.flatMap(([, init]) => init.headers['Idempotency-Key'] ?? []);
    expect(keys).toEqual([keys[0], keys[0]]);
  });

  it('asks before leaving a draft', async () => {
    serve(SIGNED_IN);
    showScreen(<NewPostScreen />);
    type('Half a thought');
    fireEvent.press(screen.getByTestId('back'));
    const discard = await screen.findByTestId('discard-draft');
    expect(router.back).not.toHaveBeenCalled();
    fireEvent.press(discard);
    await waitFor(() => expect(router.back).toHaveBeenCalled());
  });
});

describe('Share profile', () => {
  it('opens the system’s sheet with the link, and copies it where there is no sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
    serve(SIGNED_IN);
    showScreen(<OwnProfileScreen />);
    fireEvent.press(await screen.findByTestId('share-profile'));
    expect(share).toHaveBeenCalledWith({ message: ADA.shareUrl });

    share.mockRejectedValueOnce(new Error('No share sheet'));
    fireEvent.press(screen.getByTestId('share-profile'));
    expect(await screen.findByText('Profile link copied')).toBeOnTheScreen();
    expect(jest.mocked(setStringAsync).mock.calls).toEqual([[ADA.shareUrl]]);
  });

  it('shows a QR card of the same link', async () => {
    serve(SIGNED_IN);
    showScreen(<OwnProfileScreen />);
    fireEvent.press(await screen.findByTestId('show-qr'));
    expect(await screen.findByLabelText(`QR code for ${ADA.shareUrl}`)).toBeOnTheScreen();
  });
});

it('uploads the file that the phone’s photo picker names', async () => {
  const assets = [{ uri: 'file:///photo', mimeType: 'image/png', width: 1, height: 1 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  const requests = serve({ ...SIGNED_IN, 'GET file:///photo': new Response('pixels'), 'PUT /me/avatar': {} });
  showScreen(<EditProfileScreen />);
  fireEvent.press(await screen.findByTestId('choose-photo'));
  await screen.findByText('Photo saved');
  const { body } = requests.find(({ route }) => route === 'PUT /me/avatar');
  expect([body.type, await body.text()]).toEqual(['image/png', 'pixels']);
});
