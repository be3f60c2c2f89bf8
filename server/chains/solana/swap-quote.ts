import { isTransactionWithinSizeLimit } from '@solana/kit';

import type { SwapIntent } from '@core/checks/intent';
import { minimumOut, splitFee } from '@core/money';
import { NATIVE, tokenIdOf } from '@core/token-id';
import { SOLANA_PROGRAMS, SOLANA_VENUES } from '@core/venues/solana';

import type { Chain, SwapPricing, SwapRequest } from '../chain';
import { ChainRefusal } from '../refusal';
import { balanceIn, readTokenAccount } from './accounts';
import { feePerMillion } from './curve';
import { USDC, WRAPPED_SOL } from './instructions';
import { mintOf, NATIVE_POOLS, type PoolFinder } from './market';
import { costPlan, holdingOf, instructionsFor, payerOf, type Plan } from './plan';
import { curveAccounts, sideOf } from './pools';
import { fillOn, findRoutes, mintOut, type Fill } from './routes';
import { readAccounts, readTariff, type Rpc } from './rpc';
import { unsignedTransaction } from './signing';
import { newSeed } from './submit';

const MAX_AMOUNT = 2n ** 64n - 1n;

const idOfMint = (mint: string): string => tokenIdOf('solana', mint === WRAPPED_SOL.mint ? NATIVE : mint);

/** One round trip reads the pools, the wallet and the tariff. The rest is arithmetic. */
export async function quoteSwap(
  rpc: Rpc,
  findPools: PoolFinder,
  { feeAddress, sponsorAddress }: Pick<Chain, 'feeAddress' | 'sponsorAddress'>,
  request: SwapRequest,
): Promise<SwapPricing> {
  const { owner, from, to, amountIn, slippageBps } = request;
  const [fromMint, toMint] = [mintOf(from.contractAddress), mintOf(to.contractAddress)];
  const { fee, swapped } = splitFee(amountIn);
  const sponsor = request.sponsored ? sponsorAddress : null;
  const pools = await findPools([NATIVE_POOLS, from, to]);
  const programOf = (mint: string): string => {
    const pool = pools.find(({ mints }) => mints.includes(mint));
    return pool?.tokenPrograms[sideOf(pool, mint)] ?? SOLANA_PROGRAMS.token;
  };
  const [source, target, usdc] = [
    holdingOf(owner, fromMint, programOf(fromMint)),
    holdingOf(owner, toMint, programOf(toMint)),
    holdingOf(owner, USDC.mint),
  ];
  const fees = holdingOf(feeAddress, fromMint, source.tokenProgram);

  const wallet = [owner, source.address, target.address, usdc.address, fees.address];
  const [accounts, tariff] = await Promise.all([
    readAccounts(rpc, [...wallet, ...pools.flatMap(curveAccounts)]),
    readTariff(rpc),
  ]);
  const native = accounts.get(owner)?.lamports ?? 0n;

  function price(fill: Fill): ReturnType<typeof costPlan> {
    // The holder opens the fee address's account if it lacks one, so that a listed token can always be sold.
    const paidInto = [
      target,
      ...(fill.middle && fill.legs[0] && mintOut(fill.legs[0]) === USDC.mint ? [usdc] : []),
      ...(fee > 0n ? [fees] : []),
    ];
    const openings = paidInto.filter(
      ({ mint, address }) => mint !== WRAPPED_SOL.mint && !readTokenAccount(accounts.get(address)),
    );
    const asset = { mint: fromMint, tokenProgram: source.tokenProgram, decimals: from.decimals };
    const legs = fill.legs.map(({ pool, sideIn }) => ({ pool, sideIn }));
    const middleAmount = fill.middle && String(fill.middle.amount);
    return costPlan(tariff, { openings, from: asset, recipient: null, legs, middleAmount }, sponsor !== null);
  }

  const repayment = sponsor === null ? null : { sponsor, amount: 1n };
  const ends = { from: from.contractAddress, to: to.contractAddress };
  const intent: SwapIntent = {
    kind: 'swap',
    networkId: 'solana',
    owner,
    ...ends,
    amountIn,
    fee,
    feeAddress,
    minOut: 1n,
    maxNetworkCost: 0n,
    repayment,
  };
  const fits = (plan: Plan): boolean =>
    isTransactionWithinSizeLimit(
      unsignedTransaction(payerOf(intent), owner, instructionsFor(intent, plan, newSeed())),
    );

  const fill = (amountIn > MAX_AMOUNT / 2n ? [] : findRoutes(pools, accounts, fromMint, toMint))
    .map((legs) => fillOn(legs, swapped, slippageBps))
    .sort((a, b) => Number(b.amountOut - a.amountOut))
    .find((each) => each.legs.length === 1 || fits(price(each).plan));
  if (!fill)
    throw new ChainRefusal(
      'no_route',
      `No pool can swap that much ${from.symbol} for ${to.symbol}. Try less.`,
    );
  if (fill.amountOut === 0n)
    throw new ChainRefusal('amount_too_small', `That is too little to buy any ${to.symbol}.`);
  if (sponsor && native + minimumOut(fill.amountOut, slippageBps) < tariff.floor) {
    throw new ChainRefusal(
      'amount_too_small',
      'That buys less SOL than the least that a Solana wallet may hold.',
    );
  }

  const { plan, ...cost } = price(fill);
  const [first] = fill.legs;
  return {
    ...cost,
    plan: { ...plan },
    balances: {
      from: from.contractAddress === NATIVE ? native : balanceIn(accounts.get(source.address), owner),
      native,
    },
    expectedOut: fill.amountOut,
    outAtSpot: fill.outAtSpot,
    route: fill.legs.map((leg) => ({
      venue: SOLANA_VENUES[leg.pool.venue].name,
      feePerMillion: feePerMillion(leg.curve),
      fromTokenId: idOfMint(leg.pool.mints[leg.sideIn]),
      toTokenId: idOfMint(mintOut(leg)),
    })),
    sellBack: request.withSellBack
      ? fillOn(fill.back, splitFee(fill.amountOut).swapped, slippageBps).amountOut
      : null,
    leftover:
      fill.middle && first ? { tokenId: idOfMint(mintOut(first)), amount: fill.middle.leftover } : null,
  };
}
