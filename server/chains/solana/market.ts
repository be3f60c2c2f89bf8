import { LRUCache } from 'lru-cache';

import type { CatalogueEntry, ListedToken } from '@core/catalogue';
import { USD_DECIMALS } from '@core/money';
import { NATIVE } from '@core/token-id';
import { SOL_USDC_POOL, TOKEN_PROGRAMS } from '@core/venues/solana';
import { tokenAccountOf } from '@core/venues/solana-accounts';

import { readTokenAccount } from './accounts';
import { otherSide } from './curve';
import { USDC, WRAPPED_SOL } from './instructions';
import {
  cpmmConfigAddress,
  cpmmPoolAddress,
  curveAccounts,
  readCurve,
  readPool,
  sideOf,
  type Pool,
} from './pools';
import { CONFIRMED, readAccounts, toAccount, type InContext, type Rpc, type WireAccount } from './rpc';

/** The CPMM fee tiers whose pools are looked for. Pools under other configs are pinned in the catalogue. */
const CPMM_CONFIGS = [0, 1, 2, 3].map(cpmmConfigAddress);
/** How soon a new pool is noticed. */
const DISCOVERY_MS = 10 * 60_000;
const MAX_CACHED_TOKENS = 50_000;
const TOKENS_A_READ = 12;

export const HUBS: readonly string[] = [WRAPPED_SOL.mint, USDC.mint];

type Pooled = Pick<CatalogueEntry, 'contractAddress' | 'pools'>;
/** The pools that pair these tokens with SOL or USDC. */
export type PoolFinder = (tokens: readonly Pooled[]) => Promise<Pool[]>;

export const mintOf = (contractAddress: string): string =>
  contractAddress === NATIVE ? WRAPPED_SOL.mint : contractAddress;
export const NATIVE_POOLS: Pooled = { contractAddress: NATIVE, pools: [] };

export function createPoolFinder(rpc: Rpc): PoolFinder {
  const known = new LRUCache<string, Pool[]>({ max: MAX_CACHED_TOKENS, ttl: DISCOVERY_MS });
  const keyOf = ({ contractAddress, pools }: Pooled): string => [contractAddress, ...pools].join();

  function candidates({ contractAddress, pools }: Pooled): string[] {
    const mint = mintOf(contractAddress);
    const derived = HUBS.flatMap((hub) =>
      hub === mint ? [] : CPMM_CONFIGS.map((config) => cpmmPoolAddress(config, [mint, hub])),
    );
    return [...pools, ...derived, ...(HUBS.includes(mint) ? [SOL_USDC_POOL] : [])];
  }

  return async (tokens) => {
    const found = tokens.flatMap((token) => known.get(keyOf(token)) ?? []);
    const unknown = tokens.filter((token) => !known.has(keyOf(token)));
    for (let start = 0; start < unknown.length; start += TOKENS_A_READ) {
      const chunk = unknown
        .slice(start, start + TOKENS_A_READ)
        .map((token) => ({ token, addresses: candidates(token) }));
      const accounts = await readAccounts(
        rpc,
        chunk.flatMap(({ addresses }) => addresses),
      );
      for (const { token, addresses } of chunk) {
        const mint = mintOf(token.contractAddress);
        const pools = addresses
          .flatMap((address) => readPool(address, accounts.get(address)) ?? [])
          .filter(
            ({ mints }) =>
              mints.includes(mint) && mints.some((other) => other !== mint && HUBS.includes(other)),
          );
        known.set(keyOf(token), pools);
        found.push(...pools);
      }
    }
    return [...new Map(found.map((pool) => [pool.address, pool])).values()];
  };
}

/** Only associated token accounts count, since those are what a trade spends. */
export async function readBalances(
  rpc: Rpc,
  owner: string,
  tokens: readonly ListedToken[],
): Promise<Map<string, bigint>> {
  type Listing = InContext<{ pubkey: string; account: WireAccount }[]>;
  const [lamports, ...listings] = await Promise.all([
    rpc<InContext<number>>('getBalance', owner, CONFIRMED),
    ...TOKEN_PROGRAMS.map((programId) =>
      rpc<Listing>('getTokenAccountsByOwner', owner, { programId }, { encoding: 'base64', ...CONFIRMED }),
    ),
  ]);
  const held = new Map([[NATIVE, BigInt(lamports.value)]]);
  const listed = new Set(tokens.map(({ contractAddress }) => contractAddress));
  for (const { pubkey, account } of listings.flatMap(({ value }) => value)) {
    const holding = readTokenAccount(toAccount(account));
    if (
      holding &&
      listed.has(holding.mint) &&
      pubkey === tokenAccountOf(owner, holding.mint, account.owner)
    ) {
      held.set(holding.mint, holding.amount);
    }
  }
  return new Map(tokens.map(({ id, contractAddress }) => [id, held.get(contractAddress) ?? 0n]));
}

/** Each token's price comes from its deepest pool against USDC or SOL. */
export async function readPrices(
  rpc: Rpc,
  findPools: PoolFinder,
  tokens: readonly ListedToken[],
): Promise<Map<string, bigint>> {
  const pools = await findPools([NATIVE_POOLS, ...tokens]);
  const accounts = await readAccounts(rpc, pools.flatMap(curveAccounts));
  const units = new Map([USDC, WRAPPED_SOL].map(({ mint, decimals }) => [mint, 10n ** BigInt(decimals)]));
  for (const { contractAddress, decimals } of tokens)
    units.set(mintOf(contractAddress), 10n ** BigInt(decimals));

  const best = new Map([[USDC.mint, { price: 10n ** BigInt(USD_DECIMALS), depth: 0n }]]);
  // Pools against USDC come first, so SOL's price is known when the pools against it are reached.
  for (const hub of [USDC.mint, WRAPPED_SOL.mint]) {
    for (const pool of pools.filter(({ mints }) => mints.includes(hub))) {
      const side = sideOf(pool, hub);
      const [mint, curve, hubPrice] = [
        pool.mints[otherSide(side)],
        readCurve(pool, accounts),
        best.get(hub)?.price,
      ];
      if (!curve || !hubPrice || mint === USDC.mint) continue;
      const depth = (curve.reserves[side] * hubPrice) / (units.get(hub) ?? 1n);
      const price = (depth * (units.get(mint) ?? 0n)) / curve.reserves[otherSide(side)];
      if (price > 0n && depth > (best.get(mint)?.depth ?? 0n)) best.set(mint, { price, depth });
    }
  }
  return new Map(
    tokens.flatMap(({ id, contractAddress }) => {
      const found = best.get(mintOf(contractAddress));
      return found ? [[id, found.price]] : [];
    }),
  );
}
