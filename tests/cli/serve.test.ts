import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { listen } from '@server/platform/listen';

import { apiClient } from '../support/api-client';
import { runCommand } from '../support/command';
import { startDeployment, type Deployment } from '../support/deployment';
import { findPostgres } from '../support/postgres';
import { connectSocket } from '../support/socket-client';
import { temporaryFolder } from '../support/temporary';

async function finish(args: string[], env?: Record<string, string>) {
  const command = runCommand(args, env);
  return { code: await command.exited, output: command.output() };
}

it('refuses to serve, and lists everything that is missing or wrong at once', async () => {
  const { code, output } = await finish(['serve'], {
    SERVER_SECRET: 'hunter2',
    BASE_FEE_ADDRESS: '0x123',
    BLOCKED_COUNTRIES: 'us, UK',
    BNB_SPONSOR_KEY: '0xabcdef',
  });
  expect(code).toBe(1);
  for (const name of [
    'PUBLIC_URL',
    'DATABASE_URL',
    'SMTP_URL',
    'PROVIDER_URL',
    'STAFF_EMAILS',
    'SOLANA_RPC_URL',
  ]) {
    expect(output).toContain(`${name} is not set`);
  }
  expect(output).toMatch(
    /SERVER_SECRET must[^]*BLOCKED_COUNTRIES, entry 2,[^]*BASE_FEE_ADDRESS[^]*BNB_SPONSOR_KEY must/,
  );
  expect(output).not.toMatch(/hunter2|abcdef/);
});

it('refuses the example settings, which hold no secret or address of their own', async () => {
  const { code, output } = await finish(['serve', '--settings', '.env.example']);
  expect(code).toBe(1);
  const example = readFileSync('.env.example', 'utf8');
  for (const [, name] of (await finish(['serve'])).output.matchAll(/(\w+) is not set/g)) {
    expect(example).toContain(`\n${name}=`);
  }
  expect(output).toContain('SERVER_SECRET is not set');
});

describe.runIf(findPostgres())('on PostgreSQL and local chains', () => {
  let deployment: Deployment;
  beforeAll(async () => {
    deployment = await startDeployment();
  });
  afterAll(() => deployment.stop());

  it('passes doctor, with settings from a file saved on Windows', async () => {
    const folder = temporaryFolder();
    onTestFinished(folder.remove);
    const lines = Object.entries(deployment.env).map(([name, value]) => `${name}="${value}"`);
    writeFileSync(join(folder.path, 'settings'), `\uFEFF${lines.join('\r\n')}\r\n`);
    const { code, output } = await finish(['doctor', '--settings', join(folder.path, 'settings')]);
    expect(output).toMatch(/All \d+ checks passed/);
    expect(code).toBe(0);
  });

  it('has doctor name each dependency that is wrong', async () => {
    const dead = createServer().on('connection', (socket) => socket.destroy());
    onTestFinished(() => void dead.close());
    const at = `127.0.0.1:${await listen(dead, '127.0.0.1', 0)}`;
    const { code, output } = await finish(['doctor'], {
      ...deployment.env,
      BASE_RPC_URL: deployment.env.ETHEREUM_RPC_URL,
      SOLANA_RPC_URL: `http://${at}/private-key`,
      SMTP_URL: `smtp://${at}`,
      DATABASE_URL: `${deployment.env.DATABASE_URL}_missing`,
      PROVIDER_CREDENTIAL: 'x'.repeat(40),
    });
    expect(code).toBe(1);
    const failed = new Set(output.match(/(?<=^FAIL {2})[^,:]+/gm));
    expect([...failed]).toEqual(['Database', 'Mail', 'Wallet provider', 'Solana', 'Base']);
    expect(output).not.toContain('private-key');
  });

  it('migrates once when two processes start together, and offers nothing of the sandbox', async () => {
    for (const server of await Promise.all([deployment.serve(), deployment.serve()])) {
      expect((await fetch(`${server.url}/readyz`)).status).toBe(200);
      expect((await fetch(`${server.url}/sandbox/mail`)).status).toBe(404);
      expect((await apiClient(server.url).get('/config')).body.sandbox).toBeNull();
      expect(await server.stop()).toBe(0);
    }
  });

  it('logs each request with its id, and no address, code or token', async () => {
    const server = await deployment.serve();
    const user = await deployment.createUser(server.url, { handle: 'logged' });
    const { headers } = await apiClient(server.url, user.sessionToken).get('/users?q=private-search');
    await server.stop();
    const lines = server
      .output()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines.find((line) => line.requestId === headers.get('x-request-id'))).toMatchObject({
      route: '/api/users',
      status: 200,
    });
    const [code] = deployment.mailbox.read(user.email)[0].text.match(/\d{6}/);
    const logged = JSON.stringify(lines.map(({ pid, requestId, ...rest }) => rest));
    for (const secret of [user.email, user.sessionToken, user.wallets.evm, code, 'private-search']) {
      expect(logged).not.toContain(secret);
    }
  });

  it('finishes a request under way when told to stop', async () => {
    const server = await deployment.serve();
    const idle = await connectSocket(server.url);
    const body = JSON.stringify({ email: 'late@example.com' });
    const client = connect(Number(server.port), '127.0.0.1');
    client.write(
      `POST /api/auth/codes HTTP/1.1\r\nHost: a\r\nExpect: 100-continue\r\nContent-Length: ${body.length}\r\n\r\n`,
    );
    await new Promise((resolve) => client.once('data', () => resolve(client.pause())));
    const exited = server.stop();
    await idle.closed;
    client.write(body);
    expect(await text(client)).toMatch(/^HTTP\/1.1 20/);
    expect(await exited).toBe(0);
    expect(deployment.mailbox.read('late@example.com')).toHaveLength(1);
  });

  it('outlives a database outage, and reports faults without their private parts', async () => {
    const reports: string[] = [];
    const sentry = createServer(
      async (request, response) => (reports.push(await text(request)), response.end('{}')),
    );
    onTestFinished(() => void sentry.close());
    const server = await deployment.serve({
      SENTRY_DSN: `http://key@127.0.0.1:${await listen(sentry, '127.0.0.1', 0)}/1`,
    });
    const user = await deployment.createUser(server.url, { handle: 'patient' });
    const api = apiClient(server.url, user.sessionToken);
    const socket = await connectSocket(server.url, user.sessionToken);

    await deployment.postgres.down();
    expect((await api.get('/me')).body.error.code).toBe('unavailable');
    expect((await fetch(`${server.url}/readyz`)).status).toBe(503);
    expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
    await expect.poll(() => reports.join()).toContain('"exception"');
    await deployment.postgres.up();

    expect(await socket.closed).toBe(1013);
    expect((await api.get('/me')).status).toBe(200);
    expect(await server.stop()).toBe(0);
    expect(reports.join() + server.output()).not.toMatch(/params:|patient/);
  });
});
