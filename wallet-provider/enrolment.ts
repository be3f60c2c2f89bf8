import { randomInt } from 'node:crypto';

import type { ProviderDevice } from '@core/api/provider-protocol';
import { deviceLabel } from '@core/stamp';

import type { ProviderContext } from './context';
import { Refusal } from './refusal';
import type { Account } from './store';
import { sameSecret } from './vault';

const TICKET_LIFETIME_MS = 60 * 60_000;
const CODE_LIFETIME_MS = 10 * 60_000;
const TRIES_PER_CODE = 5;
/** Counts only codes that enrolled nothing, so it bounds guessing and not real use. */
const UNUSED_CODES = { max: 10, withinMs: 24 * 60 * 60_000 } as const;

/** What the enrolment link's fragment holds. */
export interface EnrolmentLink {
  readonly ticket: string;
  readonly device: string;
}

export function describeDevice(ctx: ProviderContext, account: Account, device: string): ProviderDevice {
  const enrolled = account.devices.includes(device);
  const expiresAt = String(ctx.now().getTime() + TICKET_LIFETIME_MS);
  const ticket = [account.id, expiresAt, ctx.vault.tag('ticket', account.id, expiresAt, device)].join('.');
  return { enrolled, pageOrigin: ctx.pageOrigin, enrolmentTicket: enrolled ? null : ticket };
}

/** A ticket shows that someone signed in asked, so a stranger can neither trigger e-mails nor guess codes. */
function accountOf(ctx: ProviderContext, { ticket, device }: EnrolmentLink): Account {
  const [id = '', expiresAt = '', tag = ''] = ticket.split('.');
  const account = ctx.store.find('id', id);
  const genuine = sameSecret(tag, ctx.vault.tag('ticket', id, expiresAt, device));
  if (!account || !genuine || Number(expiresAt) <= ctx.now().getTime()) throw new Refusal('link_expired');
  return account;
}

export async function sendEnrolmentCode(ctx: ProviderContext, link: EnrolmentLink): Promise<void> {
  const account = accountOf(ctx, link);
  const now = ctx.now().getTime();
  const recent = account.codesSentAt.filter((sentAt) => sentAt > now - UNUSED_CODES.withinMs);
  if (recent.length >= UNUSED_CODES.max) throw new Refusal('too_many_codes');

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const tag = ctx.vault.tag('code', account.id, link.device, code);
  ctx.store.save({
    ...account,
    enrolmentCode: { tag, triesLeft: TRIES_PER_CODE, expiresAt: now + CODE_LIFETIME_MS },
    codesSentAt: [...recent, now],
  });
  const text = [
    `${code} is your code to enrol a new device with your wallet provider. It works for 10 minutes.`,
    `The device is ${deviceLabel(link.device)}. Check that the app on your own device shows the same.`,
    "An enrolled device can move your funds. Enter this code only on the provider's page at " +
      `${ctx.pageOrigin}, never in the app. If you did not ask for it, do not use it or pass it on.`,
  ].join('\n\n');
  await ctx.sendMail({ to: account.email, subject: 'Enrol a new device for your wallet', text }).catch(() => {
    throw new Refusal('mail_unavailable');
  });
}

export function enrolDevice(ctx: ProviderContext, link: EnrolmentLink, typedCode: string): void {
  const account = accountOf(ctx, link);
  if (account.devices.includes(link.device)) return;
  const pending = account.enrolmentCode;
  if (!pending || pending.triesLeft <= 0 || pending.expiresAt <= ctx.now().getTime()) {
    throw new Refusal('code_expired');
  }
  const code = typedCode.normalize('NFKC').replace(/\D/g, '');
  if (!sameSecret(pending.tag, ctx.vault.tag('code', account.id, link.device, code))) {
    ctx.store.save({ ...account, enrolmentCode: { ...pending, triesLeft: pending.triesLeft - 1 } });
    throw new Refusal('code_wrong');
  }
  const devices = [...account.devices, link.device];
  ctx.store.save({ ...account, devices, enrolmentCode: null, codesSentAt: [] });
}
