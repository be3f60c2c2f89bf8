import { createServer } from 'node:net';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { usdcIdOf } from '@core/token-id';
import { listen } from '@server/platform/listen';

import { apiClient } from '../support/api-client';
import { runCommand, runProgram, startSandbox } from '../support/command';
import { commandOf, processTree, stillRunning } from '../support/processes';
import { sandboxClient } from '../support/sandbox-client';
import { temporaryFolder } from '../support/temporary';

const folder = temporaryFolder();
const settings = { SANDBOX_SAMPLES: 'off' };
let running: Awaited<ReturnType<typeof startSandbox>>;

beforeAll(async () => {
  running = await startSandbox(folder.path, settings);
});
afterAll(async () => {
  await running?.stop();
  folder.remove();
});

const post = (path: string, body: unknown) =>
  fetch(`${running.url}/sandbox/${path}`, { method: 'POST', body: JSON.stringify(body) });

describe('refusing to start', () => {
  async function refusal(env: Record<string, string>) {
    const command = runCommand(['sandbox'], { PORT: '0', DATA_DIR: folder.path, ...env });
    expect(await command.exited).toBe(1);
    expect(command.output().trim().split('\n')).toHaveLength(1);
    return command.output();
  }

  it('says in one line that the port is taken', async () => {
    const holder = createServer();
    onTestFinished(() => void holder.close());
    const port = await listen(holder, '127.0.0.1', 0);
    expect(await refusal({ PORT: String(port) })).toContain(`Port ${port} is in use`);
  });

  it('says in one line that the data folder is taken', async () => {
    expect(await refusal({})).toContain('is in use by another process');
  });

  it('names a setting that it cannot read', async () => {
    expect(await refusal({ PORT: 'http' })).toContain('PORT must be a whole number');
  });
});

describe('controls', () => {
  it('lists every network with its node and fee address', async () => {
    const { providerUrl, networks } = await sandboxClient(running.url).info();
    expect(new URL(providerUrl).origin).not.toBe(running.url);
    expect(Object.keys(networks)).toEqual(['solana', 'ethereum', 'base', 'bnb']);
    expect(Object.keys(networks.base)).toEqual(['rpcUrl', 'feeAddress']);
  });

  it('signs a user up, and passes on what the API refuses', async () => {
    const user = await (await post('users', { handle: 'Ada', countryCode: 'IR' })).json();
    const me = await apiClient(running.url, user.sessionToken).get('/me');
    expect(me.body).toMatchObject({
      id: user.id,
      handle: 'ada',
      regionAllowed: false,
      wallets: user.wallets,
    });
    expect((await post('users', { handle: 'grace', countryCode: '??' })).status).toBe(400);
  });

  it.each(['solana', 'base'])('moves the price of the native token on %s', async (network) => {
    const { api, movePrice } = sandboxClient(running.url);
    const price = async () => Number((await api.get(`/tokens/${network}:native`)).body.priceUsd);
    const before = await price();
    await movePrice(`${network}:native`, -10);
    expect((await price()) / before).toBeCloseTo(0.9, 2);
  });

  const address = `0x${'12'.repeat(20)}`;
  it.each([
    ['fund', { address: '0x123', tokenId: 'base:native', amount: '1' }, 'address'],
    ['fund', { address, tokenId: 'base:nothing', amount: '1' }, 'tokenId'],
    ['fund', { address, tokenId: 'base:native', amount: '-1' }, 'amount'],
    ['fund', { address, tokenId: 'base:native', amount: '99999999999' }, 'amount'],
    ['price', { tokenId: 'base:native', percent: -100 }, 'percent'],
    ['price', { tokenId: usdcIdOf('base'), percent: 5 }, 'tokenId'],
    ['users', { handle: 'a b' }, 'handle'],
  ])('refuses %s with %j', async (path, body, field) => {
    const response = await post(path, body);
    expect(response.status).toBe(400);
    expect((await response.json()).error.message).toMatch(new RegExp(`^${field}: `));
  });
});

it('serves the app at any screen, and its scripts compressed and cached', async () => {
  const page = await fetch(`${running.url}/token/base:native`);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const [, script] = (await page.text()).match(/<script src="([^"]+)"/);
  const { headers } = await fetch(running.url + script, { headers: { 'accept-encoding': 'gzip' } });
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
  for (const path of ['/_expo/static/gone.js', '/assets/..%2f..%2fcli.mjs', '/api/nothing']) {
    expect((await fetch(running.url + path)).status).toBe(404);
  }
});

describe('stopping', () => {
  it.each([
    ['SIGINT', 0],
    ['SIGTERM', 0],
    ['SIGKILL', 'SIGKILL'],
  ] as const)('leaves no process after %s, and the next start finds everything', async (signal, ending) => {
    const user = await sandboxClient(running.url).createUser();
    await Promise.all([user.fund(usdcIdOf('base'), '12.5'), user.fund(usdcIdOf('solana'), '7')]);
    const processes = processTree(running.pid);
    expect(processes.length).toBeGreaterThan(4);

    expect(await running.stop(signal)).toBe(ending);
    await expect.poll(() => stillRunning(processes)).toEqual([]);

    running = await startSandbox(folder.path, settings);
    const api = apiClient(running.url, user.sessionToken);
    const history = async () => (await api.get('/trades')).body.items.map((trade) => trade.amountIn).sort();
    await expect.poll(history).toEqual(['12.5', '7']);
    expect(JSON.stringify((await api.get('/balances')).body)).toMatch(/"amount":"12.5"/);
    expect((await api.get(`/me/devices/${user.deviceKey.publicKey}`)).body.enrolled).toBe(true);
  });

  it.each(['loading', 'ready'])('leaves no process when npm is killed while it is %s', async (stage) => {
    await running.stop();
    const npm = runProgram('npm', ['start', '--ignore-scripts'], {
      ...settings,
      PORT: '0',
      DATA_DIR: folder.path,
    });
    await expect
      .poll(() => processTree(npm.pid).map(commandOf), { interval: 10 })
      .toContain('node dist/cli.mjs sandbox');
    if (stage === 'ready') await npm.printed(/^Ready: /m);
    const processes = processTree(npm.pid);
    onTestFinished(() => stillRunning(processes).forEach((pid) => process.kill(pid)));
    void npm.stop('SIGKILL');
    await expect.poll(() => stillRunning(processes)).toEqual([]);
  });
});
