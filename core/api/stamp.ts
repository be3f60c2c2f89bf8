import { z } from 'zod';

import { timeSchema } from './common';

/** A compressed P-256 point, in lowercase hex. */
export const devicePublicKeySchema = z
  .string()
  .regex(/^0[23][0-9a-f]{64}$/, 'must be a compressed P-256 public key in lowercase hex');

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 hash in lowercase hex');

/** A device's P-256 approval of exact bytes, in lowercase hex. */
export const stampSchema = z.object({
  publicKey: devicePublicKeySchema,
  /** `r` then `s`. */
  signature: z.string().regex(/^[0-9a-f]{128}$/),
  /** Covered by the signature. Taken from the server's clock, since a phone's may be off. */
  expiresAt: timeSchema,
});
export type Stamp = z.infer<typeof stampSchema>;
