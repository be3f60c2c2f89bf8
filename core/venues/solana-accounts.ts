import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base58 } from '@scure/base';
import { isOffCurveAddress, type Address } from '@solana/addresses';

import { SOLANA_PROGRAMS } from './solana';

/** Without `TextEncoder`, which Hermes did not always have. */
export function asciiBytes(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

const DERIVED_MARKER = asciiBytes('ProgramDerivedAddress');

/** Solana's own library does this through `crypto.subtle`, which a phone lacks. */
export function derivedAddress(
  program: string,
  seeds: readonly Uint8Array[],
): { address: string; bump: number } {
  const suffix = concatBytes(base58.decode(program), DERIVED_MARKER);
  for (let bump = 255; bump > 0; bump--) {
    const address = base58.encode(sha256(concatBytes(...seeds, Uint8Array.of(bump), suffix)));
    if (isOffCurveAddress(address as Address)) return { address, bump };
  }
  throw new Error('These seeds derive no address.');
}

/** The owner's associated token account: the one that wallets and exchanges send to. */
export function tokenAccountOf(
  owner: string,
  mint: string,
  tokenProgram: string = SOLANA_PROGRAMS.token,
): string {
  const seeds = [owner, tokenProgram, mint].map((address) => base58.decode(address));
  return derivedAddress(SOLANA_PROGRAMS.associatedToken, seeds).address;
}

/** The temporary wrapped-SOL account for a seed. Only the owner's signature can create it. */
export function wrappingAccountOf(owner: string, seed: Uint8Array): string {
  return base58.encode(sha256(concatBytes(base58.decode(owner), seed, base58.decode(SOLANA_PROGRAMS.token))));
}
