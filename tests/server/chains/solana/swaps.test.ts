import { describe, expect, it } from 'vitest';

import { impactBps } from '@core/money';
import { sampleOf } from '@sandbox/solana/samples';
import { holdingOf } from '@server/chains/solana/holdings';

import { newWallet, REPAYMENT, startSolana } from './harness';

const solana = await startSolana();
const { local, chain, token, tokens, units, walletWith, watch, quoteSwap, execute } = solana;
const symbolOf = (id: string) => tokens.find((each) => each.id === id)!.symbol;

/** Runs a swap, and holds the quote, the outcome and both wallets' balances to one another. */
async function swapExactly(
  wallet: ReturnType<typeof newWallet>,
  from: string,
  to: string,
  amount: string | bigint,
) {
  const [own, fees] = await Promise.all([watch(wallet.address), watch(chain.feeAddress)]);
  const quote = await quoteSwap(wallet.address, from, to, amount);
  const { pricing, intent } = quote;
  expect(await execute(wallet, quote)).toEqual({
    state: 'succeeded',
    amountOut: pricing.expectedOut,
    fee: intent.fee,
    leftover: pricing.leftover,
    networkCost: pricing.networkCost,
    advance: 0n,
    repaid: 0n,
  });
  expect(pricing.networkCost).toBeLessThanOrEqual(pricing.maxNetworkCost);

  const expected: Record<string, bigint> = { SOL: -pricing.networkCost };
  const add = (symbol: string, change: bigint) => (expected[symbol] = (expected[symbol] ?? 0n) + change);
  add(from, -intent.amountIn);
  add(to, pricing.expectedOut);
  if (pricing.leftover?.amount) add(symbolOf(pricing.leftover.tokenId), pricing.leftover.amount);
  expect(await own()).toEqual(expected);
  expect(await fees()).toEqual(intent.fee ? { [from]: intent.fee } : {});
  return quote;
}

const closeFeeAccount = (symbol: string) =>
  local.ledger.write(new Map([[holdingOf(chain.feeAddress, sampleOf(token(symbol))).address, null]]));

describe('a swap on Solana', () => {
  it.each([
    ['token to token', 'USDC', 'WBTC', '100', ['CPMM']],
    ['token to token on AMM v4', 'USDC', 'RAY', '100', ['AMM v4']],
    ['SOL to a token', 'SOL', 'BONK', '1', ['CPMM']],
    ['a token to SOL', 'USDC', 'SOL', '100', ['AMM v4']],
    ['two hops through SOL', 'USDC', 'BONK', '100', ['AMM v4', 'CPMM']],
    ['two hops through USDC', 'SOL', 'WBTC', '1', ['AMM v4', 'CPMM']],
    ['into Token-2022, with a creator fee on the input', 'SOL', 'PUMP', '1', ['CPMM']],
    ['out of Token-2022, with a creator fee on the output', 'PUMP', 'USDC', '5000', ['CPMM', 'AMM v4']],
  ])('pays exactly the quote: %s', async (_, from, to, amount, venues) => {
    const wallet = await walletWith({ [from]: amount, SOL: '2' });
    const { pricing } = await swapExactly(wallet, from, to, amount);
    expect(pricing.route.map((hop) => hop.venue)).toEqual(venues.map((venue) => `Raydium ${venue}`));
  });

  it('returns what sell-back said when sold straight back', async () => {
    for (const symbol of ['THIN', 'PUMP', 'WIF']) {
      const wallet = await walletWith({ USDC: '300', SOL: '1' });
      const { pricing: buy } = await swapExactly(wallet, 'USDC', symbol, '300');
      const { pricing: sale } = await swapExactly(wallet, symbol, 'USDC', buy.expectedOut);
      expect(sale.expectedOut).toBe(buy.sellBack);
    }
  });

  it('moves to a dearer but deeper pool for a large amount', async () => {
    const feeFor = async (amount: string) =>
      (await quoteSwap(newWallet().address, 'USDC', 'JUP', amount)).pricing.route.map(
        (hop) => hop.feePerMillion,
      );
    expect(await feeFor('200000')).toEqual([10_000]);
    expect(await feeFor('100')).not.toEqual([10_000]);
  });

  it('shows a high impact in a thin pool and none in a deep one', async () => {
    const impactOf = async (symbol: string) => {
      const { pricing } = await quoteSwap(newWallet().address, 'USDC', symbol, '500');
      return impactBps(pricing.expectedOut, pricing.outAtSpot);
    };
    expect(await impactOf('THIN')).toBeGreaterThan(1_000);
    expect(await impactOf('BONK')).toBeLessThan(10);
  });

  it('works with exactly the SOL that gates it', async () => {
    const wallet = await walletWith({ USDC: '10' });
    const { pricing } = await quoteSwap(wallet.address, 'USDC', 'PUMP', '10');
    expect(pricing.balances).toEqual({ from: units('USDC', '10'), native: 0n });
    await local.fund(wallet.address, token('SOL'), pricing.nativeNeeded);
    await swapExactly(wallet, 'USDC', 'PUMP', '10');
  });

  it('leaves enough after Max on SOL to sell what it bought', async () => {
    closeFeeAccount('WBTC');
    const wallet = await walletWith({ SOL: '1' });
    const { pricing } = await swapExactly(
      wallet,
      'SOL',
      'WBTC',
      units('SOL', '1') - (await chain.nativeReserve()),
    );
    const { pricing: sale } = await swapExactly(wallet, 'WBTC', 'SOL', pricing.expectedOut);
    expect(sale.balances.native).toBeGreaterThanOrEqual(sale.nativeNeeded);
  });

  it.each([
    ['PUMP', 'BONK', '5000'],
    ['PUMP', 'USDC', '5000'],
    ['WBTC', 'THIN', '0.001'],
    ['WBTC', 'SOL', '0.001'],
  ])(
    'sells %s for %s when the fee address has no account for it, and shows that rent',
    async (from, to, amount) => {
      const wallet = await walletWith({ [from]: amount, SOL: '1' });
      const { pricing: usual } = await quoteSwap(wallet.address, from, to, amount);
      closeFeeAccount(from);
      const { pricing } = await swapExactly(wallet, from, to, amount);
      expect(pricing.networkCost - usual.networkCost).toBeGreaterThanOrEqual(local.ledger.rentFor(165));
    },
  );

  it('takes no fee from an amount too small to have one', async () => {
    const { intent } = await swapExactly(await walletWith({ WBTC: '1', SOL: '1' }), 'WBTC', 'USDC', 99n);
    expect(intent.fee).toBe(0n);
  });

  it('refuses an amount that buys nothing, or that the chain cannot carry', async () => {
    const { address } = newWallet();
    await expect(quoteSwap(address, 'USDC', 'WBTC', 2n)).rejects.toMatchObject({ code: 'amount_too_small' });
    await expect(quoteSwap(address, 'USDC', 'WBTC', 2n ** 70n)).rejects.toMatchObject({ code: 'no_route' });
  });
});

