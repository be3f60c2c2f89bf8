import { base58 } from '@scure/base';
import { AccountState, getMintEncoder, getTokenEncoder } from '@solana-program/token';
import type { Address } from '@solana/kit';

import { SOLANA_PROGRAMS, SOLANA_VENUES } from '@core/venues/solana';
import { asciiBytes, derivedAddress, tokenAccountOf } from '@core/venues/solana-accounts';
import type { Account } from '@server/chains/solana/accounts';
import { USDC, WRAPPED_SOL, type Asset } from '@server/chains/solana/instructions';
import { AMM_V4_POOL, CPMM_CONFIG, CPMM_POOL, EXTENDED, TOKEN_ACCOUNT } from '@server/chains/solana/layouts';
import { cpmmConfigAddress } from '@server/chains/solana/pools';

import {
  CPMM_TIERS,
  FEE_ADDRESS,
  HOUSE,
  SAMPLE_POOLS,
  SAMPLE_TOKENS,
  sampleAddress,
  SPONSOR_ADDRESS,
  type SamplePool,
  type SampleToken,
} from './samples';

type RentFor = (bytes: number) => bigint;
type Entry = readonly [address: string, account: Account];

const SOL = 1_000_000_000n;
/** JSON-RPC carries lamports as numbers, which stay exact up to about nine million SOL. */
const HOUSE_SOL = 4_000_000n * SOL;
const HOUSE_TOKENS = 10n ** 18n;
const PERMANENT_DELEGATE = 12;
const AMM_V4_SWAP_ONLY = 6n;

/** A run of bytes with these fields written in: addresses, u64s and single bytes. */
function layOut(
  size: number,
  fields: readonly (readonly [offset: number, value: string | bigint | number])[],
): Buffer {
  const data = Buffer.alloc(size);
  for (const [offset, value] of fields) {
    if (typeof value === 'string') data.set(base58.decode(value), offset);
    else if (typeof value === 'bigint') data.writeBigUInt64LE(value, offset);
    else data.writeUInt8(value, offset);
  }
  return data;
}

function owned(program: string, data: Buffer, rentFor: RentFor, extraLamports = 0n): Account {
  return { program, data, lamports: rentFor(data.length) + extraLamports, executable: false };
}

function wallet(lamports: bigint): Account {
  return { program: SOLANA_PROGRAMS.system, data: Buffer.alloc(0), lamports, executable: false };
}

/** `extensions` are Token-2022's, as type and contents. */
export function mintAccount(
  asset: Asset,
  supply: bigint,
  extensions: readonly (readonly [number, Uint8Array])[],
  rentFor: RentFor,
): Account {
  const plain = getMintEncoder().encode({
    mintAuthority: null,
    freezeAuthority: null,
    supply,
    decimals: asset.decimals,
    isInitialized: true,
  });
  if (extensions.length === 0) return owned(asset.tokenProgram, Buffer.from(plain), rentFor);
  const padded = layOut(EXTENDED.extensions, [[EXTENDED.kind, EXTENDED.mintKind]]);
  padded.set(plain);
  const entries = extensions.flatMap(([type, contents]) => [
    Uint8Array.of(type, 0, contents.length, 0),
    contents,
  ]);
  return owned(asset.tokenProgram, Buffer.concat([padded, ...entries]), rentFor);
}

export function tokenAccount(asset: Asset, owner: string, amount: bigint, rentFor: RentFor): Account {
  const isNative = asset.mint === WRAPPED_SOL.mint;
  const data = getTokenEncoder().encode({
    mint: asset.mint as Address,
    owner: owner as Address,
    amount,
    delegate: null,
    state: AccountState.Initialized,
    isNative: isNative ? rentFor(TOKEN_ACCOUNT.size) : null,
    delegatedAmount: 0n,
    closeAuthority: null,
  });
  return owned(asset.tokenProgram, Buffer.from(data), rentFor, isNative ? amount : 0n);
}

function reserveOf(token: SampleToken, pool: SamplePool): bigint {
  return BigInt(Math.round((pool.depthUsd / token.startingPriceUsd) * 10 ** token.decimals));
}

