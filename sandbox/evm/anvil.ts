import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent, type IncomingMessage, request } from 'node:http';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';

export type Caller = <Result = unknown>(method: string, ...params: unknown[]) => Promise<Result>;
type Post = (body: string) => Promise<string>;

export interface Anvil {
  /** Passes a JSON-RPC body through untouched, waiting out a renewal. */
  readonly read: Post;
  /** For the one writer, which also does the renewing. */
  readonly call: Caller;
  /** Swaps the process for an empty one, which no reader sees before `restore` has filled it. */
  renew(restore: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** The node's own refusal, as opposed to a failure to reach it. */
export class AnvilError extends Error {
  constructor(readonly reply: { code: number; message: string }) {
    super(reply.message);
  }
}

/** A fixed genesis time keeps block 0, and so every later hash, the same across restarts. */
const GENESIS_TIME = 1_700_000_000;

/** Becomes anvil, leaving a watcher that kills it once our end of the pipe closes, as it does on SIGKILL. */
const TIED_TO_PARENT = 'exec 3<&0; (read _ <&3; kill -9 $$) >/dev/null 2>&1 & exec "$@"';

function anvilBinary(): string {
  const wrapper = createRequire(import.meta.url).resolve('@foundry-rs/anvil/package.json');
  const platform = `${process.platform}-${process.arch === 'x64' ? 'amd64' : process.arch}`;
  const manifest = createRequire(wrapper).resolve(`@foundry-rs/anvil-${platform}/package.json`);
  return join(dirname(manifest), 'bin', 'anvil');
}

export function callerOf(post: Post): Caller {
  return async (method, ...params) => {
    const reply = JSON.parse(await post(JSON.stringify({ jsonrpc: '2.0', id: 1, method, params })));
    if (reply.error) throw new AnvilError(reply.error);
    return reply.result;
  };
}

async function spawnAnvil(chainId: number, port: number): Promise<{ post: Post; stop(): Promise<void> }> {
  const flags =
    `--host 127.0.0.1 --port ${port} --chain-id ${chainId} --timestamp ${GENESIS_TIME} --accounts 0
    --no-mining --prune-history 64 --slots-in-an-epoch 1 --gas-limit 60000000 --disable-min-priority-fee
    --base-fee 0 --no-cors --no-request-size-limit --color never`.split(/\s+/);
  const child = spawn('/bin/sh', ['-c', TIED_TO_PARENT, 'sh', anvilBinary(), ...flags], { detached: true });
  const exited = once(child, 'close');

  const boundPort = await new Promise<number>((resolve, reject) => {
    let output = '';
    const read = (chunk: Buffer): void => {
      output += chunk;
      const listening = /Listening on [\d.]+:(\d+)\s/.exec(output);
      if (!listening) return;
      child.stdout.off('data', read);
      resolve(Number(listening[1]));
    };
    child.stdout.on('data', read);
    const complaint = text(child.stderr);
    exited.then(
      async () => reject(new Error(`anvil did not start on port ${port}: ${await complaint}`)),
      reject,
    );
  });

  const agent = new Agent({ keepAlive: true });
  const headers = { 'content-type': 'application/json' };
  const post = async (body: string): Promise<string> =>
    text(
      await new Promise<IncomingMessage>((resolve, reject) => {
        request({ host: '127.0.0.1', port: boundPort, method: 'POST', headers, agent }, resolve)
          .on('error', reject)
          .end(body);
      }),
    );

  await callerOf(post)('anvil_setLoggingEnabled', false);
  return {
    post,
    async stop() {
      agent.destroy();
      child.stdin.destroy();
      await exited;
    },
  };
}

/** Starts an empty node that mines only when told to. */
export async function startAnvil(chainId: number, port: number): Promise<Anvil> {
  let node = await spawnAnvil(chainId, port);
  let renewal = Promise.resolve();

  /** A read that a renewal overtook is made again. */
  async function read(body: string): Promise<string> {
    const last = renewal;
    const reply = last.then(() => node.post(body));
    await reply.catch(() => undefined);
    return last === renewal ? reply : read(body);
  }

  async function replace(restore: () => Promise<void>): Promise<void> {
    await node.stop();
    node = await spawnAnvil(chainId, port);
    // Left running, a half-restored node would be saved over the good checkpoint.
    await restore().catch(async (error: unknown) => {
      await node.stop();
      throw error;
    });
  }

  return {
    read,
    call: callerOf((body) => node.post(body)),
    renew: (restore) => (renewal = replace(restore)),
    stop: () => node.stop(),
  };
}