describe('a swap that the chain reverts', () => {
  it.each([
    ['the CPMM', 'WBTC', 'WBTC'],
    ['AMM v4', 'RAY', 'RAY'],
    ['the second of two hops', 'BONK', 'BONK'],
    ['the first of two hops', 'WIF', 'USDC'],
  ])('takes only the network fee when the price passes the slippage on %s', async (_, to, moved) => {
    const wallet = await walletWith({ USDC: '100', SOL: '1' });
    const quote = await quoteSwap(wallet.address, 'USDC', to, '100');
    const submission = await solana.sign(wallet, quote);
    await local.movePrice(token(moved), moved === to ? 3 : -3);
    const [own, fees] = await Promise.all([watch(wallet.address), watch(chain.feeAddress)]);
    await chain.broadcast(submission);

    const outcome = await chain.outcome(quote.intent, submission);
    const { SOL, ...others } = await own();
    expect(outcome).toEqual({
      state: 'reverted',
      ending: 'slippage',
      networkCost: -SOL,
      advance: 0n,
      repaid: 0n,
    });
    expect([others, await fees()]).toEqual([{}, {}]);
  });

  it('does not revert when the first hop has moved, but within the slippage, since the quote', async () => {
    const wallet = await walletWith({ USDC: '100', SOL: '1' });
    const quote = await quoteSwap(wallet.address, 'USDC', 'BONK', '100');
    await local.movePrice(token('USDC'), -0.6);
    const outcome = await execute(wallet, quote);
    expect(outcome.state === 'succeeded' && outcome.amountOut < quote.pricing.expectedOut).toBe(true);
  });

  it.each([
    ['USDC', 'WBTC', '100'],
    ['USDC', 'RAY', '100'],
    ['USDC', 'RAY', '90000'],
    ['SOL', 'BONK', '5'],
  ])('says the funds were short for %s to %s, %s', async (from, to, amount) => {
    const wallet = await walletWith({ USDC: '50', SOL: '1' });
    const outcome = await execute(wallet, await quoteSwap(wallet.address, from, to, amount));
    expect(outcome).toMatchObject({ state: 'reverted', ending: 'funds' });
  });
});

describe('a gas top-up', () => {
  it('gives SOL to a wallet with none, and repays the sponsor in USDC', async () => {
    const wallet = await walletWith({ USDC: '10' });
    const [own, sponsor] = await Promise.all([watch(wallet.address), watch(chain.sponsorAddress!)]);
    const quote = await quoteSwap(wallet.address, 'USDC', 'SOL', '2', { sponsored: true });
    const { expectedOut, sponsorOutlay, nativeNeeded } = quote.pricing;

    expect(nativeNeeded).toBe(0n);
    expect(await execute(wallet, quote)).toMatchObject({
      state: 'succeeded',
      amountOut: expectedOut,
      networkCost: sponsorOutlay,
      advance: sponsorOutlay,
      repaid: REPAYMENT,
    });
    expect(await own()).toEqual({ USDC: -units('USDC', '2') - REPAYMENT, SOL: expectedOut });
    expect(await sponsor()).toEqual({ USDC: REPAYMENT, SOL: -sponsorOutlay! });
  });

  it('costs the sponsor only the quoted fee when the user spoils it', async () => {
    const wallet = await walletWith({ USDC: '1' });
    const sponsor = await watch(chain.sponsorAddress!);
    const quote = await quoteSwap(wallet.address, 'USDC', 'SOL', '2', { sponsored: true });
    const { sponsorOutlay } = quote.pricing;
    expect(await execute(wallet, quote)).toMatchObject({
      state: 'reverted',
      advance: sponsorOutlay,
      repaid: 0n,
    });
    expect(await sponsor()).toEqual({ SOL: -sponsorOutlay! });
  });

  it('is refused when it would leave the wallet under the rent floor', async () => {
    const quote = quoteSwap(newWallet().address, 'USDC', 'SOL', '0.01', { sponsored: true });
    await expect(quote).rejects.toMatchObject({ code: 'amount_too_small' });
  });
});
