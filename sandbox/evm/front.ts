import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { type Hex, type RpcTransactionReceipt, toHex } from 'viem';

import { type Anvil, AnvilError } from './anvil';
import { dataFeeOf } from './data-fee';
import type { History } from './history';
import type { Miner } from './miner';
import type { GasPrices } from './samples';

type Method = (params: readonly unknown[]) => unknown;

interface Call {
  readonly id?: unknown;
  readonly method: string;
  readonly params?: readonly unknown[];
}

const ALTERS_STATE = /^(anvil_|evm_|hardhat_|eth_send)/;

/** The methods that the front answers itself, since the miner and not the node owns blocks, time and prices. */
function ownMethods({ call }: History, miner: Miner, prices: GasPrices): Map<string, Method> {
  const methods = new Map<string, Method>(
    Object.entries({
      eth_sendRawTransaction: ([raw]) => miner.send(raw as Hex),
      eth_maxPriorityFeePerGas: () => toHex(prices.tip),
      eth_gasPrice: () => toHex(miner.baseFee + prices.tip),
      evm_mine: () => miner.mine(1),
      anvil_mine: ([blocks]) => miner.mine(Number(blocks ?? 1)),
      evm_setAutomine: ([on]) => miner.setAutomatic(on === true),
      anvil_setAutomine: ([on]) => miner.setAutomatic(on === true),
      anvil_getAutomine: () => miner.automatic,
      evm_increaseTime: ([seconds]) => (miner.secondsAhead += Number(seconds)),
      evm_setNextBlockTimestamp: ([time]) => {
        miner.secondsAhead = Number(time) - Math.floor(Date.now() / 1000);
      },
      anvil_setNextBlockBaseFeePerGas: ([fee]) => {
        miner.baseFee = BigInt(fee as Hex);
      },
    } satisfies Record<string, Method>),
  );
  if (prices.dataFeePerByte > 0n) {
    methods.set('eth_getTransactionReceipt', async ([hash]) => {
      const receipt = await call<RpcTransactionReceipt | null>('eth_getTransactionReceipt', hash);
      return receipt && { ...receipt, l1Fee: toHex(await dataFeeOf(call, prices, receipt.transactionHash)) };
    });
  }
  return methods;
}

/** Serves JSON-RPC on loopback: reads go to the node or the archive, and writes through the miner. */
export async function startFront(
  anvil: Anvil,
  history: History,
  miner: Miner,
  prices: GasPrices,
  port: number,
): Promise<{ url: string; stop(): Promise<void> }> {
  const methods = ownMethods(history, miner, prices);

  const isForNode = ({ method, params }: Call): boolean =>
    !methods.has(method) && !ALTERS_STATE.test(method) && !history.isArchived(method, [params].flat());

  function run(method: string, params: readonly unknown[]): unknown {
    const own = methods.get(method);
    if (own) return own(params);
    return ALTERS_STATE.test(method) ? miner.alter(method, params) : history.call(method, ...params);
  }

  async function answer(call: Call): Promise<string> {
    const { id = null, method, params = [] } = call;
    if (isForNode(call)) return anvil.read(JSON.stringify(call));
    try {
      const result = await run(method, params);
      return JSON.stringify({ jsonrpc: '2.0', id, result: result ?? null });
    } catch (error) {
      const reply = error instanceof AnvilError ? error.reply : { code: -32603, message: String(error) };
      return JSON.stringify({ jsonrpc: '2.0', id, error: reply });
    }
  }

  async function answerBody(body: string): Promise<string> {
    const calls: Call | Call[] = JSON.parse(body);
    if (!Array.isArray(calls)) return answer(calls);
    // A batch's reads stay one request to the node. Replies may come in any order.
    const reads = calls.filter(isForNode);
    const replies = await Promise.all([
      ...(reads.length > 0 ? [anvil.read(JSON.stringify(reads)).then((list) => list.slice(1, -1))] : []),
      ...calls.filter((call) => !isForNode(call)).map(answer),
    ]);
    return `[${replies.join()}]`;
  }

  const server = createServer((request, response) => {
    // A web page can post other content types to loopback without asking first.
    if (!request.headers['content-type']?.startsWith('application/json')) {
      response.writeHead(415).end('Send JSON-RPC as application/json.');
      return;
    }
    text(request)
      .then(answerBody)
      .then(
        (reply) => response.setHeader('content-type', 'application/json').end(reply),
        (error: unknown) => response.writeHead(error instanceof SyntaxError ? 400 : 502).end(String(error)),
      );
  });
  server.keepAliveTimeout = 60_000;
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
