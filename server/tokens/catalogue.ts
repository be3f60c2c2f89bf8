import { readFile, rename, stat, writeFile } from 'node:fs/promises';

import { z } from 'zod';

import type { CatalogueEntry } from '@core/catalogue';

import { catalogueSchema } from './catalogue-schema';
import shipped from './live-tokens.json';

const MAX_FILE_BYTES = 16 * 1024 * 1024;
const MAX_PROBLEMS_SHOWN = 20;

/** Its message lists what is wrong, a line for each entry and field. */
export class CatalogueError extends Error {
  override readonly name = 'CatalogueError';
}

/** The reviewed tokens of the live networks that come with the product. */
export function shippedCatalogue(): CatalogueEntry[] {
  return parseCatalogue(shipped, 'The shipped catalogue');
}

export async function readCatalogue(path: string): Promise<CatalogueEntry[]> {
  let content: unknown;
  try {
    if ((await stat(path)).size > MAX_FILE_BYTES) throw new Error('it is larger than 16 MB');
    content = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
  } catch (cause) {
    throw new CatalogueError(`${path} could not be read as JSON in UTF-8: ${(cause as Error).message}`, {
      cause,
    });
  }
  return parseCatalogue(content, path);
}

/** Replaces the file in one step, so that a crash cannot leave half a catalogue. */
export async function writeCatalogue(path: string, tokens: readonly CatalogueEntry[]): Promise<void> {
  const draft = `${path}.${process.pid}.tmp`;
  await writeFile(draft, `${JSON.stringify({ tokens }, null, 2)}\n`, { flush: true });
  await rename(draft, path);
}

export function parseCatalogue(content: unknown, source: string): CatalogueEntry[] {
  const result = catalogueSchema.safeParse(content);
  if (result.success) return result.data.tokens;
  const { issues } = result.error;
  const lines = issues.slice(0, MAX_PROBLEMS_SHOWN).map((issue) => describeIssue(issue, content));
  if (issues.length > lines.length) lines.push(`and ${issues.length - lines.length} more`);
  throw new CatalogueError([`${source} is not valid:`, ...lines].join('\n  '));
}

function describeIssue({ path, message }: z.core.$ZodIssue, content: unknown): string {
  const [top, at, field, item] = path;
  if (typeof at !== 'number') return `${String(top ?? 'the file')}: ${message}`;
  const symbol = z.object({ symbol: z.string() }).safeParse((content as { tokens: unknown[] }).tokens[at]);
  const entry = `entry ${at + 1}${symbol.success ? ` (${JSON.stringify(symbol.data.symbol.slice(0, 20))})` : ''}`;
  const place = [entry, field, typeof item === 'number' ? `item ${item + 1}` : undefined];
  return `${place.filter(Boolean).join(', ')}: ${message}`;
}
