import { minimumOut, splitFee, toDecimal } from '@core/money';
import { SOLANA_VENUES } from '@core/venues/solana';

import type { SwapPricing, SwapRequest } from '../chain';
import { ChainRefusal } from '../refusal';
import { balanceIn, readTokenAccount, type Accounts } from './accounts';
import type { Adapter, SwapPlan } from './adapter';
import { priceTransaction, unitPriceFor, UNITS, type Rent } from './costs';
import { feePerMillion } from './curve';
import { holdingOf } from './holdings';
import { USDC, WRAPPED_SOL, type Asset, type Holding } from './instructions';
import { distinctPools, SOL_LISTED, tokenIdOfMint } from './listings';
import { curveAccounts } from './pools';
import { accountsAt } from './queries';
import {
  bestRoute,
  mintIn,
  mintOut,
  openPools,
  outAtSpot,
  poolsAfter,
  type OpenPool,
  type Route,
} from './routes';

const isSol = (asset: Asset): boolean => asset.mint === WRAPPED_SOL.mint;
const inSol = (lamports: bigint): string => `${toDecimal(lamports, WRAPPED_SOL.decimals)} SOL`;

function sellBackOf(pools: readonly OpenPool[], route: Route, from: Asset, to: Asset): bigint | null {
  const sale = bestRoute(poolsAfter(pools, route), to.mint, from.mint, splitFee(route.amountOut).swapped);
  return sale && sale.amountOut > 0n ? sale.amountOut : null;
}

/** Those of the accounts that must be opened first. */
function unopened(holdings: readonly Holding[], accounts: Accounts): Holding[] {
  return holdings.filter(({ address, owner }) => {
    const held = readTokenAccount(accounts.get(address));
    if (held && (held.owner !== owner || held.frozen)) {
      throw new ChainRefusal(
        'no_route',
        `The token account ${address} is frozen or has changed hands, so this swap cannot pay into it.`,
      );
    }
    return !held;
  });
}

/** Solana refuses a transaction that leaves a wallet with some SOL but less than its rent. */
function requireRentFloor(lamportsAfter: bigint, rent: Rent, what: string): void {
  if (lamportsAfter < rent.wallet) {
    throw new ChainRefusal(
      'amount_too_small',
      `Enter a larger amount. On Solana, ${what} must be at least ${inSol(rent.wallet)}.`,
    );
  }
}

/** One round trip when the tokens have been seen lately, and two when not. */
export async function quoteSwap(adapter: Adapter, request: SwapRequest): Promise<SwapPricing> {
  const { rpc, feeAddress } = adapter;
  const { owner, sponsored } = request;
  const sponsor = sponsored ? adapter.sponsor?.address : null;
  if (sponsor === undefined)
    throw new ChainRefusal(
      'sponsor_unavailable',
      'Gas cannot be advanced on Solana here. Receive some SOL instead.',
    );

  const [listings, rent] = await Promise.all([
    adapter.listings.of([request.from, request.to, SOL_LISTED]),
    adapter.rent(),
  ]);
  const noRoute = new ChainRefusal(
    'no_route',
    `No pool can swap this much ${request.from.symbol} for ${request.to.symbol} right now.`,
  );
  const [from, to] = listings.map(({ asset }) => asset);
  if (!from || !to || from.mint === to.mint) throw noRoute;
  if (sponsor && !(from.mint === USDC.mint && isSol(to))) throw noRoute;

  const candidates = distinctPools(listings);
  const [source, destination, middle] = [
    holdingOf(owner, from),
    holdingOf(owner, to),
    holdingOf(owner, USDC),
  ];
  const feeHolding = holdingOf(feeAddress, from);
  const sponsorHoldings = sponsor ? [holdingOf(sponsor, USDC)] : [];
  const [accounts, unitPrice] = await rpc.ask(
    accountsAt([
      ...candidates.flatMap(curveAccounts),
      ...[source, destination, middle, feeHolding, ...sponsorHoldings].flatMap((holding) => [
        holding.address,
        holding.owner,
      ]),
    ]),
    unitPriceFor(candidates.map((pool) => pool.address)),
  );
  const lamportsOf = (address: string): bigint => accounts.get(address)?.lamports ?? 0n;

  const { fee, swapped } = splitFee(request.amountIn);
  const pools = openPools(candidates, accounts);
  const route = bestRoute(pools, from.mint, to.mint, swapped);
  if (!route) throw noRoute;
  if (route.amountOut === 0n)
    throw new ChainRefusal('amount_too_small', `That amount is too small to buy any ${request.to.symbol}.`);
  if (isSol(from) && fee > 0n) requireRentFloor(lamportsOf(feeAddress) + fee, rent, 'the first app fee');
  if (sponsor)
    requireRentFloor(
      lamportsOf(owner) + minimumOut(route.amountOut, request.slippageBps),
      rent,
      "a wallet's balance",
    );

  // If the fee address has no account for this token, the seller opens it, so that no token is ever unsellable.
  const [first, second] = route.legs;
  const paidInto = [
    ...sponsorHoldings,
    ...(fee > 0n && !isSol(from) ? [feeHolding] : []),
    ...(second && mintIn(second) === USDC.mint ? [middle] : []),
    ...(isSol(to) ? [] : [destination]),
  ];
  const swapUnits = route.legs.reduce((sum, { pool }) => sum + UNITS[pool.venue], 0);
  const { budget, ...costs } = priceTransaction(
    { sponsored, swapUnits, unitPrice, openings: unopened(paidInto, accounts) },
    rent,
  );
  const wraps = route.legs.some(({ pool }) => pool.mints.includes(WRAPPED_SOL.mint));
  const payerNeeds = costs.maxNetworkCost + (wraps ? rent.tokenAccount : 0n) + rent.wallet;
  if (sponsor && lamportsOf(sponsor) < payerNeeds) {
    throw new ChainRefusal(
      'sponsor_unavailable',
      'Gas cannot be advanced on Solana right now. Receive some SOL instead.',
    );
  }

  const plan: SwapPlan = {
    budget,
    from,
    legs: route.legs.map(({ pool, sideIn }) => ({ pool, sideIn })),
    middleAmount: second ? String(second.amountIn) : null,
    wrappingRent: wraps ? String(rent.tokenAccount) : null,
  };
  return {
    ...costs,
    plan,
    nativeNeeded: sponsor ? 0n : payerNeeds,
    sponsorOutlay: sponsor ? costs.networkCost : null,
    balances: {
      from: isSol(from) ? lamportsOf(owner) : balanceIn(accounts.get(source.address), owner),
      native: lamportsOf(owner),
    },
    expectedOut: route.amountOut,
    outAtSpot: outAtSpot(route),
    route: route.legs.map((leg) => ({
      venue: SOLANA_VENUES[leg.pool.venue].name,
      fromTokenId: tokenIdOfMint(mintIn(leg)),
      toTokenId: tokenIdOfMint(mintOut(leg)),
      feePerMillion: feePerMillion(leg.curve),
    })),
    sellBack: request.withSellBack ? sellBackOf(pools, route, from, to) : null,
    leftover: second
      ? { tokenId: tokenIdOfMint(mintIn(second)), amount: first.amountOut - second.amountIn }
      : null,
  };
}
