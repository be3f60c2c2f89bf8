import { type Address, getAddress, type Hex, keccak256, parseGwei, slice, toHex } from 'viem';
import { privateKeyToAccount } from 'viem/accounts';

import type { CatalogueEntry } from '@core/catalogue';
import { NETWORKS } from '@core/networks';
import { NATIVE } from '@core/token-id';
import type { EvmNetworkId } from '@core/venues/evm';

export interface SampleToken {
  readonly symbol: string;
  readonly name: string;
  readonly decimals: number;
  /** Its price at genesis. */
  readonly usd: number;
  readonly contract?: 'ResettingToken' | 'TaxedToken' | 'UnsellableToken';
  readonly isTokenizedStock?: boolean;
  readonly pools: readonly SamplePool[];
}

export interface SamplePool {
  readonly against: 'usdc' | 'native';
  readonly fee: number;
  /** The dollars on each side that a full-range pool of this depth would hold. */
  readonly depthUsd: number;
  /** Liquidity only from a quarter to four times the opening price, so a large order fills in part. */
  readonly narrow?: boolean;
}

export interface GasPrices {
  readonly baseFee: bigint;
  readonly tip: bigint;
  readonly dataFeePerByte: bigint;
}

const keyOf = (label: string): Hex => keccak256(toHex(`crypto-social-trading sandbox ${label}`));
export const sampleAddress = (label: string): Address => getAddress(slice(keyOf(label), 0, 20));

/** Anyone can derive these keys, so they must never hold real funds. */
export const SPONSOR_KEY = keyOf('sponsor');
export const OUTSIDE_WALLET = privateKeyToAccount(keyOf('outside wallet'));
export const FEE_ADDRESS = sampleAddress('fees');
export const MARKET_ADDRESS = sampleAddress('market');

export const GAS_PRICES: Readonly<Record<EvmNetworkId, GasPrices>> = {
  ethereum: { baseFee: parseGwei('0.8'), tip: parseGwei('0.1'), dataFeePerByte: 0n },
  base: { baseFee: parseGwei('0.01'), tip: parseGwei('0.001'), dataFeePerByte: parseGwei('0.2') },
  bnb: { baseFee: 0n, tip: parseGwei('0.1'), dataFeePerByte: 0n },
};

/** Dollars per unit. */
export const SAMPLE_RATES = { EUR: 1.08, GBP: 1.27, JPY: 0.0067, CAD: 0.73, AUD: 0.66, CHF: 1.13 } as const;

const usdcPool = (fee: number, depthUsd: number): SamplePool => ({ against: 'usdc', fee, depthUsd });
const nativePool = (fee: number, depthUsd: number): SamplePool => ({ against: 'native', fee, depthUsd });
const DEEP = [usdcPool(3_000, 5e6), nativePool(3_000, 8e6)];
const TWO_HOPS = [nativePool(3_000, 3e6)];
const THIN = [{ ...usdcPool(10_000, 4_000), narrow: true }];

const token = (
  symbol: string,
  name: string,
  decimals: number,
  usd: number,
  pools: readonly SamplePool[],
): SampleToken => ({ symbol, name, decimals, usd, pools });
const tether = (decimals: number): SampleToken => ({
  ...token('USDT', 'Tether USD', decimals, 1, [usdcPool(100, 5e7)]),
  contract: 'ResettingToken',
});
const STOCK = {
  ...token('ACMEx', 'Acme Tokenized Stock', 18, 180, [usdcPool(3_000, 1e6)]),
  isTokenizedStock: true,
};

