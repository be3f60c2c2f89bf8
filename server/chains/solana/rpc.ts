import { http } from 'viem';

import { TOKEN_ACCOUNT_BYTES } from '@core/venues/solana-costs';

import type { Account, Accounts } from './accounts';

const TIMEOUT_MS = 8_000;
const CALLS_A_BATCH = 50;
const ACCOUNTS_A_CALL = 100;
/** In micro-lamports a compute unit, so that a bidding war elsewhere cannot make a swap dear. */
const MAX_UNIT_PRICE = 200_000;
const UNIT_PRICE_PERCENTILE = 0.75;

/** Calls made in the same tick travel as one JSON-RPC batch. */
export type Rpc = <Result>(method: string, ...params: unknown[]) => Promise<Result>;

export interface InContext<Value> {
  readonly context: { readonly slot: number };
  readonly value: Value;
}

export interface WireAccount {
  readonly owner: string;
  readonly lamports: number;
  readonly executable: boolean;
  readonly data: readonly [string, 'base64'];
}

export const CONFIRMED = { commitment: 'confirmed' } as const;
export const FINALIZED = { commitment: 'finalized' } as const;

export function connectRpc(url: string): Rpc {
  const { request } = http(url, { batch: { batchSize: CALLS_A_BATCH }, retryCount: 0, timeout: TIMEOUT_MS })(
    {},
  );
  return (method, ...params) => request({ method, params }) as never;
}

export function toAccount({ owner, lamports, executable, data }: WireAccount): Account {
  return { program: owner, lamports: BigInt(lamports), executable, data: Buffer.from(data[0], 'base64') };
}

export async function readAccounts(
  rpc: Rpc,
  addresses: readonly string[],
  commitment: object = CONFIRMED,
): Promise<Accounts> {
  const unique = [...new Set(addresses)];
  const accounts = new Map<string, Account>();
  for (let start = 0; start < unique.length; start += ACCOUNTS_A_CALL) {
    const chunk = unique.slice(start, start + ACCOUNTS_A_CALL);
    const { value } = await rpc<InContext<(WireAccount | null)[]>>('getMultipleAccounts', chunk, {
      encoding: 'base64',
      ...commitment,
    });
    chunk.forEach((address, index) => value[index] && accounts.set(address, toAccount(value[index])));
  }
  return accounts;
}

/** What the network charges now, in lamports unless named. */
export interface Tariff {
  /** Micro-lamports a compute unit. */
  readonly unitPrice: bigint;
  /** The least that a wallet may hold, unless it holds nothing. */
  readonly floor: bigint;
  rentFor(bytes: number): bigint;
}

/** Rent grows in a straight line with size, so two answers give all the others. */
export async function readTariff(rpc: Rpc): Promise<Tariff> {
  const [floor, holding, recent] = await Promise.all([
    rpc<number>('getMinimumBalanceForRentExemption', 0),
    rpc<number>('getMinimumBalanceForRentExemption', TOKEN_ACCOUNT_BYTES),
    rpc<{ prioritizationFee: number }[]>('getRecentPrioritizationFees'),
  ]);
  const prices = recent.map(({ prioritizationFee }) => prioritizationFee).sort((a, b) => a - b);
  const going = prices[Math.floor((prices.length - 1) * UNIT_PRICE_PERCENTILE)] ?? 0;
  return {
    unitPrice: BigInt(Math.min(going, MAX_UNIT_PRICE)),
    floor: BigInt(floor),
    rentFor: (bytes) =>
      BigInt(floor) + (BigInt(holding - floor) * BigInt(bytes)) / BigInt(TOKEN_ACCOUNT_BYTES),
  };
}
