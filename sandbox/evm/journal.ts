import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Hex } from 'viem';

import { writeDurably, writeWhole } from './files';

/** Replaying these in order on the checkpoint rebuilds the same blocks. */
export type JournalEntry = { readonly send: Hex } | { readonly mineAt: number; readonly baseFee: Hex };

export interface Journal {
  /** Whether the folder has no checkpoint yet. */
  isNew(): boolean;
  /** The last checkpoint, and what has happened since. */
  read(): Promise<{ readonly state: Buffer; readonly entries: readonly JournalEntry[] }>;
  /** Entries since the checkpoint. */
  length(): number;
  /** Resolves once the entries are on disk. */
  append(entries: readonly JournalEntry[]): Promise<void>;
  /** Replaces everything with this state and the entries that follow it, all at once or not at all. */
  checkpoint(state: Buffer, entries: readonly JournalEntry[]): Promise<void>;
}

// Each entry starts a line, so one that a kill cut short cannot spoil the next.
const toLines = (entries: readonly JournalEntry[]): string =>
  entries.map((entry) => `\n${JSON.stringify(entry)}`).join('');
const fromLines = (lines: string): JournalEntry[] =>
  lines
    .split('\n')
    .filter((line) => line.endsWith('}'))
    .map((line) => JSON.parse(line));

/** A chain's folder: `<n>.state`, a gzipped dump, and `<n>.journal`, what happened after it. */
export async function openJournal(folder: string): Promise<Journal> {
  await mkdir(folder, { recursive: true });
  const states = (await readdir(folder)).filter((name) => /^\d+\.state$/.test(name));
  let generation = Math.max(0, ...states.map((name) => parseInt(name, 10)));
  const path = (extension: string, of = generation): string => join(folder, `${of}.${extension}`);
  const removePrevious = (): Promise<unknown> =>
    Promise.all(
      ['state', 'journal'].map((extension) => rm(path(extension, generation - 1), { force: true })),
    );

  const readEntries = async (): Promise<JournalEntry[]> => fromLines(await readFile(path('journal'), 'utf8'));

  await removePrevious();
  let length = generation === 0 ? 0 : (await readEntries()).length;

  return {
    isNew: () => generation === 0,
    read: async () => ({ state: await readFile(path('state')), entries: await readEntries() }),
    length: () => length,
    async append(entries) {
      await writeDurably(path('journal'), 'a', toLines(entries));
      length += entries.length;
    },
    async checkpoint(state, entries) {
      const next = generation + 1;
      await writeDurably(path('journal', next), 'w', toLines(entries));
      await writeWhole(path('state', next), state);
      generation = next;
      length = 0;
      await removePrevious();
    },
  };
}