/** The native token, two deep tokens, then the two-hop, thin, USDT-style and stock ones. */
const LISTED: Readonly<Record<EvmNetworkId, readonly SampleToken[]>> = {
  ethereum: [
    token('ETH', 'Ether', 18, 3_000, [usdcPool(500, 6e7), usdcPool(3_000, 2e7)]),
    token('WBTC', 'Wrapped Bitcoin', 8, 95_000, DEEP),
    token('LINK', 'Chainlink', 18, 18, DEEP),
    token('PEPE', 'Pepe', 18, 0.000_011, TWO_HOPS),
    token('FLOKI', 'Floki', 9, 0.000_14, THIN),
    tether(6),
    STOCK,
  ],
  base: [
    token('ETH', 'Ether', 18, 3_000, [usdcPool(500, 3e7), usdcPool(3_000, 1e7), usdcPool(10_000, 1e6)]),
    token('cbBTC', 'Coinbase Wrapped BTC', 8, 95_000, DEEP),
    token('AERO', 'Aerodrome', 18, 1.2, DEEP),
    token('DEGEN', 'Degen', 18, 0.008, TWO_HOPS),
    token('TOSHI', 'Toshi', 18, 0.000_6, THIN),
    tether(6),
    STOCK,
  ],
  bnb: [
    token('BNB', 'BNB', 18, 650, [usdcPool(500, 2e7), usdcPool(3_000, 5e6)]),
    token('DOGE', 'Dogecoin', 8, 0.22, DEEP),
    token('CAKE', 'PancakeSwap', 18, 2.4, DEEP),
    token('TWT', 'Trust Wallet Token', 18, 1.1, TWO_HOPS),
    token('FLOKI', 'Floki', 9, 0.000_14, THIN),
    tether(18),
    STOCK,
  ],
};

/** On every chain but in no catalogue: one to try adding, and three that adding must refuse. */
const UNLISTED: readonly SampleToken[] = [
  token('NEW', 'Unlisted Sample', 12, 2, [usdcPool(3_000, 1e5)]),
  token('NOPOOL', 'Poolless Sample', 18, 1, []),
  { ...token('TAXED', 'Transfer Fee Sample', 18, 1, [usdcPool(3_000, 1e5)]), contract: 'TaxedToken' },
  { ...token('TRAP', 'Unsellable Sample', 18, 1, [usdcPool(3_000, 1e5)]), contract: 'UnsellableToken' },
];

/** Samples that stand at a real token's address, so that they show its logo. */
const LIVE_ADDRESSES: Readonly<Record<string, Address>> = {
  'ethereum WBTC': '0x2260FAC5E5542a773Aa44fBCfeDf7C193bc2C599',
  'ethereum LINK': '0x514910771AF9Ca656af840dff83E8264EcF986CA',
  'ethereum PEPE': '0x6982508145454Ce325dDbE47a25d4ec3d2311933',
  'ethereum USDT': '0xdAC17F958D2ee523a2206206994597C13D831ec7',
  'base cbBTC': '0xcbB7C0000aB88B473b1f5aFd9ef808440eed33Bf',
  'base DEGEN': '0x4ed4E862860beD51a9570b96d89aF5E1B0Efefed',
  'base TOSHI': '0xAC1Bd2486aAf3B5C0fc3Fd868558b082a531B2B4',
  'bnb CAKE': '0x0E09FaBB73Bd3Ade0a17ECC321fD13a19e81cE82',
  'bnb USDT': '0x55d398326f99059fF775485246999027B3197955',
};

export interface DeployedToken extends SampleToken {
  /** The wrapped token's, for the native one. */
  readonly address: Address;
  readonly entry: CatalogueEntry;
  readonly listed: boolean;
}

/** Every token on a chain: USDC, then `LISTED` in its order, then `UNLISTED`. */
export function sampleTokens(networkId: EvmNetworkId): DeployedToken[] {
  const { usdc, nativeSymbol, wrappedNative } = NETWORKS[networkId];
  const hubs: Record<string, Address> = { USDC: usdc.address, [nativeSymbol]: wrappedNative };
  const usdcName = networkId === 'bnb' ? 'Binance-pegged USD Coin' : 'USD Coin';
  return [token('USDC', usdcName, usdc.decimals, 1, []), ...LISTED[networkId], ...UNLISTED].map((sample) => {
    const { symbol, name, decimals, isTokenizedStock = false } = sample;
    const label = `${networkId} ${symbol}`;
    const address = hubs[symbol] ?? LIVE_ADDRESSES[label] ?? sampleAddress(label);
    const contractAddress = symbol === nativeSymbol ? NATIVE : address;
    const entry = { networkId, contractAddress, symbol, name, decimals, isTokenizedStock, pools: [] };
    return { ...sample, address, entry, listed: !UNLISTED.includes(sample) };
  });
}

/** Only Ethereum carries the feeds. */
export function sampleRateFeeds(networkId: EvmNetworkId): Record<string, Address> {
  const codes = networkId === 'ethereum' ? Object.keys(SAMPLE_RATES) : [];
  return Object.fromEntries(codes.map((code) => [code, sampleAddress(`${code} feed`)]));
}
