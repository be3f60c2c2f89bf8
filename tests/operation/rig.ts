import { setTimeout as sleep } from 'node:timers/promises';

import { NETWORK_IDS, NETWORKS, type NetworkId } from '@core/networks';

import { startFaultProxy } from '../server/trading/fault-proxy';
import { watchNetwork } from '../server/trading/world';
import { apiClient } from '../support/api-client';
import { startDeployment } from '../support/deployment';

const RETRY_MS = 100;
const GIVE_UP_MS = 180_000;

/** Real `serve` processes on PostgreSQL, with a fault proxy before each node and the provider. */
export async function startRig(processes: number) {
  const deployment = await startDeployment();
  const watched = await Promise.all(
    NETWORK_IDS.map(async (id) => [id, await watchNetwork(deployment.chains[id])]),
  );
  const networks = Object.fromEntries(watched) as Record<NetworkId, Awaited<ReturnType<typeof watchNetwork>>>;
  const provider = await startFaultProxy(deployment.provider.url);
  const proxies = [provider, ...Object.values(networks).map(({ proxy }) => proxy)];
  const settings = {
    PROVIDER_URL: provider.url,
    ...Object.fromEntries(NETWORK_IDS.map((id) => [`${id.toUpperCase()}_RPC_URL`, networks[id].proxy.url])),
  };
  async function stop() {
    for (const proxy of proxies) proxy.stop();
    await deployment.stop();
  }
  const starting = Array.from({ length: processes }, () => deployment.serve(settings));
  const servers = await Promise.all(starting).catch((error) => stop().then(() => Promise.reject(error)));
  let people = 0;

  return {
    networks,
    provider,
    proxies,
    servers,
    postgres: deployment.postgres,
    kill: (index: number) => servers[index].stop('SIGKILL'),
    async revive(index: number) {
      servers[index] = await deployment.serve({ ...settings, PORT: servers[index].port });
    },
    /** Signs up on one server, and is funded on one network. */
    async user(server: number, networkId: NetworkId, funds: Record<string, string>) {
      const { url } = servers[server];
      const user = await deployment.createUser(url, { handle: `person_${people++}` });
      const address = user.wallets[NETWORKS[networkId].chainFamily];
      const network = networks[networkId];
      for (const [symbol, amount] of Object.entries(funds)) await network.fund(address, symbol, amount);
      return { ...user, url, address, networkId, network, api: apiClient(url, user.sessionToken) };
    },
    stop,
  };
}

export type Rig = Awaited<ReturnType<typeof startRig>>;
export type RigUser = Awaited<ReturnType<Rig['user']>>;

/** Repeats a call through outages, as a person would, until the server accepts or refuses it. */
export async function persist<Result>(call: () => Promise<Result>): Promise<Result> {
  const deadline = Date.now() + GIVE_UP_MS;
  for (;;) {
    try {
      return await call();
    } catch (error) {
      const isOutage = error.status ? error.status >= 500 : error.name !== 'MismatchError';
      if (!isOutage || Date.now() > deadline) throw error;
      await sleep(RETRY_MS);
    }
  }
}

/** Every item of a paged list. */
export async function wholeList(user: RigUser, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { status, body } = await user.api.get(`${path}?limit=100&cursor=${cursor}`);
    if (status !== 200) throw Object.assign(new Error(body.error.message), { status });
    items.push(...body.items);
    cursor = body.next;
  }
  return items;
}
