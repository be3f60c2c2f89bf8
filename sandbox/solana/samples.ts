import { createHash } from 'node:crypto';

import { base58 } from '@scure/base';

import type { CatalogueEntry } from '@core/catalogue';
import { NATIVE } from '@core/token-id';
import { SOL_USDC_POOL, SOLANA_PROGRAMS, type SolanaVenueId } from '@core/venues/solana';
import { USDC, WRAPPED_SOL, type Asset } from '@server/chains/solana/instructions';
import { cpmmConfigAddress, cpmmPoolAddress } from '@server/chains/solana/pools';
import { keypairOf } from '@server/chains/solana/signing';

/** Every sample key and address follows from a label. They guard play money only. */
const sampleSeed = (label: string): Buffer => createHash('sha256').update(`sandbox:${label}`).digest();
export const sampleAddress = (label: string): string => base58.encode(sampleSeed(label));

/** The outside wallet that funds users and moves prices. */
export const HOUSE = keypairOf(sampleSeed('house'));
export const FEE_ADDRESS = keypairOf(sampleSeed('fees')).address;
export const SPONSOR_ADDRESS = keypairOf(sampleSeed('sponsor')).address;
export const SPONSOR_KEY = base58.encode(
  Buffer.concat([sampleSeed('sponsor'), base58.decode(SPONSOR_ADDRESS)]),
);

/** The CPMM's fee tiers, by config index. Rates are per million. */
export const CPMM_TIERS = [
  { tradeRate: 2_500n, creatorRate: 500n },
  { tradeRate: 10_000n, creatorRate: 500n },
] as const;

export interface SampleToken extends Asset {
  readonly symbol: string;
  readonly name: string;
  readonly startingPriceUsd: number;
  readonly isTokenizedStock: boolean;
}

export interface SamplePool {
  readonly address: string;
  readonly venue: SolanaVenueId;
  readonly tokens: readonly [SampleToken, SampleToken];
  /** The value of each side. */
  readonly depthUsd: number;
  readonly tier: number;
  /** The mint that the creator is paid in, if the pool pays one. */
  readonly creatorMint: string | null;
}

function token(
  symbol: string,
  name: string,
  decimals: number,
  startingPriceUsd: number,
  rest: Partial<SampleToken> = {},
): SampleToken {
  const mint = sampleAddress(`mint:${symbol}`);
  return {
    symbol,
    name,
    decimals,
    startingPriceUsd,
    mint,
    tokenProgram: SOLANA_PROGRAMS.token,
    isTokenizedStock: false,
    ...rest,
  };
}

const token2022 = { tokenProgram: SOLANA_PROGRAMS.token2022 };
const usdc = token('USDC', 'USD Coin', 6, 1, USDC);
const sol = token('SOL', 'Solana', 9, 150, WRAPPED_SOL);
const jup = token('JUP', 'Jupiter', 6, 0.8);
const ray = token('RAY', 'Raydium', 6, 2.5);
const wbtc = token('WBTC', 'Wrapped Bitcoin', 8, 95_000);
const bonk = token('BONK', 'Bonk', 5, 0.00002);
const wif = token('WIF', 'dogwifhat', 6, 0.9);
const pump = token('PUMP', 'Pump', 6, 0.004, token2022);
const thin = token('THIN', 'Thin Pool Sample', 2, 0.05);
const stock = token('AAPLx', 'Apple Stock Sample', 8, 230, { ...token2022, isTokenizedStock: true });

export const SAMPLE_TOKENS: readonly SampleToken[] = [
  usdc,
  sol,
  jup,
  ray,
  wbtc,
  bonk,
  wif,
  pump,
  thin,
  stock,
];

function cpmm(
  first: SampleToken,
  second: SampleToken,
  depthUsd: number,
  tier = 0,
  creatorMint: string | null = null,
): SamplePool {
  const address = cpmmPoolAddress(cpmmConfigAddress(tier), [first.mint, second.mint]);
  const inOrder = Buffer.compare(base58.decode(first.mint), base58.decode(second.mint)) < 0;
  return {
    address,
    venue: 'cpmm',
    tokens: inOrder ? [first, second] : [second, first],
    depthUsd,
    tier,
    creatorMint,
  };
}

function ammV4(first: SampleToken, second: SampleToken, depthUsd: number): SamplePool {
  const address = first === sol ? SOL_USDC_POOL : sampleAddress(`pool:${first.symbol}/${second.symbol}`);
  return { address, venue: 'ammV4', tokens: [first, second], depthUsd, tier: 0, creatorMint: null };
}

export const SAMPLE_POOLS: readonly SamplePool[] = [
  ammV4(sol, usdc, 30_000_000),
  cpmm(sol, usdc, 50_000),
  cpmm(jup, usdc, 2_000_000),
  cpmm(jup, usdc, 5_000_000, 1),
  cpmm(jup, sol, 1_000_000),
  ammV4(ray, usdc, 3_000_000),
  ammV4(ray, sol, 2_000_000),
  cpmm(wbtc, usdc, 8_000_000),
  cpmm(bonk, sol, 2_000_000),
  ammV4(wif, sol, 4_000_000),
  cpmm(pump, sol, 1_500_000, 0, sol.mint),
  cpmm(thin, usdc, 1_000, 1),
  cpmm(stock, usdc, 500_000),
];

export const SAMPLE_CATALOGUE: readonly CatalogueEntry[] = SAMPLE_TOKENS.map((sample) => ({
  networkId: 'solana',
  contractAddress: sample === sol ? NATIVE : sample.mint,
  symbol: sample.symbol,
  name: sample.name,
  decimals: sample.decimals,
  isTokenizedStock: sample.isTokenizedStock,
  pools: SAMPLE_POOLS.filter(
    ({ venue, tokens, address }) => venue === 'ammV4' && tokens[0] === sample && address !== SOL_USDC_POOL,
  ).map((pool) => pool.address),
}));

export function sampleOf(entry: CatalogueEntry): SampleToken {
  const sample =
    entry.contractAddress === NATIVE ? sol : SAMPLE_TOKENS.find(({ mint }) => mint === entry.contractAddress);
  if (!sample) throw new Error(`${entry.symbol} is not one of the sandbox's Solana tokens.`);
  return sample;
}
