import type { Balances, Holding } from '@core/api/portfolio';
import type { ListedToken } from '@core/catalogue';
import { usdValue } from '@core/money';
import { NETWORKS, type NetworkId } from '@core/networks';
import { nativeIdOf, usdcIdOf } from '@core/token-id';

import type { ServerContext } from '../context';
import { percentChange } from '../tokens/percent-change';
import { within } from '../tokens/within';
import { decimalOrNull, READ_TIMEOUT_MS, readAmounts, visitWallets } from './holdings';

interface Held {
  readonly token: ListedToken;
  readonly amount: bigint | null;
  readonly spendable: bigint | null;
  readonly valueUsd: bigint | null;
  readonly dayAgoUsd: bigint | null;
}

export async function readBalances(
  ctx: ServerContext,
  userId: string,
  networkIds: readonly NetworkId[],
): Promise<Balances> {
  const addresses = await visitWallets(ctx, userId);
  const readAt = ctx.now().toISOString();
  const networks = await Promise.all(
    networkIds.map(async (networkId) => {
      const address = addresses[NETWORKS[networkId].chainFamily];
      return { networkId, address, held: await readNetwork(ctx, networkId, address) };
    }),
  );
  const everything = networks.flatMap(({ held }) => held);
  return {
    networks: networks.map(({ networkId, address, held }) => ({
      networkId,
      address,
      available: held.some(({ amount }) => amount !== null),
      valueUsd: decimalOrNull(totalValue(held)),
      holdings: held.map((holding) => present(ctx, holding)),
    })),
    totalUsd: decimalOrNull(totalValue(everything)),
    complete: everything.every(({ valueUsd }) => valueUsd !== null),
    change24h: dayChange(everything),
    readAt,
  };
}

async function readNetwork(ctx: ServerContext, networkId: NetworkId, owner: string): Promise<Held[]> {
  const tokens = ctx.tokens.onNetwork(networkId);
  const nativeId = nativeIdOf(networkId);
  const amounts = await readAmounts(ctx, networkId, owner, tokens);
  const nativeSpendable = await lessReserve(ctx, networkId, amounts.get(nativeId) ?? null);
  const isShown = ({ id }: ListedToken): boolean =>
    id === nativeId || id === usdcIdOf(networkId) || (amounts.size > 0 && amounts.get(id) !== 0n);

  return tokens.filter(isShown).map((token) => {
    const amount = amounts.get(token.id) ?? null;
    const price = ctx.tokens.prices.get(networkId, token.id);
    const valueAt = (usd: bigint | null | undefined): bigint | null =>
      amount && (usd ? usdValue(amount, token.decimals, usd) : null);
    return {
      token,
      amount,
      spendable: token.id === nativeId ? nativeSpendable : amount,
      valueUsd: valueAt(price?.usd),
      dayAgoUsd: valueAt(price?.dayAgoUsd),
    };
  });
}

async function lessReserve(
  ctx: ServerContext,
  networkId: NetworkId,
  native: bigint | null,
): Promise<bigint | null> {
  if (!native) return native;
  try {
    const reserve = await within(READ_TIMEOUT_MS, ctx.chains[networkId].nativeReserve());
    return native > reserve ? native - reserve : 0n;
  } catch (err) {
    ctx.log.warn({ err, networkId }, 'the gas reserve could not be read');
    return null;
  }
}

function totalValue(held: readonly Held[]): bigint | null {
  const values = held.flatMap(({ valueUsd }) => valueUsd ?? []);
  return values.length > 0 ? values.reduce((sum, value) => sum + value) : null;
}

/** Unknown when a holding that counts toward the total has no price from a day ago. */
function dayChange(held: readonly Held[]): string | null {
  let [before, after] = [0n, 0n];
  for (const { valueUsd, dayAgoUsd } of held) {
    if (valueUsd === null) continue;
    if (dayAgoUsd === null) return null;
    before += dayAgoUsd;
    after += valueUsd;
  }
  return percentChange(before, after);
}

function present(ctx: ServerContext, { token, amount, spendable, valueUsd }: Held): Holding {
  return {
    token: ctx.tokens.present(token),
    amount: decimalOrNull(amount, token.decimals),
    spendable: decimalOrNull(spendable, token.decimals),
    valueUsd: decimalOrNull(valueUsd),
  };
}
