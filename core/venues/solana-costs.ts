import { divideUp } from '../money';
import { SOLANA_PROGRAMS } from './solana';

const LAMPORTS_PER_SIGNATURE = 5_000n;
const MICRO = 1_000_000n;

export const TOKEN_ACCOUNT_BYTES = 165;

/** Solana's original rent. It has only been lowered since, so it bounds the cost without asking a node. */
const HIGHEST_RENT_PER_BYTE = 6_960n;
const ACCOUNT_OVERHEAD_BYTES = 128;
/** A Token-2022 account is 170 bytes, and a little more under some mints. */
const LARGEST_TOKEN_2022_BYTES = 182;

/** Charged in full whether the transaction succeeds or not, and however few units it uses. */
export function transactionFee(signatures: number, unitLimit: number, microLamportsPerUnit: bigint): bigint {
  return (
    BigInt(signatures) * LAMPORTS_PER_SIGNATURE + divideUp(BigInt(unitLimit) * microLamportsPerUnit, MICRO)
  );
}

/** The most that opening a token account can lock up. */
export function rentCeiling(tokenProgram: string): bigint {
  const bytes = tokenProgram === SOLANA_PROGRAMS.token ? TOKEN_ACCOUNT_BYTES : LARGEST_TOKEN_2022_BYTES;
  return BigInt(ACCOUNT_OVERHEAD_BYTES + bytes) * HIGHEST_RENT_PER_BYTE;
}
