import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { listen } from '@server/platform/listen';

const MAX_KEPT = 5_000;
const MAX_MAIL_BYTES = 1024 * 1024;

export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailbox {
  readonly smtpUrl: string;
  /** Newest first. Without an address, everyone's. */
  read(to?: string): Mail[];
  stop(): Promise<void>;
}

/** An SMTP server on loopback that delivers nothing. It keeps mail in memory, so no code reaches the disk. */
export async function startMailbox(port: number): Promise<Mailbox> {
  let kept: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MAIL_BYTES,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          const copies = envelope.rcptTo.map(({ address }) => ({ to: address.toLowerCase(), subject, text }));
          kept = [...copies, ...kept].slice(0, MAX_KEPT);
          done();
        }, done);
    },
  });
  // A client that hangs up is no concern of the mailbox, and `listen` reports a taken port.
  smtp.on('error', () => undefined);
  return {
    smtpUrl: `smtp://127.0.0.1:${await listen(smtp.server, '127.0.0.1', port)}`,
    read: (to) => kept.filter((mail) => !to || mail.to === to.trim().toLowerCase()),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
