import type { Buy, FeedItem } from '@core/api/posts';
import { BPS, toDecimal, USD_DECIMALS } from '@core/money';
import { splitMentions, type AuthorPosition } from '@core/post-rules';

import type { TokenDirectory } from '../tokens/directory';
import { toPerson } from '../visibility';
import type { ItemRow } from './item-queries';

type TokenFields = Pick<Buy, 'tokenId' | 'token' | 'priceThenUsd' | 'changeSince'>;

const NO_TOKEN: TokenFields = { tokenId: null, token: null, priceThenUsd: null, changeSince: null };

function tokenFields({ tokenId, priceUsd: then }: ItemRow, tokens: TokenDirectory): TokenFields {
  const listed = tokenId === null ? undefined : tokens.find(tokenId);
  if (!listed) return NO_TOKEN;
  const now = tokens.priceUsd(listed.id);
  return {
    tokenId: listed.id,
    token: tokens.present(listed),
    priceThenUsd: then === null ? null : toDecimal(then, USD_DECIMALS),
    changeSince: then && now !== null ? toDecimal(((now - then) * BPS) / then, 2) : null,
  };
}

function positionOf(row: ItemRow): AuthorPosition {
  const held = row.heldAmount === null ? null : row.heldAmount > 0n;
  if (row.soldSince) return { held, since: 'sold' };
  return { held, since: row.reduced ? 'reduced' : null };
}

export function presentItem(row: ItemRow, viewerId: string, tokens: TokenDirectory): FeedItem {
  const author = toPerson(row.author);
  const withheld = row.hidden && author.id !== viewerId;
  const item = {
    id: row.id,
    authorId: author.id,
    author,
    ...(row.hidden ? NO_TOKEN : tokenFields(row, tokens)),
    createdAt: row.createdAt.toISOString(),
  };
  if (row.kind === 'buy') return { kind: 'buy', ...item };

  const text = withheld ? 'Removed' : row.text;
  return {
    kind: 'post',
    ...item,
    text,
    stance: row.hidden ? null : row.stance,
    hidden: row.hidden,
    mentions: (row.mentions ?? []).filter(({ handle }) =>
      splitMentions(text).some((run) => run.handle === handle),
    ),
    position: item.token && row.activityPublic ? positionOf(row) : null,
  };
}
