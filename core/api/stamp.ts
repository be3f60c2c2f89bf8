import { z } from 'zod';

import { timeSchema } from './common';

/** A device's P-256 approval of exact bytes, in lowercase hex. */
export const stampSchema = z.object({
  /** Compressed. */
  publicKey: z.string().regex(/^[0-9a-f]{66}$/),
  /** `r` then `s`. */
  signature: z.string().regex(/^[0-9a-f]{128}$/),
  /** Covered by the signature. Taken from the server's clock, since a phone's may be off. */
  expiresAt: timeSchema,
});
export type Stamp = z.infer<typeof stampSchema>;
