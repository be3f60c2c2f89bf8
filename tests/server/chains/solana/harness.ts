import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getBase64EncodedWireTransaction, getTransactionDecoder } from '@solana/kit';
import { afterAll } from 'vitest';

import type { ListedToken } from '@core/catalogue';
import type { Intent, SwapIntent, WithdrawIntent } from '@core/checks/intent';
import { checkSolanaTransactions } from '@core/checks/solana';
import { fromDecimal, minimumOut, splitFee } from '@core/money';
import { tokenIdOf } from '@core/token-id';
import { startSolanaChain } from '@sandbox/solana';
import type { Pricing } from '@server/chains/chain';
import { createSolanaChain } from '@server/chains/solana';
import { call, createRpc } from '@server/chains/solana/rpc';
import { keypairOf, type Keypair } from '@server/chains/solana/signing';

export const REPAYMENT = 350_000n;

export const newWallet = () => keypairOf(randomBytes(32));

/** As if it had been through the database. */
const stored = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

export function signAs(wallet: Keypair, transaction: string) {
  return getBase64EncodedWireTransaction(
    wallet.sign(getTransactionDecoder().decode(Buffer.from(transaction, 'base64'))),
  );
}

/** A local chain for one test file, the adapter on it, and a trade's steps signed with local keys. */
export async function startSolana() {
  const dataDir = mkdtempSync(join(tmpdir(), 'solana-'));
  const local = await startSolanaChain({ dataDir, port: 0 });
  afterAll(async () => {
    await local.stop();
    rmSync(dataDir, { recursive: true });
  });
  const settings = {
    rpcUrl: local.rpcUrl,
    feeAddress: local.feeAddress,
    sponsorKey: local.sponsorKey,
    pollMs: 10,
  };
  const chain = createSolanaChain(settings);
  const tokens: ListedToken[] = local.tokens.map((entry) => ({
    ...entry,
    id: tokenIdOf('solana', entry.contractAddress),
  }));
  const token = (symbol: string) => tokens.find((each) => each.symbol === symbol)!;
  const units = (symbol: string, amount: string) => fromDecimal(amount, token(symbol).decimals);
  const repaymentOf = (pricing: Pricing) =>
    pricing.sponsorOutlay === null ? null : { sponsor: chain.sponsorAddress!, amount: REPAYMENT };

  async function walletWith(holdings: Record<string, string>) {
    const wallet = newWallet();
    for (const [symbol, amount] of Object.entries(holdings))
      await local.fund(wallet.address, token(symbol), units(symbol, amount));
    return wallet;
  }

  async function balancesOf(owner: string) {
    const found = await chain.balances(owner, tokens);
    return Object.fromEntries(tokens.map(({ symbol, id }) => [symbol, found.get(id)!]));
  }

  /** What changes in a wallet from now on, by symbol, leaving out what does not. */
  async function watch(owner: string) {
    const before = await balancesOf(owner);
    return async () => {
      const changes = Object.entries(await balancesOf(owner)).map(([symbol, after]) => [
        symbol,
        after - before[symbol]!,
      ]);
      return Object.fromEntries(changes.filter(([, change]) => change !== 0n));
    };
  }

  async function quoteSwap(
    owner: string,
    from: string,
    to: string,
    amount: string | bigint,
    { slippageBps = 100, sponsored = false } = {},
  ) {
    const amountIn = typeof amount === 'string' ? units(from, amount) : amount;
    const request = { owner, from: token(from), to: token(to), amountIn, slippageBps, sponsored };
    const pricing = await chain.quoteSwap({ ...request, withSellBack: true, abandoned: [] });
    const intent: SwapIntent = {
      kind: 'swap',
      networkId: 'solana',
      owner,
      from: token(from).contractAddress,
      to: token(to).contractAddress,
      amountIn,
      fee: splitFee(amountIn).fee,
      feeAddress: chain.feeAddress,
      minOut: minimumOut(pricing.expectedOut, slippageBps),
      maxNetworkCost: pricing.maxNetworkCost,
      repayment: repaymentOf(pricing),
    };
    return { pricing, intent };
  }

  async function quoteWithdrawal(owner: string, destination: string, usdc: string) {
    const amount = units('USDC', usdc);
    const pricing = await chain.quoteWithdrawal({ owner, destination, amount, abandoned: [] });
    const intent: WithdrawIntent = {
      kind: 'withdraw',
      networkId: 'solana',
      owner,
      destination,
      amount,
      maxNetworkCost: pricing.maxNetworkCost,
      repayment: repaymentOf(pricing),
    };
    return { pricing, intent };
  }

  async function sign(wallet: Keypair, { intent, pricing }: { intent: Intent; pricing: Pricing }) {
    const unsigned = stored(await chain.build(intent, stored(pricing.plan)));
    checkSolanaTransactions(intent, unsigned.transactions);
    return stored(await chain.assemble(unsigned, [signAs(wallet, unsigned.transactions[0]!)], []));
  }

  async function execute(wallet: Keypair, quote: { intent: Intent; pricing: Pricing }) {
    const submission = await sign(wallet, quote);
    await chain.broadcast(submission);
    return chain.outcome(quote.intent, submission);
  }

  const control = (method: string, value: number) => createRpc(local.rpcUrl).ask(call(method, value));

  return {
    local,
    settings,
    chain,
    tokens,
    token,
    units,
    walletWith,
    balancesOf,
    watch,
    quoteSwap,
    quoteWithdrawal,
    sign,
    execute,
    control,
  };
}
