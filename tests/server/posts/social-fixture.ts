import sharp from 'sharp';

import { fromDecimal, USD_DECIMALS } from '@core/money';
import { NETWORK_IDS } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import { trades } from '@server/db/schema/trading';
import { createTokenDirectory } from '@server/tokens/directory';

import { startTestServer, type TestServerOptions, type TestUser } from '../../support/server';

const entry = (contractAddress: string, symbol: string, isTokenizedStock = false) => ({
  networkId: 'base' as const,
  contractAddress,
  symbol,
  name: symbol,
  decimals: 18,
  isTokenizedStock,
  pools: [],
});
const ENTRIES = [
  entry('0x1111111111111111111111111111111111111111', 'ONE'),
  entry('0x2222222222222222222222222222222222222222', 'TWO'),
  entry('0x3333333333333333333333333333333333333333', 'STOCK', true),
];
export const [ONE, TWO, STOCK] = ENTRIES.map((token) => `base:${token.contractAddress}`);
export const USDC = usdcIdOf('base');
export const ETH = 'base:native';

/** The real server, with prices and balances that a test sets. tests/e2e covers the same on real chains. */
export async function startSocialServer(options: TestServerOptions = {}) {
  const prices = new Map<string, bigint>();
  const balances = new Map<string, bigint>();
  const node = { isDown: false };
  const chain = {
    prices: async () => new Map(),
    async balances(owner, tokens) {
      if (node.isDown) throw new Error('The node is down.');
      return new Map(tokens.map(({ id }) => [id, balances.get(`${owner} ${id}`) ?? 0n]));
    },
  };
  const server = await startTestServer({
    config: { logLevel: 'silent', ...options.config },
    tokens: { ...createTokenDirectory(ENTRIES, () => new Date()), priceUsd: (id) => prices.get(id) ?? null },
    chains: Object.fromEntries(NETWORK_IDS.map((id) => [id, chain])),
  });

  return {
    ...server,
    node,
    setPrice: (id: string, usd: string | null) =>
      usd === null ? prices.delete(id) : prices.set(id, fromDecimal(usd, USD_DECIMALS)),
    setBalance: (user: TestUser, id: string, amount: string) =>
      balances.set(`${user.addresses.evm} ${id}`, fromDecimal(amount, 18)),
    /** Stores a trade and runs the hooks, as settling does. */
    async settle(user: TestUser, fromTokenId: string, toTokenId: string, fields = {}) {
      server.clock.advance(5);
      const now = server.clock.now();
      const traded = (id) => ({ id, networkId: 'base', symbol: 'X', decimals: 18 });
      await server.db.transaction(async (tx) => {
        const [trade] = await tx
          .insert(trades)
          .values({
            ...{
              userId: user.id,
              owner: user.addresses.evm,
              networkId: 'base',
              purpose: 'swap',
              status: 'confirmed',
            },
            ...{ fromTokenId, toTokenId, fromToken: traded(fromTokenId), toToken: traded(toTokenId) },
            ...{ amountIn: 987_654n, feeAmount: 9_876n, txHash: '0xfeedface' },
            ...{ createdAt: now, submittedAt: now, settledAt: now, ...fields },
          })
          .returning();
        if (trade.status === 'confirmed')
          for (const hook of server.ctx.hooks.tradeConfirmed) await hook(tx, trade);
      });
      server.clock.advance(5);
    },
    page: async (path: string) => {
      const response = await fetch(server.url + path);
      return { status: response.status, headers: response.headers, text: await response.text() };
    },
  };
}
export type SocialServer = Awaited<ReturnType<typeof startSocialServer>>;

export async function post(user: TestUser, text: string, fields = {}) {
  const { status, body } = await user.api.post('/posts', { text, ...fields });
  if (status !== 201) throw new Error(`The post was refused: ${JSON.stringify(body)}`);
  return body;
}

export const itemsOf = async (user: TestUser, path: string) => (await user.api.get(path)).body.items;
export const idsOf = async (user: TestUser, path: string) =>
  (await itemsOf(user, path)).map((item) => item.id);

export const picture = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });
