import { fromDecimal, USD_DECIMALS } from '@core/money';
import { NETWORK_IDS, NETWORKS } from '@core/networks';
import { shippedCatalogue } from '@server/tokens/catalogue';
import { createTokenDirectory } from '@server/tokens/directory';
import { samplePrices } from '@server/tokens/sampler';

import { startTestServer } from '../../support/server';

export const dollars = (text) => fromDecimal(text, USD_DECIMALS);

export const STOCK = {
  networkId: 'base',
  contractAddress: `0x${'5'.repeat(40)}`,
  symbol: 'AAPL',
  name: 'Apple',
  decimals: 18,
  isTokenizedStock: true,
  pools: [],
};

/** A server whose nodes answer from the maps that it returns, so that a test can script days of prices. */
export async function startScriptedMarket({ prices = {}, config = {} } = {}) {
  const script = {
    prices: new Map(Object.entries(prices)),
    balances: new Map(),
    feeds: new Map(),
    reserve: 10n ** 15n,
    down: new Set(),
  };
  const chain = (networkId) => {
    const whileUp =
      (answer) =>
      async (...given) => {
        if (script.down.has(networkId)) throw new Error('The node is down.');
        return answer(...given);
      };
    return {
      network: NETWORKS[networkId],
      prices: whileUp(
        (tokens) =>
          new Map(
            tokens.flatMap(({ id }) => (script.prices.has(id) ? [[id, dollars(script.prices.get(id))]] : [])),
          ),
      ),
      balances: whileUp(
        (_owner, tokens) =>
          new Map(
            tokens
              .filter(({ id }) => script.balances.get(id) !== null)
              .map(({ id, decimals }) => [id, fromDecimal(script.balances.get(id) ?? '0', decimals)]),
          ),
      ),
      nativeReserve: whileUp(() => script.reserve),
      readRateFeed: whileUp((address) => script.feeds.get(address)),
    };
  };
  const clock = { now: () => new Date() };
  const server = await startTestServer({
    config,
    chains: Object.fromEntries(NETWORK_IDS.map((id) => [id, chain(id)])),
    tokens: createTokenDirectory([...shippedCatalogue(), STOCK], () => clock.now()),
  });
  clock.now = server.clock.now;

  /** Samples one price at a moment. */
  async function sampleAt(time, tokenId, price) {
    server.clock.set(new Date(time));
    script.prices.set(tokenId, price);
    await samplePrices(server.ctx, tokenId.split(':')[0]);
  }
  return { ...server, script, sampleAt };
}