function poolAccounts(pool: SamplePool, rentFor: RentFor): Entry[] {
  const { program, authority } = SOLANA_VENUES[pool.venue];
  const vaultOf = (token: SampleToken): string => sampleAddress(`vault:${pool.address}:${token.symbol}`);
  const eachSide = (offset: number, value: (token: SampleToken) => string) =>
    pool.tokens.map((token, side) => [offset + 32 * side, value(token)] as const);
  const bumpFor = (seed: string): number => derivedAddress(program, [asciiBytes(seed)]).bump;
  const creatorSide = pool.tokens.findIndex(({ mint }) => mint === pool.creatorMint) + 1;

  const state =
    pool.venue === 'cpmm'
      ? layOut(CPMM_POOL.size, [
          [CPMM_POOL.config, cpmmConfigAddress(pool.tier)],
          ...eachSide(CPMM_POOL.vaults, vaultOf),
          ...eachSide(CPMM_POOL.mints, ({ mint }) => mint),
          ...eachSide(CPMM_POOL.tokenPrograms, ({ tokenProgram }) => tokenProgram),
          [CPMM_POOL.observation, sampleAddress(`observation:${pool.address}`)],
          [CPMM_POOL.bump, bumpFor('vault_and_lp_mint_auth_seed')],
          [CPMM_POOL.creatorSide, creatorSide],
          [CPMM_POOL.creatorOn, creatorSide > 0 ? 1 : 0],
        ])
      : layOut(AMM_V4_POOL.size, [
          [AMM_V4_POOL.status, AMM_V4_SWAP_ONLY],
          [AMM_V4_POOL.bump, bumpFor('amm authority')],
          [AMM_V4_POOL.feeNumerator, 25n],
          [AMM_V4_POOL.feeDenominator, 10_000n],
          ...eachSide(AMM_V4_POOL.vaults, vaultOf),
          ...eachSide(AMM_V4_POOL.mints, ({ mint }) => mint),
        ]);
  return [
    [pool.address, owned(program, state, rentFor)],
    ...pool.tokens.map((token): Entry => [
      vaultOf(token),
      tokenAccount(token, authority, reserveOf(token, pool), rentFor),
    ]),
  ];
}

function tokenAccounts(token: SampleToken, rentFor: RentFor): Entry[] {
  const holding = (owner: string, amount: bigint): Entry => [
    tokenAccountOf(owner, token.mint, token.tokenProgram),
    tokenAccount(token, owner, amount, rentFor),
  ];
  if (token.mint === WRAPPED_SOL.mint) {
    return [[token.mint, mintAccount(token, 0n, [], rentFor)], holding(HOUSE.address, HOUSE_SOL)];
  }
  const supply = SAMPLE_POOLS.filter((pool) => pool.tokens.includes(token)).reduce(
    (sum, pool) => sum + reserveOf(token, pool),
    HOUSE_TOKENS,
  );
  const extensions = token.isTokenizedStock
    ? [[PERMANENT_DELEGATE, base58.decode(HOUSE.address)] as const]
    : [];
  return [
    [token.mint, mintAccount(token, supply, extensions, rentFor)],
    holding(HOUSE.address, HOUSE_TOKENS),
    holding(FEE_ADDRESS, 0n),
    ...(token.mint === USDC.mint ? [holding(SPONSOR_ADDRESS, 0n)] : []),
  ];
}

/** The accounts that a new chain starts with. The stand-in programs only swap, so pools are written directly. */
export function genesisAccounts(rentFor: RentFor): Map<string, Account> {
  const configs = CPMM_TIERS.map(({ tradeRate, creatorRate }, index): Entry => {
    const data = layOut(CPMM_CONFIG.size, [
      [CPMM_CONFIG.tradeRate, tradeRate],
      [CPMM_CONFIG.protocolRate, 120_000n],
      [CPMM_CONFIG.fundRate, 40_000n],
      [CPMM_CONFIG.creatorRate, creatorRate],
    ]);
    return [cpmmConfigAddress(index), owned(SOLANA_VENUES.cpmm.program, data, rentFor)];
  });
  return new Map([
    [HOUSE.address, wallet(HOUSE_SOL)],
    [FEE_ADDRESS, wallet(SOL)],
    [SPONSOR_ADDRESS, wallet(100n * SOL)],
    ...configs,
    ...SAMPLE_TOKENS.flatMap((token) => tokenAccounts(token, rentFor)),
    ...SAMPLE_POOLS.flatMap((pool) => poolAccounts(pool, rentFor)),
  ]);
}
