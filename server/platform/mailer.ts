import { createTransport } from 'nodemailer';

import type { Config } from '@server/config';
import type { Mailer } from '@server/context';

import { ApiError } from './api-error';

const TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, from }: Config['mail']): Mailer & { verify(): Promise<unknown> } {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // As an object, the address is never read as a list of recipients.
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((cause: unknown) => {
          throw new ApiError(503, 'mail_unavailable', 'The e-mail could not be sent. Try again.', { cause });
        });
    },
    verify: () => transport.verify(),
  };
}
