import { ed25519 } from '@noble/curves/ed25519.js';
import { secp256k1 } from '@noble/curves/secp256k1.js';
import { base58, hex } from '@scure/base';

import { NETWORKS, type NetworkId } from '@core/networks';

function isKeyPair(bytes: Uint8Array): boolean {
  return Buffer.from(ed25519.getPublicKey(bytes.subarray(0, 32))).equals(bytes.subarray(32));
}

/** Says what form the key must have, or null when it has it. Never repeats the key. */
export function sponsorKeyProblem(networkId: NetworkId, key: string): string | null {
  const isEvm = NETWORKS[networkId].chainFamily === 'evm';
  const problem = isEvm ? 'must be 0x and 64 hex digits' : 'must be a 64-byte key pair in base58';
  try {
    const valid = isEvm
      ? key.startsWith('0x') && secp256k1.utils.isValidSecretKey(hex.decode(key.slice(2)))
      : isKeyPair(base58.decode(key));
    return valid ? null : problem;
  } catch {
    return problem;
  }
}
