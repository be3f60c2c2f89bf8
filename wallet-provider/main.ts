import { z } from 'zod';

import { startWalletProvider } from '.';

const MIN_SECRET_LENGTH = 32;

const environmentSchema = z.object({
  PROVIDER_PORT: z.coerce.number().int().min(0).max(65_535),
  PROVIDER_HOST: z.string().optional(),
  PROVIDER_PUBLIC_URL: z.url().optional(),
  PROVIDER_DATA_DIR: z.string().min(1),
  PROVIDER_SERVER_CREDENTIAL: z.string().min(MIN_SECRET_LENGTH),
  PROVIDER_ENCRYPTION_SECRET: z.string().min(MIN_SECRET_LENGTH),
  PROVIDER_SMTP_URL: z.url(),
  PROVIDER_MAIL_FROM: z.string().optional(),
});

/** Runs the provider as its own process. A parent that forks it gets `{ url, pageOrigin }` once it listens. */
async function main(): Promise<void> {
  // The channel closes however the parent ends. Every write is already on disk, so there is nothing to finish.
  process.on('disconnect', () => process.exit());

  const parsed = environmentSchema.safeParse(process.env);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const env = parsed.data;
  const { url, pageOrigin } = await startWalletProvider({
    port: env.PROVIDER_PORT,
    host: env.PROVIDER_HOST,
    publicUrl: env.PROVIDER_PUBLIC_URL,
    dataDir: env.PROVIDER_DATA_DIR,
    serverCredential: env.PROVIDER_SERVER_CREDENTIAL,
    encryptionSecret: env.PROVIDER_ENCRYPTION_SECRET,
    smtpUrl: env.PROVIDER_SMTP_URL,
    mailFrom: env.PROVIDER_MAIL_FROM,
  });
  // The parent may have gone before the listener above was added, and then the message cannot be sent.
  if (process.send) process.send({ url, pageOrigin }, (error: Error | null) => error && process.exit());
  else console.log(`Wallet provider: ${pageOrigin}`);
}

main().catch((error: unknown) => {
  console.error(`The wallet provider did not start. ${error instanceof Error ? error.message : error}`);
  process.exit(1);
});
