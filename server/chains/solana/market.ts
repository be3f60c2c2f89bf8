import type { ListedToken } from '@core/catalogue';
import { USD_DECIMALS } from '@core/money';
import { NATIVE } from '@core/token-id';

import { balanceIn } from './accounts';
import type { Adapter } from './adapter';
import { otherSide } from './curve';
import { holdingOf } from './holdings';
import { USDC, WRAPPED_SOL } from './instructions';
import { distinctPools, mintOf, SOL_LISTED } from './listings';
import { curveAccounts, sideOf } from './pools';
import { accountsAt, MAX_ACCOUNTS_PER_CALL, mintsHeldBy } from './queries';
import { openPools, type OpenPool } from './routes';
import { chunks } from './rpc';

const ONE_DOLLAR = 10n ** BigInt(USD_DECIMALS);
const TOKENS_PER_PRICE_BATCH = 50;

/** A long list is first narrowed to what the wallet holds, since each token's address is slow to derive. */
export async function balances(
  adapter: Adapter,
  owner: string,
  tokens: readonly ListedToken[],
): Promise<Map<string, bigint>> {
  if (tokens.length <= MAX_ACCOUNTS_PER_CALL) return readHoldings(adapter, owner, tokens);
  const [mints] = await adapter.rpc.ask(mintsHeldBy(owner));
  const isHeld = ({ contractAddress }: ListedToken): boolean =>
    contractAddress === NATIVE || mints.has(contractAddress);
  const unheld = tokens.filter((token) => !isHeld(token)).map(({ id }) => [id, 0n] as const);
  return new Map([...unheld, ...(await readHoldings(adapter, owner, tokens.filter(isHeld)))]);
}

async function readHoldings(
  adapter: Adapter,
  owner: string,
  tokens: readonly ListedToken[],
): Promise<Map<string, bigint>> {
  const assets = await adapter.listings.assetsOf(
    tokens.map(({ contractAddress }) => mintOf(contractAddress)),
  );
  const places = tokens.flatMap(({ id, contractAddress }) => {
    if (contractAddress === NATIVE) return [{ id, address: owner }];
    const asset = assets.get(contractAddress);
    return asset ? [{ id, address: holdingOf(owner, asset).address }] : [];
  });
  const [accounts] = await adapter.rpc.ask(accountsAt(places.map(({ address }) => address)));
  return new Map(
    places.map(({ id, address }) => {
      const account = accounts.get(address);
      return [id, address === owner ? (account?.lamports ?? 0n) : balanceIn(account, owner)];
    }),
  );
}

/** The price in whichever pool holds the most dollars on its other side. */
function spotPrice(
  mint: string,
  decimals: number,
  pools: readonly OpenPool[],
  hubs: ReadonlyMap<string, { price: bigint; decimals: number }>,
): bigint | null {
  let deepest: { depth: bigint; price: bigint } | null = null;
  for (const { pool, curve } of pools) {
    const side = sideOf(pool, mint);
    const hub = pool.mints.includes(mint) && hubs.get(pool.mints[otherSide(side)]);
    if (!hub) continue;
    const depth = (curve.reserves[otherSide(side)] * hub.price) / 10n ** BigInt(hub.decimals);
    if (!deepest || depth > deepest.depth)
      deepest = { depth, price: (depth * 10n ** BigInt(decimals)) / curve.reserves[side] };
  }
  return deepest?.price ?? null;
}

export async function prices(
  { rpc, listings }: Adapter,
  tokens: readonly ListedToken[],
): Promise<Map<string, bigint>> {
  const found = new Map<string, bigint>();
  for (const batch of chunks(tokens, TOKENS_PER_PRICE_BATCH)) {
    const candidates = distinctPools(await listings.of([SOL_LISTED, ...batch]));
    const [accounts] = await rpc.ask(accountsAt(candidates.flatMap(curveAccounts)));
    const pools = openPools(candidates, accounts);

    const hubs = new Map([[USDC.mint, { price: ONE_DOLLAR, decimals: USDC.decimals }]]);
    const solPrice = spotPrice(WRAPPED_SOL.mint, WRAPPED_SOL.decimals, pools, hubs);
    if (solPrice) hubs.set(WRAPPED_SOL.mint, { price: solPrice, decimals: WRAPPED_SOL.decimals });
    for (const { id, contractAddress, decimals } of batch) {
      const mint = mintOf(contractAddress);
      const price = hubs.get(mint)?.price ?? spotPrice(mint, decimals, pools, hubs);
      if (price) found.set(id, price);
    }
  }
  return found;
}
