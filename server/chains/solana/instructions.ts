import {
  getSetComputeUnitLimitInstruction,
  getSetComputeUnitPriceInstruction,
} from '@solana-program/compute-budget';
import { getCreateAccountWithSeedInstruction, getTransferSolInstruction } from '@solana-program/system';
import {
  getCloseAccountInstruction,
  getCreateAssociatedTokenIdempotentInstruction,
  getInitializeAccount3Instruction,
  getTransferCheckedInstruction,
} from '@solana-program/token';
import { AccountRole, createNoopSigner, getU64Encoder, type Address, type Instruction } from '@solana/kit';

import { NETWORKS } from '@core/networks';
import { SOLANA_PROGRAMS, SOLANA_VENUES } from '@core/venues/solana';
import { TOKEN_ACCOUNT_BYTES } from '@core/venues/solana-costs';

import { otherSide, type Side } from './curve';
import type { Pool } from './pools';

/** A mint, with what its instructions need to know of it. */
export interface Asset {
  readonly mint: string;
  readonly tokenProgram: string;
  readonly decimals: number;
}

/** An associated token account, and what it is derived from. */
export interface Holding {
  readonly address: string;
  readonly owner: string;
  readonly mint: string;
  readonly tokenProgram: string;
}

const { usdc, wrappedNative, nativeDecimals } = NETWORKS.solana;
export const USDC: Asset = {
  mint: usdc.address,
  tokenProgram: SOLANA_PROGRAMS.token,
  decimals: usdc.decimals,
};
export const WRAPPED_SOL: Asset = {
  mint: wrappedNative,
  tokenProgram: SOLANA_PROGRAMS.token,
  decimals: nativeDecimals,
};

const at = (address: string): Address => address as Address;
const signer = (address: string) => ({ address: at(address), role: AccountRole.READONLY_SIGNER });
const writable = (address: string) => ({ address: at(address), role: AccountRole.WRITABLE });
const readOnly = (address: string) => ({ address: at(address), role: AccountRole.READONLY });

export function computeBudget(units: number, microLamports: bigint): Instruction[] {
  return [getSetComputeUnitLimitInstruction({ units }), getSetComputeUnitPriceInstruction({ microLamports })];
}

export function sendSol(from: string, to: string, amount: bigint): Instruction {
  return getTransferSolInstruction({ source: createNoopSigner(at(from)), destination: at(to), amount });
}

export function sendTokens(
  asset: Asset,
  owner: string,
  source: string,
  destination: string,
  amount: bigint,
): Instruction {
  const instruction = getTransferCheckedInstruction(
    {
      source: at(source),
      mint: at(asset.mint),
      destination: at(destination),
      authority: at(owner),
      amount,
      decimals: asset.decimals,
    },
    { programAddress: at(asset.tokenProgram) },
  );
  return { ...instruction, accounts: [...instruction.accounts.slice(0, 3), signer(owner)] };
}

/** Does nothing, and costs nothing, if the account has been opened meanwhile. */
export function openHolding(payer: string, holding: Holding): Instruction {
  return getCreateAssociatedTokenIdempotentInstruction({
    payer: createNoopSigner(at(payer)),
    ata: at(holding.address),
    owner: at(holding.owner),
    mint: at(holding.mint),
    tokenProgram: at(holding.tokenProgram),
  });
}

/** Whatever `lamports` holds beyond the rent becomes wrapped SOL. */
export function openWrapping(
  payer: string,
  owner: string,
  account: string,
  seed: string,
  lamports: bigint,
): Instruction[] {
  return [
    getCreateAccountWithSeedInstruction({
      payer: createNoopSigner(at(payer)),
      newAccount: at(account),
      baseAccount: createNoopSigner(at(owner)),
      base: at(owner),
      seed,
      amount: lamports,
      space: TOKEN_ACCOUNT_BYTES,
      programAddress: at(SOLANA_PROGRAMS.token),
    }),
    getInitializeAccount3Instruction({ account: at(account), mint: at(WRAPPED_SOL.mint), owner: at(owner) }),
  ];
}

export function closeWrapping(owner: string, account: string): Instruction {
  return getCloseAccountInstruction({ account: at(account), destination: at(owner), owner: at(owner) });
}

export interface PoolSwap {
  readonly pool: Pool;
  readonly sideIn: Side;
  readonly owner: string;
  readonly source: string;
  readonly destination: string;
  readonly amountIn: bigint;
  readonly minOut: bigint;
}

export function swapInPool({
  pool,
  sideIn,
  owner,
  source,
  destination,
  amountIn,
  minOut,
}: PoolSwap): Instruction {
  const { program, authority, swapTag } = SOLANA_VENUES[pool.venue];
  const inThenOut = (pair: Pool['mints']): string[] => [pair[sideIn], pair[otherSide(sideIn)]];
  const accounts =
    pool.venue === 'cpmm'
      ? [
          signer(owner),
          ...[authority, pool.config].map(readOnly),
          ...[pool.address, source, destination, ...inThenOut(pool.vaults)].map(writable),
          ...[...inThenOut(pool.tokenPrograms), ...inThenOut(pool.mints)].map(readOnly),
          writable(pool.observation),
        ]
      : [
          readOnly(SOLANA_PROGRAMS.token),
          writable(pool.address),
          readOnly(authority),
          ...[...pool.vaults, source, destination].map(writable),
          signer(owner),
        ];
  const u64 = getU64Encoder();
  return {
    programAddress: at(program),
    accounts,
    data: Uint8Array.of(...swapTag, ...u64.encode(amountIn), ...u64.encode(minOut)),
  };
}
