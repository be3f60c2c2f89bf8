import { request as httpRequest, type IncomingMessage } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { json } from 'node:stream/consumers';

import { RpcRequestError } from 'viem';

const TIMEOUT_MS = 8_000;
const CALLS_A_BATCH = 50;

interface RpcCall {
  readonly method: string;
  readonly params?: unknown;
}

interface Reply {
  readonly id: number | null;
  readonly result?: unknown;
  readonly error?: { code: number; message: string };
}

interface Batch {
  readonly calls: object[];
  readonly replies: Promise<Reply[]>;
}

/**
 * Sends the calls of one turn of the event loop as one batch. viem's own transport would wait for a timer
 * first, and would put the URL, which often holds an API key, in every error.
 */
export function createRpc(nodeName: string, rpcUrl: string): (call: RpcCall) => Promise<unknown> {
  const url = new URL(rpcUrl);
  const request = url.protocol === 'https:' ? httpsRequest : httpRequest;
  let open: Batch | null = null;

  async function post(calls: object[]): Promise<Reply[]> {
    await new Promise(setImmediate);
    if (open?.calls === calls) open = null;
    const headers = { 'content-type': 'application/json' };
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(url, { method: 'POST', headers, signal: AbortSignal.timeout(TIMEOUT_MS) }, resolve)
        .on('error', reject)
        .end(JSON.stringify(calls));
    });
    if (response.statusCode === 200) return [await json(response)].flat() as Reply[];
    response.resume();
    throw new Error(`${nodeName}'s node answered with HTTP ${response.statusCode}.`);
  }

  return async ({ method, params = [] }) => {
    if (!open || open.calls.length >= CALLS_A_BATCH) {
      const calls: object[] = [];
      open = { calls, replies: post(calls) };
    }
    const id = open.calls.length;
    open.calls.push({ jsonrpc: '2.0', id, method, params });
    const reply = (await open.replies).find((each) => each.id === id);
    if (reply?.error) throw new RpcRequestError({ body: { method }, error: reply.error, url: nodeName });
    if (reply?.result === undefined) throw new Error(`${nodeName}'s node left ${method} unanswered.`);
    return reply.result;
  };
}
