import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, beforeAll } from 'vitest';

import { fromDecimal, toDecimal } from '@core/money';
import { NETWORK_IDS, NETWORKS, type NetworkId } from '@core/networks';
import { tokenIdOf } from '@core/token-id';
import { startWalletProvider } from '@provider/index';
import { startEvmChain } from '@sandbox/evm';
import type { LocalChain } from '@sandbox/local-chain';
import { startSolanaChain } from '@sandbox/solana';
import { createTrader } from '@sandbox/trader';
import { signUp } from '@sandbox/users';
import type { Config } from '@server/config';
import { createTokenDirectory } from '@server/tokens/directory';
import { samplePrices } from '@server/tokens/sampler';

import { testConfig } from '../../support/config';
import { startTestServer } from '../../support/server';
import { connectSocket } from '../../support/socket-client';
import { chainReader } from './chain-reader';
import { startFaultProxy } from './fault-proxy';

const CREDENTIAL = 'a credential that only these tests use';

/** What a test needs to fund a local chain, read it, and stand between it and the server. */
export async function watchNetwork(chain: LocalChain) {
  const { networkId } = chain;
  const reader = chainReader(chain);
  const proxy = await startFaultProxy(chain.rpcUrl);
  /** `native` stands for the network's own token. */
  function token(symbol: string) {
    const entry = chain.tokens.find((each) => each.symbol === symbol || each.contractAddress === symbol);
    return { ...entry, id: tokenIdOf(networkId, entry.contractAddress) };
  }
  return {
    ...reader,
    chain,
    proxy,
    token,
    balance: (owner: string, symbol: string) => reader.balance(owner, token(symbol).contractAddress),
    units: (amount: string, symbol: string) => fromDecimal(amount, token(symbol).decimals),
    fund: (owner: string, symbol: string, amount: string) =>
      chain.fund(owner, token(symbol), fromDecimal(amount, token(symbol).decimals)),
  };
}

async function startNetwork(networkId: NetworkId, folder: string) {
  const options = { dataDir: join(folder, networkId), port: 0 };
  return watchNetwork(
    await (networkId === 'solana' ? startSolanaChain(options) : startEvmChain(networkId, options)),
  );
}

async function startProvider(folder: string, now?: () => Date) {
  const provider = await startWalletProvider({
    port: 0,
    dataDir: join(folder, 'provider'),
    serverCredential: CREDENTIAL,
    encryptionSecret: 'a secret that only these tests use!',
    smtpUrl: 'smtp://mail.invalid',
    now,
  });
  return { ...provider, credential: CREDENTIAL, proxy: await startFaultProxy(provider.url) };
}

async function startWorld(
  networkIds: readonly NetworkId[],
  { config = {}, hasSponsor = true, runJobs = true },
) {
  const folder = await mkdtemp(join(tmpdir(), 'trading-'));
  const started = await Promise.all(networkIds.map((id) => startNetwork(id, folder)));
  const networks = Object.fromEntries(started.map((network) => [network.chain.networkId, network]));
  const now = () => server?.clock.now() ?? new Date();
  let server: Awaited<ReturnType<typeof startTestServer>>;
  const provider = await startProvider(folder, now);
  const absent = await startFaultProxy(provider.url);
  absent.fault = () => 'hang-up';

  const settings = testConfig(new URL(absent.url).host).networks;
  for (const { chain, proxy } of started) {
    const sponsorKey = hasSponsor ? chain.sponsorKey : null;
    Object.assign(settings[chain.networkId], { rpcUrl: proxy.url, feeAddress: chain.feeAddress, sponsorKey });
  }
  server = await startTestServer({
    runJobs,
    tokens: createTokenDirectory(
      started.flatMap(({ chain }) => chain.tokens),
      now,
    ),
    config: {
      networks: settings,
      provider: { url: provider.proxy.url, publicUrl: provider.pageOrigin, credential: CREDENTIAL },
      priceSampleMs: 15_000,
      logLevel: (process.env.TEST_LOG_LEVEL as Config['logLevel']) ?? 'silent',
      ...config,
    },
  });
  const readMail = (to: string) => server.mail.filter((mail) => mail.to === to).reverse();
  let people = 0;

  return {
    server,
    networks,
    provider,
    /** Signs up through the API, and funds the wallet with these amounts by symbol. */
    async user(networkId: NetworkId, funds: Record<string, string> = {}, countryCode = 'US') {
      const account = await signUp(
        { baseUrl: server.url, readMail },
        { handle: `trader_${people++}`, countryCode },
      );
      const network = networks[networkId];
      const address = account.wallets[NETWORKS[networkId].chainFamily];
      for (const [symbol, amount] of Object.entries(funds)) await network.fund(address, symbol, amount);
      return {
        ...account,
        ...createTrader(server.url, account),
        address,
        api: server.as(account.sessionToken),
        connect: () => connectSocket(server.url, account.sessionToken),
        balance: (symbol: string) => network.balance(address, symbol),
        /** The whole balance, as an amount to enter. */
        all: async (symbol: string) =>
          toDecimal(await network.balance(address, symbol), network.token(symbol).decimals),
        order: (from: string, to: string, amountIn: string, more = {}) => ({
          fromTokenId: network.token(from).id,
          toTokenId: network.token(to).id,
          amountIn,
          ...more,
        }),
      };
    },
    /** Moves the server's clock to this far ahead of real time, keeping prices fresh. */
    async travel(ms: number) {
      server.clock.set(new Date(Date.now() + ms));
      await Promise.allSettled(networkIds.map((id) => samplePrices(server.ctx, id)));
    },
    async stop() {
      await server.stop();
      for (const proxy of [absent, provider.proxy, ...started.map((network) => network.proxy)]) proxy.stop();
      await Promise.all([provider.close(), ...started.map(({ chain }) => chain.stop())]);
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;

/** The server, the provider and local chains for one test file. Faults and the clock reset after each test. */
export function worldOf(networkIds: readonly NetworkId[] = NETWORK_IDS, options = {}) {
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await startWorld(networkIds, options)));
  afterEach(async () => {
    for (const { proxy } of [world.provider, ...Object.values(world.networks)]) proxy.fault = null;
    await world.travel(0);
  });
  afterAll(() => world.stop());
  return world;
}

export const PATIENT = { timeout: 60_000, interval: 50 };
