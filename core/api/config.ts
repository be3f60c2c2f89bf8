import { z } from 'zod';

import { CHAIN_FAMILIES } from '../networks';
import { networkIdSchema } from './common';

/** What the app needs to know about the server it talks to. */
export const publicSettingsSchema = z.object({
  /** Set when funds are play money. The URL is the page with the mailbox and the faucet. */
  sandbox: z.object({ url: z.string() }).nullable(),
  networks: z.array(
    z.object({
      id: networkIdSchema,
      name: z.string(),
      chainFamily: z.enum(CHAIN_FAMILIES),
      nativeSymbol: z.string(),
      /** A transaction's hash goes on the end. */
      explorerTxUrl: z.string(),
      feeAddress: z.string(),
      sponsorAddress: z.string().nullable(),
      hasSponsor: z.boolean(),
    }),
  ),
});
export type PublicSettings = z.infer<typeof publicSettingsSchema>;
