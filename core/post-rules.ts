export const STANCES = ['bullish', 'bearish', 'neutral'] as const;
export type Stance = (typeof STANCES)[number];

export const STANCE_LABELS: Readonly<Record<Stance, string>> = {
  bullish: 'Bullish',
  bearish: 'Bearish',
  neutral: 'Neutral',
};

/** The week's split counts this many of the latest voters, so that its cost has a ceiling. */
export const MAX_VOTES_COUNTED = 500;

export interface AuthorPosition {
  readonly held: boolean | null;
  readonly since: 'sold' | 'reduced' | null;
}

const SINCE_WORDS = { sold: 'Has sold since', reduced: 'Holds less now' } as const;

/** What a post says of its author's stake, in the app and on the public page alike. */
export function describePosition(position: AuthorPosition | null): string {
  if (!position) return 'Position not shared';
  const { held, since } = position;
  const then =
    held === null ? 'Holding unknown when posting' : `${held ? 'Held' : 'Did not hold'} when posting`;
  if (since) return `${then} · ${SINCE_WORDS[since]}`;
  return held ? `${then} · No sale seen` : then;
}

/** Which way a change in percent went. No change is neither a gain nor a loss. */
export function trendOf(change: string): 'gain' | 'loss' | 'flat' {
  if (!/[1-9]/.test(change)) return 'flat';
  return change.startsWith('-') ? 'loss' : 'gain';
}

/** Not after a letter or a slash, so that e-mail addresses and links mention nobody. */
const MENTION = /(^|[^\w@/])@(\w{3,20})(?!\w)/g;
const UNFINISHED_MENTION = /(?:^|[^\w@/])@(\w{1,20})$/;

export interface TextRun {
  readonly text: string;
  /** In lower case, when the run is an `@handle`. */
  readonly handle: string | null;
}

/** Cuts text into plain runs and `@handle` runs, which joined give the text back. */
export function splitMentions(text: string): TextRun[] {
  const runs: TextRun[] = [];
  let from = 0;
  for (const match of text.matchAll(MENTION)) {
    const [, before = '', handle = ''] = match;
    const start = match.index + before.length;
    runs.push({ text: text.slice(from, start), handle: null });
    runs.push({ text: `@${handle}`, handle: handle.toLowerCase() });
    from = start + handle.length + 1;
  }
  runs.push({ text: text.slice(from), handle: null });
  return runs.filter((run) => run.text !== '');
}

/** The start of a handle that is being typed just before the caret. */
export function mentionAtCaret(text: string, caret: number): string | null {
  return UNFINISHED_MENTION.exec(text.slice(0, caret))?.[1] ?? null;
}

/** Replaces the handle being typed at the caret with a whole one, followed by one space. */
export function completeMention(
  text: string,
  caret: number,
  handle: string,
): { text: string; caret: number } {
  const head = `${text.slice(0, caret).replace(/\w*$/, '')}${handle} `;
  return { text: head + text.slice(caret).replace(/^\w* ?/, ''), caret: head.length };
}
