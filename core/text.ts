import { countGraphemes } from 'unicode-segmenter/grapheme';

export interface TextLimit {
  readonly label: string;
  readonly min: number;
  readonly max: number;
}

export const TEXT_LIMITS = {
  post: { label: 'A post', min: 1, max: 500 },
  message: { label: 'A message', min: 1, max: 2_000 },
  displayName: { label: 'A name', min: 0, max: 40 },
  bio: { label: 'A bio', min: 0, max: 160 },
  channelName: { label: 'A channel name', min: 3, max: 40 },
  channelDescription: { label: 'A description', min: 0, max: 300 },
  reportNote: { label: 'A note', min: 0, max: 500 },
} as const satisfies Record<string, TextLimit>;

/** The longest emoji takes 15 UTF-16 units, so only piled-up accents go past this for each character. */
const MAX_UNITS_A_CHARACTER = 16;

const CONTROLS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g;
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
/** Characters that draw nothing by themselves. Joiners and direction marks belong in real text. */
const INVISIBLE =
  /[\u00ad\u034f\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0]/g;

/** Counts what a person sees as one character, the same in the app and on the server. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** For values that are never prose, such as addresses and amounts, which pick these up when pasted. */
export function stripInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** Prose as it is stored: no controls or direction overrides, plain line ends, and empty if it shows nothing. */
export function cleanText(text: string): string {
  const cleaned = text
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    // With the u flag this matches only halves of a surrogate pair, which no database stores.
    .replace(/[\ud800-\udfff]/gu, '\ufffd')
    .replace(CONTROLS, '')
    .replace(DIRECTION_OVERRIDES, '')
    .trim();
  return stripInvisible(cleaned).trim() === '' ? '' : cleaned;
}

/** As `cleanText`, on one line. */
export function cleanName(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** What is wrong with cleaned text, in the user's words, or null. */
export function textProblem(text: string, limit: TextLimit): string | null {
  if (text.length > limit.max * MAX_UNITS_A_CHARACTER) {
    return `${limit.label} can have at most ${limit.max} characters, and this is far longer.`;
  }
  const count = countCharacters(text);
  if (count > limit.max)
    return `${limit.label} can have at most ${limit.max} characters, and this has ${count}.`;
  if (count >= limit.min) return null;
  return limit.min === 1
    ? `${limit.label} cannot be empty.`
    : `${limit.label} needs at least ${limit.min} characters.`;
}
