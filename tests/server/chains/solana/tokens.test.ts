import { base58 } from '@scure/base';
import { describe, expect, it } from 'vitest';

import { toDecimal, USD_DECIMALS } from '@core/money';
import { derivedAddress } from '@core/venues/solana-accounts';
import { SAMPLE_POOLS, sampleAddress, sampleOf } from '@sandbox/solana/samples';
import { createSolanaChain } from '@server/chains/solana';
import { holdingOf } from '@server/chains/solana/holdings';
import { AMM_V4_POOL, CPMM_POOL } from '@server/chains/solana/layouts';
import { accountsAt } from '@server/chains/solana/queries';
import { createRpc } from '@server/chains/solana/rpc';

import { newWallet, startSolana } from './harness';
import { startRelay } from './relay';

const { local, chain, settings, token, tokens, quoteSwap, walletWith } = await startSolana();
const { ledger } = local;
const poolOf = (symbol: string) =>
  SAMPLE_POOLS.find((pool) => pool.tokens.some((each) => each.symbol === symbol))!.address;

describe('reading tokens and pools on Solana', () => {
  it('prices every token from its deepest pool', async () => {
    const prices = await chain.prices(tokens);
    for (const each of tokens) {
      expect(
        Number(toDecimal(prices.get(each.id)!, USD_DECIMALS)) / sampleOf(each).startingPriceUsd,
      ).toBeCloseTo(1, 6);
    }
  });

  it('leaves out the price and balance of a mint that does not exist', async () => {
    const missing = [{ ...token('JUP'), id: 'missing', contractAddress: newWallet().address }];
    expect([
      (await chain.prices(missing)).size,
      (await chain.balances(newWallet().address, missing)).size,
    ]).toEqual([0, 0]);
  });

  it("keeps each request within Agave's size limit when many accounts are read", async () => {
    const relay = await startRelay(settings.rpcUrl);
    const absent = Array.from({ length: 1_200 }, (_, index) => sampleAddress(`missing:${index}`));
    const { contractAddress } = token('RAY');
    const [accounts] = await createRpc(relay.url).ask(accountsAt([...absent, contractAddress]));
    expect([...accounts.keys()]).toEqual([contractAddress]);
  });

  it('reads balances in a catalogue of 10,000 with two requests, and finds the same amounts', async () => {
    const relay = await startRelay(settings.rpcUrl);
    const unheld = Array.from({ length: 10_000 }, (_, index) => ({
      ...token('JUP'),
      id: `unheld-${index}`,
      contractAddress: sampleAddress(`unheld:${index}`),
    }));
    const { address } = await walletWith(Object.fromEntries(tokens.map(({ symbol }) => [symbol, '2'])));
    const relayed = createSolanaChain({ ...settings, rpcUrl: relay.url });
    const held = await relayed.balances(address, tokens);
    expect([...held.values()]).not.toContain(0n);
    relay.requests.length = 0;
    expect(await relayed.balances(address, [...unheld, ...tokens])).toEqual(
      new Map([...held, ...unheld.map(({ id }) => [id, 0n] as const)]),
    );
    expect(relay.requests).toHaveLength(2);
  });

  it('quotes two hops in one request once warm', async () => {
    const relay = await startRelay(settings.rpcUrl);
    const relayed = createSolanaChain({ ...settings, rpcUrl: relay.url });
    const request = { from: token('USDC'), to: token('BONK'), amountIn: 10n ** 8n, slippageBps: 100 };
    const quote = () =>
      relayed.quoteSwap({
        ...request,
        owner: newWallet().address,
        sponsored: false,
        withSellBack: true,
        abandoned: [],
      });
    await quote();
    relay.requests.length = 0;
    await quote();
    expect(relay.requests).toEqual([['getMultipleAccounts', 'getRecentPrioritizationFees']]);
  });

  it.each([
    ['a CPMM pool with swaps stopped', 'THIN', CPMM_POOL.status, 4],
    ['a CPMM pool that has not opened', 'THIN', CPMM_POOL.openTime + 5, 1],
    ['a disabled AMM v4 pool', 'WIF', AMM_V4_POOL.status, 2],
  ])('finds no route through %s', async (_, symbol, offset, value) => {
    const address = poolOf(symbol);
    const [original, altered] = [ledger.account(address)!, ledger.account(address)!];
    altered.data[offset] = value;
    ledger.write(new Map([[address, altered]]));
    await expect(quoteSwap(newWallet().address, 'USDC', symbol, '10')).rejects.toMatchObject({
      code: 'no_route',
    });
    ledger.write(new Map([[address, original]]));
  });
});

describe('adding a Solana token', () => {
  it('reads its decimals and pins only the pools that no rule derives', async () => {
    const { contractAddress, pools } = token('WIF');
    expect(await chain.inspectToken(contractAddress, pools)).toMatchObject({
      decimals: 6,
      pools: [poolOf('WIF')],
    });
    expect(await chain.inspectToken(token('BONK').contractAddress, [])).toMatchObject({
      decimals: 5,
      pools: [],
    });
    await expect(chain.inspectToken(contractAddress, [])).rejects.toMatchObject({ code: 'no_route' });
    await expect(chain.inspectToken(contractAddress, [poolOf('BONK')])).rejects.toThrow(/pairs this token/);
  });

  it('reads the name and symbol from padded Metaplex metadata', async () => {
    const program = 'metaqbxxUerdq28cj1RbAWkYQm3ybzjb6a8bt518x1s';
    const mint = token('BONK').contractAddress;
    const seeds = [Buffer.from('metadata'), base58.decode(program), base58.decode(mint)];
    const padded = (text: string, size: number) => [
      Buffer.of(size, 0, 0, 0),
      Buffer.from(text.padEnd(size, '\0')),
    ];
    const data = Buffer.concat([
      Buffer.of(4),
      base58.decode(chain.feeAddress),
      base58.decode(mint),
      ...padded('Bonk', 32),
      ...padded('BONK', 10),
      ...padded('', 200),
    ]);
    const account = { program, data, lamports: ledger.rentFor(data.length), executable: false };
    ledger.write(new Map([[derivedAddress(program, seeds).address, account]]));
    expect(await chain.inspectToken(mint, [])).toMatchObject({ name: 'Bonk', symbol: 'BONK' });
  });

  it('refuses the sample stock, a wallet and a mistyped address', async () => {
    for (const address of [token('AAPLx').contractAddress, chain.feeAddress, 'not-an-address']) {
      await expect(chain.inspectToken(address, [])).rejects.toMatchObject({ code: 'unsupported_token' });
    }
  });
});

it("diagnoses a fee address's missing token account and an empty sponsor", async () => {
  const failing = async () => (await chain.diagnose(tokens)).filter(({ ok }) => !ok);
  expect(await failing()).toEqual([]);
  const feeHolding = holdingOf(chain.feeAddress, sampleOf(token('JUP'))).address;
  ledger.write(new Map([feeHolding, chain.sponsorAddress!].map((address) => [address, null])));
  expect(await failing()).toMatchObject([
    { check: 'Fee address token accounts', detail: expect.stringContaining('JUP') },
    { check: 'Sponsor balance' },
  ]);
});
