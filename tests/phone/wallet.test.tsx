import { fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { Share } from 'react-native';

import { useWalletSync } from '@/features/wallet';
import { ReceiveScreen } from '@/features/wallet/screens/ReceiveScreen';
import { useServerEvent } from '@/integrations/socket';

import { serve, showScreen } from './support/screen';
import { ACCOUNT, OWNER, USDC } from './support/trading';

jest.mock('@/integrations/socket');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

it("offers notifications on Receive, and shares the bare address through the phone's sheet", async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status: 'undetermined' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  serve(ACCOUNT);
  showScreen(<ReceiveScreen />, { params: { network: 'base' } });
  await screen.findByText('250.00 USDC');
  fireEvent.press(screen.getByTestId('receive-share'));
  expect(share).toHaveBeenCalledWith({ message: OWNER });
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('raises one local notification for a deposit that is announced twice, then marks it seen', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: true });
  const requests = serve({ 'POST /deposits/notices/seen': null });
  renderHook(useWalletSync);
  const [, announce] = jest.mocked(useServerEvent).mock.calls.find(([type]) => type === 'deposit.confirmed');
  const trade = { id: 'deposit-1', networkId: 'base', amountIn: '5', amountOut: '5', toToken: USDC };
  announce({ trade });
  announce({ trade });

  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  expect(jest.mocked(scheduleNotificationAsync).mock.calls[0][0].content.body).toBe(
    'Received 5.00 USDC on Base',
  );
  expect(requests.map(({ body }) => body)).toEqual([{ tradeIds: ['deposit-1'] }]);
});
