import { ed25519 } from '@noble/curves/ed25519.js';
import { secp256k1 } from '@noble/curves/secp256k1.js';
import { base58, base64 } from '@scure/base';
import { getTransactionDecoder, getTransactionEncoder } from '@solana/transactions';
import { privateKeyToAddress, signTransaction } from 'viem/accounts';
import { type Hex, parseTransaction, serializeTransaction, toHex } from 'viem';

import type { ChainFamily, Network } from '@core/networks';

interface KeyScheme {
  generate(): Uint8Array;
  addressOf(key: Uint8Array): string;
  /** The form that other wallets import. */
  portable(key: Uint8Array): string;
  /** Throws unless the bytes are a transaction for this key on this network. */
  sign(key: Uint8Array, transaction: string, network: Network): Promise<string>;
}

const evm: KeyScheme = {
  generate: () => secp256k1.utils.randomSecretKey(),
  addressOf: (key) => privateKeyToAddress(toHex(key)),
  portable: (key) => toHex(key),
  async sign(key, serialised, network) {
    const transaction = parseTransaction(serialised as Hex);
    if (network.chainFamily !== 'evm' || transaction.chainId !== network.chainId) {
      throw new Error('The transaction is for another chain.');
    }
    // viem signs its own serialisation, which must be the very bytes that were stamped.
    if (transaction.r || serializeTransaction(transaction) !== serialised) {
      throw new Error('The transaction is not in canonical unsigned form.');
    }
    return signTransaction({ privateKey: toHex(key), transaction });
  },
};

const solana: KeyScheme = {
  generate: () => ed25519.utils.randomSecretKey(),
  addressOf: (key) => base58.encode(ed25519.getPublicKey(key)),
  portable: (key) => base58.encode(Buffer.concat([key, ed25519.getPublicKey(key)])),
  // Fills in this wallet's signature only, since the fee payer may be a sponsor who signs afterwards.
  async sign(key, wire) {
    const transaction = getTransactionDecoder().decode(base64.decode(wire));
    const address = solana.addressOf(key);
    if (!Object.hasOwn(transaction.signatures, address)) throw new Error('The wallet is not a signer.');
    const signature = ed25519.sign(Uint8Array.from(transaction.messageBytes), key);
    const signatures = { ...transaction.signatures, [address]: signature };
    return base64.encode(Uint8Array.from(getTransactionEncoder().encode({ ...transaction, signatures })));
  },
};

export const KEY_SCHEMES: Record<ChainFamily, KeyScheme> = { evm, solana };
