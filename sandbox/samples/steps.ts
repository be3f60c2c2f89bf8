import type { Paged } from '@core/api/common';
import type { Post } from '@core/api/posts';
import type { Token } from '@core/api/token';
import type { Trade } from '@core/api/trades';
import { NETWORKS, type NetworkId } from '@core/networks';
import { nativeIdOf, usdcIdOf } from '@core/token-id';
import { isInFlight } from '@core/trade-states';

import { callApi } from '../api-call';
import { createTrader } from '../trader';
import type { SandboxUser } from '../users';
import type { SampleHandle, SampleStep, SampleToken } from './script';

/** Enough of the native token for a few swaps' network costs. */
const GAS: Readonly<Record<NetworkId, string>> = {
  solana: '0.05',
  ethereum: '0.02',
  base: '0.002',
  bnb: '0.01',
};

export type Cast = Readonly<Record<SampleHandle, SandboxUser>>;

/** Takes one step through the public API. Taking it again, after a kill at any point, repeats nothing. */
export async function takeStep(baseUrl: string, cast: Cast, step: SampleStep): Promise<void> {
  const user = cast[step.by];
  const call = <Reply>(method: string, path: string, body?: object): Promise<Reply> =>
    callApi(`${baseUrl}/api${path}`, method, body, user.sessionToken);

  async function idOf([networkId, symbol]: SampleToken): Promise<string> {
    const { items } = await call<Paged<Token>>('GET', `/tokens?network=${networkId}&q=${symbol}`);
    const token = items.find((candidate) => candidate.symbol === symbol);
    if (!token) throw new Error(`The sandbox has no ${symbol} on ${networkId}.`);
    return token.id;
  }

  async function swapOnce(
    fromTokenId: string,
    toTokenId: string,
    prepare: () => Promise<string>,
  ): Promise<void> {
    const trader = createTrader(baseUrl, user);
    const { items } = await call<Paged<Trade>>('GET', '/trades');
    for (const earlier of items) {
      if (earlier.fromToken.id !== fromTokenId || earlier.toToken.id !== toTokenId) continue;
      if (earlier.status === 'pending_signature') await call('POST', `/trades/${earlier.id}/cancel`, {});
      const { status } = isInFlight(earlier.status) ? await trader.settled(earlier) : earlier;
      if (status === 'confirmed') return;
    }
    const trade = await trader.swap({ fromTokenId, toTokenId, amountIn: await prepare() });
    if (trade.status !== 'confirmed') throw new Error(`A sample trade ended ${trade.status}: ${trade.error}`);
  }

  if ('follows' in step) {
    for (const handle of step.follows) await call('PUT', `/users/${cast[handle].id}/follow`);
  } else if ('buys' in step) {
    const [networkId] = step.buys;
    const address = user.wallets[NETWORKS[networkId].chainFamily];
    const fund = (tokenId: string, amount: string) =>
      callApi(`${baseUrl}/sandbox/fund`, 'POST', { address, tokenId, amount });
    await swapOnce(usdcIdOf(networkId), await idOf(step.buys), async () => {
      await fund(nativeIdOf(networkId), GAS[networkId]);
      await fund(usdcIdOf(networkId), step.usdc);
      return step.usdc;
    });
  } else if ('sells' in step) {
    const tokenId = await idOf(step.sells);
    await swapOnce(tokenId, usdcIdOf(step.sells[0]), async () => {
      const { items } = await call<Paged<Trade>>('GET', '/trades');
      return items.find((trade) => trade.toToken.id === tokenId && trade.amountOut)?.amountOut ?? '0';
    });
  } else {
    const body = { text: step.posts, tokenId: step.about && (await idOf(step.about)), stance: step.stance };
    const { items } = await call<Paged<Post>>('GET', `/users/${user.id}/posts`);
    if (!items.some((post) => post.text === body.text)) await call('POST', '/posts', body);
  }
}
