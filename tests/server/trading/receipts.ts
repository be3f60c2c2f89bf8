import type { Trade } from '@core/api/trades';
import { fromDecimal } from '@core/money';
import { nativeIdOf, usdcIdOf } from '@core/token-id';

/** What these receipts say happened to the wallet, in base units by token id. Zero changes are left out. */
export function changesOnReceipts(receipts: Trade[], decimalsOf: (tokenId: string) => number) {
  const changes: Record<string, bigint> = {};
  function add(tokenId: string, amount: string | null, sign = 1n) {
    changes[tokenId] = (changes[tokenId] ?? 0n) + sign * fromDecimal(amount ?? '0', decimalsOf(tokenId));
    if (changes[tokenId] === 0n) delete changes[tokenId];
  }
  for (const trade of receipts) {
    add(nativeIdOf(trade.networkId), trade.networkCost, -1n);
    add(nativeIdOf(trade.networkId), trade.gasAdvance);
    add(usdcIdOf(trade.networkId), trade.repayment, -1n);
    if (trade.status !== 'confirmed') continue;
    if (trade.kind !== 'deposit') add(trade.fromToken.id, trade.amountIn, -1n);
    if (trade.kind !== 'withdraw') add(trade.toToken.id, trade.amountOut);
    if (trade.leftover) add(trade.leftover.tokenId, trade.leftover.amount);
  }
  return changes;
}

/** These tokens' balances on the chain, or every sample token's, by token id. */
export async function holdingsOnChain(
  network,
  owner: string,
  symbols = network.chain.tokens.map(({ symbol }) => symbol),
): Promise<Record<string, bigint>> {
  const entries = symbols.map(async (symbol) => [
    network.token(symbol).id,
    await network.balance(owner, symbol),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export function difference(before: Record<string, bigint>, after: Record<string, bigint>) {
  return Object.fromEntries(
    Object.entries(after).flatMap(([id, amount]) =>
      amount === before[id] ? [] : [[id, amount - before[id]]],
    ),
  );
}

export const decimalsOn = (network) => (tokenId: string) => network.token(tokenId.split(':')[1]).decimals;

/** Runs trades, and returns them with the wallet's real changes and the changes that their receipts claim. */
export async function audited(network, owner: string, run: () => Promise<Trade | Trade[]>) {
  const before = await holdingsOnChain(network, owner);
  const trades = [await run()].flat();
  const onChain = difference(before, await holdingsOnChain(network, owner));
  return { trade: trades.at(-1), onChain, onReceipt: changesOnReceipts(trades, decimalsOn(network)) };
}
