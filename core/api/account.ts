import { z } from 'zod';

import { readCode, readEmail, readHandle, type Reading } from '../account-rules';
import { isCountryCode } from '../countries';
import { CHAIN_FAMILIES } from '../networks';
import { cleanName, cleanText, TEXT_LIMITS, type TextLimit, textProblem } from '../text';
import { timeSchema } from './common';
import { providerExportRequestSchema } from './provider-protocol';
import { devicePublicKeySchema } from './stamp';
import { personSchema } from './user';

function typed(read: (text: string) => Reading): z.ZodPipe<z.ZodString, z.ZodTransform<string, string>> {
  return z.string().transform((text, context) => {
    const reading = read(text);
    if (reading.ok) return reading.value;
    context.addIssue(reading.message);
    return z.NEVER;
  });
}

function prose(clean: (text: string) => string, limit: TextLimit): ReturnType<typeof typed> {
  return typed((text) => {
    const value = clean(text);
    const message = textProblem(value, limit);
    return message === null ? { ok: true, value } : { ok: false, message };
  });
}

export const emailSchema = typed(readEmail);
export const codeSchema = typed(readCode);
export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCountryCode, 'must be a two-letter country code, such as US');

/** What the account needs next. The steps come in this order. */
export const ONBOARDING_STEPS = ['birth-date', 'country', 'handle', 'risk', 'wallets', 'done'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** The address of each wallet. The EVM one serves Ethereum, Base and BNB Chain. */
const walletsSchema = z.record(z.enum(CHAIN_FAMILIES), z.string());
export type Wallets = z.infer<typeof walletsSchema>;

/** The signed-in user's own record. */
export const meSchema = personSchema.extend({
  /** Empty until the handle step. */
  handle: z.string(),
  email: z.string(),
  bio: z.string(),
  shareUrl: z.string(),
  birthDate: z.iso.date().nullable(),
  countryCode: z.string().nullable(),
  regionAllowed: z.boolean(),
  riskAcknowledgedAt: timeSchema.nullable(),
  activityPublic: z.boolean(),
  fiatCurrency: z.string(),
  status: z.enum(['active', 'suspended', 'deleted']),
  createdAt: timeSchema,
  onboardingStep: z.enum(ONBOARDING_STEPS),
  wallets: walletsSchema.nullable(),
});
export type Me = z.infer<typeof meSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  /** The device's country, when it reports one. */
  countryCode: countryCodeSchema.optional(),
});
export type SignInRequest = z.input<typeof signInRequestSchema>;

export const signedInSchema = z.object({ sessionToken: z.string(), user: meSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const birthDateRequestSchema = z.object({ birthDate: z.string().max(40) });
export const countryRequestSchema = z.object({ countryCode: countryCodeSchema });

export const meChangesSchema = z.object({
  handle: typed(readHandle).optional(),
  displayName: prose(cleanName, TEXT_LIMITS.displayName).optional(),
  bio: prose(cleanText, TEXT_LIMITS.bio).optional(),
  activityPublic: z.boolean().optional(),
  fiatCurrency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'must be a three-letter currency code, such as USD')
    .optional(),
});
export type MeChanges = z.input<typeof meChangesSchema>;

export const walletsRequestSchema = z.object({ devicePublicKey: devicePublicKeySchema });
export const deviceParamsSchema = z.object({ publicKey: devicePublicKeySchema });

/** The actions that take a fresh e-mail code even with a valid session. */
export const freshCodeRequestSchema = z.object({ purpose: z.enum(['export', 'delete']) });
export type FreshCodePurpose = z.infer<typeof freshCodeRequestSchema>['purpose'];

/** The stamp is for the EVM wallet's address, and the page shows both keys. */
export const exportRequestSchema = providerExportRequestSchema.extend({ code: codeSchema });
export type ExportRequest = z.input<typeof exportRequestSchema>;

export const deletionRequestSchema = z.object({ code: codeSchema });
