import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { verifyStamp } from '@core/stamp';

import { SwapScreen } from '@/features/swap/screens/SwapScreen';
import { deviceKey } from '@/integrations/device-key';

import { refusal, serve, showScreen } from './support/screen';
import {
  ACCOUNT,
  approveByScreenReader,
  ETH,
  nudgeSlide,
  OWNER,
  quoteFor,
  slideIsLive,
  STRANGER,
  tradeFor,
} from './support/trading';

async function openSwap(answers = {}, trade = tradeFor(quoteFor({ amountIn: '100' }))) {
  const requests = serve({
    ...ACCOUNT,
    'POST /quotes': (body) => quoteFor(body),
    'POST /trades': trade,
    'GET /trades/*': trade,
    'POST /trades/*/sign': { ...trade, status: 'submitted', revision: 2, signing: null },
    'POST /trades/*/cancel': { ...trade, status: 'cancelled', revision: 2, signing: null },
    ...answers,
  });
  showScreen(<SwapScreen />, { params: { to: ETH.id } });
  fireEvent.changeText(await screen.findByLabelText('Amount of USDC to pay'), '100');
  const sent = (route: string) =>
    requests.filter((request) => request.route === route).map(({ body }) => body);
  return { trade, sent };
}

function drag(points: number) {
  fireEvent(screen.getByTestId('slide'), 'layout', { nativeEvent: { layout: { width: 362 } } });
  const moves = [
    { state: 2, absoluteX: 30 },
    { state: 4, absoluteX: 40 },
    { state: 5, absoluteX: 30 + points },
  ];
  return act(async () => {
    await new Promise(setImmediate);
    fireGestureHandler(getByGestureTestId('slide-drag'), moves);
  });
}

const reachesStatus = () => waitFor(() => expect(router.replace).toHaveBeenCalledWith('/trades/trade-1'));

it('shows every cost, ignores a short drag, and stamps the checked bytes after a whole one', async () => {
  const { trade, sent } = await openSwap();
  await slideIsLive();
  expect(screen.getByTestId('quote-fee')).toHaveTextContent('1.00 USDC');
  expect(screen.getByTestId('quote-network-cost')).toHaveTextContent('0.00001 ETH $0.02');
  expect(screen.getByTestId('quote-minimum')).toHaveTextContent('0.049005 ETH');
  expect(screen.getByText('Not investment advice')).toBeOnTheScreen();

  await drag(200);
  expect(sent('POST /trades')).toEqual([]);
  await drag(300);
  fireEvent.press(await screen.findByTestId('sign'));
  await reachesStatus();

  expect(sent('POST /trades')).toHaveLength(1);
  const [{ stamp }] = sent('POST /trades/trade-1/sign');
  const subject = {
    purpose: 'sign',
    address: OWNER,
    networkId: 'base',
    transactions: trade.signing.transactions,
  } as const;
  expect(verifyStamp(stamp, subject, [deviceKey().publicKey], new Date())).toBe('valid');
});

it('takes two screen-reader steps, then raises the phone’s prompt at once and signs when it passes', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(1);
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true });
  const { sent } = await openSwap();
  await slideIsLive();
  nudgeSlide();
  expect(sent('POST /trades')).toEqual([]);
  nudgeSlide();
  await reachesStatus();
  expect(sent('POST /trades/trade-1/sign')).toHaveLength(1);
});

it('signs nothing when the phone’s prompt is declined, and cancels on Reject', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(1);
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  const { sent } = await openSwap();
  await approveByScreenReader();
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalled());
  fireEvent.press(await screen.findByTestId('reject'));
  await reachesStatus();
  expect(sent('POST /trades/trade-1/cancel')).toEqual([{ reason: 'rejected' }]);
  expect(sent('POST /trades/trade-1/sign')).toEqual([]);
});

it('cancels a transaction that pays the fee to someone else, without showing the sheet', async () => {
  const { sent } = await openSwap({}, tradeFor(quoteFor({ amountIn: '100' }), { feeAddress: STRANGER }));
  await approveByScreenReader();
  await reachesStatus();
  expect(sent('POST /trades/trade-1/cancel')).toEqual([{ reason: 'mismatch' }]);
  expect(screen.queryByTestId('sign')).toBeNull();
});

it('checks renewed bytes again before stamping them', async () => {
  const quote = quoteFor({ amountIn: '100' });
  const aged = tradeFor(quote);
  aged.signing.staleAt = new Date(0).toISOString();
  const { sent } = await openSwap({ 'POST /trades/*/refresh': tradeFor(quote, { minOut: 1n }) }, aged);
  await approveByScreenReader();
  fireEvent.press(await screen.findByTestId('sign'));
  await reachesStatus();
  expect(sent('POST /trades/trade-1/cancel')).toEqual([{ reason: 'mismatch' }]);
  expect(sent('POST /trades/trade-1/sign')).toEqual([]);
});

it('shows a provider outage as an error, and not as a rejection', async () => {
  const outage = () => refusal(503, 'provider_unavailable', 'The wallet provider is not answering.');
  const { sent } = await openSwap({ 'POST /trades/*/sign': outage });
  await approveByScreenReader();
  fireEvent.press(await screen.findByTestId('sign'));
  expect(await screen.findByTestId('sign-error')).toHaveTextContent(/provider is not answering/);
  expect(screen.getByTestId('sign')).toBeEnabled();
  expect(sent('POST /trades/trade-1/cancel')).toEqual([]);
});

it('keeps the slide disabled at 10% price impact until the box is ticked', async () => {
  const { sent } = await openSwap({ 'POST /quotes': (body) => quoteFor(body, { priceImpactBps: 1000 }) });
  const box = await screen.findByTestId('consent');
  expect(screen.getByTestId('slide')).toBeDisabled();
  fireEvent.press(box);
  await approveByScreenReader();
  await screen.findByTestId('sign');
  expect(sent('POST /trades')).toEqual([{ quoteId: 'quote-100', acknowledged: true }]);
});

it('shows the network cost as finely as a small fee, so that the two add up to the total', async () => {
  const costs = { appFeeUsd: '0.068', networkCostUsd: '2.1394', totalCostUsd: '2.2074' };
  await openSwap({ 'POST /quotes': (body) => quoteFor(body, costs) });
  expect(await screen.findByTestId('quote-network-cost')).toHaveTextContent(/\$2\.139$/);
  expect(screen.getByTestId('quote-total')).toHaveTextContent('$2.207');
});
