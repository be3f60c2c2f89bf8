import { z } from 'zod';

import { CHAIN_FAMILIES } from '../networks';
import { networkIdSchema, timeSchema } from './common';
import { devicePublicKeySchema, sha256Schema, stampSchema } from './stamp';

// The messages between the server and a wallet provider. docs/custody.md gives the routes.

const MAX_TRANSACTIONS = 4;
const MAX_TRANSACTION_CHARACTERS = 16_384;

const transactionsSchema = z
  .array(z.string().min(1).max(MAX_TRANSACTION_CHARACTERS))
  .min(1)
  .max(MAX_TRANSACTIONS);

const pageOriginSchema = z.url({ protocol: /^https?$/ });

export const providerHealthSchema = z.object({ pageOrigin: pageOriginSchema });

export const providerAccountRequestSchema = z.object({
  email: z.string().min(3).max(254),
  devicePublicKey: devicePublicKeySchema,
});

const providerWalletSchema = z.object({ id: z.string().min(1), address: z.string().min(1) });

export const providerAccountSchema = z.object({
  wallets: z.record(z.enum(CHAIN_FAMILIES), providerWalletSchema),
});
export type ProviderAccount = z.infer<typeof providerAccountSchema>;

export const providerDeviceSchema = z.object({
  pageOrigin: pageOriginSchema,
  /** Lets the device start enrolling on the provider's page. Null once it is enrolled. */
  enrolmentTicket: z.string().nullable(),
  enrolled: z.boolean(),
});
export type ProviderDevice = z.infer<typeof providerDeviceSchema>;

export const providerSignRequestSchema = z.object({
  networkId: networkIdSchema,
  transactions: transactionsSchema,
  stamp: stampSchema,
});
export type ProviderSignRequest = z.infer<typeof providerSignRequestSchema>;

export const providerSignedSchema = z.object({ transactions: transactionsSchema });

export const providerExportRequestSchema = z.object({ secretHash: sha256Schema, stamp: stampSchema });
export type ProviderExportRequest = z.infer<typeof providerExportRequestSchema>;

export const providerExportSchema = z.object({ expiresAt: timeSchema });
export type ProviderExport = z.infer<typeof providerExportSchema>;
