import { SLIPPAGE_BPS } from '@core/money';
import type { NetworkId } from '@core/networks';
import { nativeIdOf, splitTokenId, usdcIdOf } from '@core/token-id';

/** The swap being built. Both tokens are always on `networkId`, and differ. */
export interface Draft {
  readonly networkId: NetworkId;
  readonly fromId: string;
  readonly toId: string;
  readonly text: string;
  readonly slippageBps: number;
}

export type Side = 'fromId' | 'toId';

/** An EVM address in a link may be in any case. */
const isSame = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

/** USDC pairs with the native token, and everything else with USDC. */
function partnerOf(tokenId: string, networkId: NetworkId): string {
  return isSame(tokenId, usdcIdOf(networkId)) ? nativeIdOf(networkId) : usdcIdOf(networkId);
}

export function blankDraft(networkId: NetworkId, slippageBps: number = SLIPPAGE_BPS.standard): Draft {
  return { networkId, fromId: usdcIdOf(networkId), toId: nativeIdOf(networkId), text: '', slippageBps };
}

/** An amount belongs to its token, so it is dropped whenever the token to pay changes. */
export function withToken(draft: Draft, side: Side, tokenId: string): Draft {
  const networkId = splitTokenId(tokenId)?.networkId;
  if (!networkId) return draft;
  const otherSide = side === 'fromId' ? 'toId' : 'fromId';
  let other = draft[otherSide];
  if (networkId !== draft.networkId) other = partnerOf(tokenId, networkId);
  else if (isSame(tokenId, other)) other = draft[side];
  const next = { ...draft, networkId, [side]: tokenId, [otherSide]: other };
  return isSame(next.fromId, draft.fromId) ? next : { ...next, text: '' };
}

/** The pair that a link names. Where its tokens cannot pair, the one to buy is kept. */
export function draftFromLink(link: { from?: string; to?: string }): Draft | null {
  const [from, to] = [link.from, link.to].map((id) => {
    const networkId = splitTokenId(id ?? '')?.networkId;
    return id && networkId ? { id, networkId } : null;
  });
  const networkId = (to ?? from)?.networkId;
  if (!networkId) return null;
  const isPair = from && to && from.networkId === networkId && !isSame(from.id, to.id);
  const toId = to?.id ?? partnerOf(from?.id ?? '', networkId);
  const fromId = from && (isPair || !to) ? from.id : partnerOf(toId, networkId);
  return { ...blankDraft(networkId), fromId, toId };
}

/** Reads a slippage in percent, such as `0,5` or `2 %`, as basis points. */
export function readSlippage(text: string): { ok: true; bps: number } | { ok: false; message: string } {
  const [, whole, fraction = ''] = /^\s*(\d{0,3})(?:[.,](\d*?)0*)?\s*%?\s*$/.exec(text) ?? [];
  if (whole === undefined) return { ok: false, message: 'Enter a percentage, such as 0.5.' };
  if (fraction.length > 2) return { ok: false, message: 'Use at most two decimals.' };
  const bps = Number(whole + fraction.padEnd(2, '0'));
  return bps >= SLIPPAGE_BPS.min && bps <= SLIPPAGE_BPS.max
    ? { ok: true, bps }
    : { ok: false, message: 'Slippage must be from 0.1% to 5%.' };
}
