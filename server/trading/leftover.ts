import type { Quote } from '@core/api/quotes';
import { toDecimal } from '@core/money';

import type { Leftover } from '../chains/chain';
import type { ServerContext } from '../context';

export function presentLeftover(ctx: ServerContext, leftover: Leftover | null): Quote['leftover'] {
  if (!leftover || leftover.amount === 0n) return null;
  const { id, symbol, decimals } = ctx.tokens.require(leftover.tokenId, 'leftover');
  return { tokenId: id, symbol, amount: toDecimal(leftover.amount, decimals) };
}
