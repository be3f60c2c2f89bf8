import type { Holding } from '@core/api/portfolio';
import type { Token } from '@core/api/token';

export type TokenEntry =
  | { readonly kind: 'heading'; readonly key: string; readonly figure: 'Value' | 'Price' }
  | { readonly kind: 'token'; readonly key: string; readonly token: Token; readonly holding?: Holding };

/**
 * What the user holds, most valuable first, then the rest of what the server found. A holding is matched
 * here as well, since the server's answer for it may be on a later page.
 */
export function tokenEntries(
  holdings: readonly Holding[],
  found: readonly Token[],
  search: string,
): TokenEntry[] {
  const needle = search.trim().toLowerCase();
  const foundIds = new Set(found.map(({ id }) => id));
  const matches = ({ id, symbol, name }: Token): boolean =>
    foundIds.has(id) || symbol.toLowerCase().includes(needle) || name.toLowerCase().startsWith(needle);
  const held = holdings
    .filter(({ token, amount }) => amount !== null && amount !== '0' && matches(token))
    .sort((a, b) => Number(b.valueUsd) - Number(a.valueUsd));
  const others = found.filter(({ id }) => !held.some(({ token }) => token.id === id));

  return [
    ...section(
      'Your tokens',
      held.map((holding) => ({ token: holding.token, holding })),
    ),
    ...section(
      held.length > 0 ? 'More tokens' : 'Tokens',
      others.map((token) => ({ token })),
    ),
  ];
}

function section(title: string, rows: readonly { token: Token; holding?: Holding }[]): TokenEntry[] {
  const entries = rows.map((row): TokenEntry => ({ kind: 'token', key: row.token.id, ...row }));
  return entries.length > 0
    ? [{ kind: 'heading', key: title, figure: rows[0]?.holding ? 'Value' : 'Price' }, ...entries]
    : [];
}
