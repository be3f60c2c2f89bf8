import { ed25519 } from '@noble/curves/ed25519.js';
import { base58 } from '@scure/base';
import {
  appendTransactionMessageInstructions,
  compileTransaction,
  createTransactionMessage,
  pipe,
  setTransactionMessageFeePayer,
  setTransactionMessageLifetimeUsingBlockhash,
  type Address,
  type Blockhash,
  type Instruction,
  type SignatureBytes,
  type Transaction,
} from '@solana/kit';

export interface Keypair {
  readonly address: string;
  /** Adds this key's signature to those that the transaction has. */
  sign(transaction: Transaction): Transaction;
}

export function keypairOf(seed: Uint8Array): Keypair {
  const address = base58.encode(ed25519.getPublicKey(seed));
  return {
    address,
    sign: ({ messageBytes, signatures }) => ({
      messageBytes,
      signatures: {
        ...signatures,
        [address]: ed25519.sign(Uint8Array.from(messageBytes), seed) as SignatureBytes,
      },
    }),
  };
}

/** A secret key as Solana's wallets write it: the seed and then the public key, in base58. */
export function readSecretKey(text: string): Keypair {
  const bytes = /^[1-9A-HJ-NP-Za-km-z]{64,88}$/.test(text) ? base58.decode(text) : new Uint8Array();
  const keypair = bytes.length === 64 ? keypairOf(bytes.subarray(0, 32)) : null;
  if (!keypair || keypair.address !== base58.encode(bytes.subarray(32))) {
    throw new Error('A Solana secret key must be 64 bytes in base58: the seed, then its public key.');
  }
  return keypair;
}

/** In the legacy format, which is the smallest without lookup tables. */
export function unsignedTransaction(
  payer: string,
  blockhash: string,
  instructions: readonly Instruction[],
): Transaction {
  // The height is not part of the bytes.
  const lifetime = { blockhash: blockhash as Blockhash, lastValidBlockHeight: 0n };
  return pipe(
    createTransactionMessage({ version: 'legacy' }),
    (message) => setTransactionMessageFeePayer(payer as Address, message),
    (message) => setTransactionMessageLifetimeUsingBlockhash(lifetime, message),
    (message) => appendTransactionMessageInstructions(instructions, message),
    compileTransaction,
  );
}
