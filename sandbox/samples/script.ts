import type { NetworkId } from '@core/networks';
import type { Stance } from '@core/post-rules';

/** Everything here is sample data: the accounts are not people, and the takes are not advice. */
export const SAMPLE_ACCOUNTS = {
  sample_heron: {
    displayName: 'Patient Heron',
    bio: 'Sample account. Buys the large tokens and waits.',
    activityPublic: true,
  },
  sample_fox: {
    displayName: 'Quick Fox',
    bio: 'Sample account. Trades small tokens, and sells early.',
    activityPublic: true,
  },
  sample_otter: {
    displayName: 'Curious Otter',
    bio: 'Sample account. Tries every network once.',
    activityPublic: true,
  },
  sample_owl: {
    displayName: 'Doubting Owl',
    bio: 'Sample account. Reads the costs, and keeps its buys private.',
    activityPublic: false,
  },
} as const;
export type SampleHandle = keyof typeof SAMPLE_ACCOUNTS;

export type SampleToken = readonly [networkId: NetworkId, symbol: string];

export type SampleStep = { readonly by: SampleHandle } & (
  | { readonly follows: readonly SampleHandle[] }
  | { readonly buys: SampleToken; readonly usdc: string }
  | { readonly sells: SampleToken }
  | { readonly posts: string; readonly about?: SampleToken; readonly stance?: Stance }
);

/** Rounds run in order, and the steps of one round run together. */
export const SAMPLE_ROUNDS: readonly (readonly SampleStep[])[] = [
  [
    { by: 'sample_heron', follows: ['sample_owl', 'sample_otter'] },
    { by: 'sample_fox', follows: ['sample_heron', 'sample_owl'] },
    { by: 'sample_otter', follows: ['sample_heron', 'sample_fox', 'sample_owl'] },
    { by: 'sample_owl', follows: ['sample_heron'] },
    { by: 'sample_heron', buys: ['base', 'ETH'], usdc: '400' },
    { by: 'sample_fox', buys: ['solana', 'BONK'], usdc: '60' },
    { by: 'sample_otter', buys: ['bnb', 'BNB'], usdc: '120' },
  ],
  [
    {
      by: 'sample_fox',
      posts: 'In on BONK for a quick one. If I sell, this post will say so.',
      about: ['solana', 'BONK'],
      stance: 'bullish',
    },
    {
      by: 'sample_otter',
      posts: 'First swap on BNB Chain. No view yet, I only wanted to see what it costs.',
      about: ['bnb', 'BNB'],
      stance: 'neutral',
    },
  ],
  [
    { by: 'sample_fox', sells: ['solana', 'BONK'] },
    { by: 'sample_otter', buys: ['solana', 'JUP'], usdc: '80' },
    {
      by: 'sample_owl',
      posts:
        'A 1% fee going in and 1% coming out. ETH has to rise about 2% before a short trade breaks even, and I doubt it this week.',
      about: ['base', 'ETH'],
      stance: 'bearish',
    },
  ],
  [
    {
      by: 'sample_otter',
      posts: 'Took a small piece of JUP. @sample_owl talked me into reading the minimum received first.',
      about: ['solana', 'JUP'],
      stance: 'bullish',
    },
    {
      by: 'sample_owl',
      posts:
        'Before you copy a take, look under it: did the author hold the token, and have they sold since?',
    },
  ],
  [
    {
      by: 'sample_heron',
      posts: 'Added ETH on Base, where the network cost is small. I plan to leave it alone for a year.',
      about: ['base', 'ETH'],
      stance: 'bullish',
    },
  ],
];
