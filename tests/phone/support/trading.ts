import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { serializeTransaction } from 'viem/utils';

import { intentOf } from '@core/checks/quote-intent';
import { fromDecimal, minimumOut, splitFee, toDecimal } from '@core/money';
import { NETWORKS } from '@core/networks';
import { EVM_VENUES } from '@core/venues/evm';
import { encodePath, swapData, tokenCall } from '@core/venues/evm-calls';

export const OWNER = '0x1111111111111111111111111111111111111111';
export const STRANGER = '0x3333333333333333333333333333333333333333';
const { usdc, wrappedNative, chainId } = NETWORKS.base;

const token = (contractAddress, symbol, decimals, priceUsd) => ({
  id: `base:${contractAddress}`,
  networkId: 'base',
  contractAddress,
  symbol,
  name: symbol,
  decimals,
  priceUsd,
  logoUrl: null,
  change24h: null,
  isTokenizedStock: false,
});
export const USDC = token(usdc.address, 'USDC', 6, '1');
export const ETH = token('native', 'ETH', 18, '2000');
const inSeconds = (seconds: number) => new Date(Date.now() + seconds * 1000).toISOString();

/** A funded user on Base whose device is enrolled. */
export const ACCOUNT = {
  'GET /config': { sandbox: null, networks: [] },
  'GET /me': {
    status: 'active',
    regionAllowed: true,
    fiatCurrency: 'USD',
    onboardingStep: 'done',
    wallets: { evm: OWNER },
  },
  'GET /me/devices/*': { enrolled: true },
  'GET /trades': { items: [], next: null },
  'GET /tokens/*': (_, path) => (path.endsWith('native') ? ETH : USDC),
  'GET /balances': {
    networks: [
      {
        networkId: 'base',
        available: true,
        holdings: [USDC, ETH].map((held) => ({ token: held, amount: '250', spendable: '250' })),
      },
    ],
  },
};

/** USDC for ETH at 2,000. */
export function quoteFor({ amountIn, slippageBps = 100 }, changes = {}) {
  const { fee, swapped } = splitFee(fromDecimal(amountIn, 6));
  const out = (swapped * 10n ** 12n) / 2000n;
  return {
    id: `quote-${amountIn}`,
    purpose: 'swap',
    networkId: 'base',
    fromToken: USDC,
    toToken: ETH,
    amountIn,
    slippageBps,
    expectedOut: toDecimal(out, 18),
    minOut: toDecimal(minimumOut(out, slippageBps), 18),
    rate: '0.0005',
    appFee: toDecimal(fee, 6),
    feeAddress: '0x2222222222222222222222222222222222222222',
    priceImpactBps: 3,
    route: [],
    networkCost: '0.00001',
    maxNetworkCost: '0.001',
    networkCostUsd: '0.02',
    totalCostUsd: '1.02',
    sellBack: null,
    leftover: null,
    sponsorship: null,
    destination: null,
    caution: null,
    shortfall: null,
    blockedByTradeId: null,
    createdAt: inSeconds(0),
    expiresAt: inSeconds(30),
    ...changes,
  };
}

function callOf(intent) {
  if (intent.kind === 'cancel') return { to: OWNER };
  if (intent.kind === 'withdraw')
    return { to: usdc.address, data: tokenCall('transfer', intent.destination, intent.amount) };
  const path = encodePath(usdc.address, [{ fee: 500, tokenOut: wrappedNative }]);
  return {
    to: EVM_VENUES.base.router,
    data: swapData(intent, path, BigInt(Math.floor(Date.now() / 1000) + 240)),
  };
}

/** The pending trade for a quote, with real unsigned bytes. `tampering` alters what they do. */
export function tradeFor(quote, tampering = {}) {
  const call = callOf({ ...intentOf(quote, OWNER), ...tampering });
  const bytes = serializeTransaction({ ...call, chainId, nonce: 0, gas: 300_000n, maxFeePerGas: 10n ** 8n });
  return {
    id: 'trade-1',
    kind: 'swap',
    purpose: 'swap',
    networkId: 'base',
    status: 'pending_signature',
    revision: 1,
    fromToken: USDC,
    toToken: ETH,
    amountIn: quote.amountIn,
    createdAt: inSeconds(0),
    signing: { transactions: [bytes], staleAt: null, expiresAt: inSeconds(60) },
  };
}

export const slideIsLive = () => waitFor(() => expect(screen.getByTestId('slide')).toBeEnabled());

/** One swipe up with a screen reader. */
export const nudgeSlide = () =>
  fireEvent(screen.getByTestId('slide'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

export async function approveByScreenReader() {
  await slideIsLive();
  nudgeSlide();
  nudgeSlide();
}
