import type { ListedToken } from '@core/catalogue';
import { NETWORKS } from '@core/networks';
import { NATIVE } from '@core/token-id';

export interface SearchPage {
  readonly tokens: readonly ListedToken[];
  /** Where the next page starts. */
  readonly next: number | null;
}

export type TokenSearch = (query: string, from: number, limit: number) => SearchPage;

/** Best first: the symbol's start, the start of a word of the name, then anywhere in the symbol. */
const TIERS = [0, 1, 2] as const;

interface Key {
  readonly text: string;
  readonly tier: (typeof TIERS)[number];
  readonly token: ListedToken;
  /** All of this token's keys, best first. */
  readonly siblings: readonly Key[];
}

/**
 * Every key sits in a sorted list, so the keys that start with a query are one run in it. A search costs
 * a binary search and a page, whatever the size of the catalogue.
 */
export function indexTokens(tokens: readonly ListedToken[]): TokenSearch {
  const keys = tokens.flatMap(keysOf).sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
  const tiers = TIERS.map((tier) => keys.filter((key) => key.tier === tier));
  const byContract = indexContracts(tokens);

  return (query, from, limit) => {
    const text = fold(query).replace(/^\$(?=.)/, '');
    const whole = text === '' ? tokens : byContract.get(text);
    if (whole) {
      const end = from + limit;
      return { tokens: whole.slice(from, end), next: end < whole.length ? end : null };
    }
    const found: ListedToken[] = [];
    for (const { token, position } of matches(tiers, text, from)) {
      if (found.length === limit) return { tokens: found, next: position };
      found.push(token);
    }
    return { tokens: found, next: null };
  };
}

/** Positions count along the tiers laid end to end. A token comes up once, at its best matching key. */
function* matches(
  tiers: readonly (readonly Key[])[],
  text: string,
  from: number,
): Generator<{ token: ListedToken; position: number }> {
  let offset = 0;
  for (const tier of tiers) {
    for (let at = Math.max(firstAtOrAfter(tier, text), from - offset); ; at++) {
      const key = tier[at];
      if (!key?.text.startsWith(text)) break;
      if (key.siblings.find((sibling) => sibling.text.startsWith(text)) === key) {
        yield { token: key.token, position: offset + at };
      }
    }
    offset += tier.length;
  }
}

function firstAtOrAfter(keys: readonly Key[], text: string): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((keys[middle]?.text ?? text) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

function keysOf(token: ListedToken): Key[] {
  const symbol = fold(token.symbol);
  const siblings: Key[] = [];
  const add = (tier: Key['tier'], text: string): void => void siblings.push({ text, tier, token, siblings });
  add(0, symbol);
  add(1, fold(token.name));
  for (const { index } of token.name.matchAll(/(?<=[^\p{L}\p{N}]|\p{Ll}(?=\p{Lu}))[\p{L}\p{N}]/gu)) {
    add(1, fold(token.name.slice(index)));
  }
  for (let at = 1; at < symbol.length; at++) add(2, symbol.slice(at));
  return siblings;
}

/** A wrapped native token's contract finds the native token, which is what a swap pays out. */
function indexContracts(tokens: readonly ListedToken[]): Map<string, ListedToken[]> {
  const byContract = new Map<string, ListedToken[]>();
  for (const token of tokens) {
    const { contractAddress, networkId } = token;
    const contract = fold(contractAddress === NATIVE ? NETWORKS[networkId].wrappedNative : contractAddress);
    for (const text of new Set([fold(token.id), contract, contract.replace(/^0x/, '')])) {
      byContract.set(text, [...(byContract.get(text) ?? []), token]);
    }
  }
  return byContract;
}

/** Drops case, accents, spaces and the invisible characters that come along with a paste. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\s\p{M}\p{C}]/gu, '')
    .toLowerCase();
}
