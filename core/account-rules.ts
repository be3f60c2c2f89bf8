import { differenceInYears } from 'date-fns/differenceInYears';
import { isExists } from 'date-fns/isExists';

import { stripInvisible } from './text';

export const ADULT_AGE = 18;
export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 30;
export const HANDLE_LENGTH = { min: 3, max: 20 } as const;

const MAX_EMAIL_LENGTH = 254;
const EARLIEST_BIRTH_YEAR = 1900;

/** Typed input as it is stored, or what is wrong with it in the user's words. */
export type Reading = { readonly ok: true; readonly value: string } | { readonly ok: false; message: string };

const accept = (value: string): Reading => ({ ok: true, value });
const refuse = (message: string): Reading => ({ ok: false, message });

/** Undoes what pasting and full-width keyboards add. */
function tidy(typed: string): string {
  return stripInvisible(typed)
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .trim();
}

// No quotes, commas or brackets, so an address can never be read as several, or as a header.
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

export function readEmail(typed: string): Reading {
  const email = tidy(typed)
    .toLowerCase()
    .replace(/^mailto:/, '');
  if (email === '') return refuse('Enter your e-mail address.');
  if (email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email)) return accept(email);
  return refuse('Enter an e-mail address like name@example.com, with no spaces or accented letters.');
}

export function readCode(typed: string): Reading {
  const code = tidy(typed).replace(/[\s-]/g, '');
  if (code.length === CODE_LENGTH && /^\d+$/.test(code)) return accept(code);
  return refuse(`Enter the ${CODE_LENGTH} digits from the e-mail.`);
}

const STAFF_WORDS = /^(admins?|administrator|mods?|moderators?|moderation|staff|support|official|helpdesk)$/;
const STAFF_NAMES = /^(help|security|system|team|root|deleted|everyone|cryptosocial(trading)?)$/;

/** `support_2` and `the_admin` read as staff. `badminton` does not. */
function readsAsStaff(handle: string): boolean {
  const words = handle.split(/[_\d]+/);
  const joined = words.join('');
  return STAFF_NAMES.test(joined) || [...words, joined].some((word) => STAFF_WORDS.test(word));
}

export function readHandle(typed: string): Reading {
  const handle = tidy(typed).replace(/^@/, '').toLowerCase();
  if (!/^[a-z\d_]*$/.test(handle)) return refuse('A handle can have only a to z, digits and underscores.');
  if (handle.length < HANDLE_LENGTH.min || handle.length > HANDLE_LENGTH.max) {
    return refuse(`A handle has ${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} characters.`);
  }
  return readsAsStaff(handle) ? refuse('That handle is reserved. Choose another.') : accept(handle);
}

const YEAR_FIRST = /^(\d{4})(?:[-/. \u2010-\u2015](\d\d?)[-/. \u2010-\u2015](\d\d?)|(\d\d)(\d\d))$/;

/** Takes the year first only, since 03/04/1990 is two different days in two countries. */
export function readBirthDate(typed: string, now: Date): Reading {
  const match = YEAR_FIRST.exec(tidy(typed));
  if (!match) return refuse('Write the year first, then month and day, like 1990-04-23.');
  const [year = '', month = '', day = ''] = match.slice(1).filter(Boolean);
  if (Number(year) < EARLIEST_BIRTH_YEAR) return refuse('Check the year, which comes first.');
  if (!isExists(Number(year), Number(month) - 1, Number(day))) {
    return refuse('There is no such date. The order is year, month, day.');
  }
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date > now.toISOString() ? refuse('That date is in the future.') : accept(date);
}

/** Noon exists on every day in every time zone, which midnight does not. */
export function calendarDay(isoDate: string): Date {
  return new Date(`${isoDate.slice(0, 10)}T12:00:00`);
}

/** By the date in UTC. Someone born on 29 February comes of age on 1 March. */
export function isAdult(birthDate: string, now: Date): boolean {
  return differenceInYears(calendarDay(now.toISOString()), calendarDay(birthDate)) >= ADULT_AGE;
}
