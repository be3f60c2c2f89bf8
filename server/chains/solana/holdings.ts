import { LRUCache } from 'lru-cache';

import { tokenAccountOf } from '@core/venues/solana-accounts';

import type { Asset, Holding } from './instructions';

const REMEMBERED_ADDRESSES = 150_000;

/** Deriving one takes several hashes and curve checks, and the same ones are asked for again and again. */
const derived = new LRUCache<string, string>({ max: REMEMBERED_ADDRESSES });

export function holdingOf(
  owner: string,
  { mint, tokenProgram }: Pick<Asset, 'mint' | 'tokenProgram'>,
): Holding {
  const key = `${owner}:${mint}:${tokenProgram}`;
  const address = derived.get(key) ?? tokenAccountOf(owner, mint, tokenProgram);
  derived.set(key, address);
  return { address, owner, mint, tokenProgram };
}
