import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ENDINGS } from '@core/trade-states';

import { TradeStatusScreen } from '@/features/trade-status/screens/TradeStatusScreen';
import { StuckWithdrawalScreen } from '@/features/withdraw/screens/StuckWithdrawalScreen';
import { queryClient } from '@/integrations/query-client';

import { refusal, serve, showScreen } from './support/screen';
import { ACCOUNT, approveByScreenReader, quoteFor, STRANGER, tradeFor, USDC } from './support/trading';

const withdrawal = (changes = {}) =>
  quoteFor({ amountIn: '20' }, { purpose: 'withdraw', toToken: USDC, destination: STRANGER, ...changes });
const STUCK = {
  ...tradeFor(withdrawal()),
  id: 'stuck',
  kind: 'withdraw',
  purpose: 'withdraw',
  toToken: USDC,
  destination: STRANGER,
  status: 'failed',
  mayStillComplete: true,
  error: 'It may still complete.',
  signing: null,
};

function replace(action: string, quote) {
  const trade = tradeFor(quote);
  const requests = serve({
    ...ACCOUNT,
    'GET /trades/stuck': STUCK,
    'POST /trades/stuck/replacement-quotes': quote,
    'POST /trades': trade,
    'GET /trades/trade-1': trade,
    'POST /trades/trade-1/cancel': { ...trade, status: 'cancelled', revision: 2, signing: null },
  });
  showScreen(<StuckWithdrawalScreen />, { params: { id: 'stuck', action } });
  return requests;
}

it('offers a retry or a cancellation, and reads Checking rather than Failed while the server is away', async () => {
  serve({ ...ACCOUNT, 'GET /trades/stuck': STUCK });
  showScreen(<TradeStatusScreen />, { params: { id: 'stuck' } });
  expect(await screen.findByTestId('trade-status')).toHaveTextContent('Failed');
  expect(screen.queryByTestId('new-quote')).toBeNull();
  expect(screen.getByTestId('cancel-withdrawal')).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('retry-withdrawal'));
  expect(router.replace).toHaveBeenCalledWith({
    pathname: '/stuck-withdrawal',
    params: { id: 'stuck', action: 'retry' },
  });

  serve({ ...ACCOUNT, 'GET /trades/stuck': () => refusal(503, 'unavailable', 'The server is restarting.') });
  void queryClient.invalidateQueries();
  await waitFor(() => expect(screen.getByTestId('trade-status')).toHaveTextContent('Checking'));
});

it('neither says that the USDC stayed nor offers to send it again once another attempt has landed', async () => {
  const replaced = { ...STUCK, mayStillComplete: false, wasReplaced: true, error: ENDINGS.replaced };
  serve({ ...ACCOUNT, 'GET /trades/stuck': replaced });
  showScreen(<TradeStatusScreen />, { params: { id: 'stuck' } });
  const reason = await screen.findByTestId('trade-reason');
  expect(reason).toHaveTextContent(/may have moved the 20.00 USDC/);
  expect(reason).not.toHaveTextContent(/stayed/);
  expect(screen.queryByTestId('new-quote')).toBeNull();
  fireEvent.press(screen.getByTestId('check-wallet'));
  expect(router.replace).toHaveBeenCalledWith('/wallet');
});

it.each([
  ['retry', withdrawal(), /Send20.00 USDC/],
  ['cancel', withdrawal({ purpose: 'cancel' }), /No USDC moves/],
])('shows what a %s does before it is signed', async (action, quote, decoded) => {
  replace(action, quote);
  await approveByScreenReader();
  expect(await screen.findByTestId('decoded')).toHaveTextContent(decoded);
});

it('refuses a retry that would send more than the first attempt', async () => {
  const requests = replace('retry', withdrawal({ amountIn: '21' }));
  await approveByScreenReader();
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/trades/trade-1'));
  expect(requests).toContainEqual({ route: 'POST /trades/trade-1/cancel', body: { reason: 'mismatch' } });
});
