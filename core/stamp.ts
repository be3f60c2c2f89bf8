import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Stamp } from './api/stamp';
import type { NetworkId } from './networks';

/** The furthest ahead that a stamp may expire, so that none can be kept for later. */
export const STAMP_MAX_LIFETIME_MS = 5 * 60_000;

/** What a device approves. `address` is the wallet's, spelled as the provider gave it. */
export type StampSubject =
  | {
      readonly purpose: 'sign';
      readonly address: string;
      readonly networkId: NetworkId;
      readonly transactions: readonly string[];
    }
  | {
      readonly purpose: 'export';
      readonly address: string;
      /** Where the device will take its secret. A secret lured to another origin then opens nothing. */
      readonly pageOrigin: string;
      readonly secretHash: string;
    };

/** A device's P-256 approval key, in hex. It is a credential and holds no funds. */
export interface DeviceKey {
  readonly secretKey: string;
  readonly publicKey: string;
}

export function createDeviceKey(): DeviceKey {
  return deviceKeyFrom(bytesToHex(p256.utils.randomSecretKey()));
}

export function deviceKeyFrom(secretKey: string): DeviceKey {
  return { secretKey, publicKey: bytesToHex(p256.getPublicKey(hexToBytes(secretKey))) };
}

/** A short form of a public key, for a person to compare between the app and the provider's page. */
export function deviceLabel(publicKey: string): string {
  const digits = sha256Hex(publicKey).toUpperCase();
  return `${digits.slice(0, 4)}-${digits.slice(4, 8)}-${digits.slice(8, 12)}`;
}

export function sha256Hex(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

function stampedBytes(subject: StampSubject, expiresAt: string): Uint8Array {
  const details =
    subject.purpose === 'sign'
      ? [subject.networkId, subject.transactions]
      : [subject.pageOrigin, subject.secretHash];
  return utf8ToBytes(JSON.stringify(['stamp-v1', subject.purpose, subject.address, ...details, expiresAt]));
}

/** `expiresAt` comes from the server, such as a trade's `signing.expiresAt`. */
export function makeStamp(key: DeviceKey, subject: StampSubject, expiresAt: string): Stamp {
  const signature = p256.sign(stampedBytes(subject, expiresAt), hexToBytes(key.secretKey));
  return { publicKey: key.publicKey, signature: bytesToHex(signature), expiresAt };
}

export type StampVerdict = 'valid' | 'device_not_enrolled' | 'stamp_invalid' | 'stamp_expired';

export function verifyStamp(
  stamp: Stamp,
  subject: StampSubject,
  enrolledKeys: readonly string[],
  now: Date,
): StampVerdict {
  if (!enrolledKeys.includes(stamp.publicKey)) return 'device_not_enrolled';
  const message = stampedBytes(subject, stamp.expiresAt);
  // Hardware key stores do not normalise `s`, and nothing here depends on a signature being unique.
  if (!p256.verify(hexToBytes(stamp.signature), message, hexToBytes(stamp.publicKey), { lowS: false })) {
    return 'stamp_invalid';
  }
  const remaining = Date.parse(stamp.expiresAt) - now.getTime();
  if (remaining <= 0) return 'stamp_expired';
  return remaining <= STAMP_MAX_LIFETIME_MS ? 'valid' : 'stamp_invalid';
}
